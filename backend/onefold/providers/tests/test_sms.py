import pytest
from django.test import RequestFactory

from dev.standins.sms import OPTED_OUT_NUMBER
from onefold.providers import sms
from onefold.providers.errors import (
    ProviderOutcomeUnknown,
    ProviderRefused,
    ProviderRejected,
    ProviderUnavailable,
)

RECIPIENT = "+12075550142"


def capture_callback(standin, url):
    """Send a message, and return the request of its status callback."""

    def build_request(callback_url, body, headers):
        content_type = headers.pop("Content-Type")
        return RequestFactory().post(callback_url, body, content_type, headers=headers)

    standin.send_webhook = build_request
    sms.send_sms(standin.provider, RECIPIENT, "Hello", url)
    return standin.post_status(standin.received[0], "delivered")


def test_message_reaches_the_provider(sms_standin):
    sent = sms.send_sms(sms_standin.provider, RECIPIENT, "¡Hola! 🙂")
    assert [(row["sid"], row["Body"]) for row in sms_standin.received] == [(sent.id, "¡Hola! 🙂")]


@pytest.mark.parametrize(
    ("failure", "error_class"),
    [
        ("refused", ProviderRefused),
        ("rate-limited", ProviderUnavailable),
        ("timeout", ProviderOutcomeUnknown),
    ],
)
def test_failure_raises_its_error(sms_standin, failure, error_class):
    sms_standin.fail_next(failure)
    with pytest.raises(error_class):
        sms.send_sms(sms_standin.provider, RECIPIENT, "Hello")


def test_opted_out_recipient_has_its_code(sms_standin):
    with pytest.raises(ProviderRejected) as error:
        sms.send_sms(sms_standin.provider, OPTED_OUT_NUMBER, "Hello")
    assert error.value.provider_code == sms.OPTED_OUT_CODE


def test_call_rings_the_member_and_dials_the_contact(sms_standin):
    sms.start_call(sms_standin.provider, "+12075550101", RECIPIENT)
    (call,) = sms_standin.received
    assert call["To"] == "+12075550101"
    assert f">{RECIPIENT}</Dial>" in call["Twiml"]


@pytest.mark.parametrize("origin", ["https://crm.example", "https://crm.example:443"])
def test_signature_is_valid_with_or_without_the_port(sms_standin, settings, origin):
    settings.PUBLIC_URL = "https://crm.example"
    request = capture_callback(sms_standin, f"{origin}/status?message=1")
    assert sms.has_valid_signature(sms_standin.provider, request)


def test_signature_with_another_token_is_invalid(sms_standin, settings):
    request = capture_callback(sms_standin, f"{settings.PUBLIC_URL}/status")
    sms_standin.provider.secret = "another-token"
    assert not sms.has_valid_signature(sms_standin.provider, request)
