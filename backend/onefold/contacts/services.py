from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.contacts.models import SCORE_COLUMNS, Contact, Tag
from onefold.contacts.normalization import get_phone_key
from onefold.contacts.opt_outs import apply_opt_outs, update_opt_outs
from onefold.contacts.score_events import record_score_change
from onefold.contacts.scoring import ScoreFacts
from onefold.core.actors import Actor
from onefold.core.bulk import copy_rows, update_columns
from onefold.core.cursors import prepare_statements
from onefold.core.events import build_event, save_events
from onefold.core.models import Event, Organization
from onefold.core.realtime import publish_change
from onefold.core.statements import ID_PARAMETER, reuse_statement
from onefold.core.text import to_camel_case
from onefold.notifications.assignments import notify_assignee


def prepare_contact(contact: Contact) -> None:
    """Check the rules that every contact meets, and compute its derived columns."""
    emails, phones = list(dict.fromkeys(contact.emails)), list(dict.fromkeys(contact.phones))
    contact.email, *contact.additional_emails = emails or [""]
    contact.phone, *contact.additional_phones = phones or [""]
    contact.update_derived_columns()
    if not contact.display_name:
        raise ValidationError(_("Enter a name, a company, an email or a phone number."))


def register_tags(contacts: Sequence[Contact]) -> None:
    names = sorted({name for contact in contacts for name in contact.tags})
    Tag.objects.bulk_create([Tag(name=name) for name in names], ignore_conflicts=True)


def build_contact(actor: Actor, values: dict[str, Any]) -> Contact:
    """Build an unsaved contact from normalized `values`."""
    contact = Contact(**values)
    if not {"owner", "owner_id"} & values.keys():
        contact.owner_id = actor.user_id
    prepare_contact(contact)
    return contact


@transaction.atomic(savepoint=False)
def insert_contacts(actor: Actor, contacts: Sequence[Contact]) -> None:
    copy_rows(contacts)
    register_tags(contacts)
    save_events(
        [
            build_event(actor, "created", contact, contact.id, source=contact.source)
            for contact in contacts
        ]
    )


def create_contact(actor: Actor, values: dict[str, Any]) -> Contact:
    contact = build_contact(actor, values)
    apply_opt_outs([contact])
    contact.request_ai_score()
    insert_contacts(actor, [contact])
    record_score_change(contact, 0, actor.organization)
    notify_assignee(actor, contact.owner_id, contact, contact.display_name, contact.id)
    return contact


def build_update_event(
    actor: Actor, contact: Contact, previous_tags: list[str], changed_names: list[str]
) -> Event:
    fields = [to_camel_case(name) for name in changed_names]
    added_tags = [name for name in contact.tags if name not in previous_tags]
    return build_event(actor, "updated", contact, contact.id, fields=fields, addedTags=added_tags)


@transaction.atomic
def update_contact(actor: Actor, contact: Contact, values: dict[str, Any]) -> None:
    """Apply `values` to `contact`, which the caller loaded with select_for_update()."""
    previous_tags, previous_score = contact.tags, contact.score
    changed_names = contact.assign_values(values)
    if not changed_names:
        return
    previous_keys = contact.match_keys
    prepare_contact(contact)
    update_opt_outs(contact, previous_keys, changed_names)
    contact.request_ai_score()
    contact.save()
    if {"owner", "owner_id"} & set(changed_names):
        notify_assignee(actor, contact.owner_id, contact, contact.display_name, contact.id)
    if "tags" in changed_names:
        register_tags([contact])
    save_events([build_update_event(actor, contact, previous_tags, changed_names)])
    record_score_change(contact, previous_score, actor.organization)


def find_contact(email: str = "", phone: str = "") -> Contact | None:
    """Find the oldest contact with the normalized `email`, or else with the normalized `phone`."""
    for key in filter(None, (email, get_phone_key(phone))):
        # Sorting in Python keeps PostgreSQL on the match_keys index.
        if matches := list(Contact.objects.filter(match_keys__contains=[key])):
            return min(matches, key=lambda contact: contact.created_at)
    return None


@reuse_statement
def select_locked_contact() -> QuerySet[Contact]:
    contacts = Contact.including_deleted.filter(id=ID_PARAMETER).select_for_update(no_key=True)
    return contacts.only("organization", "score", *ScoreFacts.__annotations__)


@prepare_statements()
def lock_contact(contact_id: UUID) -> Contact | None:
    """Lock a contact, even a deleted one, and load only the columns that rescoring reads."""
    return select_locked_contact().fetch_instance(id=contact_id)


@transaction.atomic(savepoint=False)
def record_activity(
    contact_id: UUID | None,
    is_imported: bool = False,
    organization: Organization | None = None,
    **facts: Any,
) -> None:
    """Mark the contact as active now, store `facts` such as last_reply_at, and rescore it.

    Passing `organization` saves a query when the score changes.
    """
    contact = lock_contact(contact_id) if contact_id else None
    if contact is None:
        return
    values = {"last_activity_at": timezone.now(), **facts}
    previous_score = contact.score
    contact.assign_values(values)
    contact.update_score()
    if not is_imported:
        contact.request_ai_score()
        record_score_change(contact, previous_score, organization)
    update_columns(contact, [*values, *SCORE_COLUMNS, "updated_at"])
    publish_change(Contact.resource_name, contact.id)
