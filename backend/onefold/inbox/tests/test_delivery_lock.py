import pytest
from django.db import connection

from onefold.inbox.delivery import deliver_due_messages
from onefold.inbox.tests.support import start_thread
from tests.support import run_as_new_process


@pytest.fixture
def other_worker(organization):
    """A second database session, which holds the lock on the organization's texts."""
    with connection.Database.connect(**connection.get_connection_params()) as session:
        key = f"inbox.delivery:{organization.id}:sms"
        session.execute("SELECT pg_advisory_lock(hashtextextended(%s, 0))", [key])
        yield session


def test_text_waits_for_the_worker_that_is_sending_texts(api, sms_standin, ana, other_worker):
    start_thread(api, ana, "sms", "Friday?")
    assert len(sms_standin.received) == 0
    other_worker.execute("SELECT pg_advisory_unlock_all()")
    with run_as_new_process():
        deliver_due_messages(str(ana.organization_id))
    assert len(sms_standin.received) == 1


def test_email_does_not_wait_for_texts(api, email_standin, ana, other_worker):
    start_thread(api, ana, "email", "Friday?")
    assert len(email_standin.received) == 1
