from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from django.utils import timezone
from django.utils.translation import gettext as _

from onefold.core.errors import Conflict
from onefold.core.jobs import enqueue_on_commit
from onefold.core.json import dump_json
from onefold.webhooks.delivery import deliver_due_webhooks
from onefold.webhooks.models import Webhook, WebhookDelivery


def queue_delivery(
    webhook: Webhook,
    event_type: str,
    data: Mapping[str, Any],
    contact_id: UUID | None = None,
    occurred_at: datetime | None = None,
) -> WebhookDelivery:
    """Store a delivery in the current transaction. A worker sends it after commit.

    Pass `contact_id` when `data` describes a contact, so that erasure deletes the delivery.
    """
    if not webhook.is_enabled:
        raise Conflict(_("This webhook is turned off. Turn it on first."), "webhook_disabled")
    now = timezone.now()
    payload = {"type": event_type, "timestamp": occurred_at or now, "data": data}
    delivery = WebhookDelivery.objects.create(
        webhook=webhook,
        contact_id=contact_id,
        event_type=event_type,
        body=dump_json(payload).decode(),
        due_at=now,
    )
    enqueue_on_commit(deliver_due_webhooks, str(webhook.organization_id), str(webhook.id))
    return delivery
