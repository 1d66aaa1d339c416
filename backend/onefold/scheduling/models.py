from secrets import token_hex, token_urlsafe
from uuid import uuid4

from django.conf import settings
from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import ArrayField, DateTimeRangeField, RangeOperators
from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from onefold.contacts.models import Contact
from onefold.core.encryption import EncryptedField
from onefold.core.models import Record, TenantModel
from onefold.core.regions import validate_time_zone
from onefold.core.search import create_search_index
from onefold.files.models import StoredFile

WEEKDAYS = ("mon", "tue", "wed", "thu", "fri", "sat", "sun")
MAX_HORIZON_DAYS = 365

WeeklyHours = dict[str, list[dict[str, str]]]


def get_default_weekly_hours() -> WeeklyHours:
    return {weekday: [{"start": "09:00", "end": "17:00"}] for weekday in WEEKDAYS[:5]}


def generate_token() -> str:
    return token_urlsafe(32)


def generate_room_name() -> str:
    # Video servers compare room names without regard to case.
    return token_hex(12)


def get_booking_page_url(page_id: object) -> str:
    return f"{settings.PUBLIC_URL}/book/{page_id}"


class BookingPage(Record):
    resource_name = "booking-pages"

    # The id is part of the public address, so it is random.
    id = models.UUIDField(primary_key=True, default=uuid4)
    title = models.CharField(_("title"), max_length=200)
    description = models.TextField(_("description"), max_length=2000, blank=True)
    location = models.CharField(_("location"), max_length=500, blank=True)
    owner = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    enabled = models.BooleanField(default=True)
    duration_min = models.PositiveSmallIntegerField(_("duration min"), default=30)
    buffer_min = models.PositiveSmallIntegerField(_("buffer min"), default=0)
    minimum_notice_min = models.PositiveIntegerField(_("minimum notice min"), default=0)
    horizon_days = models.PositiveSmallIntegerField(_("horizon days"), default=90)
    weekly_hours = models.JSONField(_("weekly hours"), default=get_default_weekly_hours)
    days_off = ArrayField(models.DateField(), default=list, blank=True)
    timezone = models.CharField(_("timezone"), default="UTC", validators=[validate_time_zone])
    questions = models.JSONField(_("questions"), default=list, blank=True)

    @property
    def public_url(self) -> str:
        return get_booking_page_url(self.id)


class MeetingStatus(models.TextChoices):
    SCHEDULED = "scheduled"
    CANCELLED = "cancelled"


class TranscriptStatus(models.TextChoices):
    NONE = "none"
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


class Meeting(Record):
    resource_name = "meetings"

    title = models.CharField(_("title"), max_length=200)
    description = models.TextField(_("description"), max_length=5000, blank=True)
    start_at = models.DateTimeField(_("start at"))
    end_at = models.DateTimeField(_("end at"))
    host = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+", db_index=False
    )
    location = models.CharField(_("location"), max_length=500, blank=True)
    video_url = models.CharField(_("video url"), max_length=2000, blank=True)
    room_name = models.CharField(default=generate_room_name, editable=False)
    status = models.CharField(choices=MeetingStatus, default=MeetingStatus.SCHEDULED)
    sends_invitations = models.BooleanField(default=True)
    # The iCalendar SEQUENCE, which orders the updates that attendees receive.
    sequence = models.PositiveIntegerField(default=0, editable=False)
    # Derived from the meeting's recordings.
    transcript = models.TextField(blank=True, editable=False)
    transcript_status = models.CharField(
        choices=TranscriptStatus, default=TranscriptStatus.NONE, editable=False
    )

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(end_at__gt=models.F("start_at")), name="meeting_has_duration"
            )
        ]
        indexes = [
            # With end_at, an ordered scan skips past meetings without reading the table.
            models.Index(
                fields=["organization", "start_at", "id", "end_at"],
                include=["host", "status"],
                name="meeting_start",
            ),
            models.Index(fields=["organization", "end_at"], name="meeting_end"),
            models.Index(fields=["host", "organization", "end_at"], name="meeting_host_end"),
            create_search_index("transcript", "meeting_transcript_search"),
        ]

    @property
    def is_cancelled(self) -> bool:
        return self.status == MeetingStatus.CANCELLED


