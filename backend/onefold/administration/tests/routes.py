from onefold.accounts.api_keys import create_api_key
from onefold.accounts.models import Member
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import ADMIN_ROLES, ALL_ROLES, STAFF_ROLES, Actor, Role
from onefold.core.events import record_event
from tests.route_table import SIGNED_IN, Route, list_read_routes, list_resource_routes
from tests.support import create_member

OWNER_ROLES = frozenset({Role.OWNER})


def create_other_member():
    return create_member(Role.MEMBER)


def create_key():
    owner = Member.objects.get(role=Role.OWNER)
    return create_api_key(Actor(owner.organization, owner.user_id, Role.OWNER), "CI", "member")[0]


def create_event():
    contact = ContactFactory()
    record_event(Actor(contact.organization), "updated", contact)


ROUTES = [
    Route("GET", "/organization", ALL_ROLES),
    Route("PATCH", "/organization", ADMIN_ROLES),
    Route("GET", "/organization/account-link", STAFF_ROLES),
    Route("POST", "/organization/leave", STAFF_ROLES),
    Route("POST", "/organization/deletion-request", OWNER_ROLES),
    Route("DELETE", "/organization/deletion-request", OWNER_ROLES),
    Route("POST", "/me/deletion-request", SIGNED_IN),
    Route("DELETE", "/me/deletion-request", SIGNED_IN),
    *list_resource_routes("/members", create_other_member, STAFF_ROLES, ADMIN_ROLES),
    Route("POST", "/members/{}/invitation", ADMIN_ROLES, create_other_member),
    Route("POST", "/members/{}/ownership", OWNER_ROLES, create_other_member),
    *list_read_routes("/api-keys", create_key, ADMIN_ROLES),
    Route("POST", "/api-keys", ADMIN_ROLES),
    Route("DELETE", "/api-keys/{}", ADMIN_ROLES, create_key),
    Route("GET", "/audit-log", ADMIN_ROLES, create_row=create_event),
    Route("POST", "/contacts/{}/erase", ADMIN_ROLES, ContactFactory),
]
