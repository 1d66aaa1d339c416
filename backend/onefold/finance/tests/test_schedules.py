from datetime import date

import pytest

from onefold.finance import tasks
from onefold.finance.invoices import update_invoice
from onefold.finance.models import Invoice
from onefold.finance.sending import send_document
from onefold.finance.tests.factories import InvoiceFactory, PaymentFactory
from onefold.finance.tests.support import update_organization
from onefold.inbox.models import Message
from onefold.notifications.models import Notification
from tests.support import run_as_new_process


@pytest.fixture
def run_tasks_at(time_machine):
    time_machine.move_to("2027-01-31T12:00Z")

    def run_tasks(instant):
        time_machine.move_to(instant)
        with run_as_new_process():
            tasks.mark_overdue_invoices()
            tasks.send_invoice_reminders()
            tasks.create_recurring_invoices()

    return run_tasks


@pytest.fixture
def send_invoice(actor, sms_standin, run_tasks_at):
    def create_and_send(**values):
        defaults = {"due_date": date(2027, 3, 31), "owner_id": actor.user_id}
        invoice = InvoiceFactory(contact__phone="+12025550117", **defaults | values)
        send_document(actor, invoice, "sms")
        return invoice

    return create_and_send


def list_later_messages():
    return list(Message.objects.order_by("created_at").values_list("body", flat=True))[1:]


def list_issue_dates():
    return [str(invoice.issue_date) for invoice in Invoice.objects.order_by("year", "sequence")]


@pytest.mark.parametrize("time_zone", ["America/Los_Angeles", "Pacific/Auckland"])
def test_reminder_names_the_due_date(organization, send_invoice, run_tasks_at, time_zone):
    update_organization(organization, time_zone=time_zone)
    send_invoice()
    run_tasks_at("2027-04-01T22:00Z")
    [body] = list_later_messages()
    assert "was due on March 31, 2027" in body


def test_each_reminder_day_sends_one_message(send_invoice, run_tasks_at):
    send_invoice()
    counts = []
    for day in ("03-31", "04-01", "04-01", "04-06", "04-07", "04-14", "05-30"):
        run_tasks_at(f"2027-{day}T12:00Z")
        counts.append(len(list_later_messages()))
    assert counts == [0, 1, 1, 1, 2, 3, 3]


def test_reminder_can_come_before_the_due_date(api, send_invoice, run_tasks_at):
    api.patch("/finance/settings", {"reminderDays": [-3]})
    send_invoice()
    run_tasks_at("2027-03-28T12:00Z")
    assert "is due on March 31" in list_later_messages()[0]


def test_no_reminder_goes_out_at_night(send_invoice, run_tasks_at):
    send_invoice()
    run_tasks_at("2027-04-01T03:00Z")
    assert list_later_messages() == []


def test_paid_invoice_gets_no_reminder(send_invoice, run_tasks_at):
    PaymentFactory(invoice=send_invoice())
    run_tasks_at("2027-04-01T12:00Z")
    assert list_later_messages() == []


def test_reminders_can_be_turned_off(send_invoice, run_tasks_at):
    send_invoice(sends_reminders=False)
    run_tasks_at("2027-04-01T12:00Z")
    assert list_later_messages() == []


def test_failed_reminder_notifies_the_owner_once(sms_standin, send_invoice, run_tasks_at):
    send_invoice()
    sms_standin.provider.delete()
    for hour in (12, 13):
        run_tasks_at(f"2027-04-01T{hour}:00Z")
    assert Notification.objects.filter(kind="payment").count() == 1


def test_reminders_wait_for_an_active_subscription(organization, send_invoice, run_tasks_at):
    send_invoice()
    counts = []
    for status in ("inactive", "active"):
        update_organization(organization, subscription_status=status)
        run_tasks_at("2027-04-20T12:00Z")
        counts.append(len(list_later_messages()))
    assert counts == [0, 1]


def test_monthly_repeat_from_january_31_stays_at_the_months_end(organization, run_tasks_at):
    InvoiceFactory(status="sent", repeat_interval="monthly")
    for day in ("02-27", "02-28", "02-28", "03-28", "03-31", "04-30"):
        run_tasks_at(f"2027-{day}T12:00Z")
    assert list_issue_dates() == ["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"]


def test_repeat_ends_after_its_last_date(organization, run_tasks_at):
    InvoiceFactory(status="sent", repeat_interval="weekly", repeat_until=date(2027, 2, 7))
    for day in ("02-07", "02-14"):
        run_tasks_at(f"2027-{day}T12:00Z")
    assert list_issue_dates() == ["2027-01-31", "2027-02-07"]


def test_draft_does_not_repeat(organization, run_tasks_at):
    InvoiceFactory(repeat_interval="weekly")
    run_tasks_at("2027-02-07T12:00Z")
    assert Invoice.objects.count() == 1


@pytest.mark.parametrize(("sends_repeats", "expected"), [(True, "sent"), (False, "draft")])
def test_repeat_is_sent_only_if_asked(send_invoice, run_tasks_at, sends_repeats, expected):
    send_invoice(repeat_interval="monthly", sends_repeats=sends_repeats)
    run_tasks_at("2027-02-28T12:00Z")
    assert Invoice.objects.get(sequence=2).status == expected


def test_repeats_wait_for_an_active_subscription(organization, run_tasks_at):
    InvoiceFactory(status="sent", repeat_interval="monthly")
    counts = []
    for status in ("past_due", "active"):
        update_organization(organization, subscription_status=status)
        run_tasks_at("2027-03-05T12:00Z")
        counts.append(Invoice.objects.count())
    assert counts == [1, 2]


def test_new_end_date_keeps_the_repeat_that_is_due(actor, run_tasks_at, time_machine):
    invoice = InvoiceFactory(status="sent", repeat_interval="weekly")
    time_machine.move_to("2027-02-07T08:00Z")
    update_invoice(actor, invoice, {"repeat_until": date(2027, 12, 31)})
    run_tasks_at("2027-02-07T12:00Z")
    assert list_issue_dates() == ["2027-01-31", "2027-02-07"]
