from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import urlsplit
from zoneinfo import ZoneInfo

import pytest
from icalendar import Calendar

from onefold.core.actors import Role
from onefold.scheduling.busy_times import CalendarTooLarge, read_busy_periods
from onefold.scheduling.slots import Period
from onefold.scheduling.tests.support import create_meeting_at, get_time, list_starts
from tests.support import create_member, get_results, sign_in

MORNING = "UID:a DTSTART:20310804T090000Z DTEND:20310804T120000Z"
WEEKLY = "UID:a DTSTART;TZID=Europe/Madrid:20311020T100000 DURATION:PT1H RRULE:FREQ=WEEKLY;COUNT=3"


def build_calendar(*events):
    """Each event is its content lines, separated by spaces."""
    lines = [line for event in events for line in f"BEGIN:VEVENT {event} END:VEVENT".split()]
    return "\r\n".join(["BEGIN:VCALENDAR", "VERSION:2.0", *lines, "END:VCALENDAR"]).encode()


def list_busy_times(*events):
    window = Period(get_time("00:00"), get_time("00:00", "2032-01-01"))
    periods = read_busy_periods(build_calendar(*events), window, ZoneInfo("America/New_York"))
    return [f"{start_at:%m-%d %H:%M} {end_at:%m-%d %H:%M}" for start_at, end_at in periods]


class CalendarHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.send_response(self.server.status_code)
        self.end_headers()
        self.wfile.write(self.server.content)


@pytest.fixture
def calendar_server():
    with HTTPServer(("127.0.0.1", 0), CalendarHandler) as server:
        server.status_code, server.content = 200, build_calendar(MORNING)
        server.url = f"http://127.0.0.1:{server.server_port}/private-key.ics"
        Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        yield server
        server.shutdown()


@pytest.fixture
def calendar_url(api, calendar_server):
    response = api.post("/linked-calendars", {"name": "Work", "url": calendar_server.url})
    return f"/linked-calendars/{response.json()['id']}"


def test_recurrence_keeps_its_local_time_across_a_clock_change():
    assert list_busy_times(WEEKLY) == [
        "10-20 08:00 10-20 09:00",
        "10-27 09:00 10-27 10:00",
        "11-03 09:00 11-03 10:00",
    ]


def test_excluded_date_is_free():
    assert len(list_busy_times(f"{WEEKLY} EXDATE;TZID=Europe/Madrid:20311027T100000")) == 2


def test_moved_occurrence_is_busy_at_its_new_time():
    moved = "UID:a RECURRENCE-ID:20311027T090000Z DTSTART:20311028T150000Z DURATION:PT1H"
    assert list_busy_times(WEEKLY, moved)[1] == "10-28 15:00 10-28 16:00"


def test_all_day_event_covers_the_members_day():
    assert list_busy_times("UID:a DTSTART;VALUE=DATE:20310805") == ["08-05 04:00 08-06 04:00"]


def test_windows_time_zone_name_is_understood():
    content = build_calendar("UID:a DTSTART;TZID=ZONE:20310805T090000 DURATION:PT1H")
    content = content.replace(b"ZONE", b"Pacific Standard Time")
    window = Period(get_time("00:00"), get_time("00:00", "2031-09-01"))
    assert read_busy_periods(content, window, ZoneInfo("UTC"))[0].start_at.hour == 16


@pytest.mark.parametrize("line", ["TRANSP:TRANSPARENT", "STATUS:CANCELLED"])
def test_free_or_cancelled_event_is_not_busy(line):
    assert list_busy_times(f"{MORNING} {line}") == []


def test_expansion_past_the_time_limit_is_refused(monkeypatch):
    monkeypatch.setattr("onefold.scheduling.busy_times.MAX_EXPANSION_CPU_SECONDS", -1)
    with pytest.raises(CalendarTooLarge):
        list_busy_times(WEEKLY)


def test_event_with_many_rules_is_refused():
    rules = " ".join(f"RRULE:FREQ=YEARLY;BYMONTH={month}" for month in range(1, 5))
    with pytest.raises(CalendarTooLarge):
        list_busy_times(f"{MORNING} {rules}")


def test_event_that_repeats_every_second_is_refused():
    with pytest.raises(CalendarTooLarge):
        list_busy_times(f"{MORNING} RRULE:FREQ=SECONDLY")


def test_linked_calendar_blocks_booking(visitor, page, calendar_url):
    assert list_starts(visitor, page)[0] == "12:15"


def test_sync_replaces_the_busy_times(api, calendar_server, calendar_url):
    calendar_server.content = build_calendar()
    api.post(f"{calendar_url}/sync")
    assert get_results(api, "/busy-times") == []


@pytest.mark.parametrize(
    ("status_code", "content", "expected_error"),
    [(404, b"", "error 404"), (200, b"<html>Sign in</html>", "not a readable calendar")],
)
def test_failed_sync_keeps_the_busy_times_and_shows_the_failure(
    api, calendar_server, calendar_url, status_code, content, expected_error
):
    calendar_server.status_code, calendar_server.content = status_code, content
    api.post(f"{calendar_url}/sync")
    assert expected_error in api.get(calendar_url).json()["error"]
    assert len(get_results(api, "/busy-times")) == 1


def test_linked_address_is_never_returned(api, calendar_url):
    assert "private-key" not in api.get(calendar_url).text


def test_another_member_cannot_read_a_linked_calendar(calendar_url):
    assert sign_in(create_member(Role.ADMIN)).get(calendar_url).status_code == 404


def test_private_address_is_refused_unless_the_operator_allows_it(api, calendar_server, settings):
    settings.ALLOWED_PRIVATE_HOSTS = []
    response = api.post("/linked-calendars", {"name": "Work", "url": calendar_server.url})
    assert list(response.json()["fields"]) == ["url"]


def create_feed_path(api):
    return urlsplit(api.post("/calendar-feed").json()["url"]).path


def test_feed_lists_the_members_scheduled_meetings(api, visitor):
    create_meeting_at("10:00", "11:00", title="Viewing; 88 Cedar, Court")
    create_meeting_at("12:00", "13:00", status="cancelled")
    create_meeting_at("10:00", "11:00", host_id=create_member(Role.MEMBER).user_id)
    events = Calendar.from_ical(visitor.get(create_feed_path(api)).content).events
    assert [(event["SUMMARY"], event.start) for event in events] == [
        ("Viewing; 88 Cedar, Court", get_time("10:00"))
    ]


@pytest.mark.parametrize("method", ["post", "delete"])
def test_replaced_or_revoked_feed_is_not_found(api, visitor, method):
    path = create_feed_path(api)
    getattr(api, method)("/calendar-feed")
    assert visitor.get(path).status_code == 404


def test_removed_members_feed_is_not_found(api, visitor, owner):
    path = create_feed_path(api)
    owner.status = "removed"
    owner.save()
    assert visitor.get(path).status_code == 404
