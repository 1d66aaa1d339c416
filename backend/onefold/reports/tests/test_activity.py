import pytest
from django.utils import timezone

from onefold.accounts.models import MemberStatus
from onefold.contacts.tests.factories import ContactFactory, NoteFactory
from onefold.core.actors import Role
from onefold.deals.tests.factories import DealFactory
from onefold.inbox.tests.factories import CallFactory, MessageFactory
from onefold.reports.activity import ActivityKind
from onefold.scheduling.tests.factories import MeetingFactory
from onefold.tasks.tests.factories import TaskFactory
from tests.support import create_member, get_results


def create_message(user, **values):
    MessageFactory(**{"author": user, "direction": "out", "contact": ContactFactory(), **values})


def create_one_of_each_kind(user):
    TaskFactory(assignee=user, done=True, completed_at=timezone.now())
    CallFactory(author=user)
    MeetingFactory(host_id=user and user.id, start_at=timezone.now())
    create_message(user)
    NoteFactory(author=user)
    DealFactory(owner=user)


def test_each_kind_is_counted_for_its_member(api, owner):
    create_one_of_each_kind(owner.user)
    [member] = api.get("/reports/activity").json()["members"]
    assert member["counts"] == dict.fromkeys(ActivityKind.values, 1)


@pytest.mark.parametrize(
    "values",
    [
        {"is_automated": True},
        {"is_note": True},
        {"direction": "in"},
        {"status": "failed"},
        {"contact": None},
    ],
    ids=str,
)
def test_only_messages_sent_to_a_contact_count(api, owner, values):
    create_message(owner.user, **values)
    assert api.get("/reports/activity").json()["totals"]["messages"] == 0


def test_cancelled_meeting_does_not_count(api):
    MeetingFactory(start_at=timezone.now(), status="cancelled")
    assert api.get("/reports/activity").json()["totals"]["meetings"] == 0


def test_activity_figures_equal_their_lists(api, owner):
    former_member = create_member(Role.MEMBER, status=MemberStatus.REMOVED)
    for user in (owner.user, owner.user, former_member.user, None):
        create_one_of_each_kind(user)
    report = api.get("/reports/activity").json()
    figures = [(member["counts"], {"userId": member["userId"]}) for member in report["members"]]
    for counts, query in [(report["totals"], {}), *figures]:
        for kind, count in counts.items():
            records = get_results(api, "/reports/activity/records", {"kind": kind, **query})
            assert len(records) == count > 0


def test_records_continue_on_the_next_page(api, owner):
    oldest, _newest = NoteFactory.create_batch(2, author=owner.user)
    query = {"kind": "notes", "limit": 1}
    query["cursor"] = api.get("/reports/activity/records", query).json()["nextCursor"]
    assert get_results(api, "/reports/activity/records", query, "id") == [str(oldest.id)]
