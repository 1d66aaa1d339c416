"""Amounts, rates and dates as text in the active language."""

from datetime import date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from babel import Locale, dates, numbers
from django.utils import translation


def get_locale() -> Locale:
    return Locale.parse(translation.to_locale(translation.get_language() or "en"))


def format_money(amount: Decimal, currency: str) -> str:
    """Show the currency's decimals, and any further ones that a unit price has."""
    return numbers.format_currency(
        amount.normalize(), currency, locale=get_locale(), decimal_quantization=False
    )


def format_quantity(quantity: Decimal) -> str:
    return numbers.format_decimal(quantity, locale=get_locale(), decimal_quantization=False)


def format_rate(rate: Decimal) -> str:
    return numbers.format_percent(rate, locale=get_locale(), decimal_quantization=False)


def format_date(day: date) -> str:
    return dates.format_date(day, "long", get_locale())


def format_instant(instant: datetime, time_zone: ZoneInfo) -> str:
    return dates.format_datetime(instant, "long", time_zone, get_locale())
