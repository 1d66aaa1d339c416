from uuid import uuid4

from onefold.contacts.tests.factories import ContactFactory, NoteFactory, SavedFilterFactory
from onefold.core.actors import STAFF_ROLES, TEAM_ROLES, Actor
from onefold.core.events import record_event
from tests.route_table import Route, list_resource_routes


def create_event(contact):
    record_event(Actor(contact.organization), "updated", contact, contact.id)


ROUTES = [
    *list_resource_routes("/contacts", ContactFactory, STAFF_ROLES, TEAM_ROLES),
    Route("GET", "/contacts/count", STAFF_ROLES),
    Route("GET", "/contacts/sources", STAFF_ROLES),
    *list_resource_routes("/saved-filters", SavedFilterFactory, TEAM_ROLES),
    Route("POST", "/contacts/{}/restore", TEAM_ROLES, ContactFactory),
    Route("GET", "/contacts/{}/timeline", TEAM_ROLES, ContactFactory, create_event),
    Route("GET", "/tags", STAFF_ROLES, create_row=lambda: ContactFactory(tags=[uuid4().hex])),
    *list_resource_routes("/notes", NoteFactory, TEAM_ROLES),
]
