"""The layout of an export archive, and the JSON form of column values."""

from base64 import b64encode
from datetime import timedelta
from typing import Any

import orjson
from django.contrib.postgres.fields import ArrayField
from django.utils.duration import duration_iso_string

from onefold.core.json import encode_value
from onefold.core.relations import AnyModel
from onefold.exports.rules import Column

FORMAT_NAME = "onefold-export"
FORMAT_VERSION = 1
MANIFEST_PATH = "manifest.json"


class InvalidArchive(Exception):
    """The archive cannot be restored. The message names the cause."""


def get_data_path(model: AnyModel) -> str:
    return f"data/{model._meta.label_lower}.jsonl"


def encode_column(value: object) -> str:
    if isinstance(value, bytes | memoryview):
        return b64encode(value).decode()
    if isinstance(value, timedelta):
        return duration_iso_string(value)
    return encode_value(value)


def encode_row(row: dict[str, Any]) -> bytes:
    options = orjson.OPT_UTC_Z | orjson.OPT_APPEND_NEWLINE
    return orjson.dumps(row, default=encode_column, option=options)


def decode_column(field: Column, value: Any) -> Any:
    if value is None:
        return None
    if isinstance(field, ArrayField):
        if not isinstance(value, list):
            raise TypeError(f"{field.name} must be an array.")
        return [decode_column(field.base_field, item) for item in value]
    value = field.to_python(value)
    if value and field.choices and value not in dict(field.flatchoices):
        raise ValueError(f"{field.name} cannot be {value!r}.")
    return value
