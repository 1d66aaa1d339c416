from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from onefold.contacts.tests.factories import ContactFactory
from onefold.files.tests.factories import StoredFileFactory
from onefold.inbox.delivery import RETRY_DELAYS
from onefold.inbox.models import Message, Suppression
from onefold.inbox.tasks import sweep_due_messages
from onefold.inbox.tests.factories import MessageFactory, ThreadFactory
from onefold.inbox.tests.support import (
    build_raw_email,
    list_messages,
    post_message,
    receive_emails,
    start_thread,
)
from tests.support import get_results, run_as_new_process

REPORT = """From: MAILER-DAEMON@example.com
Auto-Submitted: auto-replied
Content-Type: multipart/report; report-type=delivery-status; boundary=part

--part
Content-Type: text/plain

Your message was not delivered.
--part
Content-Type: message/delivery-status

Reporting-MTA: dns; mx.example.com

Final-Recipient: rfc822; Ana@example.com
Action: {action}
Status: {status}
Diagnostic-Code: smtp; 550 No such user

--part
Content-Type: text/rfc822-headers

Message-ID: {message_id}

--part--
"""


def run_sweep_after(hour_count):
    with time_machine.travel(timezone.now() + timedelta(hours=hour_count)), run_as_new_process():
        sweep_due_messages()


def bounce_email(standin, action, status):
    message_id = standin.received[0]["headers"]["Message-ID"]
    receive_emails(
        standin, REPORT.format(action=action, status=status, message_id=message_id).encode()
    )


def test_reply_carries_the_threading_headers(api, email_standin):
    receive_emails(email_standin, build_raw_email(Message_ID="<two@x>", References="<one@x>"))
    post_message(api, get_results(api, "/threads", field="id")[0])
    headers = email_standin.received[0]["headers"]
    assert (headers["To"], headers["Subject"]) == ("ana@example.com", "Re: Viewing")
    assert (headers["In-Reply-To"], headers["References"]) == ("<two@x>", "<one@x> <two@x>")


def test_attachment_is_sent(api, email_standin, ana):
    file = StoredFileFactory(name="plan ñ.pdf")
    start_thread(api, ana, "email", fileIds=[str(file.id)])
    assert email_standin.received[0]["attachments"] == ["plan ñ.pdf"]


def test_line_break_in_a_subject_adds_no_header(api, email_standin, ana):
    start_thread(api, ana, "email", subject="Hi\r\nBcc: eve@example.com")
    assert email_standin.received[0]["subject"] == "Hi Bcc: eve@example.com"


def test_repeated_request_with_one_id_sends_once(api, email_standin, ana):
    message_id = str(uuid4())
    assert len({start_thread(api, ana, "email", id=message_id) for _ in range(2)}) == 1
    assert len(email_standin.received) == 1


def test_note_is_not_sent(api, email_standin):
    post_message(api, ThreadFactory().id, "Budget is firm", isNote=True)
    assert (list_messages(api, field="isNote"), len(email_standin.received)) == ([True], 0)


def test_sending_without_a_provider_is_refused(api):
    assert post_message(api, ThreadFactory().id).json()["code"] == "provider_not_configured"


def test_contact_without_an_address_is_refused(api, email_standin):
    response = post_message(api, ThreadFactory(contact=ContactFactory(email="")).id)
    assert response.json()["message"] == "This contact has no email address."


def test_refused_key_fails_the_message_until_it_is_retried(api, email_standin, ana):
    email_standin.fail_next("refused")
    start_thread(api, ana, "email")
    [message] = list_messages(api)
    assert message["failureReason"] == "Provider refused: check key in Settings"
    api.post(f"/messages/{message['id']}/retry")
    assert list_messages(api, field="status") == ["sent"]


def test_failure_notifies_the_author(api, email_standin):
    start_thread(api, ContactFactory(email="rejected@example.com"), "email")
    assert get_results(api, "/notifications", field="kind") == ["message_failed"]


def test_sent_message_cannot_be_retried(api, email_standin, ana):
    start_thread(api, ana, "email")
    assert api.post(f"/messages/{Message.objects.get().id}/retry").status_code == 409


def test_temporary_failure_is_retried(api, email_standin, ana):
    email_standin.fail_next("rate-limited")
    start_thread(api, ana, "email")
    assert list_messages(api, field="status") == ["queued"]
    run_sweep_after(1)
    assert list_messages(api, field="status") == ["sent"]


def test_retries_end_in_a_failure(api, email_standin, ana):
    email_standin.fail_next("rate-limited", count=len(RETRY_DELAYS) + 1)
    start_thread(api, ana, "email")
    for index in range(len(RETRY_DELAYS)):
        run_sweep_after(index + 1)
    assert list_messages(api, field="failureCode") == ["provider_unavailable"]


def test_unconfirmed_send_is_not_repeated(api, email_standin, ana):
    email_standin.fail_next("timeout")
    start_thread(api, ana, "email")
    run_sweep_after(1)
    assert list_messages(api, field="failureCode") == ["outcome_unknown"]
    assert len(email_standin.received) == 1


def test_message_of_a_crashed_worker_is_not_sent_again(api, email_standin):
    MessageFactory(direction="out", status="queued", is_sending=True, due_at=timezone.now())
    run_sweep_after(1)
    assert list_messages(api, field="failureCode") == ["outcome_unknown"]


@pytest.mark.parametrize(
    ("action", "status", "expected_status", "is_suppressed"),
    [
        ("failed", "5.1.1", "failed", True),
        ("failed", "5.2.2", "failed", False),
        ("failed", "4.4.7", "failed", False),
        ("delayed", "4.4.1", "sent", False),
    ],
)
def test_delivery_report(api, email_standin, ana, action, status, expected_status, is_suppressed):
    start_thread(api, ana, "email")
    bounce_email(email_standin, action, status)
    assert list_messages(api, field="status") == [expected_status]
    assert Suppression.objects.exists() is is_suppressed


def test_bounce_without_a_status_part_is_read_from_its_header(api, email_standin, ana):
    start_thread(api, ana, "email")
    bounce = build_raw_email("550 5.1.1 Unknown user", X_Failed_Recipients="ana@example.com")
    receive_emails(email_standin, bounce)
    assert list_messages(api, field="failureCode") == ["bounced"]


def test_suppressed_address_is_refused_until_it_is_allowed(api, email_standin, ana):
    thread_id = start_thread(api, ana, "email")
    bounce_email(email_standin, "failed", "5.1.1")
    assert post_message(api, thread_id).json()["code"] == "message_refused"
    api.delete(f"/suppressions/{Suppression.objects.get().id}")
    assert post_message(api, thread_id).status_code == 201
