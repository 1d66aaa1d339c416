import pytest

from onefold.accounts.tests.helpers import add_authenticator
from onefold.core.actors import Role
from onefold.core.realtime import publish_event
from onefold.core.tenancy import organization_scope
from tests.sockets import receive_frames
from tests.support import create_member, sign_in

pytestmark = pytest.mark.django_db(transaction=True)


def test_colleague_receives_a_change(api, organization):
    colleague = sign_in(create_member(Role.MEMBER))
    [frame] = receive_frames(
        colleague.token, organization.id, lambda: api.post("/tasks", {"title": "Call"})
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
    colleague = sign_in(create_member(Role.MEMBER))
    frames = receive_frames(
        colleague.token,
        organization.id,
        lambda: api.patch("/organization", {"requiresTwoStep": True}),
    )
    assert frames[-1] == 4403
