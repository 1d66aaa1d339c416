"""Closes checkout sessions whose amount is no longer the invoice's balance."""

import logging

from celery import shared_task

from onefold.core.jobs import enqueue_on_commit
from onefold.core.tenancy import organization_scope
from onefold.finance.models import Checkout, CheckoutStatus, Invoice
from onefold.providers.errors import ProviderError, ProviderUnavailable
from onefold.providers.models import ProviderKind
from onefold.providers.payments import expire_checkout
from onefold.providers.services import get_provider

logger = logging.getLogger(__name__)


def mark_checkouts_stale(invoice: Invoice) -> None:
    checkouts = Checkout.objects.filter(invoice=invoice, status=CheckoutStatus.OPEN)
    if checkouts.exclude(amount=invoice.balance).update(status=CheckoutStatus.STALE):
        enqueue_on_commit(expire_stale_checkouts, str(invoice.organization_id))


@shared_task
def expire_stale_checkouts(organization_id: str) -> None:
    with organization_scope(organization_id):
        stale_checkouts = Checkout.objects.filter(status=CheckoutStatus.STALE)
        for checkout in stale_checkouts.all():
            try:
                expire_checkout(get_provider(ProviderKind.PAYMENTS), checkout.session_id)
            except ProviderUnavailable:
                return
            except ProviderError as error:
                # The provider closes the session itself after 24 hours.
                logger.warning("Expiring checkout %s failed: %s", checkout.id, error)
            stale_checkouts.filter(id=checkout.id).update(status=CheckoutStatus.CLOSED)
