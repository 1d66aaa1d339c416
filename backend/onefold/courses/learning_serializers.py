"""What learners read and write. No serializer here has a quiz's `correctIndex`."""

from rest_framework import serializers

from onefold.core.serializers import RECORD_FIELDS, ModelSerializer, RecordSerializer, Serializer
from onefold.courses.models import MAX_LESSON_COUNT, Enrollment, Lesson
from onefold.courses.serializers import (
    MAX_QUESTION_COUNT,
    PROGRESS_FIELDS,
    ProgressSerializer,
    QuizPromptSerializer,
)
from onefold.files.fields import FileSerializer, FileUrlField


class LessonOutlineSerializer(ModelSerializer[Lesson]):
    id = serializers.UUIDField(read_only=True)
    has_quiz = serializers.BooleanField(source="questions", read_only=True)
    has_video = serializers.BooleanField(source="video_url", read_only=True)

    class Meta:
        model = Lesson
        fields = ("id", "title", "has_quiz", "has_video")


class LearningEnrollmentSerializer(
    RecordSerializer, ProgressSerializer, ModelSerializer[Enrollment]
):
    id = serializers.UUIDField(read_only=True)
    course_id = serializers.UUIDField(read_only=True)
    course_title = serializers.CharField(source="course.title", read_only=True)
    description = serializers.CharField(source="course.description", read_only=True)
    cover_id = serializers.UUIDField(source="course.cover_id", read_only=True, allow_null=True)
    cover_url = FileUrlField(source="course.cover_id", allow_null=True)
    lessons = LessonOutlineSerializer(source="course.lessons", many=True, read_only=True)

    class Meta:
        model = Enrollment
        fields = (
            *RECORD_FIELDS,
            *PROGRESS_FIELDS,
            "course_id",
            "course_title",
            "description",
            "cover_id",
            "cover_url",
            "lessons",
        )


class LessonCompletionSerializer(Serializer):
    completed_lesson_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=2 * MAX_LESSON_COUNT
    )


class LearningLessonSerializer(ModelSerializer[Lesson]):
    video_url = serializers.CharField(read_only=True)
    id = serializers.UUIDField(read_only=True)
    files = FileSerializer(many=True, read_only=True)
    questions = QuizPromptSerializer(many=True, read_only=True)

    class Meta:
        model = Lesson
        fields = ("id", "title", "content", "video_url", "files", "questions", "pass_mark")
        read_only_fields = ("title", "content", "pass_mark")


class QuizAttemptSerializer(Serializer):
    answers = serializers.ListField(
        child=serializers.IntegerField(min_value=0),
        max_length=MAX_QUESTION_COUNT,
        help_text="The index of the chosen option, for each question.",
    )


class QuizResultSerializer(Serializer):
    score = serializers.IntegerField()
    correct_count = serializers.IntegerField()
    passed = serializers.BooleanField()
