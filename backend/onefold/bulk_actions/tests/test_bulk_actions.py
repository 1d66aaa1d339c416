import csv
from io import StringIO

import pytest

from onefold.bulk_actions import job
from onefold.bulk_actions.models import BulkAction
from onefold.bulk_actions.tasks import resume_running_actions
from onefold.contacts.models import MAX_TAG_COUNT, Contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import Role
from onefold.core.models import Event
from onefold.core.tenancy import organization_scope
from onefold.custom_fields.tests.factories import CustomFieldFactory
from onefold.notifications.models import Notification
from tests.support import create_member, get_results


@pytest.fixture
def small_batches(monkeypatch):
    monkeypatch.setattr(job, "BATCH_SIZE", 2)


@pytest.fixture
def stopped_worker(small_batches, monkeypatch):
    monkeypatch.setattr(job, "enqueue_on_commit", lambda *_arguments: None)


def start_action(api, type, **values):
    selection = {} if "ids" in values else {"filters": {}}
    response = api.post("/bulk-actions", {"type": type, **selection, **values})
    assert response.status_code == 201, response.content
    return response.json()


def finish_actions():
    while job.list_running_actions().exists():
        resume_running_actions()


def export_rows(api, **values):
    action = start_action(api, "export", **values)
    content = b"".join(api.get(f"/bulk-actions/{action['id']}/csv").streaming_content)
    assert content.startswith(b"\xef\xbb\xbf")
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"))))


def test_tag_changes_only_listed_contacts(api):
    listed, _other = ContactFactory.create_batch(2)
    start_action(api, "tag", tag="vip", ids=[listed.id])
    assert get_results(api, "/contacts", {"tag": "vip"}, "id") == [str(listed.id)]


def test_new_tag_is_listed(api):
    ContactFactory()
    start_action(api, "tag", tag="vip")
    assert get_results(api, "/tags", field="name") == ["vip"]


def test_tag_skips_contact_at_tag_limit(api):
    ContactFactory(tags=[str(index) for index in range(MAX_TAG_COUNT)])
    action = start_action(api, "tag", tag="vip")
    assert (action["changedCount"], action["skippedCount"]) == (0, 1)


def test_untag_keeps_other_tags(api):
    ContactFactory(tags=["buyer", "vip"])
    start_action(api, "untag", tag="vip")
    assert Contact.objects.get().tags == ["buyer"]


def test_filters_select_matches_without_excluded_ids(api):
    _match, excluded = ContactFactory.create_batch(2, tags=["buyer"])
    other = ContactFactory()
    start_action(api, "delete", filters={"tags": ["buyer"]}, excludedIds=[excluded.id])
    assert set(Contact.objects.all()) == {excluded, other}


def test_event_equals_that_of_a_single_update(api):
    first, second = ContactFactory.create_batch(2)
    api.patch(f"/contacts/{first.id}", {"tags": ["vip"]})
    start_action(api, "tag", tag="vip")
    events = Event.objects.filter(type="contact.updated").order_by("created_at")
    single, bulk = events.values("actor", "source", "data")
    assert bulk == single
    assert events.last().contact_id == second.id


def test_each_contact_of_every_batch_gets_one_event(api, small_batches):
    contacts = ContactFactory.create_batch(5)
    start_action(api, "delete")
    record_ids = Event.objects.filter(type="contact.deleted").values_list("record_id", flat=True)
    assert sorted(record_ids) == sorted(contact.id for contact in contacts)


def test_many_batches_publish_one_contact_change(api, small_batches, published_events):
    ContactFactory.create_batch(5)
    start_action(api, "tag", tag="vip")
    assert sum('"contacts"' in message["text"] for message in published_events) == 1


def test_contact_created_after_request_is_not_selected(api, stopped_worker):
    ContactFactory.create_batch(3)
    start_action(api, "delete")
    later = ContactFactory()
    finish_actions()
    assert list(Contact.objects.all()) == [later]


def test_assign_notifies_new_owner_once(api, small_batches):
    member = create_member(Role.MEMBER)
    ContactFactory.create_batch(3)
    start_action(api, "assign", ownerId=member.user_id)
    assert Notification.objects.get().title == "Contacts assigned to you: 3"


def test_assign_null_removes_owner(api, owner):
    ContactFactory(owner=owner.user)
    start_action(api, "assign", ownerId=None)
    assert Contact.objects.get().owner is None


def test_undo_restores_only_contacts_of_that_deletion(api):
    deleted_earlier, contact = ContactFactory.create_batch(2)
    deleted_earlier.set_deleted(True)
    action = start_action(api, "delete", ids=[deleted_earlier.id, contact.id])
    api.post(f"/bulk-actions/{action['id']}/undo")
    assert list(Contact.objects.all()) == [contact]


def test_undo_stops_running_deletion(api, stopped_worker):
    ContactFactory.create_batch(5)
    action = start_action(api, "delete")
    api.post(f"/bulk-actions/{action['id']}/undo")
    finish_actions()
    assert Contact.objects.count() == 5


def test_action_fails_after_repeated_batch_errors(api, stopped_worker, monkeypatch):
    ContactFactory.create_batch(3)
    start_action(api, "delete")
    monkeypatch.setattr(job, "apply_batch", lambda *_arguments: 1 / 0)
    finish_actions()
    assert BulkAction.objects.values_list("status", "changed_count").get() == ("failed", 2)


def test_id_of_other_organization_is_not_selected(api, other_organization):
    with organization_scope(other_organization.id):
        foreign = ContactFactory()
    assert start_action(api, "delete", ids=[foreign.id])["totalCount"] == 0


@pytest.mark.parametrize(
    "body",
    [
        {"type": "delete"},
        {"type": "delete", "ids": []},
        {"type": "delete", "filters": {"tags": []}},
        {"type": "delete", "filters": {"tagz": ["buyer"]}},
        {"type": "tag", "filters": {}},
        {"type": "assign", "filters": {}},
    ],
)
def test_incomplete_request_is_rejected(api, body):
    assert api.post("/bulk-actions", body).status_code == 400


def test_export_writes_selected_contacts_with_formulas_as_text(api):
    contact = ContactFactory(first_name="山田", company="=1+1")
    ContactFactory()
    rows = export_rows(api, ids=[contact.id])
    assert [(row["First name"], row["Company"]) for row in rows] == [("山田", "'=1+1")]


def test_export_by_custom_condition_has_custom_column(api):
    CustomFieldFactory(key="tier", label="Tier", value_type="text")
    ContactFactory(custom_values={"tier": "gold"})
    ContactFactory()
    rows = export_rows(api, filters={"custom": '[{"key": "tier", "operator": "is_set"}]'})
    assert [row["Tier"] for row in rows] == ["gold"]
