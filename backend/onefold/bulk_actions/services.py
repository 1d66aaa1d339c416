from typing import Any

from django.contrib.postgres.expressions import ArraySubquery
from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _

from onefold.bulk_actions.job import list_running_actions, run_batch
from onefold.bulk_actions.models import BulkAction, BulkActionStatus, BulkActionType
from onefold.contacts.models import Contact
from onefold.core.actors import Actor
from onefold.core.errors import Conflict
from onefold.core.events import record_event

MAX_RUNNING_COUNT = 5


@transaction.atomic
def start_action(actor: Actor, contacts: QuerySet[Contact], **values: Any) -> BulkAction:
    """Store the ids of `contacts` and run the first batch. A worker runs the others."""
    if list_running_actions().count() >= MAX_RUNNING_COUNT:
        message = _("Other bulk actions are still running. Try again when they finish.")
        raise Conflict(message, "too_many_bulk_actions")
    if values["type"] == BulkActionType.DELETE:
        values["deletion_time"] = timezone.now()
    contact_ids = ArraySubquery(contacts.order_by("id").values("id"))
    values |= {"user_id": actor.user_id, "source": actor.source}
    action = BulkAction.objects.create(**values)
    rows = BulkAction.objects.filter(id=action.id)
    rows.update(contact_ids=contact_ids)
    rows.update(total_count=F("contact_ids__len"))
    action = rows.defer("contact_ids").get()
    record_event(actor, "requested", action, action=action.type, contactCount=action.total_count)
    if action.type == BulkActionType.EXPORT:
        action.status = BulkActionStatus.READY
        action.save()
    else:
        run_batch(action)
    return action


@transaction.atomic
def undo_deletion(actor: Actor, deletion: BulkAction) -> BulkAction:
    """Stop `deletion`, which the caller has locked, and restore the contacts that it deleted."""
    if deletion.type != BulkActionType.DELETE:
        raise Conflict(_("Only a deletion can be undone."), "not_undoable")
    deletion.status = BulkActionStatus.READY
    deletion.save()
    contacts = Contact.including_deleted.filter(deleted_at=deletion.deletion_time)
    return start_action(
        actor, contacts, type=BulkActionType.RESTORE, deletion_time=deletion.deletion_time
    )
