from dev.demo._organizations import Demo
from onefold.contacts.models import SavedFilter

LOAD_ORDER = 15


def load_data(demo: Demo) -> None:
    SavedFilter.objects.create(name="Warm buyers", filters={"tags": ["buyer"], "scoreMin": 40})
