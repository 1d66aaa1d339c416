"""Reads the busy times of an iCalendar file."""

from datetime import UTC, date, datetime, time
from math import prod
from typing import Any
from zoneinfo import ZoneInfo

from onefold.scheduling.slots import Period

MAX_BUSY_TIME_COUNT = 20_000
SUB_DAILY_FREQUENCIES = {"SECONDLY", "MINUTELY", "HOURLY"}
MAX_DAILY_REPETITION_COUNT = 24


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


def check_repetition(event: Any) -> None:
    """Refuse a rule whose expansion would occupy the worker for minutes."""
    for rule in event.rrules:
        daily_count = prod(len(rule.get(part, [0])) for part in ("BYHOUR", "BYMINUTE", "BYSECOND"))
        is_sub_daily = not SUB_DAILY_FREQUENCIES.isdisjoint(rule.get("FREQ", []))
        if is_sub_daily or daily_count > MAX_DAILY_REPETITION_COUNT:
            raise CalendarTooLarge


def read_busy_periods(content: bytes, window: Period, zone: ZoneInfo) -> list[Period]:
    """Expand the recurrences and exceptions of `content` within `window`."""
    import icalendar
    import recurring_ical_events

    periods = set()
    try:
        calendar = icalendar.Calendar.from_ical(content)
        if calendar.name != "VCALENDAR":
            raise UnreadableCalendar
        for event in calendar.walk("VEVENT"):
            check_repetition(event)
        for index, event in enumerate(recurring_ical_events.of(calendar).after(window.start_at)):
            period = read_period(event, zone)
            if period.start_at >= window.end_at:
                break
            if index == MAX_BUSY_TIME_COUNT:
                raise CalendarTooLarge
            if is_busy(event) and period.start_at < period.end_at:
                periods.add(period)
    except (ValueError, KeyError, TypeError, AttributeError, OverflowError) as error:
        raise UnreadableCalendar from error
    return sorted(periods)
