from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone

from onefold.core.actors import Actor
from onefold.scheduling.invitations import Notice, notify_attendees
from onefold.scheduling.models import Booking

REMINDER_OFFSETS = (timedelta(hours=24), timedelta(hours=1))
# A reminder that would follow the previous email this closely is skipped.
MIN_EMAIL_INTERVAL = timedelta(minutes=30)


def get_reminder_time(start_at: datetime) -> datetime | None:
    earliest = timezone.now() + MIN_EMAIL_INTERVAL
    times = (start_at - offset for offset in REMINDER_OFFSETS)
    return next((time for time in times if time > earliest), None)


@transaction.atomic
def send_next_reminder() -> bool:
    """Send one due reminder of the active organization. Return False if none is due."""
    due = Booking.objects.filter(reminder_due_at__lte=timezone.now())
    due = due.select_related("organization", "meeting", "contact")
    booking = due.select_for_update(skip_locked=True, of=["self"]).first()
    if booking is None:
        return False
    meeting = booking.meeting
    if meeting.start_at > timezone.now() and not booking.contact.deleted_at:
        actor = Actor(booking.organization, source="booking")
        notify_attendees(actor, meeting, [booking.contact], Notice.REMINDER)
    booking.reminder_due_at = get_reminder_time(meeting.start_at)
    booking.save(update_fields=["reminder_due_at"])
    return True
