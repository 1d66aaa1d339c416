import pytest
from django.core.mail import EmailMessage

from onefold.providers import email
from onefold.providers.errors import (
    ProviderOutcomeUnknown,
    ProviderRefused,
    ProviderUnavailable,
    RecipientRejected,
)

RAW_MESSAGE = b"From: ana@example.com\r\nSubject: Viewing\r\n\r\nIs Friday free?\r\n"


def build_message(provider, recipient="ana@example.com"):
    return EmailMessage("Hello", "Grüße", email.get_sender(provider), [recipient])


def send_message(provider):
    with email.open_smtp(provider) as connection:
        connection.send_email(build_message(provider))


def list_subjects(provider):
    with email.open_mailbox(provider) as mailbox:
        return [message.subject for message in mailbox.fetch(mark_seen=False)]


def test_message_is_sent_from_the_organization(email_standin):
    send_message(email_standin.provider)
    (message,) = email_standin.received
    assert message["headers"]["From"] == f"Harbor Realty <{email_standin.provider.from_address}>"
    assert message["text"].strip() == "Grüße"


def test_connection_sends_on_after_a_rejected_recipient(email_standin):
    provider = email_standin.provider
    with email.open_smtp(provider) as connection:
        with pytest.raises(RecipientRejected):
            connection.send_email(build_message(provider, "rejected@example.com"))
        connection.send_email(build_message(provider))
    assert [message["to"] for message in email_standin.received] == [["ana@example.com"]]


@pytest.mark.parametrize(
    ("failure", "error_class"),
    [
        ("refused", ProviderRefused),
        ("rate-limited", ProviderUnavailable),
        ("timeout", ProviderOutcomeUnknown),
    ],
)
def test_smtp_failure_raises_its_error(email_standin, failure, error_class):
    email_standin.fail_next(failure)
    with pytest.raises(error_class):
        send_message(email_standin.provider)


def test_starttls_never_falls_back_to_plain_text(email_standin):
    email_standin.provider.smtp_security = "starttls"
    with pytest.raises(ProviderUnavailable, match="secure connection"):
        send_message(email_standin.provider)


def test_mailbox_reads_delivered_mail(email_standin):
    email_standin.deliver_message(RAW_MESSAGE)
    assert list_subjects(email_standin.provider) == ["Viewing"]


@pytest.mark.parametrize(
    ("password", "error_class"),
    [("refused", ProviderRefused), ("rate-limited", ProviderUnavailable)],
)
def test_imap_failure_raises_its_error(email_standin, password, error_class):
    email_standin.provider.secret = password
    with pytest.raises(error_class):
        list_subjects(email_standin.provider)


def test_password_may_hold_any_character(email_standin):
    email_standin.provider.secret = "contraseña"
    send_message(email_standin.provider)
    assert (len(email_standin.received), list_subjects(email_standin.provider)) == (1, [])


def test_access_token_signs_in_to_both_servers(email_standin, monkeypatch):
    credentials = email.MailCredentials("oauth@example.com", "refused", access_token="token")
    monkeypatch.setattr(email, "get_credentials", lambda provider: credentials)
    send_message(email_standin.provider)
    assert email_standin.received[0]["account"] == "oauth@example.com"
    assert list_subjects(email_standin.provider) == []
