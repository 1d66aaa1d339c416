import pytest

from onefold.contacts.models import Contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.custom_fields.models import MAX_FIELD_COUNT
from onefold.custom_fields.tests.factories import CustomFieldFactory
from onefold.deals.tests.factories import DealFactory
from tests.support import get_results


def post_field(api, label, **values):
    body = {"recordType": "contact", "label": label, "valueType": "text", **values}
    return api.post("/custom-fields", body)


def patch_choices(api, field, choices):
    return api.patch(f"/custom-fields/{field.id}", {"choices": choices}).json()["choices"]


@pytest.mark.parametrize(
    ("label", "expected_key"),
    [
        ("Move-in date", "move_in_date"),
        ("Año", "ano"),
        ("予算", "field"),
        ("2027", "field_2027"),
        ("Constructor", "field_constructor"),
    ],
)
def test_key_is_derived_from_the_label(api, label, expected_key):
    assert post_field(api, label).json()["key"] == expected_key


def test_rename_keeps_the_key(api, fields):
    response = api.patch(f"/custom-fields/{fields['area'].id}", {"label": "District"})
    assert (response.json()["label"], response.json()["key"]) == ("District", "area")


def test_duplicate_label_is_rejected(api, fields):
    assert list(post_field(api, "BUDGET").json()["fields"]) == ["label"]


def test_type_cannot_change(api, fields):
    response = api.patch(f"/custom-fields/{fields['area'].id}", {"valueType": "number"})
    assert list(response.json()["fields"]) == ["valueType"]


def test_field_count_is_limited(api):
    CustomFieldFactory.create_batch(MAX_FIELD_COUNT)
    assert post_field(api, "One more").status_code == 400


def test_choice_field_needs_a_choice(api):
    assert list(post_field(api, "Tier", valueType="choice").json()["fields"]) == ["choices"]


def test_renamed_choice_keeps_its_key(api, fields):
    choices = patch_choices(api, fields["tier"], [{"key": "gold", "label": "VIP"}])
    assert choices[0] == {"key": "gold", "label": "VIP", "isArchived": False}


def test_omitted_choice_is_archived(api, fields):
    choices = patch_choices(api, fields["tier"], [{"key": "gold", "label": "Gold"}])
    assert choices[1] == {"key": "silver", "label": "Silver", "isArchived": True}


def test_choice_with_an_archived_label_restores_it(api, fields):
    patch_choices(api, fields["tier"], [{"label": "Gold"}])
    choices = patch_choices(api, fields["tier"], [{"label": "Gold"}, {"label": "Silver"}])
    assert [(choice["key"], choice["isArchived"]) for choice in choices] == [
        ("gold", False),
        ("silver", False),
    ]


def test_reorder_sets_the_list_order(api, fields):
    field_ids = [fields["tier"].id, fields["budget"].id]
    api.post("/custom-fields/reorder", {"recordType": "contact", "fieldIds": field_ids})
    assert get_results(api, "/custom-fields", field="key")[:3] == ["tier", "budget", "area"]


def test_delete_removes_the_values_of_deleted_records_too(api, fields):
    contact = ContactFactory(custom_values={"area": "Docks", "bedrooms": 2})
    contact.set_deleted(True)
    api.delete(f"/custom-fields/{fields['area'].id}")
    assert Contact.including_deleted.get(id=contact.id).custom_values == {"bedrooms": 2}


def test_delete_keeps_the_same_key_of_the_other_record_type(api, fields):
    deal = DealFactory(custom_values={"area": "Docks"})
    api.delete(f"/custom-fields/{fields['area'].id}")
    deal.refresh_from_db()
    assert deal.custom_values == {"area": "Docks"}


def test_deleted_key_is_not_reused(api, fields):
    api.delete(f"/custom-fields/{fields['area'].id}")
    assert post_field(api, "Area").json()["key"] == "area_2"
