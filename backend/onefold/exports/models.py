from django.conf import settings
from django.db import models

from onefold.core.models import Record
from onefold.files.models import StoredFile


class ExportStatus(models.TextChoices):
    QUEUED = "queued"
    RUNNING = "running"
    READY = "ready"
    FAILED = "failed"


UNFINISHED = models.Q(status__in=[ExportStatus.QUEUED.value, ExportStatus.RUNNING.value])


class ExportJob(Record):
    """One archive of an organization. While it runs, `updated_at` is the worker's heartbeat."""

    resource_name = "exports"

    requester = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    # The only user who can download the archive, which holds their direct messages. Null for an
    # API key's export, which holds nobody's.
    recipient = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, null=True, related_name="+"
    )
    status = models.CharField(choices=ExportStatus, default=ExportStatus.QUEUED)
    progress = models.PositiveSmallIntegerField(default=0, help_text="From 0 to 100.")
    attempt_count = models.PositiveSmallIntegerField(default=0)
    archive = models.ForeignKey(StoredFile, models.SET_NULL, null=True, related_name="+")
    missing_file_count = models.PositiveIntegerField(default=0)
    error = models.TextField(blank=True)
    expires_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["organization", "recipient"],
                condition=UNFINISHED,
                nulls_distinct=False,
                name="export_unfinished_unique",
            )
        ]
