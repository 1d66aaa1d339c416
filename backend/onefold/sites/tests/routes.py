from onefold.core.actors import TEAM_ROLES
from onefold.sites.tests.factories import PageFactory, SiteFactory
from tests.route_table import Route, list_resource_routes

ROUTES = [
    *list_resource_routes("/sites", SiteFactory, TEAM_ROLES),
    Route("POST", "/sites/{}/duplicate", TEAM_ROLES, SiteFactory),
    Route("POST", "/sites/{}/verify-domain", TEAM_ROLES, SiteFactory),
    *list_resource_routes("/pages", PageFactory, TEAM_ROLES),
    Route("POST", "/pages/{}/publish", TEAM_ROLES, PageFactory),
    Route("POST", "/pages/{}/unpublish", TEAM_ROLES, PageFactory),
    Route("POST", "/pages/{}/duplicate", TEAM_ROLES, PageFactory),
    Route("GET", "/pages/{}/preview-link", TEAM_ROLES, PageFactory),
    Route("GET", "/page-templates", TEAM_ROLES),
    Route("POST", "/page-drafts", TEAM_ROLES),
]
