"""Form fields whose `contactField` is a custom field of contacts, such as custom.budget."""

from contextlib import suppress
from typing import Any

from rest_framework.exceptions import ValidationError

from onefold.core.serializers import Row
from onefold.custom_fields.models import CUSTOM_PREFIX, RecordType, ValueType, list_fields
from onefold.custom_fields.values import clean_value, find_choice_key
from onefold.forms.models import FieldType

# The types of custom field that an answer of each type can fill.
VALUE_TYPES: dict[str, set[str]] = {
    FieldType.TEXT: {ValueType.TEXT, ValueType.LINK},
    FieldType.LONG_TEXT: {ValueType.TEXT},
    FieldType.EMAIL: {ValueType.TEXT},
    FieldType.PHONE: {ValueType.TEXT},
    FieldType.NUMBER: {ValueType.NUMBER, ValueType.MONEY},
    FieldType.DATE: {ValueType.DATE},
    FieldType.CHOICE: {ValueType.CHOICE, ValueType.TEXT},
    FieldType.MULTIPLE_CHOICE: {ValueType.TEXT},
    FieldType.CONSENT: {ValueType.CHECKBOX},
}


def get_custom_values(fields: list[Row], values: Row, currency: str) -> Row:
    """Return the custom values in a submission. An answer that does not fit stays only in it."""
    answers: dict[str, Any] = {
        field["contact_field"]: values[field["key"]]
        for field in fields
        if field["contact_field"].startswith(CUSTOM_PREFIX) and values[field["key"]]
    }
    custom_values = {}
    for custom_field in list_fields(RecordType.CONTACT) if answers else ():
        answer = answers.get(custom_field.reference)
        if isinstance(answer, list):
            answer = ", ".join(answer)
        elif answer and custom_field.value_type == ValueType.CHOICE:
            answer = find_choice_key(custom_field, answer)
        with suppress(ValidationError):
            if (value := clean_value(custom_field, answer, currency)) is not None:
                custom_values[custom_field.key] = value
    return custom_values
