"""The web pages on which a visitor books, reschedules and cancels. They work without scripts."""

from collections.abc import Callable
from contextlib import AbstractContextManager, suppress
from datetime import date, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.utils.translation import gettext as _
from django.views.decorators.cache import never_cache
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods, require_safe
from rest_framework.exceptions import APIException, ValidationError

from onefold.core.exception_handler import NON_FIELD_ERRORS, flatten_errors
from onefold.core.instants import InstantField
from onefold.core.pages import render_page
from onefold.core.public_records import open_public_record
from onefold.core.rate_limits import get_client_address
from onefold.core.regions import get_time_zone_names
from onefold.providers.models import ProviderKind
from onefold.providers.services import find_provider
from onefold.scheduling import bookings
from onefold.scheduling.formatting import format_period
from onefold.scheduling.icalendar_files import get_join_url, get_video_server_url
from onefold.scheduling.models import Booking, BookingPage
from onefold.scheduling.page_serializers import MAX_ANSWER_LENGTH
from onefold.scheduling.public_api import open_booking_page, submit_booking
from onefold.scheduling.slot_picker import build_picker
from onefold.scheduling.slots import Period, find_slot

PageView = Callable[..., HttpResponse]


def accept_form(view: PageView) -> PageView:
    # These pages use no cookie, so a forged request has no authority to borrow.
    return csrf_exempt(never_cache(require_http_methods(["GET", "HEAD", "POST"])(view)))


def open_booking(token: str) -> AbstractContextManager[Booking]:
    return open_public_record(Booking, "meeting__host", token=token)


def read_zone(request: HttpRequest, default_name: str) -> ZoneInfo:
    name = request.GET.get("timeZone", "")
    return ZoneInfo(name if name in get_time_zone_names() else default_name)


def read_day(request: HttpRequest) -> date | None:
    try:
        return date.fromisoformat(request.GET.get("date", ""))
    except ValueError:
        return None


def read_start(request: HttpRequest) -> datetime | None:
    try:
        return InstantField().to_internal_value(request.GET.get("startAt", ""))
    except ValidationError:
        return None


def is_open(page: BookingPage) -> bool:
    try:
        bookings.check_page_is_open(page)
    except APIException:
        return False
    return True


def render_unavailable(request: HttpRequest, source: BookingPage | Booking) -> HttpResponse:
    mailbox = find_provider(ProviderKind.EMAIL)
    context = {"title": _("Booking unavailable"), "email_address": mailbox and mailbox.from_address}
    return render_page(request, "scheduling/unavailable.html", context, source.organization, 403)


def render_step(
    request: HttpRequest,
    page: BookingPage,
    zone: ZoneInfo,
    booking: Booking | None = None,
    error: APIException | None = None,
) -> HttpResponse:
    """Render the form for the chosen slot, or the picker if no free slot is chosen."""
    meeting_id = booking.meeting_id if booking else None
    start_at = read_start(request)
    slot = find_slot(page, start_at, meeting_id) if start_at else None
    errors = dict(flatten_errors(error.detail)) if error else {}
    context: dict[str, Any] = {"page": page, "title": page.title, "zone": zone, "booking": booking}
    context["error"] = errors.get(NON_FIELD_ERRORS)
    if booking:
        meeting = booking.meeting
        context["current_period_label"] = format_period(meeting.start_at, meeting.end_at, zone)
    if slot:
        template_name = "scheduling/slot_form.html"
        context |= build_form(request, page, slot, zone, errors)
    else:
        template_name = "scheduling/slot_picker.html"
        day = start_at.astimezone(zone).date() if start_at else read_day(request)
        context |= build_picker(page, zone, day, meeting_id)
        context["error"] = bookings.SlotTaken.default_detail if start_at else None
        context["detects_zone"] = booking is None and "timeZone" not in request.GET
        # A visitor whose slot was just taken keeps what they typed while they pick another.
        context["typed_values"] = request.POST.dict()
    status = error.status_code if error else 200
    return render_page(request, template_name, context, page.organization, status)


def build_form(
    request: HttpRequest, page: BookingPage, slot: Period, zone: ZoneInfo, errors: dict[str, str]
) -> dict[str, Any]:
    inputs = [
        {"name": "name", "label": _("Name"), "type": "text", "autocomplete": "name"},
        {"name": "email", "label": _("Email"), "type": "email", "autocomplete": "email"},
        {"name": "phone", "label": _("Phone"), "type": "tel", "autocomplete": "tel"},
    ]
    fields: list[dict[str, Any]] = [
        *({**each, "required": each["name"] != "phone"} for each in inputs),
        *({**each, "name": f"answers.{each['key']}"} for each in page.questions),
    ]
    for field in fields:
        field |= {"value": request.POST.get(field["name"], ""), "error": errors.get(field["name"])}
    return {
        "fields": fields,
        "max_answer_length": MAX_ANSWER_LENGTH,
        "period_label": format_period(*slot, zone),
        "day": slot.start_at.astimezone(zone).date(),
    }


def is_submitted(request: HttpRequest) -> bool:
    return "confirm" in request.POST


@accept_form
def render_booking_page(request: HttpRequest, page_id: UUID) -> HttpResponse:
    with open_booking_page(page_id) as page:
        if not is_open(page):
            return render_unavailable(request, page)
        zone = read_zone(request, page.timezone)
        if not is_submitted(request):
            return render_step(request, page, zone)
        data = request.POST.copy()
        data["startAt"], data["timeZone"] = request.GET.get("startAt", ""), zone.key
        try:
            booking = submit_booking(page, data, get_client_address(request))
        except APIException as error:
            return render_step(request, page, zone, error=error)
        return HttpResponseRedirect(booking.path, status=303)


def render_details(request: HttpRequest, booking: Booking, is_cancelling: bool) -> HttpResponse:
    meeting = booking.meeting
    context = {
        "title": meeting.title,
        "booking": booking,
        "meeting": meeting,
        "period_label": format_period(
            meeting.start_at, meeting.end_at, ZoneInfo(booking.time_zone)
        ),
        "join_url": get_join_url(meeting, get_video_server_url()),
        "is_changeable": bookings.is_changeable(meeting),
        "is_cancelling": is_cancelling,
    }
    return render_page(request, "scheduling/booking.html", context, booking.organization)


@require_safe
@never_cache
def render_booking(request: HttpRequest, token: str) -> HttpResponse:
    with open_booking(token) as booking:
        return render_details(request, booking, is_cancelling=False)


@accept_form
def render_reschedule_page(request: HttpRequest, token: str) -> HttpResponse:
    with open_booking(token) as booking:
        page, start_at = booking.page, read_start(request)
        if not bookings.is_changeable(booking.meeting):
            return HttpResponseRedirect(booking.path, status=303)
        if page is None or not is_open(page):
            return render_unavailable(request, booking)
        zone = read_zone(request, booking.time_zone)
        if not (start_at and is_submitted(request)):
            return render_step(request, page, zone, booking)
        try:
            bookings.limit_client_requests(get_client_address(request))
            bookings.reschedule_booking(booking, page, start_at, zone.key)
        except APIException as error:
            return render_step(request, page, zone, booking, error)
        return HttpResponseRedirect(booking.path, status=303)


@accept_form
def render_cancel_page(request: HttpRequest, token: str) -> HttpResponse:
    """Ask on GET, so that a mail scanner that follows the link cancels nothing."""
    with open_booking(token) as booking:
        if request.method != "POST":
            return render_details(request, booking, is_cancelling=True)
        with suppress(bookings.BookingClosed):
            bookings.cancel_booking(booking)
        return HttpResponseRedirect(booking.path, status=303)
