"""Each member's private iCalendar feed."""

from datetime import timedelta

from django.http import Http404, HttpRequest, HttpResponse
from django.utils import timezone
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.accounts.models import Member, MemberStatus
from onefold.core.actors import STAFF_ROLES
from onefold.core.public_records import open_public_record
from onefold.core.serializers import Serializer
from onefold.core.views import TenantView
from onefold.scheduling.icalendar_files import build_feed
from onefold.scheduling.meetings import list_meeting_rows
from onefold.scheduling.models import CalendarFeed, MeetingStatus, generate_token

HISTORY_PERIOD = timedelta(days=90)
MAX_MEETING_COUNT = 5000


class CalendarFeedSerializer(Serializer):
    url = serializers.CharField(allow_null=True)


class CalendarFeedView(TenantView):
    roles = STAFF_ROLES
    # A leaked address must stay revocable, and the response is a secret.
    requires_active_subscription = False
    has_atomic_writes = False

    @extend_schema(responses=CalendarFeedSerializer)
    def get(self, request: Request) -> Response:
        feed = CalendarFeed.objects.filter(user=self.actor.user_id).first()
        return Response({"url": feed.url if feed else None})

    @extend_schema(request=None, responses={201: CalendarFeedSerializer})
    def post(self, request: Request) -> Response:
        """Create the caller's feed address. An earlier address stops working."""
        feed, _is_new = CalendarFeed.objects.update_or_create(
            user_id=self.credentials.user_id, defaults={"token": generate_token()}
        )
        return Response({"url": feed.url}, status.HTTP_201_CREATED)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        CalendarFeed.objects.filter(user=self.actor.user_id).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


@require_safe
@never_cache
def render_feed(request: HttpRequest, token: str) -> HttpResponse:
    with open_public_record(CalendarFeed, token=token) as feed:
        staff = Member.objects.filter(role__in=STAFF_ROLES, status=MemberStatus.ACTIVE)
        if not staff.filter(user=feed.user_id).exists():
            raise Http404
        meetings = list_meeting_rows().filter(
            host=feed.user_id,
            status=MeetingStatus.SCHEDULED,
            end_at__gt=timezone.now() - HISTORY_PERIOD,
        )
        rows = meetings.defer("transcript").order_by("start_at")[:MAX_MEETING_COUNT]
        entries = [(meeting, meeting.attendee_names) for meeting in rows]  # type: ignore[attr-defined]
        content = build_feed(feed.organization.name, entries)
    return HttpResponse(content, content_type="text/calendar; charset=utf-8")
