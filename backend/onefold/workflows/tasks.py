from datetime import timedelta

from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from onefold.core.jobs import periodic_task
from onefold.core.models import HAS_ACTIVE_SUBSCRIPTION
from onefold.core.tenancy import delete_matching_rows, list_organization_ids, organization_scope
from onefold.workflows.engine import advance_runs
from onefold.workflows.models import Workflow, WorkflowRun
from onefold.workflows.timed_triggers import RUN_BUILDERS, scan_timed_triggers

RUN_RETENTION_PERIOD = timedelta(days=90)


@periodic_task(timedelta(seconds=10))
def sweep_due_runs() -> None:
    is_due = HAS_ACTIVE_SUBSCRIPTION & Q(due_at__lte=timezone.now())
    for organization_id in list_organization_ids(WorkflowRun, is_due):
        advance_runs.delay(str(organization_id))


@shared_task
def scan_organization(organization_id: str) -> None:
    with organization_scope(organization_id):
        scan_timed_triggers()


@periodic_task(timedelta(minutes=1))
def sweep_timed_triggers() -> None:
    is_timed = HAS_ACTIVE_SUBSCRIPTION & Q(enabled=True, trigger__type__in=list(RUN_BUILDERS))
    for organization_id in list_organization_ids(Workflow, is_timed):
        scan_organization.delay(str(organization_id))


@periodic_task(timedelta(hours=6))
def purge_ended_runs() -> None:
    cutoff = timezone.now() - RUN_RETENTION_PERIOD
    is_expired = Q(due_at=None, created_at__lt=cutoff) & ~Q(advanced_at__gte=cutoff)
    delete_matching_rows(WorkflowRun, is_expired)
