"""A receiver of outgoing webhooks. `POST /hooks/<name>?status=500` chooses the response."""

from collections import deque

from flask import Flask, request

from dev.ports import WEBHOOK_RECEIVER_PORT
from dev.standins._base import LOOPBACK_HOST, Row, start_http_server


class WebhookReceiver:
    def __init__(self, port: int = 0) -> None:
        self.received: deque[Row] = deque(maxlen=20_000)
        app = Flask(type(self).__name__)
        app.post("/hooks/<name>")(self.receive_delivery)
        app.get("/hooks/<name>")(self.list_received)
        self.url = f"http://{LOOPBACK_HOST}:{start_http_server(app, port)}/hooks"

    def receive_delivery(self, name: str) -> tuple[Row, int, dict[str, str]]:
        headers = {key.lower(): value for key, value in request.headers}
        self.received.append(
            {"name": name, "headers": headers, "body": request.get_data().decode()}
        )
        status = request.args.get("status", 200, type=int)
        return {"ok": status < 300}, status, {"Location": f"{self.url}/redirected"}

    def list_received(self, name: str) -> list[Row]:
        return [row for row in list(self.received) if row["name"] == name]


def start_standin() -> None:
    WebhookReceiver(WEBHOOK_RECEIVER_PORT)
