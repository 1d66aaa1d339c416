from datetime import timedelta

from django.utils import timezone

from dev.demo._organizations import Demo
from onefold.contacts.models import Contact
from onefold.forms.models import Form
from onefold.workflows.engine import build_result
from onefold.workflows.models import RunStatus, StepStatus, Workflow
from onefold.workflows.recipes import build_step, list_recipes
from onefold.workflows.runs import build_run
from onefold.workflows.services import create_workflow

# Last, so that the other modules' demo events start no run.
LOAD_ORDER = 99

ENABLED_BY_RECIPE = {
    "paid_enrollment": False,
    "meeting_reminder": False,
    "overdue_invoice": True,
    "hot_lead": True,
}
FOLLOW_UP_STEPS = [
    build_step("condition", field="contact.score", operator="gte", value="40"),
    build_step("send_sms", body="Hi {{firstName|there}}, thanks for your enquiry."),
    build_step("wait", amount=2, unit="days", stopOnReply=True),
    build_step("create_task", title="Call {{firstName}}", dueAt="+1d"),
]
MET = (StepStatus.OK, "The condition is met.")
SENT = (StepStatus.OK, "Hi there, thanks for your enquiry.")
# Hours ago, status, results.
RUNS = [
    (2, RunStatus.WAITING, [MET, SENT, (StepStatus.WAITING, "")]),
    (30, RunStatus.FAILED, [MET, (StepStatus.FAILED, "Add an SMS provider in Settings.")]),
    (75, RunStatus.OK, [MET, SENT, (StepStatus.OK, ""), (StepStatus.OK, "Call back")]),
]


def create_runs(workflow: Workflow) -> None:
    contacts = Contact.objects.order_by("-score", "sort_name")
    for contact, (hour_count, status, outcomes) in zip(contacts, RUNS, strict=False):
        started_at = timezone.now() - timedelta(hours=hour_count)
        run = build_run(workflow, str(contact.id), contact=contact, status=status)
        run.created_at = started_at
        run.results = [build_result(*each) | {"at": started_at.isoformat()} for each in outcomes]
        run.due_at = started_at + timedelta(days=2) if status == RunStatus.WAITING else None
        run.save()


def load_data(demo: Demo) -> None:
    for recipe in list_recipes():
        if recipe["key"] in ENABLED_BY_RECIPE:
            values = {name: recipe[name] for name in ("name", "trigger", "steps")}
            create_workflow(demo.owner, {**values, "enabled": ENABLED_BY_RECIPE[recipe["key"]]})
    form = Form.objects.get(name="Buyer enquiry")
    trigger = {"type": "form.submitted", "params": {"formId": str(form.id)}}
    values = {"name": "New lead follow-up", "trigger": trigger, "steps": FOLLOW_UP_STEPS}
    create_runs(create_workflow(demo.owner, {**values, "enabled": True}))
