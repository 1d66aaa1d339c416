from datetime import timedelta

import pytest
from django.utils import timezone

from onefold.core.actors import Role
from onefold.files.tests.factories import StoredFileFactory
from onefold.finance.tests.factories import InvoiceFactory, ProposalFactory
from onefold.inbox.chat import get_or_create_portal_thread, post_chat_message
from onefold.portal.tests.factories import ContractFactory, PortalFileFactory
from onefold.scheduling.meetings import create_meeting
from tests.support import create_member, get_results, sign_in

EMPTY_HOME = {
    "unreadMessageCount": 0,
    "unsignedContracts": [],
    "recentFiles": [],
    "invoices": [],
    "proposals": [],
    "meetings": [],
}


def fill_portal(actor, contact):
    PortalFileFactory(contact=contact)
    ContractFactory(contact=contact)
    InvoiceFactory(contact=contact, status="sent")
    ProposalFactory(contact=contact, status="sent")
    post_chat_message(actor, get_or_create_portal_thread(contact), "Hello")
    values = {"title": "Viewing", "description": "Team only", "attendee_contacts": [contact]}
    create_meeting(actor, {**values, "start_at": timezone.now() + timedelta(days=1)})


def test_home_shows_the_clients_records(actor, guest, guest_api):
    fill_portal(actor, guest.contact)
    response = guest_api.get("/portal/home")
    assert all(response.json().values())
    assert b"Team only" not in response.content


def test_a_client_without_records_lists_no_other_clients_records(actor, guest_api, other_guest):
    fill_portal(actor, other_guest.contact)
    assert guest_api.get("/portal/home").json() == EMPTY_HOME
    for name in ("files", "contracts", "messages"):
        query = {"contactId": other_guest.contact_id}
        assert get_results(guest_api, f"/portal/{name}", query) == []


def test_drafts_are_hidden(guest, guest_api):
    InvoiceFactory(contact=guest.contact)
    ProposalFactory(contact=guest.contact)
    assert guest_api.get("/portal/home").json() == EMPTY_HOME


@pytest.mark.parametrize(
    ("method", "path", "factory"),
    [
        ("GET", "/portal/files/{0.id}", PortalFileFactory),
        ("DELETE", "/portal/files/{0.id}", PortalFileFactory),
        ("GET", "/files/{0.file_id}", PortalFileFactory),
        ("GET", "/portal/contracts/{0.id}", ContractFactory),
        ("POST", "/portal/contracts/{0.id}/sign", ContractFactory),
    ],
)
def test_another_clients_record_is_not_found(guest_api, other_guest, method, path, factory):
    record = factory(contact=other_guest.contact)
    assert guest_api.generic(method, path.format(record)).status_code == 404


def test_a_client_cannot_link_another_users_file(guest_api, other_guest):
    file = StoredFileFactory(uploader=other_guest.user)
    assert guest_api.post("/portal/files", {"fileId": file.id}).status_code == 400


def test_a_note_reaches_neither_the_list_nor_the_socket(
    api, guest, guest_api, published_events, mailoutbox
):
    thread_id = api.post(f"/contacts/{guest.contact_id}/portal-thread").json()["threadId"]
    response = api.post(f"/threads/{thread_id}/messages", {"body": "Haggle", "isNote": True})
    assert response.status_code == 201
    assert get_results(guest_api, "/portal/messages") == mailoutbox == []
    assert not any(str(guest.contact_id) in event["audience"] for event in published_events)


def test_a_socket_event_names_only_the_portals_contact(api, guest, other_guest, published_events):
    api.post("/portal-files", {"contactId": guest.contact_id, "fileId": StoredFileFactory().id})
    audience = {name for event in published_events for name in event["audience"]}
    assert str(guest.contact_id) in audience
    assert audience.isdisjoint({str(other_guest.contact_id), Role.CLIENT, Role.LEARNER})


def test_a_learner_with_the_same_contact_has_no_portal(guest):
    learner = create_member(Role.LEARNER, contact=guest.contact)
    assert sign_in(learner).get("/portal/files").status_code == 403


def test_a_message_with_another_messages_id_is_refused(actor, guest_api, other_guest):
    message = post_chat_message(actor, get_or_create_portal_thread(other_guest.contact), "Hello")
    response = guest_api.post("/portal/messages", {"id": message.id, "body": "Hi"})
    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")
