from secrets import token_urlsafe
from typing import Any

from django.conf import settings
from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from onefold.contacts.models import Contact
from onefold.core.models import RestorableRecord, TenantModel
from onefold.deals.models import Deal
from onefold.finance.models import Invoice
from onefold.scheduling.models import Meeting
from onefold.tasks.models import Task

MAX_STEP_COUNT = 50
# The records that a run can be about. Each key is also a foreign key of WorkflowRun.
RECORD_MODELS: dict[str, type[TenantModel]] = {
    "contact": Contact,
    "deal": Deal,
    "task": Task,
    "invoice": Invoice,
    "meeting": Meeting,
}


def generate_token() -> str:
    return token_urlsafe(32)


def build_empty_trigger() -> dict[str, Any]:
    return {"type": "", "params": {}}


class RunStatus(models.TextChoices):
    QUEUED = "queued"
    WAITING = "waiting"
    OK = "ok"
    FAILED = "failed"
    STOPPED = "stopped"


class StepStatus(models.TextChoices):
    OK = "ok"
    SKIPPED = "skipped"
    WAITING = "waiting"
    FAILED = "failed"
    STOPPED = "stopped"


class Workflow(RestorableRecord):
    resource_name = "workflows"

    name = models.CharField(_("name"), max_length=120)
    enabled = models.BooleanField(default=False)
    trigger = models.JSONField(_("trigger"), default=build_empty_trigger)
    # A flat list of {type, params, branch}. `branch` refers to the nearest `branch` step before.
    steps = models.JSONField(_("steps"), default=list)
    problems = models.JSONField(default=list, editable=False)
    # The user who last enabled or redefined the workflow. Its runs have that user's permissions.
    author = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    token = models.CharField(default=generate_token, unique=True, editable=False)
    # The trigger covers what happens after this time. The scan of a timed trigger advances it.
    listens_since = models.DateTimeField(default=timezone.now, editable=False)

    @property
    def webhook_url(self) -> str:
        return f"{settings.PUBLIC_URL}/public/workflow-hooks/{self.token}"


class WorkflowRun(TenantModel):
    resource_name = "workflow-runs"

    workflow = models.ForeignKey(Workflow, models.CASCADE, related_name="runs", db_index=False)
    # Identifies the event or occurrence, which starts at most one run of each workflow.
    trigger_key = models.CharField()
    author = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+", db_index=False
    )
    # The workflows whose actions led to this run, first to last.
    cause_ids = models.JSONField(default=list)
    contact = models.ForeignKey(Contact, models.CASCADE, null=True, related_name="+")
    deal = models.ForeignKey(Deal, models.SET_NULL, null=True, related_name="+")
    task = models.ForeignKey(Task, models.SET_NULL, null=True, related_name="+")
    invoice = models.ForeignKey(Invoice, models.SET_NULL, null=True, related_name="+")
    meeting = models.ForeignKey(Meeting, models.SET_NULL, null=True, related_name="+")
    # A form's answers, a message's text or an incoming webhook's body, as text by key.
    data = models.JSONField(default=dict)
    # A snapshot of Workflow.steps.
    steps = models.JSONField()
    # One {status, message, at} for each step that has started, in the order of `steps`.
    results = models.JSONField(default=list)
    # The outcome of the latest `branch` step.
    branch = models.CharField(blank=True)
    status = models.CharField(choices=RunStatus, default=RunStatus.QUEUED)
    stop_reason = models.TextField(blank=True)
    due_at = models.DateTimeField(null=True)
    # During a wait that stops on a reply, the time at which the wait began.
    awaits_reply_since = models.DateTimeField(null=True)
    advanced_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["workflow", "trigger_key"], name="run_trigger_unique")
        ]
        indexes = [
            models.Index(fields=["workflow", "created_at", "id"], name="run_log"),
            models.Index(fields=["organization", "advanced_at"], name="run_rate"),
            models.Index(
                fields=["workflow"], condition=models.Q(status="failed"), name="run_failed"
            ),
            models.Index(
                fields=["organization", "due_at"],
                condition=models.Q(due_at__isnull=False),
                name="run_due",
            ),
        ]

    def load_record(self, kind: str) -> Any:
        """Read the current row of the run's record of `kind`, or None if it is deleted."""
        record_id = getattr(self, f"{kind}_id")
        return record_id and RECORD_MODELS[kind].objects.filter(id=record_id).first()


class Rotation(TenantModel):
    """The number of contacts that one round robin step has assigned."""

    workflow = models.ForeignKey(Workflow, models.CASCADE, related_name="+", db_index=False)
    step_index = models.PositiveSmallIntegerField()
    assignment_count = models.PositiveBigIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["workflow", "step_index"], name="rotation_unique")
        ]
