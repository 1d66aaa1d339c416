import re

import pytest

from onefold.core.models import Organization
from onefold.providers.tests.factories import ProviderFactory
from onefold.scheduling.models import Booking, Meeting
from onefold.scheduling.tests.factories import BookingPageFactory
from onefold.scheduling.tests.support import book_slot, create_meeting_at, get_time

FORM_VALUES = {"name": "Priya Raman", "email": "priya@example.com", "confirm": ""}


def submit_form(visitor, path, start="11:00", **values):
    url = f"{path}?startAt=2031-08-04T{start}Z"
    return visitor.post(url, FORM_VALUES | values, format="multipart", follow=True)


@pytest.fixture
def booking(visitor, page):
    book_slot(visitor, page)
    return Booking.objects.get()


def test_picker_shows_times_in_the_visitors_time_zone(visitor, page):
    html = visitor.get(f"/book/{page.id}?timeZone=Asia/Tokyo&date=2031-08-04").text
    assert 'startAt=2031-08-04T09:00Z">6:00\u202fPM<' in html


def test_picker_uses_the_visitors_language(visitor, page):
    assert "Agosto de 2031" in visitor.get(f"/book/{page.id}", HTTP_ACCEPT_LANGUAGE="es").text


@pytest.mark.parametrize(
    ("country", "expected"), [("US", "Su"), ("DE", "Mo"), ("EG", "Sa"), ("AC", "Mo")]
)
def test_week_starts_on_the_first_weekday_of_the_country(visitor, page, country, expected):
    Organization.objects.filter(id=page.organization_id).update(country=country)
    html = visitor.get(f"/book/{page.id}").text
    assert re.search(r'<th scope="col">(\w+)', html)[1] == expected


def test_date_and_time_are_joined_in_the_visitors_language(visitor, booking):
    html = visitor.get(booking.path, HTTP_ACCEPT_LANGUAGE="ja").text
    assert "2031年8月4日月曜日 11:00" in html


def test_picker_opens_on_the_first_month_with_a_free_slot(visitor, owner):
    page = BookingPageFactory(minimum_notice_min=29 * 24 * 60)
    assert "September 2031" in visitor.get(f"/book/{page.id}").text


@pytest.mark.parametrize(
    "query", ["date=9999-12-31", "date=0001-01-01", "date=x", "timeZone=../x", "startAt=x"]
)
def test_picker_ignores_an_invalid_parameter(visitor, page, query):
    assert visitor.get(f"/book/{page.id}?{query}").status_code == 200


def test_page_text_is_escaped(visitor, owner):
    page = BookingPageFactory(title="<b>Call</b>")
    assert "<b>" not in visitor.get(f"/book/{page.id}").text


def test_page_is_unavailable_while_the_subscription_is_inactive(visitor, organization, page):
    organization.subscription_status = "past_due"
    organization.save()
    assert "Booking unavailable" in visitor.get(f"/book/{page.id}").text


@pytest.mark.parametrize(
    ("address", "expected"), [("12 Quay Street", "12 Quay Street"), ("", "try again later")]
)
def test_unavailable_page_offers_the_address_or_a_retry(
    visitor, organization, owner, address, expected
):
    organization.address = address
    organization.save()
    page = BookingPageFactory(enabled=False)
    assert expected in visitor.get(f"/book/{page.id}").text


def test_unavailable_page_links_to_the_sending_mailbox(visitor, owner):
    ProviderFactory(kind="email", from_address="hello@acme.example")
    page = BookingPageFactory(enabled=False)
    assert 'href="mailto:hello@acme.example"' in visitor.get(f"/book/{page.id}").text


def test_form_books_the_slot_with_its_answers(visitor, owner):
    page = BookingPageFactory(questions=[{"key": "area", "label": "Area", "required": True}])
    response = submit_form(visitor, f"/book/{page.id}", **{"answers.area": "East"})
    assert "You are booked" in response.text
    assert Booking.objects.get().answers == [{"question": "Area", "answer": "East"}]


def test_form_shows_an_error_beside_its_field(visitor, page):
    html = submit_form(visitor, f"/book/{page.id}", email="priya").text
    assert 'id="email-error"' in html
    assert 'value="Priya Raman"' in html


def test_taken_slot_returns_to_the_picker_with_the_typed_values(visitor, page):
    create_meeting_at("11:00", "11:30")
    response = submit_form(visitor, f"/book/{page.id}")
    assert (response.status_code, "no longer available" in response.text) == (409, True)
    assert 'value="Priya Raman"' in response.text


def test_reschedule_may_overlap_the_bookings_own_slot(visitor, booking, mailoutbox):
    submit_form(visitor, f"{booking.path}/reschedule", "11:15")
    assert Meeting.objects.get().start_at == get_time("11:15")
    assert mailoutbox[-1].subject == "Updated: Buyer call"


def test_reschedule_refuses_a_taken_slot(visitor, booking):
    create_meeting_at("14:00", "15:00")
    assert submit_form(visitor, f"{booking.path}/reschedule", "14:00").status_code == 409


def test_reschedule_page_shows_the_current_time(visitor, booking):
    content = visitor.get(f"{booking.path}/reschedule").content.decode()
    assert "Currently: Monday, August 4, 2031, 11:00" in content


def test_cancellation_email_links_to_the_booking_page(visitor, booking, mailoutbox):
    visitor.post(f"{booking.path}/cancel")
    assert f"/book/{booking.page_id}" in mailoutbox[-1].body


def test_opening_the_cancel_link_cancels_nothing(visitor, booking):
    assert visitor.get(f"{booking.path}/cancel").status_code == 200
    assert Meeting.objects.get().status == "scheduled"


def test_started_meeting_cannot_be_cancelled(visitor, booking, time_machine):
    time_machine.move_to(get_time("11:05"))
    visitor.post(f"{booking.path}/cancel")
    assert Meeting.objects.get().status == "scheduled"


def test_unknown_booking_is_not_found(visitor):
    assert visitor.get("/bookings/unknown").status_code == 404
