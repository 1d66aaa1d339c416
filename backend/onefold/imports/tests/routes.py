from onefold.core.actors import TEAM_ROLES
from onefold.imports.tests.factories import ContactImportFactory
from tests.route_table import Route, list_read_routes

ROUTES = [
    *list_read_routes("/contact-imports", ContactImportFactory, TEAM_ROLES),
    Route("POST", "/contact-imports", TEAM_ROLES),
    Route("POST", "/contact-imports/{}/preview", TEAM_ROLES, ContactImportFactory),
    Route("POST", "/contact-imports/{}/start", TEAM_ROLES, ContactImportFactory),
    Route("POST", "/contact-imports/{}/stop", TEAM_ROLES, ContactImportFactory),
]
