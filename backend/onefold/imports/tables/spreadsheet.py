from collections.abc import Iterator
from typing import IO, Any
from zipfile import BadZipFile, ZipFile

from django.utils.translation import gettext as _
from python_calamine import CalamineError, CalamineSheet, CalamineWorkbook, SheetVisibleEnum

from onefold.imports.tables.table import (
    HEADER_SEARCH_ROW_COUNT,
    IsKnownColumn,
    SourceRow,
    Table,
    UnreadableFile,
    build_table,
    rank_header,
)

MAX_UNPACKED_BYTES = 300 * 1024 * 1024


def format_cell(value: Any) -> str:
    """A phone number or postal code in a numeric cell has no fraction or exponent."""
    return str(int(value) if isinstance(value, float) and value.is_integer() else value)


def iterate_rows(sheet: CalamineSheet) -> Iterator[SourceRow]:
    for number, cells in enumerate(sheet.iter_rows() if sheet.start else (), 1):
        yield number, [format_cell(cell) for cell in cells]


def load_best_sheet(file: IO[bytes], is_known_column: IsKnownColumn) -> CalamineSheet:
    """Return the first visible sheet with the best header, which skips a cover or summary sheet."""

    def rank_sheet(sheet: CalamineSheet) -> tuple[int, bool]:
        rows = sheet.to_python(nrows=HEADER_SEARCH_ROW_COUNT)
        ranks = [rank_header(list(map(format_cell, cells)), is_known_column) for cells in rows]
        return max(ranks, default=(0, 0))[0], bool(rows)

    workbook = CalamineWorkbook.from_filelike(file)
    sheets = (
        workbook.get_sheet_by_name(metadata.name, load_merged_cells=False)
        for metadata in workbook.sheets_metadata
        if metadata.visible == SheetVisibleEnum.Visible
    )
    return max(sheets, key=rank_sheet)


def read_spreadsheet_table(file: IO[bytes], is_known_column: IsKnownColumn) -> Table:
    try:
        with ZipFile(file) as archive:
            if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
                raise UnreadableFile(_("This workbook is too large to open. Save it as CSV."))
        file.seek(0)
        sheet = load_best_sheet(file, is_known_column)
    except (BadZipFile, CalamineError, ValueError) as error:
        message = _(
            "This is not a readable XLSX workbook. If it is a ZIP archive, unpack it first."
        )
        raise UnreadableFile(message) from error
    return build_table(iterate_rows(sheet), is_known_column)
