import pytest

from onefold.contacts.services import update_contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import Role
from onefold.core.errors import Conflict
from onefold.core.mail import EmailContent
from onefold.core.tenancy import organization_scope
from onefold.guests import services
from tests.support import get_results, run_as_new_process, sign_in


@pytest.fixture
def contact(organization):
    return ContactFactory(email="ana@example.com")


@pytest.fixture
def guest(actor, contact):
    return services.invite_guest(actor, contact, Role.CLIENT)


def list_roles(member):
    return get_results(sign_in(member), "/me/memberships", field="role")


def test_an_invited_contact_signs_in_as_a_guest(guest):
    assert list_roles(guest) == ["client"]


def test_inviting_twice_keeps_one_membership(actor, contact, guest):
    assert services.invite_guest(actor, contact, Role.CLIENT) == guest


def test_a_contact_without_an_email_is_refused(actor):
    with pytest.raises(Conflict, match="Add an email"):
        services.invite_guest(actor, ContactFactory(email=""), Role.CLIENT)


def test_one_email_signs_in_as_one_contact(actor, guest):
    with pytest.raises(Conflict, match="Another contact"):
        services.invite_guest(actor, ContactFactory(email="ana@example.com"), Role.CLIENT)


def test_revoking_one_role_keeps_the_other(actor, contact, guest):
    services.invite_guest(actor, contact, Role.LEARNER)
    services.revoke_guest(actor, contact.id, Role.CLIENT)
    assert list_roles(guest) == ["learner"]


def test_changing_the_email_keeps_the_invited_user(actor, contact, guest):
    update_contact(actor, contact, {"email": "other@example.com"})
    assert services.find_guest(contact.id, Role.CLIENT).user.email == "ana@example.com"


def test_a_notice_goes_to_the_invited_address(actor, contact, guest, mailoutbox):
    update_contact(actor, contact, {"email": "other@example.com"})
    with run_as_new_process(), organization_scope(actor.organization.id):
        services.email_guest(actor, guest, EmailContent("News", ["Hello"]))
    assert [email.to for email in mailoutbox] == [["ana@example.com"]]


def test_inviting_the_new_email_revokes_the_previous_user(actor, contact, guest):
    update_contact(actor, contact, {"email": "other@example.com"})
    services.invite_guest(actor, contact, Role.CLIENT)
    assert list_roles(guest) == []


def test_a_deleted_contacts_guest_has_no_access(contact, guest):
    client = sign_in(guest)
    contact.set_deleted(True)
    assert client.get(f"/files/{guest.id}").json()["code"] == "not_a_member"
    assert list_roles(guest) == []
