from django.db.models import Model

from onefold.tags.models import TagChange

EXPORTED_MODELS: list[type[Model]] = []
EXCLUDED_MODELS = {TagChange: "the state of a job, whose result is the contacts"}
