from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from django.db import connection

from onefold.contacts.tests.factories import ContactFactory
from onefold.core.tenancy import organization_scope
from onefold.finance.tests.factories import LINES, InvoiceFactory
from onefold.finance.tests.support import post_invoice, update_organization
from tests.support import sign_in


@pytest.fixture(autouse=True)
def set_date(time_machine):
    time_machine.move_to("2027-06-01T12:00Z")


@pytest.mark.django_db(transaction=True)
def test_50_concurrent_creates_get_50_consecutive_numbers(owner):
    body = {"contactId": str(ContactFactory().id), "lines": LINES}

    def create_invoice(client):
        try:
            return client.post("/invoices", body).json()["number"]
        finally:
            connection.close()

    with ThreadPoolExecutor(50) as executor:
        numbers = executor.map(create_invoice, [sign_in(owner) for _ in range(50)])
    assert sorted(numbers) == [f"INV-2027-{sequence:04d}" for sequence in range(1, 51)]


def test_first_invoice_of_a_new_year_is_0001(api, time_machine):
    api.patch("/finance/settings", {"startingNumber": 500})
    InvoiceFactory()
    time_machine.move_to("2028-01-01T12:00Z")
    assert InvoiceFactory().number == "INV-2028-0001"


def test_year_is_that_of_the_organizations_time_zone(organization, time_machine):
    update_organization(organization, time_zone="America/New_York")
    time_machine.move_to("2028-01-01T03:00Z")
    assert InvoiceFactory().number == "INV-2027-0001"


def test_numbers_grow_past_9999(api):
    api.patch("/finance/settings", {"startingNumber": 9999})
    numbers = [InvoiceFactory().number for _ in range(3)]
    assert numbers == ["INV-2027-9999", "INV-2027-10000", "INV-2027-10001"]


def test_starting_number_is_fixed_after_the_first_invoice(api):
    InvoiceFactory()
    response = api.patch("/finance/settings", {"startingNumber": 500})
    assert list(response.json()["fields"]) == ["startingNumber"]


def test_each_organization_has_its_own_numbers(organization, other_organization):
    InvoiceFactory()
    with organization_scope(other_organization.id):
        assert InvoiceFactory().number == "INV-2027-0001"


def test_refused_create_leaves_no_gap(api):
    assert post_invoice(api, lines=[], status="sent").status_code == 400
    assert post_invoice(api).json()["number"] == "INV-2027-0001"


def test_replayed_create_takes_no_second_number(api):
    client_id = str(uuid4())
    for _ in range(2):
        post_invoice(api, id=client_id)
    assert InvoiceFactory().number == "INV-2027-0002"
