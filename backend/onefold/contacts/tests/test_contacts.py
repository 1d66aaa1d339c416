import pytest

from onefold.contacts.services import find_contact
from onefold.contacts.tests.factories import ContactFactory
from tests.support import get_results


@pytest.mark.parametrize(
    ("body", "expected_name"),
    [
        ({"firstName": "Ana"}, "Ana"),
        ({"company": "Northwind"}, "Northwind"),
        ({"email": " Ana@Example.com ", "phone": None}, "ana@example.com"),
        ({"phone": "(202) 555-0117"}, "+12025550117"),
    ],
)
def test_any_one_identifying_field_is_enough(api, body, expected_name):
    assert api.post("/contacts", body).json()["displayName"] == expected_name


def test_contact_without_an_identifying_field_is_refused(api):
    assert api.post("/contacts", {"jobTitle": "Owner"}).status_code == 400


def test_update_cannot_remove_the_last_identifying_field(api):
    assert api.patch(f"/contacts/{ContactFactory().id}", {"firstName": ""}).status_code == 400


def test_owner_defaults_to_the_caller(api, owner):
    assert api.post("/contacts", {"firstName": "Ana"}).json()["ownerId"] == str(owner.user_id)


def test_national_number_follows_the_organizations_country(api, organization):
    organization.country = "FR"
    organization.save()
    assert api.post("/contacts", {"phone": "06 39 98 12 34"}).json()["phone"] == "+33639981234"


def test_invalid_phone_is_refused(api):
    assert list(api.post("/contacts", {"phone": "ask Ana"}).json()["fields"]) == ["phone"]


def test_first_additional_email_replaces_a_removed_one(api):
    contact = ContactFactory(email="a@example.com", additional_emails=["b@example.com"])
    row = api.patch(f"/contacts/{contact.id}", {"email": ""}).json()
    assert (row["email"], row["additionalEmails"]) == ("b@example.com", [])


def test_repeated_tags_are_kept_once(api):
    row = api.post("/contacts", {"firstName": "Ana", "tags": ["VIP", " vip ", ""]}).json()
    assert row["tags"] == ["VIP"]


def test_tag_filter_lists_only_contacts_with_the_tag(api):
    ContactFactory(first_name="Ana", tags=["buyer"])
    ContactFactory(tags=["seller"])
    assert get_results(api, "/contacts", {"tag": "buyer"}, "firstName") == ["Ana"]


def test_count_follows_filters(api):
    ContactFactory(tags=["buyer"])
    ContactFactory()
    assert api.get("/contacts/count", {"tag": "buyer"}).json() == {"count": 1}


def test_tag_list_omits_unused_tags(api):
    contact = ContactFactory(tags=["buyer"])
    api.patch(f"/contacts/{contact.id}", {"tags": ["seller"]})
    assert get_results(api, "/tags", field="name") == ["seller"]


def test_name_order_ignores_case_and_accents(api):
    for name in ("bea", "Zoe", "Álvaro"):
        ContactFactory(first_name=name)
    assert get_results(api, "/contacts", field="firstName") == ["Álvaro", "bea", "Zoe"]


def test_deleted_contact_is_hidden(api):
    url = f"/contacts/{ContactFactory().id}"
    api.delete(url)
    assert (api.get(url).status_code, get_results(api, "/contacts")) == (404, [])


def test_deleted_contact_can_be_restored(api):
    url = f"/contacts/{ContactFactory().id}"
    api.delete(url)
    api.post(f"{url}/restore")
    assert api.get(url).status_code == 200


def test_find_contact_prefers_email_to_phone(organization):
    ContactFactory(phone="+12025550117")
    expected = ContactFactory(email="a@example.com", additional_emails=["b@example.com"])
    assert find_contact("b@example.com", "+12025550117") == expected
