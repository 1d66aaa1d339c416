from collections.abc import Callable
from hashlib import sha256
from uuid import UUID

import orjson
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.errors import Conflict
from onefold.core.json import dump_json
from onefold.core.models import IdempotencyRecord

MAX_KEY_LENGTH = 255


def get_request_digest(request: Request) -> str:
    body = dump_json(request.data) if request.content_type.startswith("application/json") else b""
    return sha256(f"{request.method} {request.get_full_path()} ".encode() + body).hexdigest()


def run_once(request: Request, user_id: UUID, key: str, write: Callable[[], Response]) -> Response:
    """Run `write`, or replay the response stored for `key`. Call it inside a transaction.

    The unique constraint makes a concurrent request with the same key wait for this one. A
    write that raises rolls its key back, so the same key can be retried.
    """
    if len(key) > MAX_KEY_LENGTH:
        message = _("Idempotency-Key is longer than %d characters.") % MAX_KEY_LENGTH
        raise ValidationError(message)
    digest = get_request_digest(request)
    stored, is_new = IdempotencyRecord.objects.get_or_create(
        user_id=user_id, key=key, defaults={"request_digest": digest}
    )
    if is_new:
        response = write()
        stored.status_code = response.status_code
        stored.response_body = dump_json(response.data)
        stored.save(update_fields=["status_code", "response_body"])
        return response
    if stored.request_digest != digest:
        message = _("This Idempotency-Key was used for a different request.")
        raise Conflict(message, "idempotency_key_reused")
    return Response(orjson.loads(stored.response_body), stored.status_code)
