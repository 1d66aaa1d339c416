"""Amounts, rates and dates as text in the active language."""

from datetime import date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from babel import dates, numbers

from onefold.core.regions import get_active_locale


def format_money(amount: Decimal, currency: str) -> str:
    """Show the currency's decimals, and any further ones that a unit price has."""
    return numbers.format_currency(
        amount.normalize(), currency, locale=get_active_locale(), decimal_quantization=False
    )


def format_quantity(quantity: Decimal) -> str:
    return numbers.format_decimal(quantity, locale=get_active_locale(), decimal_quantization=False)


def format_rate(rate: Decimal) -> str:
    return numbers.format_percent(rate, locale=get_active_locale(), decimal_quantization=False)


def format_date(day: date) -> str:
    return dates.format_date(day, "long", get_active_locale())


def format_instant(instant: datetime, time_zone: ZoneInfo) -> str:
    return dates.format_datetime(instant, "long", time_zone, get_active_locale())
