from django.db.models import QuerySet
from rest_framework import serializers

from onefold.core.actors import STAFF_ROLES, Actor
from onefold.core.home import home_section
from onefold.core.serializers import Row
from onefold.tasks.filters import get_tomorrow_start
from onefold.tasks.models import Task
from onefold.tasks.serializers import TaskSerializer

TASK_LIMIT = 20


def list_due_tasks(actor: Actor) -> QuerySet[Task]:
    """List the actor's open tasks that are overdue or due today."""
    return Task.objects.filter(
        assignee_id=actor.user_id, done=False, due_sort_key__lt=get_tomorrow_start()
    )


@home_section("todayTasks", TaskSerializer(many=True, allow_null=True), STAFF_ROLES)
def read_today_tasks(actor: Actor) -> list[Row]:
    # The latest come first, so a backlog of overdue tasks cannot displace today's.
    tasks = list_due_tasks(actor).order_by("-due_sort_key", "-id")[:TASK_LIMIT]
    return TaskSerializer.read_rows(tasks)[::-1]


@home_section("dueTaskCount", serializers.IntegerField(allow_null=True), STAFF_ROLES)
def count_due_tasks(actor: Actor) -> int:
    return list_due_tasks(actor).count()
