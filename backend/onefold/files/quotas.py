"""The storage quota, which refuses uploads. Mail, generated files and exports are always stored."""

from django.conf import settings
from django.db.models import Sum
from django.utils.translation import gettext as _

from onefold.core.errors import Conflict
from onefold.core.models import Organization
from onefold.files.models import StoredFile
from onefold.files.services import get_current_bucket

BYTES_PER_GB = 1024**3


def get_quota_bytes(organization: Organization) -> int | None:
    """Return None without a quota, and for an organization that has its own bucket."""
    own_quota_gb = organization.storage_quota_gb
    quota_gb: int = settings.STORAGE_QUOTA_GB if own_quota_gb is None else own_quota_gb
    return quota_gb * BYTES_PER_GB if quota_gb and not get_current_bucket(organization.id) else None


def get_used_bytes() -> int:
    files = StoredFile.objects.filter(is_export=False)
    return int(files.aggregate(total=Sum("size_bytes", default=0))["total"])


def check_quota(organization: Organization, size_bytes: int) -> None:
    quota_bytes = get_quota_bytes(organization)
    if quota_bytes is not None and get_used_bytes() + size_bytes > quota_bytes:
        message = _(
            "The organisation’s storage has no room for this file. Ask an admin to free some."
        )
        raise Conflict(message, "storage_quota_exceeded")
