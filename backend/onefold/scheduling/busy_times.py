"""Reads the busy times of an iCalendar file."""

from collections.abc import Iterator
from datetime import UTC, date, datetime, time, timedelta
from itertools import islice
from math import prod
from time import thread_time
from typing import Any
from zoneinfo import ZoneInfo

from onefold.scheduling.slots import Period

MAX_BUSY_TIME_COUNT = 20_000
SUB_DAILY_FREQUENCIES = {"SECONDLY", "MINUTELY", "HOURLY"}
MAX_DAILY_REPETITION_COUNT = 4
MAX_RULE_COUNT = 2000
# The time limit is checked between events, and cannot interrupt the rules of one.
MAX_RULES_PER_EVENT = 3
# A rule that matches no date is searched until the year 9999. Celery's threads have no time limit.
MAX_EXPANSION_CPU_SECONDS = 60
EXPANSION_STEP = timedelta(days=100)


class UnreadableCalendar(Exception):
    """The content is not iCalendar data, or an event in it has no valid time."""


class CalendarTooLarge(Exception):
    """The calendar has more than MAX_BUSY_TIME_COUNT occurrences, or expands too slowly."""


def convert_to_instant(value: date | datetime, zone: ZoneInfo) -> datetime:
    """Interpret a date, or a time without a zone, in `zone`."""
    moment = value if isinstance(value, datetime) else datetime.combine(value, time.min)
    return moment.replace(tzinfo=moment.tzinfo or zone).astimezone(UTC)


def read_period(event: Any, zone: ZoneInfo) -> Period:
    return Period(*(convert_to_instant(event[name].dt, zone) for name in ("DTSTART", "DTEND")))


def is_busy(event: Any) -> bool:
    return (
        str(event.get("STATUS")).upper() != "CANCELLED"
        and str(event.get("TRANSP")).upper() != "TRANSPARENT"
    )


def check_recurrence_rules(rules_by_event: list[list[Any]]) -> None:
    """Refuse rules whose expansion would occupy the worker for minutes, or never end."""
    rules = [rule for event_rules in rules_by_event for rule in event_rules]
    max_event_rule_count = max(map(len, rules_by_event), default=0)
    if len(rules) > MAX_RULE_COUNT or max_event_rule_count > MAX_RULES_PER_EVENT:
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

    deadline = thread_time() + MAX_EXPANSION_CPU_SECONDS

    class TimedSeries(recurring_ical_events.Series):
        def between(self, span_start: Any, span_stop: Any) -> Any:
            if thread_time() > deadline:
                raise CalendarTooLarge
            return super().between(span_start, span_stop)

    selection = recurring_ical_events.ComponentsWithName("VEVENT", series=TimedSeries)
    query = recurring_ical_events.of(calendar, components=[selection])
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
        check_recurrence_rules([event.rrules for event in calendar.events])
        events = list(islice(iterate_occurrences(calendar, window), MAX_BUSY_TIME_COUNT + 1))
        periods = {read_period(event, zone) for event in events if is_busy(event)}
    except (ValueError, KeyError, TypeError, AttributeError, OverflowError) as error:
        raise UnreadableCalendar from error
    if len(events) > MAX_BUSY_TIME_COUNT:
        raise CalendarTooLarge
    return sorted(period for period in periods if period.start_at < period.end_at)
