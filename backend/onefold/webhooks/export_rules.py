from onefold.webhooks.models import DisabledReason, Webhook, WebhookDelivery

EXPORTED_MODELS = [Webhook]
EXCLUDED_MODELS = {WebhookDelivery: "a 30-day log of copies of the exported events"}
# A webhook without its secret is disabled, so its state is not exported either.
EXCLUDED_FIELDS = {
    Webhook: ["secret", "is_enabled", "disabled_reason", "is_failing", "available_at"]
}


def finish_restore() -> None:
    Webhook.objects.update(is_enabled=False, disabled_reason=DisabledReason.SECRET_MISSING)
