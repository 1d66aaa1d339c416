"""The contact side of an import: previews rows, and writes a batch of them."""

from collections.abc import Sequence
from dataclasses import dataclass

from django.core.exceptions import ValidationError
from rest_framework import exceptions

from onefold.contacts.models import Contact
from onefold.contacts.notes import add_missing_notes
from onefold.contacts.upsert import upsert_contacts
from onefold.core.serializers import Row
from onefold.imports.contacts import columns
from onefold.imports.contacts.fields import ContactField
from onefold.imports.contacts.rows import ADDRESS_FIELDS, ContactRowParser
from onefold.imports.importer import DistinctCells, Importer
from onefold.imports.models import ContactImport
from onefold.imports.tables.table import SourceRow, Table
from onefold.imports.values.cell_errors import get_error_message


@dataclass
class ParsedRow:
    line: int
    contact: Contact | None = None
    note: str = ""
    error: str = ""


class ContactImporter(Importer[ContactImport]):
    field_names = ContactField.values
    replaceable_fields = (
        *ADDRESS_FIELDS,
        ContactField.JOB_TITLE,
        ContactField.WEBSITE,
        ContactField.TAGS,
        ContactField.NOTE,
        ContactField.SOURCE,
    )
    is_known_column = staticmethod(columns.is_known_column)
    suggest_mapping = staticmethod(columns.suggest_mapping)

    def __init__(self, job: ContactImport, table: Table) -> None:
        super().__init__(job, table)
        self.parser = ContactRowParser(
            self.actor, table.columns, job.mapping, job.file_name, job.tag
        )

    @staticmethod
    def apply_options(job: ContactImport, values: Row, cells: DistinctCells | None) -> None:
        job.tag = values.get("tag", job.tag)

    def parse_row(self, row: SourceRow) -> ParsedRow:
        line, source_cells = row
        try:
            cells = self.table.parse_row(source_cells)
            contact, note = self.parser.parse_contact(cells)
            currency = self.actor.organization.currency
            contact.custom_values = self.custom_parser.parse_changes(cells, currency)
        except (ValidationError, exceptions.ValidationError) as error:
            return ParsedRow(line, error=get_error_message(error))
        return ParsedRow(line, contact, note)

    def preview_row(self, source_row: SourceRow) -> Row:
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
        contacts = [row.contact for row in rows if row.contact]
        self.custom_parser.remove_deleted_fields(contact.custom_values for contact in contacts)
        results = upsert_contacts(self.actor, contacts)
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
            self.job.created_count += result.is_created
            self.job.updated_count += not result.is_created
            self.job.unchanged_count += not (result.is_changed or result.contact.id in noted_ids)
        self.count_errors(rows)
