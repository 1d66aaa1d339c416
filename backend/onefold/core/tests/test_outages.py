from collections import defaultdict
from unittest.mock import Mock

import kombu.exceptions
import psycopg.errors
import pytest
from django.db import OperationalError, connection

from onefold.contacts.tests.factories import ContactFactory
from onefold.core import events
from onefold.core.jobs import enqueue_task
from onefold.core.models import Event


def build_failing_function(error_class):
    def raise_error(*args, **kwargs):
        with connection.wrap_database_errors:
            raise error_class

    return raise_error


@pytest.mark.parametrize(
    ("error_class", "expected"),
    [
        (psycopg.OperationalError, (503, "database_unavailable")),
        (psycopg.errors.AdminShutdown, (503, "database_unavailable")),
        (psycopg.errors.DeadlockDetected, (503, "database_unavailable")),
        (psycopg.errors.ProgramLimitExceeded, (500, "server_error")),
    ],
)
def test_only_a_transient_database_error_answers_503(api, monkeypatch, error_class, expected):
    monkeypatch.setattr(events, "copy_rows", build_failing_function(error_class))
    api.raise_request_exception = False
    response = api.post("/contacts", {"firstName": "Ana"})
    assert (response.status_code, response.json()["code"]) == expected


def test_event_stays_pending_after_its_subscriber_deadlocks(actor, monkeypatch):
    monkeypatch.setattr(events, "subscribers_by_type", defaultdict(list))
    events.subscribe("contact.archived")(build_failing_function(psycopg.errors.DeadlockDetected))
    events.record_event(actor, "archived", ContactFactory())
    with pytest.raises(OperationalError):
        events.dispatch_events(str(actor.organization.id))
    assert Event.objects.get(type="contact.archived").is_pending


def test_failed_broker_is_not_tried_again_at_once():
    task = Mock(**{"apply_async.side_effect": kombu.exceptions.OperationalError})
    enqueue_task(task)
    enqueue_task(task)
    assert task.apply_async.call_count == 1
