from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone
from django.utils.dateparse import parse_datetime

from onefold.accounts.models import User
from onefold.administration.tasks import run_due_deletions
from onefold.contacts.models import Contact
from onefold.contacts.tests.factories import ContactFactory, NoteFactory
from onefold.core.actors import Role
from onefold.core.models import Organization
from onefold.core.tenancy import organization_scope
from onefold.files.tests.factories import StoredFileFactory
from tests.support import create_member, run_as_new_process, sign_in


@pytest.fixture
def other_member(owner):
    return create_member(Role.MEMBER)


def run_deletions_after(day_count):
    with time_machine.travel(timezone.now() + timedelta(days=day_count)), run_as_new_process():
        run_due_deletions()


def has_account(member):
    return User.objects.filter(id=member.user_id).exists()


def test_request_shows_a_date_within_30_days(other_member):
    client = sign_in(other_member)
    client.post("/me/deletion-request")
    due_at = parse_datetime(client.get("/me").json()["deletionDueAt"])
    assert timedelta(days=1) < due_at - timezone.now() <= timedelta(days=30)


@pytest.mark.parametrize(("day_count", "is_kept"), [(27, True), (29, False)])
def test_account_is_deleted_when_due(day_count, is_kept, other_member):
    sign_in(other_member).post("/me/deletion-request")
    run_deletions_after(day_count)
    assert has_account(other_member) == is_kept


def test_cancelled_request_deletes_nothing(other_member):
    client = sign_in(other_member)
    client.post("/me/deletion-request")
    client.delete("/me/deletion-request")
    run_deletions_after(31)
    assert has_account(other_member)


def test_deleted_users_records_go_to_the_owner(owner, other_member):
    NoteFactory(contact__owner=other_member.user, author=other_member.user)
    sign_in(other_member).post("/me/deletion-request")
    run_deletions_after(29)
    contact = Contact.objects.get()
    assert (contact.owner, contact.notes.count()) == (owner.user, 1)


def test_sole_owner_must_transfer_ownership_first(api):
    assert api.post("/me/deletion-request").json()["code"] == "sole_owner"


def test_two_owners_cannot_both_request_deletion(api):
    sign_in(create_member(Role.OWNER)).post("/me/deletion-request")
    assert api.post("/me/deletion-request").json()["code"] == "sole_owner"


def test_sole_owner_can_be_deleted_with_the_organization(api, owner):
    api.post("/organization/deletion-request")
    api.post("/me/deletion-request")
    run_deletions_after(29)
    assert (has_account(owner), Organization.objects.exists()) == (False, False)


def test_organization_is_not_kept_without_an_owner(api):
    api.post("/organization/deletion-request")
    api.post("/me/deletion-request")
    assert api.delete("/organization/deletion-request").json()["code"] == "sole_owner"


def test_cancelled_request_keeps_the_organization(api):
    api.post("/organization/deletion-request")
    api.delete("/organization/deletion-request")
    run_deletions_after(31)
    assert Organization.objects.exists()


def test_deleting_an_organization_keeps_the_others(api, other_organization):
    with organization_scope(other_organization.id):
        ContactFactory()
        api.post("/organization/deletion-request")
        run_deletions_after(29)
        assert (Organization.objects.get(), Contact.objects.count()) == (other_organization, 1)


def test_deleting_an_organization_removes_its_files_from_storage(api, settings):
    stored_file = StoredFileFactory()
    api.post("/organization/deletion-request")
    run_deletions_after(29)
    assert not (settings.MEDIA_ROOT / stored_file.key).exists()
