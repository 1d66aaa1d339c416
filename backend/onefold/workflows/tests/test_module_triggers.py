"""Each trigger that waits for another module's event, fired through that module's services."""

from dataclasses import replace
from datetime import timedelta

import pytest
import time_machine
from django.test import TestCase
from django.utils import timezone

from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import Role
from onefold.courses.progress import complete_lessons
from onefold.courses.tests.factories import EnrollmentFactory, LessonFactory
from onefold.deals.services import create_deal, update_deal
from onefold.finance.tasks import mark_overdue_invoices
from onefold.finance.tests.factories import InvoiceFactory, ProposalFactory
from onefold.portal.contracts import sign_contract
from onefold.portal.tests.factories import ContractFactory
from onefold.scheduling.bookings import cancel_booking
from onefold.scheduling.meetings import add_attendees
from onefold.scheduling.models import Booking
from onefold.scheduling.recordings import update_meeting_transcript
from onefold.scheduling.tests.factories import BookingPageFactory, RecordingFactory
from onefold.tasks.models import Task
from onefold.tasks.services import update_task
from onefold.tasks.tests.factories import TaskFactory
from onefold.workflows.tests.support import CREATE_TASK, enable_workflow
from tests.support import ApiClient, create_member


def add_deal(actor, contact):
    return create_deal(actor, {"title": "Loft", "contact": contact})


def lose_deal(actor, contact):
    update_deal(actor, add_deal(actor, contact), {"status": "lost"})


def complete_task(actor, contact):
    update_task(actor, TaskFactory(contact=contact), {"done": True})


def book_meeting(actor, contact):
    start_at = timezone.now().replace(hour=10, minute=0, second=0, microsecond=0)
    start_at += timedelta(days=7 - start_at.weekday())
    page = BookingPageFactory()
    body = {"startAt": start_at.isoformat(), "name": "Ana", "email": contact.email}
    ApiClient().post(f"/public/booking-pages/{page.id}/bookings", body)


def cancel_meeting(actor, contact):
    book_meeting(actor, contact)
    cancel_booking(Booking.objects.get())


def finish_transcript(actor, contact):
    meeting = RecordingFactory(transcript_status="ready").meeting
    add_attendees(meeting, [contact])
    update_meeting_transcript(actor, meeting.id)


def send_invoice(actor, contact):
    InvoiceFactory(contact=contact, status="sent")


def pass_due_date(actor, contact):
    send_invoice(actor, contact)
    with time_machine.travel(timezone.now() + timedelta(days=90)):
        mark_overdue_invoices()


def accept_proposal(actor, contact):
    ProposalFactory(contact=contact, status="accepted")


def sign_as_client(actor, contact):
    client = create_member(Role.CLIENT, contact=contact)
    signer = replace(actor, user_id=client.user_id, role=Role.CLIENT, contact_id=contact.id)
    sign_contract(signer, ContractFactory(contact=contact), "Ana", "127.0.0.1")


def complete_course(actor, contact):
    lesson = LessonFactory()
    complete_lessons(actor, EnrollmentFactory(course=lesson.course, contact=contact), [lesson.id])


CAUSES = {
    "deal.created": add_deal,
    "deal.lost": lose_deal,
    "task.completed": complete_task,
    "meeting.booked": book_meeting,
    "meeting.cancelled": cancel_meeting,
    "meeting.transcribed": finish_transcript,
    "invoice.sent": send_invoice,
    "invoice.overdue": pass_due_date,
    "proposal.accepted": accept_proposal,
    "contract.signed": sign_as_client,
    "enrollment.completed": complete_course,
}


@pytest.mark.parametrize("trigger_type", CAUSES)
def test_trigger_runs_once_for_the_contact(api, actor, trigger_type):
    enable_workflow(api, trigger_type, CREATE_TASK)
    actor.organization.refresh_from_db()
    with TestCase.captureOnCommitCallbacks(execute=True):
        CAUSES[trigger_type](actor, ContactFactory(first_name="Ana", email="ana@example.com"))
    assert Task.objects.filter(title="Call Ana").count() == 1
