from django.utils import timezone
from rest_framework.exceptions import ValidationError

from onefold.core.events import get_cause_ids, subscribe_on_request
from onefold.core.models import Event, SubscriptionStatus
from onefold.core.serializers import Row
from onefold.forms.models import Submission
from onefold.workflows.engine import wake_worker
from onefold.workflows.models import RECORD_MODELS, Workflow, WorkflowRun
from onefold.workflows.options import parse_options
from onefold.workflows.runs import build_run, convert_to_data, find_record_ids, queue_runs
from onefold.workflows.triggers import TRIGGERS


def is_triggered(workflow: Workflow, event: Event) -> bool:
    params = workflow.trigger["params"]
    if event.source == "import" and params.get("includesImports") is not True:
        return False
    if str(workflow.id) in get_cause_ids(event):
        return False
    trigger = TRIGGERS[workflow.trigger["type"]]
    try:
        return trigger.matches(event, parse_options(trigger.options, params))
    except ValidationError:
        # The form, stage or course that the trigger names has been deleted.
        return False


def load_event_data(event: Event) -> Row:
    if event.type == "form.submitted":
        submissions = Submission.objects.filter(id=event.data["submissionId"])
        return submissions.values_list("values", flat=True).first() or {}
    if event.type == "message.received":
        return {"subject": event.data.get("subject"), "text": event.data.get("excerpt")}
    return {"name": event.data.get("name") or event.data.get("title")}


def load_run_values(event: Event) -> Row | None:
    """Return the run's records and data, or None if the event's record has been deleted."""
    kind = event.type.partition(".")[0]
    values = find_record_ids(kind, event.record_id) if kind in RECORD_MODELS else {}
    if values is None:
        return None
    if deal_id := event.data.get("dealId"):
        values |= find_record_ids("deal", deal_id) or {}
    if event.contact_id:
        values["contact_id"] = event.contact_id
    data = convert_to_data(load_event_data(event))
    return {**values, "data": data, "cause_ids": get_cause_ids(event)}


def get_trigger_key(event: Event) -> str:
    if event.type == "contact.score_changed":
        # Activity resets an AI score to the rules' score until it is rescored, which crosses again.
        return f"{event.record_id} {event.created_at.date()}"
    return str(event.id)


def start_triggered_runs(event: Event) -> None:
    candidates = Workflow.objects.filter(
        enabled=True,
        listens_since__lte=event.created_at,
        trigger__type__in=[name for name in TRIGGERS if event.type in TRIGGERS[name].event_types],
        organization__subscription_status=SubscriptionStatus.ACTIVE,
    )
    workflows = [workflow for workflow in candidates if is_triggered(workflow, event)]
    values = load_run_values(event) if workflows else None
    if values is None:
        return
    for workflow in workflows:
        queue_runs([build_run(workflow, get_trigger_key(event), **values)])


def wake_runs_awaiting_reply(event: Event) -> None:
    runs = WorkflowRun.objects.filter(
        contact=event.contact_id, awaits_reply_since__lt=event.created_at
    )
    if event.contact_id and runs.update(due_at=timezone.now()):
        wake_worker(event.organization_id)


@subscribe_on_request("workflows")
def handle_event(event: Event) -> None:
    if event.type == "message.received":
        wake_runs_awaiting_reply(event)
    start_triggered_runs(event)
