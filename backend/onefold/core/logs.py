"""JSON log lines with request ids, and without the secrets that paths and exceptions can hold."""

import logging
import traceback
from collections.abc import Callable, Iterator
from contextvars import ContextVar
from datetime import UTC, datetime
from random import getrandbits
from time import perf_counter
from typing import Any
from urllib.parse import urlsplit

import kombu.exceptions
import orjson
import psycopg
import redis
from django.http import HttpRequest, HttpResponse
from django.urls import Resolver404, resolve

Handler = Callable[[HttpRequest], HttpResponse]

logger = logging.getLogger(__name__)
# Each request and task replaces the value. It is never reset, because Django logs a response and
# streams its body after the middleware has returned.
active_request_id: ContextVar[str | None] = ContextVar("active_request_id", default=None)

UNMATCHED_ROUTE = "<unmatched>"
EXTRA_FIELD_NAMES = (
    *("method", "route", "status_code", "task", "state", "duration_ms"),
    *("event", "code", "client_address", "user_id", "organization_id"),
)
# Any other exception's message can quote user input, as "Failing row contains (…)" does.
ERRORS_WITH_SAFE_MESSAGES = (
    OSError,
    ImportError,
    psycopg.OperationalError,
    redis.ConnectionError,
    redis.TimeoutError,
    kombu.exceptions.OperationalError,
)


def get_route(url: str) -> str:
    """Return the URL pattern of `url`, such as /invoice/<slug:token>."""
    try:
        return f"/{resolve(urlsplit(url).path).route}"
    except (Resolver404, ValueError):
        return UNMATCHED_ROUTE


def describe_error(error: BaseException) -> str:
    name = f"{type(error).__module__}.{type(error).__qualname__}".removeprefix("builtins.")
    if isinstance(error, ERRORS_WITH_SAFE_MESSAGES):
        first_line = str(error).partition("\n")[0]
        return f"{name}: {first_line}"
    return name


def iterate_causes(error: BaseException | None) -> Iterator[BaseException]:
    visited_ids = set()
    while error is not None and id(error) not in visited_ids:
        visited_ids.add(id(error))
        yield error
        error = error.__cause__ or error.__context__


def list_frames(error: BaseException) -> list[str]:
    return [
        f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
        for frame, line_number in traceback.walk_tb(error.__traceback__)
    ]


def redact_argument(value: object) -> object:
    if isinstance(value, BaseException):
        return describe_error(value)
    if isinstance(value, str) and value.startswith(("/", "http://", "https://")):
        return get_route(value)
    return value


class JsonFormatter(logging.Formatter):
    """Libraries pass paths and exceptions as a record's arguments, so those are redacted."""

    def format(self, record: logging.LogRecord) -> str:
        message = str(redact_argument(record.msg))
        if isinstance(record.args, dict):
            message %= {name: redact_argument(value) for name, value in record.args.items()}
        elif record.args:
            message %= tuple(map(redact_argument, record.args))
        line: dict[str, Any] = {
            "time": datetime.fromtimestamp(record.created, UTC),
            "level": record.levelname,
            "logger": record.name,
            "request_id": active_request_id.get(),
            "message": message,
        }
        line |= {name: getattr(record, name) for name in EXTRA_FIELD_NAMES if hasattr(record, name)}
        if record.exc_info:
            line["exceptions"] = [
                {"error": describe_error(error), "frames": list_frames(error)}
                for error in iterate_causes(record.exc_info[1])
            ]
        return orjson.dumps(line, default=str).decode()


def get_request_fields(request: HttpRequest, response: HttpResponse) -> dict[str, Any]:
    match = request.resolver_match
    route = f"/{match.route}" if match else UNMATCHED_ROUTE
    return {"method": request.method, "route": route, "status_code": response.status_code}


def log_requests(get_response: Handler) -> Handler:
    """Django middleware. It gives each request an id, and logs the request at the INFO level."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        request_id, start_time = f"{getrandbits(64):016x}", perf_counter()
        active_request_id.set(request_id)
        response = get_response(request)
        response["X-Request-Id"] = request_id
        if logger.isEnabledFor(logging.INFO):
            duration_ms = round((perf_counter() - start_time) * 1000, 1)
            fields = get_request_fields(request, response) | {"duration_ms": duration_ms}
            logger.info("Request finished.", extra=fields)
        return response

    return handle_request
