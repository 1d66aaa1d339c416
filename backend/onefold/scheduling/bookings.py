"""What a visitor does without an account: book a slot, move it or cancel it."""

from datetime import datetime, timedelta
from typing import Any

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone, translation
from django.utils.functional import lazy
from django.utils.text import format_lazy
from django.utils.translation import gettext_lazy as _
from rest_framework.exceptions import NotFound

from onefold.accounts.models import Member, MemberStatus
from onefold.contacts.models import Contact
from onefold.contacts.services import find_contact
from onefold.contacts.visitors import split_full_name, upsert_visitor_contact
from onefold.core.actors import STAFF_ROLES, Actor
from onefold.core.errors import Conflict, SubscriptionInactive
from onefold.core.rate_limits import enforce_rate_limit
from onefold.notifications.services import notify_member
from onefold.scheduling.formatting import format_period
from onefold.scheduling.invitations import Notice, notify_attendees
from onefold.scheduling.meetings import insert_meeting, record_meeting_event, update_meeting
from onefold.scheduling.models import Booking, BookingPage, Meeting, MeetingStatus
from onefold.scheduling.reminders import get_reminder_time
from onefold.scheduling.slots import Period, find_slot

RATE_LIMIT_WINDOW = timedelta(hours=1)
REQUESTS_PER_CLIENT = 60
BOOKINGS_PER_EMAIL = 10
HOST_NOTICES = {
    "booked": _("{name} booked “{title}”"),
    "rescheduled": _("{name} moved “{title}”"),
    "cancelled": _("{name} cancelled “{title}”"),
}


class SlotTaken(Conflict):
    default_code = "slot_taken"
    default_detail = _("That time is no longer available. Please pick another.")


class BookingClosed(Conflict):
    default_code = "booking_closed"
    default_detail = _("This booking can no longer be changed.")


def get_visitor_actor(page_or_booking: BookingPage | Booking) -> Actor:
    return Actor(page_or_booking.organization, source="booking")


def filter_host(page: BookingPage) -> QuerySet[Member]:
    return Member.objects.filter(
        user=page.owner_id, role__in=STAFF_ROLES, status=MemberStatus.ACTIVE
    )


def check_page_is_open(page: BookingPage) -> None:
    if not page.organization.is_active:
        raise SubscriptionInactive
    if not (page.enabled and filter_host(page).exists()):
        raise NotFound


def limit_client_requests(client_address: str) -> None:
    enforce_rate_limit(f"booking-client:{client_address}", REQUESTS_PER_CLIENT, RATE_LIMIT_WINDOW)


def claim_slot(
    page: BookingPage, start_at: datetime, email: str, meeting: Meeting | None
) -> Period:
    """Lock the host until commit, and return the slot at `start_at` if it is still free."""
    check_page_is_open(page)
    filter_host(page).select_for_update(no_key=True).first()
    slot = find_slot(page, start_at, meeting.id if meeting else None)
    if slot is None:
        raise SlotTaken
    rate_limit_key = f"booking-email:{page.organization_id}:{email}"
    enforce_rate_limit(rate_limit_key, BOOKINGS_PER_EMAIL, RATE_LIMIT_WINDOW)
    return slot


def build_reservation(page: BookingPage, slot: Period) -> dict[str, Any]:
    """Return the Booking columns that the exclusion constraint compares."""
    return {"reserved_host_id": page.owner_id, "reserved_period": tuple(slot)}


def notify_host(actor: Actor, booking: Booking, meeting: Meeting, verb: str) -> None:
    title = format_lazy(HOST_NOTICES[verb], name=booking.contact.display_name, title=meeting.title)
    body = lazy(format_period, str)(meeting.start_at, meeting.end_at, actor.organization.tzinfo)
    notify_member(actor, meeting.host_id, "booking", title, body, meeting, booking.contact_id)


def upsert_booker(actor: Actor, page: BookingPage, values: dict[str, Any]) -> Contact:
    # A number that a contact already has must not match: the emails would go to that contact.
    is_known_phone = find_contact(phone=values["phone"]) is not None
    contact_values = {
        **split_full_name(values["name"]),
        "email": values["email"],
        "phone": "" if is_known_phone else values["phone"],
        "source": "booking",
        "owner_id": page.owner_id,
    }
    return upsert_visitor_contact(actor, contact_values)


@transaction.atomic
def create_booking(page: BookingPage, values: dict[str, Any]) -> Booking:
    """Book a slot with the validated `values` of a BookingInputSerializer."""
    actor = get_visitor_actor(page)
    slot = claim_slot(page, values["start_at"], values["email"], None)
    contact = upsert_booker(actor, page, values)
    meeting_values = {"title": page.title, "location": page.location, "host_id": page.owner_id}
    meeting = insert_meeting(actor, meeting_values | slot._asdict(), [contact])
    booking = Booking.objects.create(
        meeting=meeting,
        page=page,
        contact=contact,
        email=values["email"],
        language=translation.get_language() or "en",
        time_zone=values.get("time_zone") or page.timezone,
        answers=values["answers"],
        reminder_due_at=get_reminder_time(slot.start_at),
        **build_reservation(page, slot),
    )
    record_meeting_event(actor, "booked", meeting, [contact], bookingPageId=page.id)
    notify_attendees(actor, meeting, [contact], Notice.CONFIRMATION)
    notify_host(actor, booking, meeting, "booked")
    return booking


def is_changeable(meeting: Meeting) -> bool:
    return not meeting.is_cancelled and meeting.start_at > timezone.now()


def lock_changeable_meeting(booking: Booking) -> Meeting:
    meeting = Meeting.objects.select_for_update(no_key=True).get(id=booking.meeting_id)
    if not is_changeable(meeting):
        raise BookingClosed
    return meeting


@transaction.atomic
def reschedule_booking(
    booking: Booking, page: BookingPage, start_at: datetime, time_zone: str
) -> None:
    actor = get_visitor_actor(booking)
    slot = claim_slot(page, start_at, booking.email, booking.meeting)
    meeting = lock_changeable_meeting(booking)
    if slot == (meeting.start_at, meeting.end_at):
        return
    stored_booking = Booking.objects.filter(id=booking.id)
    stored_booking.update(time_zone=time_zone)
    update_meeting(actor, meeting, {"host_id": page.owner_id, **slot._asdict()})
    stored_booking.update(**build_reservation(page, slot))
    notify_host(actor, booking, meeting, "rescheduled")


@transaction.atomic
def cancel_booking(booking: Booking) -> None:
    actor = get_visitor_actor(booking)
    meeting = lock_changeable_meeting(booking)
    update_meeting(actor, meeting, {"status": MeetingStatus.CANCELLED})
    notify_host(actor, booking, meeting, "cancelled")
