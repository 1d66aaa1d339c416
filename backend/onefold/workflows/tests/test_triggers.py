from datetime import UTC, datetime, timedelta
from urllib.parse import urlsplit

import pytest
import time_machine
from django.test import TestCase
from django.utils import timezone

from onefold.campaigns.tests.factories import RecipientFactory
from onefold.contacts.models import Contact
from onefold.contacts.services import create_contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import Actor
from onefold.core.models import Event
from onefold.deals.models import Stage
from onefold.finance.models import Invoice
from onefold.forms.tests.factories import FormFactory
from onefold.tasks.tests.factories import TaskFactory
from onefold.webhooks.event_types import VERBS_BY_SUBJECT
from onefold.workflows.recipes import build_step, list_recipes
from onefold.workflows.tasks import sweep_timed_triggers
from onefold.workflows.tests.support import (
    CREATE_TASK,
    enable_workflow,
    list_runs,
    list_task_titles,
    post_contact,
    post_record,
    run_sweep,
)
from onefold.workflows.triggers import TRIGGERS


def scan_after(**duration):
    with time_machine.travel(timezone.now() + timedelta(**duration)):
        run_sweep(sweep_timed_triggers)


def get_hook_path(workflow):
    return urlsplit(workflow["webhookUrl"]).path


def test_event_without_a_matching_workflow_is_never_pending(api, actor):
    enable_workflow(api, "deal.won", CREATE_TASK)
    actor.organization.refresh_from_db()
    create_contact(actor, {"first_name": "Ana", "email": "ana@example.com"})
    events = Event.objects.filter(resource="contacts")
    assert list(events.values_list("type", "is_pending")) == [("contact.created", False)]


def test_form_trigger_matches_its_form_and_provides_the_answers(api, visitor):
    forms = FormFactory.create_batch(2)
    step = build_step("create_task", title="{{data.name}}")
    enable_workflow(api, "form.submitted", step, formId=str(forms[1].id))
    for form, name in zip(forms, ["Ana", "Leo"], strict=True):
        values = {"name": name, "email": f"{name}@example.com"}
        visitor.post(f"/public/forms/{form.id}/submissions", {"values": values})
    assert list_task_titles() == ["Leo"]


@pytest.mark.parametrize(("includes_imports", "expected_count"), [(False, 0), (True, 1)])
def test_import_needs_an_opt_in(api, organization, includes_imports, expected_count):
    enable_workflow(api, "contact.created", CREATE_TASK, includesImports=includes_imports)
    organization.refresh_from_db()
    with TestCase.captureOnCommitCallbacks(execute=True):
        create_contact(Actor(organization, source="import"), {"first_name": "Ana"})
    assert len(list_task_titles()) == expected_count


def test_changed_trigger_matches_its_field(api):
    workflow = enable_workflow(api, "contact.updated", CREATE_TASK, field="company")
    contact = post_contact(api)
    for values in ({"lastName": "Ruiz"}, {"company": "Acme"}):
        api.patch(f"/contacts/{contact['id']}", values)
    assert len(list_runs(api, workflow)) == 1


def test_score_trigger_fires_only_on_the_crossing(api):
    workflow = enable_workflow(api, "contact.score_changed", CREATE_TASK, score=30)
    contact = post_contact(api, email="ana@example.com")
    assert list_runs(api, workflow) == []
    post_record(api, "/deals", title="Flat", contactId=contact["id"])
    api.patch(f"/contacts/{contact['id']}", {"phone": "+12025550100"})
    assert list_runs(api, workflow, "contactName") == ["Ana"]


def test_moved_trigger_matches_its_stage(api):
    stages = Stage.objects.filter(kind="open").order_by("order")
    workflow = enable_workflow(api, "deal.moved", CREATE_TASK, stageId=str(stages[2].id))
    deal = post_record(api, "/deals", title="Flat")
    for stage in stages[1:3]:
        api.patch(f"/deals/{deal['id']}", {"stageId": stage.id})
    assert len(list_runs(api, workflow)) == 1


def test_every_trigger_listens_to_a_known_event_type():
    pairs = [name.split(".") for trigger in TRIGGERS.values() for name in trigger.event_types]
    assert [pair for pair in pairs if pair[1] not in VERBS_BY_SUBJECT[pair[0]].split()] == []


def test_won_deal_recipe_drafts_the_invoice_and_invites_the_client(api):
    [recipe] = [each for each in list_recipes() if each["key"] == "deal_won"]
    workflow = enable_workflow(api, "deal.won", *recipe["steps"])
    contact = post_contact(api, email="ana@example.com")
    deal = post_record(api, "/deals", title="Flat", value="100.00", contactId=contact["id"])
    api.patch(f"/deals/{deal['id']}", {"status": "won"})
    assert (list_runs(api, workflow, "status"), Invoice.objects.get().total) == (["ok"], 100)


