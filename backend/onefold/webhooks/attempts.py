"""One HTTP request, signed to the Standard Webhooks specification."""

from dataclasses import dataclass
from time import monotonic

import standardwebhooks
from django.utils import timezone

from onefold.core.outgoing_http import (
    ConnectionFailed,
    OutgoingError,
    PrivateAddress,
    open_stream,
    read_body,
)
from onefold.webhooks.models import DeliveryFailure, Webhook, WebhookDelivery

TIMEOUT_SECONDS = 15
MAX_RESPONSE_BYTES = 64 * 1024
EXCERPT_LENGTH = 500


@dataclass(frozen=True)
class Outcome:
    # Blank for a 2xx response.
    failure: str
    response_status: int | None = None
    response_excerpt: str = ""


def build_headers(webhook: Webhook, delivery: WebhookDelivery) -> dict[str, str]:
    message_id, now = str(delivery.id), timezone.now()
    signer = standardwebhooks.Webhook(webhook.secret)
    return {
        "Content-Type": "application/json",
        "webhook-id": message_id,
        "webhook-timestamp": str(int(now.timestamp())),
        "webhook-signature": signer.sign(message_id, now, delivery.body),
    }


def post_delivery(webhook: Webhook, delivery: WebhookDelivery) -> Outcome:
    deadline = monotonic() + TIMEOUT_SECONDS
    try:
        response = open_stream(
            "POST",
            webhook.url,
            timeout_seconds=TIMEOUT_SECONDS,
            headers=build_headers(webhook, delivery),
            body=delivery.body.encode(),
        )
    except PrivateAddress:
        return Outcome(DeliveryFailure.PRIVATE_ADDRESS)
    except ConnectionFailed:
        return Outcome(DeliveryFailure.CONNECTION_FAILED)
    except OutgoingError:
        return Outcome(DeliveryFailure.NO_RESPONSE)
    try:
        body = read_body(response, MAX_RESPONSE_BYTES, deadline)
    except OutgoingError:
        # The status alone decides the outcome.
        body = b""
    failure = "" if 200 <= response.status < 300 else DeliveryFailure.ERROR_STATUS
    excerpt = body.decode(errors="replace").replace("\0", "")[:EXCERPT_LENGTH]
    return Outcome(failure, response.status, excerpt)
