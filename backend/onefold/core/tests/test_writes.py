"""Idempotency, edit conflicts and the subscription check, through the contacts resource."""

from uuid import uuid4

import pytest
from django.utils import timezone

from onefold.contacts.models import Contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import Role
from onefold.deals.tests.factories import DealFactory
from tests.support import create_member, sign_in

KEY = {"Idempotency-Key": "key-1"}


def test_replayed_key_returns_the_first_response(api):
    first, second = (api.post("/contacts", {"firstName": "Ana"}, headers=KEY) for _ in range(2))
    assert (second.status_code, second.json()) == (201, first.json())
    assert Contact.objects.count() == 1


def test_replayed_update_does_not_undo_a_later_edit(api):
    url = f"/contacts/{ContactFactory().id}"
    api.patch(url, {"company": "First"}, headers=KEY)
    api.patch(url, {"company": "Later"})
    api.patch(url, {"company": "First"}, headers=KEY)
    assert api.get(url).json()["company"] == "Later"


def test_replayed_delete_succeeds(api):
    url = f"/contacts/{ContactFactory().id}"
    assert [api.delete(url, headers=KEY).status_code for _ in range(2)] == [204, 204]


def test_key_cannot_be_reused_for_another_request(api):
    api.post("/contacts", {"firstName": "Ana"}, headers=KEY)
    response = api.post("/contacts", {"firstName": "Eve"}, headers=KEY)
    assert response.json()["code"] == "idempotency_key_reused"


def test_refused_write_does_not_keep_its_key(api):
    api.post("/contacts", {"email": "invalid"}, headers=KEY)
    assert api.post("/contacts", {"firstName": "Ana"}, headers=KEY).status_code == 201


def test_keys_are_separate_for_each_user(api):
    for client in (api, sign_in(create_member(Role.MEMBER))):
        client.post("/contacts", {"firstName": "Ana"}, headers=KEY)
    assert Contact.objects.count() == 2


def test_replayed_client_id_creates_one_record(api):
    body = {"id": str(uuid4()), "firstName": "Ana"}
    assert [api.post("/contacts", body).status_code for _ in range(2)] == [201, 200]
    assert Contact.objects.count() == 1


def test_edit_of_a_field_that_someone_else_changed_conflicts(api):
    contact = ContactFactory(company="Theirs")
    body = {"company": "Mine", "baseValues": {"company": "Original"}}
    response = api.patch(f"/contacts/{contact.id}", body)
    assert (response.status_code, response.json()["code"]) == (409, "edit_conflict")
    assert response.json()["currentValues"] == {"company": "Theirs"}


@pytest.mark.parametrize(
    "body",
    [
        {"jobTitle": "Owner", "baseValues": {"jobTitle": ""}},
        {"company": "Theirs", "baseValues": {"company": "Original"}},
        {"phone": "", "baseValues": {"phone": "(202) 555-0117"}},
    ],
    ids=["another field", "the same new value", "another spelling of the base value"],
)
def test_edit_does_not_conflict(api, body):
    contact = ContactFactory(company="Theirs", phone="+12025550117")
    assert api.patch(f"/contacts/{contact.id}", body).status_code == 200


def test_replacing_a_link_to_a_deleted_record_does_not_conflict(api):
    deal = DealFactory(contact=ContactFactory(deleted_at=timezone.now()))
    body = {"contactId": None, "baseValues": {"contactId": str(deal.contact_id)}}
    assert api.patch(f"/deals/{deal.id}", body).status_code == 200


@pytest.mark.parametrize("status", ["past_due", "inactive"])
def test_create_deal_rejects_inactive_subscription(api, organization, status):
    organization.subscription_status = status
    organization.save()
    response = api.post("/deals", {"title": "Loft"})
    expected = {"code": "subscription_inactive", "message": "Subscription inactive", "fields": {}}
    assert (response.status_code, response.json()) == (403, expected)


def test_inactive_subscription_can_read(api, organization):
    organization.subscription_status = "inactive"
    organization.save()
    assert api.get("/contacts").status_code == 200


def test_chunked_body_is_refused_instead_of_ignored(api):
    response = api.generic("POST", "/contacts", headers={"Transfer-Encoding": "chunked"})
    assert (response.status_code, response.json()["code"]) == (411, "length_required")


def test_response_instants_are_in_utc_whatever_the_time_zone(api):
    response = api.post("/pipelines", {"name": "Rentals"}, headers={"X-Time-Zone": "Asia/Tokyo"})
    assert response.json()["createdAt"].endswith("Z")
