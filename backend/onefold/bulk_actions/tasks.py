from datetime import timedelta

from django.db.models import Q
from django.utils import timezone

from onefold.bulk_actions.job import continue_action, list_running_actions
from onefold.bulk_actions.models import BulkAction, BulkActionStatus
from onefold.core.jobs import periodic_task
from onefold.core.tenancy import delete_matching_rows, list_organization_ids, organization_scope

RETENTION_PERIOD = timedelta(days=30)


@periodic_task(timedelta(seconds=30))
def resume_running_actions() -> None:
    for organization_id in list_organization_ids(BulkAction, Q(status=BulkActionStatus.RUNNING)):
        with organization_scope(organization_id):
            for action_id in list_running_actions().values_list("id", flat=True):
                continue_action.delay(str(organization_id), str(action_id))


@periodic_task(timedelta(hours=1))
def purge_old_actions() -> None:
    is_expired = Q(created_at__lt=timezone.now() - RETENTION_PERIOD)
    delete_matching_rows(BulkAction, is_expired)
