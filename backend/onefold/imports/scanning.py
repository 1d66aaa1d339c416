"""Reads a whole file's dates, numbers and listed values before the import starts."""

from collections.abc import Iterable
from contextlib import suppress

from django.core.exceptions import ValidationError

from onefold.custom_fields.models import ValueType, list_fields
from onefold.imports.importer import DistinctCells
from onefold.imports.importers import IMPORTERS
from onefold.imports.models import Import
from onefold.imports.tables.table import SourceRow, Table
from onefold.imports.values.amounts import read_amount, read_number
from onefold.imports.values.custom_cells import get_cell_line
from onefold.imports.values.dates import read_date
from onefold.imports.values.formats import (
    DATE_ORDER,
    DECIMAL_SEPARATOR,
    ReadCell,
    detect_convention,
)

READERS: dict[str, dict[str, ReadCell]] = {
    DATE_ORDER: {ValueType.DATE: read_date},
    DECIMAL_SEPARATOR: {ValueType.NUMBER: read_number, ValueType.MONEY: read_amount},
}


def get_scanned_types(job: Import) -> dict[str, str]:
    custom_types = {
        field.reference: field.value_type
        for field in list_fields(job.record_type)
        if any(field.value_type in readers for readers in READERS.values())
    }
    types = {**IMPORTERS[job.record_type].scanned_types, **custom_types}
    return {field: types[field] for field in job.mapping.values() if field in types}


def collect_cells(
    job: Import, table: Table, rows: Iterable[SourceRow], fields: Iterable[str]
) -> DistinctCells:
    cells: DistinctCells = {field: {} for field in fields}
    columns = [
        (index, cells[field])
        for index, column in enumerate(table.columns)
        if (field := job.mapping.get(column)) in cells
    ]
    for line, source_cells in rows if columns else ():
        with suppress(ValidationError):
            row = table.parse_row(source_cells)
            for index, lines_by_text in columns:
                if text := get_cell_line(row[index]):
                    lines_by_text.setdefault(text, line)
    return cells


def scan_rows(job: Import, table: Table, rows: Iterable[SourceRow]) -> DistinctCells:
    """Set the detected formats and the ambiguous cells of the unsaved `job`."""
    types_by_field = get_scanned_types(job)
    cells = collect_cells(job, table, rows, types_by_field)
    job.detected_formats, job.ambiguous_cells = {}, {}
    for format_name, readers in READERS.items():
        job.detected_formats[format_name], job.ambiguous_cells[format_name] = detect_convention(
            (line, text, readers[value_type])
            for field, value_type in types_by_field.items()
            if value_type in readers
            for text, line in cells[field].items()
        )
    return cells
