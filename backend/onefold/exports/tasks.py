from datetime import timedelta

from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from onefold.core.jobs import periodic_task
from onefold.core.tenancy import delete_matching_rows, list_organization_ids, organization_scope
from onefold.exports import jobs
from onefold.exports.models import ExportJob


@shared_task
def run_export(organization_id: str) -> None:
    with organization_scope(organization_id):
        if job := jobs.claim_job():
            jobs.run_job(job)


@periodic_task(timedelta(minutes=1))
def sweep_exports() -> None:
    for organization_id in list_organization_ids(ExportJob, jobs.get_claimable_condition()):
        run_export.delay(str(organization_id))


@periodic_task(timedelta(hours=1))
def purge_expired_exports() -> None:
    is_expired = Q(expires_at__lt=timezone.now())
    # files.cleanup deletes each archive, which no row then refers to.
    delete_matching_rows(ExportJob, is_expired)
