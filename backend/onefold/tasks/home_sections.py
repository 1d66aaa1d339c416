from django.db.models import QuerySet
from rest_framework import serializers

from onefold.core.actors import STAFF_ROLES, Actor
from onefold.core.home import home_section
from onefold.core.serializers import Row
from onefold.core.statements import Parameter, reuse_statement
from onefold.tasks.filters import get_tomorrow_start
from onefold.tasks.models import Task
from onefold.tasks.serializers import TaskSerializer

TASK_LIMIT = 20


def list_due_tasks() -> QuerySet[Task]:
    """List the open tasks of `user_id` that are due before `end_at`."""
    return Task.objects.filter(
        assignee_id=Parameter("user_id"), done=False, due_sort_key__lt=Parameter("end_at")
    )


select_due_tasks = reuse_statement(list_due_tasks)


def list_latest_due_tasks() -> QuerySet[Task]:
    # The latest come first, so a backlog of overdue tasks cannot displace today's.
    return list_due_tasks().order_by("-due_sort_key", "-id")[:TASK_LIMIT]


@home_section("todayTasks", TaskSerializer(many=True, allow_null=True), STAFF_ROLES)
def read_today_tasks(actor: Actor) -> list[Row]:
    rows = TaskSerializer.fetch_rows(
        list_latest_due_tasks, user_id=actor.user_id, end_at=get_tomorrow_start()
    )
    return rows[::-1]


@home_section("dueTaskCount", serializers.IntegerField(allow_null=True), STAFF_ROLES)
def count_due_tasks(actor: Actor) -> int:
    return select_due_tasks().fetch_count(user_id=actor.user_id, end_at=get_tomorrow_start())
