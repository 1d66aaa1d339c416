"""Finds the currency that a code, a symbol or a name stands for."""

from collections import defaultdict
from functools import cache

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from onefold.core.regions import get_currency_codes, list_supported_locales
from onefold.core.text import fold_text

# Symbols that several countries use for their own currency.
LOCAL_SYMBOLS = {
    "$": {"USD", "CAD", "AUD", "NZD", "MXN", "ARS", "CLP", "COP", "UYU", "SGD", "HKD", "TWD"},
    "¥": {"JPY", "CNY"},
    "kr": {"SEK", "NOK", "DKK", "ISK"},
    "rs": {"INR", "PKR", "LKR", "NPR"},
    "us$": {"USD"},
    "c$": {"CAD"},
    "zl": {"PLN"},
    "kc": {"CZK"},
    "r": {"ZAR"},
    "euros": {"EUR"},
}


def get_currency_key(text: str) -> str:
    return fold_text(text).replace(" ", "").rstrip(".")


@cache
def get_codes_by_key() -> dict[str, set[str]]:
    codes = get_currency_codes()
    codes_by_key: defaultdict[str, set[str]] = defaultdict(set)
    for locale in list_supported_locales():
        for code in codes:
            for names in (locale.currency_symbols, locale.currencies):
                codes_by_key[get_currency_key(names.get(code, code))].add(code)
    return {**codes_by_key, **LOCAL_SYMBOLS, **{code.lower(): {code} for code in codes}}


def list_currencies(text: str) -> set[str]:
    """List the currencies that `text` can mean, such as "€", "eur" or "US Dollar (USD) $"."""
    codes_by_key = get_codes_by_key()
    if codes := codes_by_key.get(get_currency_key(text)):
        return codes
    words = text.replace("(", " ").replace(")", " ").replace("$", " ").split()
    return {word for word in words if codes_by_key.get(word.lower()) == {word}}


def parse_currency(text: str, preferred_currency: str) -> str:
    """`preferred_currency` settles a symbol that several currencies share."""
    codes = list_currencies(text)
    if preferred_currency in codes:
        return preferred_currency
    if len(codes) == 1:
        return min(codes)
    if codes:
        message = _("“%s” stands for several currencies. Write a code such as USD instead.")
    else:
        message = _("“%s” is not a currency. Write a code such as USD.")
    raise ValidationError(message % text[:100])
