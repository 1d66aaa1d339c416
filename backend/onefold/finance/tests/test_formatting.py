from decimal import Decimal

from django.utils import translation

from onefold.finance.formatting import format_money


def test_lettered_symbol_has_a_left_to_right_mark_in_arabic():
    with translation.override("ar"):
        assert "US$\u200e" in format_money(Decimal(5), "USD")


def test_lettered_symbol_has_no_mark_in_english():
    with translation.override("en"):
        assert format_money(Decimal(5), "CAD") == "CA$5.00"
