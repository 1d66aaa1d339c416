from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, Prefetch, QuerySet, Subquery
from django.db.models.functions import JSONObject
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.contacts.models import Contact
from onefold.core.actors import STAFF_ROLES, Role
from onefold.core.search import SearchFilter
from onefold.core.serializers import Row
from onefold.core.subqueries import count_rows
from onefold.core.tenancy import reuse_queryset
from onefold.core.viewsets import METHODS_WITHOUT_PATCH, ReadOnlyViewSet, RecordViewSet
from onefold.courses import authoring, certificates, enrollments, serializers
from onefold.courses.models import Certificate, Course, Enrollment, Lesson
from onefold.courses.progress import annotate_progress
from onefold.files.models import StoredFile
from onefold.guests.services import list_guests


def list_lessons_with_files() -> QuerySet[Lesson]:
    files = Prefetch("files", StoredFile.objects.order_by("created_at", "id"))
    return Lesson.objects.prefetch_related(files)


@reuse_queryset
def list_course_rows() -> QuerySet[Course]:
    # Excluding the few deleted contacts is faster than joining every learner's.
    deleted_contacts = Contact.including_deleted.filter(deleted_at__isnull=False)
    learners = Enrollment.objects.filter(course=OuterRef("pk")).exclude(
        contact__in=deleted_contacts
    )
    columns = {name: name for name in serializers.CourseLessonSerializer.Meta.fields}
    lessons = Lesson.objects.filter(course=OuterRef("pk")).order_by("order", "id")
    return Course.objects.annotate(
        learner_count=count_rows(learners),
        lesson_rows=ArraySubquery(lessons.values(row=JSONObject(**columns))),
    )


@reuse_queryset
def list_enrollment_rows() -> QuerySet[Enrollment]:
    guests = list_guests(Role.LEARNER).filter(contact=OuterRef("contact_id"))
    return annotate_progress(Enrollment.objects.filter(contact__deleted_at=None)).annotate(
        learner_user_id=Subquery(guests.values("user_id")[:1]),
        learner_email=Subquery(guests.values("user__email")[:1]),
    )


class TitleFilters(filters.FilterSet):
    search = SearchFilter("title")


class CourseFilters(TitleFilters):
    published = filters.BooleanFilter()


class LessonFilters(TitleFilters):
    courseId = filters.UUIDFilter("course_id")


class EnrollmentFilters(filters.FilterSet):
    search = SearchFilter("contact__display_name")
    courseId = filters.UUIDFilter("course_id")
    contactId = filters.UUIDFilter("contact_id")
    minProgress = filters.NumberFilter("progress", "gte")
    maxProgress = filters.NumberFilter("progress", "lte")


class CertificateFilters(filters.FilterSet):
    search = SearchFilter("learner_name", "course_title")


class CourseViewSet(RecordViewSet[Course]):
    roles = STAFF_ROLES
    queryset = Course.objects.none()
    serializer_class = serializers.CourseSerializer
    filterset_class = CourseFilters

    def get_queryset(self) -> QuerySet[Course]:
        return list_course_rows()

    def create_record(self, values: Row) -> Course:
        return authoring.create_course(self.actor, values)

    def update_record(self, record: Course, values: Row) -> None:
        authoring.update_course(self.actor, record, values)

    def delete_record(self, record: Course) -> None:
        authoring.delete_course(self.actor, record)

    @extend_schema(
        request=serializers.TagEnrollmentSerializer,
        responses=serializers.TagEnrollmentResultSerializer,
    )
    @action(detail=True, methods=["post"], url_path="enroll-tag")
    def enroll_tag(self, request: Request, pk: UUID) -> Response:
        """Enroll each contact that has the tag and an email."""
        course = self.get_locked_object()
        tag = self.validate_body(serializers.TagEnrollmentSerializer)["tag"]
        counts = enrollments.enroll_tagged_contacts(self.actor, course, tag)
        return Response(serializers.TagEnrollmentResultSerializer(counts).data)


class LessonViewSet(RecordViewSet[Lesson]):
    roles = STAFF_ROLES
    queryset = Lesson.objects.none()
    serializer_class = serializers.LessonSerializer
    filterset_class = LessonFilters
    orderings = {"order": "order", "createdAt": "created_at"}
    default_ordering = "order"

    def get_queryset(self) -> QuerySet[Lesson]:
        return list_lessons_with_files()

    def create_record(self, values: Row) -> Lesson:
        return authoring.create_lesson(self.actor, values)

    def update_record(self, record: Lesson, values: Row) -> None:
        authoring.update_lesson(self.actor, record, values)

    def delete_record(self, record: Lesson) -> None:
        authoring.delete_lesson(self.actor, record)


class EnrollmentViewSet(RecordViewSet[Enrollment]):
    roles = STAFF_ROLES
    http_method_names = METHODS_WITHOUT_PATCH
    queryset = Enrollment.objects.none()
    serializer_class = serializers.EnrollmentSerializer
    filterset_class = EnrollmentFilters

    def get_queryset(self) -> QuerySet[Enrollment]:
        return list_enrollment_rows()

    def create_record(self, values: Row) -> Enrollment:
        return enrollments.enroll_learner(self.actor, values["course"], values["contact"])

    def delete_record(self, record: Enrollment) -> None:
        enrollments.delete_enrollment(self.actor, record)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def invitation(self, request: Request, pk: UUID) -> Response:
        """Invite the contact's current email. Any earlier address loses its access."""
        enrollments.invite_learner(self.actor, self.get_locked_object())
        return Response(self.read_row(pk))

    @extend_schema(request=None, responses={201: serializers.CertificateSerializer})
    @action(detail=True, methods=["post"])
    def certificate(self, request: Request, pk: UUID) -> Response:
        """Issue a certificate, whatever the progress, or return the valid one."""
        certificate = certificates.issue_certificate(self.actor, self.get_locked_object())
        return Response(
            serializers.CertificateSerializer(certificate).data, status.HTTP_201_CREATED
        )


class CertificateViewSet(ReadOnlyViewSet[Certificate]):
    roles = STAFF_ROLES
    queryset = Certificate.objects.none()
    serializer_class = serializers.CertificateSerializer
    filterset_class = CertificateFilters

    def get_queryset(self) -> QuerySet[Certificate]:
        return Certificate.objects.filter(contact__deleted_at=None)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def revoke(self, request: Request, pk: UUID) -> Response:
        certificates.revoke_certificate(self.actor, self.get_locked_object())
        return Response(self.read_row(pk))
