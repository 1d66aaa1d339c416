import pytest

from onefold.contacts.models import Contact
from onefold.contacts.services import update_contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.models import IdempotencyRecord


@pytest.fixture
def path(source, merge):
    """The URL of the contact that was merged away."""
    merge()
    return f"/contacts/{source.id}"


def send_edit(api, path, name, base_value, value):
    return api.patch(path, {name: value, "baseValues": {name: base_value}}).json()


def test_old_id_reads_the_survivor(api, target, path):
    assert api.get(path).json()["id"] == str(target.id)


def test_old_id_follows_a_second_merge(api, target, path):
    third = ContactFactory()
    api.post(f"/contacts/{third.id}/merge", {"sourceId": target.id})
    assert api.get(path).json()["id"] == str(third.id)


def test_queued_edit_lands_on_the_survivor(api, path):
    send_edit(api, path, "company", "", "Acme")
    assert Contact.objects.get().company == "Acme"


def test_queued_edit_of_a_value_that_the_merge_discarded_is_a_conflict(api, path):
    assert send_edit(api, path, "firstName", "Bob", "Bo")["currentValues"] == {
        "firstName": "Robert"
    }


def test_queued_tag_edit_keeps_the_survivors_tags(api, path):
    assert send_edit(api, path, "tags", ["lead"], ["vip"])["tags"] == ["buyer", "vip"]


def test_queued_email_edit_replaces_only_that_address(api, path):
    survivor = send_edit(api, path, "email", "bob@example.com", "bo@example.com")
    assert survivor["email"] == "robert@example.com"
    assert survivor["additionalEmails"] == ["bo@example.com"]


def test_queued_opt_out_lands(api, path):
    assert send_edit(api, path, "emailSubscribed", True, False)["emailSubscribed"] is False


def test_queued_edit_does_not_subscribe_the_survivor(api, actor, path):
    update_contact(actor, Contact.objects.get(), {"email_subscribed": False})
    assert send_edit(api, path, "emailSubscribed", False, True)["emailSubscribed"] is False


@pytest.mark.parametrize(
    ("collection", "values"),
    [
        ("/notes", {"body": "Prefers texts."}),
        ("/tasks", {"title": "Call"}),
        ("/deals", {"title": "Loft"}),
        ("/calls", {}),
        ("/invoices", {"lines": [{"desc": "Staging", "qty": 1, "unitPrice": 10}]}),
    ],
)
def test_queued_create_links_to_the_survivor(api, target, source, path, collection, values):
    response = api.post(collection, {**values, "contactId": source.id})
    assert response.json().get("contactId") == str(target.id), response.content


def test_queued_delete_leaves_the_survivor(api, target, path):
    assert api.delete(path).status_code == 404
    assert Contact.objects.get() == target


def test_queued_restore_returns_the_survivor(api, target, path):
    assert api.post(f"{path}/restore").json()["id"] == str(target.id)


def test_repeated_create_does_not_recreate_the_source(api, target, source, path):
    api.post("/contacts", {"id": source.id, "firstName": "Bob"})
    assert Contact.objects.get() == target


def test_erasing_the_survivor_clears_the_sources_stored_responses(api, target, source, merge):
    api.patch(f"/contacts/{source.id}", {"company": "Acme"}, headers={"Idempotency-Key": "1"})
    merge()
    api.post(f"/contacts/{target.id}/erase")
    assert b"Bob" not in IdempotencyRecord.objects.get().response_body
