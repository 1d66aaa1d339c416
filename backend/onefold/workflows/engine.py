"""Advances due runs. A run's row is its whole state, and Redis only wakes a worker."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from functools import cache
from uuid import UUID

from celery import shared_task
from django.db import OperationalError, transaction
from django.db.models import QuerySet
from django.utils import timezone, translation
from django.utils.translation import gettext as _
from rest_framework.exceptions import APIException, ValidationError

from onefold.core.actors import Actor, Role
from onefold.core.events import attribute_events_to
from onefold.core.jobs import enqueue_on_commit
from onefold.core.models import Event, Organization
from onefold.core.realtime import publish_change
from onefold.core.serializers import Row
from onefold.core.tenancy import organization_scope
from onefold.workflows.action_params import describe_error
from onefold.workflows.failures import notify_of_failure
from onefold.workflows.models import RunStatus, StepStatus, Workflow, WorkflowRun
from onefold.workflows.steps import (
    StepOutcome,
    execute_step,
    get_parameter_labels,
    list_team_members,
)

logger = logging.getLogger(__name__)

# One task advances this many runs, then queues its successor behind other organizations' tasks.
BATCH_SIZE = 50
MAX_RUNS_PER_MINUTE = 6000


@contextmanager
def use_organization_locale(organization: Organization) -> Iterator[None]:
    with translation.override(organization.locale), timezone.override(organization.tzinfo):
        yield


def build_result(status: StepStatus, message: str = "") -> Row:
    return {"status": status.value, "message": message, "at": timezone.now().isoformat()}


def attempt_step(run: WorkflowRun, actor: Actor | None, step: Row, is_dry_run: bool) -> StepOutcome:
    if step["branch"] not in ("", run.branch):
        return StepOutcome(StepStatus.SKIPPED, _("The run took the other branch."))
    try:
        if actor is None:
            raise ValidationError(
                _("The author has left the team. Turn the workflow off and on to take it over.")
            )
        with transaction.atomic():
            return execute_step(run, actor, step, is_dry_run)
    except ValidationError as error:
        message = describe_error(error, get_parameter_labels(step["type"]))
    except APIException as error:
        message = str(error.detail)
    except OperationalError:
        # After a deadlock or a lost connection, the run stays due and is attempted again.
        raise
    except Exception:
        logger.exception("Step %d of workflow run %s failed.", len(run.results), run.id)
        message = _("The server could not perform this step. Retry it.")
    return StepOutcome(StepStatus.FAILED, message, RunStatus.FAILED)


def execute_steps(run: WorkflowRun, actor: Actor | None, is_dry_run: bool = False) -> None:
    """Execute the steps after the last result, up to a wait, a failure or the end."""
    run.due_at = run.awaits_reply_since = None
    run.status = RunStatus.OK
    with attribute_events_to([*run.cause_ids, str(run.workflow_id)]):
        for step in run.steps[len(run.results) :]:
            outcome = attempt_step(run, actor, step, is_dry_run)
            run.results.append(build_result(outcome.status, outcome.message))
            if outcome.run_status:
                run.status = outcome.run_status
                return


def find_stop_reason(run: WorkflowRun) -> str:
    if not run.workflow.enabled:
        return _("The workflow was turned off.")
    if run.contact and run.contact.deleted_at:
        return _("The contact was deleted.")
    if run.contact_id and run.awaits_reply_since:
        replies = Event.objects.filter(contact=run.contact_id, type="message.received")
        if replies.filter(created_at__gt=run.awaits_reply_since).exists():
            return _("The contact replied.")
    return ""


def advance_run(run: WorkflowRun, actor: Actor | None) -> None:
    run.stop_reason, run.advanced_at = find_stop_reason(run), timezone.now()
    if run.stop_reason:
        run.status, run.due_at, run.awaits_reply_since = RunStatus.STOPPED, None, None
    else:
        if run.results and run.results[-1]["status"] == StepStatus.WAITING:
            run.results[-1] = build_result(StepStatus.OK)
        execute_steps(run, actor)
    run.save()
    if run.status == RunStatus.FAILED:
        notify_of_failure(run, actor)


def list_due_runs() -> QuerySet[WorkflowRun]:
    return WorkflowRun.objects.filter(due_at__lte=timezone.now()).order_by("due_at")


def advance_batch(organization: Organization, limit: int) -> int:
    """Advance up to `limit` due runs, each in its own transaction, and return their number."""

    @cache
    def find_actor(author_id: UUID | None) -> Actor | None:
        member = list_team_members().filter(user=author_id).first() if author_id else None
        if member is None:
            return None
        return Actor(organization, author_id, Role(member.role), source="workflow")

    for run_count in range(limit):
        with transaction.atomic():
            runs = list_due_runs().select_related("workflow", "contact")
            run = runs.select_for_update(skip_locked=True, of=["self"]).first()
            if run is None:
                return run_count
            advance_run(run, find_actor(run.author_id))
    return limit


@shared_task
def advance_runs(organization_id: str) -> None:
    organization = Organization.objects.filter(id=organization_id).first()
    if organization is None or not organization.is_active:
        return
    with organization_scope(organization_id), use_organization_locale(organization):
        recent = WorkflowRun.objects.filter(advanced_at__gt=timezone.now() - timedelta(minutes=1))
        limit = max(0, min(BATCH_SIZE, MAX_RUNS_PER_MINUTE - recent.count()))
        run_count = advance_batch(organization, limit)
        if run_count:
            publish_change(Workflow.resource_name)
    if run_count == BATCH_SIZE:
        enqueue_on_commit(advance_runs, organization_id)


def wake_worker(organization_id: UUID) -> None:
    """Queue a task for a run that is now due, unless a backlog already keeps one queued."""
    if not list_due_runs()[BATCH_SIZE:].exists():
        enqueue_on_commit(advance_runs, str(organization_id))
