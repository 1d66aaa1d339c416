"""Dates as people and exports write them. A time of day is ignored."""

import re
from collections import defaultdict
from contextlib import suppress
from datetime import date, timedelta
from functools import cache
from unicodedata import normalize

from django.core.exceptions import ValidationError
from django.utils import timezone
from django.utils.translation import gettext as _

from onefold.core.regions import list_supported_locales
from onefold.core.text import fold_text
from onefold.imports.values.formats import (
    DATE_ORDER,
    DAY_FIRST,
    MONTH_FIRST,
    Formats,
    choose_reading,
)

MAX_TEXT_LENGTH = 60
TIME = re.compile(r"[\st,]+(at |a las |um )?\d{1,2}:\d\d.*")
ORDINAL_SUFFIX = re.compile(r"(?<=\d)(st|nd|rd|th|er|o)\b")
YEAR_FIRST = re.compile(r"(\d{4}) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?)[日.]?|(\d{4})(\d\d)(\d\d)")
YEAR_LAST = re.compile(r"(\d\d?) ?[-/. ] ?(\d\d?) ?[-/. ] ?(\d{4}|\d\d)")
# A spreadsheet's day count, between 1954 and 2118.
SERIAL_NUMBER = re.compile(r"([2-7]\d{4})([.,]\d+)?")
SERIAL_EPOCH = date(1899, 12, 30)
MIN_YEAR = 1000
# A two-digit year is at most this far in the future.
FUTURE_YEAR_COUNT = 20


@cache
def get_month_numbers() -> dict[str, int]:
    """Map the month names of every supported language, without those that two months share."""
    numbers_by_name: defaultdict[str, set[int]] = defaultdict(set, sept={9})
    for locale in list_supported_locales():
        months = locale.months["format"]
        for number, name in (*months["wide"].items(), *months["abbreviated"].items()):
            numbers_by_name[fold_text(name).rstrip(".")].add(number)
    return {name: min(numbers) for name, numbers in numbers_by_name.items() if len(numbers) == 1}


def expand_year(digits: str) -> int:
    if len(digits) > 2:
        return int(digits)
    latest_year = timezone.now().year + FUTURE_YEAR_COUNT
    return latest_year - (latest_year - int(digits)) % 100


def split_date(text: str) -> dict[str, tuple[str, int | str, str]]:
    """Return the year, month and day of `text` under each date order."""
    if match := YEAR_LAST.fullmatch(text):
        first, second, year = match.groups()
        return {DAY_FIRST: (year, second, first), MONTH_FIRST: (year, first, second)}
    if match := YEAR_FIRST.fullmatch(text):
        year, month, day = filter(None, match.groups())
        return dict.fromkeys((DAY_FIRST, MONTH_FIRST), (year, month, day))
    month_numbers = get_month_numbers()
    names = [word for word in re.findall(r"[^\W\d]+", text) if word in month_numbers]
    numbers = re.findall(r"\d+", text)
    if not names or len(numbers) != 2:
        return {}
    day, year = reversed(numbers) if len(numbers[0]) == 4 else numbers
    # The last name counts, since a weekday such as the Spanish "mar" precedes the month.
    parts = (year, month_numbers[names[-1]], day)
    return dict.fromkeys((DAY_FIRST, MONTH_FIRST), parts) if len(year) in (2, 4) else {}


def read_date(text: str) -> dict[str, date]:
    if len(text) > MAX_TEXT_LENGTH:
        return {}
    text = ORDINAL_SUFFIX.sub("", TIME.sub("", fold_text(normalize("NFKC", text))))
    if match := SERIAL_NUMBER.fullmatch(text):
        return dict.fromkeys((DAY_FIRST, MONTH_FIRST), SERIAL_EPOCH + timedelta(int(match[1])))
    readings = {}
    for order, (year, month, day) in split_date(text).items():
        with suppress(ValueError, OverflowError):
            readings[order] = date(expand_year(year), int(month), int(day))
    return {order: day for order, day in readings.items() if day.year >= MIN_YEAR}


def parse_date(text: str, formats: Formats) -> date:
    if not (readings := read_date(text)):
        raise ValidationError(_("“%s” is not a date. Write it as 2027-03-31.") % text[:100])
    return choose_reading(readings, formats, DATE_ORDER, text)
