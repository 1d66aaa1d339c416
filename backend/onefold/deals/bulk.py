"""Inserts many deals in a few queries."""

from collections.abc import Sequence

from django.db import transaction

from onefold.contacts.models import Contact
from onefold.core.actors import Actor
from onefold.core.bulk import copy_rows, update_rows
from onefold.core.events import save_events
from onefold.core.realtime import publish_change
from onefold.deals.models import Deal, DealStatus
from onefold.deals.services import build_deal_event


@transaction.atomic(savepoint=False)
def insert_deals(actor: Actor, deals: Sequence[Deal]) -> None:
    """Insert complete, unsaved `deals`. It records no notification or contact activity."""
    copy_rows(deals)
    save_events([build_deal_event(actor, "created", deal) for deal in deals])
    contact_ids = {
        deal.contact_id for deal in deals if deal.contact_id and deal.status == DealStatus.OPEN
    }
    stale_contacts = Contact.objects.filter(id__in=contact_ids, has_open_deal=False)
    contacts = list(stale_contacts.select_for_update(no_key=True).order_by("id"))
    for contact in contacts:
        contact.assign_values({"has_open_deal": True})
        contact.update_score()
    update_rows(contacts)
    if contacts:
        publish_change(Contact.resource_name)
