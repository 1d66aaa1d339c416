from onefold.core.actors import STAFF_ROLES, TEAM_ROLES
from tests.route_table import Route

ROUTES = [Route("GET", "/search", STAFF_ROLES), Route("GET", "/companies/summary", TEAM_ROLES)]
