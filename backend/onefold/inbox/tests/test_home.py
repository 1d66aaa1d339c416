from django.db import connection
from django.test.utils import CaptureQueriesContext

from onefold.administration.tests.test_api_keys import create_key_client
from onefold.core.actors import Role
from onefold.inbox.tests.support import post_message
from onefold.inbox.tests.test_chat import create_channel, open_direct_thread
from tests.support import create_member, get_results, sign_in


def send_direct_message(recipient):
    sender = sign_in(create_member(Role.MEMBER))
    thread_id = open_direct_thread(sender, recipient)
    post_message(sender, thread_id)
    return thread_id


def list_home_thread_ids(client):
    return [thread["id"] for thread in client.get("/home").json()["unreadThreads"]]


def test_home_has_the_unread_count(api, owner):
    send_direct_message(owner)
    assert api.get("/home").json()["unreadThreadCount"] == 1


def test_home_lists_the_three_latest_unread_threads(api, owner):
    *unread_ids, read_id = [send_direct_message(owner) for _ in range(5)]
    api.post(f"/threads/{read_id}/read")
    assert list_home_thread_ids(api) == unread_ids[:0:-1]


def test_home_row_equals_the_inbox_row(api, owner):
    send_direct_message(owner)
    assert api.get("/home").json()["unreadThreads"] == get_results(api, "/threads")


def test_home_lists_a_direct_message_for_its_participants_only(api, owner, leo):
    owner_thread_id, leo_thread_id = send_direct_message(owner), send_direct_message(leo)
    assert list_home_thread_ids(api) == [owner_thread_id]
    assert list_home_thread_ids(sign_in(leo)) == [leo_thread_id]


def test_home_hides_a_direct_message_from_a_participants_api_key(api, owner):
    thread_id = create_channel(api).json()["id"]
    api.post(f"/threads/{thread_id}/unread")
    send_direct_message(owner)
    assert list_home_thread_ids(create_key_client(api)) == [thread_id]


def test_home_only_counts_when_no_thread_is_unread(api):
    with CaptureQueriesContext(connection) as queries:
        assert list_home_thread_ids(api) == []
    assert sum("inbox_unreadmark" in query["sql"] for query in queries) == 1
