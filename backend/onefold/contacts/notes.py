from typing import Any

from django.db import transaction
from django.db.models import QuerySet
from django.utils.text import Truncator

from onefold.contacts.models import Note
from onefold.contacts.services import record_activity
from onefold.core.actors import Actor
from onefold.core.events import record_event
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
