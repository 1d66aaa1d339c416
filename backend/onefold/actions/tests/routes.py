from onefold.core.actors import STAFF_ROLES
from tests.route_table import Route

ROUTES = [Route("GET", "/actions", STAFF_ROLES), Route("GET", "/actions/options", STAFF_ROLES)]
