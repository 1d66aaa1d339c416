import pytest

from onefold.core.actors import Role
from onefold.inbox import filters
from onefold.inbox.tests.factories import ThreadFactory
from onefold.inbox.tests.support import count_unread, post_message
from tests.support import create_member, get_results, sign_in


@pytest.fixture
def thread_id(api, leo, sms_standin, ana):
    sms_standin.post_inbound(ana.phone, "¿Podemos ver el jardín?")
    return get_results(api, "/threads", field="id")[0]


def test_unread_state_is_per_member(api, leo, thread_id):
    api.post(f"/threads/{thread_id}/read")
    assert (count_unread(api), count_unread(sign_in(leo))) == (0, 1)
    assert api.get(f"/threads/{thread_id}").json()["unreadBy"] == [str(leo.user_id)]


def test_thread_can_be_marked_unread_again(api, thread_id):
    api.post(f"/threads/{thread_id}/read")
    api.post(f"/threads/{thread_id}/unread")
    assert get_results(api, "/threads", {"unread": True}, "id") == [thread_id]


def test_reading_works_while_the_subscription_is_inactive(api, organization, thread_id):
    organization.subscription_status = "inactive"
    organization.save()
    assert api.post(f"/threads/{thread_id}/read").status_code == 204


@pytest.mark.parametrize(("query", "match_count"), [("alvarez", 1), ("JARDIN ver", 1), ("roof", 0)])
@pytest.mark.parametrize("common_match_count", [1, filters.COMMON_MATCH_COUNT])
def test_search_matches_the_contact_and_the_text(
    api, thread_id, monkeypatch, query, match_count, common_match_count
):
    monkeypatch.setattr(filters, "COMMON_MATCH_COUNT", common_match_count)
    ThreadFactory()
    assert len(get_results(api, "/threads", {"search": query})) == match_count


@pytest.mark.parametrize(
    ("terms", "expected"), [(["jardin", "ver"], True), (["jardin", "roof"], False), (["%"], False)]
)
def test_term_is_common_when_the_latest_messages_match(thread_id, monkeypatch, terms, expected):
    monkeypatch.setattr(filters, "SAMPLE_SIZES", (1, 5))
    assert filters.is_common_in_latest_messages(terms) is expected


def test_channel_filter(api, thread_id):
    ThreadFactory(channel="email")
    assert get_results(api, "/threads", {"channel": "sms"}, "id") == [thread_id]


def test_closing_clears_unread_marks(api, leo, thread_id):
    api.patch(f"/threads/{thread_id}", {"status": "closed"})
    assert count_unread(sign_in(leo)) == 0


def test_inbound_message_reopens_a_closed_thread(api, sms_standin, ana, thread_id):
    api.patch(f"/threads/{thread_id}", {"status": "closed"})
    sms_standin.post_inbound(ana.phone, "One more thing")
    assert get_results(api, "/threads", {"status": "open"}, "preview") == ["One more thing"]


def test_assignment_notifies_the_assignee(api, leo, thread_id):
    api.patch(f"/threads/{thread_id}", {"assigneeId": str(leo.user_id)})
    assert get_results(sign_in(leo), "/notifications", field="recordId") == [thread_id]


def test_educator_cannot_be_assigned(api, thread_id):
    educator_id = str(create_member(Role.EDUCATOR).user_id)
    assert api.patch(f"/threads/{thread_id}", {"assigneeId": educator_id}).status_code == 400


def test_thread_of_a_deleted_contact_is_hidden(api, ana, thread_id):
    api.delete(f"/contacts/{ana.id}")
    assert (get_results(api, "/threads"), count_unread(api)) == ([], 0)


def test_deleting_a_thread_removes_its_excerpts_from_the_timeline(api, ana, thread_id):
    api.delete(f"/threads/{thread_id}")
    assert "jardín" not in api.get(f"/contacts/{ana.id}/timeline").content.decode()


def test_empty_message_is_refused(api, thread_id):
    assert list(post_message(api, thread_id, "  ").json()["fields"]) == ["body"]
