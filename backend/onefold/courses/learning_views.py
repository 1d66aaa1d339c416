"""A learner's routes. Each reaches only the signed-in contact's rows, in published courses."""

from datetime import timedelta
from uuid import UUID

from django.db.models import Prefetch, QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import Actor, Role
from onefold.core.rate_limits import enforce_rate_limit
from onefold.core.search import SearchFilter
from onefold.core.tenancy import reuse_queryset
from onefold.core.views import TenantView
from onefold.core.viewsets import ReadOnlyViewSet
from onefold.courses import learning_serializers as serializers
from onefold.courses import progress
from onefold.courses.models import Certificate, Enrollment, Lesson
from onefold.courses.serializers import CertificateSerializer
from onefold.courses.views import CertificateFilters, list_lessons_with_files

LEARNER_ROLES = frozenset({Role.LEARNER})
QUIZ_ATTEMPTS_PER_HOUR = 5


def list_own_enrollments(actor: Actor) -> QuerySet[Enrollment]:
    return Enrollment.objects.filter(contact=actor.contact_id, course__published=True)


@reuse_queryset
def list_own_progress(actor: Actor) -> QuerySet[Enrollment]:
    return progress.annotate_progress(list_own_enrollments(actor)).select_related("course")


def get_own_lesson(actor: Actor, lesson_id: UUID) -> Lesson:
    course_ids = list_own_enrollments(actor).values("course_id")
    return get_object_or_404(list_lessons_with_files().filter(course__in=course_ids), pk=lesson_id)


class LearningEnrollmentFilters(filters.FilterSet):
    search = SearchFilter("course__title")


class LearningEnrollmentViewSet(ReadOnlyViewSet[Enrollment]):
    roles = LEARNER_ROLES
    queryset = Enrollment.objects.none()
    serializer_class = serializers.LearningEnrollmentSerializer
    filterset_class = LearningEnrollmentFilters

    def get_queryset(self) -> QuerySet[Enrollment]:
        outlines = Prefetch("course__lessons", Lesson.objects.defer("content"))
        return list_own_progress(self.actor).prefetch_related(outlines)

    @extend_schema(request=serializers.LessonCompletionSerializer())
    def partial_update(self, request: Request, pk: UUID) -> Response:
        """Add to the completed lessons. None is removed, so two devices never conflict."""
        enrollment = self.get_locked_object()
        values = self.validate_body(serializers.LessonCompletionSerializer)
        progress.complete_lessons(self.actor, enrollment, values["completed_lesson_ids"])
        return Response(self.read_row(pk))


class LearningLessonView(TenantView):
    roles = LEARNER_ROLES

    @extend_schema(responses=serializers.LearningLessonSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        return Response(serializers.LearningLessonSerializer(get_own_lesson(self.actor, pk)).data)


class QuizAttemptView(TenantView):
    roles = LEARNER_ROLES

    @extend_schema(
        request=serializers.QuizAttemptSerializer, responses=serializers.QuizResultSerializer
    )
    def post(self, request: Request, pk: UUID) -> Response:
        """Grade the lesson's quiz. The result does not say which answers were correct."""
        lesson = get_own_lesson(self.actor, pk)
        answers = self.validate_body(serializers.QuizAttemptSerializer)["answers"]
        enrollments = list_own_enrollments(self.actor).select_for_update(of=["self"], no_key=True)
        enrollment = get_object_or_404(enrollments, course=lesson.course_id)
        enforce_rate_limit(f"quiz:{enrollment.id}:{pk}", QUIZ_ATTEMPTS_PER_HOUR, timedelta(hours=1))
        result = progress.grade_quiz(self.actor, enrollment, lesson, answers)
        return Response(serializers.QuizResultSerializer(result).data)


class LearningCertificateViewSet(ReadOnlyViewSet[Certificate]):
    roles = LEARNER_ROLES
    queryset = Certificate.objects.none()
    serializer_class = CertificateSerializer
    filterset_class = CertificateFilters

    def get_queryset(self) -> QuerySet[Certificate]:
        return Certificate.objects.filter(contact=self.actor.contact_id)
