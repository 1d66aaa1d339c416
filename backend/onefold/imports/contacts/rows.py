"""Turns the cells of a row into an unsaved contact, by a mapping."""

import re
from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from unicodedata import normalize

from django.core.exceptions import ValidationError
from django.utils.text import capfirst
from django.utils.translation import gettext as _

from onefold.contacts.models import (
    MAX_ADDITIONAL_VALUE_COUNT,
    MAX_TAG_COUNT,
    MAX_TAG_LENGTH,
    Contact,
    Note,
)
from onefold.contacts.normalization import remove_duplicates
from onefold.contacts.services import build_contact
from onefold.core.actors import Actor
from onefold.imports.contacts import cells as parsers
from onefold.imports.contacts.columns import get_qualifiers
from onefold.imports.contacts.fields import ContactField as Field
from onefold.imports.contacts.fields import Mapping

Cells = defaultdict[str, list[str]]

ADDRESS_FIELDS = {
    Field.ADDRESS,
    Field.STREET,
    Field.CITY,
    Field.REGION,
    Field.POSTAL_CODE,
    Field.COUNTRY,
}
MULTILINE_FIELDS = {Field.EMAIL, Field.PHONE, Field.TAGS, Field.NOTE, *ADDRESS_FIELDS}
TEXT_COLUMNS: dict[str, Any] = {
    field.name: field
    for field in (*Contact._meta.concrete_fields, Note._meta.get_field("body"))
    if getattr(field, "max_length", None) and field.name != "id"
}
# Mailchimp puts the status in the file's name.
OPTED_OUT_FILE_NAME = re.compile(r"(unsubscribed|cleaned|nonsubscribed)_", re.IGNORECASE)


def get_first(cells: Cells, field: str) -> str:
    return cells[field][0] if field in cells else ""


def format_address(parts: Cells) -> str:
    formatted_lines = [text.partition(" ::: ")[0] for text in parts.get(Field.ADDRESS, ())]
    city, region, postal_code, country = (
        get_first(parts, field).partition(" ::: ")[0]
        for field in (Field.CITY, Field.REGION, Field.POSTAL_CODE, Field.COUNTRY)
    )
    # A column named "Address" is either the whole address, or only the street beside a city.
    if formatted_lines and (Field.STREET in parts or (city and city in formatted_lines[0])):
        return formatted_lines[0]
    locality = parsers.format_locality(city, region, postal_code)
    lines = (*formatted_lines, *parts.get(Field.STREET, ()), locality, country)
    return "\n".join(filter(None, lines))


def check_limits(values: dict[str, Any]) -> None:
    for name, text in values.items():
        field = TEXT_COLUMNS.get(name)
        if field and len(text) > field.max_length:
            message = _("%(field)s is longer than %(limit)d characters.")
            label = capfirst(field.verbose_name)
            raise ValidationError(message % {"field": label, "limit": field.max_length})
    if len(values["tags"]) > MAX_TAG_COUNT or any(
        len(tag) > MAX_TAG_LENGTH for tag in values["tags"]
    ):
        message = _("A contact can have %(count)d tags of up to %(length)d characters.")
        raise ValidationError(message % {"count": MAX_TAG_COUNT, "length": MAX_TAG_LENGTH})
    value_count = max(len(values["additional_emails"]), len(values["additional_phones"]))
    if value_count > MAX_ADDITIONAL_VALUE_COUNT:
        message = _("A contact can have %d further emails or phone numbers.")
        raise ValidationError(message % MAX_ADDITIONAL_VALUE_COUNT)


