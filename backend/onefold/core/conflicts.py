"""Field-level conflict detection for a PATCH that carries `baseValues`."""

from typing import Any

from django.core.exceptions import ValidationError as DjangoValidationError
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError
from rest_framework.serializers import BaseSerializer, Field

from onefold.core.json import to_json_value
from onefold.core.serializers import AnyField, Row


class KeyedField(Field[Row, Any, Row, Any]):
    """An object whose keys are edited, and conflict, independently of each other."""

    def find_conflicting_keys(self, base_values: Any, changes: Row, current_values: Row) -> Row:
        raise NotImplementedError


def normalize_value(field: AnyField, value: Any) -> Any:
    """Make two spellings of one value equal, such as "100" and "100.00"."""
    try:
        return field.run_validation(value)
    except (ValidationError, DjangoValidationError):
        return value


def find_conflicts(serializer: BaseSerializer[Any], current_row: dict[str, Any]) -> dict[str, Any]:
    """Return the current value of each sent field that is neither its base nor its new value."""
    changes = serializer.initial_data
    base_values = changes.get("baseValues") or {}
    if not isinstance(base_values, dict):
        raise ValidationError({"baseValues": _("Send an object of field names and values.")})
    fields = serializer.fields  # type: ignore[attr-defined]
    conflicts = {}
    for name in base_values.keys() & changes.keys() & current_row.keys():
        # A related id has to equal its base value as JSON, since a deleted row fails validation.
        current_value = to_json_value(current_row[name])
        if fields[name].read_only or current_value == base_values[name]:
            continue
        if isinstance(fields[name], KeyedField):
            arguments = (base_values[name], changes[name], current_value)
            if conflicting_keys := fields[name].find_conflicting_keys(*arguments):
                conflicts[name] = conflicting_keys
            continue
        accepted_values = [
            normalize_value(fields[name], value) for value in (base_values[name], changes[name])
        ]
        if normalize_value(fields[name], current_value) not in accepted_values:
            conflicts[name] = current_value
    return conflicts
