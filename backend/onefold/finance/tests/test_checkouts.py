from decimal import Decimal

import pytest

from onefold.finance.models import Payment
from onefold.finance.tests.factories import InvoiceFactory, PaymentFactory
from onefold.finance.tests.support import get_fields, post_payment, update_organization
from onefold.notifications.models import Notification
from onefold.providers.models import Provider
from onefold.providers.services import get_webhook_url


@pytest.fixture
def invoice(owner):
    return InvoiceFactory(status="sent", owner_id=owner.user_id)


@pytest.fixture
def session(visitor, invoice, payments_standin):
    click_pay(visitor, invoice)
    return payments_standin.received[0]


def click_pay(visitor, invoice):
    return visitor.post(f"{invoice.public_url}/pay")


def test_page_has_no_pay_button_without_a_provider(visitor, invoice):
    assert "/pay" not in visitor.get(invoice.public_url).text


def test_page_has_no_pay_button_without_a_webhook_secret(visitor, invoice, payments_standin):
    Provider.objects.update(webhook_secret="")
    assert "/pay" not in visitor.get(invoice.public_url).text


def test_no_checkout_starts_without_a_webhook_secret(visitor, invoice, payments_standin):
    Provider.objects.update(webhook_secret="")
    assert click_pay(visitor, invoice).status_code == 409
    assert not payments_standin.received


def test_opening_the_page_creates_no_checkout(visitor, invoice, payments_standin):
    assert "Pay $110.00" in visitor.get(invoice.public_url).text
    assert not payments_standin.received


def test_checkout_asks_for_the_balance(visitor, invoice, payments_standin):
    PaymentFactory(invoice=invoice, amount=Decimal(10))
    response = click_pay(visitor, invoice)
    [session] = payments_standin.received
    assert (response["Location"], session["amount_total"]) == (session["url"], 10_000)


def test_100_yen_is_100_units(visitor, payments_standin):
    lines = [{"desc": "Tea", "unitPrice": "100"}]
    click_pay(visitor, InvoiceFactory(status="sent", currency="JPY", lines=lines))
    assert payments_standin.received[0]["amount_total"] == 100


def test_second_click_reuses_the_checkout(visitor, invoice, session):
    assert click_pay(visitor, invoice)["Location"] == session["url"]


def test_expired_checkout_is_replaced(visitor, invoice, payments_standin, session):
    payments_standin.post_event(session, "checkout.session.expired")
    assert click_pay(visitor, invoice)["Location"] != session["url"]


def test_refused_key_shows_the_invoice_with_an_error(visitor, invoice, payments_standin):
    payments_standin.fail_next("refused")
    assert "Nothing was charged" in click_pay(visitor, invoice).text


def test_webhook_marks_the_invoice_paid(api, invoice, payments_standin, session):
    payments_standin.pay_session(session)
    assert get_fields(api, invoice, "status", "balance") == ("paid", "0.00")


def test_repeated_webhook_records_one_payment(payments_standin, session):
    for _ in range(2):
        payments_standin.pay_session(session)
    assert Payment.objects.count() == 1


@pytest.mark.parametrize(
    "overrides",
    [{"amount_total": 1}, {"currency": "eur"}, {"payment_status": "unpaid"}, {"id": "cs_other"}],
    ids=str,
)
def test_mismatched_webhook_records_nothing(payments_standin, session, overrides):
    assert payments_standin.pay_session(session, **overrides) == 200
    assert not Payment.objects.exists()


def test_unsigned_webhook_is_refused(visitor, payments_standin):
    assert visitor.post(get_webhook_url(payments_standin.provider), {}).status_code == 400


def test_delayed_payment_is_recorded_when_it_succeeds(payments_standin, session):
    payments_standin.post_event(session, "checkout.session.completed")
    event_type = "checkout.session.async_payment_succeeded"
    payments_standin.post_event(session, event_type, payment_status="paid")
    assert Payment.objects.count() == 1


def test_success_redirect_records_nothing(visitor, session):
    assert "waiting for your payment" in visitor.get(session["success_url"]).text
    assert not Payment.objects.exists()


def test_payment_is_stored_while_the_subscription_is_inactive(
    organization, payments_standin, session
):
    update_organization(organization, subscription_status="inactive")
    payments_standin.pay_session(session)
    assert Payment.objects.count() == 1


def test_manual_payment_expires_the_checkout(api, invoice, session):
    post_payment(api, invoice, amount="10")
    assert session["status"] == "expired"


def test_voiding_expires_the_checkout(api, invoice, session):
    api.patch(f"/invoices/{invoice.id}", {"status": "void"})
    assert session["status"] == "expired"


def test_late_webhook_is_stored_and_reported_as_overpayment(
    api, invoice, payments_standin, session
):
    post_payment(api, invoice)
    payments_standin.pay_session(session)
    assert get_fields(api, invoice, "amountPaid", "balance") == ("220.00", "0.00")
    assert "overpaid" in Notification.objects.get().title


def test_online_payment_cannot_be_removed(api, payments_standin, session):
    payments_standin.pay_session(session)
    assert api.delete(f"/payments/{Payment.objects.get().id}").json()["code"] == "payment_online"
