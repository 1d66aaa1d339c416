from datetime import timedelta

from dev.demo._organizations import Demo
from dev.ports import WEBHOOK_RECEIVER_PORT
from onefold.core.models import Event
from onefold.webhooks.models import DeliveryFailure, DeliveryStatus, WebhookDelivery
from onefold.webhooks.payloads import build_body, describe_event
from onefold.webhooks.subscriptions import create_webhook

LOAD_ORDER = 95
EVENT_TYPES = ["deal.won", "invoice.paid", "invoice.sent", "payment.received"]
URL = f"http://127.0.0.1:{WEBHOOK_RECEIVER_PORT}/hooks/accounting"


def load_data(demo: Demo) -> None:
    values = {"name": "Accounting sync", "url": URL, "event_types": EVENT_TYPES}
    webhook = create_webhook(demo.owner, values)
    events = Event.objects.filter(type__in=EVENT_TYPES).order_by("-created_at")[:6]
    for index, event in enumerate(events):
        has_failed = index == 2
        created_at = webhook.created_at - timedelta(days=index * 2, minutes=37 * (index + 1))
        WebhookDelivery.objects.create(
            webhook=webhook,
            contact_id=event.contact_id,
            event_type=event.type,
            body=build_body(event.type, created_at, describe_event(event)),
            created_at=created_at,
            attempted_at=created_at + timedelta(hours=76 if has_failed else 0),
            attempt_count=10 if has_failed else 1,
            status=DeliveryStatus.FAILED if has_failed else DeliveryStatus.SUCCEEDED,
            failure=DeliveryFailure.ERROR_STATUS if has_failed else "",
            response_status=503 if has_failed else 200,
            response_excerpt="Service Unavailable" if has_failed else '{"ok":true}',
            duration_ms=84 + 13 * index,
        )
