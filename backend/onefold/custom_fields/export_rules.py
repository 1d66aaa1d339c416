from onefold.custom_fields.models import CustomField

EXPORTED_MODELS = [CustomField]
