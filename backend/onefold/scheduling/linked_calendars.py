"""Copies the busy times of linked calendars. A failed fetch keeps the previous copy."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from django.db import transaction
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from onefold.core.outgoing_http import OutgoingError, ResponseTooLarge, fetch_url
from onefold.core.realtime import publish_change
from onefold.scheduling.busy_times import CalendarTooLarge, UnreadableCalendar, read_busy_periods
from onefold.scheduling.models import MAX_HORIZON_DAYS, BusyTime, LinkedCalendar
from onefold.scheduling.slots import Period

SYNC_INTERVAL = timedelta(minutes=15)
FETCH_TIMEOUT_SECONDS = 30
MAX_CALENDAR_BYTES = 10 * 1024 * 1024
PAST_PERIOD = timedelta(days=7)
FUTURE_PERIOD = timedelta(days=MAX_HORIZON_DAYS + 2)


class SyncFailed(Exception):
    """str() is the message for the calendar's user."""


def fetch_busy_periods(calendar: LinkedCalendar) -> list[Period]:
    now = timezone.now()
    window = Period(now - PAST_PERIOD, now + FUTURE_PERIOD)
    try:
        response = fetch_url(
            calendar.url, timeout_seconds=FETCH_TIMEOUT_SECONDS, max_bytes=MAX_CALENDAR_BYTES
        )
        if not response.is_success:
            message = _("The address answered with error %d. Check that it is still shared.")
            raise SyncFailed(message % response.status_code)
        return read_busy_periods(response.body, window, ZoneInfo(calendar.time_zone))
    except (ResponseTooLarge, CalendarTooLarge) as error:
        raise SyncFailed(_("This calendar has too many events to read.")) from error
    except OutgoingError as error:
        raise SyncFailed(_("The address could not be reached.")) from error
    except UnreadableCalendar as error:
        message = _("This address is not a readable calendar. Use its iCal (.ics) address.")
        raise SyncFailed(message) from error


@transaction.atomic
def claim_calendar() -> LinkedCalendar | None:
    due = LinkedCalendar.objects.filter(sync_due_at__lte=timezone.now()).select_related("user")
    calendar = due.select_for_update(skip_locked=True, of=["self"]).first()
    if calendar:
        calendar.sync_due_at = timezone.now() + SYNC_INTERVAL
        calendar.save(update_fields=["sync_due_at"])
    return calendar


@transaction.atomic
def save_busy_periods(calendar: LinkedCalendar, periods: list[Period]) -> None:
    if not LinkedCalendar.objects.filter(id=calendar.id).update(synced_at=timezone.now(), error=""):
        return
    busy_times = BusyTime.objects.filter(calendar=calendar)
    if set(busy_times.values_list(*Period._fields)) != set(periods):
        busy_times.delete()
        BusyTime.objects.bulk_create(
            BusyTime(calendar=calendar, **period._asdict()) for period in periods
        )
        publish_change(BusyTime.resource_name)


def sync_next_calendar() -> bool:
    """Sync one due calendar of the active organization. Return False if none is due."""
    calendar = claim_calendar()
    if calendar is None:
        return False
    try:
        with translation.override(calendar.user.language):
            save_busy_periods(calendar, fetch_busy_periods(calendar))
    except SyncFailed as error:
        LinkedCalendar.objects.filter(id=calendar.id).update(error=str(error))
    publish_change(LinkedCalendar.resource_name, calendar.id)
    return True
