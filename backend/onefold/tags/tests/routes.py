from onefold.core.actors import TEAM_ROLES
from tests.route_table import Route

ROUTES = [
    Route("GET", "/tags/usage", TEAM_ROLES),
    Route("POST", "/tags/rename", TEAM_ROLES),
    Route("POST", "/tags/delete", TEAM_ROLES),
]
