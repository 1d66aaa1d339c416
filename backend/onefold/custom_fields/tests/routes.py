from onefold.core.actors import ADMIN_ROLES, STAFF_ROLES
from onefold.custom_fields.tests.factories import CustomFieldFactory
from tests.route_table import Route, list_resource_routes

ROUTES = [
    *list_resource_routes("/custom-fields", CustomFieldFactory, STAFF_ROLES, ADMIN_ROLES),
    Route("POST", "/custom-fields/reorder", ADMIN_ROLES),
]
