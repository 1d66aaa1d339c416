"""The organization's finance settings, and the invoice numbers that their lock protects."""

from typing import Any

from django.db import transaction
from django.db.models import Max
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.core.actors import Actor
from onefold.core.events import record_event
from onefold.finance.models import FinanceSettings, Invoice


def get_finance_settings() -> FinanceSettings:
    return FinanceSettings.objects.first() or FinanceSettings()


def lock_finance_settings() -> FinanceSettings:
    return FinanceSettings.objects.select_for_update(no_key=True).get_or_create()[0]


def assign_number(invoice: Invoice, year: int, locked_settings: FinanceSettings) -> None:
    """Give `invoice` the next number of `year`. A rollback frees it, so numbers have no gaps."""
    last_sequence = Invoice.objects.filter(year=year).aggregate(last=Max("sequence"))["last"]
    if last_sequence is not None:
        invoice.sequence = last_sequence + 1
    else:
        invoice.sequence = 1 if Invoice.objects.exists() else locked_settings.starting_number
    invoice.year = year
    invoice.number = f"INV-{year}-{invoice.sequence:04d}"
    invoice.search_text = invoice.number.lower()


@transaction.atomic
def update_finance_settings(actor: Actor, values: dict[str, Any]) -> FinanceSettings:
    finance_settings = lock_finance_settings()
    changed_names = finance_settings.assign_values(values)
    if "starting_number" in changed_names and Invoice.objects.exists():
        message = _("The starting number can only change before the first invoice.")
        raise ValidationError({"startingNumber": message})
    finance_settings.save()
    record_event(actor, "updated", finance_settings)
    return finance_settings
