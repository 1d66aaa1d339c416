from typing import ClassVar, Self

from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from onefold.core.actors import STAFF_ROLES, Role
from onefold.core.encryption import EncryptedField
from onefold.core.models import Organization, Record, generate_id


class User(AbstractBaseUser):
    """A person who signs in. Users have no password, and belong to any number of organizations."""

    id = models.UUIDField(primary_key=True, default=generate_id)
    email = models.EmailField(_("email"), unique=True)
    display_name = models.CharField(_("display name"), max_length=120)
    language = models.CharField(_("language"), choices=settings.LANGUAGES, default="en")
    last_organization = models.ForeignKey(
        Organization, models.SET_NULL, null=True, related_name="+"
    )
    google_subject = models.CharField(null=True, unique=True)  # noqa: DJ001
    created_at = models.DateTimeField(default=timezone.now)
    deletion_due_at = models.DateTimeField(null=True, editable=False)
    # True once the user has confirmed their Authenticator. Every request's access check reads it.
    has_two_step = models.BooleanField(db_default=False, default=False, editable=False)
    known_device_digests = ArrayField(
        models.CharField(), db_default=[], default=list, blank=True, editable=False
    )

    objects: ClassVar[BaseUserManager[Self]] = BaseUserManager()

    USERNAME_FIELD = "email"


class MemberStatus(models.TextChoices):
    INVITED = "invited"
    ACTIVE = "active"
    REMOVED = "removed"


class Member(Record):
    """One role of a user. A user has at most one staff role, and may also be a guest."""

    resource_name = "members"

    user = models.ForeignKey(User, models.CASCADE, related_name="memberships")
    role = models.CharField(_("role"), choices=Role)
    status = models.CharField(choices=MemberStatus, default=MemberStatus.INVITED)
    contact = models.ForeignKey("contacts.Contact", models.CASCADE, null=True, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["organization", "user", "role"], name="member_role_unique"
            ),
            models.UniqueConstraint(
                fields=["organization", "user"],
                condition=models.Q(role__in=sorted(role.value for role in STAFF_ROLES)),
                name="member_staff_unique",
            ),
        ]


class ApiKey(Record):
    """A credential that acts as its creator, in one organization, with its own role."""

    resource_name = "api-keys"

    name = models.CharField(_("name"), max_length=80)
    role = models.CharField(_("role"), choices=Role)
    creator = models.ForeignKey(User, models.CASCADE, related_name="+")
    # The first characters of the key, by which a person recognizes it.
    prefix = models.CharField(editable=False)
    digest = models.CharField(unique=True, editable=False)
    last_used_at = models.DateTimeField(null=True, editable=False)
    expires_at = models.DateTimeField(null=True, help_text="Null for a key that never expires.")
    # When the creator is warned of the expiry, and then when the key's sockets are closed.
    expiry_check_at = models.DateTimeField(null=True, editable=False)


class Session(models.Model):
    """A signed-in device. Deleting the row revokes every token that names it."""

    id = models.UUIDField(primary_key=True, default=generate_id)
    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    device_name = models.CharField(max_length=120, blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    renewed_at = models.DateTimeField(default=timezone.now)
    reauthenticated_at = models.DateTimeField(null=True)
    # The emailed code with which this session can reauthenticate.
    code_digest = models.CharField(db_default="", default="")
    code_expires_at = models.DateTimeField(null=True)


class MagicLink(models.Model):
    id = models.UUIDField(primary_key=True, default=generate_id)
    email = models.EmailField(db_index=True)
    token_digest = models.CharField(unique=True)
    code_digest = models.CharField()
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()


class Authenticator(models.Model):
    """The key that a user's authenticator app shares, and their unused recovery codes."""

    id = models.UUIDField(primary_key=True, default=generate_id)
    user = models.OneToOneField(User, models.CASCADE, related_name="+")
    key = EncryptedField()
    # The time step of the last accepted code. No code up to it is accepted again.
    last_time_step = models.BigIntegerField(default=0)
    recovery_digests = ArrayField(models.CharField(), default=list)


class NoticeKind(models.TextChoices):
    NEW_DEVICE = "new_device"
    TWO_STEP_ENABLED = "two_step_enabled"
    TWO_STEP_DISABLED = "two_step_disabled"
    TWO_STEP_RESET = "two_step_reset"
    RECOVERY_CODES_REPLACED = "recovery_codes_replaced"
    RECOVERY_CODE_USED = "recovery_code_used"


class SecurityNotice(models.Model):
    """An email that is due. Sending it deletes the row."""

    id = models.UUIDField(primary_key=True, default=generate_id)
    user = models.ForeignKey(User, models.CASCADE, related_name="+")
    kind = models.CharField(choices=NoticeKind)
    device_name = models.CharField(max_length=120, blank=True)
    client_address = models.CharField(blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    due_at = models.DateTimeField(default=timezone.now)
