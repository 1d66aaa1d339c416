"""Calls a deployment on loopback with the headers that its reverse proxy would send."""

import json
import re
from contextlib import contextmanager
from itertools import cycle
from urllib.parse import urlsplit

import urllib3
from websockets.sync.client import connect

from tests.system.waiting import TIMEOUT_SECONDS

PUBLIC_HOST = "onefold.example"
PUBLIC_URL = f"https://{PUBLIC_HOST}"


class Client:
    """Each request goes to the next of `ports`."""

    def __init__(self, ports, token=None, organization_id=None):
        self.ports = cycle(ports)
        self.token, self.organization_id = token, organization_id

    def copy_to(self, *ports):
        return Client(ports, self.token, self.organization_id)

    def send_request(self, method, url, headers=None, **options):
        """Return the response, whatever its status. Only the path and query of `url` are used."""
        all_headers = {
            "Authorization": self.token and f"Bearer {self.token}",
            "Connection": "close",
            "Host": PUBLIC_HOST,
            "X-Forwarded-For": "192.0.2.1",
            "X-Forwarded-Proto": "https",
            "X-Organization-Id": self.organization_id,
            **(headers or {}),
        }
        address = urlsplit(url)._replace(scheme="http", netloc=f"127.0.0.1:{next(self.ports)}")
        return urllib3.PoolManager().request(
            method,
            address.geturl(),
            headers={name: value for name, value in all_headers.items() if value},
            retries=False,
            timeout=TIMEOUT_SECONDS,
            **options,
        )

    def fetch_json(self, method, url, body=None, **options):
        response = self.send_request(method, url, json=body, **options)
        assert response.status < 300, f"{method} {url}: {response.status} {response.data[:500]}"
        return response.json() if response.data else None

    def get(self, url):
        return self.fetch_json("GET", url)

    def post(self, url, body=None, **options):
        return self.fetch_json("POST", url, body, **options)

    def is_ready(self):
        try:
            return self.send_request("GET", "/ready").status == 200
        except urllib3.exceptions.HTTPError:
            return False

    def sign_in(self, email, mailbox):
        self.post("/auth/magic", {"email": email})
        text = next(row["text"] for row in reversed(list(mailbox.received)) if email in row["to"])
        link_token = re.search(r"token=([\w-]+)", text)[1]
        self.token = self.post("/auth/magic/verify", {"token": link_token})["token"]
        self.organization_id = self.get("/me/memberships")["results"][0]["organization"]["id"]
        return self

    def add_provider(self, standin, **values):
        body = standin.app.test_client().get("/_control/provider").json
        return self.post("/providers", body | values)

    @contextmanager
    def open_socket(self, port):
        with connect(f"ws://127.0.0.1:{port}/ws", proxy=None, max_queue=None) as socket:
            socket.send(json.dumps({"token": self.token, "organizationId": self.organization_id}))
            receive_event(socket, type="ready")
            yield socket


def receive_event(socket, **expected_values):
    """Return the next event that has `expected_values`."""
    while True:
        event = json.loads(socket.recv(TIMEOUT_SECONDS))
        if expected_values.items() <= event.items():
            return event
