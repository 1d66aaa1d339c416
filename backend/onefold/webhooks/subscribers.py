from onefold.core.events import ALL_EVENTS, subscribe_on_request
from onefold.core.models import Event
from onefold.webhooks.models import Webhook
from onefold.webhooks.payloads import describe_event
from onefold.webhooks.services import queue_delivery
from onefold.webhooks.subscriptions import MODULE_NAME


@subscribe_on_request(MODULE_NAME)
def queue_event_deliveries(event: Event) -> None:
    for webhook in Webhook.objects.filter(
        is_enabled=True,
        event_types__overlap=[event.type, ALL_EVENTS],
        created_at__lte=event.created_at,
    ):
        data = describe_event(event)
        queue_delivery(webhook, event.type, data, event.contact_id, event.created_at)
