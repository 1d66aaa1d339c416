import imaplib
from datetime import timedelta

import pytest
from django.utils import timezone

from onefold.contacts.models import Contact
from onefold.core.models import Event
from onefold.files.tests.locations import build_photo, read_gps_tags
from onefold.inbox.mail import polling
from onefold.inbox.models import MailboxCursor, Message
from onefold.inbox.tests.support import (
    build_raw_email,
    count_unread,
    list_messages,
    receive_emails,
    run_polling,
    start_thread,
)
from tests.support import get_results


def connect_imap(standin):
    client = imaplib.IMAP4("127.0.0.1", standin.imap_port, timeout=15)
    client.login(standin.provider.username, "password")
    return client


def append_old_email(standin, email, day_count, mailbox_name="INBOX"):
    with connect_imap(standin) as client:
        client.append(mailbox_name, "", timezone.now() - timedelta(days=day_count), bytes(email))


def test_reply_joins_the_thread_of_the_sent_email(api, email_standin, ana):
    thread_id = start_thread(api, ana, "email", "Friday?", subject="Viewing")
    sent_id = email_standin.received[0]["headers"]["Message-ID"]
    receive_emails(email_standin, build_raw_email("Yes", In_Reply_To=sent_id, Subject="Other"))
    assert list_messages(api, thread_id, "body") == ["Friday?", "Yes"]


def test_known_reference_threads_an_unknown_parent(api, email_standin):
    reply = build_raw_email("Two", In_Reply_To="<unknown@x>", References="<one@x> <unknown@x>")
    receive_emails(email_standin, build_raw_email("One", Message_ID="<one@x>"), reply)
    assert list_messages(api, field="body") == ["One", "Two"]


def test_reply_to_a_replaced_message_id_is_threaded_by_subject(api, email_standin, ana):
    start_thread(api, ana, "email", "Friday?", subject="Viewing")
    receive_emails(
        email_standin, build_raw_email("Yes", In_Reply_To="<r@x>", Subject="RE: Viewing")
    )
    assert list_messages(api, field="body") == ["Friday?", "Yes"]


def test_unrelated_emails_with_one_subject_get_two_threads(api, email_standin):
    receive_emails(email_standin, build_raw_email(), build_raw_email())
    assert len(get_results(api, "/threads")) == 2


def test_email_is_stored_once_after_uidvalidity_changes(api, email_standin):
    receive_emails(email_standin, build_raw_email())
    MailboxCursor.objects.update(uid_validity=1)
    run_polling()
    assert Message.objects.count() == 1


def test_polling_leaves_mail_unseen(email_standin):
    receive_emails(email_standin, build_raw_email())
    with connect_imap(email_standin) as client:
        client.select("INBOX")
        assert client.search(None, "UNSEEN")[1] == [b"1"]


def test_unknown_person_becomes_a_contact_with_a_reply_score(email_standin):
    receive_emails(email_standin, build_raw_email())
    contact = Contact.objects.get()
    assert (contact.display_name, contact.source, contact.score) == ("Ana Álvarez", "email", 35)


def test_list_mail_has_a_thread_and_no_contact(api, email_standin):
    receive_emails(email_standin, build_raw_email(List_Id="<news.example.com>"))
    assert get_results(api, "/threads", field="contactId") == [None]
    assert not Contact.objects.exists()


def test_automatic_reply_triggers_no_workflow_and_no_score(email_standin, ana):
    receive_emails(email_standin, build_raw_email(Auto_Submitted="auto-replied"))
    ana.refresh_from_db()
    assert (Message.objects.count(), ana.last_reply_at) == (1, None)
    assert not Event.objects.filter(type="message.received").exists()


def test_attachment_is_kept(api, email_standin):
    email = build_raw_email()
    email.add_attachment(b"%PDF", "application", "pdf", filename="planta baja ñ.pdf")
    receive_emails(email_standin, email)
    [[file]] = list_messages(api, field="attachments")
    assert (file["name"], file["sizeBytes"]) == ("planta baja ñ.pdf", 4)


def test_attached_photo_loses_its_location(api, visitor, email_standin):
    email = build_raw_email()
    email.add_attachment(build_photo(), "image", "jpeg", filename="porch.jpg")
    receive_emails(email_standin, email)
    [[file]] = list_messages(api, field="attachments")
    assert read_gps_tags(visitor.get(file["url"]).getvalue()) == {}


