import pytest

from dev.standins.webhooks import WebhookReceiver


@pytest.fixture(scope="session")
def running_receiver():
    return WebhookReceiver()


@pytest.fixture
def receiver(running_receiver):
    running_receiver.received.clear()
    return running_receiver


@pytest.fixture
def create_webhook(api, receiver):
    """Subscribe the receiver, which answers `status`, and return the response's body."""

    def post_webhook(*event_types, status=200):
        url = f"{receiver.url}/sample?status={status}"
        response = api.post("/webhooks", {"name": "Sync", "url": url, "eventTypes": event_types})
        assert response.status_code == 201, response.content
        return response.json()

    return post_webhook
