"""Merges one contact, the source, into another, the target, in every module.

A module whose rows cannot simply move defines prepare_contact_merge(actor, target, source) in its
merge_rules.py. It runs before the rows move, and returns {deleted id: kept id} for the rows that it
combined.
"""

from collections.abc import Collection

from django.db import transaction
from django.utils import timezone

from onefold.contacts.models import Contact, ContactAlias
from onefold.contacts.score_events import record_score_change
from onefold.contacts.services import prepare_contact
from onefold.core.actors import Actor
from onefold.core.events import record_event
from onefold.core.realtime import publish_change
from onefold.core.relations import import_submodules
from onefold.duplicates.detection import list_distinct_pairs
from onefold.duplicates.references import move_foreign_keys, replace_bare_ids
from onefold.duplicates.values import combine_values
from onefold.guests.services import prepare_guest_merge


@transaction.atomic
def merge_contacts(
    actor: Actor, target: Contact, source: Contact, source_fields: Collection[str] = ()
) -> None:
    """Merge two contacts that the caller loaded with select_for_update().

    That lock also blocks the commit of any new row that refers to `source`.
    """
    prepare_guest_merge(actor, target, source)
    previous_score = target.score
    target.assign_values(combine_values(target, source, source_fields))
    target.updated_at = timezone.now()
    prepare_contact(target)
    target.request_ai_score()
    target.save()

    list_distinct_pairs(target.id, source.id).delete()
    new_ids = {source.id: target.id}
    for module in import_submodules("merge_rules"):
        new_ids |= module.prepare_contact_merge(actor, target, source)
    replace_bare_ids(source, new_ids)
    move_foreign_keys(target, source)

    ContactAlias.objects.create(id=source.id, contact=target)
    Contact.objects.filter(id=source.id).delete()
    publish_change(Contact.resource_name, source.id)
    data = {"sourceId": source.id, "sourceName": source.display_name}
    record_event(actor, "merged", target, target.id, **data)
    record_score_change(target, previous_score, actor.organization)
