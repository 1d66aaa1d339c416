from django.db.models import QuerySet
from django.utils import timezone

from onefold.core.actors import STAFF_ROLES, Actor
from onefold.core.home import home_section
from onefold.core.serializers import Row
from onefold.core.statements import Parameter
from onefold.scheduling.meetings import list_meeting_rows
from onefold.scheduling.models import Meeting, MeetingStatus
from onefold.scheduling.serializers import MeetingSerializer

MEETING_COUNT = 6


def list_upcoming_meetings() -> QuerySet[Meeting]:
    meetings = list_meeting_rows().filter(
        host_id=Parameter("user_id"), status=MeetingStatus.SCHEDULED, end_at__gt=Parameter("now")
    )
    return meetings.order_by("start_at", "id")[:MEETING_COUNT]


@home_section("upcomingMeetings", MeetingSerializer(many=True, allow_null=True), STAFF_ROLES)
def read_upcoming_meetings(actor: Actor) -> list[Row]:
    return MeetingSerializer.fetch_rows(
        list_upcoming_meetings, user_id=actor.user_id, now=timezone.now()
    )
