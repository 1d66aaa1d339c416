"""Reads a date and a time from the named groups of the language's [dates] expressions."""

import re
from datetime import date, datetime, time, timedelta
from typing import Any

from dateutil.relativedelta import relativedelta

from onefold.commands.clause import Clause, Context
from onefold.commands.language import find_choice

DEFAULT_TIME = time(9)
END_OF_DAY = time(23, 59)
NOON_HOUR = 12
EVENING_HOUR = 18
# An hour up to this one, without "am" or a leading zero, is in the afternoon.
LAST_AFTERNOON_HOUR = 7
MONTH_FIRST_COUNTRIES = {"US", "PH", "JP", "CN", "TW", "KR"}
NUMERIC_DATES = [
    r"(?P<year>\d{4})[/-](?P<month>\d\d?)[/-](?P<day>\d\d?)",
    r"(?P<first>\d\d?)/(?P<second>\d\d?)(?:/(?P<year>(?:20)?\d\d))?",
]


def read_count(text: str | None, context: Context) -> int:
    """Read digits or a number word. No `text` is 1, as in "next week"."""
    if text and text.isdigit():
        return int(text)
    return int(find_choice(context.language.data["dates"]["numbers"], text or "") or 1)


def find_name_index(expressions: list[str], text: str) -> int:
    return next(index for index, each in enumerate(expressions) if re.fullmatch(each, text))


def find_phrases(expressions: list[str], clause: Clause, context: Context) -> list[re.Match[str]]:
    """Find each of `expressions` with the particles around it, the last in `clause` first."""
    dates = context.language.data["dates"]
    before, after = dates["preposition"], dates.get("postposition", "")
    patterns = [f"{before}(?:{expression}){after}" for expression in expressions]
    matches = [match for pattern in patterns for match in clause.find_matches(pattern)]
    return sorted(matches, key=lambda match: (-match.end(), match.start()))


def take_delay(units: set[str], clause: Clause, context: Context) -> datetime | None:
    """Remove a phrase such as "in 2 weeks" that has one of `units`, and return its instant."""
    dates, now = context.language.data["dates"], context.now
    for match in find_phrases(dates["delay"], clause, context):
        unit = find_choice(dates["units"], match["unit"])
        if unit not in units:
            continue
        clause.remove_match(match)
        count = read_count(match.groupdict().get("count"), context)
        offset: dict[str, Any] = {unit: count}
        return now + relativedelta(**offset)
    return None


def read_month_and_day(match: re.Match[str], context: Context) -> tuple[int, int]:
    if "first" in match.groupdict():
        first, second = int(match["first"]), int(match["second"])
        is_month_first = context.actor.organization.country in MONTH_FIRST_COUNTRIES
        month, day = (first, second) if is_month_first else (second, first)
        return (day, month) if month > 12 else (month, day)
    months, text = context.language.data["dates"]["months"], match["month"]
    month = int(text) if text.isdigit() else find_name_index(months, text) + 1
    return month, read_count(match["day"], context)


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
    instant = take_delay({"days", "weeks", "months"}, clause, context)
    return instant.date() if instant else None


def find_day_part(clause: Clause, context: Context) -> tuple[int, re.Match[str]] | None:
    """Return the default hour and the match of a phrase such as "this afternoon"."""
    for hour, expression in context.language.data["dates"]["hours"].items():
        if matches := clause.find_matches(expression):
            return int(hour), matches[-1]
    return None


def read_clock_time(match: re.Match[str], part_hour: int, context: Context) -> time | None:
    """`part_hour` is the default hour of the named part of the day, or else NOON_HOUR."""
    groups, dates = match.groupdict(), context.language.data["dates"]
    hour = read_count(match["hour"], context)
    minute = 30 if groups.get("half") else int(groups.get("minute") or 0)
    if groups.get("quarter"):
        minute = 15
    if groups.get("half_before"):
        hour, minute = hour - 1 or NOON_HOUR, 30
    if not 0 <= hour < 24:
        return None
    last_early_hour = dates.get("last_afternoon_hour", LAST_AFTERNOON_HOUR)
    is_early = not match["hour"].startswith("0") and hour <= last_early_hour
    if groups.get("am"):
        hour %= 12
    elif groups.get("pm") or part_hour > NOON_HOUR or (is_early and part_hour == NOON_HOUR):
        hour = hour % 12 + 12
    return time((hour - 1) % 24, 45) if groups.get("quarter_before") else time(hour, minute)


def take_clock_time(clause: Clause, part_hour: int, context: Context) -> time | None:
    for pattern in context.language.data["dates"]["time"]:
        for match in clause.find_matches(pattern):
            groups = match.groupdict()
            is_explicit = any(map(groups.get, ("minute", "am", "pm", "marker", "half_before")))
            is_time = is_explicit or (groups.get("at") and not clause.is_part_of_name(match))
            if is_time and (clock_time := read_clock_time(match, part_hour, context)):
                clause.remove_match(match)
                return clock_time
    return None


def take_day_and_time(clause: Clause, context: Context) -> tuple[date | None, time | None]:
    # One word can name both a day and its part, as Dutch "morgenmiddag" does.
    day_part = find_day_part(clause, context)
    day = take_day(clause, context)
    if day:
        day_part = find_day_part(clause, context) or day_part
    clock_time = take_clock_time(clause, day_part[0] if day_part else NOON_HOUR, context)
    if day_part is None:
        return day, clock_time
    if remaining_part := find_day_part(clause, context):
        clause.remove_match(remaining_part[1])
    if clock_time and clock_time.hour == NOON_HOUR and day_part[0] >= EVENING_HOUR:
        # Twelve at night starts the next day.
        return (day or context.now.date()) + timedelta(days=1), clock_time.replace(hour=0)
    return day, clock_time or time(day_part[0])


def take_instant(clause: Clause, context: Context) -> datetime | None:
    """Remove a date, a time or both from `clause`, and return the next such local instant."""
    now = context.now
    if instant := take_delay({"minutes", "hours"}, clause, context):
        return instant.replace(second=0, microsecond=0)
    day, clock_time = take_day_and_time(clause, context)
    if day is None:
        if clock_time is None:
            return None
        day = now.date() + timedelta(days=clock_time < now.time())
    if clock_time is None:
        is_past = datetime.combine(day, DEFAULT_TIME, now.tzinfo) < now and day == now.date()
        clock_time = END_OF_DAY if is_past else DEFAULT_TIME
    return datetime.combine(day, clock_time, now.tzinfo)
