"""The times at which a booking page can be booked."""

from collections.abc import Iterable, Iterator
from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone

from onefold.scheduling.models import WEEKDAYS, BookingPage, BusyTime, Meeting, MeetingStatus

SLOT_STEP = timedelta(minutes=15)


class Period(NamedTuple):
    start_at: datetime
    end_at: datetime


def resolve_local_time(day: date, clock_time: str, zone: ZoneInfo) -> list[datetime]:
    """Return both UTC readings of `clock_time` (00:00 to 24:00). They differ at a clock change."""
    hour, minute = map(int, clock_time.split(":"))
    local_time = datetime.combine(day, time.min, zone) + timedelta(hours=hour, minutes=minute)
    return [local_time.replace(fold=fold).astimezone(UTC) for fold in (0, 1)]


def iterate_open_periods(page: BookingPage, window: Period) -> Iterator[Period]:
    """Yield the page's hours, in order, for each local day that `window` touches."""
    zone = ZoneInfo(page.timezone)
    days_off = set(page.days_off)
    day, last_day = (instant.astimezone(zone).date() for instant in window)
    while day <= last_day:
        ranges = [] if day in days_off else page.weekly_hours.get(WEEKDAYS[day.weekday()], [])
        for hours in sorted(ranges, key=lambda hours: hours["start"]):
            # The narrower reading of a skipped or repeated time stays inside the hours.
            yield Period(
                max(resolve_local_time(day, hours["start"], zone)),
                min(resolve_local_time(day, hours["end"], zone)),
            )
        day += timedelta(days=1)


def compute_slots(
    page: BookingPage, window: Period, busy_periods: Iterable[Period]
) -> list[Period]:
    """List the slots that start in `window` and keep the page's buffer from `busy_periods`."""
    duration, buffer = timedelta(minutes=page.duration_min), timedelta(minutes=page.buffer_min)
    # A stack whose top is the period that starts first.
    blocked = sorted(
        (Period(start_at - buffer, end_at + buffer) for start_at, end_at in busy_periods),
        reverse=True,
    )
    slots = []
    for start_at, closes_at in iterate_open_periods(page, window):
        while (end_at := start_at + duration) <= closes_at and start_at < window.end_at:
            while blocked and blocked[-1].end_at <= start_at:
                blocked.pop()
            is_free = not blocked or blocked[-1].start_at >= end_at
            if is_free and start_at >= window.start_at:
                slots.append(Period(start_at, end_at))
            start_at += SLOT_STEP
    return slots


def list_busy_periods(
    host_id: UUID | None, window: Period, ignored_meeting_id: UUID | None = None
) -> list[Period]:
    overlap = {"end_at__gt": window.start_at, "start_at__lt": window.end_at}
    meetings = Meeting.objects.filter(host_id=host_id, status=MeetingStatus.SCHEDULED, **overlap)
    if ignored_meeting_id:
        meetings = meetings.exclude(id=ignored_meeting_id)
    busy_times = BusyTime.objects.filter(calendar__user=host_id, **overlap)
    rows = meetings.values_list(*Period._fields).union(busy_times.values_list(*Period._fields))
    return [Period(*row) for row in rows]


def get_bookable_window(page: BookingPage) -> Period:
    now = timezone.now()
    return Period(
        now + timedelta(minutes=page.minimum_notice_min), now + timedelta(days=page.horizon_days)
    )


def list_slots(
    page: BookingPage, window: Period, ignored_meeting_id: UUID | None = None
) -> list[Period]:
    """List the free slots that start in `window`, within the page's notice and horizon."""
    bookable = get_bookable_window(page)
    window = Period(max(window.start_at, bookable.start_at), min(window.end_at, bookable.end_at))
    if window.start_at >= window.end_at:
        return []
    margin = timedelta(minutes=page.duration_min + page.buffer_min)
    busy_window = Period(window.start_at - margin, window.end_at + margin)
    busy_periods = list_busy_periods(page.owner_id, busy_window, ignored_meeting_id)
    return compute_slots(page, window, busy_periods)


def find_slot(
    page: BookingPage, start_at: datetime, ignored_meeting_id: UUID | None = None
) -> Period | None:
    if start_at >= get_bookable_window(page).end_at:
        return None
    window = Period(start_at, start_at + timedelta(microseconds=1))
    return next(iter(list_slots(page, window, ignored_meeting_id)), None)
