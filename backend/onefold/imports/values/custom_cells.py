"""Columns that are imported as custom fields, named custom.<key> in a mapping."""

import re
from collections.abc import Collection, Iterable, Sequence
from itertools import product
from typing import Any
from unicodedata import normalize

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from onefold.core.money import round_money
from onefold.core.serializers import Row
from onefold.core.text import fold_text
from onefold.custom_fields.models import CustomField, ValueType
from onefold.custom_fields.values import clean_value, find_choice_key
from onefold.imports.contacts.cells import NO_WORDS, PLACEHOLDERS, YES_WORDS
from onefold.imports.contacts.fields import Mapping
from onefold.imports.values.amounts import parse_money, parse_number
from onefold.imports.values.cell_errors import attribute_errors_to
from onefold.imports.values.dates import parse_date
from onefold.imports.values.formats import Formats

# Pipedrive names the record before each header.
RECORD_PREFIX = re.compile(r"^(deal|person) - ", re.IGNORECASE)


def get_name_key(name: str) -> str:
    return "".join(filter(str.isalnum, fold_text(RECORD_PREFIX.sub("", name))))


def get_cell_text(cell: str) -> str:
    return "" if cell.lower() in PLACEHOLDERS else normalize("NFC", cell)


def get_cell_line(cell: str) -> str:
    """The scan and the row parser both use this, so that a scanned value equals its row's."""
    return " ".join(get_cell_text(cell).split())


def add_custom_fields(
    mapping: Mapping, fields: Sequence[CustomField], replaceable_fields: Collection[str]
) -> Mapping:
    """Map each column named like a field's label or key, unless it has an essential field."""
    mapping = dict(mapping)
    for field in fields:
        # An export repeats a heading that is also built in, and the second becomes "Source (2)".
        name_keys = [get_name_key(name) for name in (f"{field.label} (2)", field.label, field.key)]
        columns = [
            column
            for name_key in name_keys
            for column, target in mapping.items()
            if get_name_key(column) == name_key and (not target or target in replaceable_fields)
        ]
        if columns:
            mapping[columns[0]] = field.reference
    return mapping


def parse_checkbox(text: str) -> bool:
    word = fold_text(text)
    if word not in YES_WORDS | NO_WORDS | {"✓", "✔", "checked", "unchecked"}:
        raise ValidationError(_("“%s” is neither yes nor no.") % text[:100])
    return word not in NO_WORDS and word != "unchecked"


def parse_custom_cell(field: CustomField, text: str, formats: Formats, currency: str) -> Any:
    value: Any = text
    match field.value_type:
        case ValueType.NUMBER:
            value = parse_number(text, formats)
        case ValueType.MONEY:
            amount, currency = parse_money(text, formats, currency)
            value = round_money(amount, currency)
        case ValueType.DATE:
            value = parse_date(text, formats)
        case ValueType.CHECKBOX:
            value = parse_checkbox(text)
        case ValueType.CHOICE:
            if (value := find_choice_key(field, " ".join(text.split()))) is None:
                message = _("“%s” is not one of the choices. Add it under Custom fields.")
                raise ValidationError(message % text[:100])
    return clean_value(field, value, currency)


class CustomCellParser:
    def __init__(
        self,
        columns: Sequence[str],
        mapping: Mapping,
        fields: Sequence[CustomField],
        formats: Formats,
    ) -> None:
        self.formats = formats
        fields_by_reference = {field.reference: field for field in fields}
        self.columns = [
            (index, column, field)
            for index, column in enumerate(columns)
            if (field := fields_by_reference.get(mapping.get(column) or ""))
        ]

    def parse_changes(self, row: Sequence[str], currency: str) -> Row:
        """Return the values of the non-blank cells. A "no" is None, which clears a checkbox."""
        changes = {}
        for index, column, field in self.columns:
            if field.key not in changes and (text := get_cell_text(row[index])):
                with attribute_errors_to(column):
                    changes[field.key] = parse_custom_cell(field, text, self.formats, currency)
        return changes

    def remove_deleted_fields(self, row_changes: Iterable[Row]) -> None:
        """Remove from each of `row_changes` the fields that were deleted during the import.

        The lock makes a deletion wait for this batch, so that its purge sees the batch's values.
        """
        field_ids = [field.id for _index, _column, field in self.columns]
        fields = CustomField.including_deleted.filter(id__in=field_ids).order_by("id")
        keys = [field.key for field in fields.select_for_update(no_key=True) if field.deleted_at]
        for changes, key in product(row_changes, keys):
            changes.pop(key, None)
