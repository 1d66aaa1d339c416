"""The emails that a meeting's attendees receive."""

from collections.abc import Sequence
from datetime import datetime
from enum import Enum
from zoneinfo import ZoneInfo

from django.conf import settings
from django.utils import timezone, translation
from django.utils.text import capfirst
from django.utils.translation import gettext as _
from django.utils.translation import gettext_noop

from onefold.contacts.models import Contact
from onefold.core.actors import Actor
from onefold.core.mail import EmailContent
from onefold.inbox.sending import render_email, send_notice
from onefold.scheduling.formatting import format_period
from onefold.scheduling.icalendar_files import build_invitation, get_join_url, get_video_server_url
from onefold.scheduling.models import Booking, Meeting


class Notice(Enum):
    """Each value is the subject."""

    INVITATION = gettext_noop("Invitation: %s")
    CONFIRMATION = gettext_noop("Confirmed: %s")
    UPDATE = gettext_noop("Updated: %s")
    REMINDER = gettext_noop("Reminder: %s")
    CANCELLATION = gettext_noop("Cancelled: %s")


def list_booking_links(booking: Booking) -> list[tuple[str, str]]:
    url = settings.PUBLIC_URL + booking.path
    return [(_("Reschedule"), f"{url}/reschedule"), (_("Cancel booking"), f"{url}/cancel")]


def list_rebooking_links(booking: Booking) -> list[tuple[str, str]]:
    url = f"{settings.PUBLIC_URL}/book/{booking.page_id}"
    return [(_("Book a new time"), url)] if booking.page_id else []


def send_email(
    actor: Actor, meeting: Meeting, contact: Contact, notice: Notice, booking: Booking | None
) -> None:
    """Email one attendee. `booking` is set for the attendee who booked online."""
    is_cancellation = notice == Notice.CANCELLATION
    zone = ZoneInfo(booking.time_zone) if booking else actor.organization.tzinfo
    address = booking.email if booking and booking.email in contact.emails else contact.email
    join_url = "" if is_cancellation else get_join_url(meeting, get_video_server_url())
    links = list_booking_links(booking) if booking and not is_cancellation else []
    rebooking_links = list_rebooking_links(booking) if booking and is_cancellation else []
    paragraphs = [
        capfirst(format_period(meeting.start_at, meeting.end_at, zone)),
        _("With %s") % meeting.host.display_name if meeting.host else "",
        meeting.location,
    ]
    content = EmailContent(
        _(notice.value) % meeting.title,
        [paragraph for paragraph in paragraphs if paragraph],
        action_label=_("Join the video call"),
        action_url=join_url,
        links=links + rebooking_links,
    )
    calendar = ""
    if notice != Notice.REMINDER:
        method = "CANCEL" if is_cancellation else "REQUEST"
        notes = [f"{label}: {url}" for label, url in links]
        calendar = build_invitation(meeting, method, address, join_url, notes)
    send_notice(actor, contact, render_email(actor.organization, content, (), calendar), address)


def notify_attendees(
    actor: Actor,
    meeting: Meeting,
    contacts: Sequence[Contact],
    notice: Notice,
    end_at: datetime | None = None,
) -> None:
    """Email `contacts`, unless the meeting is over. `end_at` is that of their last invitation."""
    recipients = [contact for contact in contacts if contact.email]
    is_over = (end_at or meeting.end_at) <= timezone.now()
    if is_over or not (recipients and meeting.sends_invitations):
        return
    bookings = {booking.contact_id: booking for booking in Booking.objects.filter(meeting=meeting)}
    for contact in recipients:
        booking = bookings.get(contact.id)
        with translation.override(booking.language if booking else actor.organization.locale):
            send_email(actor, meeting, contact, notice, booking)
