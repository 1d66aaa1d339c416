from collections.abc import Iterator

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.campaigns.layout import require_postal_address
from onefold.core.actors import Actor
from onefold.core.events import record_event, request_events
from onefold.core.serializers import Row
from onefold.workflows.models import Workflow, WorkflowRun, generate_token
from onefold.workflows.problems import iterate_problems
from onefold.workflows.runs import stop_runs
from onefold.workflows.triggers import TRIGGERS


def iterate_event_types() -> Iterator[str]:
    for trigger, steps in Workflow.objects.filter(enabled=True).values_list("trigger", "steps"):
        yield from TRIGGERS[trigger["type"]].event_types
        if any(step["params"].get("stopOnReply") for step in steps):
            yield "message.received"


def update_requested_events() -> None:
    """Have only the event types that an enabled workflow needs dispatched to this module."""
    request_events("workflows", iterate_event_types)


def check_definition(actor: Actor, workflow: Workflow) -> None:
    """Make `actor` the author and store the problems. An enabled workflow may have none."""
    workflow.author_id = actor.user_id
    workflow.problems = list(iterate_problems(actor, workflow.trigger, workflow.steps))
    if workflow.enabled and workflow.problems:
        index, message = workflow.problems[0]["step_index"], workflow.problems[0]["message"]
        if index is None:
            raise ValidationError({"trigger": message})
        message = _("Finish step %(number)d to turn this workflow on. %(message)s") % {
            "number": index + 1,
            "message": message,
        }
        raise ValidationError({"steps": {str(index): message}})
    # Not one of the stored problems, which would outlast the address being added.
    if workflow.enabled and any(step["type"] == "send_email" for step in workflow.steps):
        require_postal_address(actor.organization)


@transaction.atomic(savepoint=False)
def create_workflow(actor: Actor, values: Row) -> Workflow:
    workflow = Workflow(**values)
    check_definition(actor, workflow)
    workflow.save()
    update_requested_events()
    record_event(actor, "created", workflow, name=workflow.name)
    return workflow


@transaction.atomic(savepoint=False)
def update_workflow(actor: Actor, workflow: Workflow, values: Row) -> None:
    """Apply `values` to `workflow`, which the caller loaded with select_for_update()."""
    changed_names = set(workflow.assign_values(values))
    if not changed_names:
        return
    is_enabling = "enabled" in changed_names and workflow.enabled
    if is_enabling or changed_names & {"trigger", "steps"}:
        check_definition(actor, workflow)
    if is_enabling or "trigger" in changed_names:
        workflow.listens_since = timezone.now()
    workflow.save()
    if "enabled" in changed_names and not workflow.enabled:
        stop_runs(WorkflowRun.objects.filter(workflow=workflow), _("The workflow was turned off."))
    update_requested_events()
    record_event(actor, "updated", workflow, name=workflow.name)


def replace_token(actor: Actor, workflow: Workflow) -> None:
    update_workflow(actor, workflow, {"token": generate_token()})
