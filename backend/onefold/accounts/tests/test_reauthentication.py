from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from onefold.accounts.api_keys import create_api_key
from onefold.accounts.codes import MAX_WRONG_CODES_PER_DAY
from onefold.accounts.models import Session
from onefold.accounts.tests.helpers import (
    add_authenticator,
    generate_totp,
    read_emailed_code,
    verify_proof,
)
from onefold.core.actors import Role
from tests.support import create_member, sign_in

SENSITIVE_REQUESTS = [
    ("post", "/api-keys", {"name": "Sync"}),
    ("post", "/me/deletion-request", {}),
    ("post", "/organization/deletion-request", {}),
    ("post", "/members/{}/ownership", {}),
    ("post", "/members", {"email": "noor@example.com", "role": "owner"}),
    ("patch", "/members/{}", {"role": "owner"}),
    ("post", "/me/two-step/authenticator", {}),
    ("post", "/me/two-step", {"code": "123456"}),
    ("post", "/me/two-step/recovery-codes", {}),
    ("delete", "/me/two-step", {}),
]


def set_session_age(**age):
    Session.objects.update(created_at=timezone.now() - timedelta(**age))


@pytest.fixture
def stale_api(api):
    set_session_age(hours=12, seconds=1)
    return api


def create_key(client):
    return client.post("/api-keys", {"name": "Sync"})


def request_code(client):
    assert client.post("/auth/reauthentication").json() == {"method": "email"}
    return read_emailed_code()


def verify_code(client, code):
    return client.post("/auth/reauthentication/verify", {"code": code})


@pytest.mark.parametrize(("method", "path", "body"), SENSITIVE_REQUESTS, ids=str)
def test_stale_session_is_refused_a_sensitive_action(stale_api, method, path, body):
    response = getattr(stale_api, method)(path.format(create_member(Role.ADMIN).id), body)
    assert (response.status_code, response.json()["code"]) == (403, "reauthentication_required")


def test_stale_session_may_invite_a_member(stale_api):
    assert stale_api.post("/members", {"email": "noor@example.com"}).status_code == 201


def test_stale_session_may_cancel_a_deletion(stale_api):
    assert stale_api.delete("/me/deletion-request").status_code == 204


def test_session_is_recent_for_12_hours(api):
    set_session_age(hours=11, minutes=59)
    assert create_key(api).status_code == 201


def test_renewal_is_no_proof_of_identity(stale_api):
    stale_api.post("/auth/renew")
    assert create_key(stale_api).status_code == 403


def test_api_key_is_never_asked(visitor, actor):
    visitor.credentials(HTTP_AUTHORIZATION=f"Bearer {create_api_key(actor, 'Old', Role.OWNER)[1]}")
    with time_machine.travel(timezone.now() + timedelta(days=2)):
        assert create_key(visitor).status_code == 201


@pytest.mark.parametrize(("hour_count", "expected_status"), [(11, 201), (13, 403)])
def test_emailed_code_allows_another_12_hours(stale_api, hour_count, expected_status):
    verify_code(stale_api, request_code(stale_api))
    with time_machine.travel(timezone.now() + timedelta(hours=hour_count)):
        assert create_key(stale_api).status_code == expected_status


def test_wrong_code_allows_nothing(stale_api):
    request_code(stale_api)
    assert verify_code(stale_api, "wrong").json()["code"] == "invalid_code"
    assert create_key(stale_api).status_code == 403


def test_emailed_code_works_once(api):
    code = request_code(api)
    assert [verify_code(api, code).status_code for _ in range(2)] == [204, 400]


def test_emailed_code_expires_after_10_minutes(api):
    code = request_code(api)
    with time_machine.travel(timezone.now() + timedelta(minutes=10, seconds=1)):
        assert verify_code(api, code).status_code == 400


def test_emailed_code_works_only_in_its_session(api, owner):
    assert verify_code(sign_in(owner), request_code(api)).status_code == 400


def test_emailed_code_does_not_sign_in(api, owner, visitor):
    assert verify_proof(visitor, email=owner.user.email, code=request_code(api)).status_code == 400


def test_wrong_codes_are_limited(api):
    code = request_code(api)
    for _ in range(MAX_WRONG_CODES_PER_DAY):
        verify_code(api, "wrong")
    assert "Too many" in verify_code(api, code).json()["message"]


def test_sixth_email_is_rate_limited(api):
    status_codes = [api.post("/auth/reauthentication").status_code for _ in range(6)]
    assert status_codes == [200] * 5 + [429]


def test_authenticator_replaces_the_email(stale_api, owner, mailoutbox):
    key = add_authenticator(owner.user).key
    assert stale_api.post("/auth/reauthentication").json() == {"method": "authenticator"}
    verify_code(stale_api, generate_totp(key))
    assert (create_key(stale_api).status_code, mailoutbox) == (201, [])


def test_emailed_code_is_refused_once_there_is_an_authenticator(api, owner):
    code = request_code(api)
    add_authenticator(owner.user)
    assert verify_code(api, code).status_code == 400
