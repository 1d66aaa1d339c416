from types import SimpleNamespace

import pytest
from django.db import connection

from dev.demo import load_demo_data
from onefold.accounts.models import Member, User
from onefold.attachments.models import Attachment
from onefold.contacts.models import Contact, Note
from onefold.contacts.tests.factories import ContactFactory, NoteFactory
from onefold.core.actors import Role
from onefold.core.errors import Conflict
from onefold.core.models import Event, IdempotencyRecord, Organization
from onefold.core.tenancy import organization_scope
from onefold.deals.tests.factories import DealFactory
from onefold.exports.tests.archives import export_entries
from onefold.files.tests.factories import StoredFileFactory
from tests.support import create_member, get_results, sign_in


@pytest.fixture
def contact(organization):
    return ContactFactory(first_name="Zuzana")


def erase(api, contact):
    return api.post(f"/contacts/{contact.id}/erase")


def test_erased_contact_cannot_be_restored(api, contact):
    erase(api, contact)
    assert api.post(f"/contacts/{contact.id}/restore").status_code == 404


def test_deleted_contact_can_be_erased(api, contact):
    contact.set_deleted(True)
    erase(api, contact)
    assert not Contact.including_deleted.exists()


def test_only_this_contacts_notes_are_erased(api, contact):
    NoteFactory(contact=contact)
    other_note = NoteFactory()
    erase(api, contact)
    assert Note.objects.get() == other_note


def test_deal_outlives_the_contact(api, contact):
    DealFactory(contact=contact)
    erase(api, contact)
    assert get_results(api, "/deals", field="contactId") == [None]


def test_log_records_the_erasure_without_the_name(api, contact):
    api.post("/notes", {"contactId": str(contact.id), "body": "Zuzana called"})
    erase(api, contact)
    assert get_results(api, "/audit-log", field="type")[0] == "contact.erased"
    assert "Zuzana" not in f"{api.get('/audit-log').text}{list(Event.objects.values())}"


def test_replayed_create_does_not_recreate_the_contact(api):
    request = {"data": {"firstName": "Zuzana"}, "headers": {"Idempotency-Key": "1"}}
    erase(api, Contact(id=api.post("/contacts", **request).json()["id"]))
    api.post("/contacts", **request)
    assert not Contact.objects.exists()
    assert b"Zuzana" not in IdempotencyRecord.objects.get().response_body


def test_guest_account_without_another_use_is_erased(api):
    guest = create_member(Role.CLIENT)
    erase(api, guest.contact)
    assert not User.objects.filter(id=guest.user_id).exists()


def test_module_can_refuse_an_erasure(api, contact, monkeypatch):
    def refuse_erasure(actor, contact):
        raise Conflict("Void the invoice first.", "open_invoice")

    module = SimpleNamespace(prepare_contact_erasure=refuse_erasure)
    monkeypatch.setattr("onefold.core.relations.import_submodules", lambda name: [module])
    assert erase(api, contact).json()["code"] == "open_invoice"


def test_contacts_file_is_removed_from_storage(api, contact, settings):
    stored_file = StoredFileFactory()
    Attachment.objects.create(contact=contact, file=stored_file)
    erase(api, contact)
    assert not (settings.MEDIA_ROOT / stored_file.key).exists()


def test_no_module_keeps_an_erased_demo_contacts_address(db):
    load_demo_data()
    with organization_scope(Organization.objects.get(name="Harbor Realty").id):
        client = sign_in(Member.objects.get(role=Role.OWNER))
        contacts = list(Contact.including_deleted.all())
        assert {erase(client, contact).status_code for contact in contacts} == {204}
        connection.check_constraints()
        entries = export_entries()
    # A blocked address has to stay blocked.
    del entries["data/inbox.suppression.jsonl"]
    addresses = [each.encode() for contact in contacts for each in contact.emails + contact.phones]
    assert [path for path in entries if any(each in entries[path] for each in addresses)] == []
