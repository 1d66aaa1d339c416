import signal

import pytest

from dev.standins.mailbox import EmailStandin
from tests.system.release import build_release


@pytest.fixture(scope="session", autouse=True)
def tear_down_on_sigterm():
    """The servers have their own process groups, so only the fixtures' teardown ends them."""
    signal.signal(signal.SIGTERM, signal.default_int_handler)


@pytest.fixture(scope="session")
def release(tmp_path_factory):
    return build_release(tmp_path_factory.mktemp("release"))


@pytest.fixture(scope="session")
def mailbox():
    return EmailStandin().start()
