from onefold.attachments.tests.factories import AttachmentFactory
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import Role
from onefold.deals.tests.factories import DealFactory
from onefold.files.models import StoredFile
from onefold.files.tests.factories import StoredFileFactory
from tests.support import create_member, get_results, sign_in


def test_deal_lists_its_own_attachments(api):
    AttachmentFactory()
    deal_id = str(DealFactory().id)
    file_id = str(StoredFileFactory(name="offer.pdf").id)
    api.post("/attachments", {"fileId": file_id, "dealId": deal_id})
    assert get_results(api, "/attachments", {"dealId": deal_id}, "name") == ["offer.pdf"]


def test_attachment_gives_another_member_access(organization, visitor):
    AttachmentFactory(file__content=b"Offer")
    (url,) = get_results(sign_in(create_member(Role.MEMBER)), "/attachments", field="url")
    assert visitor.get(url).getvalue() == b"Offer"


def test_member_cannot_attach_another_users_file(organization):
    body = {"fileId": str(StoredFileFactory().id), "contactId": str(ContactFactory().id)}
    response = sign_in(create_member(Role.MEMBER)).post("/attachments", body)
    assert list(response.json()["fields"]) == ["fileId"]


def test_attachment_needs_a_contact_or_a_deal(api):
    assert api.post("/attachments", {"fileId": str(StoredFileFactory().id)}).status_code == 400


def test_another_member_can_rename_an_attachment(organization):
    attachment = AttachmentFactory()
    body = {"name": "Signed offer", "fileId": str(attachment.file_id)}
    response = sign_in(create_member(Role.MEMBER)).patch(f"/attachments/{attachment.id}", body)
    assert response.json()["name"] == "Signed offer"


def test_attachment_cannot_move_to_another_record(api):
    path = f"/attachments/{AttachmentFactory().id}"
    assert api.patch(path, {"dealId": str(DealFactory().id)}).status_code == 400


def test_deleted_contacts_attachments_are_hidden(api):
    AttachmentFactory().contact.set_deleted(True)
    assert get_results(api, "/attachments") == []


def test_delete_removes_the_file(api):
    api.delete(f"/attachments/{AttachmentFactory().id}")
    assert not StoredFile.objects.exists()
