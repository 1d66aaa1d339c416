"""Tasks, meetings and notifications."""

from datetime import timedelta

from django.utils.translation import gettext_lazy as _

from onefold.actions.base import Action, nest_parameters
from onefold.actions.parameters import OPTIONAL_CONTACT, TITLE, Kind, Parameter
from onefold.actions.records import lock_record
from onefold.core.actors import STAFF_ROLES, Actor
from onefold.core.serializers import Row
from onefold.notifications import services as notifications
from onefold.scheduling import meetings
from onefold.scheduling.models import Meeting
from onefold.tasks import services
from onefold.tasks.models import Task
from onefold.tasks.serializers import TaskSerializer

TASK = Parameter("taskId", Kind.TASK, _("Task"), required=True)
TASK_FIELDS = (
    TITLE,
    Parameter("dueAt", Kind.DATE_TIME, _("Due")),
    Parameter("assigneeId", Kind.MEMBER, _("Assigned to")),
    Parameter("description", Kind.LONG_TEXT, _("Description")),
)


def change_task(actor: Actor, task: Task, changes: Row) -> Task:
    task = lock_record(task)
    services.update_task(actor, task, changes)
    return task


def delete_task(actor: Actor, values: Row) -> Task:
    task: Task = lock_record(values["task"])
    services.set_task_deleted(actor, task, True)
    return task


def create_meeting(actor: Actor, values: Row) -> Meeting:
    contact = values.pop("contact", None)
    if minute_count := values.pop("duration_min", None):
        values["end_at"] = values["start_at"] + timedelta(minutes=minute_count)
    values["host_id"] = actor.user_id or (contact and contact.owner_id)
    values["attendee_contacts"] = [contact] if contact else []
    return meetings.create_meeting(actor, values)


def notify_member(actor: Actor, values: Row) -> None:
    contact = values.get("contact")
    # The service skips the actor's own user, and a workflow must reach its author too.
    sender = Actor(actor.organization, source=actor.source) if actor.source == "workflow" else actor
    notifications.notify_member(
        sender,
        values["user"].id,
        "workflow",
        values["message"],
        record=contact,
        contact_id=contact and contact.id,
    )


ACTIONS = [
    Action(
        "create_task",
        _("Create a task"),
        "checkbox-marked-circle-plus-outline",
        (*TASK_FIELDS, OPTIONAL_CONTACT, Parameter("dealId", Kind.DEAL, _("Deal"))),
        services.create_task,
        STAFF_ROLES,
        TaskSerializer,
    ),
    Action(
        "update_task",
        _("Update a task"),
        "pencil-outline",
        (TASK, *nest_parameters(TASK_FIELDS)),
        lambda actor, values: change_task(actor, values["task"], values["values"]),
        STAFF_ROLES,
        TaskSerializer,
    ),
    Action(
        "delete_task",
        _("Delete a task"),
        "trash-can-outline",
        (TASK,),
        delete_task,
        STAFF_ROLES,
        is_destructive=True,
    ),
    Action(
        "complete_task",
        _("Complete a task"),
        "check-circle-outline",
        (TASK,),
        lambda actor, values: change_task(actor, values["task"], {"done": True}),
        STAFF_ROLES,
    ),
    Action(
        "create_meeting",
        _("Book a meeting"),
        "calendar-plus",
        (
            TITLE,
            Parameter("startAt", Kind.DATE_TIME, _("Starts"), required=True),
            Parameter("durationMin", Kind.MINUTES, _("Minutes")),
            Parameter("location", Kind.TEXT, _("Location")),
            Parameter("contactId", Kind.CONTACT, _("Invite")),
        ),
        create_meeting,
        STAFF_ROLES,
    ),
    Action(
        "notify_member",
        _("Notify a teammate"),
        "bell-outline",
        (
            Parameter("userId", Kind.MEMBER, _("Teammate"), required=True),
            Parameter("message", Kind.LONG_TEXT, _("Message"), required=True, max_length=500),
            OPTIONAL_CONTACT,
        ),
        notify_member,
    ),
]
