from base64 import b64encode
from secrets import token_bytes

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from onefold.core.encryption import EncryptedField
from onefold.core.models import Record, TenantModel

TEST_EVENT_TYPE = "webhook.test"


def generate_secret() -> str:
    return f"whsec_{b64encode(token_bytes(32)).decode()}"


class DisabledReason(models.TextChoices):
    GONE = "gone"
    SECRET_MISSING = "secret_missing"


class Webhook(Record):
    """An endpoint that receives the events in `event_types`, and calls from workflows."""

    resource_name = "webhooks"

    name = models.CharField(_("name"), max_length=120)
    url = models.CharField(_("address"), max_length=2000)
    event_types = ArrayField(models.CharField(), default=list, blank=True)
    secret = EncryptedField(default="", editable=False)
    is_enabled = models.BooleanField(default=True)
    # Blank unless the server itself disabled the webhook.
    disabled_reason = models.CharField(choices=DisabledReason, blank=True, editable=False)
    # Whether the latest attempt failed.
    is_failing = models.BooleanField(default=False, editable=False)
    # No attempt starts before this time: one is in flight, or the endpoint just timed out.
    available_at = models.DateTimeField(default=timezone.now, editable=False)


class DeliveryStatus(models.TextChoices):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class DeliveryFailure(models.TextChoices):
    ERROR_STATUS = "error_status"
    CONNECTION_FAILED = "connection_failed"
    PRIVATE_ADDRESS = "private_address"
    NO_RESPONSE = "no_response"
    DISABLED = "disabled"


class WebhookDelivery(TenantModel):
    """One message to one webhook, with the outcome of its latest attempt."""

    resource_name = "webhook-deliveries"

    webhook = models.ForeignKey(Webhook, models.CASCADE, related_name="deliveries", db_index=False)
    # The payload can hold this contact's details, so erasure deletes the row.
    contact = models.ForeignKey("contacts.Contact", models.CASCADE, null=True, related_name="+")
    event_type = models.CharField()
    # The exact text that every attempt signs and sends.
    body = models.TextField()
    status = models.CharField(choices=DeliveryStatus, default=DeliveryStatus.PENDING)
    # Null unless the status is pending.
    due_at = models.DateTimeField(null=True)
    attempt_count = models.PositiveIntegerField(default=0)
    attempted_at = models.DateTimeField(null=True)
    failure = models.CharField(choices=DeliveryFailure, blank=True)
    response_status = models.PositiveSmallIntegerField(null=True)
    response_excerpt = models.TextField(blank=True)
    duration_ms = models.PositiveIntegerField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["webhook", "created_at", "id"], name="webhook_delivery_log"),
            models.Index(
                fields=["webhook", "due_at"],
                condition=models.Q(due_at__isnull=False),
                name="webhook_delivery_due",
            ),
        ]
