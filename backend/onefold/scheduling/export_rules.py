from django.utils import timezone

from onefold.core.actors import Actor
from onefold.scheduling import models
from onefold.scheduling.reminders import get_reminder_time

EXPORTED_MODELS = [
    models.BookingPage,
    models.Meeting,
    models.Attendee,
    models.Booking,
    models.Recording,
    models.VideoServer,
]
EXCLUDED_MODELS = {
    models.CalendarFeed: "holds only a secret address",
    models.LinkedCalendar: "holds a secret address, which its member links again",
    models.BusyTime: "a copy of an outside calendar",
}
EXCLUDED_FIELDS = {models.Booking: ["token", "reserved_period"]}
CSV_FILES = {
    models.Meeting: {
        "Title": "title",
        "Start": "start_at",
        "End": "end_at",
        "Status": "status",
        "Host": "host__email",
        "Location": "location",
        "Notes": "description",
    }
}


def skip_overdue_work(actor: Actor) -> None:
    due_bookings = models.Booking.objects.filter(reminder_due_at__lte=timezone.now())
    for booking in due_bookings.select_related("meeting"):
        booking.reminder_due_at = get_reminder_time(booking.meeting.start_at)
        booking.save(update_fields=["reminder_due_at"])
