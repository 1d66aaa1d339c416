from datetime import timedelta

import factory
from django.utils import timezone

from onefold.accounts.models import Member
from onefold.core.actors import Role
from onefold.files.tests.factories import StoredFileFactory
from onefold.scheduling.models import BookingPage, BusyTime, LinkedCalendar, Meeting, Recording


def find_owner_id():
    return Member.objects.filter(role=Role.OWNER).values_list("user_id", flat=True).first()


class BookingPageFactory(factory.django.DjangoModelFactory):
    title = "Buyer call"
    owner_id = factory.LazyFunction(find_owner_id)

    class Meta:
        model = BookingPage


class MeetingFactory(factory.django.DjangoModelFactory):
    title = factory.Sequence("Meeting {}".format)
    host_id = factory.LazyFunction(find_owner_id)
    start_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=1))
    end_at = factory.LazyAttribute(lambda meeting: meeting.start_at + timedelta(minutes=30))

    class Meta:
        model = Meeting


class LinkedCalendarFactory(factory.django.DjangoModelFactory):
    name = "Work"
    user_id = factory.LazyFunction(find_owner_id)
    time_zone = "UTC"
    # Without a host, a sync fails before it connects.
    url = "https://"

    class Meta:
        model = LinkedCalendar


class BusyTimeFactory(factory.django.DjangoModelFactory):
    calendar = factory.SubFactory(LinkedCalendarFactory)
    start_at = factory.LazyFunction(timezone.now)
    end_at = factory.LazyAttribute(lambda busy_time: busy_time.start_at + timedelta(hours=1))

    class Meta:
        model = BusyTime


class RecordingFactory(factory.django.DjangoModelFactory):
    meeting = factory.SubFactory(MeetingFactory)
    file = factory.SubFactory(StoredFileFactory)

    class Meta:
        model = Recording
