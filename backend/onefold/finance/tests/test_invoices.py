from datetime import date

import pytest

from onefold.contacts.services import update_contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.finance.erasure_rules import prepare_contact_erasure
from onefold.finance.tasks import mark_overdue_invoices
from onefold.finance.tests.factories import LINES, InvoiceFactory
from onefold.finance.tests.support import (
    count_events,
    get_fields,
    post_invoice,
    update_organization,
)
from tests.support import get_results, run_as_new_process

PAST_DATE = date(2020, 3, 31)


def test_new_invoice_takes_the_default_terms(api):
    api.patch("/finance/settings", {"defaultDueDays": 30, "defaultTerms": "Net 30"})
    invoice = post_invoice(api, issueDate="2027-01-01").json()
    assert (invoice["dueDate"], invoice["terms"]) == ("2027-01-31", "Net 30")


def test_new_invoice_takes_the_contacts_last_tax_id(api):
    previous = InvoiceFactory(client_tax_id="DE123")
    assert post_invoice(api, contactId=str(previous.contact_id)).json()["clientTaxId"] == "DE123"


@pytest.mark.parametrize(
    ("values", "field"),
    [
        ({"issueDate": "2027-01-11", "dueDate": "2027-01-04"}, "dueDate"),
        ({"issueDate": "9999-12-31"}, "issueDate"),
        ({"contactId": None}, "contactId"),
        ({"status": "overdue"}, "status"),
    ],
    ids=str,
)
def test_invalid_invoice_is_refused(api, values, field):
    assert list(post_invoice(api, **values).json()["fields"]) == [field]


def test_editing_a_draft_updates_its_total(api):
    lines = [*LINES, {"desc": "Travel", "unitPrice": "15"}]
    invoice = api.patch(f"/invoices/{InvoiceFactory().id}", {"lines": lines}).json()
    assert (invoice["total"], invoice["balance"]) == ("125.00", "125.00")


def test_invoice_cannot_be_deleted(api):
    assert api.delete(f"/invoices/{InvoiceFactory().id}").json()["code"] == "invoice_numbered"


@pytest.mark.parametrize("values", [{"lines": []}, {"currency": "EUR"}, {"terms": "x"}], ids=str)
def test_sent_invoice_is_frozen(api, values):
    response = api.patch(f"/invoices/{InvoiceFactory(status='sent').id}", values)
    assert (response.status_code, response.json()["code"]) == (409, "invoice_frozen")


def test_sent_invoice_accepts_its_own_lines(api):
    response = api.patch(f"/invoices/{InvoiceFactory(status='sent').id}", {"lines": LINES})
    assert response.status_code == 200


def test_sent_invoice_cannot_return_to_draft(api):
    response = api.patch(f"/invoices/{InvoiceFactory(status='sent').id}", {"status": "draft"})
    assert list(response.json()["fields"]) == ["status"]


@pytest.mark.parametrize(("status", "expected"), [("draft", "Eve"), ("sent", "Ana")])
def test_only_a_draft_follows_its_contacts_name(api, actor, status, expected):
    invoice = InvoiceFactory(contact__first_name="Ana", status=status)
    update_contact(actor, invoice.contact, {"first_name": "Eve"})
    assert get_fields(api, invoice, "contactName") == (expected,)


def test_issued_invoice_outlives_its_contact(api):
    invoice = InvoiceFactory(contact__first_name="Ana", status="paid")
    invoice.contact.delete()
    assert get_fields(api, invoice, "contactId", "contactName", "status") == (None, "Ana", "paid")


@pytest.mark.parametrize(("status", "expected"), [("draft", ""), ("sent", "DE123")])
def test_erasure_keeps_a_tax_id_only_on_an_issued_invoice(api, actor, status, expected):
    invoice = InvoiceFactory(status=status, client_tax_id="DE123")
    prepare_contact_erasure(actor, invoice.contact)
    assert get_fields(api, invoice, "clientTaxId") == (expected,)


def test_void_and_duplicate_replaces_an_invoice(api):
    invoice = InvoiceFactory(status="sent", repeat_interval="monthly")
    duplicate = api.post(f"/invoices/{invoice.id}/duplicate", {"voidOriginal": True}).json()
    assert get_fields(api, invoice, "status", "balance", "nextRepeatDate") == ("void", "0.00", None)
    values = (duplicate["status"], duplicate["total"], duplicate["repeatInterval"])
    assert values == ("draft", "110.00", "monthly")


def test_paid_invoice_cannot_be_voided(api):
    response = api.patch(f"/invoices/{InvoiceFactory(status='paid').id}", {"status": "void"})
    assert response.json()["code"] == "invoice_has_payments"


@pytest.mark.parametrize(
    ("instant", "expected"), [("2027-04-01T03:59Z", "sent"), ("2027-04-01T04:00Z", "overdue")]
)
def test_overdue_starts_at_the_organizations_midnight(
    organization, time_machine, instant, expected
):
    update_organization(organization, time_zone="America/New_York")
    time_machine.move_to("2027-03-01T12:00Z")
    invoice = InvoiceFactory(status="sent", due_date=date(2027, 3, 31))
    time_machine.move_to(instant)
    with run_as_new_process():
        mark_overdue_invoices()
    invoice.refresh_from_db()
    assert invoice.status == expected


def test_overdue_event_is_recorded_once(organization):
    InvoiceFactory(status="sent", due_date=PAST_DATE)
    with run_as_new_process():
        mark_overdue_invoices()
    assert count_events("invoice.overdue") == 1


def test_later_due_date_ends_overdue(api):
    invoice = InvoiceFactory(status="sent", due_date=PAST_DATE)
    response = api.patch(f"/invoices/{invoice.id}", {"dueDate": "2199-01-01"})
    assert response.json()["status"] == "sent"


def test_home_shows_overdue_invoices(api):
    overdue = InvoiceFactory(status="sent", due_date=PAST_DATE)
    InvoiceFactory(due_date=PAST_DATE)
    InvoiceFactory(status="sent")
    home = api.get("/home").json()
    numbers = [row["number"] for row in home["overdueInvoices"]]
    assert (numbers, home["overdueInvoiceCount"]) == ([overdue.number], 1)


@pytest.mark.parametrize("status", ["draft", "sent"])
def test_search_ignores_accents_in_the_clients_name(api, status):
    invoice = InvoiceFactory(contact=ContactFactory(first_name="Álvaro"), status=status)
    InvoiceFactory()
    assert get_results(api, "/invoices", {"search": "alvaro"}, "number") == [invoice.number]
