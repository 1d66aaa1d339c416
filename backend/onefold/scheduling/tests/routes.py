from onefold.core.actors import ADMIN_ROLES, STAFF_ROLES
from onefold.scheduling.tests import factories
from tests.route_table import PUBLIC, Route, list_read_routes, list_resource_routes

ROUTES = [
    *list_resource_routes("/meetings", factories.MeetingFactory, STAFF_ROLES),
    *list_resource_routes("/booking-pages", factories.BookingPageFactory, STAFF_ROLES),
    *list_read_routes("/recordings", factories.RecordingFactory, STAFF_ROLES),
    Route("POST", "/recordings", STAFF_ROLES),
    Route("DELETE", "/recordings/{}", STAFF_ROLES, factories.RecordingFactory),
    Route("POST", "/recordings/{}/retry", STAFF_ROLES, factories.RecordingFactory),
    *list_read_routes("/linked-calendars", factories.LinkedCalendarFactory, STAFF_ROLES),
    Route("POST", "/linked-calendars", STAFF_ROLES),
    Route("DELETE", "/linked-calendars/{}", STAFF_ROLES, factories.LinkedCalendarFactory),
    Route("POST", "/linked-calendars/{}/sync", STAFF_ROLES, factories.LinkedCalendarFactory),
    Route("GET", "/busy-times", STAFF_ROLES, create_row=factories.BusyTimeFactory),
    Route("GET", "/video-server", STAFF_ROLES),
    Route("PUT", "/video-server", ADMIN_ROLES),
    *(Route(method, "/calendar-feed", STAFF_ROLES) for method in ("GET", "POST", "DELETE")),
    Route("GET", "/public/booking-pages/{}/slots", PUBLIC),
    Route("POST", "/public/booking-pages/{}/bookings", PUBLIC),
]
