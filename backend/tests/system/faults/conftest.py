from tempfile import TemporaryDirectory
from uuid import uuid4

import pytest

from dev.ports import FAULT_TEST_PORT
from tests.system.deployment import Deployment
from tests.system.faults.load import Load
from tests.system.faults.providers import Providers
from tests.system.faults.services import PostgresServer, RedisServer

pytest.register_assert_rewrite("tests.system.faults.audit")


@pytest.fixture(scope="session")
def postgres():
    # Only its owner can enter pytest's temporary directory, and PostgreSQL may run as another user.
    with TemporaryDirectory() as directory, PostgresServer(directory, FAULT_TEST_PORT) as server:
        yield server


@pytest.fixture(scope="session")
def redis(tmp_path_factory):
    with RedisServer(tmp_path_factory.mktemp("redis"), FAULT_TEST_PORT + 1) as server:
        yield server


@pytest.fixture(scope="session")
def deployment(release, tmp_path_factory, mailbox, postgres, redis):
    directory = tmp_path_factory.mktemp("faults")
    variables = {"DATABASE_URL": postgres.url, "REDIS_URL": redis.url, "MAILBOX_POLL_SECONDS": "5"}
    with Deployment(release, directory, FAULT_TEST_PORT + 2, mailbox, **variables) as deployment:
        deployment.run_command("migrate")
        deployment.start_all()
        yield deployment


@pytest.fixture
def load(deployment):
    """A new organization's load, which the test starts."""
    print(f"The processes' logs are in {deployment.directory}.")
    load = Load(deployment.create_organization(f"{uuid4().hex}@example.com"), Providers())
    load.prepare_organization()
    yield load
    load.is_stopped.set()
    load.providers.stop_hanging()
