from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from django.db import IntegrityError, connection

from onefold.contacts.models import Contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.notifications.models import Notification
from onefold.scheduling import bookings
from onefold.scheduling.models import Booking, Meeting
from onefold.scheduling.slots import Period
from onefold.scheduling.tasks import enqueue_due_calendar_work
from onefold.scheduling.tests.factories import BookingPageFactory
from onefold.scheduling.tests.support import book_slot, create_meeting_at, get_time, list_starts
from tests.support import ApiClient, run_as_new_process


def test_booking_creates_the_contact_and_the_meeting(api, visitor, page):
    meeting = api.get(f"/meetings/{book_slot(visitor, page).json()['id']}").json()
    assert (meeting["title"], meeting["attendeeNames"]) == ("Buyer call", ["Priya Raman"])
    assert (meeting["hostId"], meeting["isBookedOnline"]) == (str(page.owner_id), True)


def test_booking_leaves_an_existing_contact_as_it_is(visitor, page):
    ContactFactory(first_name="P.", email="priya@example.com", email_subscribed=False)
    book_slot(visitor, page, email="PRIYA@example.com")
    assert Contact.objects.values_list("first_name", "email_subscribed").get() == ("P.", False)


def test_confirmation_goes_to_the_booker_who_shares_a_contacts_phone(visitor, page, mailoutbox):
    ContactFactory(email="ana@example.com", phone="+12025550117")
    book_slot(visitor, page, phone="202 555 0117")
    assert mailoutbox[0].to == ["priya@example.com"]


def test_confirmation_has_reschedule_and_cancel_links(visitor, page, mailoutbox):
    url = book_slot(visitor, page).json()["manageUrl"]
    assert f"{url}/reschedule" in mailoutbox[0].body
    assert f"{url}/cancel" in mailoutbox[0].body


def test_confirmation_uses_the_visitors_language_and_time_zone(visitor, page, mailoutbox):
    visitor.credentials(HTTP_ACCEPT_LANGUAGE="es")
    book_slot(visitor, page, timeZone="Europe/Madrid")
    assert "Lunes, 4 de agosto de 2031, 13:00 – 13:30 (Europe/Madrid)" in mailoutbox[0].body


def test_booking_notifies_the_host(visitor, page):
    book_slot(visitor, page)
    notification = Notification.objects.get(kind="booking", recipient=page.owner_id)
    assert notification.title == "Priya Raman booked “Buyer call”"


@pytest.mark.parametrize("start", ["10:30", "09:30", "11:05", "08:00", "16:45"])
def test_time_that_is_not_a_free_slot_is_refused(visitor, page, start):
    create_meeting_at("10:00", "10:30")
    response = book_slot(visitor, page, start)
    assert (response.status_code, response.json()["code"]) == (409, "slot_taken")


def test_booking_blocks_the_hosts_other_pages(visitor, page):
    book_slot(visitor, page)
    assert book_slot(visitor, BookingPageFactory()).status_code == 409


def test_database_refuses_a_double_booking_that_the_check_missed(visitor, page, monkeypatch):
    book_slot(visitor, page)
    monkeypatch.setattr(
        bookings, "find_slot", lambda *_: Period(*map(get_time, ["11:15", "11:45"]))
    )
    with pytest.raises(IntegrityError, match="booking_no_overlap"):
        book_slot(visitor, BookingPageFactory())


@pytest.mark.django_db(transaction=True)
def test_20_simultaneous_requests_book_one_slot_once(page):
    pages, barrier = [page, BookingPageFactory()], Barrier(20, timeout=60)

    def send_request(index):
        barrier.wait()
        try:
            return book_slot(
                ApiClient(), pages[index % 2], email=f"{index}@example.com"
            ).status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(20) as executor:
        assert Counter(executor.map(send_request, range(20))) == {201: 1, 409: 19}
    assert Meeting.objects.count() == 1


def test_slot_is_free_again_after_staff_move_the_meeting(api, visitor, page):
    meeting_id = book_slot(visitor, page).json()["id"]
    api.patch(f"/meetings/{meeting_id}", {"startAt": get_time("15:00"), "endAt": get_time("16:00")})
    assert book_slot(visitor, page).status_code == 201


def test_required_question_needs_an_answer(visitor, owner):
    page = BookingPageFactory(questions=[{"key": "budget", "label": "Budget", "required": True}])
    assert list(book_slot(visitor, page).json()["fields"]) == ["answers.budget"]


def test_meeting_shows_the_answers(api, visitor):
    page = BookingPageFactory(questions=[{"key": "budget", "label": "Budget", "required": True}])
    meeting_id = book_slot(visitor, page, answers={"budget": "500k"}).json()["id"]
    answers = api.get(f"/meetings/{meeting_id}").json()["answers"]
    assert answers == [{"question": "Budget", "answer": "500k"}]


def test_filled_honeypot_books_nothing(visitor, page):
    assert book_slot(visitor, page, website="https://example.com").status_code == 400
    assert not Meeting.objects.exists()


def test_client_address_is_rate_limited(visitor, page, monkeypatch):
    monkeypatch.setattr(bookings, "REQUESTS_PER_CLIENT", 1)
    book_slot(visitor, page, email="not an address")
    assert book_slot(visitor, page).status_code == 429


def test_email_address_is_rate_limited(visitor, page, monkeypatch):
    monkeypatch.setattr(bookings, "BOOKINGS_PER_EMAIL", 1)
    book_slot(visitor, page)
    assert book_slot(visitor, page, "14:00").status_code == 429


def test_inactive_subscription_refuses_a_booking(visitor, organization, page):
    organization.subscription_status = "inactive"
    organization.save()
    assert book_slot(visitor, page).json()["code"] == "subscription_inactive"


def test_disabled_page_refuses_a_booking(visitor, owner):
    assert book_slot(visitor, BookingPageFactory(enabled=False)).status_code == 404


def list_reminder_counts(time_machine, mailoutbox, times):
    counts = []
    for time in times:
        time_machine.move_to(time)
        mailoutbox.clear()
        with run_as_new_process():
            enqueue_due_calendar_work()
        counts.append(sum(email.subject == "Reminder: Buyer call" for email in mailoutbox))
    return counts


def test_reminders_go_once_a_day_and_once_an_hour_before(visitor, page, time_machine, mailoutbox):
    book_slot(visitor, page)
    day_before = [get_time(time, "2031-08-03") for time in ("10:59", "11:00", "11:01")]
    times = [*day_before, get_time("10:00"), get_time("10:01")]
    assert list_reminder_counts(time_machine, mailoutbox, times) == [0, 1, 0, 1, 0]


def test_cancelled_booking_gets_no_reminder(visitor, page, time_machine, mailoutbox):
    book_slot(visitor, page)
    visitor.post(f"{Booking.objects.get().path}/cancel")
    assert list_reminder_counts(time_machine, mailoutbox, [get_time("10:00")]) == [0]


def test_cancelling_frees_the_slot(visitor, page):
    book_slot(visitor, page)
    visitor.post(f"{Booking.objects.get().path}/cancel")
    assert "11:00" in list_starts(visitor, page)
    assert book_slot(visitor, page).status_code == 201
