from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from onefold.contacts.models import Contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.forms.models import Submission
from onefold.forms.public import HONEYPOT_NAME, MAX_REQUEST_BYTES, REQUEST_LIMIT
from onefold.forms.services import build_contact_fields, build_field
from onefold.forms.tests.factories import FormFactory
from onefold.notifications.models import Notification
from tests.support import ApiClient, get_results

VALUES = {"name": "Ana Álvarez", "email": "Ana@Example.com", "phone": "(202) 555-0117"}


@pytest.fixture
def form(owner):
    return FormFactory(owner=owner.user, tags=["web"])


def post_json(form, values):
    return ApiClient().post(f"/public/forms/{form.id}/submissions", {"values": values})


def post_html(form, values):
    return ApiClient().post(f"/f/{form.id}", values, format="multipart")


def create_single_field_form(field_type, **values):
    return FormFactory(fields=[build_field("answer", "Answer", field_type, **values)])


@pytest.mark.parametrize("post", [post_json, post_html])
def test_submission_creates_a_scored_contact(form, post):
    post(form, VALUES)
    contact = Contact.objects.get()
    assert (contact.last_name, contact.email, contact.phone) == (
        "Álvarez",
        "ana@example.com",
        "+12025550117",
    )
    assert (contact.score, contact.tags, contact.owner) == (35, ["web"], form.owner)


def test_submission_replaces_none_of_the_contacts_details(form):
    contact = ContactFactory(first_name="Anabel", email="ana@example.com", phone="+12025550100")
    post_json(form, VALUES)
    contact.refresh_from_db()
    assert (contact.first_name, contact.phones) == ("Anabel", ["+12025550100"])


def test_submission_keeps_what_was_typed(form):
    contact = ContactFactory(first_name="Anabel", email="ana@example.com", phone="+12025550100")
    post_json(form, VALUES)
    contact.refresh_from_db()
    assert Submission.objects.get(contact=contact).values == VALUES


def test_submission_shows_on_the_timeline(api, form):
    post_json(form, VALUES)
    types = get_results(api, f"/contacts/{Contact.objects.get().id}/timeline", field="type")
    assert types == ["form.submitted", "contact.created"]


def test_submission_to_a_form_without_an_owner_notifies_the_organizations_owner(owner):
    post_json(FormFactory(), VALUES)
    notification = Notification.objects.get(recipient=owner.user)
    assert notification.title == "New submission: Buyer enquiry"


def test_submission_is_stored_while_the_subscription_is_inactive(organization, form):
    organization.subscription_status = "inactive"
    organization.save()
    assert post_json(form, VALUES).status_code == 201


def test_submission_without_contact_details_creates_no_contact(organization):
    post_json(create_single_field_form("text"), {"answer": "Yes"})
    assert Submission.objects.get().contact is None


@pytest.mark.parametrize(("answer", "expected"), [(True, True), (None, False), ("no", False)])
def test_consent_sets_a_new_contacts_subscription(organization, answer, expected):
    consent = build_field("news", "Send me news", "consent", contact_field="emailSubscribed")
    post_json(FormFactory(fields=[*build_contact_fields(), consent]), {**VALUES, "news": answer})
    assert Contact.objects.get().email_subscribed is expected


@pytest.mark.parametrize(
    ("field_type", "valid_answer", "invalid_answer"),
    [
        ("text", "Hello", "x" * 501),
        ("text", "Hello", ["Hello"]),
        ("long_text", "One\nTwo", "x" * 5001),
        ("email", "a@example.com", "a@"),
        ("phone", "202 555 0117", "call me"),
        ("number", "12.5", "NaN"),
        ("date", "2027-05-01", "2027-02-30"),
        ("choice", "Buy", "Rent"),
        ("multiple_choice", ["Buy", "Sell"], ["Buy", "Rent"]),
        ("consent", True, False),
    ],
    ids=lambda value: str(value)[:16],
)
def test_field_accepts_only_its_format(organization, field_type, valid_answer, invalid_answer):
    form = create_single_field_form(field_type, required=True, options=["Buy", "Sell"])
    assert list(post_json(form, {"answer": invalid_answer}).json()["fields"]) == ["values.answer"]
    post_json(form, {"answer": valid_answer})
    assert Submission.objects.get().values == {"answer": valid_answer}


def test_empty_submission_is_refused(organization):
    assert post_json(create_single_field_form("text"), {}).status_code == 400


@pytest.mark.django_db(transaction=True)
def test_concurrent_double_click_is_stored_once(form):
    def post_in_thread(_index):
        try:
            return post_html(form, VALUES).status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(2) as executor:
        assert list(executor.map(post_in_thread, range(2))) == [303, 303]
    assert (Submission.objects.count(), Contact.objects.count()) == (1, 1)


def test_honeypot_looks_accepted_and_stores_nothing(form):
    assert post_html(form, {**VALUES, HONEYPOT_NAME: "spam"}).status_code == 303
    assert not Submission.objects.exists()


def test_error_keeps_the_input_as_text(form):
    response = post_html(form, {"name": "<b>Ana", "email": "ana@"})
    assert response.status_code == 400
    assert 'value="&lt;b&gt;Ana"' in response.text
    assert "is not a valid email address" in response.text


def test_rate_limit_keeps_the_input(form):
    for _ in range(REQUEST_LIMIT):
        post_json(form, {})
    response = post_html(form, VALUES)
    assert response.status_code == 429
    assert 'value="Ana Álvarez"' in response.text


def test_oversized_request_is_refused(form):
    assert post_json(form, {"name": "x" * MAX_REQUEST_BYTES}).status_code == 413


def test_accepted_post_leads_to_the_success_message(visitor, organization):
    form = FormFactory(success_message="We call within a day.")
    assert "We call within a day." in visitor.get(post_html(form, VALUES)["Location"]).text


def test_accepted_post_leads_to_the_redirect(organization):
    form = FormFactory(redirect_url="https://example.com/thanks")
    assert post_html(form, VALUES)["Location"] == "https://example.com/thanks"


def test_only_the_embedded_page_may_be_framed(visitor, form):
    embedded, standalone = visitor.get(f"/f/{form.id}/embed"), visitor.get(f"/f/{form.id}")
    assert "frame-ancestors *" in embedded["Content-Security-Policy"]
    assert "X-Frame-Options" not in embedded
    assert "frame-ancestors 'none'" in standalone["Content-Security-Policy"]


def test_deleted_form_is_not_found(visitor, form):
    form.set_deleted(True)
    assert visitor.get(f"/f/{form.id}").status_code == 404
