"""Creates, edits and disables webhooks, and keeps the organization's requested events current."""

from collections.abc import Iterable
from itertools import chain
from typing import Any

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.core.actors import Actor
from onefold.core.errors import Conflict
from onefold.core.events import record_event, request_events
from onefold.core.realtime import publish_change
from onefold.webhooks.models import (
    DeliveryFailure,
    DeliveryStatus,
    DisabledReason,
    Webhook,
    WebhookDelivery,
    generate_secret,
)

MODULE_NAME = "webhooks"
MAX_WEBHOOK_COUNT = 20


def list_subscribed_types() -> Iterable[str]:
    webhooks = Webhook.objects.filter(is_enabled=True)
    return chain.from_iterable(webhooks.values_list("event_types", flat=True))


def cancel_pending_deliveries(webhook: Webhook) -> None:
    pending = WebhookDelivery.objects.filter(webhook=webhook, due_at__isnull=False)
    pending.update(status=DeliveryStatus.FAILED, failure=DeliveryFailure.DISABLED, due_at=None)
    publish_change(WebhookDelivery.resource_name)


@transaction.atomic
def create_webhook(actor: Actor, values: dict[str, Any]) -> Webhook:
    webhook = Webhook.objects.create(**values, secret=generate_secret())
    request_events(MODULE_NAME, list_subscribed_types)
    # The organization's row is locked by now, so concurrent creates cannot pass the limit.
    if Webhook.objects.count() > MAX_WEBHOOK_COUNT:
        raise ValidationError(_("You can have at most %d webhooks.") % MAX_WEBHOOK_COUNT)
    record_event(actor, "created", webhook, name=webhook.name)
    return webhook


@transaction.atomic(savepoint=False)
def update_webhook(actor: Actor, webhook: Webhook, values: dict[str, Any]) -> None:
    if values.get("is_enabled") and not webhook.secret:
        message = _("This webhook has no signing secret. Create a new one first.")
        raise Conflict(message, "webhook_secret_missing")
    changed_names = webhook.assign_values(values)
    if not changed_names:
        return
    if "url" in changed_names:
        webhook.is_failing = False
    if webhook.is_enabled:
        webhook.disabled_reason = ""
    else:
        cancel_pending_deliveries(webhook)
    webhook.save()
    request_events(MODULE_NAME, list_subscribed_types)
    record_event(actor, "updated", webhook, name=webhook.name)


def disable_webhook(webhook: Webhook, reason: DisabledReason) -> None:
    actor = Actor(webhook.organization, source="system")
    update_webhook(actor, webhook, {"is_enabled": False, "disabled_reason": reason})


@transaction.atomic(savepoint=False)
def replace_secret(actor: Actor, webhook: Webhook) -> None:
    webhook.secret, webhook.updated_at = generate_secret(), timezone.now()
    if webhook.disabled_reason == DisabledReason.SECRET_MISSING:
        webhook.disabled_reason = ""
    webhook.save()
    record_event(actor, "updated", webhook, name=webhook.name, fields=["secret"])


@transaction.atomic(savepoint=False)
def delete_webhook(actor: Actor, webhook: Webhook) -> None:
    record_event(actor, "deleted", webhook, name=webhook.name)
    webhook.delete()
    request_events(MODULE_NAME, list_subscribed_types)
