"""Writes meetings as iCalendar data: invitations (RFC 5546) and feeds."""

from collections.abc import Iterable
from datetime import UTC, timedelta
from email.utils import parseaddr
from typing import TYPE_CHECKING

from django.conf import settings
from django.utils import timezone

from onefold.scheduling.models import Meeting, VideoServer

if TYPE_CHECKING:
    from icalendar import Calendar, Event


def get_video_server_url() -> str:
    return VideoServer.objects.values_list("url", flat=True).first() or ""


def get_join_url(meeting: Meeting, video_server_url: str) -> str:
    """Return the link that attendees see. A meeting with a location has no room link."""
    has_room = video_server_url and not meeting.location
    return meeting.video_url or (f"{video_server_url}/{meeting.room_name}" if has_room else "")


def build_calendar(method: str) -> "Calendar":
    from icalendar import Calendar

    calendar = Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", "-//Onefold//Calendar//EN")
    calendar.add("method", method)
    return calendar


def build_event(
    meeting: Meeting, join_url: str, notes: Iterable[str], is_cancelled: bool
) -> "Event":
    from icalendar import Event

    event = Event()
    event.add("uid", str(meeting.id))
    event.add("sequence", meeting.sequence)
    event.add("dtstamp", timezone.now())
    event.add("dtstart", meeting.start_at.astimezone(UTC))
    event.add("dtend", meeting.end_at.astimezone(UTC))
    event.add("summary", meeting.title)
    event.add("status", "CANCELLED" if is_cancelled else "CONFIRMED")
    if location := meeting.location or join_url:
        event.add("location", location)
    if description := "\n\n".join(filter(None, [join_url, *notes])):
        event.add("description", description)
    return event


def build_invitation(
    meeting: Meeting, method: str, attendee_email: str, join_url: str, notes: Iterable[str]
) -> str:
    """Build a REQUEST or CANCEL. It names one attendee, so that no address is disclosed."""
    event = build_event(meeting, join_url, notes, is_cancelled=method == "CANCEL")
    name, email = parseaddr(settings.DEFAULT_FROM_EMAIL)
    if meeting.host:
        name, email = " ".join(meeting.host.display_name.split()), meeting.host.email
    event.add("organizer", f"mailto:{email}", {"CN": name})
    event.add("attendee", f"mailto:{attendee_email}", {"ROLE": "REQ-PARTICIPANT"})
    calendar = build_calendar(method)
    calendar.add_component(event)
    return str(calendar.to_ical(), "utf-8")


def build_feed(name: str, meetings: Iterable[tuple[Meeting, list[str]]]) -> bytes:
    """Build a calendar to subscribe to, from meetings with their attendees' names."""
    calendar = build_calendar("PUBLISH")
    calendar.add("x-wr-calname", " ".join(name.split()))
    calendar.add("refresh-interval", timedelta(hours=1), {"VALUE": "DURATION"})
    video_server_url = get_video_server_url()
    for meeting, attendee_names in meetings:
        notes = [", ".join(attendee_names), meeting.description]
        join_url = get_join_url(meeting, video_server_url)
        calendar.add_component(build_event(meeting, join_url, notes, is_cancelled=False))
    return bytes(calendar.to_ical())
