import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from onefold.accounts.models import MemberStatus
from onefold.administration.organizations import create_organization
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import Role
from onefold.core.tenancy import organization_scope
from onefold.providers.models import Provider
from onefold.scheduling.models import BookingPage
from tests.support import create_member, sign_in

COMPLETE_STEP_BY_NAME = {
    "hasContacts": ContactFactory,
    "hasEmail": lambda: Provider.objects.create(kind="email"),
    "hasBookingPage": lambda: BookingPage.objects.create(title="Intro call"),
    "hasTeam": lambda: create_member(Role.MEMBER, status=MemberStatus.INVITED),
}


@pytest.fixture(autouse=True)
def open_checklist(organization):
    organization.shows_setup_checklist = True
    organization.save()


def get_checklist(client):
    return client.get("/home").json()["setupChecklist"]


def list_complete_steps(client):
    return [name for name, is_complete in get_checklist(client).items() if is_complete]


def complete_all_steps():
    for complete_step in COMPLETE_STEP_BY_NAME.values():
        complete_step()


def count_home_queries(client):
    with CaptureQueriesContext(connection) as queries:
        client.get("/home")
    return len(queries)


def test_new_organization_shows_the_checklist():
    assert create_organization("nia@example.com", name="Blank Slate").shows_setup_checklist


@pytest.mark.parametrize("name", COMPLETE_STEP_BY_NAME)
def test_step_is_complete_once_its_data_exists(api, name):
    COMPLETE_STEP_BY_NAME[name]()
    assert list_complete_steps(api) == [name]


def test_contact_created_by_a_visitor_completes_no_step(api):
    ContactFactory(source="booking")
    assert list_complete_steps(api) == []


def test_unusable_data_completes_no_step(api):
    Provider.objects.create(kind="email", status="refused")
    BookingPage.objects.create(title="Intro call", enabled=False)
    create_member(Role.MEMBER, status=MemberStatus.REMOVED)
    assert list_complete_steps(api) == []


def test_another_organizations_data_completes_no_step(api, other_organization):
    with organization_scope(other_organization.id):
        complete_all_steps()
    assert list_complete_steps(api) == []


def test_member_does_not_see_the_checklist():
    assert get_checklist(sign_in(create_member(Role.MEMBER))) is None


def test_dismissal_applies_to_every_admin(api):
    api.post("/home/dismiss-checklist")
    assert get_checklist(sign_in(create_member(Role.ADMIN))) is None


def test_completed_checklist_stays_closed(api):
    complete_all_steps()
    assert get_checklist(api) is None
    BookingPage.objects.all().delete()
    assert get_checklist(api) is None


def test_closing_the_checklist_removes_its_only_query(api):
    open_query_count = count_home_queries(api)
    api.post("/home/dismiss-checklist")
    assert count_home_queries(api) == open_query_count - 1
