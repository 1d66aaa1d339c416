"""Records opens, clicks and unsubscribes, and discounts the requests of mail scanners.

A scanner fetches a message's links on delivery, or all of them at once. So a request does not
count within SCANNER_WINDOW of the send, or of a GET of the message's unsubscribe link.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from onefold.campaigns.models import CampaignRecipient
from onefold.campaigns.stats import change_recipients
from onefold.contacts.models import Contact, OptOut
from onefold.contacts.opt_outs import compute_digest, find_subscribed_contact_ids
from onefold.contacts.services import update_contact
from onefold.core.actors import Actor
from onefold.core.models import Organization

SCANNER_WINDOW = timedelta(seconds=10)


def is_recent(instant: datetime | None) -> bool:
    return instant is not None and timezone.now() - instant < SCANNER_WINDOW


@contextmanager
def edit_recipient(recipient: CampaignRecipient, *columns: str) -> Iterator[None]:
    """Reload `recipient` under its campaign's lock, and save `columns` after the block."""
    with change_recipients(recipient.campaign_id):
        recipient.refresh_from_db()
        yield
        recipient.save(update_fields=columns)


def record_engagement(
    recipient: CampaignRecipient, column: Literal["opened_at", "clicked_at"]
) -> None:
    if getattr(recipient, column) or is_recent(recipient.sent_at):
        return
    with edit_recipient(recipient, column):
        if not is_recent(recipient.unsubscribe_fetched_at):
            setattr(recipient, column, getattr(recipient, column) or timezone.now())


def record_unsubscribe_fetch(recipient: CampaignRecipient) -> None:
    with edit_recipient(recipient, "unsubscribe_fetched_at", "clicked_at"):
        recipient.unsubscribe_fetched_at = timezone.now()
        if is_recent(recipient.clicked_at):
            recipient.clicked_at = None


def record_unsubscribe(recipient: CampaignRecipient) -> None:
    with edit_recipient(recipient, "unsubscribed_at"):
        recipient.unsubscribed_at = recipient.unsubscribed_at or timezone.now()


@transaction.atomic
def unsubscribe_contact(
    organization: Organization,
    contact_id: str,
    recipient: CampaignRecipient | None,
    address_digests: list[str],
) -> None:
    """Opt the contact out of marketing email, whatever the subscription's status."""
    if recipient:
        record_unsubscribe(recipient)
    contacts = Contact.including_deleted.select_for_update(no_key=True)
    # A merge moves the recipient row to the surviving contact.
    current_id = recipient.contact_id if recipient else Contact.find_current_id(UUID(contact_id))
    contact = contacts.filter(id=current_id or contact_id).first()
    actor = Actor(organization, source="unsubscribe")
    if contact:
        update_contact(actor, contact, {"email_subscribed": False})
    # The mailed address may since have left the contact, through an erasure or an edit.
    for digest in set(address_digests) - set(
        map(compute_digest, contact.emails if contact else ())
    ):
        if OptOut.objects.get_or_create(digest=digest)[1]:
            for holder in contacts.filter(id__in=find_subscribed_contact_ids(digest)):
                update_contact(actor, holder, {"email_subscribed": False})
