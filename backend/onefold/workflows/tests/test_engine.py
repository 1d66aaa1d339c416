from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from onefold.contacts.models import Contact
from onefold.core.actors import Role
from onefold.core.models import Event
from onefold.core.tasks import sweep_pending_events
from onefold.deals.models import Deal
from onefold.inbox.tests.support import build_raw_email, receive_emails
from onefold.tasks.models import Task
from onefold.workflows import engine
from onefold.workflows.models import WorkflowRun
from onefold.workflows.recipes import build_step
from onefold.workflows.tests.support import (
    CREATE_TASK,
    WAIT_ONE_WEEK,
    enable_workflow,
    list_runs,
    list_task_titles,
    post_contact,
    post_record,
    run_sweep,
)
from tests.support import create_member, sign_in

SEND_EMAIL = build_step("send_email", subject="Hello", body="Hi {{firstName}}")


def sweep_after(**duration):
    with time_machine.travel(timezone.now() + timedelta(**duration)):
        run_sweep()


def test_run_performs_and_logs_each_step(api):
    workflow = enable_workflow(
        api, "contact.created", build_step("add_tag", tag="new"), CREATE_TASK
    )
    post_contact(api)
    [run] = list_runs(api, workflow)
    assert (run["status"], run["contactName"]) == ("ok", "Ana")
    assert [step["message"] for step in run["steps"]] == ["new", "Call Ana"]
    assert "Create a task: ok Call Ana" in run["log"]
    assert (Contact.objects.get().tags, list_task_titles()) == (["new"], ["Call Ana"])


def test_unmet_condition_ends_the_run(api):
    condition = build_step("condition", field="contact.score", operator="gte", value=20)
    workflow = enable_workflow(api, "contact.created", condition, CREATE_TASK)
    post_contact(api)
    assert [step["status"] for step in list_runs(api, workflow)[0]["steps"]] == [
        "stopped",
        "skipped",
    ]
    assert list_task_titles() == []


@pytest.mark.parametrize(("company", "expected"), [("ÁCME Ltd", "yes"), ("Other", "no")])
def test_branch_runs_one_side_and_continues(api, company, expected):
    branch = build_step("branch", field="contact.company", operator="contains", value="acme")
    sides = [build_step("create_task", side, title=side) for side in ("yes", "no")]
    enable_workflow(api, "contact.created", branch, *sides, CREATE_TASK)
    post_contact(api, company=company)
    assert list_task_titles() == [expected, "Call Ana"]


def test_later_step_uses_the_deal_that_an_earlier_step_created(api):
    steps = build_step("create_deal", title="{{fullName}}"), build_step("win_deal")
    enable_workflow(api, "contact.created", *steps)
    post_contact(api)
    assert list(Deal.objects.values_list("title", "status")) == [("Ana", "won")]


def test_relative_date_counts_from_the_step(api):
    enable_workflow(api, "contact.created", build_step("create_task", title="Call", dueAt="+2d"))
    post_contact(api)
    task = Task.objects.get()
    assert round((task.due_at - task.created_at) / timedelta(hours=1)) == 48


def test_wait_continues_once_from_the_database_alone(api):
    enable_workflow(api, "contact.created", WAIT_ONE_WEEK, CREATE_TASK)
    post_contact(api)
    sweep_after(days=6)
    assert list_task_titles() == []
    sweep_after(days=7)
    sweep_after(days=8)
    assert list_task_titles() == ["Call Ana"]


def test_run_keeps_its_snapshot_after_an_edit(api):
    workflow = enable_workflow(api, "contact.created", WAIT_ONE_WEEK, CREATE_TASK)
    post_contact(api)
    api.patch(f"/workflows/{workflow['id']}", {"steps": [build_step("add_tag", tag="new")]})
    sweep_after(days=7)
    assert list_task_titles() == ["Call Ana"]


def test_worker_crash_repeats_no_effect(api, organization, monkeypatch):
    enable_workflow(api, "contact.created", WAIT_ONE_WEEK, CREATE_TASK)
    post_contact(api)
    WorkflowRun.objects.update(due_at=timezone.now())

    def exit_process(run):
        raise SystemExit

    with monkeypatch.context() as patch:
        patch.setattr(WorkflowRun, "save", exit_process)
        with pytest.raises(SystemExit):
            engine.advance_batch(organization, 1)
    run_sweep()
    assert list_task_titles() == ["Call Ana"]


def test_event_dispatched_twice_starts_one_run(api):
    workflow = enable_workflow(api, "contact.created", CREATE_TASK)
    post_contact(api)
    Event.objects.filter(type="contact.created").update(is_pending=True)
    run_sweep(sweep_pending_events)
    assert len(list_runs(api, workflow)) == 1


