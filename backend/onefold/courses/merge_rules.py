from uuid import UUID

from onefold.accounts.models import Member, MemberStatus
from onefold.contacts.models import Contact
from onefold.core.actors import Actor, Role
from onefold.courses.models import Certificate, Enrollment, LessonCompletion
from onefold.courses.progress import complete_finished_enrollments
from onefold.courses.realtime import publish_to_learners


def combine_enrollments(actor: Actor, kept: Enrollment, duplicate: Enrollment) -> None:
    kept_lesson_ids = LessonCompletion.objects.filter(enrollment=kept).values("lesson_id")
    completions = LessonCompletion.objects.filter(enrollment=duplicate)
    completions.exclude(lesson__in=kept_lesson_ids).update(enrollment=kept)
    # An enrollment has at most one valid certificate. A second stays valid without an enrollment.
    if not Certificate.objects.filter(enrollment=kept, revoked_at=None).exists():
        Certificate.objects.filter(enrollment=duplicate).update(enrollment=kept)
    completed_at = min(filter(None, (kept.completed_at, duplicate.completed_at)), default=None)
    kept.assign_values({"completed_at": completed_at})
    kept.save()
    Enrollment.objects.filter(id=duplicate.id).delete()
    complete_finished_enrollments(actor, Enrollment.objects.filter(id=kept.id))


def cancel_invitations_after_revocation(target: Contact, source: Contact) -> None:
    """A pending invitation would grant access again, without anyone having chosen the address."""
    contacts = [target, source]
    learners = Member.objects.filter(contact__in=contacts, role=Role.LEARNER)
    if set(learners.values_list("status", flat=True)) == {MemberStatus.REMOVED}:
        Enrollment.objects.filter(contact__in=contacts).update(is_invitation_due=False)


def prepare_contact_merge(actor: Actor, target: Contact, source: Contact) -> dict[UUID, UUID]:
    """Combine the progress in each course that both contacts take."""
    cancel_invitations_after_revocation(target, source)
    enrollments = Enrollment.objects.select_for_update()
    kept_by_course = {each.course_id: each for each in enrollments.filter(contact=target)}
    new_ids = {}
    for duplicate in enrollments.filter(contact=source, course__in=kept_by_course):
        kept = kept_by_course[duplicate.course_id]
        combine_enrollments(actor, kept, duplicate)
        new_ids[duplicate.id] = kept.id
    publish_to_learners([target.id])
    return new_ids
