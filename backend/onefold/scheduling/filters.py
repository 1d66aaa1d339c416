from django_filters import rest_framework as filters

from onefold.core.instants import InstantFilter
from onefold.scheduling.models import MeetingStatus


class PeriodFilters(filters.FilterSet):
    """Together, these select the rows that overlap a period."""

    endsAfter = InstantFilter("end_at", "gt")
    startsBefore = InstantFilter("start_at", "lt")


class MeetingFilters(PeriodFilters):
    search = filters.CharFilter("title", "unaccent__icontains", max_length=200)
    hostId = filters.UUIDFilter("host_id")
    contactId = filters.UUIDFilter("attendees__contact_id")
    status = filters.ChoiceFilter(choices=MeetingStatus.choices)


class BusyTimeFilters(PeriodFilters):
    userId = filters.UUIDFilter("calendar__user_id")


class BookingPageFilters(filters.FilterSet):
    search = filters.CharFilter("title", "unaccent__icontains", max_length=200)
    ownerId = filters.UUIDFilter("owner_id")
    enabled = filters.BooleanFilter()


class LinkedCalendarFilters(filters.FilterSet):
    search = filters.CharFilter("name", "unaccent__icontains", max_length=200)


class RecordingFilters(filters.FilterSet):
    search = filters.CharFilter("meeting__transcript", "unaccent__icontains", max_length=200)
    meetingId = filters.UUIDFilter("meeting_id")
