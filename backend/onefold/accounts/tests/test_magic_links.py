from datetime import timedelta

import pytest
import time_machine
from django.core import mail
from django.utils import timezone

from onefold.accounts.models import MagicLink, MemberStatus
from onefold.accounts.tests.helpers import EMAIL, request_link, verify_proof
from onefold.core.actors import Role
from tests.support import create_member


def test_token_signs_in(visitor):
    token, _code = request_link(visitor, "Maya@Example.com")
    session = verify_proof(visitor, token=token).json()
    me = visitor.get("/me", headers={"Authorization": f"Bearer {session['token']}"})
    assert me.json()["email"] == EMAIL


def test_code_signs_in(visitor):
    _token, code = request_link(visitor)
    assert verify_proof(visitor, email=EMAIL, code=code).json()["user"]["email"] == EMAIL


@pytest.mark.parametrize("digits", ["0123456789", "٠١٢٣٤٥٦٧٨٩", "０１２３４５６７８９"])
def test_code_is_accepted_with_spaces_and_in_any_script(visitor, digits):
    _token, code = request_link(visitor)
    typed_code = " ".join(digits[int(digit)] for digit in code)
    assert verify_proof(visitor, email=EMAIL, code=typed_code).status_code == 200


def test_code_works_once(visitor):
    _token, code = request_link(visitor)
    responses = [verify_proof(visitor, email=EMAIL, code=code) for _ in range(2)]
    assert [response.status_code for response in responses] == [200, 400]


def test_link_works_once_after_a_scanner_opens_it(visitor):
    token, _code = request_link(visitor)
    assert f"onefold://sign-in?token={token}" in visitor.get("/sign-in", {"token": token}).text
    assert [verify_proof(visitor, token=token).status_code for _ in range(2)] == [200, 400]


def test_page_of_an_expired_link_opens_the_sign_in_form(visitor):
    response = visitor.get("/sign-in", {"token": "expired"})
    assert response.status_code == 410
    assert 'href="onefold://sign-in?email=&amp;server=' in response.text


def test_link_expires_after_10_minutes(visitor):
    token, _code = request_link(visitor)
    with time_machine.travel(timezone.now() + timedelta(minutes=10, seconds=1)):
        assert verify_proof(visitor, token=token).status_code == 400


@pytest.mark.parametrize(("wrong_code_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_tries(visitor, wrong_code_count, expected_status):
    _token, code = request_link(visitor)
    for _ in range(wrong_code_count):
        verify_proof(visitor, email=EMAIL, code="wrong")
    assert verify_proof(visitor, email=EMAIL, code=code).status_code == expected_status


def test_secrets_are_stored_hashed(visitor):
    token, code = request_link(visitor)
    assert not {token, code} & set(MagicLink.objects.values_list().get())


def test_sixth_link_for_an_address_is_rate_limited(visitor):
    responses = [visitor.post("/auth/magic", {"email": EMAIL}) for _ in range(6)]
    assert [response.status_code for response in responses] == [202] * 5 + [429]
    assert 600 < int(responses[-1]["Retry-After"]) <= 900


def test_client_rate_limit_ignores_a_forwarded_header(visitor, settings):
    settings.SIGN_IN_LINKS_PER_CLIENT = 1
    request_link(visitor)
    headers = {"X-Forwarded-For": "203.0.113.9"}
    response = visitor.post("/auth/magic", {"email": "leo@example.com"}, headers=headers)
    assert response.status_code == 429


def test_signing_in_accepts_invitations(visitor, organization):
    member = create_member(Role.MEMBER, status=MemberStatus.INVITED)
    verify_proof(visitor, token=request_link(visitor, member.user.email)[0])
    member.refresh_from_db()
    assert member.status == MemberStatus.ACTIVE


def test_mail_failure_is_reported(visitor, monkeypatch):
    def refuse_connection(*args, **kwargs):
        raise ConnectionRefusedError

    monkeypatch.setattr(mail.EmailMessage, "send", refuse_connection)
    assert visitor.post("/auth/magic", {"email": EMAIL}).json()["code"] == "mail_unavailable"


def exhaust_daily_codes(visitor):
    for _link_index in range(4):
        request_link(visitor)
        for _attempt_index in range(5):
            verify_proof(visitor, email=EMAIL, code="wrong")


def test_new_links_allow_no_more_than_20_wrong_codes_a_day(visitor):
    exhaust_daily_codes(visitor)
    _token, code = request_link(visitor)
    assert "Open the link" in verify_proof(visitor, email=EMAIL, code=code).json()["message"]


def test_wrong_codes_do_not_lock_out_the_link(visitor):
    exhaust_daily_codes(visitor)
    token, _code = request_link(visitor)
    assert verify_proof(visitor, token=token).status_code == 200


def test_correct_code_does_not_count_toward_the_daily_limit(visitor, monkeypatch):
    monkeypatch.setattr("onefold.accounts.codes.MAX_WRONG_CODES_PER_DAY", 1)
    codes = [request_link(visitor)[1], request_link(visitor)[1]]
    responses = [verify_proof(visitor, email=EMAIL, code=code) for code in codes]
    assert [response.status_code for response in responses] == [200, 200]


def test_session_token_is_not_cacheable(visitor):
    token, _code = request_link(visitor)
    assert verify_proof(visitor, token=token)["Cache-Control"] == "no-store"
