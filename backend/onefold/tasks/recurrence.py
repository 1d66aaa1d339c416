"""The due times of a recurring task."""

from datetime import UTC, datetime
from itertools import count
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.core.instants import MAX_YEAR
from onefold.tasks.models import Task, TaskRecurrence

SCHEDULE_NAMES = {"due_at", "recurrence", "recurrence_interval"}
# These bound the search for the next due time, and keep it inside datetime's range.
MIN_DUE_YEAR, MAX_DUE_YEAR = 2000, MAX_YEAR
PERIODS: dict[str, relativedelta] = {
    TaskRecurrence.DAILY: relativedelta(days=1),
    TaskRecurrence.WEEKLY: relativedelta(weeks=1),
    TaskRecurrence.MONTHLY: relativedelta(months=1),
    TaskRecurrence.YEARLY: relativedelta(years=1),
}


def start_series(task: Task) -> None:
    """Count the series from `task.due_at`, in the active time zone."""
    if task.recurrence == TaskRecurrence.NONE:
        task.recurrence_start_at = None
        return
    if task.due_at is None:
        raise ValidationError({"dueAt": _("A repeating task needs a due date.")})
    if not MIN_DUE_YEAR <= task.due_at.year <= MAX_DUE_YEAR:
        message = _("A repeating task must be due between the years %(first)d and %(last)d.")
        raise ValidationError({"dueAt": message % {"first": MIN_DUE_YEAR, "last": MAX_DUE_YEAR}})
    task.recurrence_start_at = task.due_at
    task.recurrence_time_zone = timezone.get_current_timezone_name()


def compute_next_due_at(task: Task) -> datetime:
    """Return the first due time of the series that follows `task.due_at` and is today or later."""
    assert task.recurrence_start_at is not None
    assert task.due_at is not None
    time_zone = ZoneInfo(task.recurrence_time_zone)
    start = task.recurrence_start_at.astimezone(time_zone)
    period = PERIODS[task.recurrence] * task.recurrence_interval
    today = timezone.localdate(timezone=time_zone)
    # Adding to an aware datetime keeps its local time across a change of UTC offset.
    due_times = (start + period * index for index in count(1))
    current_due_at = task.due_at.astimezone(UTC)
    return next(
        due_at.astimezone(UTC)
        for due_at in due_times
        if due_at.date() >= today and due_at.astimezone(UTC) > current_due_at
    )
