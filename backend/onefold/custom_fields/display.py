"""Stored custom values as text: for people in the active language, and for CSV files."""

from collections.abc import Callable, Iterable, Mapping
from datetime import date
from decimal import Decimal
from functools import partial
from typing import Any

from babel import dates, numbers
from django.utils.translation import gettext as _

from onefold.core.regions import get_active_locale
from onefold.custom_fields.models import CustomField, ValueType, list_fields

Values = Mapping[str, Any]


def get_choice_label(field: CustomField, key: str) -> str:
    return next((str(choice["label"]) for choice in field.choices if choice["key"] == key), key)


def format_value(field: CustomField, value: Any) -> str:
    if value is None:
        return ""
    match field.value_type:
        case ValueType.NUMBER:
            number = Decimal(str(value))
            return numbers.format_decimal(
                number, locale=get_active_locale(), decimal_quantization=False
            )
        case ValueType.MONEY:
            amount = Decimal(value["amount"])
            return numbers.format_currency(amount, value["currency"], locale=get_active_locale())
        case ValueType.DATE:
            return dates.format_date(date.fromisoformat(value), "long", get_active_locale())
        case ValueType.CHOICE:
            return get_choice_label(field, value)
        case ValueType.CHECKBOX:
            return _("Yes")
        case _:
            return str(value)


def format_values(fields: Iterable[CustomField], values: Values) -> dict[str, str]:
    """Map the reference of each of `fields`, such as custom.budget, to its text."""
    return {field.reference: format_value(field, values.get(field.key)) for field in fields}


def get_csv_cell(field: CustomField, values: Values) -> Any:
    """Return a cell for write_csv(), in a form that an import reads back."""
    value = values.get(field.key)
    if field.value_type == ValueType.CHECKBOX:
        return bool(value)
    if value is None:
        return None
    if field.value_type == ValueType.NUMBER:
        return Decimal(str(value))
    if field.value_type == ValueType.MONEY:
        return f"{value['amount']} {value['currency']}"
    return get_choice_label(field, value) if field.value_type == ValueType.CHOICE else value


def list_csv_columns(record_type: str) -> list[tuple[str, Callable[[Values], Any]]]:
    """List each field's heading, with the function that takes its cell from `custom_values`."""
    return [(field.label, partial(get_csv_cell, field)) for field in list_fields(record_type)]
