from collections import defaultdict

import orjson
import pytest
from kombu.exceptions import OperationalError

from onefold.contacts.tests.factories import ContactFactory
from onefold.core import events
from onefold.core.actors import Actor
from onefold.core.models import Event
from onefold.core.tasks import sweep_pending_events
from onefold.deals.tests.factories import DealFactory
from tests.support import run_as_new_process


@pytest.fixture
def received_events(monkeypatch):
    monkeypatch.setattr(events, "subscribers_by_type", defaultdict(list))
    received = []
    events.subscribe("contact.created")(received.append)
    return received


def test_write_publishes_record_changed(api, published_events):
    contact = api.post("/contacts", {"firstName": "Ana"}).json()
    expected = {"type": "record.changed", "resource": "contacts", "id": contact["id"]}
    assert expected in [orjson.loads(message["text"]) for message in published_events]


def test_refused_write_publishes_nothing(api, published_events):
    api.post("/contacts", {})
    assert published_events == []


def test_subscriber_receives_an_event_once(api, received_events):
    api.post("/contacts", {"firstName": "Ana"})
    with run_as_new_process():
        sweep_pending_events()
    assert [event.type for event in received_events] == ["contact.created"]


@pytest.mark.parametrize(("source", "is_pending"), [("sms", True), ("api", False)])
def test_event_waits_only_for_a_subscriber_of_its_source(
    organization, received_events, source, is_pending
):
    events.subscribe("contact.updated", source="sms")(received_events.append)
    event = events.build_event(Actor(organization, source=source), "updated", ContactFactory())
    assert event.is_pending == is_pending


def test_contact_edit_queues_no_work(actor):
    assert not events.build_event(actor, "updated", ContactFactory()).is_pending


def test_sweep_delivers_an_event_that_the_broker_lost(api, received_events, monkeypatch):
    def refuse_connection(*args, **kwargs):
        raise OperationalError

    with monkeypatch.context() as patch:
        patch.setattr(events.dispatch_events, "apply_async", refuse_connection)
        assert api.post("/contacts", {"firstName": "Ana"}).status_code == 201
    with run_as_new_process():
        sweep_pending_events()
    assert len(received_events) == 1


def test_event_does_not_wait_behind_an_import(actor, received_events, monkeypatch):
    monkeypatch.setattr(events, "DISPATCH_BATCH_SIZE", 2)
    for source in ["import"] * 5 + ["api"]:
        events.record_event(Actor(actor.organization, source=source), "created", ContactFactory())
    events.dispatch_events(str(actor.organization.id))
    assert [event.source for event in received_events[:3]] == ["import", "import", "api"]


@pytest.mark.parametrize("event_type", ["pipeline.created", events.ALL_EVENTS])
def test_subscriber_receives_a_requested_event(api, monkeypatch, event_type):
    received = []
    monkeypatch.setattr(events, "subscribers_by_module", {"sample": received.append})
    events.request_events("sample", lambda: [event_type])
    api.post("/pipelines", {"name": "Rentals"})
    assert [event.type for event in received] == ["pipeline.created"]


def test_event_that_the_organization_did_not_request_is_not_pending(actor, monkeypatch):
    monkeypatch.setattr(events, "subscribers_by_module", {"sample": print})
    events.request_events("sample", lambda: ["deal.won"])
    actor.organization.refresh_from_db()
    events.record_event(actor, "archived", DealFactory())
    assert not Event.objects.get(type="deal.archived").is_pending
