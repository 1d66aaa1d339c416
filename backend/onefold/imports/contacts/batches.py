"""The contact side of an import: previews rows, and writes a batch of them."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from django.core.exceptions import ValidationError
from rest_framework import exceptions

from onefold.contacts.models import Contact
from onefold.contacts.notes import add_missing_notes
from onefold.contacts.upsert import upsert_contacts
from onefold.core.actors import Actor
from onefold.core.exception_handler import flatten_errors
from onefold.imports.contacts.rows import ContactRowParser
from onefold.imports.models import MAX_STORED_ERROR_COUNT, ContactImport
from onefold.imports.tables.table import SourceRow, Table


@dataclass
class ParsedRow:
    line: int
    contact: Contact | None = None
    note: str = ""
    error: str = ""


class ContactImporter:
    def __init__(self, contact_import: ContactImport, table: Table) -> None:
        self.contact_import = contact_import
        self.table = table
        self.actor = Actor(contact_import.organization, contact_import.user_id, source="import")
        self.parser = ContactRowParser(
            self.actor,
            table.columns,
            contact_import.mapping,
            contact_import.file_name,
            contact_import.tag,
        )

    def parse_row(self, row: SourceRow) -> ParsedRow:
        line, source_cells = row
        try:
            return ParsedRow(line, *self.parser.parse_contact(self.table.parse_row(source_cells)))
        except ValidationError as error:
            return ParsedRow(line, error=error.messages[0])
        except exceptions.ValidationError as error:
            return ParsedRow(line, error=next(flatten_errors(error.detail))[1])

    def preview_row(self, source_row: SourceRow) -> dict[str, Any]:
        row = self.parse_row(source_row)
        contact = row.contact or Contact()
        return {
            "line": row.line,
            "displayName": contact.display_name,
            "company": contact.company,
            "email": contact.email,
            "phone": contact.phone,
            "tags": contact.tags,
            "emailSubscribed": contact.email_subscribed,
            "error": row.error,
        }

    def write_batch(self, rows: Sequence[ParsedRow]) -> None:
        """Write the valid `rows`, and count every row on the unsaved import."""
        contact_import = self.contact_import
        results = upsert_contacts(self.actor, [row.contact for row in rows if row.contact])
        bodies = [row.note for row in rows if row.contact]
        notes = add_missing_notes(
            self.actor,
            [
                (result.contact.id, body)
                for result, body in zip(results, bodies, strict=True)
                if body
            ],
        )
        noted_ids = {note.contact_id for note in notes}
        for result in results:
            contact_import.created_count += result.is_created
            contact_import.updated_count += not result.is_created
            contact_import.unchanged_count += not (
                result.is_changed or result.contact.id in noted_ids
            )
        errors = [{"line": row.line, "message": row.error} for row in rows if row.error]
        contact_import.skipped_count += len(errors)
        contact_import.errors = (contact_import.errors + errors)[:MAX_STORED_ERROR_COUNT]
