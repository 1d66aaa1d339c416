from django_filters import rest_framework as filters

from onefold.core.instants import InstantFilter
from onefold.core.search import SearchFilter
from onefold.scheduling.models import MeetingStatus


class PeriodFilters(filters.FilterSet):
    """Together, these select the rows that overlap a period."""

    endsAfter = InstantFilter("end_at", "gt")
    startsBefore = InstantFilter("start_at", "lt")


class MeetingFilters(PeriodFilters):
    search = SearchFilter("title")
    hostId = filters.UUIDFilter("host_id")
    contactId = filters.UUIDFilter("attendees__contact_id")
    status = filters.ChoiceFilter(choices=MeetingStatus.choices)


class BusyTimeFilters(PeriodFilters):
    userId = filters.UUIDFilter("calendar__user_id")


class BookingPageFilters(filters.FilterSet):
    search = SearchFilter("title")
    ownerId = filters.UUIDFilter("owner_id")
    enabled = filters.BooleanFilter()


class LinkedCalendarFilters(filters.FilterSet):
    search = SearchFilter("name")


class RecordingFilters(filters.FilterSet):
    search = SearchFilter("meeting__transcript")
    meetingId = filters.UUIDFilter("meeting_id")
