import pytest
from django.core import mail

from onefold.accounts.models import Member, MemberStatus
from onefold.contacts.models import Contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import Role
from onefold.notifications.models import Notification
from onefold.tasks.tests.factories import TaskFactory
from tests.sockets import receive_frames
from tests.support import create_member, get_results, sign_in


@pytest.fixture
def other_member(organization):
    return create_member(Role.MEMBER)


@pytest.fixture
def admin_api(organization):
    return sign_in(create_member(Role.ADMIN))


def invite(client, role="member", email="New@Example.com"):
    return client.post("/members", {"email": email, "role": role})


def test_invitation_is_emailed(api):
    invite(api)
    assert (mail.outbox[0].to, "Harbor Realty" in mail.outbox[0].subject) == (
        ["new@example.com"],
        True,
    )


def test_invitation_can_be_sent_again(api):
    api.post(f"/members/{invite(api).json()['id']}/invitation")
    assert len(mail.outbox) == 2


def test_mail_failure_keeps_the_invitation(api, monkeypatch):
    def refuse_connection(*args, **kwargs):
        raise ConnectionRefusedError

    monkeypatch.setattr(mail.EmailMessage, "send", refuse_connection)
    invite(api)
    assert get_results(api, "/members", field="status") == ["active", "invited"]


def test_invited_person_joins_by_signing_in(api):
    member = Member.objects.get(id=invite(api).json()["id"])
    assert sign_in(member).get("/contacts").status_code == 200


def test_invitation_page_links_to_the_app(visitor):
    assert "onefold://sign-in?server=" in visitor.get("/join?email=a%40b.co").text


def test_member_cannot_be_invited_twice(api, other_member):
    assert list(invite(api, email=other_member.user.email.upper()).json()["fields"]) == ["email"]


def test_guest_role_cannot_be_invited(api):
    assert list(invite(api, "client").json()["fields"]) == ["role"]


def test_admin_cannot_invite_an_owner(admin_api):
    assert invite(admin_api, "owner").status_code == 403


def test_admin_cannot_make_an_owner(admin_api, other_member):
    assert admin_api.patch(f"/members/{other_member.id}", {"role": "owner"}).status_code == 403


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_admin_cannot_change_or_remove_an_owner(method, admin_api, owner):
    create_member(Role.OWNER)
    response = getattr(admin_api, method)(f"/members/{owner.id}", {"role": "member"})
    assert response.status_code == 403


def test_new_role_applies_to_the_next_request(api, other_member):
    client = sign_in(other_member)
    api.patch(f"/members/{other_member.id}", {"role": "admin"})
    assert client.get("/audit-log").status_code == 200


def test_removed_member_stays_out_after_signing_in_again(api, other_member):
    api.delete(f"/members/{other_member.id}")
    client = sign_in(other_member)
    assert get_results(client, "/me/memberships") == []
    assert client.get("/contacts").json()["code"] == "not_a_member"


def test_removed_member_can_be_invited_again(api, other_member):
    api.delete(f"/members/{other_member.id}")
    assert invite(api, "educator", other_member.user.email).json()["role"] == "educator"


@pytest.mark.django_db(transaction=True)
def test_removal_closes_the_socket(api, organization, other_member):
    def remove_other_member():
        api.delete(f"/members/{other_member.id}")

    with pytest.MonkeyPatch.context() as patch:
        # Only the close frame is of interest, and change events would race with it.
        patch.setattr("onefold.core.realtime.publish_event", lambda *args: None)
        frames = receive_frames(sign_in(other_member).token, organization.id, remove_other_member)
    assert frames == [4403]


def test_removal_reassigns_records_to_the_caller(api, owner, other_member):
    task = TaskFactory(assignee=other_member.user)
    api.delete(f"/members/{other_member.id}")
    assert api.get(f"/tasks/{task.id}").json()["assigneeId"] == str(owner.user_id)


def test_removal_reassigns_deleted_records_to_the_chosen_successor(api, other_member):
    ContactFactory(owner=other_member.user).set_deleted(True)
    successor = create_member(Role.MEMBER)
    api.delete(f"/members/{other_member.id}?successorId={successor.user_id}")
    assert Contact.including_deleted.get().owner == successor.user


def test_removed_member_cannot_be_the_successor(api, other_member):
    response = api.delete(f"/members/{other_member.id}?successorId={other_member.user_id}")
    assert list(response.json()["fields"]) == ["successorId"]


def test_removal_deletes_personal_rows(api, other_member):
    Notification.objects.create(recipient=other_member.user)
    api.delete(f"/members/{other_member.id}")
    assert not Notification.objects.exists()


def test_leaving_reassigns_records_to_the_owner(owner, other_member):
    ContactFactory(owner=other_member.user)
    sign_in(other_member).post("/organization/leave")
    assert Contact.objects.get().owner == owner.user


def test_sole_owner_cannot_leave(api):
    assert api.post("/organization/leave").json()["code"] == "sole_owner"


def test_sole_owner_cannot_take_another_role(api, owner):
    create_member(Role.OWNER, status=MemberStatus.INVITED)
    assert api.patch(f"/members/{owner.id}", {"role": "admin"}).json()["code"] == "sole_owner"


def test_transfer_swaps_the_owner(api, other_member):
    api.post(f"/members/{other_member.id}/ownership")
    assert get_results(api, "/members", field="role") == ["admin", "owner"]


def test_transfer_needs_a_member_who_has_signed_in(api):
    response = api.post(f"/members/{invite(api).json()['id']}/ownership")
    assert response.json()["code"] == "invalid_successor"
