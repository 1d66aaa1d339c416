"""Canonical forms of contact details. Every path that writes a contact applies them."""

import re
from collections.abc import Iterable

import phonenumbers
from django.core.exceptions import ValidationError
from django.core.validators import EmailValidator
from django.utils.translation import gettext as _

MAX_EMAIL_LENGTH = 254
UNDIALABLE_PHONE = re.compile(r"\+?[\d\s().\-/]{3,30}")

validate_email = EmailValidator()


def normalize_email(text: str) -> str:
    email = text.strip().lower()
    try:
        validate_email(email if len(email) <= MAX_EMAIL_LENGTH else "")
    except ValidationError:
        raise ValidationError(_("“%s” is not a valid email address.") % text[:100]) from None
    return email


def normalize_phone(text: str, country: str) -> str:
    """Return E.164, reading national numbers as `country`'s. Other digit strings stay as typed."""
    try:
        number = phonenumbers.parse(text, country)
    except phonenumbers.NumberParseException:
        number = None
    is_possible = phonenumbers.ValidationResult.IS_POSSIBLE
    if number and phonenumbers.is_possible_number_with_reason(number) == is_possible:
        phone = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
        return f"{phone} x{number.extension}" if number.extension else phone
    if UNDIALABLE_PHONE.fullmatch(text.strip()) and len(get_digits(text)) >= 3:
        return text.strip()
    raise ValidationError(_("“%s” is not a valid phone number.") % text[:100])


def get_digits(text: str) -> str:
    return re.sub(r"\D", "", text)


def get_phone_key(phone: str) -> str:
    """Return the key that matches a normalized `phone` in Contact.match_keys."""
    return phone if phone.startswith("+") else get_digits(phone)


def remove_duplicates(values: Iterable[str]) -> list[str]:
    """Keep the first spelling of each non-blank value, ignoring case."""
    spellings: dict[str, str] = {}
    for value in values:
        if value:
            spellings.setdefault(value.casefold(), value)
    return list(spellings.values())
