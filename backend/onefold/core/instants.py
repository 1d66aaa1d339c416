"""Instants in the API, limited to what PostgreSQL and date arithmetic handle."""

from datetime import UTC, date, datetime, time
from typing import Any

from django.core.exceptions import ValidationError as DjangoValidationError
from django.utils import timezone
from django.utils.translation import gettext as _
from django_filters import fields, filters
from rest_framework import serializers

MIN_YEAR = 1970
MAX_YEAR = 2199


def get_day_start(day: date) -> datetime:
    """Return the first instant of `day` in the active time zone, as UTC."""
    return datetime.combine(day, time.min, timezone.get_current_timezone()).astimezone(UTC)


class InstantField(serializers.DateTimeField):
    """A time within the years that date arithmetic and calendar programs handle."""

    def enforce_timezone(self, value: datetime) -> datetime:
        try:
            return super().enforce_timezone(value)
        except OverflowError:
            self.fail("overflow")

    def to_internal_value(self, value: Any) -> datetime:
        instant = super().to_internal_value(value)
        if not MIN_YEAR <= instant.year <= MAX_YEAR:
            years = {"first": MIN_YEAR, "last": MAX_YEAR}
            raise serializers.ValidationError(_("Pick a year from %(first)d to %(last)d.") % years)
        return instant.astimezone(UTC)

    def to_representation(self, value: datetime) -> str:
        """Write UTC, where DRF would write the request's time zone."""
        with timezone.override(UTC):
            return super().to_representation(value)


class UtcFormField(fields.IsoDateTimeField):
    def to_python(self, value: Any) -> datetime | None:
        try:
            instant: datetime | None = super().to_python(value)
            return instant and instant.astimezone(UTC)
        except OverflowError as error:
            raise DjangoValidationError(self.error_messages["invalid"], "invalid") from error


class InstantFilter(filters.IsoDateTimeFilter):
    """Compares in UTC, since PostgreSQL rejects an offset of 16 hours or more."""

    field_class = UtcFormField
