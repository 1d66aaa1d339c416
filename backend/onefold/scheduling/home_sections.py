from django.utils import timezone

from onefold.core.actors import STAFF_ROLES, Actor
from onefold.core.home import home_section
from onefold.core.serializers import Row
from onefold.scheduling.meetings import list_meeting_rows
from onefold.scheduling.models import MeetingStatus
from onefold.scheduling.serializers import MeetingSerializer

MEETING_COUNT = 5


@home_section("upcomingMeetings", MeetingSerializer(many=True, allow_null=True), STAFF_ROLES)
def read_upcoming_meetings(actor: Actor) -> list[Row]:
    meetings = list_meeting_rows().filter(
        host_id=actor.user_id, status=MeetingStatus.SCHEDULED, end_at__gt=timezone.now()
    )
    return MeetingSerializer.read_rows(meetings.order_by("start_at", "id")[:MEETING_COUNT])
