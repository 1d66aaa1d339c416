from onefold.core.actors import STAFF_ROLES
from onefold.tasks.tests.factories import TaskFactory
from tests.route_table import Route, list_resource_routes

ROUTES = [
    *list_resource_routes("/tasks", TaskFactory, STAFF_ROLES),
    Route("POST", "/tasks/{}/restore", STAFF_ROLES, TaskFactory),
]
