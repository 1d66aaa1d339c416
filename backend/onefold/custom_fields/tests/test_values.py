import pytest

from onefold.contacts.tests.factories import ContactFactory
from onefold.custom_fields.tests.factories import CustomFieldFactory

pytestmark = pytest.mark.usefixtures("fields")


def patch_values(api, contact, changes, base_values=None):
    body = {"customValues": changes}
    if base_values is not None:
        body["baseValues"] = {"customValues": base_values}
    return api.patch(f"/contacts/{contact.id}", body)


@pytest.mark.parametrize(
    ("key", "value", "expected"),
    [
        ("area", " Docks ", "Docks"),
        ("bedrooms", "2.50", 2.5),
        ("bedrooms", 0, 0),
        ("budget", {"amount": "1200.5", "currency": "jpy"}, {"amount": "1201", "currency": "JPY"}),
        ("budget", 99, {"amount": "99.00", "currency": "USD"}),
        ("move_date", "2027-03-04", "2027-03-04"),
        ("tier", "gold", "gold"),
        ("approved", True, True),
        ("listing", "example.com/a", "https://example.com/a"),
    ],
)
def test_value_is_stored_in_its_canonical_form(api, key, value, expected):
    response = api.post("/contacts", {"firstName": "Ana", "customValues": {key: value}})
    assert response.json()["customValues"] == {key: expected}


@pytest.mark.parametrize(
    ("key", "value"),
    [
        ("area", "x" * 2001),
        ("area", ["Docks"]),
        ("bedrooms", "NaN"),
        ("bedrooms", "1e40"),
        ("budget", {"amount": "1", "currency": "ZZZ"}),
        ("budget", {"currency": "EUR"}),
        ("move_date", "2027-02-30"),
        ("tier", "platinum"),
        ("approved", "maybe"),
        ("listing", "javascript:alert(1)"),
        ("unknown", "x"),
    ],
)
def test_invalid_value_is_reported_under_its_key(api, key, value):
    response = patch_values(api, ContactFactory(), {key: value})
    assert list(response.json()["fields"]) == [f"customValues.{key}"]


def test_patch_changes_only_the_sent_keys(api):
    contact = ContactFactory(custom_values={"area": "Docks", "bedrooms": 2, "approved": True})
    response = patch_values(api, contact, {"bedrooms": None, "tier": "gold", "approved": False})
    assert response.json()["customValues"] == {"area": "Docks", "tier": "gold"}


def test_edits_of_different_keys_do_not_conflict(api):
    contact = ContactFactory(custom_values={"area": "Theirs"})
    response = patch_values(api, contact, {"bedrooms": 3}, {"bedrooms": None})
    assert response.json()["customValues"] == {"area": "Theirs", "bedrooms": 3}


def test_conflict_names_only_the_conflicting_key(api):
    contact = ContactFactory(custom_values={"area": "Theirs", "bedrooms": 2})
    response = patch_values(api, contact, {"area": "Mine", "bedrooms": 3}, {"bedrooms": "2.0"})
    assert response.json()["currentValues"] == {"customValues": {"area": "Theirs"}}


def test_edit_of_a_deleted_field_still_saves_the_others(api, fields):
    contact = ContactFactory(custom_values={"area": "Docks"})
    api.delete(f"/custom-fields/{fields['area'].id}")
    response = patch_values(api, contact, {"area": "Mine", "bedrooms": 3}, {"area": "Docks"})
    assert response.json()["customValues"] == {"bedrooms": 3}


def test_deal_takes_the_fields_of_deals(api):
    CustomFieldFactory(record_type="deal", key="area", value_type="number")
    response = api.post("/deals", {"title": "Loft", "customValues": {"area": "80"}})
    assert response.json()["customValues"] == {"area": 80}
