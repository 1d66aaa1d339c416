import json

import pytest

from onefold.administration.tests.test_api_keys import create_key_client
from onefold.core.actors import Actor, Role
from onefold.inbox.chat import get_or_create_portal_thread, post_chat_message
from onefold.inbox.tests.factories import ThreadFactory
from onefold.inbox.tests.support import count_unread, list_messages, post_message
from tests.support import create_member, get_results, sign_in


def create_channel(api, name="sales"):
    return api.post("/threads", {"channel": "chat", "subject": name})


def open_direct_thread(api, *members):
    body = {"channel": "chat", "participantIds": [str(member.user_id) for member in members]}
    return api.post("/threads", body).json()["id"]


def list_audience(published_events):
    return {identity for event in published_events for identity in event["audience"]}


def test_channel_message_is_unread_for_everyone_but_its_author(api, leo):
    post_message(api, create_channel(api).json()["id"])
    assert (count_unread(api), count_unread(sign_in(leo))) == (0, 1)


def test_channel_names_are_unique(api):
    create_channel(api)
    assert list(create_channel(api, "#Sales").json()["fields"]) == ["subject"]


def test_channel_cannot_send_email(api):
    assert post_message(api, create_channel(api).json()["id"], channel="email").status_code == 400


def test_same_members_share_one_direct_thread(api, owner, leo):
    thread_id = open_direct_thread(api, leo)
    assert open_direct_thread(sign_in(leo), owner) == thread_id
    assert open_direct_thread(api, leo, create_member(Role.ADMIN)) != thread_id


def test_direct_message_is_hidden_from_the_owner(api, leo):
    sender = sign_in(create_member(Role.MEMBER))
    thread_id = open_direct_thread(sender, leo)
    post_message(sender, thread_id, "secret plan")
    assert len(get_results(sign_in(leo), "/threads", {"search": "secret"})) == 1
    assert get_results(api, "/threads", {"search": "secret"}) == []
    assert api.get(f"/threads/{thread_id}/messages").status_code == 404


@pytest.mark.parametrize("path", ["/threads", "/notifications"])
def test_direct_message_is_hidden_from_a_participants_api_key(api, owner, leo, path):
    sender = sign_in(leo)
    post_message(sender, open_direct_thread(sender, owner), "secret plan")
    assert get_results(create_key_client(api), path) == []


def test_direct_message_is_published_to_its_participants_only(api, owner, leo, published_events):
    post_message(api, open_direct_thread(api, leo))
    assert list_audience(published_events) == {str(owner.user_id), str(leo.user_id)}


def test_message_is_published_with_its_thread(api, published_events):
    thread_id = create_channel(api).json()["id"]
    published_events.clear()
    message_id = post_message(api, thread_id).json()["id"]
    assert [json.loads(event["text"]) for event in published_events] == [
        {"type": "message.new", "threadId": thread_id, "messageId": message_id},
        {"type": "thread.updated", "threadId": thread_id},
    ]


def test_educator_lists_team_chat_only(api):
    ThreadFactory()
    channel_id = create_channel(api).json()["id"]
    assert get_results(sign_in(create_member(Role.EDUCATOR)), "/threads", field="id") == [
        channel_id
    ]


def test_educator_cannot_start_a_thread_with_a_contact(ana):
    body = {"channel": "sms", "contactId": str(ana.id)}
    assert sign_in(create_member(Role.EDUCATOR)).post("/threads", body).status_code == 403


@pytest.mark.parametrize(
    ("body", "notification_count"),
    [("@Leo Novak look", 1), ("Thanks, @leo!", 1), ("@Leonard", 0), ("mail x@leo.example", 0)],
)
def test_mention_notifies(api, leo, body, notification_count):
    post_message(api, create_channel(api).json()["id"], body)
    assert len(get_results(sign_in(leo), "/notifications")) == notification_count


def test_mention_in_a_direct_thread_does_not_reach_an_outsider(api, leo):
    post_message(api, open_direct_thread(api, create_member(Role.ADMIN)), "Ask @Leo")
    assert get_results(sign_in(leo), "/notifications") == []


def test_reading_a_thread_reads_its_mentions(api, leo):
    thread_id = ThreadFactory().id
    post_message(api, thread_id, "@Leo call her", isNote=True)
    sign_in(leo).post(f"/threads/{thread_id}/read")
    assert get_results(sign_in(leo), "/notifications", {"unread": True}) == []


def test_portal_clients_message_is_inbound(api, organization, ana):
    client = Actor(organization, role=Role.CLIENT, contact_id=ana.id)
    post_chat_message(client, get_or_create_portal_thread(ana), "Signed")
    assert (list_messages(api, field="direction"), count_unread(api)) == (["in"], 1)


@pytest.mark.parametrize("is_note", [False, True])
def test_portal_client_hears_of_messages_but_not_notes(api, ana, published_events, is_note):
    post_message(api, get_or_create_portal_thread(ana).id, isNote=is_note)
    assert (str(ana.id) in list_audience(published_events)) is not is_note
