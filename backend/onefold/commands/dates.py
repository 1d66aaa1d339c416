"""Reads a date and a time. Keywords locate them: dateparser's own search reads names as months."""

import re
from datetime import date, datetime, time, timedelta

from onefold.commands.clause import Clause, Context

DEFAULT_TIME = time(9)
END_OF_DAY = time(23, 59)
# An hour up to this one, without "am" or a leading zero, is in the afternoon.
LAST_AFTERNOON_HOUR = 7
MONTH_FIRST_COUNTRIES = {"US", "PH"}
NUMERIC_DATE = r"\d{4}-\d\d-\d\d|\d\d?/\d\d?(?:/(?:20)?\d\d)?"


def parse_phrase(phrase: str, context: Context) -> datetime | None:
    from dateparser import parse

    is_month_first = context.actor.organization.country in MONTH_FIRST_COUNTRIES
    numeric_order = "MDY" if is_month_first else "DMY"
    start_of_day = datetime.combine(context.now.date(), time.min)
    is_delay = re.fullmatch(context.language.data["dates"]["delay"], phrase)
    parsed: datetime | None = parse(
        phrase,
        languages=[context.language.code],
        settings={
            "RELATIVE_BASE": context.now.replace(tzinfo=None) if is_delay else start_of_day,
            "PREFER_DATES_FROM": "future",
            "DATE_ORDER": "YMD" if "-" in phrase else numeric_order,
        },
    )
    return parsed


def take_day(clause: Clause, context: Context) -> date | None:
    dates, today = context.language.data["dates"], context.now.date()
    for day_count, expression in dates["offsets"].items():
        if clause.take_match(f"{dates['preposition']}(?:{expression})"):
            return today + timedelta(days=int(day_count))
    for match in clause.find_matches(
        f"{dates['preposition']}(?P<day>{dates['day']}|{NUMERIC_DATE})"
    )[::-1]:
        if parsed := parse_phrase(match["day"], context):
            clause.remove_match(match)
            # dateparser's future excludes today, so it moves today's own date to next year.
            is_today = (parsed.month, parsed.day) == (today.month, today.day)
            return today if is_today and str(parsed.year) not in match["day"] else parsed.date()
    if weekday_match := clause.take_match(dates["preposition"] + dates["weekday"]):
        is_match = [
            bool(re.fullmatch(each, weekday_match["weekday"])) for each in dates["weekdays"]
        ]
        return today + timedelta(days=(is_match.index(True) - today.weekday() - 1) % 7 + 1)
    return None


def read_clock_time(match: re.Match[str]) -> time | None:
    hour, minute = int(match["hour"]), 30 if match["half"] else int(match["minute"] or 0)
    is_early = not match["hour"].startswith("0") and hour <= LAST_AFTERNOON_HOUR
    if match["am"]:
        hour %= 12
    elif match["pm"] or is_early:
        hour = hour % 12 + 12
    return time(hour, minute) if hour < 24 else None


def take_time(clause: Clause, context: Context) -> time | None:
    dates = context.language.data["dates"]
    pattern = (
        rf"(?:(?P<at>{dates['time_preposition']}) )?(?P<hour>\d\d?)"
        rf"(?::(?P<minute>[0-5]\d)| (?P<half>{dates['half_hour']}))?"
        rf"(?: ?(?:(?P<am>{dates['morning']})|(?P<pm>{dates['afternoon']})))?"
    )
    for match in clause.find_matches(pattern):
        is_explicit = match["minute"] or match["am"] or match["pm"]
        is_time = is_explicit or (match["at"] and not clause.is_before_capital(match))
        if is_time and (clock_time := read_clock_time(match)):
            clause.remove_match(match)
            return clock_time
    for hour, expression in dates["hours"].items():
        if clause.take_match(expression):
            return time(int(hour))
    return None


def take_instant(clause: Clause, context: Context) -> datetime | None:
    """Remove a date, a time or both from `clause`, and return the next such local instant."""
    now = context.now
    if match := clause.take_match(context.language.data["dates"]["delay"]):
        parsed = parse_phrase(match[0], context)
        return parsed and parsed.replace(second=0, microsecond=0, tzinfo=now.tzinfo)
    day = take_day(clause, context)
    clock_time = take_time(clause, context)
    if day is None:
        if clock_time is None:
            return None
        day = now.date() + timedelta(days=clock_time < now.time())
    if clock_time is None:
        is_past = datetime.combine(day, DEFAULT_TIME, now.tzinfo) < now and day == now.date()
        clock_time = END_OF_DAY if is_past else DEFAULT_TIME
    return datetime.combine(day, clock_time, now.tzinfo)
