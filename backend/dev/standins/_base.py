"""What the provider stand-ins share: failure modes, a record of requests, and control routes."""

import logging
import socket
from collections import defaultdict, deque
from collections.abc import Callable
from enum import StrEnum
from http.client import HTTPConnection
from threading import Thread
from time import sleep
from typing import Any, Self
from urllib.parse import urlsplit
from uuid import NAMESPACE_DNS, UUID, uuid4, uuid5

from flask import Flask, request
from werkzeug.serving import make_server

from dev.ports import API_PORT
from onefold.core.text import to_camel_case

LOOPBACK_HOST = "127.0.0.1"
ANY_ACCOUNT = ""
# The ids are fixed, so that the stand-ins can build the demo organization's webhook URLs.
DEMO_PROVIDER_IDS = {
    kind: uuid5(NAMESPACE_DNS, f"{kind}.harbor.example")
    for kind in ("ai", "email", "payments", "sms", "storage")
}

Row = dict[str, Any]
# Takes the URL, the body and the headers, and returns the response's status code.
WebhookSender = Callable[[str, bytes, dict[str, str]], int]


class Failure(StrEnum):
    """A key that equals one of these values always fails in that way."""

    REFUSED = "refused"
    RATE_LIMITED = "rate-limited"
    # The stand-in acts on the request and never answers it.
    TIMEOUT = "timeout"


def start_http_server(application: Any, port: int, host: str = LOOPBACK_HOST) -> int:
    """Serve a WSGI application in the background, and return its port. Port 0 picks a free one."""
    logging.getLogger("werkzeug").setLevel(logging.ERROR)
    server = make_server(host, port, application, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    return server.port


def post_to_development_server(url: str, body: bytes, headers: dict[str, str]) -> int:
    """Post a webhook to the local API, whichever host `url` names."""
    connection = HTTPConnection(LOOPBACK_HOST, API_PORT, timeout=15)
    try:
        connection.request(
            "POST", urlsplit(url)._replace(scheme="", netloc="").geturl(), body, headers
        )
        return connection.getresponse().status
    finally:
        connection.close()


class Standin:
    """An account is the key or user name of a request, so parallel tests do not share state."""

    def __init__(self, port: int = 0) -> None:
        self.port = port
        self.received: deque[Row] = deque(maxlen=20_000)
        self.queued_failures: defaultdict[str, deque[Failure]] = defaultdict(deque)
        # How long a timeout keeps the connection open before it closes without an answer.
        self.stall_seconds = 660.0
        self.send_webhook: WebhookSender = post_to_development_server
        self.app = Flask(type(self).__name__)
        self.app.get("/_control/received")(self.list_received)
        self.app.post("/_control/failures")(self.receive_failure)
        self.app.get("/_control/provider")(self.describe_new_provider)

    @property
    def url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.port}"

    def start(self) -> Self:
        self.port = start_http_server(self.app, self.port)
        return self

    def reset(self) -> None:
        self.received.clear()
        self.queued_failures.clear()

    def build_provider_values(self, provider_id: UUID) -> Row:
        """Return the column values of a provider that uses this stand-in."""
        raise NotImplementedError

    def fail_next(self, failure: str, count: int = 1, account: str = ANY_ACCOUNT) -> None:
        self.queued_failures[account].extend([Failure(failure)] * count)

    def get_failure_queue(self, account: str, key: str) -> deque[Failure]:
        if key in list(Failure):
            return deque([Failure(key)])
        return self.queued_failures[account] or self.queued_failures[ANY_ACCOUNT]

    def take_failure(self, account: str, key: str) -> Failure | None:
        queue = self.get_failure_queue(account, key)
        return queue.popleft() if queue else None

    def stall_request(self) -> None:
        sleep(self.stall_seconds)
        request.environ["werkzeug.socket"].shutdown(socket.SHUT_RDWR)

    def list_received(self) -> list[Row]:
        account = request.args.get("account")
        return [row for row in list(self.received) if account in {None, row["account"]}]

    def receive_failure(self) -> Row:
        self.fail_next(**request.get_json())
        return {}

    def describe_new_provider(self) -> Row:
        """Return a body for POST /providers."""
        provider_id = uuid4()
        values = self.build_provider_values(provider_id)
        return {"id": provider_id, **{to_camel_case(name): values[name] for name in values}}


class HttpStandin(Standin):
    """Applies the failure modes to each request under `api_prefix`."""

    api_prefix: str

    def __init__(self, port: int = 0) -> None:
        super().__init__(port)
        self.app.before_request(self.apply_failure)

    def get_credentials(self) -> tuple[str, str]:
        """Return the request's account and key. By default the bearer token is both."""
        token = request.headers.get("Authorization", "").removeprefix("Bearer").strip()
        return token, token

    def build_failure_response(self, failure: Failure) -> Any:
        raise NotImplementedError

    def record_request(self, **values: Any) -> Row:
        row = {"account": self.get_credentials()[0], **values}
        self.received.append(row)
        return row

    def apply_failure(self) -> Any:
        if request.path.startswith("/_control/") or not request.path.startswith(self.api_prefix):
            return None
        account, key = self.get_credentials()
        failure = self.take_failure(account, key) if key else Failure.REFUSED
        if failure == Failure.TIMEOUT:
            self.app.dispatch_request()
            self.stall_request()
            return ""
        return self.build_failure_response(failure) if failure else None
