from django.conf import settings
from django.db import models

from onefold.core.models import TenantModel
from onefold.files.models import StoredFile

MAX_FILE_BYTES = 50 * 1024 * 1024
MAX_ROW_COUNT = 200_000
MAX_STORED_ERROR_COUNT = 1000


class ImportStatus(models.TextChoices):
    NEEDS_ENCODING = "needs_encoding"
    DRAFT = "draft"
    QUEUED = "queued"
    RUNNING = "running"
    READY = "ready"
    FAILED = "failed"


UNSTARTED_STATUSES = (ImportStatus.NEEDS_ENCODING, ImportStatus.DRAFT)


class ContactImport(TenantModel):
    resource_name = "contact-imports"

    status = models.CharField(choices=ImportStatus, default=ImportStatus.DRAFT)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+")
    # The language of generated column names and of stored messages.
    language = models.CharField()
    # Deleted when the import ends.
    file = models.ForeignKey(StoredFile, models.SET_NULL, null=True, related_name="+")
    file_name = models.CharField()
    encoding = models.CharField(default="utf-8")

    # What the user reviews before starting.
    encoding_samples = models.JSONField(default=list)
    columns = models.JSONField(default=list)
    mapping = models.JSONField(default=dict)
    preview = models.JSONField(default=list)
    tag = models.CharField(blank=True)
    row_count = models.PositiveIntegerField(default=0)

    # Each batch commits with these counts, so their sum is where a resumed job continues.
    created_count = models.PositiveIntegerField(default=0)
    updated_count = models.PositiveIntegerField(default=0)
    skipped_count = models.PositiveIntegerField(default=0)
    # The part of updated_count whose contact already had the row's values.
    unchanged_count = models.PositiveIntegerField(default=0)
    errors = models.JSONField(default=list)
    failure_message = models.TextField(blank=True)

    # When a worker may claim the job. A running job moves it forward with each batch.
    due_at = models.DateTimeField(null=True, db_index=True)
    # The number of claims since the last committed batch.
    attempt_count = models.PositiveSmallIntegerField(default=0)

    @property
    def processed_count(self) -> int:
        return self.created_count + self.updated_count + self.skipped_count
