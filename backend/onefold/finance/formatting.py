"""Amounts, rates and dates as text in the active language."""

import re
from datetime import date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from babel import dates, numbers

from onefold.core.regions import get_active_locale

# In right-to-left text, "US$" is displayed as "$US" unless a left-to-right mark follows it.
LETTERED_SYMBOL = re.compile(r"[A-Z][$£¥]")
LEFT_TO_RIGHT_MARK = "\u200e"


def format_money(amount: Decimal, currency: str) -> str:
    """Show the currency's decimals, and any further ones that a unit price has."""
    locale = get_active_locale()
    text = numbers.format_currency(
        amount.normalize(), currency, locale=locale, decimal_quantization=False
    )
    if locale.text_direction == "rtl":
        return LETTERED_SYMBOL.sub(rf"\g<0>{LEFT_TO_RIGHT_MARK}", text)
    return text


def format_quantity(quantity: Decimal) -> str:
    return numbers.format_decimal(quantity, locale=get_active_locale(), decimal_quantization=False)


def format_rate(rate: Decimal) -> str:
    return numbers.format_percent(rate, locale=get_active_locale(), decimal_quantization=False)


def format_date(day: date) -> str:
    return dates.format_date(day, "long", get_active_locale())


def format_instant(instant: datetime, time_zone: ZoneInfo) -> str:
    return dates.format_datetime(instant, "long", time_zone, get_active_locale())
