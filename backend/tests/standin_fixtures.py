"""Each fixture starts a stand-in on a free loopback port and adds its provider, as `.provider`."""

from functools import cache
from importlib import import_module
from uuid import uuid4

import pytest

from onefold.core.actors import Actor
from onefold.providers.models import Provider
from onefold.providers.services import save_provider
from tests.support import ApiClient


@cache
def start_shared_standin(module_name, class_name):
    return getattr(import_module(f"dev.standins.{module_name}"), class_name)().start()


def post_webhook(url, body, headers):
    """Deliver a webhook through the test client, in the test's own thread and transaction."""
    content_type = headers.pop("Content-Type")
    return ApiClient().generic("POST", url, body, content_type, headers=headers).status_code


def configure_standin(organization, module_name, class_name):
    standin = start_shared_standin(module_name, class_name)
    standin.reset()
    # A timeout closes the connection at once, which an adapter treats the same way.
    standin.stall_seconds = 0
    standin.send_webhook = post_webhook
    provider = Provider(id=uuid4())
    values = standin.build_provider_values(provider.id)
    standin.provider = save_provider(Actor(organization), provider, values)
    return standin


@pytest.fixture
def ai_standin(organization):
    return configure_standin(organization, "ai", "AiStandin")


@pytest.fixture
def email_standin(organization):
    return configure_standin(organization, "mailbox", "EmailStandin")


@pytest.fixture
def sms_standin(organization):
    standin = configure_standin(organization, "sms", "SmsStandin")
    standin.callback_delay_seconds = None
    return standin


@pytest.fixture
def payments_standin(organization):
    return configure_standin(organization, "payments", "PaymentsStandin")


@pytest.fixture
def storage_standin(organization):
    return configure_standin(organization, "storage", "StorageStandin")
