from django.conf import settings
from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from onefold.contacts.models import MAX_TAG_LENGTH, Contact
from onefold.core.models import RestorableRecord, TenantModel
from onefold.inbox.models import MAX_SUBJECT_LENGTH, FailureCode, Message

MAX_NAME_LENGTH = 120
# A recipient whose send was deferred comes after those not yet tried.
SENDING_ORDER = ("deferral_count", "id")


class CampaignChannel(models.TextChoices):
    EMAIL = "email"
    SMS = "sms"


class CampaignStatus(models.TextChoices):
    DRAFT = "draft"
    SCHEDULED = "scheduled"
    SENDING = "sending"
    PAUSED = "paused"
    SENT = "sent"
    FAILED = "failed"
    CANCELED = "canceled"


class RecipientStatus(models.TextChoices):
    PENDING = "pending"
    # In a worker's open batch.
    CLAIMED = "claimed"
    SENT = "sent"
    DELIVERED = "delivered"
    BOUNCED = "bounced"
    FAILED = "failed"
    UNKNOWN = "unknown"
    SKIPPED = "skipped"


class CampaignReason(models.TextChoices):
    """The reasons that campaigns add to the inbox's failure codes."""

    DUPLICATE = "duplicate", _("Another contact in this audience has the same address.")
    CANCELED = "canceled", _("The campaign was cancelled.")
    RESTORED = "restored", _("Restored from an export. Check that the original did not finish.")
    NO_RECIPIENTS = "no_recipients", _("Nobody with this tag can receive this campaign.")
    NO_POSTAL_ADDRESS = (
        "no_postal_address",
        _("Add your postal address in Settings. Marketing email must show it."),
    )


REASON_LABELS = {reason.value: reason.label for reason in (*FailureCode, *CampaignReason)}


class Campaign(RestorableRecord):
    resource_name = "campaigns"

    name = models.CharField(_("name"), max_length=MAX_NAME_LENGTH, blank=True)
    channel = models.CharField(_("channel"), choices=CampaignChannel, default=CampaignChannel.EMAIL)
    audience_tag = models.CharField(_("audience tag"), max_length=MAX_TAG_LENGTH, blank=True)
    subject = models.CharField(_("subject"), max_length=MAX_SUBJECT_LENGTH, blank=True)
    # Sanitized HTML for email, and plain text for SMS.
    body = models.TextField(_("body"), blank=True)
    scheduled_at = models.DateTimeField(_("scheduled at"), null=True)
    # The member who is notified when sending stops by itself.
    owner = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )

    status = models.CharField(choices=CampaignStatus, default=CampaignStatus.DRAFT)
    # A key of REASON_LABELS: why the campaign paused itself or failed.
    status_reason = models.CharField(blank=True)
    started_at = models.DateTimeField(null=True)
    finished_at = models.DateTimeField(null=True)

    # Counts of the recipient rows, which stats.refresh_stats() recomputes.
    stats = models.JSONField(default=dict)
    has_stale_stats = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["organization", "created_at", "id"], name="campaign_created"),
            models.Index(fields=["status", "scheduled_at"], name="campaign_due"),
            models.Index(
                fields=["organization"],
                condition=models.Q(has_stale_stats=True),
                name="campaign_stale_stats",
            ),
        ]


class CampaignRecipient(TenantModel):
    """One row for each contact who had the audience tag when the campaign started."""

    campaign = models.ForeignKey(Campaign, models.CASCADE, related_name="+", db_index=False)
    contact = models.ForeignKey(Contact, models.CASCADE, related_name="+")
    message = models.ForeignKey(Message, models.SET_NULL, null=True, related_name="+")
    # Blank until a worker claims the row.
    address = models.CharField(blank=True)
    status = models.CharField(choices=RecipientStatus, default=RecipientStatus.PENDING)
    # A key of REASON_LABELS.
    reason = models.CharField(blank=True)
    deferral_count = models.PositiveSmallIntegerField(default=0)
    # Set while the row is in an open batch, which this instant identifies.
    claimed_at = models.DateTimeField(null=True)

    # Committed before the provider is called, so a crash leaves it as evidence of an attempt.
    sent_at = models.DateTimeField(null=True)
    opened_at = models.DateTimeField(null=True)
    clicked_at = models.DateTimeField(null=True)
    unsubscribed_at = models.DateTimeField(null=True)
    # The last GET of the unsubscribe link, which is how tracking.py recognizes a scanner.
    unsubscribe_fetched_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["campaign", "created_at", "id"], name="recipient_campaign"),
            models.Index(fields=["address", "campaign"], name="recipient_address"),
            models.Index(
                fields=["campaign", *SENDING_ORDER],
                condition=models.Q(status=RecipientStatus.PENDING),
                name="recipient_pending",
            ),
            models.Index(
                fields=["claimed_at"],
                condition=models.Q(claimed_at__isnull=False),
                name="recipient_claimed",
            ),
        ]


class SendingThrottle(TenantModel):
    """Throttles all campaigns of one channel. Its row lock also serializes their claims."""

    channel = models.CharField(choices=CampaignChannel)
    next_send_at = models.DateTimeField(default=timezone.now)
    consecutive_failure_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["organization", "channel"], name="throttle_unique")
        ]
