import json
from decimal import Decimal
from fractions import Fraction
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from onefold.finance.tests.support import post_invoice
from onefold.finance.totals import compute_totals, normalize_line

VECTORS = json.loads((Path(__file__).parent / "total_vectors.json").read_text())
COLUMNS = ("qty", "unitPrice", "taxRate", "discountRate")


def build_line(values):
    return normalize_line({"desc": "Item", **dict(zip(COLUMNS, values, strict=True))})


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_totals_match_the_shared_vectors(vector):
    totals = compute_totals(map(build_line, vector["lines"]), vector["currency"])
    assert [str(totals.subtotal), str(totals.tax), str(totals.total)] == vector["expected"]


RATES = st.decimals(0, 1, places=6)
VALUES = st.tuples(st.decimals(0, 10**6, places=4), st.decimals(0, 10**9, places=4), RATES, RATES)


@given(st.lists(VALUES, max_size=8))
def test_tax_is_within_half_a_cent_of_the_exact_sum(rows):
    exact_tax = sum(
        Fraction(qty) * Fraction(price) * Fraction(rate) * (1 - Fraction(discount))
        for qty, price, rate, discount in rows
    )
    tax = compute_totals(map(build_line, rows), "USD").tax
    assert abs(Fraction(tax) - exact_tax) <= Decimal("0.005")


def test_server_computes_the_totals(api):
    invoice = post_invoice(api, total="1.00").json()
    assert (invoice["subtotal"], invoice["tax"], invoice["total"]) == ("100.00", "10.00", "110.00")


def test_json_numbers_give_the_same_total_as_strings(api):
    lines = [{"desc": "Audit", "qty": 1, "unitPrice": 138.66, "taxRate": 0.19}]
    assert post_invoice(api, lines=lines).json()["total"] == "165.01"


@pytest.mark.parametrize(
    ("line", "field"),
    [
        ({"taxRate": "19"}, "lines.0.taxRate"),
        ({"qty": "-1"}, "lines.0.qty"),
        ({"unitPrice": "NaN"}, "lines.0.unitPrice"),
        ({"unitPrice": "1e400"}, "lines.0.unitPrice"),
        ({"unitPrice": "35,00"}, "lines.0.unitPrice"),
        ({"desc": " "}, "lines.0.desc"),
        ({"unitPrice": "-1"}, "lines"),
        ({"qty": "999999999", "unitPrice": "999999999999"}, "lines"),
    ],
    ids=str,
)
def test_invalid_line_is_refused(api, line, field):
    response = post_invoice(api, lines=[{"desc": "Item", "unitPrice": "1", **line}])
    assert list(response.json()["fields"]) == [field]


def test_patch_refuses_a_line_without_a_price(api):
    invoice = post_invoice(api).json()
    response = api.patch(f"/invoices/{invoice['id']}", {"lines": [{"desc": "Item"}]})
    assert list(response.json()["fields"]) == ["lines.0.unitPrice"]
