from django.db.models import Model

from onefold.imports.models import ContactImport

EXPORTED_MODELS: list[type[Model]] = []
EXCLUDED_MODELS = {ContactImport: "the state of a job, whose result is the contacts"}
