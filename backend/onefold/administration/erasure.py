"""Erases one contact permanently, in every module.

Rows whose foreign key to the contact cascades are deleted, and those with SET_NULL stay. A
module's erasure_rules.py may define prepare_contact_erasure(actor, contact), which runs first
and either adapts the module's rows or raises Conflict to refuse.
"""

from uuid import UUID

from django.db import DEFAULT_DB_ALIAS, transaction
from django.db.models import F, Func, TextField, Value
from django.db.models.deletion import Collector

from onefold.accounts.models import Member
from onefold.administration.account_deletion import delete_unused_accounts
from onefold.contacts.models import Contact, ContactAlias
from onefold.contacts.opt_outs import preserve_opt_outs
from onefold.core.actors import Actor
from onefold.core.events import record_event
from onefold.core.models import Event, IdempotencyRecord
from onefold.core.realtime import publish_change
from onefold.core.relations import list_hooks


class LoadingCollector(Collector):
    """Loads every row that a deletion reaches, so that the caller can inspect them."""

    def can_fast_delete(self, objs: object, from_field: object = None) -> bool:
        return False


def clear_stored_responses(contact: Contact) -> None:
    """Blank the responses that mention `contact`. Their keys stay, so a replay writes nothing."""
    body = Func(F("response_body"), Value("escape"), function="encode", output_field=TextField())
    responses = IdempotencyRecord.objects.alias(body=body)
    former_ids = ContactAlias.objects.filter(contact=contact).values_list("id", flat=True)
    for contact_id in (contact.id, *former_ids):
        responses.filter(body__contains=str(contact_id)).update(response_body=b"null")


@transaction.atomic
def erase_contact(actor: Actor, contact: Contact) -> None:
    """Erase `contact`, which the caller loaded with select_for_update()."""
    for prepare_erasure in list_hooks("erasure_rules", "prepare_contact_erasure"):
        prepare_erasure(actor, contact)
    preserve_opt_outs([contact])
    guest_ids = list(Member.objects.filter(contact=contact).values_list("user_id", flat=True))
    collector = LoadingCollector(DEFAULT_DB_ALIAS)
    collector.collect([contact])
    record_ids: list[UUID] = []
    for model, instances in collector.data.items():
        if resource_name := getattr(model, "resource_name", None):
            record_ids += [instance.pk for instance in instances]
            publish_change(resource_name)
    Event.objects.filter(record_id__in=record_ids).delete()
    clear_stored_responses(contact)
    record_event(actor, "erased", contact)
    collector.delete()
    delete_unused_accounts(guest_ids)
