from onefold.core.actors import TEAM_ROLES
from onefold.forms.tests.factories import FormFactory, SubmissionFactory
from tests.route_table import PUBLIC, Route, list_resource_routes


def create_submission(form):
    SubmissionFactory(form=form)


ROUTES = [
    *list_resource_routes("/forms", FormFactory, TEAM_ROLES),
    Route("POST", "/forms/{}/restore", TEAM_ROLES, FormFactory),
    Route("GET", "/forms/{}/csv-link", TEAM_ROLES, FormFactory),
    Route("GET", "/forms/{}/csv", TEAM_ROLES, FormFactory),
    Route("GET", "/forms/{}/submissions", TEAM_ROLES, FormFactory, create_submission),
    Route("GET", "/submissions/{}", TEAM_ROLES, SubmissionFactory),
    Route("DELETE", "/submissions/{}", TEAM_ROLES, SubmissionFactory),
    Route("POST", "/public/forms/{}/submissions", PUBLIC),
]
