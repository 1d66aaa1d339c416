import socket
from statistics import median
from time import monotonic

import pytest
from websockets.exceptions import ConnectionClosed

from dev.standins._base import ANY_ACCOUNT, Failure
from tests.system.client import receive_event
from tests.system.faults.audit import Audit, check_recovery
from tests.system.waiting import wait_until

# Less than one wait for Redis, and far more than an edit needs on a loaded machine.
MAX_EDIT_SECONDS = 1


def get_median_edit_seconds(load):
    durations = []
    for _index in range(9):
        start_time = monotonic()
        load.write_contact()
        durations.append(monotonic() - start_time)
    return median(durations)


def test_web_processes_are_killed(deployment, load):
    load.start()
    for name, port in zip(["web-0", "web-1"], deployment.web_ports, strict=True):
        deployment.kill_process(name)
        load.wait_for_contacts(3)
        deployment.start_process(name)
        deployment.wait_until_ready(port)
    check_recovery(deployment, load)


def test_workers_are_killed_during_sends(deployment, load):
    standins = [load.providers.email, load.providers.sms]
    for standin in standins:
        standin.fail_next(Failure.TIMEOUT)
    load.start()
    wait_until(
        lambda: not any(standin.queued_failures[ANY_ACCOUNT] for standin in standins),
        "an email and a text are accepted and unconfirmed",
    )
    for name in ["worker-0", "worker-1"]:
        deployment.kill_process(name)
        deployment.start_process(name)
    check_recovery(deployment, load)


def test_redis_is_emptied_and_restarted(deployment, load, redis):
    load.start()
    redis.delete_keys()
    load.wait_for_contacts(3)
    redis.suspend()
    try:
        suspended_seconds = get_median_edit_seconds(load)
        redis.stop()
        stopped_seconds = get_median_edit_seconds(load)
    finally:
        redis.stop()
        redis.start()
    check_recovery(deployment, load)
    assert max(suspended_seconds, stopped_seconds) < MAX_EDIT_SECONDS


def test_sockets_deliver_again_after_redis_restarts(deployment, load, redis):
    with load.client.open_socket(deployment.socket_port) as old_socket:
        redis.stop()
        redis.start()
        # Events may have been lost. The close makes the app reconnect and fetch again.
        with pytest.raises(ConnectionClosed):
            receive_event(old_socket, type="none")
    with load.client.open_socket(deployment.socket_port) as new_socket:
        for _port in deployment.web_ports:
            contact = load.client.post("/contacts", {"firstName": "Ana"})
            assert receive_event(new_socket, id=contact["id"])["type"] == "record.changed"


def test_postgres_crashes_and_restarts(deployment, load, postgres):
    load.start()
    postgres.stop()
    try:
        wait_until(lambda: len(load.retried_responses) >= 3, "writes are refused with 503")
    finally:
        postgres.start()
    load.wait_for_contacts(1)
    check_recovery(deployment, load)


def test_every_provider_hangs(deployment, load):
    client, providers = load.client, load.providers
    client.add_provider(providers.ai)
    client.fetch_json("PATCH", "/ai/settings", {"scoresLeads": False})
    client.add_provider(providers.storage)
    load.start()
    with socket.create_server(("127.0.0.1", 0)) as silent_imap_server:
        values = {"imapPort": silent_imap_server.getsockname()[1], "secret": "standin-password"}
        client.fetch_json("PATCH", f"/providers/{load.email_provider['id']}", values)
        providers.start_hanging()
        draft = {"request": "Spring offers", "channel": "sms"}
        waiting_requests = [
            load.executor.submit(client.send_request, "POST", "/ai/campaign-text", json=draft),
            load.executor.submit(
                client.send_request, "POST", "/files", fields={"file": ("a", "a")}
            ),
        ]
        # Each contact queues a text, so these are enough to occupy every worker thread.
        load.wait_for_contacts(40)
        condition = f"title = 'Call {load.write_contact()}'"
        audit = Audit(deployment, load)
        wait_until(lambda: audit.select_rows("id", "tasks_task", condition), "the workflow runs")
        statuses = [request.result().status for request in waiting_requests]
        providers.stop_hanging()
    check_recovery(deployment, load)
    assert statuses == [503, 503]
