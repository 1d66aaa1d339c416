"""Deletes a file when no row refers to it, and its bytes after the deletion commits.

Signals are used because most referring rows go in a cascade, which no service function sees.
"""

import logging
from collections.abc import Iterable
from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID

from celery import shared_task
from django.apps import apps
from django.db import models, transaction
from django.db.models.signals import post_delete, pre_delete
from django.utils import timezone

from onefold.core.jobs import enqueue_on_commit
from onefold.core.models import TenantModel
from onefold.core.tenancy import get_active_organization_id, organization_scope
from onefold.files.models import DeletedObject, StoredFile, get_next_reference_check
from onefold.providers.errors import ProviderError
from onefold.providers.storage import delete_object

logger = logging.getLogger(__name__)

BATCH_SIZE = 200
RETRY_INTERVAL = timedelta(hours=1)
MAX_RETRY_PERIOD = timedelta(days=30)


@cache
def list_file_fields(model: type[models.Model]) -> list[Any]:
    fields = [*model._meta.fields, *model._meta.many_to_many]
    return [field for field in fields if field.related_model is StoredFile]


def release_files(file_ids: Iterable[UUID]) -> None:
    """After commit, delete those of `file_ids` that no row refers to."""
    if StoredFile.objects.filter(id__in=file_ids).update(reference_check_at=timezone.now()):
        enqueue_on_commit(delete_unreferenced_files, str(get_active_organization_id()))


def release_linked_files(instance: TenantModel, **_signal: Any) -> None:
    with organization_scope(instance.organization_id):
        file_ids = []
        for field in list_file_fields(type(instance)):
            if field.many_to_many:
                file_ids += getattr(instance, field.name).values_list("id", flat=True)
            elif file_id := getattr(instance, field.attname):
                file_ids.append(file_id)
        release_files(file_ids)


def queue_object_deletion(instance: StoredFile, **_signal: Any) -> None:
    DeletedObject.objects.create(bucket_id=instance.bucket_id, key=instance.key)
    enqueue_on_commit(remove_deleted_objects)


def connect_deletion_signals() -> None:
    post_delete.connect(queue_object_deletion, StoredFile)
    for model in apps.get_models():
        if issubclass(model, TenantModel) and list_file_fields(model):
            pre_delete.connect(release_linked_files, model)


def find_referenced_ids(file_ids: list[UUID]) -> set[UUID]:
    referenced_ids: set[UUID] = set()
    for model in apps.get_models(include_auto_created=True):
        for field in list_file_fields(model):
            if not field.many_to_many:
                # The default manager would hide a deleted record that can still be restored.
                rows = model._base_manager.filter(**{f"{field.attname}__in": file_ids})
                referenced_ids.update(rows.values_list(field.attname, flat=True))
    return referenced_ids


@shared_task
def delete_unreferenced_files(organization_id: str) -> None:
    with organization_scope(organization_id), transaction.atomic():
        due_files = StoredFile.objects.filter(reference_check_at__lte=timezone.now())
        locked_ids = due_files.select_for_update(skip_locked=True).values_list("id", flat=True)
        file_ids = list(locked_ids[:BATCH_SIZE])
        referenced_ids = find_referenced_ids(file_ids)
        StoredFile.objects.filter(id__in=set(file_ids) - referenced_ids).delete()
        referenced_files = StoredFile.objects.filter(id__in=referenced_ids)
        referenced_files.update(reference_check_at=get_next_reference_check())
        if len(file_ids) == BATCH_SIZE:
            enqueue_on_commit(delete_unreferenced_files, organization_id)


@transaction.atomic
def claim_deleted_object() -> DeletedObject | None:
    due_rows = DeletedObject.objects.filter(due_at__lte=timezone.now()).order_by("due_at")
    row = due_rows.select_for_update(skip_locked=True).first()
    if row:
        row.due_at = timezone.now() + RETRY_INTERVAL
        row.save(update_fields=["due_at"])
    return row


def postpone_deletions(failed_row: DeletedObject) -> None:
    """Postpone the bucket's other objects too, which would each wait for their own timeout."""
    rows = DeletedObject.objects.filter(bucket=failed_row.bucket)
    rows.filter(created_at__lt=timezone.now() - MAX_RETRY_PERIOD).delete()
    rows.filter(due_at__lt=failed_row.due_at).update(due_at=failed_row.due_at)


@shared_task
def remove_deleted_objects() -> None:
    while row := claim_deleted_object():
        try:
            delete_object(row.bucket, row.key)
        except (ProviderError, OSError) as error:
            logger.warning("Removing object %s failed: %s", row.key, error)
            postpone_deletions(row)
        else:
            row.delete()
