from datetime import datetime, timedelta

from django.db.models import Q, QuerySet
from django.utils import timezone
from django_filters import rest_framework as filters

from onefold.core.instants import InstantFilter, get_day_start
from onefold.core.search import SearchFilter
from onefold.tasks.models import Task

DUE_GROUPS = ("overdue", "today", "upcoming", "done")


def get_tomorrow_start() -> datetime:
    return get_day_start(timezone.localdate() + timedelta(days=1))


def get_due_condition(group: str) -> Q:
    today, tomorrow = get_day_start(timezone.localdate()), get_tomorrow_start()
    return {
        "overdue": Q(done=False, due_sort_key__lt=today),
        "today": Q(done=False, due_sort_key__gte=today, due_sort_key__lt=tomorrow),
        "upcoming": Q(done=False, due_sort_key__gte=tomorrow),
        "done": Q(done=True),
    }[group]


class TaskFilters(filters.FilterSet):
    search = SearchFilter("title")
    due = filters.ChoiceFilter(method="filter_due", choices=[(name, name) for name in DUE_GROUPS])
    dueFrom = InstantFilter("due_sort_key", "gte")
    dueBefore = InstantFilter("due_sort_key", "lt")
    done = filters.BooleanFilter()
    assigneeId = filters.UUIDFilter("assignee_id")
    contactId = filters.UUIDFilter("contact_id")
    dealId = filters.UUIDFilter("deal_id")

    def filter_due(self, tasks: QuerySet[Task], _name: str, group: str) -> QuerySet[Task]:
        return tasks.filter(get_due_condition(group))
