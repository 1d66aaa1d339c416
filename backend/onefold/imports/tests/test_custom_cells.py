import pytest

from onefold.contacts.models import Contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.custom_fields.tests.factories import CustomFieldFactory, create_field_of_each_type
from onefold.exports.tests.archives import export_entries
from onefold.imports.tests.support import import_file, upload_file

VALUES = {
    "area": "Docks",
    "bedrooms": 2.5,
    "budget": {"amount": "1200.00", "currency": "EUR"},
    "move_date": "2027-03-14",
    "tier": "gold",
    "approved": True,
    "listing": "https://example.com/a",
}


@pytest.fixture(autouse=True)
def fields(organization):
    return create_field_of_each_type()


def test_columns_are_mapped_by_their_headers(api):
    header = "Name;AREA;Bedrooms;Budget;move_date;Tier;Approved;Listing\n"
    import_file(api, header + "Ana;Docks;2,5;1.200,00 €;14/03/2027;gold;Sí;example.com/a")
    assert Contact.objects.get().custom_values == VALUES


def test_exported_list_imports_with_the_same_values(api):
    CustomFieldFactory(key="source")
    ContactFactory(custom_values=VALUES | {"source": "Fair"}, source="manual")
    content = export_entries()["csv/contacts.csv"]
    Contact.objects.all().delete()
    import_file(api, content)
    contact = Contact.objects.get()
    assert (contact.custom_values, contact.source) == (VALUES | {"source": "Fair"}, "manual")


def test_custom_field_does_not_take_an_opt_out_column(api):
    CustomFieldFactory(key="unsubscribed")
    mapping = upload_file(api, "Name,Unsubscribed\nAna,yes").json()["mapping"]
    assert mapping["Unsubscribed"] == "emailUnsubscribed"


def test_blank_cell_keeps_a_value_and_no_clears_a_checkbox(api):
    ContactFactory(email="ana@example.com", custom_values={"area": "Docks", "approved": True})
    import_file(api, "Email,Area,Approved\nana@example.com,,no")
    assert Contact.objects.get().custom_values == {"area": "Docks"}


def test_bad_cell_names_its_column(api):
    (error,) = import_file(api, "Name,Tier\nAna,Bronze\nBen,Gold")["errors"]
    assert error["message"].startswith("Tier: “Bronze” is not one of the choices.")


def test_mapping_rejects_an_unknown_field(api):
    draft = upload_file(api, "Name,Colour\nAna,Red").json()
    path = f"/contact-imports/{draft['id']}/start"
    response = api.post(path, {"mapping": {"Colour": "custom.colour"}})
    assert list(response.json()["fields"]) == ["mapping.Colour"]
