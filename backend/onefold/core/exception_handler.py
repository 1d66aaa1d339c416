"""Every API error answers {"code", "message", "fields"}."""

from collections.abc import Iterator
from typing import Any

from django.core.exceptions import ValidationError as DjangoValidationError
from django.http import Http404
from django.utils.text import camel_case_to_spaces, capfirst
from django.utils.translation import gettext
from rest_framework import exceptions, serializers
from rest_framework.response import Response
from rest_framework.views import exception_handler

from onefold.core.errors import EditConflict

NON_FIELD_ERRORS = "nonFieldErrors"


def flatten_errors(detail: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield (field path, message) pairs, with nested fields named like `lines.0.qty`."""
    if isinstance(detail, dict):
        for name, child in detail.items():
            is_own_error = name in {"non_field_errors", "__all__"}
            yield from flatten_errors(child, path if is_own_error else (*path, str(name)))
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            yield from flatten_errors(
                child, path if isinstance(child, str) else (*path, str(index))
            )
    else:
        yield ".".join(path) or NON_FIELD_ERRORS, str(detail)


def describe_validation_error(error: exceptions.ValidationError) -> dict[str, Any]:
    fields: dict[str, list[str]] = {}
    for path, message in flatten_errors(error.detail):
        fields.setdefault(path, []).append(message)
    path, (message, *_others) = next(iter(fields.items()))
    if path != NON_FIELD_ERRORS:
        name = next(part for part in reversed(path.split(".")) if not part.isdigit())
        # The catalog holds each field's verbose_name, which is its name in lowercase words.
        label = gettext(camel_case_to_spaces(name).removesuffix(" id"))
        message = f"{capfirst(label)}: {message}"
    return {"code": "validation_error", "message": message, "fields": fields}


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, DjangoValidationError):
        error = exceptions.ValidationError(serializers.as_serializer_error(error))
    elif isinstance(error, Http404):
        error = exceptions.NotFound()
    response = exception_handler(error, context)
    if response is None:
        return None
    if isinstance(error, exceptions.ValidationError):
        response.data = describe_validation_error(error)
        return response
    detail = response.data["detail"]
    response.data = {"code": detail.code, "message": str(detail), "fields": {}}
    if isinstance(error, EditConflict):
        response.data["fields"] = {name: [str(detail)] for name in error.current_values}
        response.data["currentValues"] = error.current_values
    return response
