from onefold.campaigns.tests.factories import CampaignFactory, RecipientFactory
from onefold.core.actors import TEAM_ROLES
from tests.route_table import Route, list_resource_routes

ACTIONS = ("cancel", "duplicate", "pause", "restore", "resume", "retry", "schedule", "test")

ROUTES = [
    *list_resource_routes("/campaigns", CampaignFactory, TEAM_ROLES),
    *(Route("POST", "/campaigns/{}/" + name, TEAM_ROLES, CampaignFactory) for name in ACTIONS),
    Route("GET", "/campaigns/{}/preview", TEAM_ROLES, CampaignFactory),
    Route(
        "GET",
        "/campaigns/{}/recipients",
        TEAM_ROLES,
        CampaignFactory,
        create_row=lambda campaign: RecipientFactory(campaign=campaign),
    ),
    Route("GET", "/campaigns/audience", TEAM_ROLES),
    Route("GET", "/campaigns/templates", TEAM_ROLES),
]