def test_workflow_does_not_retrigger_itself(api):
    step = build_step("update_deal", values={"title": "{{dealTitle}}!"})
    workflow = enable_workflow(api, "deal.updated", step)
    deal = post_record(api, "/deals", title="Flat")
    api.patch(f"/deals/{deal['id']}", {"title": "House"})
    assert (len(list_runs(api, workflow)), Deal.objects.get().title) == (1, "House!")


def test_chain_stops_at_depth_five(api):
    workflows = [
        enable_workflow(api, "contact.tagged", build_step("add_tag", tag=f"t{n + 1}"), tag=f"t{n}")
        for n in range(6)
    ]
    contact = post_contact(api)
    api.patch(f"/contacts/{contact['id']}", {"tags": ["t0"]})
    assert Contact.objects.get().tags[-1] == "t5"
    [run] = list_runs(api, workflows[5])
    assert (run["status"], "5 workflows in a row" in run["log"]) == ("stopped", True)


def test_disabling_stops_waiting_runs(api):
    workflow = enable_workflow(api, "contact.created", WAIT_ONE_WEEK, CREATE_TASK)
    post_contact(api)
    for enabled in (False, True):
        api.patch(f"/workflows/{workflow['id']}", {"enabled": enabled})
    sweep_after(days=7)
    assert (list_runs(api, workflow, "status"), list_task_titles()) == (["stopped"], [])


def test_deleted_contact_stops_the_run(api):
    workflow = enable_workflow(api, "contact.created", WAIT_ONE_WEEK, CREATE_TASK)
    api.delete(f"/contacts/{post_contact(api)['id']}")
    sweep_after(days=7)
    assert list_runs(api, workflow, "stopReason") == ["The contact was deleted."]


def test_reply_stops_a_wait(api, email_standin):
    wait = build_step("wait", amount=2, stopOnReply=True)
    workflow = enable_workflow(api, "contact.created", wait, CREATE_TASK)
    post_contact(api, email="ana@example.com")
    receive_emails(email_standin, build_raw_email(From="ana@example.com"))
    assert list_runs(api, workflow, "stopReason") == ["The contact replied."]


@pytest.mark.parametrize(("header", "expected_count"), [("auto-replied", 0), ("no", 1)])
def test_only_a_persons_email_gets_an_automatic_answer(api, email_standin, header, expected_count):
    enable_workflow(api, "message.received", SEND_EMAIL)
    post_contact(api, email="ana@example.com")
    headers = {"From": "ana@example.com", "Auto_Submitted": header}
    receive_emails(email_standin, build_raw_email(**headers))
    assert len(email_standin.received) == expected_count


def test_send_to_an_unsubscribed_contact_is_skipped(api, email_standin):
    enable_workflow(api, "contact.created", SEND_EMAIL, CREATE_TASK)
    post_contact(api, email="ana@example.com", emailSubscribed=False)
    assert (list(email_standin.received), list_task_titles()) == ([], ["Call Ana"])


def test_retry_continues_from_the_failed_step(api, request):
    workflow = enable_workflow(api, "contact.created", CREATE_TASK, SEND_EMAIL)
    post_contact(api, email="ana@example.com")
    [run] = list_runs(api, workflow)
    assert (run["status"], "provider" in run["steps"][1]["message"]) == ("failed", True)
    email_standin = request.getfixturevalue("email_standin")
    api.post(f"/workflow-runs/{run['id']}/retry")
    assert list_runs(api, workflow, "status") == ["ok"]
    assert (len(email_standin.received), list_task_titles()) == (1, ["Call Ana"])


def test_run_fails_once_its_author_has_lost_access(api):
    member = create_member(Role.MEMBER)
    workflow = enable_workflow(sign_in(member), "contact.created", CREATE_TASK)
    api.patch(f"/members/{member.id}", {"role": "educator"})
    post_contact(api)
    assert (list_runs(api, workflow, "status"), list_task_titles()) == (["failed"], [])


def test_round_robin_alternates_between_members(api):
    user_ids = [str(create_member(Role.MEMBER).user_id) for _ in range(2)]
    enable_workflow(api, "contact.created", build_step("assign_round_robin", userIds=user_ids))
    contacts = [post_contact(api) for _ in range(3)]
    owner_ids = [api.get(f"/contacts/{each['id']}").json()["ownerId"] for each in contacts]
    assert owner_ids == [*user_ids, user_ids[0]]


def test_runs_past_the_organizations_rate_wait_for_the_next_minute(api, monkeypatch):
    monkeypatch.setattr(engine, "MAX_RUNS_PER_MINUTE", 1)
    workflow = enable_workflow(api, "contact.created", CREATE_TASK)
    post_contact(api)
    post_contact(api)
    assert list_runs(api, workflow, "status") == ["queued", "ok"]
    sweep_after(seconds=61)
    assert list_runs(api, workflow, "status") == ["ok", "ok"]
