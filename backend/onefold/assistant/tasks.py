from datetime import timedelta
from time import monotonic

from celery import shared_task

from onefold.assistant.scoring import build_due_condition, score_next_contact
from onefold.contacts.models import Contact
from onefold.core.jobs import periodic_task
from onefold.core.models import Organization
from onefold.core.tenancy import list_organization_ids, organization_scope

INTERVAL = timedelta(seconds=30)
# With the provider's timeout this stays within INTERVAL, so an organization holds one worker.
RUN_SECONDS = 10


@shared_task
def score_contacts(organization_id: str) -> None:
    organization = Organization.objects.filter(id=organization_id).first()
    deadline = monotonic() + RUN_SECONDS
    with organization_scope(organization_id):
        while organization and score_next_contact(organization) and monotonic() < deadline:
            pass


@periodic_task(INTERVAL)
def enqueue_due_scores() -> None:
    for organization_id in list_organization_ids(Contact, build_due_condition()):
        score_contacts.apply_async((str(organization_id),), expires=INTERVAL.total_seconds())
