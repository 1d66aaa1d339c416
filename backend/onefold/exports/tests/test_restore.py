from io import BytesIO, StringIO
from uuid import uuid4

import pytest
from django.core.management import CommandError, call_command
from django.db import connection

from dev.demo import load_demo_data
from onefold.accounts.models import Member, User
from onefold.administration.organization_deletion import delete_organization
from onefold.contacts.models import Contact
from onefold.contacts.tests.factories import ContactFactory, NoteFactory
from onefold.core.actors import Actor
from onefold.core.models import Organization
from onefold.core.tenancy import organization_scope
from onefold.exports.archive_format import InvalidArchive
from onefold.exports.restore import restore_archive
from onefold.exports.tests.archives import (
    edit_first_row,
    edit_manifest,
    export_entries,
    pack_entries,
)
from onefold.files.models import StoredFile
from onefold.files.services import read_content, store_file
from onefold.finance.models import Proposal
from onefold.finance.tests.factories import ProposalFactory
from onefold.inbox.models import Message


@pytest.fixture
def entries(organization, owner, actor):
    """An archive of an organization that this server no longer has."""
    NoteFactory(contact__first_name="Ana", contact__owner=owner.user)
    store_file(actor, "plan.txt", b"two floors")
    entries = export_entries()
    delete_organization(Organization.objects.get(id=organization.id))
    return entries


@pytest.fixture
def foreign_contact(other_organization):
    with organization_scope(other_organization.id):
        return ContactFactory(first_name="Eve")


def assert_refused(entries, expected_text):
    organization_count = Organization.objects.count()
    with pytest.raises(InvalidArchive, match=expected_text):
        restore_archive(pack_entries(entries))
    assert Organization.objects.count() == organization_count


def test_demo_data_survives_export_restore_and_export(db):
    load_demo_data()
    organization = Organization.objects.get(name="Harbor Realty")
    with organization_scope(organization.id):
        # A restore deliberately fails a message that was still queued, so let each finish first.
        Message.objects.filter(status="queued").update(status="sent", due_at=None)
        first_entries = export_entries()
        delete_organization(organization)
        connection.check_constraints()
        restore_archive(pack_entries(first_entries))
        second_entries = export_entries()
    for exported_entries in (first_entries, second_entries):
        edit_manifest(exported_entries, createdAt=None)
    assert second_entries == first_entries


def test_command_restores_rows_and_files(entries, organization, tmp_path):
    path, output = tmp_path / "export.zip", StringIO()
    path.write_bytes(pack_entries(entries).getvalue())
    call_command("import_organization", str(path), stdout=output)
    assert output.getvalue().strip() == str(organization.id)
    assert read_content(StoredFile.objects.get()) == b"two floors"


def test_command_names_a_missing_file(db):
    with pytest.raises(CommandError, match="No such file"):
        call_command("import_organization", "missing.zip")


def test_existing_user_is_matched_by_email_and_left_unchanged(owner, entries):
    existing_user = User.objects.create(email=owner.user.email, display_name="Local name")
    restore_archive(pack_entries(entries))
    contact_owner = Contact.objects.get().owner
    assert (contact_owner, contact_owner.display_name) == (existing_user, "Local name")


def test_archived_user_cannot_take_an_existing_users_id(owner, entries):
    User.objects.create(id=owner.user_id, email="local@example.com")
    restore_archive(pack_entries(entries))
    assert Member.objects.get().user.email == owner.user.email


def test_existing_organization_is_never_overwritten(owner):
    assert_refused(export_entries(), "already exists")


def test_row_cannot_take_another_organizations_id(entries, foreign_contact):
    edit_first_row(entries, "contacts.contact", id=foreign_contact.id)
    assert_refused(entries, "duplicate key")


def test_row_cannot_refer_to_another_organizations_row(entries, foreign_contact):
    edit_first_row(entries, "contacts.note", contact_id=foreign_contact.id)
    assert_refused(entries, "outside the archive")


def test_row_cannot_name_its_organization(entries, other_organization):
    edit_first_row(entries, "contacts.contact", organization_id=other_organization.id)
    assert_refused(entries, "no column organization_id")


def test_row_cannot_name_an_unlisted_user(entries):
    edit_first_row(entries, "contacts.contact", owner_id=User.objects.create(email="a@b.co").id)
    assert_refused(entries, "unlisted user")


def test_file_cannot_name_its_storage_key(entries):
    edit_first_row(entries, "files.storedfile", key="other/key")
    assert_refused(entries, "no column key")


def test_logo_cannot_be_another_organizations_file(entries, other_organization):
    with organization_scope(other_organization.id):
        stored_file = store_file(Actor(other_organization), "private.png", b"x")
    edit_first_row(entries, "core.organization", logo_id=stored_file.id)
    assert_refused(entries, "outside the archive")


@pytest.mark.parametrize(
    ("label", "values", "expected_text"),
    [
        ("core.organization", {"brand_color": "red"}, "brand_color"),
        ("contacts.contact", {"created_at": "soon"}, "contacts.contact.jsonl, line 1"),
        ("contacts.contact", {"tags": "vip"}, "must be an array"),
        ("contacts.contact", {"first_name": None}, "not-null"),
        ("contacts.note", {"contact_id": uuid4()}, "outside the archive"),
        ("accounts.member", {"role": "member"}, "no owner"),
        ("accounts.member", {"status": "asleep"}, "asleep"),
        ("files.storedfile", {"size_bytes": 3}, "unexpected size"),
    ],
)
def test_invalid_value_is_named(label, values, expected_text, entries):
    edit_first_row(entries, label, **values)
    assert_refused(entries, expected_text)


def test_truncated_table_is_refused(entries):
    assert_refused({**entries, "data/contacts.note.jsonl": b""}, "row count")


@pytest.mark.parametrize("values", [{"version": 2}, {"rowCounts": {"future.thing": 1}}])
def test_archive_of_a_newer_release_asks_for_an_upgrade(values, entries):
    edit_manifest(entries, **values)
    assert_refused(entries, "Upgrade Onefold")


def test_other_file_is_refused(db):
    with pytest.raises(InvalidArchive, match="not a zip file"):
        restore_archive(BytesIO(b"name,email"))


def test_rich_text_is_sanitized(owner, organization):
    ProposalFactory(body="<p>Hello</p><script>alert(1)</script>")
    entries = export_entries()
    delete_organization(Organization.objects.get(id=organization.id))
    restore_archive(pack_entries(entries))
    assert Proposal.objects.get().body == "<p>Hello</p>"
