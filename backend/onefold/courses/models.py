from secrets import choice

from django.conf import settings
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils.translation import gettext_lazy as _

from onefold.contacts.models import Contact
from onefold.core.models import Record, TenantModel
from onefold.files.models import StoredFile

MAX_LESSON_COUNT = 200
# Without 0, 1, I, L and O, which a person who types a printed code would confuse.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_certificate_code() -> str:
    return "-".join("".join(choice(CODE_ALPHABET) for _ in range(4)) for _ in range(4))


class Course(Record):
    resource_name = "courses"

    title = models.CharField(_("title"), max_length=200)
    description = models.TextField(_("description"), max_length=2000, blank=True)
    cover = models.ForeignKey(StoredFile, models.SET_NULL, null=True, related_name="+")
    published = models.BooleanField(default=False)
    certifies_on_completion = models.BooleanField(default=True)


class Lesson(Record):
    resource_name = "lessons"

    course = models.ForeignKey(Course, models.CASCADE, related_name="lessons")
    title = models.CharField(_("title"), max_length=200)
    content = models.TextField(_("content"), blank=True)
    order = models.PositiveSmallIntegerField(default=0, validators=[MaxValueValidator(10_000)])
    video_url = models.URLField(_("video link"), max_length=2000, blank=True)
    files = models.ManyToManyField(StoredFile, related_name="+")
    # [{"prompt", "options", "correctIndex"}]. A lesson without questions has no quiz.
    questions = models.JSONField(default=list)
    pass_mark = models.PositiveSmallIntegerField(
        _("pass mark"), default=70, validators=[MinValueValidator(1), MaxValueValidator(100)]
    )

    class Meta:
        ordering = ["order", "id"]


class Enrollment(Record):
    resource_name = "enrollments"

    course = models.ForeignKey(Course, models.CASCADE, related_name="enrollments")
    contact = models.ForeignKey(Contact, models.CASCADE, related_name="enrollments")
    # The first time that every lesson was complete. A lesson added later does not clear it.
    completed_at = models.DateTimeField(null=True, editable=False)
    is_invitation_due = models.BooleanField(default=False, editable=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["course", "contact"], name="enrollment_unique")
        ]
        indexes = [
            models.Index(fields=["organization", "created_at", "id"], name="enrollment_list"),
            models.Index(fields=["course", "organization", "contact"], name="enrollment_count"),
            models.Index(
                fields=["organization"],
                condition=models.Q(is_invitation_due=True),
                name="enrollment_invitation_due",
            ),
        ]


class LessonCompletion(TenantModel):
    enrollment = models.ForeignKey(Enrollment, models.CASCADE, related_name="completions")
    lesson = models.ForeignKey(Lesson, models.CASCADE, related_name="completions")
    # The percentage of the attempt that passed the lesson's quiz.
    score = models.PositiveSmallIntegerField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["enrollment", "lesson"], name="completion_unique")
        ]


class Certificate(Record):
    """Holds its own copy of the names, so it outlives its enrollment and its course."""

    resource_name = "certificates"

    contact = models.ForeignKey(Contact, models.CASCADE, related_name="certificates")
    enrollment = models.ForeignKey(
        Enrollment, models.SET_NULL, null=True, related_name="certificates"
    )
    learner_name = models.TextField()
    course_title = models.TextField()
    code = models.CharField(unique=True, default=generate_certificate_code)
    revoked_at = models.DateTimeField(null=True)

    @property
    def public_url(self) -> str:
        return f"{settings.PUBLIC_URL}/certificate/{self.code}"
