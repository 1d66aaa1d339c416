from datetime import timedelta

from django.db.models import Q
from django.utils import timezone

from onefold.core.events import dispatch_events
from onefold.core.jobs import periodic_task
from onefold.core.models import Event, IdempotencyRecord, RateLimitCounter
from onefold.core.search import flush_pending_lists
from onefold.core.tenancy import delete_matching_rows, list_organization_ids

RETENTION_PERIOD = timedelta(days=30)


@periodic_task(timedelta(seconds=30))
def sweep_pending_events() -> None:
    for organization_id in list_organization_ids(Event, Q(is_pending=True)):
        dispatch_events.delay(str(organization_id))


@periodic_task(timedelta(minutes=1))
def flush_search_indexes() -> None:
    flush_pending_lists()


@periodic_task(timedelta(hours=1))
def purge_request_records() -> None:
    RateLimitCounter.objects.filter(expires_at__lt=timezone.now()).delete()
    is_expired = Q(created_at__lt=timezone.now() - RETENTION_PERIOD)
    delete_matching_rows(IdempotencyRecord, is_expired)
