"""Django's ASGI handler writes a whole request body to disk before any view can refuse it."""

from collections.abc import Awaitable, Callable
from typing import Any

from channels.db import database_sync_to_async
from django.http import parse_cookie

from onefold.accounts.authentication import load_credentials
from onefold.accounts.sessions import COOKIE_NAME
from onefold.core.json import dump_json
from onefold.files.models import MAX_FILE_BYTES

MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_REQUEST_BYTES = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
MAX_ANONYMOUS_REQUEST_BYTES = 2 * 1024 * 1024

Message = dict[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
# A status, an error code and a message.
Refusal = tuple[int, str, str]

FILE_TOO_LARGE = (413, "request_too_large", "Choose a file smaller than 200 MB.")
REQUEST_TOO_LARGE = (413, "request_too_large", "The request is larger than 2 MB.")
SESSION_ENDED = (401, "authentication_failed", "Your session has ended. Sign in again.")


async def send_refusal(send: Send, refusal: Refusal) -> None:
    status, code, message = refusal
    headers = [(b"content-type", b"application/json"), (b"connection", b"close")]
    body = dump_json({"code": code, "message": message, "fields": {}})
    await send({"type": "http.response.start", "status": status, "headers": headers})
    await send({"type": "http.response.body", "body": body})


async def check_sender(headers: dict[bytes, bytes]) -> Refusal | None:
    """Refuse a large body unless its sender is signed in."""
    cookies = parse_cookie(headers.get(b"cookie", b"").decode("latin-1"))
    bearer_token = headers.get(b"authorization", b"").decode("latin-1").partition(" ")[2]
    token = bearer_token or cookies.get(COOKIE_NAME)
    if not token:
        return REQUEST_TOO_LARGE
    return None if await database_sync_to_async(load_credentials)(token, None) else SESSION_ENDED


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
            return await check_sender(headers)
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
