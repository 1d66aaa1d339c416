"""An invoice's lifecycle. Pass each function an invoice loaded with lock_invoice()."""

from dataclasses import asdict
from datetime import timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.contacts.services import record_activity
from onefold.core.actors import Actor
from onefold.core.errors import Conflict
from onefold.core.events import record_event
from onefold.core.money import round_money
from onefold.core.text import fold_text
from onefold.finance.checkout_expiry import mark_checkouts_stale
from onefold.finance.models import UNPAID_STATUSES, Invoice, InvoiceStatus, get_today
from onefold.finance.numbering import assign_number, lock_finance_settings
from onefold.finance.parties import read_current_parties
from onefold.finance.recurrence import get_next_repeat_date
from onefold.finance.totals import normalize_line, update_totals

FROZEN_NAMES = {"contact", "lines", "currency", "issue_date", "notes", "terms", "client_tax_id"}
COPIED_NAMES = ("contact", "deal", "lines", "currency", "notes", "terms", "client_tax_id")
REPEAT_NAMES = ("repeat_interval", "repeat_until", "sends_repeats")


def lock_invoice(invoice_id: UUID) -> Invoice:
    return Invoice.objects.select_for_update(no_key=True).get(id=invoice_id)


def record_invoice_event(actor: Actor, verb: str, invoice: Invoice) -> None:
    record_event(
        actor,
        verb,
        invoice,
        invoice.contact_id,
        number=invoice.number,
        total=invoice.total,
        currency=invoice.currency,
    )


def check_dates(invoice: Invoice) -> None:
    if invoice.due_date < invoice.issue_date:
        raise ValidationError({"dueDate": _("Pick a due date on or after the issue date.")})


def update_draft_amounts(invoice: Invoice) -> None:
    update_totals(invoice)
    invoice.balance = invoice.total
    invoice.amount_paid = invoice.amount_refunded = round_money(Decimal(0), invoice.currency)


def get_last_client_tax_id(invoice: Invoice) -> str:
    previous = Invoice.objects.filter(contact=invoice.contact).order_by("-created_at")
    return previous.values_list("client_tax_id", flat=True).first() or ""


@transaction.atomic(savepoint=False)
def create_invoice(actor: Actor, values: dict[str, Any]) -> Invoice:
    """Save a numbered draft. `values` needs `contact`, and normalize_line() reads its `lines`."""
    today = get_today(actor.organization)
    invoice = Invoice(**{"currency": actor.organization.currency, **values})
    update_draft_amounts(invoice)
    if invoice.owner_id is None:
        invoice.owner_id = actor.user_id or values["contact"].owner_id
    if "client_tax_id" not in values:
        invoice.client_tax_id = get_last_client_tax_id(invoice)
    finance_settings = lock_finance_settings()
    if "terms" not in values:
        invoice.terms = finance_settings.default_terms
    if "issue_date" not in values:
        invoice.issue_date = min(today, values.get("due_date", today))
    if "due_date" not in values:
        invoice.due_date = invoice.issue_date + timedelta(days=finance_settings.default_due_days)
    check_dates(invoice)
    assign_number(invoice, today.year, finance_settings)
    invoice.save()
    record_invoice_event(actor, "created", invoice)
    return invoice


@transaction.atomic(savepoint=False)
def update_invoice(actor: Actor, invoice: Invoice, values: dict[str, Any]) -> None:
    if "lines" in values:
        values = {**values, "lines": [normalize_line(line) for line in values["lines"]]}
    changed_names = set(invoice.assign_values(values))
    if not changed_names:
        return
    check_not_void(invoice)
    check_dates(invoice)
    if invoice.status == InvoiceStatus.DRAFT:
        update_draft_amounts(invoice)
    elif changed_names & FROZEN_NAMES:
        message = _("A sent invoice cannot change. Void and duplicate it instead.")
        raise Conflict(message, "invoice_frozen")
    if changed_names & {"repeat_interval", "repeat_until"}:
        after = get_today(actor.organization)
        if invoice.next_repeat_date and "repeat_interval" not in changed_names:
            # A repeat that is due, and that the periodic task has not created yet, stays due.
            after = min(after, invoice.next_repeat_date - timedelta(days=1))
        invoice.next_repeat_date = get_next_repeat_date(invoice, after)
    record_event(actor, "updated", invoice)
    save_with_status(actor, invoice)


