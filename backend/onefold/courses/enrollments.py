from django.db import transaction
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.contacts.models import Contact
from onefold.core.actors import Actor, Role
from onefold.core.bulk import copy_rows
from onefold.core.errors import Conflict
from onefold.core.events import build_event, record_event, save_events
from onefold.core.jobs import enqueue_on_commit
from onefold.courses.emails import email_invitation
from onefold.courses.models import Certificate, Course, Enrollment
from onefold.courses.realtime import publish_to_learners
from onefold.courses.tasks import send_invitations
from onefold.guests.services import find_guest, invite_guest, revoke_guest

MAX_TAG_ENROLLMENT_COUNT = 10_000


def lock_course(course: Course) -> None:
    """Serialize the writes that add enrollments or lessons to `course`."""
    Course.objects.select_for_update(no_key=True).filter(id=course.id).exists()


def add_enrollments(actor: Actor, course: Course, enrollments: list[Enrollment]) -> None:
    copy_rows(enrollments)
    save_events(
        [
            build_event(
                actor, "created", each, each.contact_id, title=course.title, courseId=course.id
            )
            for each in enrollments
        ]
    )
    if course.published:
        publish_to_learners(each.contact_id for each in enrollments)
        enqueue_on_commit(send_invitations, str(course.organization_id))


@transaction.atomic
def enroll_learner(actor: Actor, course: Course, contact: Contact) -> Enrollment:
    """Enroll `contact`, or return its enrollment. The email goes out once `course` is published.

    Raises Conflict with `no_email` or `email_in_use`.
    """
    lock_course(course)
    enrollments = Enrollment.objects.filter(course=course, contact=contact)
    if not enrollments.exists():
        if find_guest(contact.id, Role.LEARNER) is None:
            invite_guest(actor, contact, Role.LEARNER)
        enrollment = Enrollment(course=course, contact=contact, is_invitation_due=True)
        add_enrollments(actor, course, [enrollment])
    return enrollments.get()


@transaction.atomic
def enroll_tagged_contacts(actor: Actor, course: Course, tag: str) -> dict[str, int]:
    """Enroll each contact that has `tag` and an email. A worker grants their access."""
    lock_course(course)
    contacts = Contact.objects.filter(tags__contains=[tag]).exclude(enrollments__course=course)
    rows = list(contacts.values_list("id", "email")[: MAX_TAG_ENROLLMENT_COUNT + 1])
    if len(rows) > MAX_TAG_ENROLLMENT_COUNT:
        raise ValidationError({"tag": _("Choose a tag with at most 10,000 contacts.")})
    enrollments = [
        Enrollment(course=course, contact_id=contact_id, is_invitation_due=True)
        for contact_id, email in rows
        if email
    ]
    if enrollments:
        add_enrollments(actor, course, enrollments)
    return {"enrolled_count": len(enrollments), "skipped_count": len(rows) - len(enrollments)}


@transaction.atomic
def invite_learner(actor: Actor, enrollment: Enrollment) -> None:
    """Invite the contact's current email, which ends the access of any earlier address."""
    if not enrollment.course.published:
        raise Conflict(_("Publish the course first."), "course_not_published")
    member = invite_guest(actor, enrollment.contact, Role.LEARNER)
    if not email_invitation(actor, member, enrollment.course):
        raise Conflict(_("Email cannot be sent to this address."), "message_refused")


@transaction.atomic
def delete_enrollment(actor: Actor, enrollment: Enrollment) -> None:
    """Delete `enrollment`. A learner left with no course and no certificate loses access."""
    contact_id, course = enrollment.contact_id, enrollment.course
    record_event(actor, "deleted", enrollment, contact_id, title=course.title, courseId=course.id)
    enrollment.delete()
    publish_to_learners([contact_id])
    certificates = Certificate.objects.filter(contact=contact_id, revoked_at=None)
    if not (Enrollment.objects.filter(contact=contact_id).exists() or certificates.exists()):
        revoke_guest(actor, contact_id, Role.LEARNER)
