from dataclasses import replace

import pytest

from onefold.contacts.services import create_contact, update_contact
from tests.support import get_results


@pytest.fixture
def contact_id(api):
    return api.post("/contacts", {"firstName": "Ana"}).json()["id"]


@pytest.fixture
def note_url(api, contact_id):
    return "/notes/" + api.post("/notes", {"contactId": contact_id, "body": "Hi"}).json()["id"]


def test_timeline_lists_the_newest_event_first(api, contact_id):
    api.post("/deals", {"title": "Loft", "contactId": contact_id})
    types = get_results(api, f"/contacts/{contact_id}/timeline", field="type")
    assert types == ["deal.created", "contact.created"]


def test_timeline_shows_a_notes_edited_text(api, contact_id, note_url):
    api.patch(note_url, {"body": "Edited"})
    assert get_results(api, f"/contacts/{contact_id}/timeline")[0]["data"] == {"excerpt": "Edited"}


def test_deleted_note_leaves_the_timeline(api, contact_id, note_url):
    api.delete(note_url)
    assert get_results(api, f"/contacts/{contact_id}/timeline", field="type") == ["contact.created"]


def test_timeline_names_the_source_and_the_added_tags(api, actor):
    contact = create_contact(actor, {"first_name": "Ana"})
    update_contact(replace(actor, source="workflow"), contact, {"tags": ["VIP"]})
    entry = get_results(api, f"/contacts/{contact.id}/timeline")[0]
    assert (entry["source"], entry["data"]["addedTags"]) == ("workflow", ["VIP"])