def check_not_void(invoice: Invoice) -> None:
    if invoice.status == InvoiceStatus.VOID:
        raise Conflict(_("This invoice is void."), "invoice_void")


def save_with_status(actor: Actor, invoice: Invoice) -> None:
    """Save `invoice` with the status that its balance and due date imply."""
    previous_status = invoice.status
    if invoice.status in (*UNPAID_STATUSES, InvoiceStatus.PAID):
        today = get_today(actor.organization)
        if invoice.balance == 0:
            invoice.status = InvoiceStatus.PAID
            invoice.paid_date = invoice.paid_date or today
        else:
            is_late = invoice.due_date < today
            invoice.status = InvoiceStatus.OVERDUE if is_late else InvoiceStatus.SENT
            invoice.paid_date = None
    invoice.updated_at = timezone.now()
    invoice.save()
    if invoice.status not in (previous_status, InvoiceStatus.SENT):
        record_invoice_event(actor, invoice.status, invoice)


def freeze_draft(actor: Actor, invoice: Invoice) -> None:
    """Turn a draft into an issued invoice in memory. save_with_status() stores it."""
    if invoice.contact is None:
        raise ValidationError({"contactId": _("Choose who the invoice is for.")})
    if not invoice.lines:
        raise ValidationError({"lines": _("Add at least one item.")})
    invoice.assign_values(asdict(read_current_parties(actor.organization, invoice.contact)))
    invoice.search_text += fold_text(f" {invoice.client_name} {invoice.client_company}")
    invoice.status = InvoiceStatus.SENT
    invoice.sent_at = timezone.now()
    invoice.next_repeat_date = get_next_repeat_date(invoice, get_today(actor.organization))


@transaction.atomic(savepoint=False)
def issue_invoice(actor: Actor, invoice: Invoice) -> None:
    """Mark a draft as sent, which freezes it and opens its public page. It sends no message."""
    check_not_void(invoice)
    if invoice.status == InvoiceStatus.DRAFT:
        freeze_draft(actor, invoice)
        record_invoice_event(actor, "sent", invoice)
        save_with_status(actor, invoice)
        record_activity(invoice.contact_id)


@transaction.atomic(savepoint=False)
def void_invoice(actor: Actor, invoice: Invoice) -> None:
    if invoice.status == InvoiceStatus.VOID:
        return
    if invoice.amount_paid > invoice.amount_refunded:
        message = _("Refund or remove this invoice's payments before you void it.")
        raise Conflict(message, "invoice_has_payments")
    invoice.status = InvoiceStatus.VOID
    invoice.balance = round_money(Decimal(0), invoice.currency)
    invoice.next_repeat_date = invoice.paid_date = None
    save_with_status(actor, invoice)
    mark_checkouts_stale(invoice)
    record_invoice_event(actor, "voided", invoice)


def copy_invoice(actor: Actor, invoice: Invoice, extra_names: tuple[str, ...] = ()) -> Invoice:
    """Create a draft dated today, with the content and the payment period of `invoice`."""
    today = get_today(actor.organization)
    names = (*COPIED_NAMES, "owner", "sends_reminders", *extra_names)
    dates = {"issue_date": today, "due_date": today + (invoice.due_date - invoice.issue_date)}
    return create_invoice(actor, {name: getattr(invoice, name) for name in names} | dates)


@transaction.atomic(savepoint=False)
def duplicate_invoice(actor: Actor, invoice: Invoice, void_original: bool = False) -> Invoice:
    """Copy `invoice`. A copy that replaces it also takes over its repeat."""
    if not void_original:
        return copy_invoice(actor, invoice)
    void_invoice(actor, invoice)
    return copy_invoice(actor, invoice, REPEAT_NAMES)
