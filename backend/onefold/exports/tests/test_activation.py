"""A restored organization sends nothing until it is activated, and then nothing overdue."""

from datetime import date, timedelta

import pytest
from django.core.management import call_command
from django.utils import timezone

from onefold.administration.organization_deletion import delete_organization
from onefold.campaigns.models import Campaign
from onefold.campaigns.tests.factories import CampaignFactory
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.models import Organization
from onefold.exports.restore import restore_archive
from onefold.exports.tests.archives import export_entries, pack_entries
from onefold.finance import tasks as finance_tasks
from onefold.finance.models import Invoice
from onefold.finance.tests.factories import InvoiceFactory
from onefold.notifications.models import Notification
from onefold.scheduling.models import Booking
from onefold.scheduling.tasks import enqueue_due_calendar_work
from onefold.scheduling.tests.factories import BookingPageFactory, MeetingFactory
from onefold.workflows.models import WorkflowRun
from onefold.workflows.tasks import sweep_timed_triggers
from onefold.workflows.tests.support import enable_workflow
from tests.support import run_as_new_process


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to("2031-03-10T12:00Z")


def move_organization():
    archive = pack_entries(export_entries())
    delete_organization(Organization.objects.get())
    restore_archive(archive)


def set_status(status):
    call_command(
        "set_subscription_status", organization=Organization.objects.get().id, status=status
    )


def run_scheduled_work():
    with run_as_new_process():
        enqueue_due_calendar_work()
        finance_tasks.send_invoice_reminders()
        finance_tasks.create_recurring_invoices()
        sweep_timed_triggers()


def create_due_booking():
    meeting = MeetingFactory(start_at=timezone.now() + timedelta(hours=23))
    contact = ContactFactory(email="ana@example.com")
    meeting.attendees.create(contact=contact)
    Booking.objects.create(
        meeting=meeting,
        reserved_host_id=meeting.host_id,
        time_zone="UTC",
        page=BookingPageFactory(),
        contact=contact,
        reminder_due_at=timezone.now(),
    )


def create_sent_invoice(owner, **columns):
    invoice = InvoiceFactory(status="sent", owner_id=owner.user_id)
    columns = {"sent_channel": "email", "last_message_date": date(2031, 2, 1), **columns}
    Invoice.objects.filter(id=invoice.id).update(issue_date=date(2031, 2, 9), **columns)


def test_restored_organization_sends_no_booking_reminder(owner, mailoutbox):
    create_due_booking()
    move_organization()
    run_scheduled_work()
    assert (Organization.objects.get().is_active, mailoutbox) == (False, [])


@pytest.mark.parametrize(("hour_count", "email_count"), [(0, 0), (22.5, 1)])
def test_activation_skips_only_the_overdue_reminder(
    owner, mailoutbox, time_machine, hour_count, email_count
):
    create_due_booking()
    move_organization()
    set_status("active")
    time_machine.shift(timedelta(hours=hour_count))
    run_scheduled_work()
    assert len(mailoutbox) == email_count


def test_activation_returns_a_campaign_that_fell_due_since_the_restore_to_draft(
    owner, time_machine
):
    CampaignFactory(status="scheduled", scheduled_at=timezone.now() + timedelta(days=1))
    move_organization()
    time_machine.shift(timedelta(days=2))
    set_status("active")
    assert Campaign.objects.get().status == "draft"


def test_activation_makes_an_overdue_repeat_a_draft(owner):
    create_sent_invoice(owner, repeat_interval="monthly", next_repeat_date=date(2031, 3, 9))
    move_organization()
    set_status("active")
    run_scheduled_work()
    assert sorted(invoice.status for invoice in Invoice.objects.all()) == ["draft", "sent"]
    assert "ready to send" in Notification.objects.get().title


def test_activation_skips_an_overdue_invoice_reminder(owner):
    create_sent_invoice(owner, due_date=date(2031, 3, 9))
    move_organization()
    set_status("active")
    run_scheduled_work()
    # Without a provider, an attempt would notify the invoice's owner.
    assert not Notification.objects.exists()


def test_activation_skips_a_workflows_missed_schedule(api, time_machine):
    step = {"type": "create_task", "params": {"title": "Plan the day"}}
    enable_workflow(api, "schedule", step, frequency="daily", time="13:00")
    move_organization()
    time_machine.shift(timedelta(hours=2))
    set_status("active")
    run_scheduled_work()
    assert not WorkflowRun.objects.exists()


def test_later_reactivation_skips_nothing(owner, mailoutbox):
    move_organization()
    set_status("active")
    set_status("past_due")
    create_due_booking()
    set_status("active")
    run_scheduled_work()
    assert len(mailoutbox) == 1


def test_command_skips_the_overdue_work_of_a_restored_backup(owner, mailoutbox):
    create_due_booking()
    call_command("skip_overdue_work")
    run_scheduled_work()
    assert mailoutbox == []
