from datetime import timedelta

import pytest
import time_machine
from asgiref.sync import async_to_sync
from asgiref.testing import ApplicationCommunicator
from django.core.asgi import get_asgi_application
from django.core.files.storage import default_storage
from django.test import AsyncClient
from django.utils import timezone

from onefold.files.links import get_file_path, get_file_url
from onefold.files.request_size import RequestSizeLimit
from onefold.files.tests.factories import StoredFileFactory


@pytest.fixture
def digits_url(organization):
    return get_file_url(StoredFileFactory(content=b"0123456789").id)


@pytest.mark.parametrize(
    ("header", "status_code", "content_range", "content"),
    [
        ("bytes=2-4", 206, "bytes 2-4/10", b"234"),
        ("bytes=8-", 206, "bytes 8-9/10", b"89"),
        ("bytes=-3", 206, "bytes 7-9/10", b"789"),
        ("bytes=8-99", 206, "bytes 8-9/10", b"89"),
        ("bytes=10-", 416, "bytes */10", b""),
        ("bytes=0-1,4-5", 200, None, b"0123456789"),
    ],
)
def test_range_request(visitor, digits_url, header, status_code, content_range, content):
    response = visitor.get(digits_url, headers={"Range": header})
    assert (response.status_code, response.get("Content-Range")) == (status_code, content_range)
    assert response.getvalue() == content


def test_unchanged_file_answers_304(visitor, digits_url):
    etag = visitor.head(digits_url)["ETag"]
    assert visitor.get(digits_url, headers={"If-None-Match": etag}).status_code == 304


def test_link_expires(visitor, digits_url):
    with time_machine.travel(timezone.now() + timedelta(minutes=46)):
        assert visitor.get(digits_url).status_code == 404


def test_public_link_does_not_expire(visitor, organization):
    url = get_file_url(StoredFileFactory().id, lifetime=None)
    with time_machine.travel(timezone.now() + timedelta(days=999)):
        assert visitor.head(url).status_code == 200


def test_signature_covers_the_file_id(visitor, organization):
    shared_file, private_file = StoredFileFactory.create_batch(2)
    url = get_file_url(shared_file.id).replace(shared_file.id.hex, private_file.id.hex)
    assert visitor.get(url).status_code == 404


@pytest.mark.parametrize(
    "content_type", ["text/html", "image/svg+xml", "application/xhtml+xml", "audio/x+xml"]
)
def test_active_content_is_only_a_download(visitor, organization, content_type):
    response = visitor.head(get_file_url(StoredFileFactory(content_type=content_type).id))
    assert response["Content-Type"] == "application/octet-stream"
    assert response["Content-Disposition"].startswith("attachment")
    assert response["Content-Security-Policy"] == "sandbox"


def test_missing_content_answers_404(visitor, organization):
    stored_file = StoredFileFactory()
    default_storage.delete(stored_file.key)
    assert visitor.get(get_file_url(stored_file.id)).status_code == 404


def test_asgi_download_is_sent_in_chunks(organization):
    path = get_file_path(StoredFileFactory(content=bytes(600_000)).id)

    async def read_chunks():
        response = await AsyncClient().get(path)
        return [chunk async for chunk in response.streaming_content]

    assert [len(chunk) for chunk in async_to_sync(read_chunks)()] == [262_144, 262_144, 75_712]


@pytest.mark.parametrize("headers", [[(b"content-length", b"99")], []], ids=["declared", "chunked"])
def test_asgi_refuses_a_large_body_before_it_ends(headers):
    async def send_request():
        scope = {"type": "http", "method": "POST", "path": "/files", "headers": headers}
        request = ApplicationCommunicator(RequestSizeLimit(get_asgi_application(), 10), scope)
        await request.send_input({"type": "http.request", "body": bytes(11), "more_body": True})
        return await request.receive_output(10)

    assert async_to_sync(send_request)()["status"] == 413
