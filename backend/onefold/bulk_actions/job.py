"""Runs a bulk action in batches. Each batch commits with the action's counts."""

import logging
from uuid import UUID

from celery import shared_task
from django.db import transaction
from django.db.models import F, QuerySet
from django.utils.text import format_lazy
from django.utils.translation import gettext_lazy as _

from onefold.bulk_actions.batches import apply_batch
from onefold.bulk_actions.models import BulkAction, BulkActionStatus, BulkActionType
from onefold.contacts.models import Contact
from onefold.core.actors import Actor
from onefold.core.jobs import enqueue_on_commit
from onefold.core.realtime import publish_change
from onefold.core.tenancy import organization_scope
from onefold.notifications.services import notify_member

logger = logging.getLogger(__name__)

BATCH_SIZE = 1000
MAX_FAILURE_COUNT = 5


def list_running_actions() -> QuerySet[BulkAction]:
    return BulkAction.objects.filter(status=BulkActionStatus.RUNNING).defer("contact_ids")


def read_contact_ids(action: BulkAction, start: int, count: int) -> list[UUID]:
    rows = BulkAction.objects.filter(id=action.id)
    contact_ids: list[UUID] = rows.values_list(F("contact_ids")[start : start + count]).get()[0]
    return contact_ids


def notify_new_owner(actor: Actor, action: BulkAction) -> None:
    """Send one notification for the whole selection. It opens the contact if there is only one."""
    title = format_lazy(_("Contacts assigned to you: {count}"), count=action.changed_count)
    contact = None
    if action.total_count == 1:
        contact = Contact.objects.filter(id__in=read_contact_ids(action, 0, 1)).first()
    name, contact_id = (contact.display_name, contact.id) if contact else ("", None)
    notify_member(actor, action.new_owner_id, "assignment", title, name, contact, contact_id)


def publish_result() -> None:
    publish_change(Contact.resource_name)
    publish_change(BulkAction.resource_name)


def run_batch(action: BulkAction) -> None:
    """Process the next batch of `action`, which the caller has locked, and queue the rest."""
    actor = Actor(action.organization, action.user_id, source=action.source)
    apply_batch(actor, action, read_contact_ids(action, action.processed_count, BATCH_SIZE))
    action.failure_count = 0
    if action.processed_count < action.total_count:
        enqueue_on_commit(continue_action, str(action.organization_id), str(action.id))
    else:
        action.status = BulkActionStatus.READY
        publish_result()
        if action.type == BulkActionType.ASSIGN and action.changed_count:
            notify_new_owner(actor, action)
    action.save()


@shared_task
def continue_action(organization_id: str, action_id: str) -> None:
    """Run one batch. After a failure, the periodic task retries it."""
    with organization_scope(organization_id), transaction.atomic():
        running = list_running_actions().filter(id=action_id)
        action = running.select_for_update(skip_locked=True).first()
        if action is None:
            return
        failure_count = action.failure_count + 1
        try:
            with transaction.atomic():
                run_batch(action)
        except Exception:
            logger.exception("A batch of bulk action %s failed.", action_id)
            running.update(failure_count=failure_count)
            if failure_count >= MAX_FAILURE_COUNT:
                running.update(status=BulkActionStatus.FAILED)
                publish_result()
