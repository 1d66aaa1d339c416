import pytest

from dev.ports import PRODUCTION_TEST_PORT
from tests.system.databases import create_deployment


@pytest.fixture(scope="session")
def deployment(release, tmp_path_factory, mailbox):
    """Two web processes, a socket process, two workers and a scheduler."""
    directory = tmp_path_factory.mktemp("production")
    with create_deployment("production", PRODUCTION_TEST_PORT, release, directory, mailbox) as new:
        new.run_command("migrate")
        new.start_all()
        yield new


@pytest.fixture(scope="session")
def client(deployment):
    return deployment.create_organization("owner@example.com")
