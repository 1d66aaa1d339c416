"""Numbers and amounts of money as people and spreadsheets write them."""

import re
from dataclasses import dataclass
from decimal import Decimal
from unicodedata import normalize

from babel.numbers import get_currency_precision
from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from onefold.imports.values.currencies import list_currencies, parse_currency
from onefold.imports.values.formats import COMMA, DECIMAL_SEPARATOR, POINT, Formats, choose_reading

MAX_TEXT_LENGTH = 60
MAX_AMOUNT = Decimal(10) ** 14
AMOUNT = re.compile(
    r"(?P<prefix>\D*?)(?P<digits>[.,]?\d(?:[\d.,' ]*\d)?)(?:[.,]-+)?"
    r"(?: ?(?P<scale>[kK]|M|m(?<=\dm))(?![^\W\d]))?(?P<suffix>\D*)"
)
SCALES = {"k": 1000, "m": 1_000_000}
# Groups of three digits, or of two before the last as in India.
GROUPED = r"[1-9]\d{{0,2}}(?:{group}\d{{3}})+|[1-9]\d?(?:{group}\d\d)+{group}\d{{3}}"
NUMBER_PATTERNS = {
    POINT: re.compile(rf"(?P<whole>\d*|{GROUPED.format(group='[, ]')})(?:\.(?P<fraction>\d+))?"),
    COMMA: re.compile(rf"(?P<whole>\d*|{GROUPED.format(group='[. ]')})(?:,(?P<fraction>\d+))?"),
}


@dataclass
class AmountText:
    digits: str
    # The sign and the scale: -1000 for "-5k".
    factor: int
    currency_text: str


def split_amount(text: str) -> AmountText | None:
    text = normalize("NFKC", text).replace("’", "'").replace("−", "-").replace("–", "-")
    match = AMOUNT.fullmatch(text) if len(text) <= MAX_TEXT_LENGTH else None
    if match is None:
        return None
    affixes = f"{match['prefix']} {match['suffix']}"
    is_negative = "-" in affixes or ("(" in match["prefix"] and ")" in match["suffix"])
    factor = SCALES.get((match["scale"] or "").lower(), 1) * (-1 if is_negative else 1)
    currency_text = " ".join(re.sub(r"[-+()]", " ", affixes).split())
    return AmountText(match["digits"].replace("'", " "), factor, currency_text)


def read_digits(amount: AmountText) -> dict[str, Decimal]:
    readings = {}
    for separator, pattern in NUMBER_PATTERNS.items():
        if match := pattern.fullmatch(amount.digits):
            whole = re.sub(r"\D", "", match["whole"])
            readings[separator] = Decimal(f"0{whole}.{match['fraction'] or ''}") * amount.factor
    return readings


def read_number(text: str) -> dict[str, Decimal]:
    amount = split_amount(text)
    return read_digits(amount) if amount and not amount.currency_text else {}


def read_amount(text: str) -> dict[str, Decimal]:
    amount = split_amount(text)
    if amount is None:
        return {}
    readings, codes = read_digits(amount), list_currencies(amount.currency_text)
    if amount.currency_text and not codes:
        return {}
    has_three_decimals = any(get_currency_precision(code) > 2 for code in codes)
    if len(set(readings.values())) > 1 and codes and abs(amount.factor) == 1:
        # "$1,234" is thousands, since dollars are never shown with three decimals.
        separator = POINT if "," in amount.digits else COMMA
        return readings if has_three_decimals else {separator: readings[separator]}
    return readings


def parse_number(text: str, formats: Formats) -> Decimal:
    if not (readings := read_number(text)):
        raise ValidationError(_("“%s” is not a number. Write it as 1250.5.") % text[:100])
    return choose_reading(readings, formats, DECIMAL_SEPARATOR, text)


def parse_money(text: str, formats: Formats, default_currency: str) -> tuple[Decimal, str]:
    """Return the amount, and the currency that `text` names or else `default_currency`."""
    amount, readings = split_amount(text), read_amount(text)
    if amount is None or not readings or max(map(abs, readings.values())) >= MAX_AMOUNT:
        raise ValidationError(_("“%s” is not an amount. Write it as 1250.50.") % text[:100])
    currency = parse_currency(amount.currency_text or default_currency, default_currency)
    return choose_reading(readings, formats, DECIMAL_SEPARATOR, text), currency
