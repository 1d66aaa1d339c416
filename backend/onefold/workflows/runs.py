"""Creates runs, and the changes that users make to them."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.actions.catalog import ACTIONS
from onefold.core.actors import Actor
from onefold.core.errors import Conflict
from onefold.core.jobs import enqueue_on_commit
from onefold.core.json import dump_json
from onefold.core.realtime import publish_change
from onefold.core.serializers import Row
from onefold.workflows.engine import (
    advance_runs,
    execute_steps,
    use_organization_locale,
    wake_worker,
)
from onefold.workflows.models import RECORD_MODELS, RunStatus, Workflow, WorkflowRun
from onefold.workflows.triggers import TRIGGERS

MAX_CHAIN_DEPTH = 5
MAX_DATA_KEY_COUNT = 100
MAX_DATA_TEXT_LENGTH = 2000


def build_run(workflow: Workflow, trigger_key: str, **values: Any) -> WorkflowRun:
    return WorkflowRun(
        workflow=workflow,
        trigger_key=trigger_key,
        author_id=workflow.author_id,
        steps=workflow.steps,
        due_at=timezone.now(),
        **values,
    )


def stop_chain(run: WorkflowRun) -> None:
    with use_organization_locale(run.organization):
        message = _("Stopped: %d workflows in a row had already started one another.")
    run.status, run.due_at, run.stop_reason = RunStatus.STOPPED, None, message % MAX_CHAIN_DEPTH
    publish_change(Workflow.resource_name)


def queue_runs(runs: Sequence[WorkflowRun]) -> None:
    """Store those of `runs` whose trigger_key is new to their workflow, and wake a worker."""
    if not runs:
        return
    for run in runs:
        if len(run.cause_ids) >= MAX_CHAIN_DEPTH:
            stop_chain(run)
    WorkflowRun.objects.bulk_create(runs, batch_size=1000, ignore_conflicts=True)
    if len(runs) == 1:
        wake_worker(runs[0].organization_id)
    else:
        enqueue_on_commit(advance_runs, str(runs[0].organization_id))


def convert_to_data(values: Row) -> dict[str, str]:
    """Convert JSON `values` to the text by key that merge fields and conditions read."""
    if len(values) > MAX_DATA_KEY_COUNT:
        raise ValidationError(_("Send at most %d keys.") % MAX_DATA_KEY_COUNT)

    def convert_value(value: Any) -> str:
        if isinstance(value, list):
            return ", ".join(map(convert_value, value))
        return value if isinstance(value, str) else dump_json(value).decode()

    return {
        key: convert_value(value)[:MAX_DATA_TEXT_LENGTH]
        for key, value in values.items()
        if value is not None
    }


def find_record_ids(kind: str, record_id: UUID) -> Row | None:
    """Return a run's foreign keys for one record, or None if that record is deleted."""
    record = RECORD_MODELS[kind].objects.filter(id=record_id).first()
    if record is None:
        return None
    names = [f"{name}_id" for name in ("contact", "deal") if hasattr(record, f"{name}_id")]
    return {f"{kind}_id": record_id, **{name: getattr(record, name) for name in names}}


def stop_runs(runs: QuerySet[WorkflowRun], reason: str) -> int:
    return runs.filter(status__in=[RunStatus.QUEUED, RunStatus.WAITING]).update(
        status=RunStatus.STOPPED, stop_reason=reason, due_at=None, awaits_reply_since=None
    )


def stop_run(run: WorkflowRun) -> None:
    if not stop_runs(WorkflowRun.objects.filter(id=run.id), _("A teammate stopped this run.")):
        raise Conflict(_("This run has already ended."), "run_ended")
    publish_change(Workflow.resource_name)


def make_run_due(run: WorkflowRun) -> None:
    run.status, run.due_at = RunStatus.QUEUED, timezone.now()
    run.save()
    publish_change(Workflow.resource_name)
    wake_worker(run.organization_id)


def retry_run(actor: Actor, run: WorkflowRun) -> None:
    """Queue the locked `run` at its failed step, with the permissions of `actor`."""
    if run.status != RunStatus.FAILED:
        raise Conflict(_("Only a failed run can be retried."), "run_not_failed")
    if not run.workflow.enabled:
        raise Conflict(_("Turn the workflow on first."), "workflow_disabled")
    run.results.pop()
    for step in run.steps[len(run.results) :]:
        if step["type"] in ACTIONS:
            ACTIONS[step["type"]].check_permission(actor)
    run.author_id = actor.user_id
    make_run_due(run)


def resume_run(run: WorkflowRun) -> None:
    if run.status != RunStatus.WAITING:
        raise Conflict(_("This run is not waiting."), "run_not_waiting")
    make_run_due(run)


def perform_dry_run(actor: Actor, values: Row) -> WorkflowRun:
    """Execute `values["steps"]` without waits in a savepoint, roll it back and return the run."""
    trigger = TRIGGERS.get(values["trigger"]["type"])
    kind = trigger.records[0] if trigger else "contact"
    record_ids = find_record_ids(kind, values["record_id"]) if "record_id" in values else {}
    if record_ids is None:
        raise ValidationError({"recordId": _("Choose one from the list.")})
    workflow_actor = Actor(actor.organization, actor.user_id, actor.role, source="workflow")
    with transaction.atomic(), use_organization_locale(actor.organization):
        workflow = Workflow.objects.create(steps=values["steps"], author_id=actor.user_id)
        run = build_run(workflow, "", data=convert_to_data(values["values"]), **record_ids)
        execute_steps(run, workflow_actor, is_dry_run=True)
        transaction.set_rollback(True)
    return run
