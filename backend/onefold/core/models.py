from typing import Any, ClassVar, Self
from uuid import UUID
from zoneinfo import ZoneInfo

from django.conf import settings
from django.core.validators import RegexValidator
from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from uuid_utils.compat import uuid7

from onefold.core.cursors import prepare_statements
from onefold.core.money import validate_currency
from onefold.core.regions import validate_country, validate_time_zone
from onefold.core.tenancy import ModelT, TenantManager, get_active_organization_id


def generate_id() -> UUID:
    """Return a time-ordered UUID. It is guessable, so public links need their own token."""
    return uuid7()


class SubscriptionStatus(models.TextChoices):
    ACTIVE = "active"
    PAST_DUE = "past_due"
    INACTIVE = "inactive"


# Matches the rows of an organization whose scheduled work may run.
HAS_ACTIVE_SUBSCRIPTION = models.Q(organization__subscription_status=SubscriptionStatus.ACTIVE)


class Hosting(models.TextChoices):
    CLOUD = "cloud"
    SELF = "self"


class Organization(models.Model):
    id = models.UUIDField(primary_key=True, default=generate_id)
    name = models.CharField(_("name"), max_length=120)
    plan = models.CharField(max_length=40, default="standard")
    subscription_status = models.CharField(
        choices=SubscriptionStatus, default=SubscriptionStatus.ACTIVE
    )
    hosting = models.CharField(choices=Hosting, default=Hosting.SELF)
    locale = models.CharField(choices=settings.LANGUAGES, default="en")
    country = models.CharField(_("country"), default="US", validators=[validate_country])
    currency = models.CharField(_("currency"), default="USD", validators=[validate_currency])
    time_zone = models.CharField(_("time zone"), default="UTC", validators=[validate_time_zone])
    brand_color = models.CharField(
        _("brand color"),
        max_length=7,
        default="#1565C0",
        validators=[RegexValidator(r"\A#[0-9A-Fa-f]{6}\Z", _("Use a colour such as #1565C0."))],
    )
    logo = models.ForeignKey(
        "files.StoredFile", models.SET_NULL, null=True, blank=True, related_name="+"
    )
    address = models.TextField(_("address"), max_length=500, blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    deletion_due_at = models.DateTimeField(null=True, blank=True, editable=False)
    # Event types by module name. Every write has this row loaded, so the check costs no query.
    requested_events = models.JSONField(default=dict, blank=True, editable=False)
    # True from sign-up until Home's first-run checklist is complete or dismissed.
    shows_setup_checklist = models.BooleanField(db_default=False, default=False, editable=False)
    # True from the restore of an export until the operator first sets the status to active.
    awaits_activation = models.BooleanField(db_default=False, default=False, editable=False)
    # Null for the server's STORAGE_QUOTA_GB, and 0 for no quota.
    storage_quota_gb = models.PositiveIntegerField(null=True, blank=True, editable=False)
    requires_two_step = models.BooleanField(db_default=False, default=False)

    @property
    def is_active(self) -> bool:
        return self.subscription_status == SubscriptionStatus.ACTIVE

    @property
    def tzinfo(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    @property
    def logo_path(self) -> str | None:
        # The query makes a new logo a new URL for caches.
        return f"/logos/{self.id}?version={self.logo_id.hex[:8]}" if self.logo_id else None

    @property
    def logo_url(self) -> str | None:
        return f"{settings.PUBLIC_URL}{self.logo_path}" if self.logo_id else None


class OrganizationField(models.ForeignKey):
    """Defaults to the active organization. Migrations, which have none, see a plain foreign key."""

    def deconstruct(self) -> Any:
        name, _path, args, options = super().deconstruct()
        options.pop("default", None)
        return name, "django.db.models.ForeignKey", args, options


class TenantModel(models.Model):
    """A row of one organization. Queries and inserts use the active organization."""

    id = models.UUIDField(primary_key=True, default=generate_id)
    organization = OrganizationField(
        Organization, models.CASCADE, related_name="+", default=get_active_organization_id
    )
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    objects: ClassVar[TenantManager[Self]] = TenantManager()

    # The first segment of the model's API path, as named in events: "contacts".
    resource_name: ClassVar[str]

    class Meta:
        abstract = True

    @prepare_statements()
    def save(self, **options: Any) -> None:
        super().save(**options)

    @classmethod
    def find_current_id(cls, former_id: UUID) -> UUID | None:
        """Return the id of the row that `former_id` was merged into, in a model with merges."""
        return None


class Record(TenantModel):
    """A tenant row that users edit."""

    updated_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True

    def assign_values(self, values: dict[str, Any]) -> list[str]:
        """Set the attributes in `values` and return the names of those that changed."""
        changed_names = [name for name in values if not self.has_value(name, values[name])]
        for name, value in values.items():
            setattr(self, name, value)
        if changed_names:
            self.updated_at = timezone.now()
        return changed_names

    def has_value(self, name: str, value: Any) -> bool:
        """Compare attribute `name` with `value`, without loading a related row."""
        if hasattr(self, f"{name}_id"):
            return bool(getattr(self, f"{name}_id") == (value and value.pk))
        return bool(getattr(self, name) == value)


class UndeletedManager(TenantManager[ModelT]):
    condition = models.Q(deleted_at=None)


class RestorableRecord(Record):
    """A record that stays restorable for 30 days after its deletion."""

    deleted_at = models.DateTimeField(null=True, editable=False)

    objects: ClassVar[UndeletedManager[Self]] = UndeletedManager()
    including_deleted: ClassVar[TenantManager[Self]] = TenantManager()

    class Meta:
        abstract = True

    def set_deleted(self, is_deleted: bool) -> None:
        self.updated_at = timezone.now()
        self.deleted_at = self.updated_at if is_deleted else None
        self.save(update_fields=["deleted_at", "updated_at"])


class Event(TenantModel):
    """Something that happened, such as `deal.won`. The timeline reads these rows."""

    type = models.CharField()
    resource = models.CharField()
    record_id = models.UUIDField()
    actor = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+", db_index=False
    )
    source = models.CharField()
    contact = models.ForeignKey(
        "contacts.Contact", models.CASCADE, null=True, related_name="+", db_index=False
    )
    data = models.JSONField(default=dict)
    is_pending = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["contact", "created_at", "id"], name="event_timeline"),
            models.Index(fields=["organization", "created_at", "id"], name="event_audit_log"),
            # Finds a record's events that are on no timeline, such as its deletion.
            models.Index(
                fields=["record_id"], condition=models.Q(contact=None), name="event_record"
            ),
            models.Index(fields=["actor", "organization", "created_at"], name="event_actor"),
            models.Index(fields=["organization", "resource", "created_at"], name="event_resource"),
            models.Index(
                fields=["organization", "created_at"],
                condition=models.Q(is_pending=True),
                name="event_pending",
            ),
        ]


class IdempotencyRecord(TenantModel):
    """The first response to a write that carried an Idempotency-Key."""

    user_id = models.UUIDField()
    key = models.CharField()
    request_digest = models.CharField()
    status_code = models.PositiveSmallIntegerField(null=True)
    response_body = models.BinaryField(default=b"")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["organization", "user_id", "key"], name="idempotency_key_unique"
            )
        ]


class RateLimitCounter(models.Model):
    key = models.CharField(primary_key=True)
    request_count = models.PositiveIntegerField()
    expires_at = models.DateTimeField(db_index=True)
