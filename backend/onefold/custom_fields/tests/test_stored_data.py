"""Custom values in exports, restores and erasure."""

import csv

import pytest

from onefold.administration.organization_deletion import delete_organization
from onefold.contacts.models import Contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.models import Event, Organization
from onefold.core.tenancy import organization_scope
from onefold.custom_fields.models import CustomField
from onefold.exports.restore import restore_archive
from onefold.exports.tests.archives import export_entries, pack_entries

pytestmark = pytest.mark.usefixtures("fields", "owner")

VALUES = {
    "area": "=SUM(A1)",
    "bedrooms": -2.5,
    "budget": {"amount": "1200.00", "currency": "EUR"},
    "tier": "gold",
}


def test_csv_has_a_column_for_each_field():
    ContactFactory(custom_values=VALUES)
    lines = export_entries()["csv/contacts.csv"].decode("utf-8-sig").splitlines()
    (row,) = csv.DictReader(lines)
    cells = [row[name] for name in ("Area", "Bedrooms", "Budget", "Tier", "Approved", "Listing")]
    assert cells == ["'=SUM(A1)", "-2.5", "1200.00 EUR", "Gold", "false", ""]


def test_restore_keeps_definitions_and_values(organization, fields):
    ContactFactory(custom_values=VALUES)
    entries = export_entries()
    delete_organization(Organization.objects.get(id=organization.id))
    restore_archive(pack_entries(entries))
    with organization_scope(Organization.objects.get().id):
        assert Contact.objects.get().custom_values == VALUES
        assert CustomField.objects.get(key="tier").choices == fields["tier"].choices


def test_erasure_leaves_no_value(api):
    contact = ContactFactory()
    api.patch(f"/contacts/{contact.id}", {"customValues": {"area": "Secret Street"}})
    assert api.post(f"/contacts/{contact.id}/erase").status_code == 204
    assert not any(b"Secret Street" in content for content in export_entries().values())


def test_change_records_the_event_that_webhooks_deliver(api):
    api.patch(f"/contacts/{ContactFactory().id}", {"customValues": {"area": "Docks"}})
    assert Event.objects.get(type="contact.updated").data["fields"] == ["customValues"]
