"""Creates or updates many contacts in a few queries."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db import transaction

from onefold.contacts.locks import lock_batch_writes
from onefold.contacts.matching import ContactIndex
from onefold.contacts.models import MAX_ADDITIONAL_VALUE_COUNT, MAX_TAG_COUNT, Contact
from onefold.contacts.normalization import remove_duplicates
from onefold.contacts.opt_outs import apply_opt_outs
from onefold.contacts.services import (
    build_update_event,
    insert_contacts,
    prepare_contact,
    register_tags,
)
from onefold.core.actors import Actor
from onefold.core.bulk import update_rows
from onefold.core.events import save_events
from onefold.custom_fields.values import apply_changes

TEXT_FIELDS = ("first_name", "last_name", "company", "job_title", "address", "website")
SUBSCRIPTION_FIELDS = ("email_subscribed", "sms_subscribed")


@dataclass
class UpsertResult:
    contact: Contact
    is_created: bool
    is_changed: bool


def merge_values(contact: Contact, row: Contact) -> dict[str, Any]:
    """Return the contact's values after `row`: blanks erase nothing, lists grow, opt-outs stay."""
    email, *additional_emails = remove_duplicates([*contact.emails, *row.emails]) or [""]
    phone, *additional_phones = remove_duplicates([*contact.phones, *row.phones]) or [""]
    return {
        **{name: getattr(row, name) or getattr(contact, name) for name in TEXT_FIELDS},
        **{name: getattr(row, name) and getattr(contact, name) for name in SUBSCRIPTION_FIELDS},
        "email": email,
        "phone": phone,
        "additional_emails": additional_emails[:MAX_ADDITIONAL_VALUE_COUNT],
        "additional_phones": additional_phones[:MAX_ADDITIONAL_VALUE_COUNT],
        "tags": remove_duplicates([*contact.tags, *row.tags])[:MAX_TAG_COUNT],
        "custom_values": apply_changes(contact.custom_values, row.custom_values),
    }


def inherit_opt_outs(contact: Contact, deleted_contacts: list[Contact]) -> None:
    for deleted_contact in deleted_contacts:
        contact.email_subscribed &= deleted_contact.email_subscribed
        contact.sms_subscribed &= deleted_contact.sms_subscribed


@transaction.atomic(savepoint=False)
def upsert_contacts(actor: Actor, rows: Sequence[Contact]) -> list[UpsertResult]:
    """Merge each of `rows`, from build_contact(), into the contact that it matches, or insert it.

    A row also matches an earlier row of the batch. The results are in the order of `rows`.
    In a row's `custom_values`, None clears the key.
    """
    lock_batch_writes(actor)
    apply_opt_outs(rows)
    index = ContactIndex(rows)
    results = []
    # Maps each updated contact's id to the contact, its previous tags and its changed fields.
    updates: dict[UUID, tuple[Contact, list[str], list[str]]] = {}
    for row in rows:
        contact = index.find_match(row) or row
        changed_names = []
        if contact is row:
            row.custom_values = apply_changes({}, row.custom_values)
            inherit_opt_outs(row, index.list_by_keys(row.match_keys, is_deleted=True))
            index.add_contact(row)
        else:
            previous_tags = contact.tags
            changed_names = contact.assign_values(merge_values(contact, row))
        if changed_names:
            prepare_contact(contact)
            index.add_contact(contact)
            if not contact._state.adding:
                *_, names = updates.setdefault(contact.id, (contact, previous_tags, []))
                names += [name for name in changed_names if name not in names]
        results.append(UpsertResult(contact, contact is row, contact is row or bool(changed_names)))
    insert_contacts(actor, [result.contact for result in results if result.is_created])
    updated_contacts = [contact for contact, *_ in updates.values()]
    update_rows(updated_contacts)
    register_tags(updated_contacts)
    save_events([build_update_event(actor, *update) for update in updates.values()])
    return results
