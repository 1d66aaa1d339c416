from collections.abc import Iterable
from itertools import islice
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef, QuerySet

from onefold.core.models import Organization
from onefold.core.relations import list_organization_rows, list_references
from onefold.files.models import DeletedObject, StoredFile

BATCH_SIZE = 1000


@transaction.atomic
def delete_files(stored_files: QuerySet[StoredFile]) -> None:
    """Delete the rows now. A worker removes their bytes after the transaction commits."""
    rows = stored_files.values_list("id", "bucket_id", "key").iterator()
    while batch := list(islice(rows, BATCH_SIZE)):
        DeletedObject.objects.bulk_create(
            DeletedObject(bucket_id=bucket_id, key=key) for _id, bucket_id, key in batch
        )
        StoredFile.objects.filter(id__in=[row[0] for row in batch]).delete()


def delete_unreferenced_files(file_ids: Iterable[UUID]) -> None:
    stored_files = StoredFile.objects.filter(id__in=file_ids)
    stored_files = stored_files.filter(~Exists(Organization.objects.filter(logo=OuterRef("id"))))
    for field in list_references(StoredFile):
        rows = list_organization_rows(field.model).filter(**{field.name: OuterRef("id")})
        stored_files = stored_files.filter(~Exists(rows))
    delete_files(stored_files)
