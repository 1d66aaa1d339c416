"""Validates custom values, and converts them to the JSON that the column stores."""

from collections.abc import Mapping
from decimal import Decimal
from typing import Any

from django.core.exceptions import ValidationError as DjangoValidationError
from django.core.validators import URLValidator
from django.utils.translation import gettext as _
from rest_framework import serializers
from rest_framework.exceptions import ValidationError

from onefold.core.money import round_money, validate_currency
from onefold.core.serializers import Row
from onefold.core.text import fold_text
from onefold.custom_fields.models import CustomField, ValueType

MAX_TEXT_LENGTH = 2000
# A JSON number, which clients read as a double, holds 15 significant digits exactly.
MAX_NUMBER_DIGITS = 15

TEXT = serializers.CharField(max_length=MAX_TEXT_LENGTH)
NUMBER = serializers.DecimalField(MAX_NUMBER_DIGITS, None)
AMOUNT = serializers.DecimalField(18, 4)
DATE = serializers.DateField()
BOOLEAN = serializers.BooleanField()


def clean_number(value: Any) -> int | float:
    number: Decimal = NUMBER.run_validation(value)
    return int(number) if number == number.to_integral_value() else float(number)


def clean_money(value: Any, default_currency: str) -> Row:
    money = value if isinstance(value, dict) else {"amount": value}
    currency = TEXT.run_validation(money.get("currency") or default_currency).upper()
    try:
        validate_currency(currency)
    except DjangoValidationError as error:
        raise ValidationError(error.messages) from error
    amount = round_money(AMOUNT.run_validation(money.get("amount")), currency)
    return {"amount": f"{amount:f}", "currency": currency}


def clean_link(value: Any) -> str:
    text: str = TEXT.run_validation(value)
    link = text if "://" in text else f"https://{text}"
    try:
        URLValidator(["http", "https"])(link)
    except DjangoValidationError as error:
        raise ValidationError(_("Enter a web address such as example.com/page.")) from error
    return link


def clean_choice(field: CustomField, value: Any) -> str:
    keys = [choice["key"] for choice in field.choices]
    if value not in keys:
        raise ValidationError(_("Use one of: %s.") % ", ".join(keys))
    return str(value)


def find_choice_key(field: CustomField, label: str) -> str | None:
    """Find a choice by its label, ignoring case and accents, or else by its key."""
    folded_label = fold_text(label)
    keys = [choice["key"] for choice in field.choices if fold_text(choice["label"]) == folded_label]
    keys += [choice["key"] for choice in field.choices if choice["key"] == folded_label]
    return keys[0] if keys else None


def clean_value(field: CustomField, value: Any, default_currency: str) -> Any:
    """Return the stored form of `value`, or None if it is empty. An unchecked box is empty."""
    if value is None or (isinstance(value, str) and not value.strip()):
        return None
    match field.value_type:
        case ValueType.NUMBER:
            return clean_number(value)
        case ValueType.MONEY:
            return clean_money(value, default_currency)
        case ValueType.DATE:
            return DATE.run_validation(value).isoformat()
        case ValueType.CHOICE:
            return clean_choice(field, value)
        case ValueType.CHECKBOX:
            return BOOLEAN.run_validation(value) or None
        case ValueType.LINK:
            return clean_link(value)
        case _:
            return TEXT.run_validation(value)


def apply_changes(values: Mapping[str, Any], changes: Mapping[str, Any]) -> Row:
    """Return `values` with the cleaned `changes`, in which None removes a key."""
    return {key: value for key, value in {**values, **changes}.items() if value is not None}
