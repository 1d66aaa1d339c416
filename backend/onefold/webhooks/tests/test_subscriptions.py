import pytest
from django.db import connection

from onefold.core.models import Event, IdempotencyRecord
from onefold.webhooks.export_rules import finish_restore
from onefold.webhooks.models import Webhook
from onefold.webhooks.subscriptions import MAX_WEBHOOK_COUNT
from onefold.webhooks.tests.factories import WebhookFactory


def test_secret_is_shown_only_on_creation(api, create_webhook):
    webhook = create_webhook()
    assert webhook["secret"].startswith("whsec_")
    assert "secret" not in api.get(f"/webhooks/{webhook['id']}").json()


def test_secret_is_stored_encrypted(create_webhook):
    secret = create_webhook()["secret"]
    with connection.cursor() as cursor:
        cursor.execute("SELECT secret FROM webhooks_webhook")
        assert secret.removeprefix("whsec_") not in cursor.fetchone()[0]


def test_idempotency_key_stores_no_secret(api, receiver):
    headers = {"Idempotency-Key": "1"}
    webhook = api.post("/webhooks", {"name": "Sync", "url": receiver.url}, headers=headers).json()
    assert api.post(f"/webhooks/{webhook['id']}/secret", headers=headers).status_code == 200
    assert not IdempotencyRecord.objects.exists()


@pytest.mark.parametrize(
    ("field", "value"),
    [("url", "hooks"), ("url", ""), ("eventTypes", ["deal.win"]), ("eventTypes", "deal.won")],
)
def test_invalid_value_is_reported_at_its_field(api, receiver, field, value):
    response = api.post("/webhooks", {"name": "Sync", "url": receiver.url, field: value})
    assert list(response.json()["fields"]) == [field]


def test_private_address_is_refused(api, receiver, settings):
    settings.ALLOWED_PRIVATE_HOSTS = []
    response = api.post("/webhooks", {"name": "Sync", "url": receiver.url})
    assert "private network" in response.json()["fields"]["url"][0]


def test_webhook_count_is_limited(api, receiver):
    WebhookFactory.create_batch(MAX_WEBHOOK_COUNT)
    assert api.post("/webhooks", {"name": "Sync", "url": receiver.url}).status_code == 400
    assert Webhook.objects.count() == MAX_WEBHOOK_COUNT


def test_wildcard_replaces_other_event_types(create_webhook):
    assert create_webhook("deal.won", "*")["eventTypes"] == ["*"]


def test_listed_event_types_are_accepted(api, create_webhook):
    event_types = api.get("/webhooks/event-types").json()["eventTypes"]
    assert create_webhook(*event_types)["eventTypes"] == sorted(event_types)


def test_deletion_withdraws_the_requested_events(api, create_webhook, organization):
    create_webhook("deal.won")
    api.delete(f"/webhooks/{create_webhook('task.created')['id']}")
    organization.refresh_from_db()
    assert organization.requested_events["webhooks"] == ["deal.won"]


def test_replacing_the_secret_is_in_the_audit_log(api):
    api.post(f"/webhooks/{WebhookFactory().id}/secret")
    assert Event.objects.get(type="webhook.updated").data["fields"] == ["secret"]


def test_restored_webhook_needs_a_new_secret_to_be_enabled(api):
    path = f"/webhooks/{WebhookFactory(secret='').id}"
    finish_restore()
    assert api.patch(path, {"isEnabled": True}).json()["code"] == "webhook_secret_missing"
    api.post(f"{path}/secret")
    assert api.patch(path, {"isEnabled": True}).json()["isEnabled"]
