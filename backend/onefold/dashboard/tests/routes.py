from onefold.core.actors import ADMIN_ROLES, STAFF_ROLES
from tests.route_table import Route

ROUTES = [
    Route("GET", "/home", STAFF_ROLES),
    Route("POST", "/home/dismiss-checklist", ADMIN_ROLES),
]
