"""An import before it starts: the upload, its encoding, its mapping and its preview."""

from collections import deque
from collections.abc import Iterable, Iterator
from contextlib import suppress
from itertools import chain, islice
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
from onefold.core.serializers import Row
from onefold.core.text import to_camel_case
from onefold.custom_fields.models import RecordType, list_fields, load_fields_by_key
from onefold.files.services import clean_file_name, open_file, store_file
from onefold.imports.importers import IMPORTERS
from onefold.imports.models import MAX_ROW_COUNT, UNSTARTED_STATUSES, Import, ImportStatus
from onefold.imports.scanning import scan_rows
from onefold.imports.tables.encoding_samples import list_encoding_samples
from onefold.imports.tables.reader import open_table
from onefold.imports.tables.table import SourceRow, Table, UnreadableFile
from onefold.imports.tasks import run_import_job
from onefold.imports.values.custom_cells import add_custom_fields
from onefold.imports.values.formats import DATE_ORDER, DECIMAL_SEPARATOR, describe_ambiguity

SAMPLE_ROW_COUNT = 50
PREVIEW_ROW_COUNT = 5
SAMPLE_VALUE_COUNT = 3
SAMPLE_VALUE_LENGTH = 80


def count_rows(job: Import, rows: Iterable[SourceRow]) -> Iterator[SourceRow]:
    job.row_count = 0
    for row in rows:
        job.row_count += 1
        if job.row_count > MAX_ROW_COUNT:
            message = _("The file has more than 200,000 rows. Split it into smaller files.")
            raise UnreadableFile(message)
        yield row


def describe_columns(job: Import, table: Table, rows: list[SourceRow]) -> None:
    """Set the columns with their samples, and the suggested mapping."""
    if not rows:
        is_contacts = job.record_type == RecordType.CONTACT
        raise UnreadableFile(
            _("The file has no contacts below its header.")
            if is_contacts
            else _("The file has no deals below its header.")
        )
    sample_rows = []
    for _line, source_cells in rows:
        with suppress(DjangoValidationError):
            sample_rows.append(table.parse_row(source_cells))
    job.columns = []
    for index, name in enumerate(table.columns):
        values = dict.fromkeys(
            row[index][:SAMPLE_VALUE_LENGTH] for row in sample_rows if row[index]
        )
        job.columns.append({"name": name, "samples": list(values)[:SAMPLE_VALUE_COUNT]})
    importer_class = IMPORTERS[job.record_type]
    job.mapping = add_custom_fields(
        importer_class.suggest_mapping(table.columns, sample_rows),
        list_fields(job.record_type),
        importer_class.replaceable_fields,
    )


def set_mapping(job: Import, mapping: dict[str, str | None]) -> None:
    names = [column["name"] for column in job.columns]
    if unknown_names := mapping.keys() - names:
        message = _("The file has no column named “%s”.") % min(unknown_names)[:100]
        raise ValidationError({"mapping": message})
    references = [field.reference for field in load_fields_by_key(job.record_type).values()]
    fields = [*IMPORTERS[job.record_type].field_names, *references]
    for name, field in mapping.items():
        if field and field not in fields:
            raise ValidationError({"mapping": {name: _("Use one of: %s.") % ", ".join(fields)}})
    job.mapping = {name: mapping.get(name) for name in names}


def analyze_table(job: Import, table: Table, values: Row, is_described: bool) -> list[SourceRow]:
    """Apply the mapping and the options in `values`, and return the first rows."""
    first_rows = list(islice(table.rows, SAMPLE_ROW_COUNT))
    rows: Iterator[SourceRow] = chain(first_rows, table.rows)
    if not is_described:
        describe_columns(job, table, first_rows)
        rows = count_rows(job, rows)
    previous_mapping = job.mapping
    if "mapping" in values:
        set_mapping(job, values["mapping"])
    is_scanned = is_described and job.mapping == previous_mapping
    cells = None if is_scanned else scan_rows(job, table, rows)
    if not is_described:
        deque(rows, maxlen=0)
    IMPORTERS[job.record_type].apply_options(job, values, cells)
    return first_rows


def analyze_file(job: Import, file: IO[bytes], values: Row) -> None:
    """Apply the options in `values` to the unsaved import, and preview it."""
    encoding = values.get("encoding", job.encoding)
    is_described = bool(job.columns) and encoding == job.encoding
    job.encoding = encoding
    job.date_order = values.get(DATE_ORDER, job.date_order)
    job.decimal_separator = values.get(DECIMAL_SEPARATOR, job.decimal_separator)
    importer_class = IMPORTERS[job.record_type]
    try:
        # Blank headers get generated names, which must not vary with the request's language.
        with (
            translation.override(job.language),
            open_table(file, encoding, importer_class.is_known_column) as table,
        ):
            rows = analyze_table(job, table, values, is_described)
    except UnreadableFile as error:
        raise ValidationError({"file": str(error)}) from error
    except UnicodeError:
        job.status = ImportStatus.NEEDS_ENCODING
        job.encoding_samples = list_encoding_samples(file)
        job.columns, job.mapping, job.preview = [], {}, []
        return
    job.status = ImportStatus.DRAFT
    importer = importer_class(job, table)
    job.preview = [importer.preview_row(row) for row in rows[:PREVIEW_ROW_COUNT]]


def check_formats(job: Import) -> None:
    for format_name, cell in job.ambiguous_cells.items():
        if cell and not getattr(job, format_name):
            message = describe_ambiguity(format_name, cell["text"])
            text = _("Line %(line)d: %(message)s") % {"line": cell["line"], "message": message}
            raise ValidationError({to_camel_case(format_name): text})


def create_import(
    model: type[Import], actor: Actor, upload: "UploadedFile[Any]", values: dict[str, Any]
) -> Import:
    job = model(
        organization=actor.organization,
        user_id=actor.user_id,
        language=translation.get_language() or settings.LANGUAGE_CODE,
        file_name=clean_file_name(values.get("name") or upload.name or ""),
    )
    analyze_file(job, upload, values)
    upload.seek(0)
    job.file = store_file(actor, job.file_name, upload)
    job.save()
    return job


def update_import(job: Import, values: dict[str, Any]) -> None:
    """Change an import that the caller loaded with select_for_update()."""
    if job.status not in UNSTARTED_STATUSES or job.file is None:
        raise Conflict(_("This import has already started."), "import_started")
    if values:
        with open_file(job.file) as file:
            analyze_file(job, file, values)
        job.save()


@transaction.atomic(savepoint=False)
def start_import(job: Import, values: dict[str, Any]) -> None:
    """Queue an import that the caller loaded with select_for_update()."""
    update_import(job, values)
    if job.status == ImportStatus.NEEDS_ENCODING:
        message = _("The file is not %s text. Choose the encoding that it was saved in.")
        raise ValidationError({"encoding": message % job.encoding.upper()})
    if not any(job.mapping.values()):
        raise ValidationError({"mapping": _("Choose a field for at least one column.")})
    check_formats(job)
    job.status, job.due_at = ImportStatus.QUEUED, timezone.now()
    job.save()
    publish_change(job.resource_name, job.id)
    enqueue_on_commit(run_import_job, str(job.organization_id), str(job.id))
