from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from onefold.accounts.api_keys import create_api_key
from onefold.accounts.authentication import load_credentials
from onefold.accounts.models import MemberStatus
from onefold.accounts.tests.helpers import add_authenticator, generate_totp
from onefold.core.actors import Role
from tests.support import create_member, get_results, sign_in


def set_requirement(client, is_required):
    return client.patch("/organization", {"requiresTwoStep": is_required})


@pytest.fixture
def requirement(api, owner):
    add_authenticator(owner.user)
    assert set_requirement(api, True).json()["requiresTwoStep"] is True


@pytest.fixture
def member_api(organization):
    return sign_in(create_member(Role.MEMBER))


def test_member_list_has_each_two_step_status_for_an_admin(api, owner, member_api):
    add_authenticator(owner.user)
    add_authenticator(create_member(Role.MEMBER, status=MemberStatus.INVITED).user)
    assert get_results(api, "/members", field="hasTwoStep") == [True, False, None]


def test_member_does_not_see_who_has_it(owner, member_api):
    assert get_results(member_api, "/members", field="hasTwoStep") == [None, None]


def test_admin_without_it_cannot_require_it(api):
    assert set_requirement(api, True).json()["code"] == "two_step_off"


def test_stale_session_cannot_drop_the_requirement(api, requirement):
    with time_machine.travel(timezone.now() + timedelta(hours=13)):
        assert set_requirement(api, False).json()["code"] == "reauthentication_required"


def test_member_without_it_is_refused(requirement, member_api):
    assert member_api.get("/contacts").json()["code"] == "two_step_setup_required"


def test_memberships_name_the_missing_second_factor(api, requirement, member_api):
    assert [
        get_results(client, "/me/memberships", field="needsTwoStep") for client in (api, member_api)
    ] == [[False], [True]]


def test_refused_member_regains_access_by_the_setup(requirement, member_api):
    key = member_api.post("/me/two-step/authenticator").json()["key"]
    member_api.post("/me/two-step", {"code": generate_totp(key)})
    assert member_api.get("/contacts").status_code == 200


def test_guest_role_is_exempt(requirement):
    member = create_member(Role.MEMBER)
    client = sign_in(create_member(Role.CLIENT, user=member.user))
    assert [client.get(path).status_code for path in ("/portal/files", "/contacts")] == [200, 403]


def test_api_key_is_exempt(api, requirement, actor, visitor):
    headers = {"Authorization": f"Bearer {create_api_key(actor, 'Sync', Role.MEMBER)[1]}"}
    api.delete("/me/two-step")
    assert visitor.get("/contacts", headers=headers).status_code == 200


def test_access_check_stays_one_query(
    requirement, member_api, organization, django_assert_num_queries
):
    with django_assert_num_queries(1):
        assert load_credentials(member_api.token, organization.id).needs_two_step
