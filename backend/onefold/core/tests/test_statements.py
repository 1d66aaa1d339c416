import pytest
from django.utils import timezone
from django_scopes import ScopeError

from onefold.contacts.models import Contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.statements import Parameter, Statement, select_by_id
from onefold.core.tenancy import organization_scope


def test_statement_binds_new_values_at_each_fetch(organization):
    ContactFactory(first_name="Ana", company="Acme")
    ContactFactory(first_name="Ben", company="100% Bolt")
    statement = Statement(
        Contact.objects.filter(company=Parameter("name")).values_list("first_name")
    )
    assert [statement.fetch_rows(name=name) for name in ("Acme", "100% Bolt")] == [
        [("Ana",)],
        [("Ben",)],
    ]


def test_statement_counts_its_rows(organization):
    ContactFactory.create_batch(2, company="Acme")
    statement = Statement(Contact.objects.filter(company=Parameter("name")))
    assert [statement.fetch_count(name=name) for name in ("Acme", "Bolt")] == [2, 0]


def test_statement_decodes_json_columns(organization):
    ContactFactory(custom_values={"size": 3})
    assert Statement(Contact.objects.values_list("custom_values")).fetch_rows() == [({"size": 3},)]


def test_reused_statement_keeps_no_row(organization):
    contact = ContactFactory()
    assert select_by_id(Contact).fetch_instance(id=contact.id) == contact
    Contact.objects.update(deleted_at=timezone.now())
    assert select_by_id(Contact).fetch_instance(id=contact.id) is None


def test_reused_statement_does_not_reach_another_organization(organization, other_organization):
    contact = ContactFactory()
    select_by_id(Contact).fetch_instance(id=contact.id)
    with organization_scope(other_organization.id):
        assert select_by_id(Contact).fetch_instance(id=contact.id) is None


def test_reused_statement_needs_an_active_organization():
    with pytest.raises(ScopeError):
        select_by_id(Contact)
