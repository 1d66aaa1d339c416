import socket
from datetime import timedelta

import orjson
import pytest
import standardwebhooks
import time_machine
from django.utils import timezone

from onefold.administration.erasure import erase_contact
from onefold.contacts.models import Contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.actors import Role
from onefold.core.tenancy import organization_scope
from onefold.inbox import chat
from onefold.webhooks import attempts, delivery
from onefold.webhooks.models import Webhook, WebhookDelivery
from onefold.webhooks.services import queue_delivery
from onefold.webhooks.tasks import purge_webhook_deliveries, sweep_due_webhooks
from onefold.webhooks.tests.factories import WebhookDeliveryFactory, WebhookFactory
from tests.support import create_member, get_results, run_as_new_process, sign_in


def create_contact(api):
    return api.post("/contacts", {"firstName": "Ana"}).json()


def sweep_after(**duration):
    with time_machine.travel(timezone.now() + timedelta(**duration)), run_as_new_process():
        sweep_due_webhooks()


def verify_request(request, secret):
    return standardwebhooks.Webhook(secret).verify(request["body"], request["headers"])


def list_received_types(receiver):
    return [orjson.loads(request["body"])["type"] for request in receiver.received]


def test_event_is_delivered_with_a_valid_signature(api, receiver, create_webhook):
    webhook = create_webhook("contact.created")
    contact = create_contact(api)
    (request,) = receiver.received
    payload = verify_request(request, webhook["secret"])
    assert (payload["type"], payload["data"]["recordId"]) == ("contact.created", contact["id"])


def test_log_shows_the_response(api, create_webhook):
    webhook = create_webhook("contact.created")
    create_contact(api)
    (row,) = get_results(api, "/webhook-deliveries", {"webhookId": webhook["id"]})
    assert (row["status"], row["responseStatus"], row["attemptCount"]) == ("succeeded", 200, 1)


def test_only_subscribed_webhooks_receive_an_event(api, receiver, create_webhook):
    create_webhook("contact.created")
    create_webhook("deal.won")
    api.patch(f"/webhooks/{create_webhook('contact.created')['id']}", {"isEnabled": False})
    create_contact(api)
    assert list_received_types(receiver) == ["contact.created"]


def test_wildcard_receives_organization_events(api, receiver, create_webhook):
    create_webhook("*")
    api.patch("/organization", {"name": "Harbor Homes"})
    assert "organization.updated" in list_received_types(receiver)


def test_another_organizations_event_is_not_delivered(receiver, create_webhook, other_organization):
    create_webhook("contact.created")
    with organization_scope(other_organization.id):
        create_contact(sign_in(create_member(Role.OWNER)))
    assert not receiver.received


def test_payload_has_no_message_text(receiver, create_webhook, actor):
    create_webhook("*")
    receiver.received.clear()
    actor.organization.refresh_from_db()
    direct_thread = chat.get_or_create_direct_thread(
        {actor.user_id, create_member("admin").user_id}
    )
    portal_thread = chat.get_or_create_portal_thread(ContactFactory())
    with run_as_new_process(), organization_scope(actor.organization.id):
        for thread in (direct_thread, portal_thread):
            chat.post_chat_message(actor, thread, "Confidential")
    assert list_received_types(receiver) == ["message.sent"]
    assert "Confidential" not in receiver.received[0]["body"]


def test_retry_waits_for_its_delay(api, receiver, create_webhook):
    create_webhook("contact.created", status=500)
    create_contact(api)
    sweep_after(seconds=10)
    assert len(receiver.received) == 1


def test_retry_keeps_the_id_and_the_body(api, receiver, create_webhook):
    create_webhook("contact.created", status=500)
    create_contact(api)
    sweep_after(minutes=1)
    first, second = receiver.received
    assert first["headers"]["webhook-id"] == second["headers"]["webhook-id"]
    assert first["body"] == second["body"]


def test_delivery_fails_after_ten_attempts(api, receiver, create_webhook):
    create_webhook("contact.created", status=500)
    create_contact(api)
    for day_count in range(2, 24, 2):
        sweep_after(days=day_count)
    assert (len(receiver.received), WebhookDelivery.objects.get().status) == (10, "failed")


