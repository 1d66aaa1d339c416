from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import TEAM_ROLES
from tests.route_table import Route


def create_pair():
    return ContactFactory(), ContactFactory()


ROUTES = [
    Route("GET", "/duplicates", TEAM_ROLES),
    Route("GET", "/duplicates/matches", TEAM_ROLES),
    Route("PUT", "/duplicates/distinct/{}/{}", TEAM_ROLES, create_pair),
    Route("DELETE", "/duplicates/distinct/{}/{}", TEAM_ROLES, create_pair),
    Route("POST", "/contacts/{}/merge", TEAM_ROLES, ContactFactory),
    Route("GET", "/contacts/{}/merge-preview", TEAM_ROLES, ContactFactory),
]
