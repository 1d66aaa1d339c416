from datetime import timedelta

from django.db.models import Q
from django.utils import timezone

from onefold.core.jobs import periodic_task
from onefold.core.tenancy import list_organization_ids
from onefold.files.cleanup import delete_unreferenced_files, remove_deleted_objects
from onefold.files.models import StoredFile
from onefold.files.relocation import RELOCATION_INTERVAL, relocate_bucket_files
from onefold.providers.models import Bucket


@periodic_task(timedelta(minutes=5))
def sweep_files() -> None:
    is_due = Q(reference_check_at__lte=timezone.now())
    for organization_id in list_organization_ids(StoredFile, is_due):
        delete_unreferenced_files.delay(str(organization_id))
    remove_deleted_objects.delay()


@periodic_task(RELOCATION_INTERVAL)
def sweep_unused_buckets() -> None:
    """Empty each bucket that no provider uses, and then delete its key."""
    unused_buckets = Bucket.objects.filter(providers=None)
    unused_buckets.filter(files=None, deleted_objects=None).delete()
    for bucket_id in unused_buckets.values_list("id", flat=True):
        relocate_bucket_files.delay(str(bucket_id))
