from datetime import UTC, datetime

import pytest
import time_machine

from onefold.core.actors import Role
from onefold.core.models import Event
from onefold.deals.tests.factories import DealFactory
from onefold.tasks.tests.factories import TaskFactory
from tests.support import create_member, get_results, sign_in


@pytest.fixture
def educator(organization):
    return create_member(Role.EDUCATOR)


@pytest.mark.parametrize(
    ("time_zone", "expected_group"),
    [("UTC", "today"), ("America/New_York", "overdue"), ("Pacific/Auckland", "overdue")],
)
@time_machine.travel(datetime(2027, 1, 11, 12, tzinfo=UTC))
def test_due_group_follows_the_users_time_zone(owner, time_zone, expected_group):
    TaskFactory(due_at=datetime(2027, 1, 11, 2, tzinfo=UTC))
    client = sign_in(owner)
    response = client.get("/tasks", {"due": expected_group}, headers={"X-Time-Zone": time_zone})
    assert len(response.json()["results"]) == 1


def test_task_without_a_due_date_is_upcoming(api):
    TaskFactory(title="Someday")
    assert get_results(api, "/tasks", {"due": "upcoming"}, "title") == ["Someday"]


def test_assignee_defaults_to_the_caller(api, owner):
    assert api.post("/tasks", {"title": "Call"}).json()["assigneeId"] == str(owner.user_id)


def test_task_takes_its_deals_contact(api):
    deal = DealFactory()
    task = api.post("/tasks", {"title": "Call", "dealId": str(deal.id)}).json()
    assert task["contactId"] == str(deal.contact_id)


def test_completion_time_is_set_and_cleared(api):
    url = f"/tasks/{TaskFactory().id}"
    assert api.patch(url, {"done": True}).json()["completedAt"] is not None
    assert api.patch(url, {"done": False}).json()["completedAt"] is None


def test_educator_lists_only_their_own_tasks(educator):
    TaskFactory()
    TaskFactory(title="Mine", assignee=educator.user)
    assert get_results(sign_in(educator), "/tasks", field="title") == ["Mine"]


def test_educator_cannot_link_a_deal(educator):
    body = {"title": "Call", "dealId": str(DealFactory().id)}
    assert sign_in(educator).post("/tasks", body).status_code == 400


def test_update_event_names_fields_in_camel_case(api):
    api.patch(f"/tasks/{TaskFactory().id}", {"dueAt": "2027-03-01T09:00:00Z"})
    assert "dueAt" in Event.objects.get(type="task.updated").data["fields"]
