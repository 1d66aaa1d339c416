from collections.abc import Callable
from datetime import timedelta

from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from onefold.core.jobs import periodic_task
from onefold.core.models import HAS_ACTIVE_SUBSCRIPTION
from onefold.core.tenancy import list_organization_ids, organization_scope
from onefold.scheduling.linked_calendars import sync_next_calendar
from onefold.scheduling.models import Booking, LinkedCalendar, Recording
from onefold.scheduling.reminders import send_next_reminder
from onefold.scheduling.transcription import transcribe_next_recording


def process_due_rows(organization_id: str, process_next_row: Callable[[], bool]) -> None:
    with organization_scope(organization_id):
        while process_next_row():
            pass


@shared_task
def transcribe_recordings(organization_id: str) -> None:
    process_due_rows(organization_id, transcribe_next_recording)


@shared_task
def sync_linked_calendars(organization_id: str) -> None:
    process_due_rows(organization_id, sync_next_calendar)


@shared_task
def send_booking_reminders(organization_id: str) -> None:
    process_due_rows(organization_id, send_next_reminder)


@periodic_task(timedelta(minutes=1))
def enqueue_due_calendar_work() -> None:
    now = timezone.now()
    for model, is_due, task in [
        (Booking, Q(reminder_due_at__lte=now) & HAS_ACTIVE_SUBSCRIPTION, send_booking_reminders),
        (Recording, Q(transcription_due_at__lte=now), transcribe_recordings),
        (LinkedCalendar, Q(sync_due_at__lte=now), sync_linked_calendars),
    ]:
        for organization_id in list_organization_ids(model, is_due):
            task.delay(str(organization_id))
