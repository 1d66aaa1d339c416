from onefold.core.actors import TEAM_ROLES
from onefold.imports.tests.factories import ContactImportFactory, DealImportFactory
from tests.route_table import Route, list_read_routes


def list_import_routes(path, factory):
    return [
        *list_read_routes(path, factory, TEAM_ROLES),
        Route("POST", path, TEAM_ROLES),
        Route("POST", path + "/{}/preview", TEAM_ROLES, factory),
        Route("POST", path + "/{}/start", TEAM_ROLES, factory),
        Route("POST", path + "/{}/stop", TEAM_ROLES, factory),
    ]


ROUTES = [
    *list_import_routes("/contact-imports", ContactImportFactory),
    *list_import_routes("/deal-imports", DealImportFactory),
]
