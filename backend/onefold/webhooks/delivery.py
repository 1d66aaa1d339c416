"""Sends due deliveries at least once each. A webhook has one request in flight at a time."""

from datetime import timedelta
from http import HTTPStatus
from random import uniform
from time import monotonic
from uuid import UUID

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from onefold.core.jobs import enqueue_on_commit
from onefold.core.realtime import publish_change
from onefold.core.tenancy import organization_scope
from onefold.webhooks.attempts import Outcome, post_delivery
from onefold.webhooks.models import (
    TEST_EVENT_TYPE,
    DeliveryStatus,
    DisabledReason,
    Webhook,
    WebhookDelivery,
)
from onefold.webhooks.subscriptions import cancel_pending_deliveries, disable_webhook

RETRY_DELAYS = [
    *(timedelta(minutes=minutes) for minutes in (0.5, 5, 30)),
    *(timedelta(hours=hours) for hours in (2, 5, 10, 14, 20, 24)),
]
MAX_JITTER_FACTOR = 1.1
# After a worker's crash, the delivery that it claimed is sent again when this has passed.
CLAIM_TIMEOUT = timedelta(minutes=2)
# A failure this slow pauses the webhook, so that an unresponsive endpoint cannot block a worker.
SLOW_FAILURE_DURATION = timedelta(seconds=5)
PAUSE_DURATION = timedelta(seconds=30)
SLICE_SECONDS = 2


def lock_webhook(webhook_id: UUID | str) -> Webhook | None:
    return Webhook.objects.select_for_update(no_key=True).filter(id=webhook_id).first()


@transaction.atomic
def claim_due_delivery(webhook_id: str) -> WebhookDelivery | None:
    webhook, now = lock_webhook(webhook_id), timezone.now()
    if webhook is None or webhook.available_at > now:
        return None
    if not webhook.is_enabled:
        cancel_pending_deliveries(webhook)
        return None
    if not webhook.secret:
        disable_webhook(webhook, DisabledReason.SECRET_MISSING)
        return None
    delivery = webhook.deliveries.filter(due_at__lte=now).order_by("due_at", "id").first()
    if delivery:
        webhook.available_at = now + CLAIM_TIMEOUT
        webhook.save(update_fields=["available_at"])
    return delivery


def get_retry_delay(delivery: WebhookDelivery) -> timedelta | None:
    """Return the delay after a failure of the attempt that `attempt_count` does not count yet."""
    if delivery.event_type == TEST_EVENT_TYPE or delivery.attempt_count >= len(RETRY_DELAYS):
        return None
    return RETRY_DELAYS[delivery.attempt_count] * uniform(1, MAX_JITTER_FACTOR)


@transaction.atomic
def save_attempt(delivery: WebhookDelivery, outcome: Outcome, duration: timedelta) -> None:
    webhook, now = lock_webhook(delivery.webhook_id), timezone.now()
    if webhook is None:
        return
    is_slow_failure = outcome.failure and duration >= SLOW_FAILURE_DURATION
    webhook.available_at = now + PAUSE_DURATION if is_slow_failure else now
    webhook.is_failing = bool(outcome.failure)
    webhook.save(update_fields=["available_at", "is_failing"])
    # An admin may have replaced the URL during the request.
    if outcome.response_status == HTTPStatus.GONE and webhook.url == delivery.webhook.url:
        disable_webhook(webhook, DisabledReason.GONE)
    status, due_at = DeliveryStatus.FAILED, None
    if not outcome.failure:
        status = DeliveryStatus.SUCCEEDED
    elif webhook.is_enabled and (delay := get_retry_delay(delivery)):
        status, due_at = DeliveryStatus.PENDING, now + delay
    WebhookDelivery.objects.filter(id=delivery.id).update(
        status=status,
        due_at=due_at,
        attempt_count=delivery.attempt_count + 1,
        attempted_at=now,
        failure=outcome.failure,
        response_status=outcome.response_status,
        response_excerpt=outcome.response_excerpt,
        duration_ms=duration // timedelta(milliseconds=1),
    )


@shared_task
def deliver_due_webhooks(organization_id: str, webhook_id: str) -> None:
    """Send one webhook's due deliveries for SLICE_SECONDS, then requeue."""
    slice_end, attempt_count = monotonic() + SLICE_SECONDS, 0
    with organization_scope(organization_id):
        while delivery := claim_due_delivery(webhook_id):
            start = monotonic()
            outcome = post_delivery(delivery.webhook, delivery)
            save_attempt(delivery, outcome, timedelta(seconds=monotonic() - start))
            attempt_count += 1
            if monotonic() > slice_end:
                enqueue_on_commit(deliver_due_webhooks, organization_id, webhook_id)
                break
        if attempt_count:
            publish_change(WebhookDelivery.resource_name)
