"""Executes one step. Every effect is a row, so it commits together with the run's progress."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import TYPE_CHECKING, Any

from django.db.models import QuerySet
from django.utils import timezone
from django.utils.text import Truncator
from django.utils.translation import gettext
from django.utils.translation import gettext_lazy as _
from rest_framework.exceptions import ValidationError

from onefold.accounts.models import Member, MemberStatus
from onefold.actions.catalog import ACTIONS
from onefold.actions.parameters import Kind
from onefold.core.actors import TEAM_ROLES, Actor
from onefold.core.serializers import Row
from onefold.inbox.sending import MessageRefused
from onefold.workflows import conditions
from onefold.workflows.action_params import build_params, get_param
from onefold.workflows.models import RECORD_MODELS, Rotation, RunStatus, StepStatus, WorkflowRun
from onefold.workflows.options import Option, parse_options

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise

MAX_MESSAGE_LENGTH = 200
UNITS = {"minutes": _("Minutes"), "hours": _("Hours"), "days": _("Days")}
# A dry run performs the other actions and rolls back. These may write outside the database.
VALIDATE_ONLY_ACTIONS = {"send_invoice", "invite_client", "enroll_learner", "call_webhook"}


@dataclass(frozen=True)
class BuiltInStep:
    type: str
    label: "StrOrPromise"
    icon: str
    options: tuple[Option, ...]


@dataclass(frozen=True)
class StepOutcome:
    status: StepStatus
    message: str = ""
    # The status that ends or suspends the run after this step.
    run_status: RunStatus | None = None


def list_team_members() -> QuerySet[Member]:
    return Member.objects.filter(role__in=TEAM_ROLES, status=MemberStatus.ACTIVE).order_by("id")


WAIT_OPTIONS = (
    Option("amount", "number", _("Duration"), True, 1, minimum=1, maximum=999),
    Option("unit", "choice", _("Unit"), True, "days", UNITS.items),
    Option("until", "dateTime", _("Or wait until")),
    Option("stopOnReply", "boolean", _("Stop if they reply")),
)
ROTATION_OPTIONS = (
    Option(
        "userIds",
        "choices",
        _("Teammates (none selected means everyone)"),
        list_choices=lambda: list_team_members().values_list("user_id", "user__display_name"),
    ),
)
BUILT_IN_STEPS = {
    step.type: step
    for step in [
        BuiltInStep("condition", _("Only if"), "filter", conditions.OPTIONS),
        BuiltInStep("branch", _("If / else"), "source-branch", conditions.OPTIONS),
        BuiltInStep("wait", _("Wait"), "timer-sand", WAIT_OPTIONS),
        BuiltInStep("assign_round_robin", _("Assign round robin"), "sync", ROTATION_OPTIONS),
    ]
}


def get_step_label(step_type: str) -> str:
    definition = BUILT_IN_STEPS.get(step_type) or ACTIONS.get(step_type)
    return str(definition.label) if definition else step_type


def get_parameter_labels(step_type: str) -> dict[str, Any]:
    if step_type in ACTIONS:
        return {parameter.name: parameter.label for parameter in ACTIONS[step_type].parameters}
    options = BUILT_IN_STEPS[step_type].options if step_type in BUILT_IN_STEPS else ()
    return {option.name: option.label for option in options}


def start_wait(run: WorkflowRun, params: Row) -> StepOutcome:
    values, now = parse_options(WAIT_OPTIONS, params), timezone.now()
    due_at: datetime = values["until"] or now + timedelta(**{values["unit"]: values["amount"]})
    if due_at <= now:
        return StepOutcome(StepStatus.OK, gettext("The date had already passed."))
    run.due_at, run.awaits_reply_since = due_at, now if values["stopOnReply"] else None
    return StepOutcome(StepStatus.WAITING, run_status=RunStatus.WAITING)


def perform_action(
    run: WorkflowRun, actor: Actor, step_type: str, params: Row, is_dry_run: bool = False
) -> StepOutcome:
    action = ACTIONS[step_type]
    has_values = bool(params.get("values"))
    params = build_params(run, actor.organization, action, params)
    if has_values and not params["values"]:
        return StepOutcome(StepStatus.SKIPPED, gettext("The merge fields had no values."))
    texts = [
        get_param(params, parameter.name)
        for parameter in action.parameters
        if parameter.kind in (Kind.TEXT, Kind.LONG_TEXT)
    ]
    summary = Truncator(" · ".join(str(text) for text in texts if text)).chars(MAX_MESSAGE_LENGTH)
    if is_dry_run and step_type in VALIDATE_ONLY_ACTIONS:
        action.check_permission(actor)
        action.validate_params(actor, params)
        return StepOutcome(StepStatus.OK, summary)
    try:
        record = action.run(actor, params)
    except MessageRefused as refusal:
        return StepOutcome(StepStatus.SKIPPED, str(refusal.detail))
    kind = step_type.removeprefix("create_")
    if record and kind in RECORD_MODELS:
        setattr(run, f"{kind}_id", record.id)
    return StepOutcome(StepStatus.OK, summary)


def assign_round_robin(run: WorkflowRun, actor: Actor, params: Row) -> StepOutcome:
    members = list_team_members()
    if user_ids := parse_options(ROTATION_OPTIONS, params)["userIds"]:
        members = members.filter(user_id__in=user_ids)
    users = list(members.values_list("user_id", "user__display_name"))
    if not users:
        raise ValidationError(gettext("None of the chosen teammates is a member any more."))
    rotation, _is_new = Rotation.objects.select_for_update().get_or_create(
        workflow_id=run.workflow_id, step_index=len(run.results)
    )
    user_id, name = users[rotation.assignment_count % len(users)]
    rotation.assignment_count += 1
    rotation.save(update_fields=["assignment_count"])
    perform_action(run, actor, "assign_owner", {"ownerId": str(user_id)})
    return StepOutcome(StepStatus.OK, name)


def execute_step(run: WorkflowRun, actor: Actor, step: Row, is_dry_run: bool) -> StepOutcome:
    """Raises APIException when the step cannot be performed."""
    params = step["params"]
    match step["type"]:
        case "condition":
            if conditions.evaluate_condition(run, params):
                return StepOutcome(StepStatus.OK, gettext("The condition is met."))
            message = gettext("The condition is not met, so the run ends here.")
            return StepOutcome(StepStatus.STOPPED, message, RunStatus.OK)
        case "branch":
            is_met = conditions.evaluate_condition(run, params)
            run.branch = "yes" if is_met else "no"
            return StepOutcome(StepStatus.OK, gettext("Yes") if is_met else gettext("No"))
        case "wait":
            return StepOutcome(StepStatus.OK) if is_dry_run else start_wait(run, params)
        case "assign_round_robin":
            return assign_round_robin(run, actor, params)
        case step_type if step_type in ACTIONS:
            return perform_action(run, actor, step_type, params, is_dry_run)
    raise ValidationError(gettext("Choose what this step does."))
