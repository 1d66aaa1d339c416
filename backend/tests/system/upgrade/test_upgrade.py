from pathlib import Path

import pytest

from dev.ports import PRODUCTION_TEST_PORT
from tests.system.client import Client
from tests.system.databases import create_deployment, restore_database

# `pg_dump --format custom --no-owner` of the demo data, at each released version.
RELEASED_DUMPS = sorted((Path(__file__).parent / "fixtures").glob("*.dump"))
RESOURCE_NAMES = [
    *("campaigns", "contacts", "courses", "deals", "forms", "invoices", "meetings", "proposals"),
    *("providers", "sites", "tasks", "threads", "webhooks", "workflows"),
]


@pytest.fixture
def empty_deployment(release, tmp_path, mailbox):
    with create_deployment("upgraded", PRODUCTION_TEST_PORT + 6, release, tmp_path, mailbox) as new:
        yield new


def count_rows(deployment):
    tables = deployment.run_query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    queries = [f"SELECT '{name}', count(*) FROM {name}" for (name,) in tables]
    return dict(deployment.run_query(" UNION ALL ".join(queries)))


@pytest.mark.parametrize("dump_path", RELEASED_DUMPS, ids=lambda path: path.stem)
def test_released_database_upgrades_with_its_data(empty_deployment, mailbox, dump_path):
    restore_database(empty_deployment, dump_path)
    old_counts = count_rows(empty_deployment)
    empty_deployment.run_command("migrate")
    new_counts = count_rows(empty_deployment)
    empty_deployment.start_uvicorn()
    client = Client([empty_deployment.socket_port]).sign_in("maya@harbor.example", mailbox)

    assert [name for name, count in old_counts.items() if new_counts.get(name, 0) < count] == []
    for name in RESOURCE_NAMES:
        record_id = client.get(f"/{name}")["results"][0]["id"]
        assert client.get(f"/{name}/{record_id}")["id"] == record_id
    assert client.post("/contacts", {"firstName": "Upgraded"})["displayName"] == "Upgraded"
