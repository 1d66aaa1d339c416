from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef
from django.utils import timezone

from onefold.contacts.services import record_activity
from onefold.core.actors import Actor
from onefold.core.events import record_event
from onefold.core.realtime import publish_change
from onefold.core.text import to_camel_case
from onefold.deals.models import Deal
from onefold.notifications.assignments import notify_assignee
from onefold.tasks.models import Task, TaskRecurrence
from onefold.tasks.recurrence import SCHEDULE_NAMES, compute_next_due_at, start_series

SUCCESSOR_NAMES = (
    "title",
    "description",
    "contact_id",
    "deal_id",
    "assignee_id",
    "recurrence",
    "recurrence_interval",
    "recurrence_start_at",
    "recurrence_time_zone",
)


def build_open_task_condition() -> Exists:
    """Build the value of Deal.has_open_task, for a query on deals."""
    return Exists(Task.objects.filter(deal=OuterRef("id"), done=False))


def update_deal_facts(deal_ids: Iterable[UUID | None]) -> None:
    """Recompute has_open_task. Call it after changing a task's `done`, `deal` or `deleted_at`."""
    if not (ids := {deal_id for deal_id in deal_ids if deal_id}):
        return
    deals = Deal.including_deleted.filter(id__in=ids)
    # The lock comes first, so the second query sees a concurrent change to another task.
    list(deals.select_for_update(no_key=True).order_by("id").values("id"))
    has_open_task = build_open_task_condition()
    if deals.exclude(has_open_task=has_open_task).update(has_open_task=has_open_task):
        publish_change(Deal.resource_name, ids.pop() if len(ids) == 1 else None)


def create_successor(actor: Actor, task: Task) -> None:
    """Create the next task of the series if `task` is done, recurs and has had no successor."""
    if task.done and task.recurrence != TaskRecurrence.NONE and not task.has_successor:
        task.has_successor = True
        task.save(update_fields=["has_successor"])
        values = {name: getattr(task, name) for name in SUCCESSOR_NAMES}
        create_task(actor, {**values, "due_at": compute_next_due_at(task)})


@transaction.atomic(savepoint=False)
def create_task(actor: Actor, values: dict[str, Any]) -> Task:
    task = Task(**values)
    if not {"assignee", "assignee_id"} & values.keys():
        task.assignee_id = actor.user_id
    if task.deal and task.contact_id is None:
        task.contact_id = task.deal.contact_id
    task.completed_at = timezone.now() if task.done else None
    if task.recurrence_start_at is None:
        start_series(task)
    task.save()
    update_deal_facts([task.deal_id])
    record_event(actor, "created", task, task.contact_id, title=task.title)
    notify_assignee(actor, task.assignee_id, task, task.title, task.contact_id)
    create_successor(actor, task)
    return task


@transaction.atomic(savepoint=False)
def update_task(actor: Actor, task: Task, values: dict[str, Any]) -> None:
    """Apply `values` to `task`, which the caller loaded with select_for_update()."""
    previous_deal_id = task.deal_id
    changed_names = task.assign_values(values)
    if not changed_names:
        return
    if "done" in changed_names:
        task.completed_at = timezone.now() if task.done else None
    if SCHEDULE_NAMES & set(changed_names):
        start_series(task)
    task.save()
    # A deal is locked before its contact, as in update_deal().
    if {"done", "deal", "deal_id"} & set(changed_names):
        update_deal_facts([previous_deal_id, task.deal_id])
    if "done" in changed_names:
        verb = "completed" if task.done else "reopened"
        record_event(actor, verb, task, task.contact_id, title=task.title)
        record_activity(task.contact_id)
    if {"assignee", "assignee_id"} & set(changed_names):
        notify_assignee(actor, task.assignee_id, task, task.title, task.contact_id)
    if changed_names != ["done"]:
        record_event(actor, "updated", task, fields=list(map(to_camel_case, changed_names)))
    create_successor(actor, task)


@transaction.atomic(savepoint=False)
def set_task_deleted(actor: Actor, task: Task, is_deleted: bool) -> None:
    task.set_deleted(is_deleted)
    record_event(actor, "deleted" if is_deleted else "restored", task)
    update_deal_facts([task.deal_id])
