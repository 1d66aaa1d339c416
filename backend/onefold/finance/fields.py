from datetime import date
from decimal import Decimal
from typing import Any

from django.utils.translation import gettext_lazy as _
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from onefold.core.serializers import ConvertedField, Row, Serializer
from onefold.core.text import to_camel_case
from onefold.finance.models import PricedDocument
from onefold.finance.totals import MAX_AMOUNT

MAX_LINE_COUNT = 200
MIN_YEAR, MAX_YEAR = 1970, 2200


class ExactDecimalField(serializers.DecimalField):
    """Keeps the scale that the caller sent: "2" stays "2", and "0.10" stays "0.10"."""

    def quantize(self, value: Decimal) -> Decimal:
        return value


class AmountField(ExactDecimalField):
    def __init__(self, **options: Any) -> None:
        super().__init__(max_digits=16, decimal_places=4, max_value=MAX_AMOUNT, **options)


class RateField(ExactDecimalField):
    default_error_messages = {"max_value": _("Use a fraction of at most 1: 0.10 is 10 percent.")}

    def __init__(self, **options: Any) -> None:
        limits: Row = {"min_value": Decimal(0), "max_value": Decimal(1)}
        super().__init__(max_digits=12, decimal_places=6, **limits, **options)


class BoundedDateField(serializers.DateField):
    """A date that leaves room for date arithmetic, and catches a mistyped year."""

    def to_internal_value(self, value: date | str) -> date:
        day = super().to_internal_value(value)
        if not MIN_YEAR <= day.year <= MAX_YEAR:
            message = _("Use a year from %(first)d to %(last)d.")
            raise serializers.ValidationError(message % {"first": MIN_YEAR, "last": MAX_YEAR})
        return day


class LineSerializer(Serializer):
    desc = serializers.CharField(max_length=500)
    qty = ExactDecimalField(13, 4, min_value=Decimal(0), required=False, help_text="Default: 1.")
    unit_price = AmountField(help_text="A negative price is a fixed discount.")
    tax_rate = RateField(required=False)
    discount_rate = RateField(required=False)

    def validate(self, attrs: Row) -> Row:
        line = {to_camel_case(name): value for name, value in attrs.items()}
        # In a PATCH, DRF treats the fields of nested objects as optional too.
        if missing_names := {"desc", "unitPrice"} - line.keys():
            message = self.error_messages["required"]
            raise serializers.ValidationError(dict.fromkeys(sorted(missing_names), message))
        return line


def build_lines_field() -> LineSerializer:
    return LineSerializer(many=True, required=False, max_length=MAX_LINE_COUNT)  # type: ignore[call-arg]


@extend_schema_field(serializers.URLField())
class PublicUrlField(ConvertedField):
    def __init__(self, model: type[PricedDocument]) -> None:
        super().__init__(source="public_token")
        self.model = model

    def to_representation(self, value: str) -> str:
        return self.model.build_public_url(value)
