"""Files in an S3-compatible server on loopback."""

from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from onefold.files.links import get_file_url
from onefold.files.models import StoredFile
from onefold.files.services import read_content, store_file
from onefold.files.tasks import sweep_files, sweep_unused_buckets
from onefold.files.tests.test_uploads import upload_file
from onefold.providers.errors import ProviderUnavailable
from onefold.providers.models import Bucket
from onefold.providers.services import save_provider


def test_upload_goes_to_the_bucket(api, visitor, storage_standin, settings):
    url = upload_file(api).json()["url"]
    assert len(storage_standin.list_keys(storage_standin.provider.bucket_name)) == 1
    assert not settings.MEDIA_ROOT.exists()
    assert visitor.get(url).getvalue() == b"Hello"


def test_multipart_upload_keeps_every_byte(actor, storage_standin):
    content = bytes(range(256)) * 40_000
    assert read_content(store_file(actor, "large.bin", content)) == content


def test_range_is_read_from_the_bucket(actor, visitor, storage_standin):
    url = get_file_url(store_file(actor, "digits.txt", b"0123456789").id)
    assert visitor.get(url, headers={"Range": "bytes=2-4"}).getvalue() == b"234"


def test_refused_key_answers_502_and_marks_the_provider(api, storage_standin):
    storage_standin.fail_next("refused")
    response = upload_file(api)
    storage_standin.provider.refresh_from_db()
    assert (response.status_code, response.json()["code"]) == (502, "provider_refused")
    assert storage_standin.provider.status == "refused"


def test_unresponsive_bucket_is_unavailable(actor, storage_standin):
    storage_standin.fail_next("timeout", count=2)
    with pytest.raises(ProviderUnavailable):
        store_file(actor, "notes.txt", b"Hello")


def test_local_file_stays_readable_after_a_bucket_is_added(actor, request):
    store_file(actor, "notes.txt", b"Hello")
    request.getfixturevalue("storage_standin")
    assert read_content(StoredFile.objects.get()) == b"Hello"


def test_file_stays_readable_after_the_bucket_changes(actor, storage_standin):
    store_file(actor, "notes.txt", b"Hello")
    save_provider(actor, storage_standin.provider, {"bucket_name": "onefold-second"})
    assert read_content(StoredFile.objects.get()) == b"Hello"


def test_file_moves_to_the_new_bucket(actor, storage_standin):
    store_file(actor, "notes.txt", b"Hello")
    save_provider(actor, storage_standin.provider, {"bucket_name": "onefold-second"})
    sweep_unused_buckets()
    stored_file = StoredFile.objects.get()
    assert (stored_file.bucket.name, read_content(stored_file)) == ("onefold-second", b"Hello")


def test_same_bucket_at_a_new_address_needs_no_copy(actor, storage_standin):
    key = store_file(actor, "notes.txt", b"Hello").key
    new_url = f"http://localhost:{storage_standin.port}"
    save_provider(actor, storage_standin.provider, {"base_url": new_url})
    sweep_unused_buckets()
    assert StoredFile.objects.values_list("bucket__base_url", "key").get() == (new_url, key)


def test_removed_providers_key_is_forgotten_once_its_files_have_moved(actor, storage_standin):
    store_file(actor, "notes.txt", b"Hello")
    storage_standin.provider.delete()
    sweep_unused_buckets()
    with time_machine.travel(timezone.now() + timedelta(hours=7)):
        sweep_files()
    sweep_unused_buckets()
    assert not Bucket.objects.exists()
    assert read_content(StoredFile.objects.get()) == b"Hello"
