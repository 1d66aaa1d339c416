"""A row's error as text. Cell parsers raise Django's ValidationError, and serializers DRF's."""

from collections.abc import Iterator
from contextlib import contextmanager

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _
from rest_framework import exceptions

from onefold.core.exception_handler import flatten_errors


def get_error_message(error: ValidationError | exceptions.ValidationError) -> str:
    if isinstance(error, ValidationError):
        return error.messages[0]
    return next(flatten_errors(error.detail))[1]


@contextmanager
def attribute_errors_to(column: str) -> Iterator[None]:
    try:
        yield
    except (ValidationError, exceptions.ValidationError) as error:
        values = {"column": column, "message": get_error_message(error)}
        raise ValidationError(_("%(column)s: %(message)s") % values) from error
