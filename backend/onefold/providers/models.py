from uuid import uuid4

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils.translation import gettext_lazy as _

from onefold.core.encryption import EncryptedField
from onefold.core.models import Record, TenantModel

PORT_VALIDATORS = [MinValueValidator(1), MaxValueValidator(65535)]


class ProviderKind(models.TextChoices):
    AI = "ai"
    STORAGE = "storage"
    EMAIL = "email"
    SMS = "sms"
    PAYMENTS = "payments"


class ProviderStatus(models.TextChoices):
    UNTESTED = "untested"
    WORKING = "working"
    REFUSED = "refused"
    # The last test failed for a reason other than the key.
    FAILED = "failed"


class Security(models.TextChoices):
    TLS = "tls"
    STARTTLS = "starttls"
    NONE = "none"


class Bucket(models.Model):
    """The address and key of a bucket that holds files.

    It outlives its provider and its organization, until its files are moved or deleted.
    """

    id = models.UUIDField(primary_key=True, default=uuid4)
    organization_id = models.UUIDField()
    base_url = models.CharField()
    name = models.CharField()
    region = models.CharField()
    access_key_id = models.CharField()
    secret = EncryptedField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["organization_id", "base_url", "name"], name="bucket_unique"
            )
        ]


class Provider(Record):
    """An organization's account with an outside service. Each kind uses some of the columns."""

    resource_name = "providers"

    # The id is part of the webhook URL.
    id = models.UUIDField(primary_key=True, default=uuid4)
    kind = models.CharField(_("kind"), choices=ProviderKind)
    status = models.CharField(choices=ProviderStatus, default=ProviderStatus.UNTESTED)
    checked_at = models.DateTimeField(null=True)

    base_url = models.CharField(_("base url"), max_length=500, blank=True)
    # The access key id, the mailbox's user name or the account SID.
    username = models.CharField(_("username"), max_length=320, blank=True)
    # The API key, the secret access key, the password or the auth token.
    secret = EncryptedField(_("secret"), max_length=2000, blank=True)
    webhook_secret = EncryptedField(_("webhook secret"), max_length=2000, blank=True)

    chat_model = models.CharField(_("chat model"), max_length=200, blank=True)
    transcription_model = models.CharField(_("transcription model"), max_length=200, blank=True)

    bucket_name = models.CharField(_("bucket name"), max_length=255, blank=True)
    region = models.CharField(_("region"), max_length=63, blank=True)
    bucket = models.ForeignKey(Bucket, models.SET_NULL, null=True, related_name="providers")

    smtp_host = models.CharField(_("smtp host"), max_length=253, blank=True)
    smtp_port = models.IntegerField(_("smtp port"), default=587, validators=PORT_VALIDATORS)
    smtp_security = models.CharField(
        _("smtp security"), choices=Security, default=Security.STARTTLS
    )
    imap_host = models.CharField(_("imap host"), max_length=253, blank=True)
    imap_port = models.IntegerField(_("imap port"), default=993, validators=PORT_VALIDATORS)
    imap_security = models.CharField(_("imap security"), choices=Security, default=Security.TLS)

    # An email address, or a phone number in E.164 format.
    from_address = models.CharField(_("from address"), max_length=254, blank=True)
    from_name = models.CharField(_("from name"), max_length=120, blank=True)
    sends_per_minute = models.IntegerField(
        _("sends per minute"),
        default=60,
        validators=[MinValueValidator(1), MaxValueValidator(1_000_000)],
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["organization", "kind"], name="provider_kind_unique")
        ]


class MailboxGrant(TenantModel):
    """The OAuth 2 tokens of an email provider that has no password."""

    provider = models.OneToOneField(Provider, models.CASCADE, related_name="+")
    # The `name` of an entry of settings.MAILBOX_OAUTH_SERVERS.
    server_name = models.CharField()
    access_token = EncryptedField()
    refresh_token = EncryptedField()
    expires_at = models.DateTimeField()


class AiSettings(Record):
    """It outlives the AI provider, so replacing a key keeps the limit."""

    resource_name = "ai"

    daily_call_limit = models.PositiveIntegerField(default=500)
    scores_leads = models.BooleanField(default=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["organization"], name="ai_settings_unique")]


class AiUsage(TenantModel):
    """The AI calls of one day in the organization's time zone."""

    date = models.DateField()
    call_count = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["organization", "date"], name="ai_usage_unique")
        ]
