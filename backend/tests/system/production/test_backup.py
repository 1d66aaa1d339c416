"""Follows docs/backups.md."""

import shutil
import subprocess

import pytest

from dev.ports import PRODUCTION_TEST_PORT
from dev.standins.sms import SmsStandin
from tests.system.databases import create_deployment, restore_database


@pytest.fixture
def empty_deployment(release, tmp_path, mailbox):
    with create_deployment("restored", PRODUCTION_TEST_PORT + 3, release, tmp_path, mailbox) as new:
        yield new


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
    empty_deployment.start_uvicorn()

    restored = client.copy_to(empty_deployment.socket_port)
    assert restored.get("/contacts?search=restored")["results"][0]["id"] == contact["id"]
    assert restored.send_request("GET", file_url).data == b"Hello"
    assert restored.post(f"/providers/{provider['id']}/test")["status"] == "working"
