"""Applies a bulk action to one batch of contacts, with an event for each that changes."""

from uuid import UUID

from django.db.models import F, Func, Q, QuerySet, Value
from django.utils import timezone

from onefold.bulk_actions.models import BulkAction, BulkActionType
from onefold.contacts.models import MAX_TAG_COUNT, Contact, Tag
from onefold.core.actors import Actor
from onefold.core.events import build_event, save_events
from onefold.core.lookups import AnyOf
from onefold.core.serializers import Row

VERBS = {BulkActionType.DELETE: "deleted", BulkActionType.RESTORE: "restored"}


def get_change(action: BulkAction) -> tuple[Q, Row, Row]:
    """Return which contacts `action` changes, their new column values, and the event's data."""
    has_tag = Q(tags__contains=[action.tag])
    match action.type:
        case BulkActionType.TAG:
            tags = Func(F("tags"), Value(action.tag), function="array_append")
            return ~has_tag, {"tags": tags}, {"fields": ["tags"], "addedTags": [action.tag]}
        case BulkActionType.UNTAG:
            tags = Func(F("tags"), Value(action.tag), function="array_remove")
            return has_tag, {"tags": tags}, {"fields": ["tags"], "addedTags": []}
        case BulkActionType.ASSIGN:
            values = {"owner": action.new_owner_id}
            return ~Q(**values), values, {"fields": ["owner"], "addedTags": []}
        case BulkActionType.DELETE:
            return Q(), {"deleted_at": action.deletion_time}, {}
        case BulkActionType.RESTORE:
            return Q(), {"deleted_at": None}, {}
    raise ValueError(f"Bulk action type {action.type!r} changes no contacts.")


def list_targets(action: BulkAction, contact_ids: list[UUID]) -> QuerySet[Contact]:
    deleted_at = action.deletion_time if action.type == BulkActionType.RESTORE else None
    return Contact.including_deleted.filter(AnyOf(F("id"), contact_ids), deleted_at=deleted_at)


def apply_batch(actor: Actor, action: BulkAction, contact_ids: list[UUID]) -> None:
    """Change the contacts of `contact_ids`, and count them on the unsaved `action`."""
    condition, values, event_data = get_change(action)
    targets = list_targets(action, contact_ids).filter(condition).only("organization", "tags")
    contacts = list(targets.order_by("id").select_for_update(no_key=True))
    if action.type == BulkActionType.TAG:
        action.skipped_count += sum(len(contact.tags) >= MAX_TAG_COUNT for contact in contacts)
        contacts = [contact for contact in contacts if len(contact.tags) < MAX_TAG_COUNT]
        Tag.objects.bulk_create([Tag(name=action.tag)], ignore_conflicts=True)
    changed = Contact.including_deleted.filter(AnyOf(F("id"), [contact.id for contact in contacts]))
    action.changed_count += changed.update(**values, updated_at=timezone.now())
    action.processed_count += len(contact_ids)
    verb = VERBS.get(BulkActionType(action.type), "updated")
    # As for a single contact, only an update shows on the timeline.
    is_update = verb == "updated"
    events = [
        build_event(actor, verb, contact, contact.id if is_update else None, **event_data)
        for contact in contacts
    ]
    save_events(events, publishes_change=False)
