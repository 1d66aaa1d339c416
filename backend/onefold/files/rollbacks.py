"""Removes bytes that a transaction wrote before it rolled back, which no row then names."""

import threading
from functools import partial
from typing import Any

from celery import shared_task
from django.db import connection, transaction

from onefold.core.jobs import enqueue_on_commit
from onefold.core.tenancy import organization_scope
from onefold.files.cleanup import remove_deleted_objects
from onefold.files.models import DeletedObject, StoredFile
from onefold.providers.models import Bucket


class UncommittedWrites(threading.local):
    def __init__(self) -> None:
        self.task_arguments_by_key: dict[str, tuple[str, str, str | None, str]] = {}


uncommitted_writes = UncommittedWrites()


def track_write(stored_file: StoredFile) -> None:
    """Remember the object of `stored_file` until the open transaction, if any, commits."""
    writes, key = uncommitted_writes.task_arguments_by_key, stored_file.key
    bucket_id = str(stored_file.bucket_id) if stored_file.bucket_id else None
    writes[key] = (str(stored_file.organization_id), str(stored_file.id), bucket_id, key)
    transaction.on_commit(partial(writes.pop, key, None))


@shared_task
def remove_unrecorded_object(
    organization_id: str, file_id: str, bucket_id: str | None, key: str
) -> None:
    with organization_scope(organization_id):
        # A failing on_commit callback skips the later ones, so the row may have committed.
        if StoredFile.objects.filter(id=file_id, key=key).exists():
            return
    if bucket_id is None or Bucket.objects.filter(id=bucket_id).exists():
        DeletedObject.objects.create(bucket_id=bucket_id, key=key)
        enqueue_on_commit(remove_deleted_objects)


def discard_uncommitted_writes(**_signal: Any) -> None:
    """Runs after each request and task."""
    writes = uncommitted_writes.task_arguments_by_key
    if not writes or connection.in_atomic_block:
        return
    # An eager task calls this function again, and must find nothing left to enqueue.
    task_arguments = list(writes.values())
    writes.clear()
    for arguments in task_arguments:
        enqueue_on_commit(remove_unrecorded_object, *arguments)
