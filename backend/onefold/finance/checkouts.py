"""Online payment through the organization's own provider."""

import logging
from datetime import timedelta
from uuid import uuid4

from django.db import transaction
from django.utils import timezone
from django.utils.text import format_lazy
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from onefold.core.actors import Actor
from onefold.finance.checkout_expiry import mark_checkouts_stale
from onefold.finance.invoices import lock_invoice
from onefold.finance.models import Checkout, CheckoutStatus, Invoice, PaymentMethod
from onefold.finance.payments import store_payment
from onefold.notifications.services import notify_member
from onefold.providers.errors import NOT_CONFIGURED_MESSAGES, ProviderNotConfigured
from onefold.providers.models import Provider, ProviderKind
from onefold.providers.payments import CheckoutEvent, CheckoutRequest, create_checkout
from onefold.providers.services import find_provider

logger = logging.getLogger(__name__)

# An hour less than the provider keeps a session open.
REUSE_PERIOD = timedelta(hours=23)
CLOSING_EVENT_TYPES = {"checkout.session.expired", "checkout.session.async_payment_failed"}


def find_checkout_provider() -> Provider | None:
    """Without a webhook secret, a client could pay and the invoice would stay unpaid."""
    provider = find_provider(ProviderKind.PAYMENTS)
    return provider if provider and provider.webhook_secret else None


def start_checkout(invoice: Invoice) -> str:
    """Return the URL of a session for the balance. Call it outside a transaction."""
    provider = find_checkout_provider()
    if provider is None:
        raise ProviderNotConfigured(NOT_CONFIGURED_MESSAGES[ProviderKind.PAYMENTS])
    reusable = Checkout.objects.filter(
        invoice=invoice,
        status=CheckoutStatus.OPEN,
        amount=invoice.balance,
        created_at__gt=max(timezone.now() - REUSE_PERIOD, provider.updated_at),
    ).first()
    if reusable:
        return reusable.url
    request = CheckoutRequest(
        amount=invoice.balance,
        currency=invoice.currency,
        description=_("Invoice %s") % invoice.number,
        reference=str(invoice.id),
        success_url=f"{invoice.public_url}?confirming=1",
        cancel_url=invoice.public_url,
        idempotency_key=str(uuid4()),
    )
    session = create_checkout(provider, request)
    with transaction.atomic():
        current_invoice = lock_invoice(invoice.id)
        Checkout.objects.create(
            invoice=invoice, session_id=session.id, url=session.url, amount=request.amount
        )
        # The balance can have changed during the provider call.
        mark_checkouts_stale(current_invoice)
    return session.url


@transaction.atomic
def handle_checkout_event(event: CheckoutEvent) -> None:
    """Apply a verified event. Money that has arrived is stored whatever the invoice's status."""
    checkouts = Checkout.objects.filter(session_id=event.checkout_id)
    invoice_id = checkouts.values_list("invoice_id", flat=True).first()
    if invoice_id is None:
        return
    invoice = lock_invoice(invoice_id)
    checkout = checkouts.exclude(status=CheckoutStatus.PAID).first()
    if checkout is None:
        return
    if event.type in CLOSING_EVENT_TYPES:
        checkouts.update(status=CheckoutStatus.CLOSED)
    elif event.is_paid and (event.amount, event.currency) == (checkout.amount, invoice.currency):
        record_checkout_payment(invoice, checkout)
    elif event.is_paid:
        logger.warning(
            "Checkout %s reported the wrong amount: %s %s.",
            *(checkout.id, event.amount, event.currency),
        )


def record_checkout_payment(invoice: Invoice, checkout: Checkout) -> None:
    actor = Actor(invoice.organization, source="payment")
    if checkout.amount > invoice.balance:
        title = gettext_lazy("Invoice {number} was overpaid. A refund may be due.")
    else:
        title = gettext_lazy("Invoice {number} was paid online")
    # Saving the status first keeps store_payment() from expiring this session.
    checkout.status = CheckoutStatus.PAID
    checkout.save()
    values = {"amount": checkout.amount, "method": PaymentMethod.ONLINE}
    checkout.payment = store_payment(actor, invoice, values)
    checkout.save()
    notify_member(
        actor,
        invoice.owner_id,
        "payment",
        format_lazy(title, number=invoice.number),
        invoice.client_company or invoice.client_name,
        invoice,
        invoice.contact_id,
    )
