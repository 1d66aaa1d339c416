from django.db.models import Model

from onefold.bulk_actions.models import BulkAction

EXPORTED_MODELS: list[type[Model]] = []
EXCLUDED_MODELS = {BulkAction: "the state of a job, whose result is the contacts"}
