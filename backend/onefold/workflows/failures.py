"""Tells the team of a failed run, whose remaining steps wait for a retry."""

from django.utils import timezone
from django.utils.text import format_lazy
from django.utils.translation import gettext_lazy as _

from onefold.accounts.models import Member
from onefold.core.actors import Actor, Role
from onefold.notifications.services import notify_member
from onefold.workflows.models import RunStatus, WorkflowRun


def notify_of_failure(run: WorkflowRun, author: Actor | None) -> None:
    """Notify `author`, or else the owners, if `run` is its workflow's first failure of the day."""
    day_start = timezone.localtime().replace(hour=0, minute=0, second=0, microsecond=0)
    failed_runs = WorkflowRun.objects.filter(
        workflow=run.workflow_id, status=RunStatus.FAILED, advanced_at__gte=day_start
    )
    if failed_runs.exclude(id=run.id).exists():
        return
    owner_ids = Member.objects.filter(role=Role.OWNER).values_list("user_id", flat=True)
    sender = Actor(run.organization, source="workflow")
    title = _("A workflow run failed")
    body = format_lazy("{} · {}", run.workflow.name, run.results[-1]["message"])
    for user_id in [author.user_id] if author else owner_ids:
        notify_member(sender, user_id, "workflow", title, body, run, run.contact_id)
