from datetime import timedelta

from django.db.models import Q
from django.utils import timezone

from onefold.core.jobs import periodic_task
from onefold.core.tenancy import delete_matching_rows, list_organization_ids, organization_scope
from onefold.webhooks.delivery import deliver_due_webhooks
from onefold.webhooks.models import WebhookDelivery

RETENTION_PERIOD = timedelta(days=30)


@periodic_task(timedelta(seconds=15))
def sweep_due_webhooks() -> None:
    now = timezone.now()
    is_due = Q(due_at__lte=now, webhook__available_at__lte=now)
    for organization_id in list_organization_ids(WebhookDelivery, is_due):
        with organization_scope(organization_id):
            due = WebhookDelivery.objects.filter(is_due)
            webhook_ids = list(due.values_list("webhook_id", flat=True).distinct())
        for webhook_id in webhook_ids:
            deliver_due_webhooks.delay(str(organization_id), str(webhook_id))


@periodic_task(timedelta(hours=1))
def purge_webhook_deliveries() -> None:
    is_expired = Q(created_at__lt=timezone.now() - RETENTION_PERIOD, due_at=None)
    delete_matching_rows(WebhookDelivery, is_expired)
