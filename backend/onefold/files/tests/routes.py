from onefold.core.actors import ADMIN_ROLES, ALL_ROLES
from onefold.files.tests.factories import StoredFileFactory
from tests.route_table import Route

ROUTES = [
    Route("POST", "/files", ALL_ROLES),
    Route("GET", "/files/usage", ADMIN_ROLES),
    Route("GET", "/files/{}", ALL_ROLES, StoredFileFactory),
]
