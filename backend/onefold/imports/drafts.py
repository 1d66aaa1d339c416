"""An import before it starts: the upload, its encoding, its mapping and its preview."""

from contextlib import suppress
from itertools import islice
from typing import IO, Any

from django.conf import settings
from django.core.exceptions import ValidationError as DjangoValidationError
from django.core.files.uploadedfile import UploadedFile
from django.db import transaction
from django.utils import timezone, translation
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.core.actors import Actor
from onefold.core.errors import Conflict
from onefold.core.jobs import enqueue_on_commit
from onefold.core.realtime import publish_change
from onefold.files.services import clean_file_name, open_file, store_file
from onefold.imports.contacts.batches import ContactImporter
from onefold.imports.contacts.columns import is_known_column, suggest_mapping
from onefold.imports.models import MAX_ROW_COUNT, UNSTARTED_STATUSES, ContactImport, ImportStatus
from onefold.imports.tables.encoding_samples import list_encoding_samples
from onefold.imports.tables.reader import open_table
from onefold.imports.tables.table import SourceRow, Table, UnreadableFile
from onefold.imports.tasks import run_contact_import

SAMPLE_ROW_COUNT = 50
PREVIEW_ROW_COUNT = 5
SAMPLE_VALUE_COUNT = 3
SAMPLE_VALUE_LENGTH = 80


def describe_columns(contact_import: ContactImport, table: Table, rows: list[SourceRow]) -> None:
    """Count the remaining rows, and set the columns with samples and the suggested mapping."""
    remaining_rows = islice(table.rows, MAX_ROW_COUNT)
    contact_import.row_count = len(rows) + sum(1 for _row in remaining_rows)
    if not rows:
        raise UnreadableFile(_("The file has no contacts below its header."))
    if contact_import.row_count > MAX_ROW_COUNT:
        raise UnreadableFile(_("The file has more than 200,000 rows. Split it into smaller files."))
    sample_rows = []
    for _line, source_cells in rows:
        with suppress(DjangoValidationError):
            sample_rows.append(table.parse_row(source_cells))
    contact_import.columns = []
    for index, name in enumerate(table.columns):
        values = dict.fromkeys(
            row[index][:SAMPLE_VALUE_LENGTH] for row in sample_rows if row[index]
        )
        contact_import.columns.append({"name": name, "samples": list(values)[:SAMPLE_VALUE_COUNT]})
    contact_import.mapping = suggest_mapping(table.columns, sample_rows)


def set_mapping(contact_import: ContactImport, mapping: dict[str, str | None]) -> None:
    names = [column["name"] for column in contact_import.columns]
    if unknown_names := mapping.keys() - names:
        message = _("The file has no column named “%s”.") % min(unknown_names)[:100]
        raise ValidationError({"mapping": message})
    contact_import.mapping = {name: mapping.get(name) for name in names}


def analyze_file(contact_import: ContactImport, file: IO[bytes], values: dict[str, Any]) -> None:
    """Apply `encoding`, `mapping` and `tag` from `values` to the unsaved import, and preview it."""
    encoding = values.get("encoding", contact_import.encoding)
    is_described = bool(contact_import.columns) and encoding == contact_import.encoding
    contact_import.encoding = encoding
    contact_import.tag = values.get("tag", contact_import.tag)
    try:
        # Blank headers get generated names, which must not vary with the request's language.
        with (
            translation.override(contact_import.language),
            open_table(file, encoding, is_known_column) as table,
        ):
            rows = list(islice(table.rows, SAMPLE_ROW_COUNT))
            if not is_described:
                describe_columns(contact_import, table, rows)
    except UnreadableFile as error:
        raise ValidationError({"file": str(error)}) from error
    except UnicodeError:
        contact_import.status = ImportStatus.NEEDS_ENCODING
        contact_import.encoding_samples = list_encoding_samples(file)
        contact_import.columns, contact_import.mapping, contact_import.preview = [], {}, []
        return
    contact_import.status = ImportStatus.DRAFT
    if "mapping" in values:
        set_mapping(contact_import, values["mapping"])
    importer = ContactImporter(contact_import, table)
    contact_import.preview = [importer.preview_row(row) for row in rows[:PREVIEW_ROW_COUNT]]


def create_import(
    actor: Actor, upload: "UploadedFile[Any]", values: dict[str, Any]
) -> ContactImport:
    contact_import = ContactImport(
        organization=actor.organization,
        user_id=actor.user_id,
        language=translation.get_language() or settings.LANGUAGE_CODE,
        file_name=clean_file_name(values.get("name") or upload.name or ""),
    )
    analyze_file(contact_import, upload, values)
    upload.seek(0)
    contact_import.file = store_file(actor, contact_import.file_name, upload)
    contact_import.save()
    return contact_import


def update_import(contact_import: ContactImport, values: dict[str, Any]) -> None:
    """Change an import that the caller loaded with select_for_update()."""
    if contact_import.status not in UNSTARTED_STATUSES or contact_import.file is None:
        raise Conflict(_("This import has already started."), "import_started")
    if values:
        with open_file(contact_import.file) as file:
            analyze_file(contact_import, file, values)
        contact_import.save()


@transaction.atomic(savepoint=False)
def start_import(contact_import: ContactImport, values: dict[str, Any]) -> None:
    """Queue an import that the caller loaded with select_for_update()."""
    update_import(contact_import, values)
    if contact_import.status == ImportStatus.NEEDS_ENCODING:
        message = _("The file is not %s text. Choose the encoding that it was saved in.")
        raise ValidationError({"encoding": message % contact_import.encoding.upper()})
    if not any(contact_import.mapping.values()):
        raise ValidationError({"mapping": _("Choose a field for at least one column.")})
    contact_import.status, contact_import.due_at = ImportStatus.QUEUED, timezone.now()
    contact_import.save()
    publish_change(contact_import.resource_name, contact_import.id)
    enqueue_on_commit(
        run_contact_import, str(contact_import.organization_id), str(contact_import.id)
    )