class ContactRowParser:
    def __init__(
        self, actor: Actor, columns: Sequence[str], mapping: Mapping, file_name: str, tag: str
    ) -> None:
        self.actor = actor
        self.tags = [tag]
        self.is_opted_out_file = bool(OPTED_OUT_FILE_NAME.match(file_name))
        self.fields = {
            index: field
            for index, column in enumerate(columns)
            if (field := mapping.get(column) or "") in Field.values
        }
        self.address_groups = {
            index: self.get_address_group(columns[index])
            for index, field in self.fields.items()
            if field in ADDRESS_FIELDS
        }
        # Google's "Phone 1 - Label" precedes "Phone 1 - Value", and starts with * for the primary.
        self.labeled_indexes = {
            index for index in self.fields if columns[index].endswith("- Value")
        }
        self.primary_indexes = {
            index for index in self.fields if "primary" in get_qualifiers(columns[index])
        }

    def get_address_group(self, column: str) -> str:
        """Return the qualifier of an address column: "home", or the 2 of "Address 2 - City"."""
        words = get_qualifiers(column)
        return " ".join(word for word in words if word.isalpha() or " - " in column)

    def group_cells(self, row: Sequence[str]) -> tuple[Cells, Cells]:
        """Return the non-blank cells by field: those of the first address, and all others."""
        cells: Cells = defaultdict(list)
        addresses: defaultdict[str, Cells] = defaultdict(lambda: defaultdict(list))
        for index, field in self.fields.items():
            text = row[index]
            if not text or text.lower() in parsers.PLACEHOLDERS:
                continue
            text = normalize("NFC", text if field in MULTILINE_FIELDS else " ".join(text.split()))
            if index in self.address_groups:
                addresses[self.address_groups[index]][field].append(text)
            elif index in self.primary_indexes or (
                index in self.labeled_indexes and row[index - 1].startswith("* ")
            ):
                cells[field].insert(0, text)
            else:
                cells[field].append(text)
        # Outlook fills in the country of an otherwise empty address.
        return max(addresses.values(), key=len, default=defaultdict(list)), cells

    def parse_subscriptions(self, cells: Cells) -> dict[str, bool]:
        def is_subscribed(subscribed_field: str, unsubscribed_field: str) -> bool:
            return all(map(parsers.parse_subscribed, cells.get(subscribed_field, ()))) and not any(
                map(parsers.parse_unsubscribed, cells.get(unsubscribed_field, ()))
            )

        return {
            "email_subscribed": not self.is_opted_out_file
            and is_subscribed(Field.EMAIL_SUBSCRIBED, Field.EMAIL_UNSUBSCRIBED),
            "sms_subscribed": is_subscribed(Field.SMS_SUBSCRIBED, Field.SMS_UNSUBSCRIBED),
        }

    def parse_contact(self, row: Sequence[str]) -> tuple[Contact, str]:
        """Return the unsaved contact and its note, or raise either kind of ValidationError."""
        address_parts, cells = self.group_cells(row)
        first_name = f"{get_first(cells, Field.FIRST_NAME)} {get_first(cells, Field.MIDDLE_NAME)}"
        first_name, last_name = first_name.strip(), get_first(cells, Field.LAST_NAME)
        if not (first_name or last_name):
            first_name, last_name = parsers.parse_full_name(get_first(cells, Field.FULL_NAME))
        emails, phones, tags = [], [], []
        for text in cells.get(Field.EMAIL, ()):
            emails += parsers.parse_emails(text)
        for text in cells.get(Field.EMAIL_DISPLAY_NAME, ()):
            emails += parsers.parse_display_name_emails(text)
        for text in cells.get(Field.PHONE, ()):
            phones += parsers.parse_phones(text, self.actor.organization.country)
        for text in cells.get(Field.TAGS, ()):
            tags += parsers.parse_tags(text)
        values = {
            "first_name": first_name,
            "last_name": last_name,
            "company": get_first(cells, Field.COMPANY),
            "job_title": get_first(cells, Field.JOB_TITLE),
            # build_contact() makes the first of each list the primary value.
            "additional_emails": remove_duplicates(emails),
            "additional_phones": remove_duplicates(phones),
            "address": format_address(address_parts) if address_parts else "",
            "website": get_first(cells, Field.WEBSITE).partition(" ::: ")[0],
            "tags": remove_duplicates(tags + self.tags),
            "source": get_first(cells, Field.SOURCE) or "import",
            **self.parse_subscriptions(cells),
        }
        note = "\n\n".join(cells.get(Field.NOTE, ()))
        check_limits({**values, "body": note})
        return build_contact(self.actor, values), note
