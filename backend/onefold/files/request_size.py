"""Django's ASGI handler writes a whole request body to disk before any view can refuse it."""

from collections.abc import Awaitable, Callable
from typing import Any

from onefold.core.json import dump_json
from onefold.files.models import MAX_FILE_BYTES

MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_REQUEST_BYTES = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
ERROR_BODY = {
    "code": "request_too_large",
    "message": "Choose a file smaller than 200 MB.",
    "fields": {},
}

Message = dict[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]


async def send_refusal(send: Send) -> None:
    headers = [(b"content-type", b"application/json"), (b"connection", b"close")]
    await send({"type": "http.response.start", "status": 413, "headers": headers})
    await send({"type": "http.response.body", "body": dump_json(ERROR_BODY)})


class RequestSizeLimit:
    """ASGI middleware that answers 413 as soon as a body is known to exceed `max_bytes`."""

    def __init__(self, application: Any, max_bytes: int = MAX_REQUEST_BYTES) -> None:
        self.application = application
        self.max_bytes = max_bytes

    async def __call__(self, scope: Message, receive: Receive, send: Send) -> None:
        content_length = dict(scope["headers"]).get(b"content-length", b"")
        if content_length.isdigit() and int(content_length) > self.max_bytes:
            await send_refusal(send)
            return
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes <= self.max_bytes:
                return message
            await send_refusal(send)
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)
