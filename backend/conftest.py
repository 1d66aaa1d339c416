"""Fixtures for every module. `organization` is the active scope of the test's own code."""

import gc

import pytest
from django.utils import translation
from hypothesis import settings

from onefold.core.actors import Actor, Role
from onefold.core.tenancy import organization_scope
from onefold.files.rollbacks import uncommitted_writes
from tests.support import ApiClient, create_member, create_test_organization, sign_in

pytest_plugins = ["tests.standin_fixtures"]
# These start real processes, and run only when they are named.
collect_ignore = ["tests/system"]

# At the default threshold of 700 allocations, garbage collection takes an eighth of a run.
gc.set_threshold(50_000)

settings.register_profile("seeded", derandomize=True, max_examples=50, deadline=None, database=None)
settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def isolate_process_state(settings, tmp_path, monkeypatch):
    monkeypatch.setattr("onefold.core.jobs.broker_retry_time", 0.0)
    settings.MEDIA_ROOT = tmp_path / "media"
    yield
    translation.deactivate()
    # A test's transaction is rolled back outside any request, so nothing else discards these.
    uncommitted_writes.task_arguments_by_key.clear()


@pytest.fixture
def organization(db):
    organization = create_test_organization()
    with organization_scope(organization.id):
        yield organization


@pytest.fixture
def other_organization(db):
    return create_test_organization(name="Other Business")


@pytest.fixture
def owner(organization):
    return create_member(Role.OWNER)


@pytest.fixture
def actor(organization, owner):
    return Actor(organization, owner.user_id, Role.OWNER)


@pytest.fixture
def api(owner):
    """A client signed in as the owner."""
    return sign_in(owner)


@pytest.fixture
def visitor(db):
    """A client without a session."""
    return ApiClient()


@pytest.fixture
def published_events(monkeypatch):
    """The channel layer messages that committed writes have published."""
    messages = []
    monkeypatch.setattr(
        "onefold.core.realtime.send_in_background", lambda group, message: messages.append(message)
    )
    return messages
