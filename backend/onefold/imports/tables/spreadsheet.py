import re
import zlib
from collections.abc import Iterator
from functools import partial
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
# Calamine allocates 32 bytes for every cell up to the last row and column, empty or not.
MAX_CELL_COUNT = 20_000_000
FILLED_CELL_PATTERN = re.compile(rb'\br="([A-Z]{1,3})([0-9]{1,7})"[^<>/]{0,200}>')
SCAN_BYTES = 4 * 1024 * 1024


def get_column_number(letters: bytes) -> int:
    return sum((letter - 64) * 26**index for index, letter in enumerate(reversed(letters)))


def count_cells(sheet: IO[bytes]) -> int:
    """Return the area from A1 to the last filled row and column of a sheet's XML."""
    height = width = 0
    tail = b""
    for chunk in iter(partial(sheet.read, SCAN_BYTES), b""):
        if references := FILLED_CELL_PATTERN.findall(tail + chunk):
            columns, rows = map(set, zip(*references, strict=True))
            width = max(width, *map(get_column_number, columns))
            height = max(height, *map(int, rows))
        tail = chunk[-256:]
    return height * width


def is_too_large(archive: ZipFile) -> bool:
    members = archive.infolist()
    if sum(member.file_size for member in members) > MAX_UNPACKED_BYTES:
        return True
    return any(count_cells(archive.open(member)) > MAX_CELL_COUNT for member in members)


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
            if is_too_large(archive):
                raise UnreadableFile(_("This workbook is too large to open. Save it as CSV."))
        file.seek(0)
        sheet = load_best_sheet(file, is_known_column)
    except (BadZipFile, CalamineError, EOFError, RuntimeError, ValueError, zlib.error) as error:
        message = _(
            "This is not a readable XLSX workbook. If it is a ZIP archive, unpack it first."
        )
        raise UnreadableFile(message) from error
    return build_table(iterate_rows(sheet), is_known_column)
