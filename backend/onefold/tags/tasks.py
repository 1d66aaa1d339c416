"""Runs a tag change in the request if it is small, and otherwise in a worker."""

import logging
from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.db.models import Q
from django.utils import timezone
from rest_framework.exceptions import NotFound

from onefold.contacts.models import Contact, Tag
from onefold.core.actors import Actor
from onefold.core.errors import Conflict
from onefold.core.jobs import enqueue_on_commit, periodic_task
from onefold.core.realtime import publish_change
from onefold.core.tenancy import delete_matching_rows, list_organization_ids, organization_scope
from onefold.tags.models import TagChange
from onefold.tags.services import TagBeingWritten, apply_change, check_change
from onefold.tags.usage import TagUsage

logger = logging.getLogger(__name__)

# Each changed contact is added to every index of its table again, which takes about 0.2 ms.
MAX_IMMEDIATE_CONTACT_COUNT = 5000
# A change that keeps failing would otherwise block all later ones.
CHANGE_TIMEOUT = timedelta(hours=1)


@transaction.atomic
def request_change(actor: Actor, name: str, new_name: str = "") -> TagUsage | None:
    """Rename tag `name`, or delete it without `new_name`. Return its usage if a worker will."""
    # This precedes check_change(), whose lock a worker holds for the whole of its change.
    if TagChange.objects.exists():
        raise TagBeingWritten
    usage = check_change(actor, name, new_name)
    if new_name == name:
        return None
    contacts = Contact.including_deleted.filter(tags__contains=[name])
    if contacts.count() <= MAX_IMMEDIATE_CONTACT_COUNT:
        apply_change(actor, name, new_name, usage)
        return None
    TagChange.objects.create(
        name=name, new_name=new_name, requester_id=actor.user_id, source=actor.source
    )
    publish_change(Tag.resource_name)
    enqueue_on_commit(run_change, str(actor.organization.id))
    usage[name].is_changing = True
    return usage[name]


@shared_task
def run_change(organization_id: str) -> None:
    """Use one transaction, so that no campaign or workflow sees a partly renamed tag."""
    with organization_scope(organization_id), transaction.atomic():
        change = TagChange.objects.select_for_update(skip_locked=True).first()
        if change is None:
            return
        actor = Actor(change.organization, change.requester_id, source=change.source)
        try:
            usage = check_change(actor, change.name, change.new_name)
        except TagBeingWritten:
            return
        except (Conflict, NotFound):
            logger.warning("Tag change %s is discarded, since its tag's usage changed.", change.id)
            publish_change(Tag.resource_name)
        else:
            apply_change(actor, change.name, change.new_name, usage)
        change.delete()


@periodic_task(timedelta(seconds=30))
def resume_changes() -> None:
    delete_matching_rows(TagChange, Q(created_at__lt=timezone.now() - CHANGE_TIMEOUT))
    for organization_id in list_organization_ids(TagChange, Q()):
        run_change.delay(str(organization_id))
