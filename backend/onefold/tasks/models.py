from datetime import UTC, datetime

from django.conf import settings
from django.db import models
from django.db.models.functions import Coalesce
from django.utils.translation import gettext_lazy as _

from onefold.contacts.models import UNDELETED, Contact
from onefold.core.models import RestorableRecord
from onefold.core.search import create_search_index
from onefold.deals.models import Deal

NO_DUE_DATE = datetime(9000, 1, 1, tzinfo=UTC)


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
                fields=["assignee", "organization", "done", "due_sort_key", "id"],
                name="task_assignee_due",
            ),
            models.Index(
                fields=["organization", "updated_at", "id"],
                condition=UNDELETED,
                name="task_updated",
            ),
            models.Index(fields=["deleted_at"], condition=~UNDELETED, name="task_deleted"),
            create_search_index("title", "task_search"),
        ]
