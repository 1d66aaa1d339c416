from datetime import datetime, timedelta
from uuid import uuid4

from django.conf import settings
from django.db import models
from django.utils import timezone

from onefold.core.models import TenantModel
from onefold.providers.models import Bucket

MAX_FILE_BYTES = 200 * 1024 * 1024
MAX_NAME_LENGTH = 200
UNREFERENCED_LIFETIME = timedelta(days=30)


def get_next_reference_check() -> datetime:
    return timezone.now() + UNREFERENCED_LIFETIME


class StoredFile(TenantModel):
    """A file's metadata. It lives as long as a foreign key or many-to-many row refers to it."""

    resource_name = "files"

    id = models.UUIDField(primary_key=True, default=uuid4)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    content_type = models.CharField()
    size_bytes = models.BigIntegerField()
    uploader = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    # Only an image that files.images has re-encoded has dimensions.
    width = models.PositiveIntegerField(null=True)
    height = models.PositiveIntegerField(null=True)
    # An export archive, whose downloads are audited and which counts toward no quota.
    is_export = models.BooleanField(db_default=False, default=False)
    # Null for a file under MEDIA_ROOT.
    bucket = models.ForeignKey(Bucket, models.DO_NOTHING, null=True, related_name="files")
    key = models.CharField()
    reference_check_at = models.DateTimeField(default=get_next_reference_check, db_index=True)


class DeletedObject(models.Model):
    """Stored bytes that still have to be removed. The row outlives a deleted organization."""

    bucket = models.ForeignKey(Bucket, models.CASCADE, null=True, related_name="deleted_objects")
    key = models.CharField()
    created_at = models.DateTimeField(default=timezone.now)
    due_at = models.DateTimeField(default=timezone.now, db_index=True)
