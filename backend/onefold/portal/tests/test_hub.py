import re
from uuid import uuid4

from onefold.contacts.tests.factories import ContactFactory
from onefold.files.tests.factories import StoredFileFactory
from onefold.portal.tests.factories import ContractFactory, PortalFileFactory
from tests.support import get_results


def send_team_message(api, guest, body="Hello"):
    thread_id = api.post(f"/contacts/{guest.contact_id}/portal-thread").json()["threadId"]
    assert api.post(f"/threads/{thread_id}/messages", {"body": body}).status_code == 201


def test_an_invitation_links_to_the_portal(api, organization, mailoutbox):
    contact = ContactFactory(email="ana@example.com")
    assert api.post(f"/contacts/{contact.id}/portal-invitation").json()["status"] == "invited"
    assert mailoutbox[0].to == ["ana@example.com"]
    assert f"/client/{organization.id}" in mailoutbox[0].body


def test_an_invitation_prefills_the_sign_in_email(api, visitor, mailoutbox):
    contact = ContactFactory(email="ana+home@example.com")
    api.post(f"/contacts/{contact.id}/portal-invitation")
    link = re.search(r"/client/\S+", mailoutbox[0].body)[0]
    assert 'value="ana+home@example.com"' in visitor.get(link, follow=True).text


def test_revoking_ends_a_signed_in_clients_access(api, guest, guest_api):
    api.delete(f"/contacts/{guest.contact_id}/portal-invitation")
    assert guest_api.get("/portal/files").status_code == 403


def test_the_client_list_counts_unsigned_contracts(api, guest):
    for status in ("sent", "signed", "withdrawn"):
        ContractFactory(contact=guest.contact, status=status)
    assert get_results(api, "/portal-clients", field="unsignedCount") == [1]


def test_several_shared_files_send_one_email(api, guest, guest_api, mailoutbox):
    for _ in range(2):
        api.post("/portal-files", {"contactId": guest.contact_id, "fileId": StoredFileFactory().id})
    assert (len(get_results(guest_api, "/portal/files")), len(mailoutbox)) == (2, 1)


def test_the_team_sees_a_clients_upload(api, guest, guest_api):
    guest_api.post("/portal/files", {"fileId": StoredFileFactory(uploader=guest.user).id})
    assert get_results(api, "/portal-files", field="isFromClient") == [True]


def test_a_client_cannot_remove_the_teams_file(guest, guest_api):
    portal_file = PortalFileFactory(contact=guest.contact)
    assert guest_api.delete(f"/portal/files/{portal_file.id}").status_code == 403


def test_a_clients_message_reaches_the_inbox(api, guest, guest_api):
    guest_api.post("/portal/messages", {"body": "A question"})
    assert get_results(api, "/threads", field="contactId") == [str(guest.contact_id)]


def test_a_resent_message_is_stored_once(guest_api):
    body = {"id": uuid4(), "body": "A question"}
    for _ in range(2):
        guest_api.post("/portal/messages", body)
    assert len(get_results(guest_api, "/portal/messages")) == 1


def test_a_team_message_is_announced_by_email(api, guest, mailoutbox):
    send_team_message(api, guest)
    assert [email.subject for email in mailoutbox] == ["New message from Harbor Realty"]


def test_only_messages_after_the_read_mark_are_unread(api, guest, guest_api):
    send_team_message(api, guest)
    guest_api.post("/portal/read-mark")
    send_team_message(api, guest)
    assert guest_api.get("/portal/home").json()["unreadMessageCount"] == 1
