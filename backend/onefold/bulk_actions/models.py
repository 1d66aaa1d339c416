from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models

from onefold.core.models import TenantModel


class BulkActionType(models.TextChoices):
    TAG = "tag"
    UNTAG = "untag"
    ASSIGN = "assign"
    EXPORT = "export"
    DELETE = "delete"
    RESTORE = "restore"


class BulkActionStatus(models.TextChoices):
    RUNNING = "running"
    READY = "ready"
    FAILED = "failed"


class BulkAction(TenantModel):
    """One operation on the contacts that a selection matched when it was requested."""

    resource_name = "bulk-actions"

    type = models.CharField(choices=BulkActionType)
    status = models.CharField(choices=BulkActionStatus, default=BulkActionStatus.RUNNING)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    # The Actor.source of the request, which each contact's event repeats.
    source = models.CharField()
    tag = models.TextField(blank=True)
    new_owner = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, null=True, related_name="+"
    )
    # A deletion stores this instant on its contacts, and its undo restores only those.
    deletion_time = models.DateTimeField(null=True)
    # In ascending order. It can hold megabytes, so defer it and read slices.
    contact_ids = ArrayField(models.UUIDField(), default=list)
    total_count = models.PositiveIntegerField(default=0)
    processed_count = models.PositiveIntegerField(default=0)
    changed_count = models.PositiveIntegerField(default=0)
    # Contacts that were not tagged because they have MAX_TAG_COUNT tags.
    skipped_count = models.PositiveIntegerField(default=0)
    failure_count = models.PositiveSmallIntegerField(default=0)
