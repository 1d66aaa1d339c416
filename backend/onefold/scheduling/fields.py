from datetime import UTC, datetime
from typing import Any

from django.core.validators import URLValidator
from django.utils.translation import gettext as _
from rest_framework import serializers

from onefold.core.serializers import TextField

MIN_YEAR = 1970
MAX_YEAR = 2199


class InstantField(serializers.DateTimeField):
    """A time within the years that date arithmetic and calendar programs handle."""

    def to_internal_value(self, value: Any) -> datetime:
        instant = super().to_internal_value(value)
        if not MIN_YEAR <= instant.year <= MAX_YEAR:
            years = {"first": MIN_YEAR, "last": MAX_YEAR}
            raise serializers.ValidationError(_("Pick a year from %(first)d to %(last)d.") % years)
        return instant.astimezone(UTC)


class WebAddressField(TextField):
    """An HTTP address. One typed without a scheme, or as webcal://, becomes HTTPS."""

    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=2000, **options)

    def to_internal_value(self, data: Any) -> str:
        address = super().to_internal_value(data)
        scheme, separator, remainder = address.partition("://")
        if not separator:
            address = f"https://{address}"
        elif scheme.lower() in {"webcal", "webcals"}:
            address = f"https://{remainder}"
        URLValidator(["http", "https"])(address)
        return address
