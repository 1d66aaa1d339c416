from itertools import count

import pytest
from django.db import connection
from django.utils import timezone

from onefold.contacts.tests.factories import ContactFactory
from onefold.core.models import Event
from onefold.inbox.delivery import claim_due_message
from onefold.inbox.models import Message, Thread
from onefold.inbox.sending import MessageContent, build_message, store_batch
from onefold.inbox.statuses import save_batch_outcomes
from onefold.inbox.tests.support import build_raw_email, count_unread, list_messages, receive_emails
from onefold.inbox.threads import add_message
from onefold.inbox.transports import open_transport


def send_batch(actor, channel, *contacts):
    content = MessageContent(channel, "Open house", "News", "<p>Open house</p>", "marketing")
    messages = [build_message(actor, contact, content) for contact in contacts]
    store_batch(messages)
    with open_transport(channel) as transport:
        for message in messages:
            if message.status == "queued":
                transport.send(message)
    save_batch_outcomes(messages)
    return messages


def limit_query_count(max_count):
    """Return an execute wrapper that fails an endless loop of queries."""
    indexes = count()

    def execute_query(execute, *args):
        assert next(indexes) < max_count
        return execute(*args)

    return execute_query


def test_batch_creates_no_thread(actor, email_standin, ana):
    send_batch(actor, "email", ana)
    assert (Message.objects.get().status, Thread.objects.count()) == ("sent", 0)


def test_opt_out_of_a_duplicate_contact_blocks_marketing(actor, email_standin, ana):
    ContactFactory(email=ana.email, email_subscribed=False)
    [message] = send_batch(actor, "email", ana)
    assert (message.failure_code, len(email_standin.received)) == ("unsubscribed", 0)


def test_email_reply_pulls_the_campaign_into_a_thread(api, actor, email_standin, ana):
    [message] = send_batch(actor, "email", ana)
    receive_emails(email_standin, build_raw_email("When?", In_Reply_To=message.provider_id))
    assert list_messages(api, field="body") == ["Open house", "When?"]


def test_out_of_office_answer_to_a_campaign_needs_no_attention(api, actor, email_standin, ana):
    [message] = send_batch(actor, "email", ana)
    answer = build_raw_email(In_Reply_To=message.provider_id, Auto_Submitted="auto-replied")
    receive_emails(email_standin, answer)
    assert (Thread.objects.get().status, count_unread(api)) == ("closed", 0)


def test_sms_reply_pulls_the_campaign_into_a_thread(api, actor, sms_standin, ana):
    send_batch(actor, "sms", ana)
    sms_standin.post_inbound(ana.phone, "When?")
    assert list_messages(api, field="body") == ["Open house", "When?"]


def test_delivery_status_becomes_an_event(actor, sms_standin, ana):
    [message] = send_batch(actor, "sms", ana)
    sms_standin.post_status(sms_standin.received[0], "delivered")
    assert Event.objects.get(type="message.delivered").record_id == message.id


def test_adding_a_campaign_message_to_a_thread_keeps_its_newer_status(actor, sms_standin, ana):
    send_batch(actor, "sms", ana)
    stale_message = Message.objects.get()
    sms_standin.post_status(sms_standin.received[0], "delivered")
    thread = Thread.objects.create(channel="sms", contact=ana)
    add_message(thread, stale_message)
    assert Message.objects.values_list("status", "thread").get() == ("delivered", thread.id)


@pytest.mark.parametrize("status", ["delivered", "failed"])
def test_expired_claim_with_a_final_status_is_released(actor, sms_standin, ana, status):
    send_batch(actor, "sms", ana)
    Message.objects.update(status=status, is_sending=True, due_at=timezone.now())
    with connection.execute_wrapper(limit_query_count(20)):
        assert claim_due_message("sms") is None
    message = Message.objects.get()
    assert (message.status, message.is_sending, message.due_at) == (status, False, None)
