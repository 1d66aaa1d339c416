import re
from pathlib import Path

import pytest
from django.apps import apps
from django_scopes import ScopeError, scopes_disabled

from onefold.contacts.models import Contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import Role
from onefold.core.models import TenantModel
from onefold.core.tenancy import organization_scope, reuse_queryset
from tests.support import create_member, sign_in

SOURCE_DIRECTORY = Path(__file__).parent.parent / "onefold"
TENANT_MODELS = [model for model in apps.get_models() if issubclass(model, TenantModel)]

# Each file that may query across organizations, with the reason.
UNSCOPED_FILES = {
    "accounts/authentication.py": "finds the membership that opens the scope",
    "accounts/sessions.py": "lists a user's memberships",
    "core/pagination.py": "reads the rows whose ids a subquery in the scope selects",
    "core/relations.py": "lists hidden rows, filtered by the active organization",
    "core/schema.py": "generates the OpenAPI file, and runs no query",
    "core/tenancy.py": "resolves public links and finds due rows",
    "core/viewsets.py": "checks that a client-generated id is unused",
    "deals/pipelines.py": "checks that a client-generated stage id is unused",
    "files/cleanup.py": "finds every row that refers to given files, deleted records too",
    "providers/management/commands/reencrypt_secrets.py": "rewrites every stored secret",
}


def test_only_listed_files_leave_the_scope():
    unscoped_files = {
        str(path.relative_to(SOURCE_DIRECTORY))
        for path in SOURCE_DIRECTORY.rglob("*.py")
        if not {"tests", "migrations"} & set(path.parts)
        and re.search("scopes_disabled|_base_manager", path.read_text())
    }
    assert unscoped_files == set(UNSCOPED_FILES)


@pytest.mark.parametrize("model", TENANT_MODELS)
def test_query_without_an_organization_raises(model):
    with pytest.raises(ScopeError):
        model.objects.count()


def test_scope_rejects_none():
    with pytest.raises(ValueError, match="UUID"), organization_scope(None):
        pass


def test_member_of_another_organization_is_refused(organization, other_organization):
    member = create_member(Role.OWNER)
    member.organization = other_organization
    assert sign_in(member).get("/contacts").json()["code"] == "not_a_member"


def test_body_cannot_name_another_organizations_record(api, other_organization):
    with organization_scope(other_organization.id):
        contact = ContactFactory()
    response = api.post("/deals", {"title": "Loft", "contactId": str(contact.id)})
    assert list(response.json()["fields"]) == ["contactId"]


def test_body_cannot_name_another_organizations_user(api, other_organization):
    with organization_scope(other_organization.id):
        outsider = create_member(Role.OWNER)
    response = api.post("/contacts", {"firstName": "Ana", "ownerId": str(outsider.user_id)})
    assert list(response.json()["fields"]) == ["ownerId"]


def test_create_cannot_reuse_another_organizations_id(api, other_organization):
    with organization_scope(other_organization.id):
        contact = ContactFactory(first_name="Ana")
    response = api.post("/contacts", {"id": str(contact.id), "firstName": "Eve"})
    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


def test_manager_returns_the_rows_of_each_scope_in_turn(organization, other_organization):
    own_contact = ContactFactory()
    assert list(Contact.objects.all()) == [own_contact]
    with organization_scope(other_organization.id):
        other_contact = ContactFactory()
        assert list(Contact.objects.all()) == [other_contact]


def test_manager_returns_rows_created_after_its_first_query(organization):
    assert list(Contact.objects.get_queryset()) == []
    contact = ContactFactory()
    assert list(Contact.objects.get_queryset()) == [contact]


@reuse_queryset
def list_reused_contacts():
    return Contact.objects.all()


def test_reused_queryset_follows_the_scope(organization, other_organization):
    own_contact = ContactFactory()
    assert list(list_reused_contacts()) == [own_contact]
    with organization_scope(other_organization.id):
        assert list(list_reused_contacts()) == []


def test_reused_queryset_keeps_no_rows(organization):
    assert list(list_reused_contacts()) == []
    contact = ContactFactory()
    assert list(list_reused_contacts()) == [contact]


def test_reused_queryset_stays_scoped_when_first_built_without_scopes(
    organization, other_organization
):
    with organization_scope(other_organization.id):
        ContactFactory()
    with scopes_disabled():
        list_reused_contacts()
    assert list(list_reused_contacts()) == []
