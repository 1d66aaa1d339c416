from decimal import Decimal

import pytest
from rest_framework.exceptions import PermissionDenied, ValidationError

from onefold.actions.catalog import ACTIONS
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import Actor, Role
from onefold.core.tenancy import organization_scope
from onefold.deals.tests.factories import DealFactory
from onefold.finance.tests.factories import InvoiceFactory
from onefold.inbox.sending import MessageRefused
from onefold.tasks.tests.factories import TaskFactory
from tests.support import create_member, get_results, sign_in


@pytest.fixture
def educator(organization):
    return Actor(organization, create_member(Role.EDUCATOR).user_id, Role.EDUCATOR)


def test_update_changes_only_the_given_values(actor):
    contact = ContactFactory(first_name="Ana")
    params = {"contactId": str(contact.id), "values": {"company": "Acme", "phone": "2025550117"}}
    updated = ACTIONS["update_contact"].run(actor, params)
    assert (updated.first_name, updated.company, updated.phone) == ("Ana", "Acme", "+12025550117")


def test_update_without_values_is_invalid(actor):
    with pytest.raises(ValidationError):
        ACTIONS["update_deal"].run(actor, {"dealId": str(DealFactory().id), "values": {}})


def test_deferred_parameters_are_not_validated(actor):
    params = {"values": {"email": "{{email}}"}}
    values = ACTIONS["update_contact"].validate_params(actor, params, ["contactId", "values.email"])
    assert values == {"values": {}}


def test_add_tag_ignores_a_tag_that_differs_only_in_case(actor):
    params = {"contactId": str(ContactFactory(tags=["VIP"]).id), "tag": "vip"}
    assert ACTIONS["add_tag"].run(actor, params).tags == ["VIP"]


def test_invoice_defaults_to_the_value_of_its_deal(actor):
    deal = DealFactory(value=Decimal(250), contact=ContactFactory())
    params = {"contactId": str(deal.contact_id), "dealId": str(deal.id)}
    assert ACTIONS["create_invoice"].run(actor, params).total == 250


def test_payment_defaults_to_the_balance(actor):
    params = {"invoiceId": str(InvoiceFactory(status="sent").id)}
    assert ACTIONS["record_payment"].run(actor, params).status == "paid"


def test_workflow_email_respects_an_opt_out(organization, email_standin):
    contact = ContactFactory(email="ana@example.com", email_subscribed=False)
    params = {"contactId": str(contact.id), "body": "Hello"}
    with pytest.raises(MessageRefused):
        ACTIONS["send_email"].run(Actor(organization, source="workflow"), params)


def test_another_organizations_record_is_invalid(actor, other_organization):
    with organization_scope(other_organization.id):
        contact = ContactFactory()
    with pytest.raises(ValidationError):
        ACTIONS["delete_contact"].run(actor, {"contactId": str(contact.id)})


def test_educator_cannot_create_a_deal(educator):
    with pytest.raises(PermissionDenied):
        ACTIONS["create_deal"].run(educator, {"title": "Roof"})


def test_educator_cannot_complete_another_members_task(educator, owner):
    task = TaskFactory(assignee=owner.user)
    with pytest.raises(ValidationError):
        ACTIONS["complete_task"].run(educator, {"taskId": str(task.id)})


def test_catalog_lists_only_the_actions_of_the_callers_role(organization):
    types = get_results(sign_in(create_member(Role.EDUCATOR)), "/actions", field="type")
    assert "create_task" in types
    assert "send_email" not in types


def test_options_ignore_case_and_accents(api):
    DealFactory(title="Ático centro")
    DealFactory(title="Roof")
    query = {"kind": "deal", "search": "atico"}
    assert get_results(api, "/actions/options", query, "label") == ["Ático centro"]
