"""Conditions on custom fields, named `contact.custom.<key>` and `deal.custom.<key>`."""

from typing import Any

from django.db.models import Q
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.core.serializers import Row
from onefold.custom_fields import conditions
from onefold.custom_fields.models import CUSTOM_PREFIX, CustomField, RecordType, ValueType


def get_field_name(field: CustomField) -> str:
    return f"{field.record_type}.{field.reference}"


def get_field_label(field: CustomField) -> str:
    return _("Deal: %s") % field.label if field.record_type == RecordType.DEAL else field.label


def list_custom_fields() -> list[CustomField]:
    return list(CustomField.objects.order_by("record_type", "order", "id"))


def list_operators(field: CustomField) -> tuple[str, ...]:
    is_checkbox = field.value_type == ValueType.CHECKBOX
    return ("equals",) if is_checkbox else conditions.OPERATORS_BY_TYPE[field.value_type]


def get_value_labels(field: CustomField) -> dict[str, str]:
    if field.value_type == ValueType.CHECKBOX:
        return {"true": _("Yes"), "false": _("No")}
    return {choice["key"]: choice["label"] for choice in field.choices}


def find_field(name: Any) -> CustomField | None:
    """Find a deleted field too, so that an enabled workflow keeps running and reads it as empty."""
    record_type, _separator, key = str(name).partition(f".{CUSTOM_PREFIX}")
    fields = CustomField.including_deleted
    return fields.filter(record_type=record_type, key=key).first() if key else None


def build_query(field: CustomField, params: Row) -> Q:
    operator, value = params.get("operator"), params.get("value")
    if operator not in list_operators(field):
        raise ValidationError({"operator": _("Choose one from the list.")})
    if field.value_type == ValueType.CHECKBOX:
        if value not in (True, False, "true", "false"):
            raise ValidationError({"value": _("Choose one from the list.")})
        operator = "is_set" if value in (True, "true") else "is_empty"
    try:
        operand = conditions.clean_operand(field, operator, value)
    except ValidationError as error:
        raise ValidationError({"value": error.detail}) from error
    return conditions.build_condition(field, str(operator), operand)
