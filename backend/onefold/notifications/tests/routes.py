from onefold.core.actors import STAFF_ROLES
from onefold.notifications.tests.factories import NotificationFactory
from tests.route_table import Route, list_read_routes

ROUTES = [
    *list_read_routes("/notifications", NotificationFactory, STAFF_ROLES),
    Route("GET", "/notifications/unread-count", STAFF_ROLES),
    Route("GET", "/notifications/alerts", STAFF_ROLES),
    Route("GET", "/notification-preferences", STAFF_ROLES),
    Route("PATCH", "/notification-preferences", STAFF_ROLES),
    Route("POST", "/notifications/{}/read", STAFF_ROLES, NotificationFactory),
    Route("POST", "/notifications/read-all", STAFF_ROLES),
]
