"""Line and total arithmetic. The app's computeTotals() passes the same tests/total_vectors.json."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from decimal import Decimal, localcontext
from typing import Any, TypedDict

from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.core.money import round_money
from onefold.finance.models import PricedDocument

MAX_AMOUNT = Decimal("999999999999")
# More digits than any product of a line's four values has, so that sums are exact.
EXACT_PRECISION = 60
LINE_DEFAULTS = {"qty": "1", "taxRate": "0", "discountRate": "0"}


class Line(TypedDict):
    """A stored line. Its numbers are decimal strings, and a rate of "0.10" is 10%."""

    desc: str
    qty: str
    unitPrice: str
    taxRate: str
    discountRate: str


@dataclass(frozen=True)
class Totals:
    subtotal: Decimal
    tax: Decimal

    @property
    def total(self) -> Decimal:
        return self.subtotal + self.tax


def normalize_line(values: Mapping[str, Any]) -> Line:
    """Build a line from `desc`, `unitPrice` and any of the keys of LINE_DEFAULTS."""

    def format_number(name: str) -> str:
        return f"{Decimal(values.get(name, LINE_DEFAULTS.get(name))):f}"

    return Line(
        desc=values["desc"],
        qty=format_number("qty"),
        unitPrice=format_number("unitPrice"),
        taxRate=format_number("taxRate"),
        discountRate=format_number("discountRate"),
    )


def compute_line_amount(line: Line) -> Decimal:
    """Return the exact amount after the line's discount and before tax."""
    with localcontext(prec=EXACT_PRECISION):
        amount = Decimal(line["qty"]) * Decimal(line["unitPrice"])
        return amount * (1 - Decimal(line["discountRate"]))


def compute_totals(lines: Iterable[Line], currency: str) -> Totals:
    subtotal = tax = Decimal(0)
    with localcontext(prec=EXACT_PRECISION):
        for line in lines:
            amount = compute_line_amount(line)
            subtotal += amount
            tax += amount * Decimal(line["taxRate"])
        # Adding 0 turns a rounded -0.00 into 0.00.
        return Totals(round_money(subtotal, currency) + 0, round_money(tax, currency) + 0)


def update_totals(document: PricedDocument) -> None:
    document.lines = [normalize_line(line) for line in document.lines]
    totals = compute_totals(document.lines, document.currency)
    if totals.subtotal < 0 or totals.tax < 0:
        raise ValidationError({"lines": _("The discounts are larger than the items.")})
    if totals.total > MAX_AMOUNT:
        raise ValidationError({"lines": _("The total cannot be more than %s.") % MAX_AMOUNT})
    document.subtotal, document.tax, document.total = totals.subtotal, totals.tax, totals.total
