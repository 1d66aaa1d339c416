from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from babel.numbers import get_currency_precision, is_currency
from django.core.exceptions import ValidationError
from django.db import models
from django.utils.translation import gettext as _


class MoneyField(models.DecimalField):
    """An amount that keeps the scale it was saved with: 110.00 USD, 100 JPY, 1.250 KWD."""

    def __init__(self, *args: Any, **options: Any) -> None:
        super().__init__(*args, **{"max_digits": 18, "decimal_places": 4, **options})

    def db_type(self, connection: Any) -> str:
        return "numeric"


def round_money(amount: Decimal, currency: str) -> Decimal:
    """Round `amount` half up to the minor unit of `currency`."""
    return amount.quantize(Decimal(10) ** -get_currency_precision(currency), ROUND_HALF_UP)


def validate_currency(code: str) -> None:
    if not is_currency(code):
        raise ValidationError(_("Choose a currency such as USD or EUR."))
