from datetime import UTC, datetime

from django.conf import settings
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models.functions import Coalesce
from django.utils.translation import gettext_lazy as _

from onefold.contacts.models import UNDELETED, Contact
from onefold.core.models import RestorableRecord
from onefold.core.search import create_search_index
from onefold.deals.models import Deal

NO_DUE_DATE = datetime(9000, 1, 1, tzinfo=UTC)
MAX_RECURRENCE_INTERVAL = 365


class TaskRecurrence(models.TextChoices):
    NONE = "none"
    DAILY = "daily"
    WEEKLY = "weekly"
    MONTHLY = "monthly"
    YEARLY = "yearly"


class Task(RestorableRecord):
    resource_name = "tasks"

    title = models.CharField(_("title"), max_length=200)
    description = models.TextField(_("description"), max_length=5000, blank=True)
    due_at = models.DateTimeField(_("due at"), null=True, blank=True)
    done = models.BooleanField(default=False)
    completed_at = models.DateTimeField(null=True, editable=False)
    contact = models.ForeignKey(Contact, models.SET_NULL, null=True, related_name="tasks")
    deal = models.ForeignKey(Deal, models.SET_NULL, null=True, related_name="tasks")
    assignee = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+", db_index=False
    )
    recurrence = models.CharField(choices=TaskRecurrence, default=TaskRecurrence.NONE)
    recurrence_interval = models.PositiveSmallIntegerField(
        default=1, validators=[MinValueValidator(1), MaxValueValidator(MAX_RECURRENCE_INTERVAL)]
    )
    # Every due time of a series is computed from this instant in this zone, so none drifts.
    recurrence_start_at = models.DateTimeField(null=True, editable=False)
    recurrence_time_zone = models.CharField(default="UTC", editable=False)
    # Stays true after the task is reopened or its successor deleted, so there is only one.
    has_successor = models.BooleanField(default=False, editable=False)
    # Keyset pagination needs a non-null column. Tasks without a due date sort last.
    due_sort_key = models.GeneratedField(
        expression=Coalesce("due_at", models.Value(NO_DUE_DATE)),
        output_field=models.DateTimeField(),
        db_persist=True,
    )

    class Meta:
        indexes = [
            models.Index(
                fields=["organization", "done", "due_sort_key", "id"],
                condition=UNDELETED,
                name="task_due",
            ),
            models.Index(
                fields=["organization", "due_sort_key", "id"], condition=UNDELETED, name="task_list"
            ),
            models.Index(
                fields=["assignee", "organization", "done", "due_sort_key", "id"],
                name="task_assignee_due",
            ),
            models.Index(
                fields=["organization", "updated_at", "id"],
                condition=UNDELETED,
                name="task_updated",
            ),
            models.Index(
                fields=["organization", "completed_at", "id"],
                include=["assignee"],
                condition=UNDELETED & models.Q(done=True),
                name="task_completed",
            ),
            models.Index(fields=["deleted_at"], condition=~UNDELETED, name="task_deleted"),
            create_search_index("title", "task_search"),
        ]
