from collections.abc import Mapping
from decimal import Decimal
from typing import IO, Any

import orjson
from django.utils.functional import Promise
from django.utils.translation import gettext as _
from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser
from rest_framework.renderers import BaseRenderer

from onefold.core.errors import RequestTooLarge

MAX_BODY_BYTES = 1024 * 1024
MAX_DEPTH = 32


def encode_value(value: object) -> str:
    if isinstance(value, Decimal):
        return f"{value:f}"
    if isinstance(value, Promise):
        return str(value)
    raise TypeError(f"A value of type {type(value).__name__} is not JSON serializable.")


def dump_json(data: Any) -> bytes:
    return orjson.dumps(data, default=encode_value, option=orjson.OPT_UTC_Z)


def to_json_value(data: Any) -> Any:
    """Return `data` as a client reads it, with ids, instants and decimals as strings."""
    return orjson.loads(dump_json(data))


def check_storable(value: Any, depth: int = 0) -> None:
    """Reject nesting past MAX_DEPTH, and the NUL character that PostgreSQL cannot store."""
    if depth > MAX_DEPTH:
        raise ParseError(_("The request is nested more than %d levels deep.") % MAX_DEPTH)
    if isinstance(value, str):
        if "\0" in value:
            raise ParseError(_("Text cannot contain a null character."))
    elif isinstance(value, dict | list):
        for child in [*value, *value.values()] if isinstance(value, dict) else value:
            check_storable(child, depth + 1)


class JsonParser(BaseParser):
    media_type = "application/json"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(MAX_BODY_BYTES + 1)
        if len(body) > MAX_BODY_BYTES:
            raise RequestTooLarge(_("The request is larger than 1 MB."))
        try:
            data = orjson.loads(body)
        except orjson.JSONDecodeError as error:
            raise ParseError(_("The request is not valid JSON: %s") % error) from error
        if not isinstance(data, dict):
            raise ParseError(_("The request must be a JSON object."))
        check_storable(data)
        return data


class JsonRenderer(BaseRenderer):
    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return b"" if data is None else dump_json(data)
