import csv
from datetime import date, timedelta
from decimal import Decimal

import pytest

from onefold.finance.tests.factories import ExpenseFactory, InvoiceFactory, PaymentFactory
from tests.support import get_results

TODAY = date(2027, 6, 15)


@pytest.fixture(autouse=True)
def set_date(time_machine):
    time_machine.move_to("2027-06-15T12:00Z")


def get_summaries(api, query=None):
    return api.get("/finance/summary", query).json()["currencies"]


def read_csv(api, kind):
    content = b"".join(api.get("/finance/csv", {"kind": kind}).streaming_content)
    return list(csv.DictReader(content.decode("utf-8-sig").splitlines()))


def test_empty_organization_has_six_months_of_zeros(api):
    [summary] = get_summaries(api)
    months = [(row["month"], row["revenue"]) for row in summary["months"]]
    assert months == [(f"2027-0{month}", "0.00") for month in range(1, 7)]


def test_revenue_follows_payment_dates_less_refunds(api):
    invoice = PaymentFactory(date=date(2027, 5, 31)).invoice
    PaymentFactory(invoice=invoice, kind="refund", amount=Decimal(11))
    months = get_summaries(api)[0]["months"]
    assert [row["revenue"] for row in months[-2:]] == ["110.00", "-11.00"]


def test_profit_leaves_out_tax_and_expenses(api):
    PaymentFactory()
    ExpenseFactory(amount=Decimal("30.00"))
    [summary] = get_summaries(api)
    assert (summary["taxCollected"], summary["profit"]) == ("10.00", "70.00")


def test_deleted_expense_does_not_count(api):
    api.delete(f"/expenses/{ExpenseFactory().id}")
    assert get_summaries(api)[0]["expenses"] == "0.00"


def test_currencies_are_never_added_together(api):
    PaymentFactory()
    PaymentFactory(invoice__currency="JPY")
    revenues = [(row["currency"], row["revenue"]) for row in get_summaries(api)]
    assert revenues == [("USD", "110.00"), ("JPY", "110")]


def test_outstanding_counts_only_issued_balances(api):
    PaymentFactory(amount=Decimal(10))
    for status in ("draft", "void", "paid"):
        InvoiceFactory(status=status)
    assert get_summaries(api)[0]["outstanding"] == "100.00"


def test_overdue_is_grouped_by_age(api):
    for late_day_count in (0, 1, 30, 31, 91):
        InvoiceFactory(status="sent", due_date=TODAY - timedelta(days=late_day_count))
    [summary] = get_summaries(api)
    assert [group["count"] for group in summary["aging"]] == [2, 1, 0, 1]
    assert summary["overdue"] == "440.00"


@pytest.mark.parametrize("start", ["2027-07-01", "1990-01-01"])
def test_reversed_or_long_period_is_refused(api, start):
    assert list(api.get("/finance/summary", {"from": start}).json()["fields"]) == ["to"]


def test_payment_csv_shows_a_refund_as_negative(api):
    PaymentFactory(invoice=PaymentFactory().invoice, kind="refund")
    rows = [(row["Amount"], row["Tax"]) for row in read_csv(api, "payments")]
    assert rows == [("110.00", "10.00"), ("-110.00", "-10.00")]


def test_invoice_csv_lists_void_invoices(api):
    InvoiceFactory(status="void")
    [row] = read_csv(api, "invoices")
    assert (row["Number"], row["Status"]) == ("INV-2027-0001", "void")


def test_expense_csv_keeps_a_formula_as_text(api):
    ExpenseFactory(vendor="=1+1")
    assert read_csv(api, "expenses")[0]["Vendor"] == "'=1+1"


def test_expense_search_ignores_case_and_accents(api):
    ExpenseFactory(vendor="Café Sol")
    ExpenseFactory(vendor="Harbor Fuel")
    assert get_results(api, "/expenses", {"search": "CAFE"}, "vendor") == ["Café Sol"]


def test_expense_needs_only_an_amount(api):
    expense = api.post("/expenses", {"amount": "12.5"}).json()
    expected = ("12.50", "USD", "2027-06-15", "other")
    assert tuple(expense[name] for name in ("amount", "currency", "date", "category")) == expected


def test_expense_refuses_a_currency_that_would_round_it(api):
    expense = ExpenseFactory(amount=Decimal("12.50"))
    response = api.patch(f"/expenses/{expense.id}", {"currency": "JPY"})
    assert list(response.json()["fields"]) == ["amount"]
