"""What staff read and write. These hold quiz answers: learners use learning_serializers.py."""

from typing import Any

from django.core.validators import URLValidator
from django.utils.translation import gettext as _
from rest_framework import serializers

from onefold.contacts.models import MAX_TAG_LENGTH, Contact
from onefold.core.instants import InstantField
from onefold.core.json_lists import JsonListField
from onefold.core.rich_text import RichTextField
from onefold.core.serializers import (
    RECORD_FIELDS,
    ColumnSerializer,
    ModelSerializer,
    RecordSerializer,
    RelatedIdField,
    Serializer,
    TextField,
)
from onefold.courses.models import MAX_LESSON_COUNT, Certificate, Course, Enrollment, Lesson
from onefold.files.fields import FileIdField, FileSerializer, FileUrlField

MAX_QUESTION_COUNT = 50
MAX_OPTION_COUNT = 6
MAX_FILE_COUNT = 30


class CourseLessonSerializer(ModelSerializer[Lesson]):
    id = serializers.UUIDField(read_only=True)
    content = RichTextField(allow_blank=True, required=False)

    class Meta:
        model = Lesson
        fields = ("id", "title", "content", "order")


class CourseSerializer(RecordSerializer, ColumnSerializer[Course]):
    cover_id = FileIdField(source="cover", allow_null=True, required=False)
    cover_url = FileUrlField(source="cover_id", allow_null=True)
    lessons = JsonListField(
        CourseLessonSerializer,
        source="lesson_rows",
        required=False,
        max_length=MAX_LESSON_COUNT,
        help_text="Only a create accepts it. Edit lessons at /lessons.",
    )
    learner_count = serializers.IntegerField(read_only=True)

    class Meta:
        model = Course
        fields = (
            *RECORD_FIELDS,
            "title",
            "description",
            "cover_id",
            "cover_url",
            "published",
            "certifies_on_completion",
            "lessons",
            "learner_count",
        )

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        if "lesson_rows" in values:
            if self.instance:
                raise serializers.ValidationError({"lessons": _("Edit lessons at /lessons.")})
            values["lessons"] = values.pop("lesson_rows")
        return values


class QuizPromptSerializer(Serializer):
    prompt = serializers.CharField(max_length=500)
    options = serializers.ListField(
        child=serializers.CharField(max_length=200), min_length=2, max_length=MAX_OPTION_COUNT
    )


class QuizQuestionSerializer(QuizPromptSerializer):
    # Declared in camelCase, as the JSON column stores it.
    correctIndex = serializers.IntegerField(min_value=0)

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        if values["correctIndex"] >= len(values["options"]):
            raise serializers.ValidationError({"correctIndex": _("Choose one of the answers.")})
        return values


class LessonSerializer(RecordSerializer, ModelSerializer[Lesson]):
    course_id = RelatedIdField(source="course", queryset=Course.objects)
    content = RichTextField(allow_blank=True, required=False)
    video_url = TextField(
        max_length=2000,
        allow_blank=True,
        required=False,
        validators=[URLValidator(schemes=["http", "https"])],
    )
    file_ids = FileIdField(source="files", many=True, required=False)
    files = FileSerializer(many=True, read_only=True)
    questions = JsonListField(QuizQuestionSerializer, required=False, max_length=MAX_QUESTION_COUNT)

    class Meta:
        model = Lesson
        fields = (
            *RECORD_FIELDS,
            "course_id",
            "title",
            "content",
            "order",
            "video_url",
            "file_ids",
            "files",
            "questions",
            "pass_mark",
        )

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        course = values.get("course")
        if self.instance and course and course.id != self.instance.course_id:
            message = _("A lesson cannot move to another course.")
            raise serializers.ValidationError({"courseId": message})
        if len(values.get("files", ())) > MAX_FILE_COUNT:
            raise serializers.ValidationError({"fileIds": _("Add at most 30 files.")})
        return values


class ProgressSerializer(Serializer):
    """The annotations of progress.annotate_progress()."""

    completed_lesson_ids = serializers.ListField(child=serializers.UUIDField(), read_only=True)
    lesson_count = serializers.IntegerField(read_only=True)
    progress = serializers.IntegerField(read_only=True, help_text="From 0 to 100, rounded down.")
    certificate_id = serializers.UUIDField(read_only=True, allow_null=True)
    certificate_issued_at = InstantField(read_only=True, allow_null=True)


PROGRESS_FIELDS = (*ProgressSerializer._declared_fields, "completed_at")


class EnrollmentSerializer(RecordSerializer, ProgressSerializer, ColumnSerializer[Enrollment]):
    id = serializers.UUIDField(read_only=True)
    course_id = RelatedIdField(source="course", queryset=Course.objects)
    course_title = serializers.CharField(source="course.title", read_only=True)
    contact_id = RelatedIdField(source="contact", queryset=Contact.objects)
    contact_name = serializers.CharField(source="contact.display_name", read_only=True)
    learner_user_id = serializers.UUIDField(read_only=True, allow_null=True)
    learner_email = serializers.CharField(
        read_only=True, allow_null=True, help_text="The address that has access."
    )

    class Meta:
        model = Enrollment
        fields = (
            *RECORD_FIELDS,
            *PROGRESS_FIELDS,
            "course_id",
            "course_title",
            "contact_id",
            "contact_name",
            "learner_user_id",
            "learner_email",
            "is_invitation_due",
        )
        # enroll_learner() answers a repeated enrollment with the existing row.
        validators = ()


class TagEnrollmentSerializer(Serializer):
    tag = serializers.CharField(max_length=MAX_TAG_LENGTH)


class TagEnrollmentResultSerializer(Serializer):
    enrolled_count = serializers.IntegerField()
    skipped_count = serializers.IntegerField(help_text="Contacts without an email.")


class CertificateSerializer(RecordSerializer, ModelSerializer[Certificate]):
    id = serializers.UUIDField(read_only=True)
    contact_id = serializers.UUIDField(read_only=True)
    public_url = serializers.URLField(read_only=True)

    class Meta:
        model = Certificate
        fields = (
            *RECORD_FIELDS,
            "contact_id",
            "learner_name",
            "course_title",
            "code",
            "public_url",
            "revoked_at",
        )
        read_only_fields = ("learner_name", "course_title", "code", "revoked_at")
