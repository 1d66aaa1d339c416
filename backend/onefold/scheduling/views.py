from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.exceptions import NotFound, ValidationError
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import ADMIN_ROLES, STAFF_ROLES, Actor, Role
from onefold.core.cursors import prepare_statements
from onefold.core.jobs import enqueue_on_commit
from onefold.core.realtime import publish_change
from onefold.core.serializers import Row
from onefold.core.views import TenantView
from onefold.core.viewsets import METHODS_WITHOUT_PATCH, ListViewSet, RecordViewSet
from onefold.scheduling import filters, meetings, recordings, serializers, tasks
from onefold.scheduling.icalendar_files import get_video_server_url
from onefold.scheduling.models import (
    BookingPage,
    BusyTime,
    LinkedCalendar,
    Meeting,
    Recording,
    TranscriptStatus,
    VideoServer,
)
from onefold.scheduling.page_serializers import BookingPageSerializer
from onefold.scheduling.visibility import filter_visible

MAX_LINKED_CALENDAR_COUNT = 10


def check_own_calendar(actor: Actor, user_id: UUID | None) -> None:
    if actor.role == Role.EDUCATOR and user_id != actor.user_id:
        raise ValidationError(_("Educators keep their own calendar."))


def check_assignment(actor: Actor, values: Row, name: str) -> None:
    if name in values:
        check_own_calendar(actor, values[name] and values[name].id)


@extend_schema_view(retrieve=extend_schema(responses=serializers.MeetingDetailSerializer))
class MeetingViewSet(RecordViewSet[Meeting]):
    roles = STAFF_ROLES
    queryset = Meeting.objects.none()
    serializer_class = serializers.MeetingSerializer
    filterset_class = filters.MeetingFilters
    orderings = {"startAt": "start_at"}
    default_ordering = "startAt"

    def get_queryset(self) -> QuerySet[Meeting]:
        return filter_visible(self.actor, meetings.list_meeting_rows(), "host")

    @prepare_statements()
    def retrieve(self, request: Request, pk: Any, **kwargs: Any) -> Response:
        rows = serializers.MeetingDetailSerializer.read_rows(self.get_queryset().filter(pk=pk))
        if not rows:
            raise NotFound
        return Response(rows[0])

    def create_record(self, values: Row) -> Meeting:
        check_assignment(self.actor, values, "host")
        return meetings.create_meeting(self.actor, values)

    def update_record(self, record: Meeting, values: Row) -> None:
        check_assignment(self.actor, values, "host")
        meetings.update_meeting(self.actor, record, values)

    def delete_record(self, record: Meeting) -> None:
        meetings.delete_meeting(self.actor, record)


class RecordingViewSet(RecordViewSet[Recording]):
    roles = STAFF_ROLES
    http_method_names = METHODS_WITHOUT_PATCH
    queryset = Recording.objects.none()
    serializer_class = serializers.RecordingSerializer
    filterset_class = filters.RecordingFilters
    default_ordering = "createdAt"

    def get_queryset(self) -> QuerySet[Recording]:
        return filter_visible(self.actor, Recording.objects.all(), "meeting__host")

    def create_record(self, values: Row) -> Recording:
        check_own_calendar(self.actor, values["meeting"].host_id)
        recording = recordings.create_recording(self.actor, values)
        enqueue_on_commit(tasks.transcribe_recordings, str(recording.organization_id))
        return recording

    def delete_record(self, record: Recording) -> None:
        recordings.delete_recording(self.actor, record)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def retry(self, request: Request, pk: Any) -> Response:
        """Resume a failed transcription."""
        recording = self.get_locked_object()
        if recording.transcript_status == TranscriptStatus.FAILED:
            recordings.request_transcription(self.actor, recording)
            enqueue_on_commit(tasks.transcribe_recordings, str(recording.organization_id))
        return Response(self.read_row(pk))


class BookingPageViewSet(RecordViewSet[BookingPage]):
    roles = STAFF_ROLES
    queryset = BookingPage.objects.none()
    serializer_class = BookingPageSerializer
    filterset_class = filters.BookingPageFilters
    default_ordering = "createdAt"

    def get_queryset(self) -> QuerySet[BookingPage]:
        return filter_visible(self.actor, BookingPage.objects.all(), "owner")

    def create_record(self, values: Row) -> BookingPage:
        check_assignment(self.actor, values, "owner")
        defaults: Row = {"title": _("Meeting"), "timezone": timezone.get_current_timezone_name()}
        if "owner" not in values:
            defaults["owner_id"] = self.actor.user_id
        return super().create_record(defaults | values)

    def update_record(self, record: BookingPage, values: Row) -> None:
        check_assignment(self.actor, values, "owner")
        super().update_record(record, values)


class LinkedCalendarViewSet(RecordViewSet[LinkedCalendar]):
    roles = STAFF_ROLES
    http_method_names = METHODS_WITHOUT_PATCH
    queryset = LinkedCalendar.objects.none()
    serializer_class = serializers.LinkedCalendarSerializer
    filterset_class = filters.LinkedCalendarFilters
    default_ordering = "createdAt"

    def get_queryset(self) -> QuerySet[LinkedCalendar]:
        return LinkedCalendar.objects.filter(user=self.actor.user_id)

    def create_record(self, values: Row) -> LinkedCalendar:
        if self.get_queryset().count() >= MAX_LINKED_CALENDAR_COUNT:
            raise ValidationError(_("You can link up to %d calendars.") % MAX_LINKED_CALENDAR_COUNT)
        values |= {"user_id": self.actor.user_id, "time_zone": timezone.get_current_timezone_name()}
        enqueue_on_commit(tasks.sync_linked_calendars, str(self.actor.organization.id))
        return super().create_record(values)

    def delete_record(self, record: LinkedCalendar) -> None:
        super().delete_record(record)
        publish_change(BusyTime.resource_name)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def sync(self, request: Request, pk: Any) -> Response:
        """Fetch the calendar now, instead of at its next interval."""
        calendar = self.get_locked_object()
        calendar.sync_due_at = timezone.now()
        calendar.save(update_fields=["sync_due_at"])
        enqueue_on_commit(tasks.sync_linked_calendars, str(calendar.organization_id))
        return Response(self.read_row(pk))


class BusyTimeViewSet(ListViewSet[BusyTime]):
    roles = STAFF_ROLES
    queryset = BusyTime.objects.none()
    serializer_class = serializers.BusyTimeSerializer
    filterset_class = filters.BusyTimeFilters
    orderings = {"startAt": "start_at"}
    default_ordering = "startAt"

    def get_queryset(self) -> QuerySet[BusyTime]:
        return filter_visible(self.actor, BusyTime.objects.all(), "calendar__user")


class VideoServerView(TenantView):
    roles = STAFF_ROLES
    write_roles = ADMIN_ROLES

    @extend_schema(responses=serializers.VideoServerSerializer)
    def get(self, request: Request) -> Response:
        return Response({"url": get_video_server_url()})

    @extend_schema(
        request=serializers.VideoServerSerializer, responses=serializers.VideoServerSerializer
    )
    def put(self, request: Request) -> Response:
        """Set the address under which meetings have their rooms. A blank `url` removes it."""
        values = self.validate_body(serializers.VideoServerSerializer)
        if values["url"]:
            VideoServer.objects.update_or_create(defaults=values)
        else:
            VideoServer.objects.all().delete()
        publish_change(Meeting.resource_name)
        return Response(values)
