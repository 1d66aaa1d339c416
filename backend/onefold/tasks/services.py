from typing import Any

from django.db import transaction
from django.utils import timezone

from onefold.contacts.services import record_activity
from onefold.core.actors import Actor
from onefold.core.events import record_event
from onefold.notifications.assignments import notify_assignee
from onefold.tasks.models import Task


@transaction.atomic(savepoint=False)
def create_task(actor: Actor, values: dict[str, Any]) -> Task:
    task = Task(**values)
    if not {"assignee", "assignee_id"} & values.keys():
        task.assignee_id = actor.user_id
    if task.deal and task.contact_id is None:
        task.contact_id = task.deal.contact_id
    task.completed_at = timezone.now() if task.done else None
    task.save()
    record_event(actor, "created", task, task.contact_id, title=task.title)
    notify_assignee(actor, task.assignee_id, task, task.title, task.contact_id)
    return task


@transaction.atomic(savepoint=False)
def update_task(actor: Actor, task: Task, values: dict[str, Any]) -> None:
    """Apply `values` to `task`, which the caller loaded with select_for_update()."""
    changed_names = task.assign_values(values)
    if not changed_names:
        return
    if "done" in changed_names:
        task.completed_at = timezone.now() if task.done else None
    task.save()
    if "done" in changed_names:
        verb = "completed" if task.done else "reopened"
        record_event(actor, verb, task, task.contact_id, title=task.title)
        record_activity(task.contact_id)
    if {"assignee", "assignee_id"} & set(changed_names):
        notify_assignee(actor, task.assignee_id, task, task.title, task.contact_id)
    if changed_names != ["done"]:
        record_event(actor, "updated", task, fields=changed_names)