def test_paid_trigger_provides_the_invoice(api):
    enable_workflow(api, "invoice.paid", build_step("create_task", title="{{invoiceTotal}}"))
    steps = build_step("create_invoice", amount="50"), build_step("record_payment")
    enable_workflow(api, "contact.created", *steps)
    post_contact(api)
    assert list_task_titles() == ["$50.00"]


def test_overdue_task_starts_one_run(api):
    workflow = enable_workflow(api, "task.overdue", CREATE_TASK)
    for is_done in (False, True):
        TaskFactory(due_at=timezone.now() + timedelta(minutes=30), done=is_done)
    for minute_count in (29, 31, 32):
        scan_after(minutes=minute_count)
    assert len(list_runs(api, workflow)) == 1


def test_overdue_task_does_not_restart_the_workflow_that_created_it(api):
    workflow = enable_workflow(
        api, "task.overdue", build_step("create_task", title="Escalate", dueAt="+1h")
    )
    TaskFactory(due_at=timezone.now() + timedelta(minutes=30))
    for minute_count in (31, 92):
        scan_after(minutes=minute_count)
    assert len(list_runs(api, workflow)) == 1


def test_meeting_trigger_fires_at_its_lead_time(api):
    workflow = enable_workflow(api, "meeting.starting", CREATE_TASK, minutesBefore=60)
    post_record(api, "/meetings", title="Viewing", startAt=timezone.now() + timedelta(hours=2))
    scan_after(minutes=59)
    assert list_runs(api, workflow) == []
    scan_after(minutes=61)
    assert len(list_runs(api, workflow)) == 1


def test_campaign_click_starts_one_run(api):
    workflow = enable_workflow(api, "campaign.clicked", CREATE_TASK)
    RecipientFactory(clicked_at=timezone.now())
    for second_count in (1, 60, 120):
        scan_after(seconds=second_count)
    assert len(list_runs(api, workflow)) == 1


def test_monthly_schedule_uses_local_time_and_the_last_day_of_a_short_month(api, organization):
    organization.time_zone = "America/New_York"
    organization.save()
    ContactFactory(first_name="Leo")
    post_contact(api, tags=["VIP"])
    params = {"frequency": "monthly", "day": 31, "time": "09:00", "tag": "vip"}
    enable_workflow(api, "schedule", CREATE_TASK, **params)
    titles = []
    for hour in (13, 14, 15):
        with time_machine.travel(datetime(2099, 2, 28, hour, 1, tzinfo=UTC)):
            run_sweep(sweep_timed_triggers)
        titles.append(list_task_titles())
    assert titles == [[], ["Call Ana"], ["Call Ana"]]


def test_webhook_creates_the_contact_and_provides_its_body(api, visitor):
    step = build_step("create_task", title="{{firstName}} bought {{data.item}}")
    path = get_hook_path(enable_workflow(api, "webhook", step))
    response = visitor.post(path, {"firstName": "Ana", "email": "ANA@example.com", "item": 7})
    assert (response.status_code, list_task_titles()) == (202, ["Ana bought 7"])
    assert Contact.objects.get().email == "ana@example.com"


def test_repeated_webhook_with_one_idempotency_key_starts_one_run(api, visitor):
    path = get_hook_path(enable_workflow(api, "webhook", CREATE_TASK))
    first, second = (visitor.post(path, {}, HTTP_IDEMPOTENCY_KEY="a").json() for _ in range(2))
    assert (first, list_task_titles()) == (second, ["Call them"])


@pytest.mark.parametrize("body", [[1], {"email": "not an address"}])
def test_webhook_rejects_an_invalid_body(api, visitor, body):
    path = get_hook_path(enable_workflow(api, "webhook", CREATE_TASK))
    assert (visitor.post(path, body).status_code, list_task_titles()) == (400, [])


def test_replaced_webhook_url_stops_working(api, visitor):
    workflow = enable_workflow(api, "webhook", CREATE_TASK)
    api.post(f"/workflows/{workflow['id']}/replace-url")
    assert visitor.post(get_hook_path(workflow), {}).status_code == 404


def test_missing_merge_value_keeps_the_contacts_field(api, visitor):
    contact = ContactFactory(email="ana@example.com", company="Acme")
    step = build_step("update_contact", values={"company": "{{data.firm}}", "jobTitle": "Buyer"})
    visitor.post(get_hook_path(enable_workflow(api, "webhook", step)), {"email": contact.email})
    contact.refresh_from_db()
    assert (contact.company, contact.job_title) == ("Acme", "Buyer")


def test_update_with_only_missing_merge_values_is_skipped(api, visitor):
    step = build_step("update_contact", values={"company": "{{data.firm}}"})
    workflow = enable_workflow(api, "webhook", step)
    visitor.post(get_hook_path(workflow), {"email": "ana@example.com"})
    assert list_runs(api, workflow)[0]["steps"][0]["status"] == "skipped"
