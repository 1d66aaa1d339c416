from collections import Counter
from datetime import UTC, datetime, timedelta
from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.system.client import Client, receive_event
from tests.system.waiting import wait_until

WORKER_NAMES = ["worker-0", "worker-1"]


def wait_for_status(client, path, status):
    wait_until(lambda: client.get(path)["status"] == status, f"{path} is {status}")
    return client.get(path)


def test_owner_creates_a_contact_and_exports_it(client):
    client.post("/contacts", {"firstName": "Exported"})
    export = wait_for_status(client, f"/exports/{client.post('/exports')['id']}", "ready")
    archive = ZipFile(BytesIO(client.send_request("GET", export["fileUrl"]).data))
    assert b"Exported" in archive.read("data/contacts.contact.jsonl")


def test_web_process_serves_static_files(client):
    assert client.send_request("GET", "/static/administration/api-docs.js").status == 200


@pytest.mark.parametrize("port_index", range(3), ids=["web-0", "web-1", "uvicorn"])
def test_write_through_any_process_reaches_the_socket(deployment, client, port_index):
    port = [*deployment.web_ports, deployment.socket_port][port_index]
    with client.open_socket(deployment.socket_port) as socket:
        contact = client.copy_to(port).post("/contacts", {"firstName": "Ana"})
        assert receive_event(socket, id=contact["id"])["type"] == "record.changed"


def test_event_of_a_worker_reaches_the_socket(deployment, client):
    with client.open_socket(deployment.socket_port) as socket:
        export = client.post("/exports")
        assert receive_event(socket, type="export.ready")["id"] == export["id"]


def test_scheduled_campaign_is_sent_once_by_two_workers(deployment, client, mailbox):
    client.add_provider(mailbox)
    client.fetch_json("PATCH", "/organization", {"address": "1 Harbor Road"})
    addresses = [f"reader{index}@example.com" for index in range(5)]
    for address in addresses:
        client.post("/contacts", {"email": address, "tags": ["reader"]})
    values = {"name": "News", "audienceTag": "reader", "subject": "News", "body": "<p>Hi</p>"}
    path = f"/campaigns/{client.post('/campaigns', values)['id']}"
    scheduled_at = datetime.now(UTC) + timedelta(seconds=3)
    client.post(f"{path}/schedule", {"scheduledAt": scheduled_at.isoformat()})
    wait_for_status(client, path, "sent")
    recipients = [row["to"][0] for row in mailbox.received if row["subject"] == "News"]
    assert sorted(recipients) == addresses


def test_periodic_task_runs_on_one_of_two_workers(deployment):
    def count_runs():
        lines = deployment.list_log_lines(*WORKER_NAMES)
        sweeps = [line for line in lines if line.get("task", "").endswith(".sweep_campaigns")]
        return Counter(line["request_id"] for line in sweeps)

    wait_until(lambda: all(map(deployment.list_log_lines, WORKER_NAMES)), "both workers have run")
    assert set(wait_until(count_runs, "a sweep has run").values()) == {1}


def test_task_is_logged_with_the_id_of_its_request(deployment, client):
    request_id = client.send_request("POST", "/exports").headers["X-Request-Id"]

    def list_tasks():
        lines = deployment.list_log_lines(*WORKER_NAMES)
        return [line["task"] for line in lines if line["request_id"] == request_id]

    assert "onefold.exports.tasks.run_export" in wait_until(list_tasks, "the task is logged")


def test_logs_hold_no_token_or_signed_link(deployment, client):
    url = client.post("/files", fields={"file": ("note.txt", b"Hello")})["url"]
    client.copy_to(deployment.socket_port).send_request("GET", url)
    client.send_request("GET", url)
    logs = "".join(map(deployment.read_log, deployment.commands))
    link_token = max(url.split("/"), key=len)
    assert [secret for secret in (client.token, link_token, "token=") if secret in logs] == []


def test_rate_limit_follows_the_address_that_the_proxy_appends(deployment):
    def request_link(index, client_address):
        headers = {"X-Forwarded-For": f"203.0.113.{index}, {client_address}"}
        # One email address has a lower limit of its own.
        body = {"email": f"visitor{index}@example.com"}
        return Client(deployment.web_ports).send_request("POST", "/auth/magic", headers, json=body)

    statuses = [request_link(index, "198.51.100.1").status for index in range(61)]
    assert [*statuses[-2:], request_link(61, "198.51.100.2").status] == [202, 429, 202]
