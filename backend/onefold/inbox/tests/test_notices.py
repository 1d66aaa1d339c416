import pytest

from dev.standins._base import LOOPBACK_HOST
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.mail import EmailContent
from onefold.core.tenancy import organization_scope
from onefold.inbox.consent import suppress_address
from onefold.inbox.models import Thread
from onefold.inbox.sending import render_email, send_notice
from tests.support import run_as_new_process

CALENDAR = "BEGIN:VCALENDAR\r\nMETHOD:REQUEST\r\nEND:VCALENDAR\r\n"


def send_booking_notice(actor, contact):
    content = EmailContent("Booking confirmed", ["See you on Friday."])
    with run_as_new_process(), organization_scope(actor.organization.id):
        return send_notice(actor, contact, render_email(actor.organization, content, (), CALENDAR))


def test_notice_uses_the_servers_mail_without_a_provider(actor, mailoutbox):
    message = send_booking_notice(actor, ContactFactory(email="ana@example.com"))
    message.refresh_from_db()
    assert (message.status, mailoutbox[0].to) == ("sent", ["ana@example.com"])


def test_notice_carries_its_invitation(actor, mailoutbox):
    send_booking_notice(actor, ContactFactory(email="ana@example.com"))
    parts = mailoutbox[0].message().walk()
    methods = [
        part.get_param("method") for part in parts if part.get_content_subtype() == "calendar"
    ]
    assert methods == ["REQUEST"]


def test_notice_starts_a_closed_thread(actor):
    send_booking_notice(actor, ContactFactory(email="ana@example.com"))
    assert Thread.objects.get().status == "closed"


def test_notice_reaches_a_contact_who_opted_out_of_marketing(actor, mailoutbox):
    send_booking_notice(actor, ContactFactory(email="ana@example.com", email_subscribed=False))
    assert len(mailoutbox) == 1


def test_notice_skips_a_suppressed_address(actor, mailoutbox):
    suppress_address("email", "ana@example.com")
    assert send_booking_notice(actor, ContactFactory(email="ana@example.com")) is None


@pytest.fixture
def server_mail(settings, email_standin):
    """Route the server's own mail to the SMTP stand-in, and remove the organization's provider."""
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = LOOPBACK_HOST, email_standin.smtp_port
    settings.EMAIL_HOST_USER = settings.EMAIL_HOST_PASSWORD = "server"
    email_standin.provider.delete()
    return email_standin


@pytest.mark.parametrize(
    ("failure", "expected"),
    [
        ("timeout", ("failed", "outcome_unknown")),
        ("rate-limited", ("queued", "")),
        ("refused", ("queued", "")),
    ],
)
def test_servers_mail_is_retried_only_if_nothing_was_sent(actor, server_mail, failure, expected):
    server_mail.fail_next(failure)
    message = send_booking_notice(actor, ContactFactory(email="ana@example.com"))
    message.refresh_from_db()
    assert (message.status, message.failure_code) == expected
