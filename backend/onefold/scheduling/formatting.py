"""Dates and times as text in the active language."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from babel import dates

from onefold.core.regions import get_active_locale


def format_day(day: date) -> str:
    return dates.format_date(day, "full", get_active_locale())


def format_clock_time(instant: datetime, zone: ZoneInfo) -> str:
    # A no-break space keeps the day period on the same line as the digits.
    return dates.format_time(instant, "short", zone, get_active_locale()).replace(" ", "\u00a0")


def format_zone(zone_name: str) -> str:
    return zone_name.replace("_", " ")


def format_day_and_time(instant: datetime, zone: ZoneInfo) -> str:
    pattern = str(dates.get_datetime_format("short", get_active_locale()))
    return pattern.format(
        format_clock_time(instant, zone), format_day(instant.astimezone(zone).date())
    )


def format_period(start_at: datetime, end_at: datetime, zone: ZoneInfo) -> str:
    is_same_day = start_at.astimezone(zone).date() == end_at.astimezone(zone).date()
    start = format_day_and_time(start_at, zone)
    end = format_clock_time(end_at, zone) if is_same_day else format_day_and_time(end_at, zone)
    return f"{start} – {end} ({format_zone(zone.key)})"
