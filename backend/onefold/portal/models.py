from django.conf import settings
from django.db import models
from django.utils.translation import gettext_lazy as _

from onefold.contacts.models import Contact
from onefold.core.models import Record, TenantModel
from onefold.core.search import create_search_index
from onefold.files.models import MAX_NAME_LENGTH, StoredFile

MAX_SIGNED_NAME_LENGTH = 200


class PortalFile(Record):
    """A file that the team and one client both see."""

    resource_name = "portal-files"

    contact = models.ForeignKey(Contact, models.CASCADE, related_name="+", db_index=False)
    file = models.ForeignKey(StoredFile, models.CASCADE, related_name="+")
    name = models.CharField(_("name"), max_length=MAX_NAME_LENGTH)
    is_from_client = models.BooleanField(default=False, editable=False)

    class Meta:
        indexes = [
            models.Index(fields=["contact", "created_at", "id"], name="portal_file_contact"),
            models.Index(fields=["organization", "created_at", "id"], name="portal_file_created"),
            create_search_index("name", "portal_file_search"),
        ]


class ContractStatus(models.TextChoices):
    SENT = "sent"
    SIGNED = "signed"
    WITHDRAWN = "withdrawn"


class Contract(Record):
    """A file sent for signature. Its title, file and contact never change."""

    resource_name = "contracts"

    contact = models.ForeignKey(Contact, models.CASCADE, related_name="+", db_index=False)
    title = models.CharField(_("title"), max_length=200)
    file = models.ForeignKey(StoredFile, models.CASCADE, related_name="+")
    file_sha256 = models.CharField(editable=False)
    status = models.CharField(choices=ContractStatus, default=ContractStatus.SENT, editable=False)
    sender = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    reminded_at = models.DateTimeField(null=True, editable=False)

    signed_name = models.CharField(editable=False)
    signed_at = models.DateTimeField(null=True, editable=False)
    signer = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    # A copy, since the signer may delete their account.
    signer_email = models.CharField(editable=False)
    signer_ip_address = models.CharField(editable=False)
    signed_file = models.ForeignKey(StoredFile, models.SET_NULL, null=True, related_name="+")
    # When a worker next tries to build `signed_file`. Null before signing and once it exists.
    signed_file_due_at = models.DateTimeField(null=True, editable=False)

    class Meta:
        indexes = [
            models.Index(fields=["contact", "created_at", "id"], name="contract_contact"),
            models.Index(fields=["organization", "created_at", "id"], name="contract_created"),
            models.Index(
                fields=["signed_file_due_at"],
                condition=models.Q(signed_file_due_at__isnull=False),
                name="contract_signed_file_due",
            ),
        ]


class PortalReadMark(TenantModel):
    """When a client last read their messages."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    read_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["organization", "user"], name="portal_read_mark_unique")
        ]
