from onefold.bulk_actions.tests.factories import BulkActionFactory
from onefold.core.actors import TEAM_ROLES
from tests.route_table import Route, list_read_routes

ROUTES = [
    *list_read_routes("/bulk-actions", BulkActionFactory, TEAM_ROLES),
    Route("POST", "/bulk-actions", TEAM_ROLES),
    Route("POST", "/bulk-actions/{}/undo", TEAM_ROLES, BulkActionFactory),
    Route("GET", "/bulk-actions/{}/csv", TEAM_ROLES, lambda: BulkActionFactory(type="export")),
]
