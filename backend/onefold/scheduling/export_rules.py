from onefold.scheduling import models

EXPORTED_MODELS = [
    models.BookingPage,
    models.Meeting,
    models.Attendee,
    models.Booking,
    models.VideoServer,
    models.LinkedCalendar,
]
EXCLUDED_MODELS = {
    models.CalendarFeed: "holds only a secret address",
    models.BusyTime: "a copy of an outside calendar",
}
EXCLUDED_FIELDS = {
    models.Booking: ["token", "reserved_period"],
    models.LinkedCalendar: ["encrypted_url"],
}
