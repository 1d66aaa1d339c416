"""Refuses a large body before it is written to disk.

Django's ASGI handler stores a whole body before any middleware runs. Under WSGI, the CSRF check and
public forms store every file of a multipart body.
"""

from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from channels.db import database_sync_to_async
from django.http import HttpRequest, HttpResponse, parse_cookie

from onefold.accounts.authentication import load_credentials
from onefold.accounts.sessions import get_cookie_name
from onefold.core.json import dump_json
from onefold.files.models import MAX_FILE_BYTES

MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_REQUEST_BYTES = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
MAX_ANONYMOUS_REQUEST_BYTES = 2 * 1024 * 1024

Handler = Callable[[HttpRequest], HttpResponse]
Message = dict[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
# A status, an error code and a message.
Refusal = tuple[int, str, str]

FILE_TOO_LARGE = (413, "request_too_large", "Choose a file smaller than 200 MB.")
REQUEST_TOO_LARGE = (413, "request_too_large", "The request is larger than 2 MB.")
SESSION_ENDED = (401, "authentication_failed", "Your session has ended. Sign in again.")


def encode_refusal(refusal: Refusal) -> bytes:
    _status, code, message = refusal
    return dump_json({"code": code, "message": message, "fields": {}})


async def send_refusal(send: Send, refusal: Refusal) -> None:
    headers = [(b"content-type", b"application/json"), (b"connection", b"close")]
    await send({"type": "http.response.start", "status": refusal[0], "headers": headers})
    await send({"type": "http.response.body", "body": encode_refusal(refusal)})


def check_sender(headers: Mapping[str, str]) -> Refusal | None:
    """Refuse a large body unless its sender is signed in."""
    cookies = parse_cookie(headers.get("cookie", ""))
    bearer_token = headers.get("authorization", "").partition(" ")[2]
    cookie_tokens = [value for name, value in cookies.items() if name.startswith(get_cookie_name())]
    tokens = [bearer_token] if bearer_token else cookie_tokens
    if not tokens:
        return REQUEST_TOO_LARGE
    return None if any(load_credentials(token, None) for token in tokens) else SESSION_ENDED


def limit_anonymous_requests(get_response: Handler) -> Handler:
    """Django middleware. Under WSGI, Django reads no more than Content-Length."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        content_length = str(request.META.get("CONTENT_LENGTH", ""))
        is_large = content_length.isdecimal() and int(content_length) > MAX_ANONYMOUS_REQUEST_BYTES
        if is_large and (refusal := check_sender(request.headers)):
            return HttpResponse(encode_refusal(refusal), "application/json", refusal[0])
        return get_response(request)

    return handle_request


class RequestSizeLimit:
    """ASGI middleware that refuses a body as soon as it is known to exceed its limit."""

    def __init__(self, application: Any, max_bytes: int = MAX_REQUEST_BYTES) -> None:
        self.application = application
        self.max_bytes = max_bytes

    async def check_size(
        self, headers: dict[bytes, bytes], checked_bytes: int, known_bytes: int
    ) -> Refusal | None:
        """Check a body whose known size has grown from `checked_bytes` to `known_bytes`."""
        if known_bytes > self.max_bytes:
            return FILE_TOO_LARGE
        if checked_bytes <= MAX_ANONYMOUS_REQUEST_BYTES < known_bytes:
            texts = {name.decode(): value.decode("latin-1") for name, value in headers.items()}
            refusal: Refusal | None = await database_sync_to_async(check_sender)(texts)
            return refusal
        return None

    async def __call__(self, scope: Message, receive: Receive, send: Send) -> None:
        headers = dict(scope["headers"])
        content_length = headers.get(b"content-length", b"")
        declared_bytes = int(content_length) if content_length.isdigit() else 0
        if refusal := await self.check_size(headers, 0, declared_bytes):
            await send_refusal(send, refusal)
            return
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            checked_bytes = max(declared_bytes, received_bytes)
            received_bytes += len(message.get("body", b""))
            if refusal := await self.check_size(headers, checked_bytes, received_bytes):
                await send_refusal(send, refusal)
                return {"type": "http.disconnect"}
            return message

        await self.application(scope, receive_within_limit, send)
