from contextlib import suppress
from functools import cached_property
from typing import Any

from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema_field
from rest_framework.exceptions import ValidationError

from onefold.core.conflicts import KeyedField
from onefold.core.serializers import Row
from onefold.custom_fields.models import CustomField, load_fields_by_key
from onefold.custom_fields.values import apply_changes, clean_value

VALUE_SCHEMA = {
    "nullable": True,
    "oneOf": [
        {"type": "string"},
        {"type": "number"},
        {"type": "boolean"},
        {
            "type": "object",
            "required": ["amount", "currency"],
            "properties": {"amount": {"type": "string"}, "currency": {"type": "string"}},
        },
    ],
}


@extend_schema_field({"type": "object", "additionalProperties": VALUE_SCHEMA}, "CustomValues")
class CustomValuesField(KeyedField):
    """Takes the keys to change, and validates to all the values that the record will have."""

    def __init__(self, record_type: str, **options: Any) -> None:
        self.record_type = record_type
        super().__init__(**{"required": False, **options})

    @cached_property
    def fields_by_key(self) -> dict[str, CustomField]:
        return load_fields_by_key(self.record_type)

    def clean_change(self, key: str, value: Any) -> Any:
        field = self.fields_by_key.get(key)
        if field is None:
            raise ValidationError(_("There is no custom field “%s”.") % key)
        if field.deleted_at:
            return None
        return clean_value(field, value, self.context["actor"].organization.currency)

    def to_representation(self, value: Row) -> Row:
        return value

    def to_internal_value(self, data: Any) -> Row:
        if not isinstance(data, dict):
            raise ValidationError(_("Send an object of field names and values."))
        changes, errors = {}, {}
        for key, value in data.items():
            try:
                changes[key] = self.clean_change(key, value)
            except ValidationError as error:
                errors[key] = error.detail
        if errors:
            raise ValidationError(errors)
        return apply_changes(getattr(self.parent.instance, "custom_values", {}), changes)

    def find_conflicting_keys(self, base_values: Any, changes: Row, current_values: Row) -> Row:
        """Return the current value of each sent key that is neither its base nor its new value."""
        if not isinstance(base_values, dict):
            return {}
        conflicts = {}
        for key, change in changes.items():
            accepted_values = [self.clean_change(key, change)]
            with suppress(ValidationError):
                accepted_values.append(self.clean_change(key, base_values.get(key)))
            is_deleted = self.fields_by_key[key].deleted_at is not None
            if not is_deleted and current_values.get(key) not in accepted_values:
                conflicts[key] = current_values.get(key)
        return conflicts
