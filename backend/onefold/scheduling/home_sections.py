from django.utils import timezone

from onefold.core.actors import STAFF_ROLES, Actor
from onefold.core.home import home_section
from onefold.core.serializers import Row
from onefold.scheduling.meetings import annotate_meetings
from onefold.scheduling.models import Meeting, MeetingStatus
from onefold.scheduling.serializers import MeetingSerializer

MEETING_COUNT = 5


@home_section("upcomingMeetings", MeetingSerializer(many=True, allow_null=True), STAFF_ROLES)
def read_upcoming_meetings(actor: Actor) -> list[Row]:
    meetings = Meeting.objects.filter(
        host_id=actor.user_id, status=MeetingStatus.SCHEDULED, end_at__gt=timezone.now()
    )
    next_ids = meetings.order_by("start_at", "id").values("id")[:MEETING_COUNT]
    next_meetings = Meeting.objects.filter(id__in=next_ids).order_by("start_at", "id")
    return MeetingSerializer.read_rows(annotate_meetings(next_meetings))
