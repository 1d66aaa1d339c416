from onefold.core.actors import TEAM_ROLES
from onefold.deals.tests.factories import DealFactory, PipelineFactory
from tests.route_table import Route, list_resource_routes

ROUTES = [
    *list_resource_routes("/pipelines", PipelineFactory, TEAM_ROLES),
    Route("GET", "/pipelines/{}/board", TEAM_ROLES, PipelineFactory),
    *list_resource_routes("/deals", DealFactory, TEAM_ROLES),
    Route("GET", "/deals/lost-reasons", TEAM_ROLES),
    Route("POST", "/deals/{}/restore", TEAM_ROLES, DealFactory),
]
