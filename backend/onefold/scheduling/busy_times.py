"""Reads the busy times of an iCalendar file."""

from collections.abc import Iterator
from datetime import UTC, date, datetime, time, timedelta
from itertools import islice
from math import prod
from typing import Any
from zoneinfo import ZoneInfo

from onefold.scheduling.slots import Period

MAX_BUSY_TIME_COUNT = 20_000
SUB_DAILY_FREQUENCIES = {"SECONDLY", "MINUTELY", "HOURLY"}
MAX_DAILY_REPETITION_COUNT = 4
MAX_RULE_COUNT = 2000
EXPANSION_STEP = timedelta(days=100)


class UnreadableCalendar(Exception):
    """The content is not iCalendar data, or an event in it cannot be placed."""


class CalendarTooLarge(Exception):
    """The calendar has more than MAX_BUSY_TIME_COUNT occurrences, or repeats too often."""


def convert_to_instant(value: date | datetime, zone: ZoneInfo) -> datetime:
    """Place a date or a time without a zone in `zone`."""
    moment = value if isinstance(value, datetime) else datetime.combine(value, time.min)
    return moment.replace(tzinfo=moment.tzinfo or zone).astimezone(UTC)


def read_period(event: Any, zone: ZoneInfo) -> Period:
    return Period(*(convert_to_instant(event[name].dt, zone) for name in ("DTSTART", "DTEND")))


def is_busy(event: Any) -> bool:
    return (
        str(event.get("STATUS")).upper() != "CANCELLED"
        and str(event.get("TRANSP")).upper() != "TRANSPARENT"
    )


def check_recurrence_rules(rules: list[Any]) -> None:
    """Refuse rules whose expansion would occupy the worker for minutes, or never end."""
    if len(rules) > MAX_RULE_COUNT:
        raise CalendarTooLarge
    for rule in rules:
        daily_count = prod(len(rule.get(part, [0])) for part in ("BYHOUR", "BYMINUTE", "BYSECOND"))
        is_sub_daily = not SUB_DAILY_FREQUENCIES.isdisjoint(rule.get("FREQ", []))
        if is_sub_daily or daily_count > MAX_DAILY_REPETITION_COUNT:
            raise CalendarTooLarge
        if min(rule.get("INTERVAL", [1])) < 1:
            raise UnreadableCalendar


def iterate_occurrences(calendar: Any, window: Period) -> Iterator[Any]:
    """Expand `window` in steps, so that the caller can stop at its limit."""
    import recurring_ical_events

    query = recurring_ical_events.of(calendar)
    start_at, end_at = window
    while start_at < end_at:
        yield from query.between(start_at, min(start_at + EXPANSION_STEP, end_at))
        start_at += EXPANSION_STEP


def read_busy_periods(content: bytes, window: Period, zone: ZoneInfo) -> list[Period]:
    """Expand the recurrences and exceptions of `content` within `window`."""
    from icalendar import Calendar

    try:
        calendar = Calendar.from_ical(content)
        if calendar.name != "VCALENDAR":
            raise UnreadableCalendar
        check_recurrence_rules([rule for event in calendar.events for rule in event.rrules])
        events = list(islice(iterate_occurrences(calendar, window), MAX_BUSY_TIME_COUNT + 1))
        periods = {read_period(event, zone) for event in events if is_busy(event)}
    except (ValueError, KeyError, TypeError, AttributeError, OverflowError) as error:
        raise UnreadableCalendar from error
    if len(events) > MAX_BUSY_TIME_COUNT:
        raise CalendarTooLarge
    return sorted(period for period in periods if period.start_at < period.end_at)
