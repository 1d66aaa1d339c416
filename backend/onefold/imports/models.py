from typing import ClassVar

from django.conf import settings
from django.db import models

from onefold.core.models import TenantModel
from onefold.custom_fields.models import RecordType
from onefold.deals.models import Deal, Pipeline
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


class Import(TenantModel):
    record_type: ClassVar[RecordType]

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
    # The user's choices, which are blank until the file needs them.
    date_order = models.CharField(blank=True)
    decimal_separator = models.CharField(blank=True)
    # For each of those two: what the file's cells prove, or else a cell that needs the choice.
    detected_formats = models.JSONField(default=dict)
    ambiguous_cells = models.JSONField(default=dict)
    row_count = models.PositiveIntegerField(default=0)

    # Each batch commits with these counts, so their sum is where a resumed job continues.
    created_count = models.PositiveIntegerField(default=0)
    updated_count = models.PositiveIntegerField(default=0)
    skipped_count = models.PositiveIntegerField(default=0)
    # The part of updated_count whose record already had the row's values.
    unchanged_count = models.PositiveIntegerField(default=0)
    errors = models.JSONField(default=list)
    failure_message = models.TextField(blank=True)

    # When a worker may claim the job. A running job moves it forward with each batch.
    due_at = models.DateTimeField(null=True, db_index=True)
    # The number of claims since the last committed batch.
    attempt_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        abstract = True

    @property
    def processed_count(self) -> int:
        return self.created_count + self.updated_count + self.skipped_count


class ContactImport(Import):
    resource_name = "contact-imports"
    record_type = RecordType.CONTACT

    tag = models.CharField(blank=True)


class DealImport(Import):
    resource_name = "deal-imports"
    record_type = RecordType.DEAL

    pipeline = models.ForeignKey(Pipeline, models.SET_NULL, null=True, related_name="+")
    # [{"value", "id"}]: each distinct cell of the column, with its stage or user, or null.
    stages = models.JSONField(default=list)
    owners = models.JSONField(default=list)
    created_contact_count = models.PositiveIntegerField(default=0)


class ImportedDeal(TenantModel):
    """Links a deal with the row that it came from, so that a repeated import finds it."""

    deal = models.ForeignKey(Deal, models.CASCADE, related_name="+")
    key = models.CharField()
    # Maps each attribute to the digest of its last imported value.
    digests = models.JSONField(default=dict)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["key", "organization"], name="imported_deal_unique")
        ]
