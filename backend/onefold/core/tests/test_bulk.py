import pytest

from onefold.contacts.models import Contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.bulk import copy_rows, update_columns


@pytest.mark.parametrize("row_count", [1, 2])
def test_copy_rows_stores_arrays_and_json(organization, row_count):
    copy_rows([Contact(tags=["vip"], custom_values={"size": 3}) for _ in range(row_count)])
    rows = Contact.objects.values_list("tags", "custom_values")
    assert list(rows) == [(["vip"], {"size": 3})] * row_count


def test_update_columns_writes_only_the_named_fields(organization):
    contact = ContactFactory(company="Acme")
    contact.company, contact.tags, contact.custom_values = "Bolt", ["vip"], {"size": 3}
    update_columns(contact, ["tags", "custom_values"])
    rows = Contact.objects.values_list("company", "tags", "custom_values")
    assert list(rows) == [("Acme", ["vip"], {"size": 3})]


def test_update_columns_writes_no_other_row(organization):
    contact, other_contact = ContactFactory.create_batch(2, company="Acme")
    contact.company = "Bolt"
    update_columns(contact, ["company"])
    assert Contact.objects.get(company="Acme") == other_contact


def test_update_columns_accepts_both_names_of_a_foreign_key(organization, owner):
    contact = ContactFactory()
    contact.owner_id = owner.user_id
    update_columns(contact, ["owner", "owner_id"])
    assert Contact.objects.get().owner_id == owner.user_id
