"""The template context of the month grid and time list on the public pages."""

from calendar import Calendar
from collections import defaultdict
from datetime import UTC, date, datetime, time
from functools import cache
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from babel.dates import format_date, format_skeleton
from dateutil.relativedelta import relativedelta

from onefold.core.regions import get_active_locale, get_first_weekday, get_time_zone_names
from onefold.scheduling.formatting import format_clock_time, format_day, format_zone
from onefold.scheduling.models import BookingPage
from onefold.scheduling.slots import Period, get_bookable_window, list_slots

ONE_MONTH = relativedelta(months=1)


@cache
def list_zone_choices() -> list[tuple[str, str]]:
    names = [name for name in get_time_zone_names() if name == "UTC" or is_geographic_zone(name)]
    return [(name, format_zone(name)) for name in sorted(names)]


def is_geographic_zone(zone_name: str) -> bool:
    return "/" in zone_name and not zone_name.startswith("Etc/")


def group_month_slots(
    page: BookingPage, month: date, zone: ZoneInfo, ignored_meeting_id: UUID | None
) -> dict[date, list[datetime]]:
    """Map each of the visitor's days in `month` to the start times that it offers."""
    bounds = (datetime.combine(day, time.min, zone) for day in (month, month + ONE_MONTH))
    window = Period(*(bound.astimezone(UTC) for bound in bounds))
    starts_by_day = defaultdict(list)
    for slot in list_slots(page, window, ignored_meeting_id):
        starts_by_day[slot.start_at.astimezone(zone).date()].append(slot.start_at)
    return dict(starts_by_day)


def build_weeks(
    month: date, first_weekday: int, open_days: set[date], selected_day: date | None
) -> list[list[Any]]:
    return [
        [
            {
                "date": day,
                "label": format_day(day),
                "is_in_month": day.month == month.month,
                "is_open": day in open_days,
                "is_selected": day == selected_day,
            }
            for day in week
        ]
        for week in Calendar(first_weekday).monthdatescalendar(month.year, month.month)
    ]


def build_times(starts: list[datetime], zone: ZoneInfo) -> list[dict[str, str]]:
    """Label each start. On the day of a clock change, a label also names its UTC offset."""
    local_starts = [start_at.astimezone(zone) for start_at in starts]
    has_clock_change = len({start_at.utcoffset() for start_at in local_starts}) > 1
    return [
        {
            "value": f"{start_at.astimezone(UTC):%Y-%m-%dT%H:%MZ}",
            "label": format_clock_time(start_at, zone)
            + (f" {start_at.tzname()}" if has_clock_change else ""),
        }
        for start_at in local_starts
    ]


def build_picker(
    page: BookingPage, zone: ZoneInfo, day: date | None, ignored_meeting_id: UUID | None = None
) -> dict[str, Any]:
    """Show the month of `day`, or without one, the first month that has a free slot."""
    first_day, last_day = (bound.astimezone(zone).date() for bound in get_bookable_window(page))
    month = max(first_day, min(day or first_day, last_day)).replace(day=1)
    starts_by_day = group_month_slots(page, month, zone, ignored_meeting_id)
    while day is None and not starts_by_day and month + ONE_MONTH <= last_day:
        month += ONE_MONTH
        starts_by_day = group_month_slots(page, month, zone, ignored_meeting_id)
    selected_day = day if day in starts_by_day else min(starts_by_day, default=None)
    first_weekday = get_first_weekday(page.organization.country)
    weeks = build_weeks(month, first_weekday, set(starts_by_day), selected_day)
    previous_month = month - ONE_MONTH
    return {
        "month_label": format_skeleton("yMMMM", month, locale=get_active_locale()),
        "previous_month": previous_month if month > first_day else None,
        "next_month": month + ONE_MONTH if month + ONE_MONTH <= last_day else None,
        "weekday_labels": [
            format_date(cell["date"], "EEEEEE", get_active_locale()) for cell in weeks[0]
        ],
        "weeks": weeks,
        "selected_day": selected_day,
        "selected_day_label": format_day(selected_day) if selected_day else "",
        "times": build_times(starts_by_day[selected_day], zone) if selected_day else [],
        "zone_label": format_zone(zone.key),
        "zone_choices": sorted({*list_zone_choices(), (zone.key, format_zone(zone.key))}),
    }
