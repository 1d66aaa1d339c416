from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest
import time_machine

from onefold.deals.tests.factories import DealFactory
from onefold.tasks.models import Task
from tests.support import sign_in

NEW_YORK = ZoneInfo("America/New_York")


@pytest.fixture
def api(owner):
    with time_machine.travel(datetime(2027, 1, 11, 20, tzinfo=UTC)):
        yield sign_in(owner)


def create_task(api, due_at="2027-01-12T09:00", recurrence="weekly", **values):
    body = {"title": "Call", "dueAt": due_at, "recurrence": recurrence, **values}
    return api.post("/tasks", body, headers={"X-Time-Zone": NEW_YORK.key}).json()


def complete_open_task(api):
    """Complete the only open task from another time zone, and return its successor's due time."""
    url = f"/tasks/{Task.objects.get(done=False).id}"
    api.patch(url, {"done": True}, headers={"X-Time-Zone": "Asia/Tokyo"})
    return f"{Task.objects.get(done=False).due_at.astimezone(NEW_YORK):%Y-%m-%dT%H:%M}"


@pytest.mark.parametrize(
    ("recurrence", "interval", "due_times"),
    [
        ("daily", 3, ["2027-01-12T09:00", "2027-01-15T09:00", "2027-01-18T09:00"]),
        ("weekly", 2, ["2027-03-08T09:00", "2027-03-22T09:00"]),
        ("daily", 1, ["2027-03-13T02:30", "2027-03-14T03:30", "2027-03-15T02:30"]),
        ("daily", 1, ["2027-11-06T01:30", "2027-11-07T01:30", "2027-11-08T01:30"]),
        ("monthly", 1, ["2027-01-31T23:00", "2027-02-28T23:00", "2027-03-31T23:00"]),
        ("yearly", 2, ["2028-02-29T09:00", "2030-02-28T09:00", "2032-02-29T09:00"]),
    ],
    ids=["interval", "offset change", "skipped hour", "repeated hour", "month end", "leap day"],
)
def test_series_keeps_its_local_day_and_time(api, recurrence, interval, due_times):
    create_task(api, due_times[0], recurrence, recurrenceInterval=interval)
    assert [complete_open_task(api) for _ in due_times[1:]] == due_times[1:]


def test_successor_of_an_overdue_task_is_not_before_today(api):
    create_task(api, "2027-01-02T09:00", "daily")
    assert complete_open_task(api) == "2027-01-11T09:00"


def test_changing_the_due_time_restarts_the_series(api):
    api.patch(f"/tasks/{create_task(api)['id']}", {"dueAt": "2027-01-14T15:00:00Z"})
    assert complete_open_task(api) == "2027-01-21T10:00"


def test_successor_copies_the_task(api):
    task = create_task(api, dealId=str(DealFactory().id), description="Ask about the survey")
    complete_open_task(api)
    [successor] = api.get("/tasks", {"done": False}).json()["results"]
    names = ("title", "description", "dealId", "contactId", "assigneeId", "recurrence")
    assert [successor[name] for name in names] == [task[name] for name in names]


@pytest.mark.parametrize("done_values", [[True, True], [True, False, True]], ids=str)
def test_completing_again_creates_no_second_successor(api, done_values):
    task = create_task(api)
    for done in done_values:
        api.patch(f"/tasks/{task['id']}", {"done": done})
    assert Task.objects.count() == 2


def test_deleted_successor_is_not_created_again(api):
    url = f"/tasks/{create_task(api)['id']}"
    complete_open_task(api)
    api.delete(f"/tasks/{Task.objects.get(done=False).id}")
    for done in (False, True):
        api.patch(url, {"done": done})
    assert Task.objects.count() == 1


def test_task_created_as_done_has_a_successor(api):
    create_task(api, done=True)
    assert Task.objects.filter(done=False).count() == 1


def test_task_that_stopped_recurring_has_no_successor(api):
    api.patch(f"/tasks/{create_task(api)['id']}", {"recurrence": "none", "done": True})
    assert Task.objects.count() == 1


@pytest.mark.parametrize(
    "body",
    [
        {"dueAt": None},
        {"dueAt": "9999-01-01T00:00:00Z"},
        {"recurrenceInterval": 0},
        {"recurrence": "hourly"},
    ],
    ids=str,
)
def test_invalid_schedule_is_refused(api, body):
    assert list(api.patch(f"/tasks/{create_task(api)['id']}", body).json()["fields"]) == list(body)
