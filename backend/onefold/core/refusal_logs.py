"""One WARNING line for each denied or rate-limited request or socket, for an operator's alerts."""

import logging
from collections.abc import Mapping
from io import BytesIO
from typing import Any
from uuid import UUID

from django.core.handlers.asgi import ASGIRequest
from django.http import HttpRequest, HttpResponse

from onefold.core.logs import Handler, get_request_fields
from onefold.core.rate_limits import get_client_address

logger = logging.getLogger("onefold.security")

EVENTS_BY_STATUS = {401: "authentication_failed", 403: "access_denied", 429: "rate_limited"}
# Error codes whose status names another event, or a refusal that concerns no credential.
EVENTS_BY_CODE: dict[str | None, str | None] = {
    "invalid_code": "authentication_failed",
    "invalid_sign_in": "authentication_failed",
    "subscription_inactive": None,
}


def log_refusal(request: HttpRequest, response: HttpResponse) -> None:
    # Only a DRF response has `data`, and only its request has `auth`. A page can set `error_code`.
    data = getattr(response, "data", None) or {}
    code = data.get("code", getattr(response, "error_code", None))
    if event := EVENTS_BY_CODE.get(code, EVENTS_BY_STATUS.get(response.status_code)):
        credentials = getattr(request, "auth", None)
        actors = credentials.actors if credentials else ()
        fields = {
            "event": event,
            "code": code,
            "client_address": get_client_address(request),
            "user_id": credentials.user_id if credentials else None,
            "organization_id": actors[0].organization.id if actors else None,
        }
        logger.warning("Request refused.", extra=get_request_fields(request, response) | fields)


def log_socket_refusal(scope: Mapping[str, Any], user_id: UUID | None) -> None:
    """Log a refused socket. `user_id` is None unless its token was valid."""
    request = ASGIRequest({**scope, "method": "GET"}, BytesIO())
    fields = {
        "route": "/ws",
        "event": "access_denied" if user_id else "authentication_failed",
        "client_address": get_client_address(request),
        "user_id": user_id,
    }
    logger.warning("Socket refused.", extra=fields)


def log_refusals(get_response: Handler) -> Handler:
    """Django middleware."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        if 400 <= response.status_code < 500:
            log_refusal(request, response)
        return response

    return handle_request
