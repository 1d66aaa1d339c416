import csv
from collections.abc import Iterable, Iterator
from contextlib import suppress
from itertools import chain, islice

from django.utils.translation import gettext as _

from onefold.imports.tables.table import (
    HEADER_SEARCH_ROW_COUNT,
    IsKnownColumn,
    SourceRow,
    Table,
    UnreadableFile,
    build_table,
    rank_header,
)

DELIMITERS = ",;\t|"


def choose_delimiter(lines: list[str], is_known_column: IsKnownColumn) -> str:
    """Return the delimiter that yields the best header."""

    def rank_delimiter(delimiter: str) -> tuple[int, int]:
        rows: list[list[str]] = []
        with suppress(csv.Error):
            rows.extend(csv.reader(lines, delimiter=delimiter, skipinitialspace=True))
        ranks = [rank_header(cells, is_known_column) for cells in rows]
        known_count = max((known_count for known_count, _width in ranks), default=0)
        # Without a known name, the delimiter must split every line, not just one list of tags.
        return known_count, min((len(cells) for cells in rows[-5:] if cells), default=0)

    return max(DELIMITERS, key=rank_delimiter)


def iterate_rows(lines: Iterable[str], delimiter: str) -> Iterator[SourceRow]:
    is_exhausted = False

    def iterate_lines() -> Iterator[str]:
        nonlocal is_exhausted
        yield from lines
        is_exhausted = True

    reader = csv.reader(iterate_lines(), delimiter=delimiter, skipinitialspace=True)
    line_number = 1
    try:
        for cells in reader:
            # The reader asks for a line past the last one only inside a quoted cell.
            if is_exhausted:
                raise csv.Error("The quoted cell has no closing quotation mark.")
            yield line_number, cells
            line_number = reader.line_num + 1
    except csv.Error as error:
        message = _("Line %d has a quotation mark that is never closed, or a very long cell.")
        raise UnreadableFile(message % line_number) from error


def read_delimited_table(lines: Iterator[str], is_known_column: IsKnownColumn) -> Table:
    first_lines = list(islice(lines, HEADER_SEARCH_ROW_COUNT))
    delimiter = choose_delimiter(first_lines, is_known_column)
    return build_table(iterate_rows(chain(first_lines, lines), delimiter), is_known_column)
