from datetime import timedelta

from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from onefold.core.jobs import periodic_task
from onefold.core.tenancy import delete_matching_rows, list_organization_ids, organization_scope
from onefold.imports.importers import IMPORT_MODELS
from onefold.imports.job import run_import
from onefold.imports.models import UNSTARTED_STATUSES

DRAFT_LIFETIME = timedelta(days=1)
RESULT_LIFETIME = timedelta(days=30)


@shared_task
def run_import_job(organization_id: str, import_id: str) -> None:
    with organization_scope(organization_id):
        run_import(import_id)


@periodic_task(timedelta(seconds=30))
def resume_due_imports() -> None:
    is_due = Q(due_at__lte=timezone.now())
    for model in IMPORT_MODELS.values():
        for organization_id in list_organization_ids(model, is_due):
            with organization_scope(organization_id):
                for import_id in model.objects.filter(is_due).values_list("id", flat=True):
                    run_import_job.delay(str(organization_id), str(import_id))


@periodic_task(timedelta(hours=1))
def purge_old_imports() -> None:
    """Uploads and row errors hold personal data, so they do not outlive their use."""
    now = timezone.now()
    is_expired = Q(created_at__lt=now - RESULT_LIFETIME) | Q(
        created_at__lt=now - DRAFT_LIFETIME, status__in=UNSTARTED_STATUSES
    )
    for model in IMPORT_MODELS.values():
        delete_matching_rows(model, is_expired)
