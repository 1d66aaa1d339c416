from hashlib import sha256
from io import BytesIO

import pytest
import time_machine
from django.utils import timezone
from pypdf import PdfReader

from onefold.core.models import Event
from onefold.core.pdf import convert_html_to_pdf
from onefold.files.services import read_content
from onefold.files.tests.factories import StoredFileFactory
from onefold.notifications.models import Notification
from onefold.portal import tasks
from onefold.portal.tests.factories import ContractFactory
from tests.support import get_results, run_as_new_process


@pytest.fixture
def contract(guest, owner):
    return ContractFactory(contact=guest.contact, sender=owner.user)


def sign_contract(client, contract, name="Ana Álvarez"):
    response = client.post(f"/portal/contracts/{contract.id}/sign", {"signedName": name})
    contract.refresh_from_db()
    return response


def read_signed_pdf(contract):
    return PdfReader(BytesIO(read_content(contract.signed_file)))


def test_sending_stores_the_digest(api, guest):
    file = StoredFileFactory(content=b"Terms")
    body = {"contactId": guest.contact_id, "fileId": file.id, "title": "Lease"}
    assert api.post("/contracts", body).json()["fileSha256"] == sha256(b"Terms").hexdigest()


def test_sending_emails_the_client(api, guest, mailoutbox):
    body = {"contactId": guest.contact_id, "fileId": StoredFileFactory().id, "title": "Lease"}
    api.post("/contracts", body)
    assert [(each.to, each.subject) for each in mailoutbox] == [
        ([guest.user.email], "Please sign: Lease")
    ]


def test_a_sent_contract_cannot_be_edited(api, contract):
    response = api.patch(f"/contracts/{contract.id}", {"fileId": StoredFileFactory().id})
    assert response.status_code == 405


def test_a_blank_name_is_refused(guest_api, contract):
    assert "signedName" in sign_contract(guest_api, contract, "  ").json()["fields"]


def test_a_changed_file_cannot_be_signed(guest, guest_api):
    contract = ContractFactory(contact=guest.contact, file_sha256="0" * 64)
    assert sign_contract(guest_api, contract).json()["code"] == "file_changed"


def test_a_withdrawn_contract_leaves_the_portal(api, guest_api, contract):
    api.post(f"/contracts/{contract.id}/withdraw")
    assert get_results(guest_api, "/portal/contracts") == []
    assert sign_contract(guest_api, contract).status_code == 404


def test_one_reminder_goes_out_in_an_hour(api, contract, mailoutbox):
    status_codes = [api.post(f"/contracts/{contract.id}/remind").status_code for _ in range(2)]
    assert (status_codes, len(mailoutbox)) == ([200, 409], 1)


def test_a_reminder_needs_an_invitation(api):
    assert api.post(f"/contracts/{ContractFactory().id}/remind").json()["code"] == "not_invited"


@pytest.mark.usefixtures("stub_signed_pdf")
class TestSignedContract:
    @pytest.fixture(autouse=True)
    def sign(self, stub_signed_pdf, guest_api, contract):
        assert sign_contract(guest_api, contract).json()["signedAt"]

    def test_the_evidence_is_stored(self, guest, contract):
        evidence = (contract.signed_name, contract.signer, contract.signer_ip_address)
        assert evidence == ("Ana Álvarez", guest.user, "127.0.0.1")

    def test_a_second_signature_is_refused(self, guest_api, contract):
        assert sign_contract(guest_api, contract, "Other").json()["code"] == "already_signed"
        assert contract.signed_name == "Ana Álvarez"

    def test_it_cannot_be_withdrawn(self, api, contract):
        assert api.post(f"/contracts/{contract.id}/withdraw").status_code == 409

    def test_the_event_is_recorded(self, guest):
        assert Event.objects.get(type="contract.signed").contact_id == guest.contact_id

    def test_the_sender_is_notified(self, owner):
        assert Notification.objects.get(kind="signature").recipient == owner.user

    def test_the_team_can_download_the_signed_file(self, api, contract):
        assert (
            api.get(api.get(f"/contracts/{contract.id}").json()["signedFileUrl"]).status_code == 200
        )


def test_the_client_is_emailed_the_signed_file(stub_signed_pdf, guest_api, contract, mailoutbox):
    sign_contract(guest_api, contract)
    assert mailoutbox[0].attachments[0].get_filename() == "Listing agreement (signed).pdf"


def test_the_audit_page_follows_the_contract_and_shows_any_script(guest, guest_api):
    file = StoredFileFactory(content=convert_html_to_pdf("<p>The terms</p>"))
    contract = ContractFactory(contact=guest.contact, file=file)
    sign_contract(guest_api, contract, "한글")
    terms, audit = (page.extract_text() for page in read_signed_pdf(contract).pages)
    assert "The terms" in terms
    assert "한글" in audit
    assert contract.file_sha256 in audit


def test_a_file_that_is_no_pdf_is_embedded(guest_api, contract):
    sign_contract(guest_api, contract)
    assert read_signed_pdf(contract).attachments[contract.file.name] == [b"The terms"]


def test_a_failed_signed_file_is_retried(stub_signed_pdf, guest_api, contract, monkeypatch):
    def raise_error(contract):
        raise OSError

    with monkeypatch.context() as patch:
        patch.setattr(tasks, "store_signed_file", raise_error)
        sign_contract(guest_api, contract)
    with time_machine.travel(timezone.now() + tasks.RETRY_INTERVAL), run_as_new_process():
        tasks.enqueue_due_signed_files()
    contract.refresh_from_db()
    assert contract.signed_file
