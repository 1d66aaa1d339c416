from datetime import timedelta
from typing import Any
from urllib.parse import urlsplit
from uuid import UUID

from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from onefold.accounts.fields import StaffUserField
from onefold.contacts.models import Contact
from onefold.core.instants import InstantField
from onefold.core.outgoing_http import validate_url
from onefold.core.serializers import (
    RECORD_FIELDS,
    ColumnSerializer,
    ConvertedField,
    RecordSerializer,
    RelatedIdField,
    Serializer,
)
from onefold.files.fields import FileIdField, FileUrlField
from onefold.files.links import get_caller_file_url
from onefold.scheduling.fields import WebAddressField
from onefold.scheduling.models import BusyTime, LinkedCalendar, Meeting, Recording

MAX_ATTENDEE_COUNT = 50
# A player requests byte ranges for as long as the recording plays.
PLAYBACK_URL_LIFETIME = timedelta(hours=6)


class PlaybackUrlField(FileUrlField):
    def to_representation(self, value: UUID | None) -> str | None:
        return get_caller_file_url(value, PLAYBACK_URL_LIFETIME) if value else None


class BookingAnswerSerializer(Serializer):
    question = serializers.CharField()
    answer = serializers.CharField()


class MeetingSerializer(RecordSerializer, ColumnSerializer[Meeting]):
    """A meeting without its transcript, which can be too long for a list."""

    start_at = InstantField()
    end_at = InstantField(required=False)
    host_id = StaffUserField(source="host", allow_null=True, required=False)
    host_name = serializers.CharField(source="host.display_name", read_only=True, allow_null=True)
    attendee_contact_ids = serializers.ListField(
        source="attendee_contacts",
        child=RelatedIdField(queryset=Contact.objects),
        max_length=MAX_ATTENDEE_COUNT,
        required=False,
    )
    attendee_names = serializers.ListField(child=serializers.CharField(), read_only=True)
    video_url = WebAddressField(allow_blank=True, required=False)
    join_url = serializers.CharField(read_only=True, allow_null=True)
    is_booked_online = serializers.BooleanField(read_only=True)
    answers = BookingAnswerSerializer(
        source="booking.answers", many=True, read_only=True, allow_null=True
    )
    recording_url = PlaybackUrlField(source="recording_file_id", allow_null=True)

    class Meta:
        model = Meeting
        fields: tuple[str, ...] = (
            *RECORD_FIELDS,
            "title",
            "description",
            "start_at",
            "end_at",
            "status",
            "host_id",
            "host_name",
            "attendee_contact_ids",
            "attendee_names",
            "sends_invitations",
            "location",
            "video_url",
            "room_name",
            "join_url",
            "is_booked_online",
            "answers",
            "recording_url",
            "transcript_status",
        )


class MeetingDetailSerializer(MeetingSerializer):
    class Meta(MeetingSerializer.Meta):
        fields = (*MeetingSerializer.Meta.fields, "transcript")


class TranscriptSegmentSerializer(Serializer):
    start_seconds = serializers.IntegerField()
    text = serializers.CharField()


class RecordingSerializer(RecordSerializer, ColumnSerializer[Recording]):
    meeting_id = RelatedIdField(source="meeting", queryset=Meeting.objects)
    file_id = FileIdField(source="file", write_only=True)
    url = PlaybackUrlField(source="file_id")
    segments = TranscriptSegmentSerializer(many=True, read_only=True)

    class Meta:
        model = Recording
        fields = (
            *RECORD_FIELDS,
            "meeting_id",
            "file_id",
            "url",
            "duration_seconds",
            "transcript_status",
            "segments",
            "error",
        )


@extend_schema_field(serializers.CharField())
class HostNameField(ConvertedField):
    def to_representation(self, value: Any) -> str:
        return urlsplit(value).hostname or ""


class LinkedCalendarSerializer(RecordSerializer, ColumnSerializer[LinkedCalendar]):
    url = WebAddressField(write_only=True, validators=[validate_url])
    host_name = HostNameField(source="url")

    class Meta:
        model = LinkedCalendar
        fields = (*RECORD_FIELDS, "name", "url", "host_name", "synced_at", "error")
        read_only_fields = ("synced_at", "error")


class BusyTimeSerializer(ColumnSerializer[BusyTime]):
    user_id = serializers.UUIDField(source="calendar.user_id")

    class Meta:
        model = BusyTime
        fields = ("id", "user_id", "start_at", "end_at")


class VideoServerSerializer(Serializer):
    url = WebAddressField(allow_blank=True)

    def validate_url(self, url: str) -> str:
        if "?" in url or "#" in url:
            raise serializers.ValidationError(_("Enter the address without ? or #."))
        return url.rstrip("/")
