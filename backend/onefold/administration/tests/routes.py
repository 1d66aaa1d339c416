from onefold.core.actors import ALL_ROLES, STAFF_ROLES, Role
from tests.route_table import Route, list_read_routes
from tests.support import create_member

ROUTES = [
    Route("GET", "/organization", ALL_ROLES),
    *list_read_routes("/members", lambda: create_member(Role.MEMBER), STAFF_ROLES),
]
