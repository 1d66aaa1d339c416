"""Moves files out of a bucket that the organization's storage provider no longer uses."""

import logging
from copy import copy
from datetime import timedelta
from time import monotonic

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from onefold.core.tenancy import organization_scope
from onefold.files.models import DeletedObject, StoredFile
from onefold.files.services import get_current_bucket, open_file, write_content
from onefold.providers.errors import ProviderError
from onefold.providers.models import Bucket
from onefold.providers.storage import get_object_size

logger = logging.getLogger(__name__)

RELOCATION_INTERVAL = timedelta(minutes=5)
# A download or an export that has read the old location can finish within this period.
OLD_COPY_LIFETIME = timedelta(hours=6)


def relocate_file(stored_file: StoredFile) -> None:
    unmoved_row = StoredFile.objects.filter(id=stored_file.id, key=stored_file.key)
    bucket = get_current_bucket(stored_file.organization_id)
    if bucket and get_object_size(bucket, stored_file.key) == stored_file.size_bytes:
        # The same bucket has a new address, or its owner has copied the objects.
        unmoved_row.update(bucket=bucket)
        return
    moved_file = copy(stored_file)
    with open_file(stored_file) as content:
        write_content(moved_file, content)
    with transaction.atomic():
        is_moved = unmoved_row.update(bucket=moved_file.bucket, key=moved_file.key)
        unused_copy = stored_file if is_moved else moved_file
        DeletedObject.objects.create(
            bucket=unused_copy.bucket,
            key=unused_copy.key,
            due_at=timezone.now() + OLD_COPY_LIFETIME,
        )


@shared_task
def relocate_bucket_files(bucket_id: str) -> None:
    """Move files until the next run is due. That run continues with the rest."""
    deadline = monotonic() + RELOCATION_INTERVAL.total_seconds()
    bucket = Bucket.objects.filter(id=bucket_id, providers=None).first()
    if bucket is None:
        return
    with organization_scope(bucket.organization_id):
        for stored_file in StoredFile.objects.filter(bucket=bucket).iterator():
            if monotonic() > deadline:
                return
            try:
                relocate_file(stored_file)
            except FileNotFoundError:
                logger.warning("File %s is missing from bucket %s.", stored_file.id, bucket.id)
            except ProviderError as error:
                logger.warning("Moving files out of bucket %s failed: %s", bucket.id, error)
                return
