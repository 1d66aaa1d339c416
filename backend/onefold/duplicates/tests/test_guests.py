import pytest

from onefold.contacts.services import update_contact
from onefold.core.actors import Role
from onefold.courses.models import Enrollment
from onefold.courses.tests.factories import CourseFactory
from onefold.guests.services import GUEST_ROLES, invite_guest, list_guests, revoke_guest
from onefold.portal.tests.factories import PortalFileFactory
from tests.support import get_results, sign_in


@pytest.fixture(params=["target", "source"])
def contacts(request, target, source):
    """The contact that is invited and the other one, for each direction of the merge."""
    return (target, source) if request.param == "target" else (source, target)


@pytest.fixture
def list_previewed_access(api, target, source):
    path = f"/contacts/{target.id}/merge-preview?sourceId={source.id}"
    return lambda: [guest["keepsAccess"] for guest in api.get(path).json()["guests"]]


@pytest.mark.parametrize("role", GUEST_ROLES)
def test_guest_of_one_contact_loses_access(actor, contacts, merge, list_previewed_access, role):
    invite_guest(actor, contacts[0], role)
    assert list_previewed_access() == [False]
    merge()
    assert not list_guests(role).exists()


def test_guests_of_both_contacts_lose_access(actor, target, source, merge):
    invite_guest(actor, target, Role.CLIENT)
    invite_guest(actor, source, Role.CLIENT)
    merge()
    assert not list_guests(Role.CLIENT).exists()


def test_signed_in_client_cannot_read_the_other_contacts_files(actor, contacts, merge):
    client = sign_in(invite_guest(actor, contacts[0], Role.CLIENT))
    PortalFileFactory(contact=contacts[1])
    merge()
    assert client.get("/portal/files").status_code == 403


def test_guest_keeps_access_if_both_contacts_have_its_email(
    actor, contacts, merge, list_previewed_access
):
    client = sign_in(invite_guest(actor, contacts[0], Role.CLIENT))
    update_contact(actor, contacts[1], {"email": contacts[0].email})
    PortalFileFactory(contact=contacts[1], name="Offer.pdf")
    assert list_previewed_access() == [True]
    merge()
    assert get_results(client, "/portal/files", field="name") == ["Offer.pdf"]


def test_shared_additional_email_keeps_no_access(actor, contacts, merge):
    invite_guest(actor, contacts[0], Role.CLIENT)
    update_contact(actor, contacts[1], {"additional_emails": [contacts[0].email]})
    merge()
    assert not list_guests(Role.CLIENT).exists()


def test_former_guest_of_the_other_contact_keeps_no_access(actor, contacts, merge):
    invite_guest(actor, contacts[0], Role.CLIENT)
    invite_guest(actor, contacts[1], Role.LEARNER)
    revoke_guest(actor, contacts[1].id, Role.LEARNER)
    update_contact(actor, contacts[1], {"email": contacts[0].email})
    merge()
    assert not list_guests(Role.CLIENT).exists()


def test_choosing_the_guests_email_in_the_merge_keeps_no_access(actor, source, merge):
    invite_guest(actor, source, Role.CLIENT)
    merge(sourceFields=["email"])
    assert not list_guests(Role.CLIENT).exists()


def test_restoring_the_sources_id_restores_no_access(api, actor, source, merge):
    invite_guest(actor, source, Role.CLIENT)
    merge()
    api.post(f"/contacts/{source.id}/restore")
    assert not list_guests(Role.CLIENT).exists()


def test_client_can_be_invited_again(api, actor, target, merge, email_standin):
    guest = invite_guest(actor, target, Role.CLIENT)
    merge()
    api.post(f"/contacts/{target.id}/portal-invitation")
    assert list_guests(Role.CLIENT).get() == guest


@pytest.mark.parametrize("was_invited", [True, False])
def test_pending_course_invitation_is_canceled_only_with_a_revocation(
    actor, target, source, merge, was_invited
):
    if was_invited:
        invite_guest(actor, target, Role.LEARNER)
    course = CourseFactory(published=False)
    Enrollment.objects.create(course=course, contact=source, is_invitation_due=True)
    merge()
    assert Enrollment.objects.get().is_invitation_due is not was_invited
