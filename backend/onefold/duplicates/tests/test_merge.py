import pytest

from onefold.contacts.models import Contact
from onefold.contacts.services import update_contact
from onefold.contacts.tests.factories import ContactFactory, NoteFactory
from onefold.core.tenancy import organization_scope
from onefold.webhooks.event_types import EVENT_TYPES
from tests.support import get_results


@pytest.fixture
def get_preview(api, target, source):
    return lambda: api.get(f"/contacts/{target.id}/merge-preview", {"sourceId": source.id}).json()


def post_merge(api, target, source, **values):
    return api.post(f"/contacts/{target.id}/merge", {"sourceId": source.id, **values})


def test_targets_value_stays_by_default(merge):
    assert merge()["firstName"] == "Robert"


def test_chosen_field_takes_the_sources_value(merge):
    assert merge(sourceFields=["firstName"])["firstName"] == "Bob"


def test_blank_field_is_filled(actor, source, merge):
    update_contact(actor, source, {"company": "Acme"})
    assert merge()["company"] == "Acme"


def test_unchosen_email_becomes_an_additional_one(merge):
    survivor = merge(sourceFields=["email"])
    assert survivor["email"] == "bob@example.com"
    assert survivor["additionalEmails"] == ["robert@example.com"]


def test_custom_values_are_combined_key_by_key(actor, target, source, merge):
    update_contact(actor, target, {"custom_values": {"beds": 2, "area": "North"}})
    update_contact(actor, source, {"custom_values": {"beds": 3, "area": "South", "pets": 0}})
    survivor = merge(sourceFields=["customValues.beds"])
    assert survivor["customValues"] == {"beds": 3, "area": "North", "pets": 0}


def test_tags_are_combined(merge):
    assert merge()["tags"] == ["buyer", "lead"]


def test_each_channel_keeps_the_stricter_consent(actor, target, source, merge):
    update_contact(actor, target, {"sms_subscribed": False})
    update_contact(actor, source, {"email_subscribed": False})
    survivor = merge()
    assert (survivor["emailSubscribed"], survivor["smsSubscribed"]) == (False, False)


def test_score_counts_the_sources_open_deal(api, target, source, merge):
    api.post("/deals", {"title": "Loft", "contactId": source.id})
    assert merge()["score"] > target.score


def test_ai_score_is_requested(merge):
    merge()
    assert Contact.objects.get().ai_score_due_at


def test_merge_is_on_the_timeline(api, target, merge):
    merge()
    entry = get_results(api, f"/contacts/{target.id}/timeline")[0]
    assert (entry["type"], entry["data"]["sourceName"]) == ("contact.merged", "Bob")


def test_merge_is_in_the_audit_log(api, merge):
    merge()
    assert get_results(api, "/audit-log", field="type")[0] == "contact.merged"


def test_webhook_can_name_the_merge():
    assert "contact.merged" in EVENT_TYPES


def test_repeated_merge_changes_nothing(merge):
    assert merge() == merge()


def test_contact_cannot_merge_into_itself(api, target):
    assert list(post_merge(api, target, target).json()["fields"]) == ["sourceId"]


def test_another_organizations_source_is_refused(api, target, other_organization):
    with organization_scope(other_organization.id):
        source = ContactFactory()
    assert post_merge(api, target, source).status_code == 400


def test_source_that_merged_into_a_third_contact_is_refused(api, source, merge):
    merge()
    assert post_merge(api, ContactFactory(), source).status_code == 400


def test_unknown_source_field_is_refused(api, target, source):
    assert post_merge(api, target, source, sourceFields=["score"]).status_code == 400


def test_merge_that_would_drop_tags_is_refused(api, target):
    source = ContactFactory(tags=[str(number) for number in range(50)])
    assert post_merge(api, target, source).json()["code"] == "too_many_values"


def test_preview_lists_the_conflicting_fields(get_preview):
    assert get_preview()["conflictingFields"] == ["firstName", "email"]


def test_preview_counts_what_moves(target, source, get_preview):
    NoteFactory.create_batch(2, contact=source)
    NoteFactory(contact=target)
    assert get_preview()["movedRecords"] == [{"kind": "notes", "count": 2}]
