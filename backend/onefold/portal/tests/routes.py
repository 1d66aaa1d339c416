from onefold.accounts.models import Member
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import TEAM_ROLES, Actor, Role
from onefold.inbox.chat import get_or_create_portal_thread, post_chat_message
from onefold.portal.client_views import CLIENT_ROLES
from onefold.portal.tests.factories import ContractFactory, PortalFileFactory
from tests.route_table import Route, list_read_routes
from tests.support import create_member


def get_client_contact():
    return Member.objects.get(role=Role.CLIENT).contact


def create_client_file():
    return PortalFileFactory(contact=get_client_contact(), is_from_client=True)


def create_client_contract():
    return ContractFactory(contact=get_client_contact())


def create_client_message():
    contact = get_client_contact()
    post_chat_message(Actor(contact.organization), get_or_create_portal_thread(contact), "Hello")


ROUTES = [
    Route("GET", "/portal-clients", TEAM_ROLES, create_row=lambda: create_member(Role.CLIENT)),
    *list_read_routes("/portal-files", PortalFileFactory, TEAM_ROLES),
    Route("POST", "/portal-files", TEAM_ROLES),
    Route("DELETE", "/portal-files/{}", TEAM_ROLES, PortalFileFactory),
    *list_read_routes("/contracts", ContractFactory, TEAM_ROLES),
    Route("POST", "/contracts", TEAM_ROLES),
    Route("POST", "/contracts/{}/remind", TEAM_ROLES, ContractFactory),
    Route("POST", "/contracts/{}/withdraw", TEAM_ROLES, ContractFactory),
    *(
        Route(method, "/contacts/{}/portal-invitation", TEAM_ROLES, ContactFactory)
        for method in ("GET", "POST", "DELETE")
    ),
    Route("POST", "/contacts/{}/portal-thread", TEAM_ROLES, ContactFactory),
    Route("GET", "/portal/home", CLIENT_ROLES),
    *list_read_routes("/portal/files", create_client_file, CLIENT_ROLES),
    Route("POST", "/portal/files", CLIENT_ROLES),
    Route("DELETE", "/portal/files/{}", CLIENT_ROLES, create_client_file),
    *list_read_routes("/portal/contracts", create_client_contract, CLIENT_ROLES),
    Route("POST", "/portal/contracts/{}/sign", CLIENT_ROLES, create_client_contract),
    Route("GET", "/portal/messages", CLIENT_ROLES, create_row=create_client_message),
    Route("POST", "/portal/messages", CLIENT_ROLES),
    Route("POST", "/portal/read-mark", CLIENT_ROLES),
]
