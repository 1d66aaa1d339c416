"""Work that falls due by date, in each organization's own time zone."""

import logging
from collections.abc import Callable
from datetime import timedelta
from typing import TYPE_CHECKING

from django.db import transaction
from django.db.models import F, Q
from django.utils import timezone, translation
from django.utils.text import format_lazy
from django.utils.translation import gettext_lazy as _
from rest_framework.exceptions import APIException

from onefold.core.actors import Actor
from onefold.core.jobs import periodic_task
from onefold.core.models import HAS_ACTIVE_SUBSCRIPTION, Organization
from onefold.core.tenancy import list_organization_ids, organization_scope
from onefold.finance.checkout_expiry import expire_stale_checkouts
from onefold.finance.invoices import copy_invoice, record_invoice_event, save_with_status
from onefold.finance.models import (
    UNPAID,
    Checkout,
    CheckoutStatus,
    Invoice,
    InvoiceStatus,
    get_today,
)
from onefold.finance.numbering import get_finance_settings
from onefold.finance.recurrence import get_next_repeat_date
from onefold.finance.sending import send_document, send_reminder
from onefold.notifications.services import notify_member

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise

logger = logging.getLogger(__name__)

# Clients get automatic messages only during these hours of the organization's day.
MESSAGE_HOURS = range(9, 20)
HAS_CONTACT = Q(contact__isnull=False, contact__deleted_at=None)
SENDS_REMINDERS = UNPAID & Q(sends_reminders=True) & ~Q(sent_channel="")


def process_invoices(
    candidates: Q,
    build_due_condition: Callable[[Organization], Q | None],
    process_invoice: Callable[[Actor, Invoice], None],
) -> None:
    """Process each due invoice in its own transaction. `candidates` selects the organizations."""
    for organization in Organization.objects.filter(
        id__in=list_organization_ids(Invoice, candidates)
    ):
        with organization_scope(organization.id), translation.override(organization.locale):
            if (is_due := build_due_condition(organization)) is None:
                continue
            due_invoices = Invoice.objects.filter(candidates, is_due)
            claimable = due_invoices.select_for_update(of=["self"], no_key=True, skip_locked=True)
            for invoice_id in list(due_invoices.values_list("id", flat=True)):
                try:
                    with transaction.atomic():
                        if invoice := claimable.filter(id=invoice_id).first():
                            process_invoice(Actor(organization, source="schedule"), invoice)
                except Exception:
                    logger.exception("Processing invoice %s failed.", invoice_id)


def is_message_hour(organization: Organization) -> bool:
    return timezone.localtime(timezone=organization.tzinfo).hour in MESSAGE_HOURS


@periodic_task(timedelta(minutes=1))
def mark_overdue_invoices() -> None:
    # No time zone is more than a day ahead of UTC.
    candidates = Q(status=InvoiceStatus.SENT, due_date__lte=timezone.now().date())
    process_invoices(
        candidates, lambda organization: Q(due_date__lt=get_today(organization)), save_with_status
    )


def build_reminder_condition(organization: Organization) -> Q | None:
    """Match invoices with a reminder date since their last message: missed ones merge into one."""
    conditions = [
        Q(due_date__lte=get_today(organization) - offset)
        & Q(last_message_date__lt=F("due_date") + offset)
        for offset in map(timedelta, get_finance_settings().reminder_days)
    ]
    return Q(*conditions, _connector=Q.OR) if conditions and is_message_hour(organization) else None


def notify_owner(actor: Actor, invoice: Invoice, title: "StrOrPromise") -> None:
    lazy_title = format_lazy(title, number=invoice.number)
    notify_member(actor, invoice.owner_id, "payment", lazy_title, "", invoice, invoice.contact_id)


def remind_client(actor: Actor, invoice: Invoice) -> None:
    try:
        with transaction.atomic():
            send_reminder(actor, invoice)
    except APIException:
        notify_owner(actor, invoice, _("The reminder for invoice {number} could not be sent"))
    else:
        record_invoice_event(actor, "reminded", invoice)
    invoice.last_message_date = get_today(actor.organization)
    invoice.save(update_fields=["last_message_date"])


@periodic_task(timedelta(minutes=15))
def send_invoice_reminders() -> None:
    candidates = SENDS_REMINDERS & HAS_ACTIVE_SUBSCRIPTION & HAS_CONTACT
    process_invoices(candidates, build_reminder_condition, remind_client)


def build_repeat_condition(organization: Organization) -> Q | None:
    is_due = Q(next_repeat_date__lte=get_today(organization))
    return is_due if is_message_hour(organization) else None


def repeat_invoice(actor: Actor, invoice: Invoice, may_send: bool = True) -> None:
    draft = copy_invoice(actor, invoice)
    due_date = invoice.next_repeat_date or get_today(actor.organization)
    invoice.next_repeat_date = get_next_repeat_date(invoice, due_date)
    invoice.save(update_fields=["next_repeat_date"])
    if may_send and invoice.sends_repeats and invoice.sent_channel:
        try:
            with transaction.atomic():
                send_document(actor, draft, invoice.sent_channel)
        except APIException:
            notify_owner(actor, draft, _("Recurring invoice {number} could not be sent"))
    else:
        notify_owner(actor, draft, _("Recurring invoice {number} is ready to send"))


@periodic_task(timedelta(minutes=15))
def create_recurring_invoices() -> None:
    is_near = Q(next_repeat_date__lte=timezone.now().date() + timedelta(days=1))
    process_invoices(
        is_near & HAS_ACTIVE_SUBSCRIPTION & HAS_CONTACT, build_repeat_condition, repeat_invoice
    )


@periodic_task(timedelta(minutes=5))
def sweep_stale_checkouts() -> None:
    for organization_id in list_organization_ids(Checkout, Q(status=CheckoutStatus.STALE)):
        expire_stale_checkouts.delay(str(organization_id))
