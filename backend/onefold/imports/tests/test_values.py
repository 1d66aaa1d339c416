from datetime import date
from decimal import Decimal

import pytest
from babel.numbers import format_currency
from django.core.exceptions import ValidationError
from hypothesis import given
from hypothesis import strategies as st

from onefold.imports.values.amounts import parse_money
from onefold.imports.values.dates import parse_date
from onefold.imports.values.formats import Formats

UNKNOWN = Formats()


@pytest.mark.parametrize(
    "text",
    [
        "2027-03-14",
        "2027/3/14",
        "20270314",
        "2027-03-14T23:30:00Z",
        "2027年3月14日",
        "14/03/2027",
        "3/14/27 5:00 PM",
        "14.03.2027",
        "March 14th, 2027",
        "14-Mar-27",
        "Sun, 14 Mar 2027 09:00",
        "14 de marzo de 2027",
        "14. März 2027",
        "46460",
    ],
)
def test_date_is_read_as_people_write_it(text):
    assert parse_date(text, UNKNOWN) == date(2027, 3, 14)


@pytest.mark.parametrize("text", ["2027", "March 2027", "31/02/2027", "next week", "14 March"])
def test_incomplete_or_impossible_date_is_rejected(text):
    with pytest.raises(ValidationError, match="not a date"):
        parse_date(text, UNKNOWN)


def test_ambiguous_date_names_the_cause():
    with pytest.raises(ValidationError, match="day first or month first"):
        parse_date("03/04/2027", UNKNOWN)


@pytest.mark.parametrize(
    ("text", "amount", "currency"),
    [
        ("1500.0", "1500", "USD"),
        ("1,250.50", "1250.5", "USD"),
        ("1.250,50 €", "1250.5", "EUR"),
        ("1 250,5", "1250.5", "USD"),
        ("CHF 1’250.–", "1250", "CHF"),
        ("$1,250", "1250", "USD"),
        ("£1.5k", "1500", "GBP"),
        ("1.2M", "1200000", "USD"),
        ("₹12,34,567", "1234567", "INR"),
        ("(45.00)", "-45", "USD"),
        ("250 mxn", "250", "MXN"),
    ],
)
def test_amount_is_read_as_people_write_it(text, amount, currency):
    assert parse_money(text, UNKNOWN, "USD") == (Decimal(amount), currency)


@pytest.mark.parametrize(
    ("text", "cause"),
    [
        ("1.234", "thousands or as decimals"),
        ("$50", "several currencies"),
        ("1,2,3", "not an amount"),
        ("500-700", "not an amount"),
        ("50 per month", "not an amount"),
        ("1.5E+06", "not an amount"),
    ],
)
def test_unclear_amount_names_the_cause(text, cause):
    with pytest.raises(ValidationError, match=cause):
        parse_money(text, UNKNOWN, "EUR")


@given(
    st.decimals(0, 10**9, places=2),
    st.sampled_from(["en_US", "de_DE", "fr_FR", "es_ES", "de_CH", "en_IN", "pt_BR"]),
)
def test_formatted_amount_is_read_back(amount, locale):
    text = format_currency(amount, "EUR", locale=locale)
    assert parse_money(text, UNKNOWN, "USD") == (amount, "EUR")
