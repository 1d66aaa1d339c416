"""Parses one cell of a contact file. A bad value raises ValidationError."""

import csv
import re

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from onefold.contacts.normalization import normalize_email, normalize_phone
from onefold.core.text import fold_text

PLACEHOLDERS = {"-", "--", "–", "—", "?", "n/a", "#n/a", "null", "(blank)", "\\n"}
CONTACT_PLACEHOLDERS = PLACEHOLDERS | {"", "na", "nan", "none", "unknown", "tbd"}
EMAIL_SEPARATOR = re.compile(r":::|[,;\n|]|\s/\s")
# A comma, semicolon or slash separates only before a whole number, and not before an extension.
PHONE_SEPARATOR = re.compile(r":::|[\n|]|(?:[,;]|\s(?:/|or)\s)(?=(?:[^\d\n,;|:]*\d){7})")
BRACKETED_EMAIL = re.compile(r"[<(]\s*([^\s<>()]+@[^\s<>()]+)\s*[>)]")
SCIENTIFIC_NUMBER = re.compile(r"\d[.,]\d+E\+?\d+", re.IGNORECASE)
TAG_SEPARATOR = re.compile(r"[,;|\n]")
SYSTEM_GROUPS = {"myContacts", "starred"}

YES_WORDS = {"true", "yes", "y", "1", "x", "si", "oui", "ja", "sim", "verdadero", "vrai", "wahr"}
NO_WORDS = {"false", "no", "n", "0", "non", "nein", "nao", "falso", "faux", "falsch"}
SUBSCRIBED_WORDS = {"subscribed", "opted in", "active", "suscrito"}
UNSUBSCRIBED_WORDS = {
    "unsubscribed",
    "not subscribed",
    "nonsubscribed",
    "non-subscribed",
    "opted out",
    "no consent",
    "pending",
    "pending upgrade",
    "bounced",
    "cleaned",
    "archived",
}


def split_values(text: str, separator: re.Pattern[str]) -> list[str]:
    values = map(str.strip, separator.split(text))
    return [value for value in values if value.lower() not in CONTACT_PLACEHOLDERS]


def parse_emails(text: str) -> list[str]:
    # An Exchange contact has a directory path in this column, and its email in the display name.
    if text.lower().startswith("/o="):
        return []
    values = split_values(text, EMAIL_SEPARATOR)
    if BRACKETED_EMAIL.search(text):
        values = [
            match[1] if (match := BRACKETED_EMAIL.search(value)) else value
            for value in values
            if "@" in value
        ]
    return [normalize_email(value.removeprefix("mailto:")) for value in values]


def parse_display_name_emails(text: str) -> list[str]:
    return [normalize_email(email) for email in BRACKETED_EMAIL.findall(text)]


def parse_phones(text: str, country: str) -> list[str]:
    if SCIENTIFIC_NUMBER.fullmatch(text):
        message = _("A spreadsheet shortened the phone number to “%s”. Format its column as text.")
        raise ValidationError(message % text)
    return [normalize_phone(value, country) for value in split_values(text, PHONE_SEPARATOR)]


def parse_tags(text: str) -> list[str]:
    if ":::" in text:
        tags = text.split(":::")
    elif text.startswith('"'):
        tags = next(csv.reader([" ".join(text.splitlines())], skipinitialspace=True))
    else:
        tags = TAG_SEPARATOR.split(text)
    tags = [" ".join(tag.split()) for tag in tags]
    # Google marks its own groups with an asterisk, except in vCards.
    return [tag for tag in tags if not tag.startswith("* ") and tag not in SYSTEM_GROUPS]


def parse_subscribed(text: str) -> bool:
    word = fold_text(text).replace("_", " ")
    if word in YES_WORDS or word in SUBSCRIBED_WORDS:
        return True
    if word in NO_WORDS or word in UNSUBSCRIBED_WORDS:
        return False
    raise ValidationError(_("“%s” is not a subscription status. Use yes or no.") % text[:100])


def parse_unsubscribed(text: str) -> bool:
    """Any value but a "no" is an opt-out, such as its time or its reason."""
    word = fold_text(text)
    return word not in NO_WORDS and word not in SUBSCRIBED_WORDS


def format_locality(city: str, region: str, postal_code: str) -> str:
    return ", ".join(filter(None, (city, f"{region} {postal_code}".strip())))


def parse_full_name(text: str) -> tuple[str, str]:
    """Return the first and last name of "Ana Ruiz" or "Ruiz, Ana"."""
    before, _comma, after = (part.strip() for part in text.partition(","))
    is_suffix = re.fullmatch(r"(?i:jr|sr|esq|ph\.?d|inc|ltd)\.?|[A-Z.]{2,5}", after)
    if before and after and not is_suffix and "," not in after:
        return after, before
    first_name, _space, last_name = text.partition(" ")
    return first_name, last_name
