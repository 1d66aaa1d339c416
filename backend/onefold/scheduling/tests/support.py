from datetime import datetime

from onefold.scheduling.tests.factories import MeetingFactory
from tests.support import get_results

MONDAY = "2031-08-04"


def get_time(clock_time, day=MONDAY):
    return datetime.fromisoformat(f"{day}T{clock_time}Z")


def create_meeting_at(start, end, **values):
    return MeetingFactory(start_at=get_time(start), end_at=get_time(end), **values)


def list_starts(visitor, page, day=MONDAY):
    """Return the UTC clock times of the slots that start on `day`."""
    query = {"from": f"{day}T00:00Z", "to": f"{day}T23:59Z"}
    starts = get_results(visitor, f"/public/booking-pages/{page.id}/slots", query, "startAt")
    return [start[11:16] for start in starts]


def book_slot(visitor, page, start="11:00", **values):
    body = {"startAt": get_time(start), "name": "Priya Raman", "email": "priya@example.com"}
    return visitor.post(f"/public/booking-pages/{page.id}/bookings", body | values)
