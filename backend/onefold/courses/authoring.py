"""Creating and editing courses and their lessons."""

from typing import Any

from django.db import transaction
from django.db.models import Count, Max
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.core.actors import Actor
from onefold.core.events import record_event
from onefold.core.jobs import enqueue_on_commit
from onefold.courses.enrollments import lock_course
from onefold.courses.models import MAX_LESSON_COUNT, Course, Enrollment, Lesson
from onefold.courses.progress import complete_finished_enrollments
from onefold.courses.realtime import publish_course_change
from onefold.courses.tasks import send_invitations
from onefold.files.images import prepare_image

COVER_MAX_SIDE = 1600


def prepare_cover(actor: Actor, course: Course, values: dict[str, Any]) -> dict[str, Any]:
    if not values.get("cover") or course.has_value("cover", values["cover"]):
        return values
    return values | {"cover": prepare_image(actor, values["cover"], COVER_MAX_SIDE, "coverId")}


def complete_published_course(actor: Actor, course: Course) -> None:
    """Complete the learners who have no lesson left. A draft is mid-edit, and completes nobody."""
    if course.published:
        complete_finished_enrollments(actor, Enrollment.objects.filter(course=course))


@transaction.atomic
def create_course(actor: Actor, values: dict[str, Any]) -> Course:
    course, values = Course(), dict(values)
    lessons = values.pop("lessons", [])
    course.assign_values(prepare_cover(actor, course, values))
    course.save(force_insert=True)
    Lesson.objects.bulk_create(
        Lesson(course=course, **{"order": index, **lesson}) for index, lesson in enumerate(lessons)
    )
    record_event(actor, "created", course, title=course.title)
    return course


@transaction.atomic
def update_course(actor: Actor, course: Course, values: dict[str, Any]) -> None:
    changed_names = course.assign_values(prepare_cover(actor, course, values))
    if not changed_names:
        return
    course.save()
    verb = "updated"
    if "published" in changed_names:
        verb = "published" if course.published else "unpublished"
        enqueue_on_commit(send_invitations, str(course.organization_id))
        complete_published_course(actor, course)
    record_event(actor, verb, course, title=course.title)
    publish_course_change(course.id)


@transaction.atomic
def delete_course(actor: Actor, course: Course) -> None:
    record_event(actor, "deleted", course, title=course.title)
    publish_course_change(course.id)
    course.delete()


def announce_lesson(actor: Actor, verb: str, lesson: Lesson) -> None:
    record_event(actor, verb, lesson, title=lesson.title)
    publish_course_change(lesson.course_id)


@transaction.atomic
def create_lesson(actor: Actor, values: dict[str, Any]) -> Lesson:
    values = dict(values)
    files = values.pop("files", [])
    lock_course(values["course"])
    siblings = Lesson.objects.filter(course=values["course"])
    totals = siblings.aggregate(count=Count("id"), last_order=Max("order", default=-1))
    if totals["count"] >= MAX_LESSON_COUNT:
        raise ValidationError(_("A course can have at most 200 lessons."))
    lesson = Lesson.objects.create(**{"order": totals["last_order"] + 1, **values})
    lesson.files.set(files)
    announce_lesson(actor, "created", lesson)
    return lesson


@transaction.atomic
def update_lesson(actor: Actor, lesson: Lesson, values: dict[str, Any]) -> None:
    values = dict(values)
    if "files" in values:
        lesson.files.set(values.pop("files"))
        values["updated_at"] = timezone.now()
    if lesson.assign_values(values):
        lesson.save()
        announce_lesson(actor, "updated", lesson)


@transaction.atomic
def delete_lesson(actor: Actor, lesson: Lesson) -> None:
    announce_lesson(actor, "deleted", lesson)
    lesson.delete()
    complete_published_course(actor, lesson.course)
