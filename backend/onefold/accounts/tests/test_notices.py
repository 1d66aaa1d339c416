from datetime import timedelta

import pytest
import time_machine
from django.core import mail
from django.utils import timezone

from onefold.accounts.models import SecurityNotice, User
from onefold.accounts.notices import RETRY_DELAY, send_due_notices
from onefold.accounts.tasks import NOTICE_RETENTION_PERIOD, purge_expired_credentials
from onefold.accounts.tests.helpers import (
    EMAIL,
    add_authenticator,
    generate_totp,
    request_link,
    sign_in_with_link,
    verify_proof,
)

NEW_DEVICE_SUBJECT = "New sign-in to your account"


def sign_in_with_code(visitor, **device):
    return verify_proof(visitor, email=EMAIL, code=request_link(visitor)[1], **device)


def list_notices():
    return [message for message in mail.outbox if "/sign-in?" not in message.body]


def list_subjects():
    return [message.subject for message in list_notices()]


def refuse_connection(*args, **kwargs):
    raise ConnectionRefusedError


@pytest.fixture
def user(visitor):
    """A user who has signed in on the device `phone`."""
    sign_in_with_code(visitor, deviceId="phone", deviceName="Pixel 9")
    return User.objects.get()


@pytest.fixture
def response_without_mail_server(visitor, user, monkeypatch):
    _token, code = request_link(visitor)
    with monkeypatch.context() as patch:
        patch.setattr(mail.EmailMessage, "send", refuse_connection)
        return verify_proof(visitor, email=EMAIL, code=code, deviceId="tablet")


def test_first_sign_in_sends_no_notice(user):
    assert list_subjects() == []


def test_known_device_sends_no_notice_after_a_sign_out(visitor, user):
    user.sessions.all().delete()
    sign_in_with_code(visitor, deviceId="phone")
    assert list_subjects() == []


def test_new_device_with_a_known_name_sends_a_notice(visitor, user):
    user.sessions.all().delete()
    sign_in_with_code(visitor, deviceId="tablet", deviceName="Pixel 9")
    assert list_subjects() == [NEW_DEVICE_SUBJECT]


def test_program_without_a_device_id_causes_one_notice(visitor, user):
    for _ in range(2):
        sign_in_with_code(visitor)
    assert list_subjects() == [NEW_DEVICE_SUBJECT]


def test_sign_in_by_link_sends_no_notice(visitor, user):
    sign_in_with_link(visitor, user, deviceId="tablet")
    assert list_subjects() == []


def test_notice_names_the_device_on_one_line(visitor, user):
    sign_in_with_code(visitor, deviceName="iPad\n123456")
    assert "Device: iPad 123456\nIP address: 127.0.0.1" in list_notices()[0].body


def test_notice_is_in_the_users_language(visitor, user):
    User.objects.update(language="es")
    sign_in_with_code(visitor)
    assert list_subjects() == ["Nuevo inicio de sesión en tu cuenta"]


def test_mail_failure_does_not_fail_the_sign_in(response_without_mail_server):
    assert response_without_mail_server.status_code == 200


def test_failed_notice_is_sent_later_and_once(response_without_mail_server):
    for delay in (RETRY_DELAY, 2 * RETRY_DELAY):
        with time_machine.travel(timezone.now() + delay):
            send_due_notices()
    assert list_subjects() == [NEW_DEVICE_SUBJECT]


def test_undeliverable_notice_is_purged(response_without_mail_server):
    with time_machine.travel(timezone.now() + NOTICE_RETENTION_PERIOD + timedelta(seconds=1)):
        purge_expired_credentials()
    assert not SecurityNotice.objects.exists()


def test_each_change_to_the_second_factor_sends_a_notice(api):
    key = api.post("/me/two-step/authenticator").json()["key"]
    api.post("/me/two-step", {"code": generate_totp(key)})
    api.post("/me/two-step/recovery-codes")
    api.delete("/me/two-step")
    assert list_subjects() == [
        "Two-step verification was turned on",
        "Your recovery codes were replaced",
        "Two-step verification was turned off",
    ]


def test_recovery_code_sends_a_notice(visitor, user):
    sign_in_with_link(visitor, user, twoStepCode=add_authenticator(user).recovery_codes[0])
    assert list_subjects() == ["One of your recovery codes was used"]
