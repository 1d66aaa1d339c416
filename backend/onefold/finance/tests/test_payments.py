from decimal import Decimal

import pytest

from onefold.core.actors import Role
from onefold.finance.models import Payment
from onefold.finance.tests.factories import InvoiceFactory, PaymentFactory
from onefold.finance.tests.support import count_events, get_fields, post_payment
from onefold.notifications.models import Notification
from tests.support import create_member


@pytest.fixture
def invoice(organization):
    return InvoiceFactory(status="sent")


def test_payment_defaults_to_the_balance(api, invoice):
    post_payment(api, invoice, date="2027-01-06", method="cash")
    expected = ("paid", "0.00", "2027-01-06")
    assert get_fields(api, invoice, "status", "balance", "paidDate") == expected


def test_partial_payment_leaves_the_rest_due(api, invoice):
    post_payment(api, invoice, amount="40")
    assert get_fields(api, invoice, "status", "amountPaid", "balance") == ("sent", "40.00", "70.00")


def test_paid_event_follows_only_the_last_payment(api, invoice):
    for amount in ("40", "70"):
        post_payment(api, invoice, amount=amount)
    assert count_events("invoice.paid") == 1


def test_paying_a_draft_freezes_it(api):
    invoice = InvoiceFactory()
    post_payment(api, invoice, amount="10")
    assert api.patch(f"/invoices/{invoice.id}", {"lines": []}).status_code == 409


@pytest.mark.parametrize("amount", ["110.01", "0", "-5", "1.001"])
def test_invalid_amount_is_refused(api, invoice, amount):
    assert list(post_payment(api, invoice, amount=amount).json()["fields"]) == ["amount"]


@pytest.mark.parametrize(("status", "code"), [("void", "invoice_void"), ("paid", "nothing_to_pay")])
def test_closed_invoice_takes_no_payment(api, status, code):
    assert post_payment(api, InvoiceFactory(status=status)).json()["code"] == code


def test_refund_does_not_make_the_client_owe_again(api):
    invoice = InvoiceFactory(status="paid")
    post_payment(api, invoice, kind="refund", amount="10")
    expected = ("paid", "10.00", "0.00")
    assert get_fields(api, invoice, "status", "amountRefunded", "balance") == expected


def test_refund_can_reopen_the_balance(api):
    invoice = InvoiceFactory(status="paid")
    post_payment(api, invoice, kind="refund", reopensBalance=True)
    assert get_fields(api, invoice, "status", "balance", "paidDate") == ("sent", "110.00", None)


def test_refund_cannot_exceed_what_was_paid(api, invoice):
    post_payment(api, invoice, amount="40")
    response = post_payment(api, invoice, kind="refund", amount="41")
    assert response.json()["fields"] == {"amount": ["Enter at most $40.00."]}


def test_refunded_invoice_can_be_voided(api):
    invoice = InvoiceFactory(status="paid")
    post_payment(api, invoice, kind="refund")
    assert api.patch(f"/invoices/{invoice.id}", {"status": "void"}).json()["status"] == "void"


def test_removing_a_payment_restores_the_balance(api, invoice):
    api.delete(f"/payments/{PaymentFactory(invoice=invoice).id}")
    assert get_fields(api, invoice, "status", "balance") == ("sent", "110.00")


def test_refunded_payment_cannot_be_removed(api, invoice):
    payment = PaymentFactory(invoice=invoice)
    post_payment(api, invoice, kind="refund", amount="1")
    assert api.delete(f"/payments/{payment.id}").json()["code"] == "payment_refunded"


def test_tax_shares_of_instalments_add_up_to_the_tax(api, invoice):
    for amount in ("36.67", "36.67", "36.66"):
        post_payment(api, invoice, amount=amount)
    assert sum(payment.tax for payment in Payment.objects.all()) == Decimal("10.00")


def test_payment_recorded_by_another_member_notifies_the_invoice_owner(api):
    other_member = create_member(Role.MEMBER)
    post_payment(api, InvoiceFactory(status="sent", owner=other_member.user))
    assert Notification.objects.get(kind="payment").recipient == other_member.user