@pytest.mark.parametrize(("show_images", "blocked_count"), [(False, 1), (True, 0)])
def test_remote_image_is_served_only_on_request(api, email_standin, show_images, blocked_count):
    email = build_raw_email()
    email.add_alternative("<p>Hi<img alt='a\">b' src='https://t.example/p.gif'>", subtype="html")
    receive_emails(email_standin, email)
    [message_id] = list_messages(api, field="id")
    body = api.get(f"/messages/{message_id}/html", {"showImages": show_images}).json()
    assert ("t.example" in body["html"], body["blockedImageCount"]) == (show_images, blocked_count)


def test_unreadable_email_is_attached_and_does_not_stall_the_mailbox(
    api, email_standin, monkeypatch
):
    def parse_or_fail(content, parse_email=polling.parse_email):
        if b"Broken" in content:
            raise RecursionError
        return parse_email(content)

    monkeypatch.setattr(polling, "parse_email", parse_or_fail)
    receive_emails(
        email_standin, build_raw_email(Subject="Broken"), build_raw_email(Subject="Next")
    )
    file_names = Message.objects.values_list("subject", "attachments__file__name")
    assert dict(file_names) == {"Broken": "message.eml", "Next": None}


def test_email_that_keeps_dropping_the_connection_is_skipped(email_standin, monkeypatch):
    def read_or_disconnect(mailbox, item, attempt_count, read_email=polling.read_email):
        email = read_email(mailbox, item, 1)
        if email.subject == "Broken":
            raise ConnectionResetError
        return email

    monkeypatch.setattr(polling, "read_email", read_or_disconnect)
    receive_emails(
        email_standin, build_raw_email(Subject="Broken"), build_raw_email(Subject="Next")
    )
    for _ in range(2 * polling.MAX_ATTEMPT_COUNT):
        run_polling()
    assert Message.objects.get().subject == "Next"


def test_oversized_email_keeps_its_headers(api, email_standin, monkeypatch):
    monkeypatch.setattr(polling, "MAX_EMAIL_BYTES", 10)
    receive_emails(email_standin, build_raw_email())
    assert "Open it in your mail app" in list_messages(api, field="body")[0]


def test_mailbox_larger_than_one_batch_is_read_whole(email_standin, monkeypatch):
    monkeypatch.setattr(polling, "BATCH_SIZE", 2)
    receive_emails(email_standin, *(build_raw_email() for _ in range(5)))
    assert Message.objects.count() == 5


def test_reply_from_another_mail_app_appears(api, email_standin):
    receive_emails(email_standin, build_raw_email(Message_ID="<one@x>"))
    reply = build_raw_email(
        From="hello@harbor.example", To="ana@example.com", In_Reply_To="<one@x>"
    )
    receive_emails(email_standin, reply, mailbox_name="Sent")
    assert list_messages(api, field="direction") == ["in", "out"]


def test_sent_mailbox_copy_of_an_own_email_is_not_stored_again(api, email_standin, ana):
    start_thread(api, ana, "email")
    receive_emails(email_standin, email_standin.received[0]["raw"].encode(), mailbox_name="Sent")
    assert Message.objects.count() == 1


def test_sync_starts_at_the_connection_date(email_standin):
    append_old_email(email_standin, build_raw_email(), day_count=0.1)
    run_polling()
    assert not Message.objects.exists()


def test_backfill_reads_its_period_in_order_and_marks_nothing_unread(api, email_standin):
    append_old_email(email_standin, build_raw_email("Too old"), day_count=40)
    question = build_raw_email("Question", To="ana@example.com", Message_ID="<one@x>")
    append_old_email(email_standin, question, day_count=9, mailbox_name="Sent")
    append_old_email(email_standin, build_raw_email("Answer", In_Reply_To="<one@x>"), day_count=8)
    api.post("/mailbox/backfill", {"dayCount": 30})
    assert (list_messages(api, field="body"), count_unread(api)) == (["Question", "Answer"], 0)
    assert api.get("/mailbox").json()["isBackfilling"] is False


def test_email_is_stored_while_the_subscription_is_inactive(api, organization, email_standin):
    organization.subscription_status = "inactive"
    organization.save()
    receive_emails(email_standin, build_raw_email())
    assert count_unread(api) == 1


def test_refused_sign_in_is_reported(api, email_standin):
    email_standin.fail_next("refused")
    run_polling()
    assert api.get("/mailbox").json()["error"] == "Provider refused: check key in Settings"
