from base64 import b32encode
from datetime import UTC, datetime, timedelta
from io import StringIO
from urllib.parse import parse_qs, urlsplit

import pytest
import time_machine
from django.core.management import CommandError, call_command
from django.db import connection
from django.utils import timezone

from onefold.accounts import two_step
from onefold.accounts.api_keys import create_api_key
from onefold.accounts.codes import MAX_WRONG_CODES_PER_DAY
from onefold.accounts.models import Authenticator
from onefold.accounts.tests.helpers import (
    add_authenticator,
    generate_totp,
    request_link,
    sign_in_with_link,
    verify_proof,
)
from onefold.core.actors import Role
from tests.support import run_as_new_process, sign_in


@pytest.fixture(autouse=True)
def frozen_time():
    with time_machine.travel(timezone.now(), tick=False) as clock:
        yield clock


@pytest.fixture
def second_factor(owner):
    return add_authenticator(owner.user)


@pytest.fixture
def send_code(visitor, owner):
    return lambda code: sign_in_with_link(visitor, owner.user, twoStepCode=code)


def enable_two_step(api):
    key = api.post("/me/two-step/authenticator").json()["key"]
    return key, api.post("/me/two-step", {"code": generate_totp(key)}).json()["recoveryCodes"]


def exhaust_attempts(visitor, user):
    token, _code = request_link(visitor, user.email)
    for _ in range(MAX_WRONG_CODES_PER_DAY):
        verify_proof(visitor, token=token, twoStepCode="wrong6")


def reset_two_step(email):
    with run_as_new_process():
        call_command("reset_two_step", email=email, stdout=StringIO())


def test_code_matches_the_sha1_vector_of_rfc_6238(frozen_time):
    frozen_time.move_to(datetime(2009, 2, 13, 23, 31, 30, tzinfo=UTC))
    authenticator = Authenticator(key=b32encode(b"12345678901234567890").decode())
    assert two_step.find_time_step(authenticator, "005924") == 0x273EF07


def test_setup_link_holds_the_key(api):
    authenticator = api.post("/me/two-step/authenticator").json()
    url = urlsplit(authenticator["uri"])
    assert (url.scheme, parse_qs(url.query)["secret"]) == ("otpauth", [authenticator["key"]])


def test_correct_code_completes_the_setup(api):
    enable_two_step(api)
    assert api.get("/me/two-step").json() == {"isEnabled": True, "recoveryCodeCount": 10}


def test_wrong_code_leaves_sign_in_unchanged(api, send_code):
    api.post("/me/two-step/authenticator")
    assert api.post("/me/two-step", {"code": "wrong6"}).json()["code"] == "invalid_code"
    assert send_code("").json().keys() == {"token", "user"}


def test_setup_cannot_replace_an_enabled_authenticator(api, second_factor):
    assert api.post("/me/two-step/authenticator").json()["code"] == "two_step_on"


def test_setup_ends_every_other_session(api, owner):
    tablet = sign_in(owner)
    enable_two_step(api)
    assert [client.get("/me").status_code for client in (api, tablet)] == [200, 401]


def test_setup_code_cannot_sign_in(api, send_code):
    key, _recovery_codes = enable_two_step(api)
    assert send_code(generate_totp(key)).status_code == 400


def test_database_holds_no_key_or_recovery_code(second_factor):
    with connection.cursor() as cursor:
        cursor.execute("SELECT accounts_authenticator::text FROM accounts_authenticator")
        (row_text,) = cursor.fetchone()
    secrets = [second_factor.key, *(code.replace("-", "") for code in second_factor.recovery_codes)]
    assert [secret for secret in secrets if secret in row_text] == []


def test_api_key_cannot_change_the_second_factor(visitor, actor, second_factor):
    headers = {"Authorization": f"Bearer {create_api_key(actor, 'Sync', Role.OWNER)[1]}"}
    assert visitor.delete("/me/two-step", headers=headers).status_code == 403


@pytest.mark.parametrize("is_by_link", [True, False])
def test_first_factor_is_repeated_with_the_second(visitor, owner, second_factor, is_by_link):
    token, code = request_link(visitor, owner.user.email)
    proof = {"token": token} if is_by_link else {"email": owner.user.email, "code": code}
    responses = [
        verify_proof(visitor, **proof, twoStepCode=two_step_code).json()
        for two_step_code in ("", "wrong6", generate_totp(second_factor.key), "")
    ]
    expected_codes = ["two_step_required", "invalid_code", None, "invalid_sign_in"]
    assert [response.get("code") for response in responses] == expected_codes
    assert owner.user.sessions.count() == 1


def test_second_factor_alone_does_not_sign_in(visitor, owner, second_factor):
    request_link(visitor, owner.user.email)
    code = generate_totp(second_factor.key)
    response = verify_proof(visitor, email=owner.user.email, code="wrong", twoStepCode=code)
    assert response.json()["code"] == "invalid_sign_in"


@pytest.mark.parametrize(
    ("offset_seconds", "expected_status"), [(-60, 400), (-30, 200), (30, 200), (60, 400)]
)
def test_clock_may_drift_by_one_step(second_factor, send_code, offset_seconds, expected_status):
    code = generate_totp(second_factor.key, offset_seconds)
    assert send_code(code).status_code == expected_status


def test_code_works_once(second_factor, send_code):
    code = generate_totp(second_factor.key)
    assert [send_code(code).status_code for _ in range(2)] == [200, 400]


def test_recovery_code_works_once(second_factor, send_code):
    assert [send_code(second_factor.recovery_codes[0]).status_code for _ in range(2)] == [200, 400]


def test_recovery_code_ignores_case_and_separators(second_factor, send_code):
    assert send_code(second_factor.recovery_codes[0].upper().replace("-", " ")).status_code == 200


def test_wrong_codes_block_the_authenticator_for_a_day(
    visitor, owner, second_factor, send_code, frozen_time
):
    exhaust_attempts(visitor, owner.user)
    assert "Too many" in send_code(generate_totp(second_factor.key)).json()["message"]
    frozen_time.shift(timedelta(days=1))
    assert send_code(generate_totp(second_factor.key)).status_code == 200


def test_wrong_codes_do_not_block_a_recovery_code(visitor, owner, second_factor, send_code):
    exhaust_attempts(visitor, owner.user)
    assert send_code(second_factor.recovery_codes[0]).status_code == 200


def test_new_recovery_codes_replace_the_old_ones(api, second_factor, send_code):
    new_codes = api.post("/me/two-step/recovery-codes").json()["recoveryCodes"]
    codes = [second_factor.recovery_codes[0], new_codes[0]]
    assert [send_code(code).status_code for code in codes] == [400, 200]


def test_sign_in_needs_no_code_after_turning_it_off(api, second_factor, send_code):
    api.delete("/me/two-step")
    assert send_code("").status_code == 200


def test_reset_lets_the_user_sign_in_without_a_code(owner, second_factor, send_code):
    reset_two_step(owner.user.email.upper())
    assert send_code("").status_code == 200


def test_reset_ends_every_session(api, owner, second_factor):
    reset_two_step(owner.user.email)
    assert api.get("/me").status_code == 401


def test_reset_reports_an_address_without_two_step_verification(owner):
    with pytest.raises(CommandError, match=owner.user.email):
        reset_two_step(owner.user.email)
