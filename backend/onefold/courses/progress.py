"""Lesson completion and quizzes. Progress is always counted from the current lessons."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db import transaction
from django.db.models import F, OuterRef, QuerySet, Subquery
from django.db.models.functions import Greatest
from django.utils import timezone
from django.utils.translation import gettext as _

from onefold.core.actors import Actor
from onefold.core.errors import Conflict
from onefold.core.events import record_event
from onefold.core.realtime import publish_change
from onefold.core.subqueries import count_rows
from onefold.courses.certificates import issue_certificate
from onefold.courses.models import Certificate, Enrollment, Lesson, LessonCompletion
from onefold.courses.realtime import publish_to_learners


@dataclass(frozen=True)
class QuizResult:
    score: int
    correct_count: int
    passed: bool


def annotate_progress(enrollments: QuerySet[Enrollment]) -> QuerySet[Enrollment]:
    completions = LessonCompletion.objects.filter(enrollment=OuterRef("pk"))
    certificates = Certificate.objects.filter(enrollment=OuterRef("pk"), revoked_at=None)
    annotations: dict[str, Any] = {
        "lesson_count": count_rows(Lesson.objects.filter(course=OuterRef("course_id"))),
        "completed_lesson_ids": ArraySubquery(completions.order_by("id").values("lesson_id")),
        "progress": count_rows(completions) * 100 / Greatest(F("lesson_count"), 1),
        "certificate_id": Subquery(certificates.values("id")[:1]),
        "certificate_issued_at": Subquery(certificates.values("created_at")[:1]),
    }
    return enrollments.annotate(**annotations)


def complete_finished_enrollments(actor: Actor, enrollments: QuerySet[Enrollment]) -> None:
    """Record the first completion of each of `enrollments` that has no lesson left."""
    conditions: dict[str, Any] = {"progress": 100, "completed_at": None}
    finished = annotate_progress(enrollments).filter(**conditions)
    finished = finished.filter(contact__deleted_at=None).select_related("course", "contact")
    for enrollment in finished.select_for_update(of=["self"], no_key=True):
        course = enrollment.course
        enrollment.assign_values({"completed_at": timezone.now()})
        enrollment.save()
        data = {"title": course.title, "courseId": course.id}
        record_event(actor, "completed", enrollment, enrollment.contact_id, **data)
        if course.certifies_on_completion:
            issue_certificate(actor, enrollment)


def add_completions(
    actor: Actor, enrollment: Enrollment, lessons: QuerySet[Lesson], score: int | None = None
) -> None:
    lesson_ids = lessons.exclude(completions__enrollment=enrollment).values_list("id", flat=True)
    completions = [
        LessonCompletion(enrollment=enrollment, lesson_id=lesson_id, score=score)
        for lesson_id in lesson_ids
    ]
    if not completions:
        return
    LessonCompletion.objects.bulk_create(completions)
    enrollments = Enrollment.objects.filter(id=enrollment.id)
    enrollments.update(updated_at=timezone.now())
    complete_finished_enrollments(actor, enrollments)
    publish_change(enrollment.resource_name, enrollment.id)
    publish_to_learners([enrollment.contact_id])


@transaction.atomic
def complete_lessons(actor: Actor, enrollment: Enrollment, lesson_ids: Sequence[UUID]) -> None:
    """Add `lesson_ids` to the locked `enrollment`.

    A lesson that is gone or has a quiz is skipped, since a queued edit can predate either change.
    """
    lessons = Lesson.objects.filter(course=enrollment.course_id, id__in=lesson_ids, questions=[])
    add_completions(actor, enrollment, lessons)


@transaction.atomic
def grade_quiz(
    actor: Actor, enrollment: Enrollment, lesson: Lesson, answers: Sequence[int]
) -> QuizResult:
    """Grade `answers`, one option index per question. A pass completes `lesson`."""
    if not answers or len(answers) != len(lesson.questions):
        raise Conflict(_("This quiz has changed. Open the lesson again."), "quiz_changed")
    correct_count = sum(
        answer == question["correctIndex"]
        for answer, question in zip(answers, lesson.questions, strict=True)
    )
    score = correct_count * 100 // len(answers)
    result = QuizResult(score, correct_count, score >= lesson.pass_mark)
    if result.passed:
        add_completions(actor, enrollment, Lesson.objects.filter(id=lesson.id), score)
    return result
