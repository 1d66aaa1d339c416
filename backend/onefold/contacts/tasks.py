from datetime import timedelta

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from onefold.contacts.models import SCORE_COLUMNS, Contact
from onefold.contacts.score_events import record_score_change
from onefold.core.jobs import periodic_task
from onefold.core.realtime import publish_change
from onefold.core.tenancy import list_organization_ids, organization_scope

BATCH_SIZE = 500


@transaction.atomic
def rescore_batch(condition: Q) -> int:
    due = Contact.including_deleted.filter(condition).prefetch_related("organization")
    contacts = list(due.select_for_update(skip_locked=True, no_key=True)[:BATCH_SIZE])
    for contact in contacts:
        previous_score = contact.score
        contact.update_score()
        record_score_change(contact, previous_score)
    return Contact.including_deleted.bulk_update(contacts, SCORE_COLUMNS)


@periodic_task(timedelta(hours=1))
def refresh_expired_scores() -> None:
    is_expired = Q(score_expires_at__lt=timezone.now())
    for organization_id in list_organization_ids(Contact, is_expired):
        with organization_scope(organization_id):
            while rescore_batch(is_expired) == BATCH_SIZE:
                pass
            publish_change(Contact.resource_name)
