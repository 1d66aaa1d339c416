"""Tokens are signed with a local key, and google-auth verifies them against its public half."""

import json
import time
from types import SimpleNamespace

import jwt
import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa

from onefold.accounts.sessions import get_or_create_user, start_session
from onefold.accounts.tests.helpers import add_authenticator, generate_totp

PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
PUBLIC_KEY = PRIVATE_KEY.public_key().public_bytes(
    serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
)


@pytest.fixture(autouse=True)
def serve_certificates(settings, monkeypatch):
    settings.GOOGLE_IOS_CLIENT_ID = "ios-client"
    response = SimpleNamespace(status=200, data=json.dumps({"key": PUBLIC_KEY.decode()}).encode())
    monkeypatch.setattr("onefold.accounts.google.Request", lambda: lambda *_, **__: response)


def sign_in_with_google(visitor, two_step_code="", **overrides):
    claims = {
        "iss": "https://accounts.google.com",
        "aud": "ios-client",
        "sub": "1001",
        "email": "maya@gmail.com",
        "email_verified": True,
        "iat": int(time.time()),
        "exp": int(time.time()) + 600,
        **overrides,
    }
    token = jwt.encode(claims, PRIVATE_KEY, "RS256", {"kid": "key"})
    return visitor.post("/auth/google", {"idToken": token, "twoStepCode": two_step_code})


def test_valid_token_signs_in(visitor):
    assert sign_in_with_google(visitor).json()["user"]["email"] == "maya@gmail.com"


def test_user_is_identified_by_subject(visitor):
    user = sign_in_with_google(visitor).json()["user"]
    assert sign_in_with_google(visitor, email="renamed@gmail.com").json()["user"] == user


@pytest.mark.parametrize(
    "overrides",
    [
        {"aud": "another-app"},
        {"iss": "https://issuer.example"},
        {"exp": 1},
        {"email_verified": False},
        {"email": "maya@example.com"},
    ],
    ids=str,
)
def test_untrusted_token_is_refused(visitor, overrides):
    assert sign_in_with_google(visitor, **overrides).json()["code"] == "invalid_sign_in"


def test_sign_in_is_refused_without_client_ids(visitor, settings):
    settings.GOOGLE_IOS_CLIENT_ID = ""
    assert sign_in_with_google(visitor).status_code == 400


def test_attempts_from_one_client_are_rate_limited(visitor, monkeypatch):
    monkeypatch.setattr("onefold.accounts.auth_views.GOOGLE_SIGN_INS_PER_CLIENT", 1)
    responses = [visitor.post("/auth/google", {"idToken": "forged"}) for _index in range(2)]
    assert [response.status_code for response in responses] == [400, 429]


def test_sign_in_needs_the_second_factor(visitor):
    key = add_authenticator(get_or_create_user("maya@gmail.com")).key
    assert sign_in_with_google(visitor).json()["code"] == "two_step_required"
    assert sign_in_with_google(visitor, generate_totp(key)).status_code == 200


def test_sign_in_on_a_new_device_sends_a_notice(visitor, mailoutbox):
    start_session(get_or_create_user("maya@gmail.com"))
    sign_in_with_google(visitor)
    assert [message.subject for message in mailoutbox] == ["New sign-in to your account"]
