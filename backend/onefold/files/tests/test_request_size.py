import pytest
from asgiref.sync import async_to_sync
from asgiref.testing import ApplicationCommunicator
from django.core.files.uploadedfile import SimpleUploadedFile

from onefold.files.request_size import MAX_ANONYMOUS_REQUEST_BYTES, RequestSizeLimit

pytestmark = pytest.mark.django_db(transaction=True)

BODY = bytes(MAX_ANONYMOUS_REQUEST_BYTES + 1)


async def accept_request(scope, receive, send):
    if (await receive())["type"] == "http.request":
        await send({"type": "http.response.start", "status": 201})


@async_to_sync
async def post_large_body(headers):
    encoded_headers = [(name.encode(), value.encode()) for name, value in headers.items()]
    scope = {"type": "http", "headers": encoded_headers}
    request = ApplicationCommunicator(RequestSizeLimit(accept_request), scope)
    await request.send_input({"type": "http.request", "body": BODY})
    return (await request.receive_output(10))["status"]


@pytest.mark.parametrize("headers", [{"content-length": str(len(BODY))}, {}])
def test_large_body_without_credentials_is_refused(headers):
    assert post_large_body(headers) == 413


def test_large_body_with_an_ended_session_asks_to_sign_in():
    assert post_large_body({"authorization": "Bearer ended"}) == 401


@pytest.mark.parametrize(
    ("name", "prefix"), [("authorization", "Bearer "), ("cookie", "portal_session_1=")]
)
def test_large_body_with_a_session_is_accepted(api, name, prefix):
    assert post_large_body({name: prefix + api.token}) == 201


def test_large_anonymous_form_post_is_refused_under_wsgi(visitor):
    response = visitor.post("/sign-up", {"file": SimpleUploadedFile("large", BODY)}, "multipart")
    assert response.status_code == 413