def test_redirect_is_a_failure_and_is_not_followed(api, receiver, create_webhook):
    create_webhook("contact.created", status=307)
    create_contact(api)
    assert (len(receiver.received), WebhookDelivery.objects.get().failure) == (1, "error_status")


def test_status_410_disables_the_webhook(api, receiver, create_webhook):
    create_webhook("contact.created", status=410)
    create_contact(api)
    create_contact(api)
    sweep_after(days=1)
    assert (len(receiver.received), Webhook.objects.get().disabled_reason) == (1, "gone")


def test_disabling_cancels_pending_retries(api, create_webhook):
    webhook = create_webhook("contact.created", status=500)
    create_contact(api)
    api.patch(f"/webhooks/{webhook['id']}", {"isEnabled": False})
    assert WebhookDelivery.objects.values_list("status", "due_at").get() == ("failed", None)


def test_address_is_checked_again_on_delivery(api, receiver, create_webhook, settings):
    create_webhook("contact.created")
    settings.ALLOWED_PRIVATE_HOSTS = []
    create_contact(api)
    assert (len(receiver.received), WebhookDelivery.objects.get().failure) == (0, "private_address")


def test_timeout_pauses_the_webhooks_other_deliveries(organization, monkeypatch):
    monkeypatch.setattr(attempts, "TIMEOUT_SECONDS", 0.01)
    monkeypatch.setattr(delivery, "SLOW_FAILURE_DURATION", timedelta())
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        webhook = WebhookFactory(url=f"http://127.0.0.1:{silent_server.getsockname()[1]}")
        for _index in range(2):
            queue_delivery(webhook, "deal.won", {})
        sweep_after(seconds=0)
    assert sorted(WebhookDelivery.objects.values_list("failure", flat=True)) == ["", "no_response"]


def test_delivery_claimed_by_a_crashed_worker_is_sent_after_the_timeout(organization, receiver):
    webhook = WebhookFactory(url=f"{receiver.url}/sample")
    queue_delivery(webhook, "deal.won", {})
    delivery.claim_due_delivery(webhook.id)
    sweep_after(minutes=1)
    assert not receiver.received
    sweep_after(minutes=3)
    assert len(receiver.received) == 1


def test_undecryptable_secret_disables_the_webhook(api, receiver):
    webhook = WebhookFactory(url=f"{receiver.url}/sample", secret="")
    api.post(f"/webhooks/{webhook.id}/test")
    assert (len(receiver.received), Webhook.objects.get().disabled_reason) == (0, "secret_missing")


def test_test_delivery_is_not_retried(api, create_webhook):
    queued = api.post(f"/webhooks/{create_webhook(status=500)['id']}/test").json()
    assert api.get(f"/webhook-deliveries/{queued['id']}").json()["status"] == "failed"


def test_disabled_webhook_refuses_a_test(api):
    webhook = WebhookFactory(is_enabled=False)
    assert api.post(f"/webhooks/{webhook.id}/test").json()["code"] == "webhook_disabled"


def test_new_secret_signs_later_deliveries(api, receiver, create_webhook):
    path = f"/webhooks/{create_webhook()['id']}"
    secret = api.post(f"{path}/secret").json()["secret"]
    api.post(f"{path}/test")
    assert verify_request(receiver.received[0], secret)["type"] == "webhook.test"


def test_resend_delivers_a_failed_delivery_with_its_id(api, receiver):
    failed = WebhookDeliveryFactory(webhook__url=f"{receiver.url}/sample", attempt_count=10)
    api.post(f"/webhook-deliveries/{failed.id}/resend")
    assert receiver.received[0]["headers"]["webhook-id"] == str(failed.id)
    assert WebhookDelivery.objects.get().status == "succeeded"


def test_erasing_a_contact_deletes_its_deliveries(api, actor, create_webhook):
    create_webhook("contact.created")
    create_contact(api)
    assert WebhookDelivery.objects.exists()
    erase_contact(actor, Contact.objects.get())
    assert not WebhookDelivery.objects.exists()


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
def test_log_is_kept_for_30_days(organization, age_days, expected_count):
    WebhookDeliveryFactory(created_at=timezone.now() - timedelta(days=age_days))
    with run_as_new_process():
        purge_webhook_deliveries()
    assert WebhookDelivery.objects.count() == expected_count
