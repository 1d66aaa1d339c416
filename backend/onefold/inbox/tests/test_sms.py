import pytest

from dev.standins.sms import OPTED_OUT_NUMBER
from onefold.contacts.models import Contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.models import Event
from onefold.inbox.models import Message, Suppression
from onefold.inbox.tests.support import count_unread, list_messages, post_message, start_thread
from tests.support import get_results


def test_text_makes_a_round_trip(api, sms_standin, ana):
    thread_id = start_thread(api, ana, "sms", "Friday?")
    sms_standin.post_status(sms_standin.received[0], "delivered")
    sms_standin.post_inbound(ana.phone, "Yes")
    rows = [(row["body"], row["direction"], row["status"]) for row in list_messages(api, thread_id)]
    assert rows == [("Friday?", "out", "delivered"), ("Yes", "in", "delivered")]


def test_text_is_attached_to_a_number_that_was_typed_by_hand(api, sms_standin):
    contact = api.post("/contacts", {"firstName": "Ana", "phone": "(202) 555-0117"}).json()
    sms_standin.post_inbound("+12025550117", "Hi")
    assert get_results(api, "/threads", field="contactId") == [contact["id"]]


def test_reply_raises_the_score(sms_standin, ana):
    sms_standin.post_inbound(ana.phone, "Hi")
    assert Contact.objects.get().score == ana.score + 25


def test_reply_is_on_the_timeline(api, sms_standin, ana):
    sms_standin.post_inbound(ana.phone, "Hi")
    assert "message.received" in get_results(api, f"/contacts/{ana.id}/timeline", field="type")


@pytest.mark.parametrize(
    ("sender", "contact_count"), [("+12025550199", 1), ("72345", 0), ("BANK", 0)]
)
def test_only_a_full_number_becomes_a_contact(api, sms_standin, sender, contact_count):
    sms_standin.post_inbound(sender, "One")
    sms_standin.post_inbound(sender, "Two")
    assert (len(list_messages(api)), Contact.objects.count()) == (2, contact_count)


def test_repeated_webhook_is_stored_once(sms_standin):
    for _ in range(2):
        sms_standin.post_inbound("+12025550117", "Hi", sid="SM1")
    assert Message.objects.count() == 1


def test_unsigned_webhook_is_refused(visitor, sms_standin):
    url = f"/public/sms-webhooks/{sms_standin.provider.id}"
    response = visitor.post(url, {"MessageSid": "SM1", "From": "+12025550117"}, format="multipart")
    assert (response.status_code, Message.objects.count()) == (403, 0)


@pytest.mark.parametrize(
    ("reports", "expected"),
    [
        (["delivered", "sent"], "delivered"),
        (["undelivered", "sent"], "failed"),
        (["sending"], "sent"),
    ],
)
def test_status_only_advances(api, sms_standin, ana, reports, expected):
    start_thread(api, ana, "sms")
    for status in reports:
        sms_standin.post_status(sms_standin.received[0], status)
    assert list_messages(api, field="status") == [expected]


def test_stop_blocks_texts_until_start(api, sms_standin, ana):
    thread_id = start_thread(api, ana, "sms")
    sms_standin.post_inbound(ana.phone, " stop ")
    assert Contact.objects.get().sms_subscribed is False
    assert post_message(api, thread_id).json()["code"] == "message_refused"
    sms_standin.post_inbound(ana.phone, "START")
    assert post_message(api, thread_id).status_code == 201


def test_stop_is_not_a_reply(sms_standin, ana):
    sms_standin.post_inbound(ana.phone, "STOP")
    assert Contact.objects.get().score == ana.score
    assert not Event.objects.filter(type="message.received").exists()


def test_sentence_with_the_word_stop_is_an_ordinary_text(sms_standin, ana):
    sms_standin.post_inbound(ana.phone, "Stop by at five")
    assert not Suppression.objects.exists()


def test_staff_cannot_undo_a_stop(api, sms_standin, ana):
    sms_standin.post_inbound(ana.phone, "STOP")
    assert api.delete(f"/suppressions/{Suppression.objects.get().id}").status_code == 409


def test_opt_out_known_only_to_the_provider_is_recorded(api, sms_standin):
    start_thread(api, ContactFactory(phone=OPTED_OUT_NUMBER), "sms")
    assert list_messages(api, field="failureCode") == ["stopped"]
    assert Suppression.objects.get().address == OPTED_OUT_NUMBER


def test_text_over_480_characters_is_refused(api, sms_standin, ana):
    response = post_message(api, start_thread(api, ana, "sms"), "a" * 481)
    assert "480" in response.json()["fields"]["body"][0]


def test_answer_follows_a_channel_switch(api, email_standin, sms_standin, ana):
    thread_id = start_thread(api, ana, "email")
    post_message(api, thread_id, channel="sms")
    sms_standin.post_inbound(ana.phone, "Got it")
    assert list_messages(api, field="channel") == ["email", "sms", "sms"]


def test_text_is_stored_while_the_subscription_is_inactive(api, organization, sms_standin):
    organization.subscription_status = "inactive"
    organization.save()
    sms_standin.post_inbound("+12025550117", "Hi")
    assert count_unread(api) == 1
