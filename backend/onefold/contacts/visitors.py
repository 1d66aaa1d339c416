"""What an anonymous visitor may write to a contact, through a form or a booking."""

from typing import Any

from django.db import transaction

from onefold.contacts.locks import lock_match_keys
from onefold.contacts.models import MAX_TAG_COUNT, Contact
from onefold.contacts.normalization import get_phone_key, remove_duplicates
from onefold.contacts.services import create_contact, find_contact, update_contact
from onefold.core.actors import Actor
from onefold.core.text import fold_text
from onefold.notifications.leads import notify_of_lead

FILLABLE_FIELDS = (
    "first_name",
    "last_name",
    "email",
    "phone",
    "company",
    "job_title",
    "address",
    "website",
)


def split_full_name(name: str) -> dict[str, str]:
    first_name, _space, last_name = " ".join(name.split()).partition(" ")
    return {"first_name": first_name[:100], "last_name": last_name[:100]}


def get_deleted_opt_outs(match_keys: list[str]) -> dict[str, bool]:
    """Return the opt-outs of deleted contacts that match, for a new contact to inherit."""
    matches = Contact.including_deleted.filter(match_keys__overlap=match_keys)
    return {
        name: False
        for row in matches.values("email_subscribed", "sms_subscribed")
        for name, is_subscribed in row.items()
        if not is_subscribed
    }


@transaction.atomic(savepoint=False)
def upsert_visitor_contact(actor: Actor, values: dict[str, Any]) -> Contact:
    """Create a contact from normalized `values`, or fill the empty fields of the one that matches.

    The match is by email, then phone. An existing contact takes only FILLABLE_FIELDS, new keys of
    `custom_values` and additional `tags`, so its details, owner, source and subscriptions never
    change.
    """
    email, phone = values.get("email", ""), values.get("phone", "")
    match_keys = list(filter(None, (email, get_phone_key(phone))))
    lock_match_keys(actor, match_keys)
    match = find_contact(email, phone)
    if match is None:
        lead = create_contact(actor, values | get_deleted_opt_outs(match_keys))
        notify_of_lead(actor, lead, lead.display_name, lead.owner_id)
        return lead
    contact = Contact.including_deleted.select_for_update(no_key=True).get(id=match.id)
    changes = {
        name: values[name]
        for name in FILLABLE_FIELDS
        if values.get(name) and not getattr(contact, name)
    }
    if fold_text(contact.first_name).endswith(" " + fold_text(changes.get("last_name", ""))):
        # The whole name is in `first_name`, so the last name would appear twice.
        changes.pop("last_name", None)
    if "phone" in changes and find_contact(phone=phone):
        # Copying another contact's number would redirect that contact's inbound texts.
        del changes["phone"]
    changes["custom_values"] = values.get("custom_values", {}) | contact.custom_values
    changes["tags"] = remove_duplicates([*contact.tags, *values.get("tags", [])])[:MAX_TAG_COUNT]
    update_contact(actor, contact, changes)
    return contact
