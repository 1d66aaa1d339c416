from uuid import UUID

from django.db.models import F, Func, Value

from onefold.bulk_actions.models import BulkAction
from onefold.contacts.models import Contact
from onefold.core.actors import Actor

NIL_ID = UUID(int=0)


def prepare_contact_merge(actor: Actor, target: Contact, source: Contact) -> dict[UUID, UUID]:
    """Blank `source` in each selection, so that a bulk delete of it cannot reach `target`.

    The entry stays, because processed_count is an index into the array.
    """
    contact_ids = Func(F("contact_ids"), Value(source.id), Value(NIL_ID), function="array_replace")
    BulkAction.objects.filter(contact_ids__contains=[source.id]).update(contact_ids=contact_ids)
    return {}
