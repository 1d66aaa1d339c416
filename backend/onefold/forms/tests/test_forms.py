import pytest
import time_machine
from django.utils import timezone

from onefold.forms.csv_export import LINK_LIFETIME
from onefold.forms.tests.factories import FormFactory, SubmissionFactory
from tests.support import get_results

TEXT_FIELD = {"key": "note", "label": "Note", "type": "text"}


def test_new_form_asks_for_name_email_and_phone(api):
    form = api.post("/forms", {"name": "Enquiry"}).json()
    assert [field["contactField"] for field in form["fields"]] == ["fullName", "email", "phone"]


def test_field_maps_to_the_contact_field_named_like_its_key(api):
    form = api.post("/forms", {"name": "A", "fields": [{**TEXT_FIELD, "key": "company"}]}).json()
    assert form["fields"][0]["contactField"] == "company"


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ([], "fields"),
        ([TEXT_FIELD, TEXT_FIELD], "fields"),
        ([{**TEXT_FIELD, "key": f"key{index}"} for index in range(41)], "fields"),
        ([{"key": "note", "type": "text"}], "fields.0.label"),
        ([{**TEXT_FIELD, "key": "_comment"}], "fields.0.key"),
        ([{**TEXT_FIELD, "type": "choice"}], "fields.0.options"),
        ([{**TEXT_FIELD, "contactField": "emailSubscribed"}], "fields.0.contactField"),
    ],
)
def test_update_rejects_invalid_fields(api, fields, expected_path):
    response = api.patch(f"/forms/{FormFactory().id}", {"fields": fields})
    assert list(response.json()["fields"]) == [expected_path]


def test_redirect_must_be_a_web_address(api):
    response = api.post("/forms", {"name": "A", "redirectUrl": "javascript:alert(1)"})
    assert list(response.json()["fields"]) == ["redirectUrl"]


def test_embed_code_escapes_the_name(api):
    form = api.post("/forms", {"name": '"><b>'}).json()
    assert f'src="{form["publicUrl"]}/embed" title="&quot;&gt;&lt;b&gt;"' in form["embedCode"]


def test_list_counts_submissions(api):
    SubmissionFactory.create_batch(2, form=FormFactory())
    FormFactory()
    assert get_results(api, "/forms", field="submissionCount") == [0, 2]


def test_search_finds_a_submission_by_its_answers(api):
    form = SubmissionFactory(values={"name": "Kenji"}).form
    SubmissionFactory(form=form)
    values = get_results(api, f"/forms/{form.id}/submissions", {"search": "kenji"}, "values")
    assert values == [{"name": "Kenji"}]


def test_csv_keeps_removed_fields(api):
    submission = SubmissionFactory(values={"note": "=1+1"}, fields=[TEXT_FIELD])
    header, _row = api.get(f"/forms/{submission.form_id}/csv").getvalue().decode().splitlines()
    assert header == "\ufeffSubmitted,Page,Name,Email,Phone,Note"


def test_csv_escapes_formulas(api):
    submission = SubmissionFactory(values={"note": "=1+1"}, fields=[TEXT_FIELD])
    _header, row = api.get(f"/forms/{submission.form_id}/csv").getvalue().decode().splitlines()
    assert row.endswith(",,,,'=1+1")


def test_csv_link_works_without_a_session_until_it_expires(api, visitor):
    url = api.get(f"/forms/{SubmissionFactory().form_id}/csv-link").json()["url"]
    assert "Ana" in visitor.get(url).getvalue().decode()
    with time_machine.travel(timezone.now() + 2 * LINK_LIFETIME):
        assert visitor.get(url).status_code == 404
