from django.db import transaction
from django.utils import timezone

from onefold.core.actors import Actor, Role
from onefold.core.events import record_event
from onefold.courses.emails import email_certificate
from onefold.courses.models import Certificate, Enrollment
from onefold.courses.realtime import publish_to_learners
from onefold.guests.services import find_guest


def announce_certificate(actor: Actor, verb: str, certificate: Certificate) -> None:
    record_event(actor, verb, certificate, certificate.contact_id, title=certificate.course_title)
    publish_to_learners([certificate.contact_id])


@transaction.atomic
def issue_certificate(actor: Actor, enrollment: Enrollment) -> Certificate:
    """Issue a certificate for the locked `enrollment`, or return its valid one."""
    certificate, is_new = Certificate.objects.get_or_create(
        enrollment=enrollment,
        revoked_at=None,
        defaults={
            "contact": enrollment.contact,
            "learner_name": enrollment.contact.display_name,
            "course_title": enrollment.course.title,
        },
    )
    if is_new:
        announce_certificate(actor, "issued", certificate)
        if member := find_guest(enrollment.contact_id, Role.LEARNER):
            email_certificate(actor, member, certificate)
    return certificate


@transaction.atomic
def revoke_certificate(actor: Actor, certificate: Certificate) -> None:
    if certificate.revoked_at is None:
        certificate.assign_values({"revoked_at": timezone.now()})
        certificate.save()
        announce_certificate(actor, "revoked", certificate)
