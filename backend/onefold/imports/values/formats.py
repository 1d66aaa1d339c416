"""Date order and decimal separator, which a cell such as 03/04/2027 or 1.234 does not reveal."""

from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass
from typing import Any, TypeVar

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from onefold.core.serializers import Row

ValueT = TypeVar("ValueT")
# Returns a cell's value under each convention that can read it.
ReadCell = Callable[[str], Mapping[str, Any]]

DATE_ORDER, DECIMAL_SEPARATOR = "date_order", "decimal_separator"
DAY_FIRST, MONTH_FIRST = "day_first", "month_first"
POINT, COMMA = "point", "comma"


@dataclass(frozen=True)
class Formats:
    """A blank convention is unknown."""

    date_order: str = ""
    decimal_separator: str = ""


def describe_ambiguity(format_name: str, text: str) -> str:
    if format_name == DATE_ORDER:
        return _("“%s” can be read day first or month first. Choose the date order.") % text
    return _("“%s” can be read as thousands or as decimals. Choose the decimal separator.") % text


def choose_reading(
    readings: Mapping[str, ValueT], formats: Formats, format_name: str, text: str
) -> ValueT:
    """Return the one value of the non-empty `readings`, or the one that `formats` selects."""
    if len(set(readings.values())) == 1:
        return next(iter(readings.values()))
    if convention := getattr(formats, format_name):
        return readings[convention]
    raise ValidationError(describe_ambiguity(format_name, text))


def detect_convention(cells: Iterable[tuple[int, str, ReadCell]]) -> tuple[str, Row | None]:
    """Return the convention that (line, text, reader) `cells` prove, or else an ambiguous cell."""
    conventions: set[str] = set()
    ambiguous_cell = None
    for line, text, read_cell in cells:
        readings = read_cell(text)
        if len(readings) == 1:
            conventions.update(readings)
        elif ambiguous_cell is None and len(set(readings.values())) > 1:
            ambiguous_cell = {"line": line, "text": text}
    return (conventions.pop(), None) if len(conventions) == 1 else ("", ambiguous_cell)
