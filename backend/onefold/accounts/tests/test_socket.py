import pytest

from onefold.accounts.tests.helpers import add_authenticator
from onefold.core.actors import Role
from onefold.core.realtime import publish_event
from onefold.core.tenancy import organization_scope
from tests.sockets import receive_frames
from tests.support import create_member, sign_in

pytestmark = pytest.mark.django_db(transaction=True)


def test_another_member_receives_a_change(api, organization):
    other_member = sign_in(create_member(Role.MEMBER))
    [frame] = receive_frames(
        other_member.token, organization.id, lambda: api.post("/tasks", {"title": "Call"})
    )
    assert (frame["type"], frame["resource"]) == ("record.changed", "tasks")


def test_guest_receives_only_events_addressed_to_them(organization, other_organization):
    guest = create_member(Role.CLIENT)

    def publish_events():
        publish_event({"type": "for staff"})
        with organization_scope(other_organization.id):
            publish_event({"type": "for another organization"}, roles=Role)
        publish_event({"type": "for the guest"}, roles=(), contact_ids=[guest.contact_id])

    frames = receive_frames(sign_in(guest).token, organization.id, publish_events)
    assert frames == [{"type": "for the guest"}]


def test_invalid_token_closes_the_socket(organization):
    assert receive_frames("invalid", organization.id) == [4401]


def test_non_member_is_closed(api, other_organization):
    assert receive_frames(api.token, other_organization.id) == [4403]


def test_sign_out_closes_the_socket(api, organization):
    assert receive_frames(api.token, organization.id, lambda: api.post("/auth/logout")) == [4401]


def test_requiring_two_step_closes_the_socket_of_a_member_without_it(api, owner, organization):
    add_authenticator(owner.user)
    other_member = sign_in(create_member(Role.MEMBER))
    frames = receive_frames(
        other_member.token,
        organization.id,
        lambda: api.patch("/organization", {"requiresTwoStep": True}),
    )
    assert frames[-1] == 4403


def list_refusals(caplog):
    records = [record for record in caplog.records if record.name == "onefold.security"]
    return [(record.event, record.client_address, record.user_id) for record in records]


def test_invalid_token_is_logged_as_a_failed_authentication(organization, caplog):
    receive_frames("invalid", organization.id)
    assert list_refusals(caplog) == [("authentication_failed", "127.0.0.1", None)]


def test_non_member_is_logged_as_denied(api, owner, other_organization, caplog):
    receive_frames(api.token, other_organization.id)
    assert list_refusals(caplog) == [("access_denied", "127.0.0.1", owner.user_id)]


def test_sign_out_logs_no_refusal(api, organization, caplog):
    receive_frames(api.token, organization.id, lambda: api.post("/auth/logout"))
    assert list_refusals(caplog) == []
