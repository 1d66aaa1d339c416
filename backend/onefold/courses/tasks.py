"""Invites the learners of published courses."""

from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.db.models import Q

from onefold.core.actors import Actor, Role
from onefold.core.errors import Conflict
from onefold.core.jobs import enqueue_on_commit, periodic_task
from onefold.core.models import Organization
from onefold.core.realtime import publish_change
from onefold.core.tenancy import list_organization_ids, organization_scope
from onefold.courses.emails import email_invitation
from onefold.courses.models import Enrollment
from onefold.guests.services import find_guest, invite_guest

BATCH_SIZE = 50
IS_DUE = Q(is_invitation_due=True, course__published=True, contact__deleted_at=None)


def send_invitation(actor: Actor, enrollment: Enrollment) -> None:
    member = find_guest(enrollment.contact_id, Role.LEARNER)
    try:
        member = member or invite_guest(actor, enrollment.contact, Role.LEARNER)
    except Conflict:
        # The enrollment keeps a null learnerUserId, which the app shows as "No access".
        return
    email_invitation(actor, member, enrollment.course)


@shared_task
def send_invitations(organization_id: str) -> None:
    with organization_scope(organization_id), transaction.atomic():
        actor = Actor(Organization.objects.get(id=organization_id), source="schedule")
        due = Enrollment.objects.filter(IS_DUE).select_related("course", "contact")
        batch = list(due.select_for_update(of=["self"], no_key=True, skip_locked=True)[:BATCH_SIZE])
        for enrollment in batch:
            send_invitation(actor, enrollment)
        if Enrollment.objects.filter(id__in=[each.id for each in batch]).update(
            is_invitation_due=False
        ):
            publish_change(Enrollment.resource_name)
        if len(batch) == BATCH_SIZE:
            enqueue_on_commit(send_invitations, organization_id)


@periodic_task(timedelta(minutes=1))
def resume_invitations() -> None:
    for organization_id in list_organization_ids(Enrollment, IS_DUE):
        enqueue_on_commit(send_invitations, str(organization_id))
