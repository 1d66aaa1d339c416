from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from hypothesis import given, settings
from hypothesis import strategies as st

from onefold.core.actors import Role
from onefold.scheduling.models import WEEKDAYS, BookingPage
from onefold.scheduling.slots import Period, compute_slots
from onefold.scheduling.tests.factories import BookingPageFactory, BusyTimeFactory
from onefold.scheduling.tests.support import create_meeting_at, get_time, list_starts
from tests.support import create_member

# Zones with the day of a clock change: by an hour, by 30 minutes, and at midnight.
CLOCK_CHANGES = [
    ("America/New_York", date(2031, 3, 9)),
    ("America/New_York", date(2031, 11, 2)),
    ("Europe/Madrid", date(2031, 3, 30)),
    ("Europe/London", date(2031, 10, 26)),
    ("Australia/Lord_Howe", date(2031, 4, 6)),
    ("Australia/Lord_Howe", date(2031, 10, 5)),
    ("America/Santiago", date(2031, 4, 6)),
    ("America/Santiago", date(2031, 9, 7)),
    ("Pacific/Chatham", date(2031, 9, 28)),
    ("Asia/Kathmandu", date(2031, 6, 1)),
]


def build_hours(*ranges):
    return {day: [{"start": start, "end": end} for start, end in ranges] for day in WEEKDAYS}


def test_first_slot_follows_the_meeting_and_its_buffer(visitor, owner):
    page = BookingPageFactory(buffer_min=15, weekly_hours=build_hours(("10:00", "17:00")))
    create_meeting_at("10:00", "10:30")
    assert list_starts(visitor, page)[0] == "10:45"


def test_slots_keep_the_buffer_before_a_meeting(visitor, page):
    create_meeting_at("10:00", "10:30")
    assert list_starts(visitor, page)[:4] == ["09:00", "09:15", "10:45", "11:00"]


def test_slots_use_the_offset_of_their_own_day(visitor, owner):
    page = BookingPageFactory(timezone="America/New_York", horizon_days=120)
    assert list_starts(visitor, page, "2031-11-03")[0] == "14:00"


def test_hours_keep_their_local_time_on_the_day_of_a_clock_change(visitor, owner):
    page = BookingPageFactory(
        timezone="Europe/Madrid", weekly_hours=build_hours(("12:30", "14:00"))
    )
    assert list_starts(visitor, page, "2031-10-26")[0] == "11:30"


def test_last_slot_ends_with_the_hours(visitor, owner):
    page = BookingPageFactory(duration_min=60, weekly_hours=build_hours(("09:00", "16:00")))
    assert list_starts(visitor, page)[-1] == "15:00"


def test_each_range_of_a_day_has_slots(visitor, owner):
    page = BookingPageFactory(weekly_hours=build_hours(("09:00", "09:45"), ("23:30", "24:00")))
    assert list_starts(visitor, page) == ["09:00", "09:15", "23:30"]


def test_day_off_has_no_slots(visitor, owner):
    assert list_starts(visitor, BookingPageFactory(days_off=[date(2031, 8, 4)])) == []


def test_minimum_notice_hides_the_nearest_slots(visitor, owner):
    page = BookingPageFactory(minimum_notice_min=150)
    assert list_starts(visitor, page, "2031-08-01")[0] == "10:30"


def test_horizon_hides_later_slots(visitor, owner):
    assert list_starts(visitor, BookingPageFactory(horizon_days=2)) == []


def test_past_days_have_no_slots(visitor, page):
    assert list_starts(visitor, page, "2031-07-31") == []


def test_cancelled_meeting_blocks_nothing(visitor, page):
    create_meeting_at("10:00", "10:30", status="cancelled")
    assert "10:00" in list_starts(visitor, page)


def test_another_members_meeting_blocks_nothing(visitor, page):
    create_meeting_at("10:00", "10:30", host_id=create_member(Role.MEMBER).user_id)
    assert "10:00" in list_starts(visitor, page)


def test_linked_calendar_blocks_its_busy_times(visitor, page):
    BusyTimeFactory(start_at=get_time("09:00"), end_at=get_time("12:00"))
    assert list_starts(visitor, page)[0] == "12:15"


def test_slots_reject_a_year_out_of_range(visitor, page):
    response = visitor.get(f"/public/booking-pages/{page.id}/slots?from=9999-12-31T00:00Z")
    assert list(response.json()["fields"]) == ["from"]


@st.composite
def draw_schedule(draw):
    """Draw a page, a three-day window around a clock change, and meetings within it."""
    zone_name, day = draw(st.sampled_from(CLOCK_CHANGES))
    bounds = sorted(draw(st.sets(st.integers(0, 48), min_size=2, max_size=6)))
    clock_times = [f"{bound // 2:02}:{bound % 2 * 30:02}" for bound in bounds]
    page = BookingPage(
        organization_id=None,
        timezone=zone_name,
        duration_min=draw(st.integers(5, 120)),
        buffer_min=draw(st.integers(0, 60)),
        weekly_hours=build_hours(*zip(clock_times[::2], clock_times[1::2], strict=False)),
    )
    first_at = datetime(day.year, day.month, day.day, tzinfo=UTC) - timedelta(days=1)
    offsets = draw(
        st.lists(st.tuples(st.integers(0, 3 * 24 * 60), st.integers(1, 300)), max_size=8)
    )
    meetings = [
        Period(first_at + timedelta(minutes=start), first_at + timedelta(minutes=start + length))
        for start, length in offsets
    ]
    return page, Period(first_at, first_at + timedelta(days=3)), meetings


@settings(max_examples=200)
@given(draw_schedule())
def test_meetings_remove_exactly_the_slots_that_overlap_them_or_their_buffer(schedule):
    page, window, meetings = schedule
    buffer = timedelta(minutes=page.buffer_min)
    expected = [
        slot
        for slot in compute_slots(page, window, [])
        if all(
            slot.end_at + buffer <= meeting.start_at or slot.start_at >= meeting.end_at + buffer
            for meeting in meetings
        )
    ]
    assert compute_slots(page, window, meetings) == expected


@settings(max_examples=200)
@given(draw_schedule())
def test_every_slot_lies_within_the_local_hours(schedule):
    page, window, _meetings = schedule
    zone = ZoneInfo(page.timezone)
    for slot in compute_slots(page, window, []):
        first, last = slot.start_at, slot.end_at - timedelta(minutes=1)
        clock_times = [f"{instant.astimezone(zone):%H:%M}" for instant in (first, last)]
        assert any(
            all(hours["start"] <= clock_time < hours["end"] for clock_time in clock_times)
            for hours in page.weekly_hours["mon"]
        )
