"""Reads a date and a time from the named groups of the language's [dates] expressions."""

import re
from copy import copy
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Any

from dateutil.relativedelta import relativedelta

from onefold.commands.clause import Clause, Context
from onefold.commands.language import find_choice
from onefold.commands.numbers import read_count, read_length, read_unit_count
from onefold.commands.times import NOON_HOUR, AmbiguousTime, has_phrase, take_time_offset

DEFAULT_OFFSET = timedelta(hours=9)
END_OF_DAY_OFFSET = timedelta(hours=23, minutes=59)
MONTH_FIRST_COUNTRIES = {"US", "PH", "JP", "CN", "TW", "KR"}
NUMERIC_DATES = [
    r"(?P<year>\d{4})[/-](?P<month>\d\d?)[/-](?P<day>\d\d?)",
    r"(?P<first>\d\d?)/(?P<second>\d\d?)(?:/(?P<year>(?:20)?\d\d))?",
]


@dataclass(frozen=True)
class DateReading:
    instant: datetime | None
    # True if the clause names a time that was not read. `instant` then has the default time.
    is_time_ambiguous: bool = False


def find_name_index(expressions: list[str], text: str) -> int:
    return next(index for index, each in enumerate(expressions) if re.fullmatch(each, text))


def find_phrases(expressions: list[str], clause: Clause, context: Context) -> list[re.Match[str]]:
    """Find each of `expressions` with the particles around it, the last in `clause` first."""
    dates = context.language.data["dates"]
    before, after = dates["preposition"], dates.get("postposition", "")
    patterns = [f"{before}(?:{expression}){after}" for expression in expressions]
    matches = [match for pattern in patterns for match in clause.find_matches(pattern)]
    return sorted(matches, key=lambda match: (-match.end(), match.start()))


def take_delay(units: set[str], clause: Clause, context: Context) -> re.Match[str] | None:
    """Remove and return a phrase such as "in 2 weeks" that has one of `units`."""
    dates = context.language.data["dates"]
    for match in find_phrases(dates["delay"], clause, context):
        if find_choice(dates["units"], match["unit"]) in units:
            clause.remove_match(match)
            return match
    return None


def read_month_and_day(match: re.Match[str], context: Context) -> tuple[int, int]:
    if "first" in match.groupdict():
        first, second = int(match["first"]), int(match["second"])
        is_month_first = context.actor.organization.country in MONTH_FIRST_COUNTRIES
        month, day = (first, second) if is_month_first else (second, first)
        return (day, month) if month > 12 else (month, day)
    months, text = context.language.data["dates"]["months"], match["month"]
    month = int(text) if text.isdigit() else find_name_index(months, text) + 1
    return month, read_count(match["day"], context.language)


def read_calendar_date(match: re.Match[str], context: Context) -> date | None:
    """Without a year, return the next such date from today on. February 30 returns None."""
    today = context.now.date()
    month, day = read_month_and_day(match, context)
    year = today.year + ((month, day) < (today.month, today.day))
    if match["year"]:
        year = int(match["year"]) + (2000 if len(match["year"]) == 2 else 0)
    try:
        return date(year, month, day)
    except ValueError:
        return None


def read_weekday(match: re.Match[str], context: Context) -> date:
    today = context.now.date()
    weekday = find_name_index(context.language.data["dates"]["weekdays"], match["weekday"])
    if match.groupdict().get("next_week"):
        return today + timedelta(days=7 + weekday - today.weekday())
    return today + timedelta(days=(weekday - today.weekday() - 1) % 7 + 1)


def take_day(clause: Clause, context: Context) -> date | None:
    dates = context.language.data["dates"]
    for day_count, expression in dates["offsets"].items():
        if matches := find_phrases([expression], clause, context):
            clause.remove_match(matches[0])
            return context.now.date() + timedelta(days=int(day_count))
    for match in find_phrases([*dates["day"], *NUMERIC_DATES], clause, context):
        if day := read_calendar_date(match, context):
            clause.remove_match(match)
            return day
    if matches := find_phrases(dates["weekday"], clause, context):
        clause.remove_match(matches[0])
        return read_weekday(matches[0], context)
    if delay := take_delay({"days", "weeks", "months"}, clause, context):
        unit = find_choice(dates["units"], delay["unit"]) or ""
        offset: dict[str, Any] = {unit: read_unit_count(delay, context.language)}
        return context.now.date() + relativedelta(**offset)
    return None


def find_day_part(clause: Clause, context: Context) -> tuple[int, re.Match[str]] | None:
    """Return the default hour and the match of a phrase such as "this afternoon"."""
    for hour, expression in context.language.data["dates"]["hours"].items():
        if matches := clause.find_matches(expression):
            return int(hour), matches[-1]
    return None


def build_instant(day: date | None, offset: timedelta | None, now: datetime) -> datetime | None:
    """Without `day`, return the next such time. Without `offset`, use the default time."""
    start = datetime.combine(day or now.date(), time(), now.tzinfo)
    if offset is None:
        is_past = day == now.date() and start + DEFAULT_OFFSET < now
        return start + (END_OF_DAY_OFFSET if is_past else DEFAULT_OFFSET) if day else None
    if day:
        # Midnight on `date.max` would overflow. The parameter's validation rejects the year.
        return start if day == date.max else start + offset
    instant = start + offset % timedelta(days=1)
    return instant + timedelta(days=instant < now)


def take_day_and_time(clause: Clause, context: Context) -> DateReading:
    language, original_clause = context.language, copy(clause)
    # One word can name both a day and its part, as Dutch "morgenmiddag" does.
    day_part = find_day_part(clause, context)
    day = take_day(clause, context)
    if day:
        day_part = find_day_part(clause, context) or day_part
    hints = [language.data["dates"]["digital_time"], *language.data["dates"]["time_hints"]]
    try:
        offset = take_time_offset(clause, day_part[0] if day_part else NOON_HOUR, language)
        if offset is None and (has_phrase(hints, original_clause) or has_phrase(hints, clause)):
            raise AmbiguousTime
    except AmbiguousTime:
        return DateReading(build_instant(day, None, context.now), is_time_ambiguous=True)
    if day_part and (remaining_part := find_day_part(clause, context)):
        clause.remove_match(remaining_part[1])
    if day_part and offset is None:
        offset = timedelta(hours=day_part[0])
    return DateReading(build_instant(day, offset, context.now))


def take_instant(clause: Clause, context: Context) -> DateReading:
    """Remove a date, a time or both from `clause`, and read the next such local instant."""
    delay = take_delay({"minutes", "hours"}, clause, context)
    if delay is None:
        return take_day_and_time(clause, context)
    instant = context.now + timedelta(minutes=read_length(delay, context.language))
    has_other_date = take_day_and_time(copy(clause), context) != DateReading(None)
    is_continued = re.match(
        context.language.data["dates"]["delay_continuation"], delay.string[delay.end() :]
    )
    return DateReading(
        instant.replace(second=0, microsecond=0), has_other_date or bool(is_continued)
    )
