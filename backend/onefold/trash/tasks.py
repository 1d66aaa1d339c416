from datetime import timedelta

from django.apps import apps
from django.db.models import Q
from django.utils import timezone

from onefold.core.jobs import periodic_task
from onefold.core.models import RestorableRecord
from onefold.core.tenancy import list_organization_ids, organization_scope
from onefold.trash.retention import BATCH_SIZE, RETENTION_PERIOD, purge_batch


@periodic_task(timedelta(hours=1))
def purge_deleted_records() -> None:
    is_expired = Q(deleted_at__lt=timezone.now() - RETENTION_PERIOD)
    for model in apps.get_models():
        if issubclass(model, RestorableRecord):
            for organization_id in list_organization_ids(model, is_expired):
                with organization_scope(organization_id):
                    while purge_batch(model, is_expired) == BATCH_SIZE:
                        pass
