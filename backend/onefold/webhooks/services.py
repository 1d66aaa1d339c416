from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from django.utils import timezone
from django.utils.translation import gettext as _

from onefold.core.errors import Conflict
from onefold.core.jobs import enqueue_on_commit
from onefold.webhooks.delivery import deliver_due_webhooks
from onefold.webhooks.models import TEST_EVENT_TYPE, DeliveryStatus, Webhook, WebhookDelivery
from onefold.webhooks.payloads import build_body


def schedule_delivery(delivery: WebhookDelivery) -> None:
    """Make `delivery` due now. A worker sends it after commit."""
    webhook = delivery.webhook
    if not webhook.is_enabled:
        raise Conflict(_("This webhook is turned off. Turn it on first."), "webhook_disabled")
    delivery.status, delivery.due_at = DeliveryStatus.PENDING, timezone.now()
    delivery.save()
    enqueue_on_commit(deliver_due_webhooks, str(webhook.organization_id), str(webhook.id))


def queue_delivery(
    webhook: Webhook,
    event_type: str,
    data: Mapping[str, Any],
    contact_id: UUID | None = None,
    occurred_at: datetime | None = None,
) -> WebhookDelivery:
    """Store a delivery in the current transaction.

    Pass `contact_id` when `data` describes a contact, so that erasure deletes the delivery.
    """
    delivery = WebhookDelivery(
        webhook=webhook,
        contact_id=contact_id,
        event_type=event_type,
        body=build_body(event_type, occurred_at or timezone.now(), data),
    )
    schedule_delivery(delivery)
    return delivery


def queue_test_delivery(webhook: Webhook) -> WebhookDelivery:
    data = {"orgId": webhook.organization_id, "resource": "webhooks", "recordId": webhook.id}
    return queue_delivery(webhook, TEST_EVENT_TYPE, data)
