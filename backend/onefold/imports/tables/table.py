import re
from collections import Counter
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from itertools import chain, islice

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

# A line number, with the format's own form of the row that starts there.
SourceRow = tuple[int, list[str]]
IsKnownColumn = Callable[[str], bool]

WORD_CHARACTER = re.compile(r"\w")
HEADER_SEARCH_ROW_COUNT = 30
MAX_COLUMN_COUNT = 1000
MAX_COLUMN_NAME_LENGTH = 200


class UnreadableFile(Exception):
    """The whole file is refused. The argument is a message for the user."""


@dataclass
class Table:
    columns: list[str]
    rows: Iterator[SourceRow]
    # Returns one cell for each column, or raises ValidationError for a malformed row.
    parse_row: Callable[[list[str]], list[str]]


def clean_cell(text: str) -> str:
    text = text.strip().strip("\ufeff\u200b\u202a\u202c\u202d")
    # Spreadsheet exports protect text with a leading apostrophe, or as the formula ="text".
    if text.startswith(("'+", "'-", "'=", "'@", "'0")):
        return text[1:]
    return text[2:-1] if text.startswith('="') and text.endswith('"') else text


def rank_header(cells: Sequence[str], is_known_column: IsKnownColumn) -> tuple[int, int]:
    names = [cell for cell in cells[:MAX_COLUMN_COUNT] if 0 < len(cell) <= MAX_COLUMN_NAME_LENGTH]
    if any("@" in name for name in names):
        return 0, len(names)
    # A lone known word, such as the title "Contacts" above a table, scores below a wide row.
    known_count = sum(map(is_known_column, set(names)))
    return (known_count if len(names) > 1 else 0), len(names)


def name_columns(header: Sequence[str]) -> list[str]:
    """Make the names unique and non-blank, since a mapping is keyed by name."""
    counts: Counter[str] = Counter()
    names: list[str] = []
    for number, cell in enumerate(header, 1):
        name = base_name = clean_cell(cell)[:MAX_COLUMN_NAME_LENGTH] or _("Column %d") % number
        while name in counts:
            counts[base_name] += 1
            name = f"{base_name} ({counts[base_name]})"
        counts[name] += 1
        names.append(name)
    return names


def is_data_row(cells: Sequence[str]) -> bool:
    return any("@" in cell or sum(map(str.isdecimal, cell)) >= 7 for cell in cells)


def build_table(source_rows: Iterator[SourceRow], is_known_column: IsKnownColumn) -> Table:
    """Find the header among the first rows. Rows above it, and rows without text, are dropped."""
    rows = (row for row in source_rows if WORD_CHARACTER.search("".join(row[1])))
    first_rows = list(islice(rows, HEADER_SEARCH_ROW_COUNT))
    if not first_rows:
        raise UnreadableFile(_("The file is empty."))
    ranks = [rank_header(cells, is_known_column) for _line, cells in first_rows]
    known_count, width = max(ranks)
    if known_count:
        header_index = ranks.index((known_count, width))
    else:
        # Without a known name, only rows of a single cell count as titles.
        header_index = next(index for index, rank in enumerate(ranks) if rank[1] >= min(width, 2))
    header = first_rows[header_index][1]
    if not known_count and is_data_row(header):
        header = [""] * max(len(cells) for _line, cells in first_rows)
    else:
        first_rows = first_rows[header_index + 1 :]
    if len(header) > MAX_COLUMN_COUNT:
        raise UnreadableFile(_("The file has more than %d columns.") % MAX_COLUMN_COUNT)

    def parse_row(cells: list[str]) -> list[str]:
        if "".join(cells[len(header) :]).strip():
            message = _("This row has more cells than the header. Check its commas and quotes.")
            raise ValidationError(message)
        cells = [cell and clean_cell(cell) for cell in cells[: len(header)]]
        return cells + [""] * (len(header) - len(cells))

    # Files that were joined together repeat their header.
    data_rows = (row for row in chain(first_rows, rows) if row[1] != header)
    return Table(name_columns(header), data_rows, parse_row)
