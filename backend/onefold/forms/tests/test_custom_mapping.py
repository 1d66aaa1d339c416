import pytest

from onefold.contacts.models import Contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.custom_fields.tests.factories import create_field_of_each_type
from onefold.forms.models import Submission
from onefold.forms.services import build_contact_fields, build_field
from onefold.forms.tests.factories import FormFactory
from tests.support import ApiClient


@pytest.fixture(autouse=True)
def fields(organization):
    return create_field_of_each_type()


def submit_answer(field_type, key, answer):
    options = ["Gold", "Bronze"]
    field = build_field("answer", "?", field_type, contact_field=f"custom.{key}", options=options)
    form = FormFactory(fields=[*build_contact_fields(), field])
    values = {"name": "Ana", "email": "ana@example.com", "answer": answer}
    ApiClient().post(f"/public/forms/{form.id}/submissions", {"values": values})
    return Contact.objects.get().custom_values


@pytest.mark.parametrize(
    ("field_type", "key", "answer", "expected"),
    [
        ("number", "bedrooms", "0", 0),
        ("number", "budget", "1500", {"amount": "1500.00", "currency": "USD"}),
        ("date", "move_date", "2027-03-04", "2027-03-04"),
        ("choice", "tier", "Gold", "gold"),
        ("multiple_choice", "area", ["Gold", "Bronze"], "Gold, Bronze"),
        ("consent", "approved", True, True),
    ],
)
def test_answer_fills_the_custom_field(field_type, key, answer, expected):
    assert submit_answer(field_type, key, answer) == {key: expected}


def test_answer_does_not_replace_a_value():
    ContactFactory(email="ana@example.com", custom_values={"area": "Docks"})
    assert submit_answer("text", "area", "Old Town") == {"area": "Docks"}


def test_answer_that_does_not_fit_stays_in_the_submission():
    assert submit_answer("choice", "tier", "Bronze") == {}
    assert Submission.objects.get().values["answer"] == "Bronze"


@pytest.mark.parametrize(("field_type", "expected_status"), [("date", 201), ("text", 400)])
def test_mapping_needs_a_compatible_type(api, field_type, expected_status):
    field = {"key": "a", "label": "When", "type": field_type, "contactField": "custom.move_date"}
    assert api.post("/forms", {"name": "Move", "fields": [field]}).status_code == expected_status
