from contextlib import AbstractContextManager
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.public_records import open_public_record
from onefold.core.rate_limits import get_client_address
from onefold.core.views import PublicView
from onefold.scheduling import bookings, page_serializers
from onefold.scheduling.models import Booking, BookingPage
from onefold.scheduling.slots import Period, list_slots

DEFAULT_WINDOW = timedelta(days=31)


def open_booking_page(page_id: UUID) -> AbstractContextManager[BookingPage]:
    return open_public_record(BookingPage, "owner", id=page_id)


def submit_booking(page: BookingPage, data: object, client_address: str) -> Booking:
    bookings.limit_client_requests(client_address)
    bookings.check_page_is_open(page)
    context = {"page": page, "actor": bookings.get_visitor_actor(page)}
    serializer = page_serializers.BookingInputSerializer(data=data, context=context)
    with timezone.override(page.timezone):
        serializer.is_valid(raise_exception=True)
    return bookings.create_booking(page, serializer.validated_data)


class SlotsView(PublicView):
    @extend_schema(
        parameters=[page_serializers.SlotQuerySerializer],
        responses=page_serializers.SlotListSerializer,
    )
    def get(self, request: Request, id: UUID) -> Response:
        """List the free slots that start from `from` (now) and before `to` (31 days later)."""
        with open_booking_page(id) as page:
            bookings.check_page_is_open(page)
            query = self.validate_query(page_serializers.SlotQuerySerializer)
            start_at = query.get("from") or timezone.now()
            slots = list_slots(page, Period(start_at, query.get("to") or start_at + DEFAULT_WINDOW))
        results = [{"startAt": start_at, "endAt": end_at} for start_at, end_at in slots]
        return Response({"results": results, "nextCursor": None})


class BookingsView(PublicView):
    @extend_schema(
        request=page_serializers.BookingInputSerializer,
        responses={201: page_serializers.BookingConfirmationSerializer},
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Book a slot. A time that is not a free slot answers 409 slot_taken."""
        with open_booking_page(id) as page:
            booking = submit_booking(page, request.data, get_client_address(request))
        confirmation = {
            "id": booking.meeting.id,
            "startAt": booking.meeting.start_at,
            "endAt": booking.meeting.end_at,
            "manageUrl": settings.PUBLIC_URL + booking.path,
        }
        return Response(confirmation, status.HTTP_201_CREATED)
