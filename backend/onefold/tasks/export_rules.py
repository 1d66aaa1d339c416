from onefold.deals.models import Deal
from onefold.tasks.models import Task
from onefold.tasks.services import build_open_task_condition

EXPORTED_MODELS = [Task]
CSV_FILES = {
    Task: {
        "ID": "id",
        "Title": "title",
        "Description": "description",
        "Due": "due_at",
        "Done": "done",
        "Contact": "contact__display_name",
        "Deal": "deal__title",
        "Assignee": "assignee__email",
        "Created": "created_at",
    }
}


def finish_restore() -> None:
    """Derive Deal.has_open_task, since an archive may have no such column."""
    Deal.including_deleted.filter(build_open_task_condition()).update(has_open_task=True)
