"""Payments and refunds. Pass each function an invoice loaded with lock_invoice()."""

from decimal import Decimal
from typing import Any

from django.db import transaction
from django.utils.text import format_lazy
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from rest_framework.exceptions import ValidationError

from onefold.contacts.services import record_activity
from onefold.core.actors import Actor
from onefold.core.errors import Conflict
from onefold.core.events import record_event
from onefold.core.money import round_money
from onefold.finance.checkout_expiry import mark_checkouts_stale
from onefold.finance.formatting import format_money
from onefold.finance.invoices import (
    check_not_void,
    freeze_draft,
    issue_invoice,
    save_with_status,
    void_invoice,
)
from onefold.finance.models import (
    Checkout,
    Invoice,
    InvoiceStatus,
    Payment,
    PaymentKind,
    get_today,
)
from onefold.notifications.services import notify_member


def clean_amount(amount: Decimal, currency: str) -> Decimal:
    """Return a positive `amount` at the scale of `currency`, and refuse extra decimals."""
    if amount <= 0:
        raise ValidationError({"amount": _("Enter an amount above zero.")})
    if round_money(amount, currency) != amount:
        raise ValidationError({"amount": _("This amount has too many decimals for %s.") % currency})
    return round_money(amount, currency)


def update_balance(actor: Actor, invoice: Invoice) -> None:
    """Recompute the invoice's amounts, and each payment's share of its tax, from its payments."""
    zero = round_money(Decimal(0), invoice.currency)
    paid = refunded = reopened = collected_tax = zero
    payments = list(Payment.objects.filter(invoice=invoice).order_by("date", "created_at"))
    invoice.paid_date = None
    for payment in payments:
        if payment.kind == PaymentKind.PAYMENT:
            paid += payment.amount
            invoice.paid_date = payment.date
        else:
            refunded += payment.amount
            reopened += payment.amount if payment.reopens_balance else 0
        # Rounding the running sum makes the shares of a paid invoice add up to its tax.
        received = max(zero, min(paid - refunded, invoice.total))
        share = invoice.tax * received / invoice.total if invoice.total else zero
        payment.tax = round_money(share, invoice.currency) - collected_tax
        collected_tax += payment.tax
    Payment.objects.bulk_update(payments, ["tax"])
    invoice.amount_paid, invoice.amount_refunded = paid, refunded
    if invoice.status == InvoiceStatus.VOID:
        invoice.paid_date = None
    else:
        invoice.balance = max(zero, invoice.total - paid + reopened)
    save_with_status(actor, invoice)
    mark_checkouts_stale(invoice)


def store_payment(actor: Actor, invoice: Invoice, values: dict[str, Any]) -> Payment:
    """Store money that has moved, without checking it against the balance."""
    values = {"date": get_today(actor.organization), **values}
    payment = Payment.objects.create(invoice=invoice, currency=invoice.currency, **values)
    record_event(
        actor,
        "refunded" if payment.kind == PaymentKind.REFUND else "received",
        payment,
        invoice.contact_id,
        invoiceId=invoice.id,
        number=invoice.number,
        amount=payment.amount,
        currency=payment.currency,
    )
    update_balance(actor, invoice)
    record_activity(invoice.contact_id)
    return payment


@transaction.atomic(savepoint=False)
def record_payment(actor: Actor, invoice: Invoice, values: dict[str, Any]) -> Payment:
    """Record a payment, or a refund by `kind`. `amount` defaults to the largest one allowed."""
    if values.get("kind") == PaymentKind.REFUND:
        limit = invoice.amount_paid - invoice.amount_refunded
        if limit == 0:
            raise Conflict(_("This invoice has no payment to refund."), "nothing_to_refund")
    else:
        check_not_void(invoice)
        if invoice.status == InvoiceStatus.DRAFT:
            freeze_draft(actor, invoice)
        limit = invoice.balance
        if limit == 0:
            raise Conflict(_("This invoice has nothing left to pay."), "nothing_to_pay")
    amount = clean_amount(values.get("amount", limit), invoice.currency)
    if amount > limit:
        message = _("Enter at most %s.") % format_money(limit, invoice.currency)
        raise ValidationError({"amount": message})
    payment = store_payment(actor, invoice, {**values, "amount": amount})
    if payment.kind != PaymentKind.REFUND:
        title = format_lazy(gettext_lazy("Payment recorded for {number}"), number=invoice.number)
        body = invoice.client_company or invoice.client_name
        notify_member(actor, invoice.owner_id, "payment", title, body, invoice, invoice.contact_id)
    return payment


@transaction.atomic(savepoint=False)
def delete_payment(actor: Actor, invoice: Invoice, payment: Payment) -> None:
    """Remove a payment or refund that was recorded by mistake."""
    if Checkout.objects.filter(payment=payment).exists():
        message = _("An online payment cannot be removed. Record a refund instead.")
        raise Conflict(message, "payment_online")
    remaining_amount = invoice.amount_paid - payment.amount
    if payment.kind == PaymentKind.PAYMENT and remaining_amount < invoice.amount_refunded:
        raise Conflict(_("Remove the refund of this payment first."), "payment_refunded")
    record_event(actor, "deleted", payment, amount=payment.amount, number=invoice.number)
    record_event(actor, "updated", invoice)
    payment.delete()
    update_balance(actor, invoice)


def change_invoice_status(actor: Actor, invoice: Invoice, status: str) -> None:
    if status == invoice.status:
        return
    if status == InvoiceStatus.PAID:
        record_payment(actor, invoice, {})
    elif status == InvoiceStatus.VOID:
        void_invoice(actor, invoice)
    elif status == InvoiceStatus.SENT and invoice.status != InvoiceStatus.PAID:
        issue_invoice(actor, invoice)
    else:
        raise ValidationError({"status": _("The invoice cannot change to this status.")})
