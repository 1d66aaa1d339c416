from onefold.core.actors import STAFF_ROLES
from tests.route_table import Route

ROUTES = [Route("GET", "/home", STAFF_ROLES)]
