from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils.text import Truncator

from onefold.contacts.models import Note
from onefold.contacts.services import record_activity
from onefold.core.actors import Actor
from onefold.core.bulk import copy_rows
from onefold.core.events import build_event, record_event, save_events
from onefold.core.models import Event

EXCERPT_LENGTH = 200


def get_excerpt(note: Note) -> str:
    return Truncator(note.body).chars(EXCERPT_LENGTH)


def list_timeline_entries(note: Note) -> QuerySet[Event]:
    return Event.objects.filter(contact_id=note.contact_id, record_id=note.id)


@transaction.atomic
def create_note(actor: Actor, values: dict[str, Any]) -> Note:
    note = Note.objects.create(author_id=actor.user_id, **values)
    record_event(actor, "created", note, note.contact_id, excerpt=get_excerpt(note))
    record_activity(note.contact_id)
    return note


@transaction.atomic(savepoint=False)
def add_missing_notes(actor: Actor, entries: Sequence[tuple[UUID, str]]) -> list[Note]:
    """Create a note for each (contact id, body) of `entries` that does not exist yet."""
    existing = Note.objects.filter(contact_id__in=[contact_id for contact_id, _body in entries])
    existing_entries = set(existing.values_list("contact_id", "body"))
    notes = [
        Note(contact_id=contact_id, author_id=actor.user_id, body=body)
        for contact_id, body in dict.fromkeys(entries)
        if (contact_id, body) not in existing_entries
    ]
    copy_rows(notes)
    save_events(
        [
            build_event(actor, "created", note, note.contact_id, excerpt=get_excerpt(note))
            for note in notes
        ]
    )
    return notes


@transaction.atomic
def update_note(actor: Actor, note: Note, body: str) -> None:
    if note.assign_values({"body": body}):
        note.save()
        list_timeline_entries(note).update(data={"excerpt": get_excerpt(note)})
        record_event(actor, "updated", note)


@transaction.atomic
def delete_note(actor: Actor, note: Note) -> None:
    list_timeline_entries(note).update(contact=None, data={})
    record_event(actor, "deleted", note)
    note.delete()
