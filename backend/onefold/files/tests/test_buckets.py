"""Files in an S3-compatible server on loopback."""

import pytest

from onefold.files.links import get_file_url
from onefold.files.services import read_content, store_file
from onefold.files.tests.test_uploads import upload_file
from onefold.providers.errors import ProviderUnavailable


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
