from onefold.core.actors import TEAM_ROLES
from onefold.workflows.tests.factories import WorkflowFactory, WorkflowRunFactory
from tests.route_table import PUBLIC, Route, list_resource_routes


def create_run(workflow):
    WorkflowRunFactory(workflow=workflow)


ROUTES = [
    *list_resource_routes("/workflows", WorkflowFactory, TEAM_ROLES),
    Route("POST", "/workflows/{}/restore", TEAM_ROLES, WorkflowFactory),
    Route("POST", "/workflows/{}/replace-url", TEAM_ROLES, WorkflowFactory),
    Route("GET", "/workflows/{}/runs", TEAM_ROLES, WorkflowFactory, create_run),
    Route("GET", "/workflow-runs/{}", TEAM_ROLES, WorkflowRunFactory),
    Route("POST", "/workflow-runs/{}/retry", TEAM_ROLES, WorkflowRunFactory),
    Route("POST", "/workflow-runs/{}/resume", TEAM_ROLES, WorkflowRunFactory),
    Route("POST", "/workflow-runs/{}/stop", TEAM_ROLES, WorkflowRunFactory),
    Route("GET", "/workflow-catalog", TEAM_ROLES),
    Route("POST", "/workflow-checks", TEAM_ROLES),
    Route("POST", "/workflow-dry-runs", TEAM_ROLES),
    Route("POST", "/workflow-drafts", TEAM_ROLES),
    Route("POST", "/public/workflow-hooks/{}", PUBLIC),
]
