"""Backup, restore and upgrade, with the commands of docs/backups.md and one uvicorn process."""

import shutil
import subprocess
from pathlib import Path

import pytest

from dev.standins.sms import SmsStandin
from tests.system.client import Client

# `pg_dump --format custom --no-owner` of the demo data, at each released version.
RELEASED_DUMPS = sorted((Path(__file__).parent / "fixtures").glob("*.dump"))
RESOURCE_NAMES = [
    *("campaigns", "contacts", "courses", "deals", "forms", "invoices", "meetings", "proposals"),
    *("providers", "sites", "tasks", "threads", "webhooks", "workflows"),
]


def restore_database(deployment, dump_path):
    url = deployment.variables["DATABASE_URL"]
    options = ["--no-owner", "--single-transaction", "--dbname", url]
    subprocess.run(["pg_restore", *options, dump_path], check=True)


def start_uvicorn(deployment):
    deployment.start_process("sockets")
    deployment.wait_until_ready(deployment.socket_port)


def count_rows(deployment):
    tables = deployment.run_query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    queries = [f"SELECT '{name}', count(*) FROM {name}" for (name,) in tables]
    return dict(deployment.run_query(" UNION ALL ".join(queries)))


def test_backup_restores_records_files_and_secrets(deployment, client, empty_deployment, tmp_path):
    contact = client.post("/contacts", {"firstName": "Restored"})
    file_url = client.post("/files", fields={"file": ("note.txt", b"Hello")})["url"]
    provider = client.add_provider(SmsStandin().start())
    source, target = deployment.variables, empty_deployment.variables
    dump_options = ["--format", "custom", "--file", tmp_path / "onefold.dump"]
    subprocess.run(["pg_dump", *dump_options, source["DATABASE_URL"]], check=True)

    restore_database(empty_deployment, tmp_path / "onefold.dump")
    shutil.copytree(source["MEDIA_ROOT"], target["MEDIA_ROOT"])
    target.update(SECRET_KEY=source["SECRET_KEY"], ENCRYPTION_KEY=source["ENCRYPTION_KEY"])
    start_uvicorn(empty_deployment)

    restored = client.copy_to(empty_deployment.socket_port)
    assert restored.get("/contacts?search=restored")["results"][0]["id"] == contact["id"]
    assert restored.send_request("GET", file_url).data == b"Hello"
    assert restored.post(f"/providers/{provider['id']}/test")["status"] == "working"


@pytest.mark.parametrize("dump_path", RELEASED_DUMPS, ids=lambda path: path.stem)
def test_released_database_upgrades_with_its_data(empty_deployment, mailbox, dump_path):
    restore_database(empty_deployment, dump_path)
    old_counts = count_rows(empty_deployment)
    empty_deployment.run_command("migrate")
    new_counts = count_rows(empty_deployment)
    start_uvicorn(empty_deployment)
    client = Client([empty_deployment.socket_port]).sign_in("maya@harbor.example", mailbox)

    assert [name for name, count in old_counts.items() if new_counts.get(name, 0) < count] == []
    for name in RESOURCE_NAMES:
        record_id = client.get(f"/{name}")["results"][0]["id"]
        assert client.get(f"/{name}/{record_id}")["id"] == record_id
    assert client.post("/contacts", {"firstName": "Upgraded"})["displayName"] == "Upgraded"
