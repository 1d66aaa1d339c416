from datetime import timedelta

import time_machine
from django.core.files.storage import default_storage
from django.utils import timezone

from onefold.attachments.tests.factories import AttachmentFactory
from onefold.files.models import DeletedObject, StoredFile
from onefold.files.tasks import sweep_files
from onefold.files.tests.factories import StoredFileFactory
from tests.support import run_as_new_process


def sweep_after(period):
    with time_machine.travel(timezone.now() + period), run_as_new_process():
        sweep_files()


def test_cascade_removes_the_file_and_its_bytes(organization, django_capture_on_commit_callbacks):
    attachment = AttachmentFactory()
    with django_capture_on_commit_callbacks(execute=True):
        attachment.contact.delete()
    assert not StoredFile.objects.exists()
    assert not default_storage.exists(attachment.file.key)


def test_file_stays_while_another_row_links_it(organization):
    attachment = AttachmentFactory()
    AttachmentFactory(file=attachment.file).delete()
    sweep_after(timedelta(days=31))
    assert default_storage.exists(StoredFile.objects.get().key)


def test_unlinked_upload_is_deleted_after_30_days(organization):
    StoredFileFactory()
    sweep_after(timedelta(days=29))
    assert StoredFile.objects.exists()
    sweep_after(timedelta(days=31))
    assert not StoredFile.objects.exists()


def test_failed_removal_is_retried(storage_standin):
    StoredFileFactory().delete()
    storage_standin.fail_next("refused")
    sweep_after(timedelta())
    assert DeletedObject.objects.exists()
    sweep_after(timedelta(hours=2))
    assert storage_standin.list_keys(storage_standin.provider.bucket_name) == []


def test_deleted_organizations_bucket_is_emptied(organization, storage_standin):
    AttachmentFactory()
    organization.delete()
    sweep_after(timedelta())
    assert storage_standin.list_keys(storage_standin.provider.bucket_name) == []
