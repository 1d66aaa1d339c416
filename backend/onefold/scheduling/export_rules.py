from onefold.scheduling import models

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
