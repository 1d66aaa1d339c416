from dataclasses import replace
from datetime import timedelta
from decimal import Decimal

import pytest
from rest_framework.exceptions import PermissionDenied, ValidationError

from onefold.actions.catalog import ACTIONS
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import Actor, Role
from onefold.core.tenancy import organization_scope
from onefold.courses.tests.factories import CourseFactory
from onefold.deals.tests.factories import DealFactory
from onefold.finance.tests.factories import InvoiceFactory
from onefold.guests.services import find_guest
from onefold.inbox.sending import MessageRefused
from onefold.notifications.models import Notification
from onefold.tasks.tests.factories import TaskFactory
from onefold.webhooks.models import WebhookDelivery
from onefold.webhooks.tests.factories import WebhookFactory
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
    organization.address = "12 Quay Street"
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


def test_option_without_a_currency_has_an_empty_one(api):
    assert get_results(api, "/actions/options", {"kind": "member"}, "currency") == [""]


def test_webhook_call_carries_the_contact(actor):
    params = {"webhookId": str(WebhookFactory().id), "contactId": str(ContactFactory().id)}
    ACTIONS["call_webhook"].run(actor, params)
    assert params["contactId"] in str(
        WebhookDelivery.objects.get(event_type="workflow.called").body
    )


def test_enrollment_adds_the_contact_to_the_course(actor):
    contact = ContactFactory(email="ana@example.com")
    params = {"courseId": str(CourseFactory().id), "contactId": str(contact.id)}
    ACTIONS["enroll_learner"].run(actor, params)
    assert contact.enrollments.count() == 1


def test_portal_invitation_makes_the_contact_a_client(actor):
    contact = ContactFactory(email="ana@example.com")
    ACTIONS["invite_client"].run(actor, {"contactId": str(contact.id)})
    assert find_guest(contact.id, Role.CLIENT)


def test_meeting_lasts_the_given_minutes(actor):
    params = {"title": "Viewing", "startAt": "2031-05-02T09:00:00Z", "durationMin": "45"}
    meeting = ACTIONS["create_meeting"].run(actor, params)
    assert meeting.end_at - meeting.start_at == timedelta(minutes=45)


def test_campaign_text_is_escaped(actor):
    campaign = ACTIONS["create_campaign"].run(actor, {"body": "1 <b> 2"})
    assert campaign.body == "<p>1 &lt;b&gt; 2</p>"


def test_invoice_is_sent_by_email_by_default(actor, email_standin):
    invoice = ACTIONS["send_invoice"].run(actor, {"invoiceId": str(InvoiceFactory().id)})
    assert (invoice.status, invoice.sent_channel) == ("sent", "email")


def test_workflow_notifies_its_own_author(actor):
    params = {"userId": str(actor.user_id), "message": "New lead"}
    ACTIONS["notify_member"].run(replace(actor, source="workflow"), params)
    assert Notification.objects.get().title == "New lead"


def test_lose_deal_takes_a_reason(actor):
    params = {"dealId": str(DealFactory().id), "lostReason": "Price"}
    assert ACTIONS["lose_deal"].run(actor, params).lost_reason == "Price"


@pytest.mark.parametrize(("name", "status"), [("win_deal", "won"), ("lose_deal", "lost")])
def test_closing_a_deal_sets_its_status(actor, name, status):
    assert ACTIONS[name].run(actor, {"dealId": str(DealFactory().id)}).status == status