class Attendee(TenantModel):
    meeting = models.ForeignKey(Meeting, models.CASCADE, related_name="attendees", db_index=False)
    contact = models.ForeignKey(Contact, models.CASCADE, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["meeting", "contact"], name="attendee_unique")
        ]


class Booking(TenantModel):
    """What a visitor entered on a booking page, and the slot that it reserves."""

    meeting = models.OneToOneField(Meeting, models.CASCADE, related_name="booking")
    page = models.ForeignKey(BookingPage, models.SET_NULL, null=True, related_name="bookings")
    contact = models.ForeignKey(Contact, models.CASCADE, related_name="+")
    token = models.CharField(default=generate_token, unique=True)
    email = models.CharField()
    language = models.CharField()
    time_zone = models.CharField()
    answers = models.JSONField(default=list)
    reminder_due_at = models.DateTimeField(null=True, db_index=True)
    # Not a foreign key: reassigning a removed member's meetings may create overlaps.
    reserved_host_id = models.UUIDField()
    # Null once the meeting is cancelled or staff move it, since staff may overlap meetings.
    reserved_period = DateTimeRangeField(null=True)

    class Meta:
        constraints = [
            ExclusionConstraint(
                name="booking_no_overlap",
                expressions=[
                    ("organization", RangeOperators.EQUAL),
                    ("reserved_host_id", RangeOperators.EQUAL),
                    ("reserved_period", RangeOperators.OVERLAPS),
                ],
            )
        ]

    @property
    def path(self) -> str:
        return f"/bookings/{self.token}"


class Recording(Record):
    resource_name = "recordings"

    meeting = models.ForeignKey(Meeting, models.CASCADE, related_name="recordings")
    file = models.ForeignKey(StoredFile, models.CASCADE, related_name="+")
    duration_seconds = models.PositiveIntegerField(default=0)
    transcript_status = models.CharField(
        choices=TranscriptStatus, default=TranscriptStatus.PROCESSING, editable=False
    )
    # One {"startSeconds", "text"} for each transcribed part. A retry resumes after the last.
    segments = models.JSONField(default=list, editable=False)
    error = models.TextField(blank=True, editable=False)
    # The language of `error`.
    language = models.CharField(default="en", editable=False)
    attempt_count = models.PositiveSmallIntegerField(default=0, editable=False)
    # When a worker may claim the job. A worker that holds it moves this forward as its lease.
    transcription_due_at = models.DateTimeField(null=True, db_index=True, editable=False)


class VideoServer(TenantModel):
    """The address under which the organization's meetings have their rooms."""

    url = models.CharField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["organization"], name="video_server_unique")]


class CalendarFeed(TenantModel):
    """The private address at which a member's calendar program reads their meetings."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    token = models.CharField(default=generate_token, unique=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["organization", "user"], name="calendar_feed_unique")
        ]

    @property
    def url(self) -> str:
        return f"{settings.PUBLIC_URL}/calendar-feeds/{self.token}.ics"


class LinkedCalendar(Record):
    """An outside iCalendar address whose busy times block a member's booking pages."""

    resource_name = "linked-calendars"

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    name = models.CharField(_("name"), max_length=120)
    # The address grants access to the calendar, so it is stored like a provider's key.
    url = EncryptedField()
    # The zone of all-day events and of times that name none.
    time_zone = models.CharField()
    synced_at = models.DateTimeField(null=True)
    error = models.TextField(blank=True)
    sync_due_at = models.DateTimeField(default=timezone.now, db_index=True)


class BusyTime(TenantModel):
    resource_name = "busy-times"

    calendar = models.ForeignKey(LinkedCalendar, models.CASCADE, related_name="busy_times")
    start_at = models.DateTimeField()
    end_at = models.DateTimeField()
