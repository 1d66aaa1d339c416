from datetime import timedelta

import time_machine
from django.utils import timezone

from onefold.accounts.models import MemberStatus, User
from onefold.accounts.serializers import UserSerializer
from onefold.core.actors import Role
from onefold.core.tenancy import organization_scope
from tests.support import create_member, get_results, sign_in


def get_status_after(visitor, token, day_count):
    with time_machine.travel(timezone.now() + timedelta(days=day_count)):
        return visitor.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code


def test_sign_out_revokes_the_token(api):
    api.post("/auth/logout")
    assert api.get("/contacts").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(api, owner):
    sign_in(owner).post("/auth/logout")
    assert api.get("/contacts").status_code == 200


def test_token_expires_after_30_days(api, visitor):
    assert get_status_after(visitor, api.token, 31) == 401


def test_token_expires_after_its_signature_was_cached(api, visitor):
    assert [get_status_after(visitor, api.token, count) for count in (0, 31)] == [200, 401]


def test_renewed_token_outlives_the_first(api, visitor):
    with time_machine.travel(timezone.now() + timedelta(days=20)):
        token = api.post("/auth/renew").json()["token"]
    assert get_status_after(visitor, token, 45) == 200


def test_removed_member_is_refused(organization):
    client = sign_in(create_member(Role.ADMIN, status=MemberStatus.REMOVED))
    assert client.get("/contacts").status_code == 403


def test_memberships_span_organizations_and_include_guest_roles(api, owner, other_organization):
    with organization_scope(other_organization.id):
        create_member(Role.CLIENT, user=owner.user)
    assert get_results(api, "/me/memberships", field="role") == ["owner", "client"]


def test_last_organization_is_saved(api, organization):
    api.patch("/me", {"lastOrgId": str(organization.id)})
    assert api.get("/me").json()["lastOrgId"] == str(organization.id)


def test_last_organization_must_be_a_membership(api, other_organization):
    assert api.patch("/me", {"lastOrgId": str(other_organization.id)}).status_code == 400


def test_profile_update_keeps_a_concurrent_change_to_another_column(owner):
    User.objects.update(has_two_step=True)
    UserSerializer().update(owner.user, {"display_name": "Maya"})
    assert User.objects.values_list("display_name", "has_two_step").get() == ("Maya", True)
