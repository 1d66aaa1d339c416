"""An SMTP and an IMAP server that keep mail in memory, with a page that shows the sent mail."""

import asyncio
import imaplib
from collections.abc import Coroutine
from threading import Thread
from typing import Any, Self
from uuid import UUID

from flask import Flask, Response, jsonify, render_template_string, request

from dev.ports import EMAIL_CONTROL_PORT, IMAP_PORT, MAILBOX_PORT, SMTP_PORT
from dev.standins._base import DEMO_PROVIDER_IDS, LOOPBACK_HOST, Row, Standin, start_http_server
from dev.standins._imap import DELIVERY_PASSWORD, start_imap_server
from dev.standins._smtp import start_smtp_server

DEMO_ADDRESS = "hello@harbor.example"
PAGE = """<!doctype html><meta charset="utf-8"><title>Development mailbox</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>body{max-width:680px;margin:24px auto;padding:0 16px;font:15px system-ui}
details{padding:12px 0;border-top:1px solid #ddd}
iframe{width:100%;height:460px;border:0}pre{white-space:pre-wrap}</style>
<h1>Development mailbox</h1>
{% for message in messages %}<details {{ "open" if loop.first }}>
<summary><b>{{ message.subject }}</b> to {{ message.to | join(", ") }}</summary>
{% if message.html %}<iframe sandbox="allow-popups allow-popups-to-escape-sandbox"
srcdoc="{{ '<base target=_blank>' ~ message.html }}"></iframe>
{% else %}<pre>{{ message.text }}</pre>{% endif %}</details>
{% else %}No mail yet.{% endfor %}"""


class EmailStandin(Standin):
    """`received` holds the mail that was sent by SMTP. An account is a user name."""

    def __init__(self, port: int = 0, smtp_port: int = 0, imap_port: int = 0) -> None:
        super().__init__(port)
        self.smtp_port = smtp_port
        self.imap_port = imap_port
        self.default_account = DEMO_ADDRESS
        self.loop = asyncio.new_event_loop()
        self.app.post("/_control/inbound")(self.receive_inbound)

    def start(self) -> Self:
        Thread(target=self.loop.run_forever, daemon=True).start()
        self.smtp_port = self.run_server(start_smtp_server(self, self.smtp_port))
        self.imap_port = self.run_server(start_imap_server(self, self.imap_port))
        return super().start()

    def run_server(self, start_server: Coroutine[Any, Any, asyncio.Server]) -> int:
        server = asyncio.run_coroutine_threadsafe(start_server, self.loop).result(timeout=15)
        return int(server.sockets[0].getsockname()[1])

    def build_provider_values(self, provider_id: UUID) -> Row:
        is_demo = provider_id == DEMO_PROVIDER_IDS["email"]
        self.default_account = DEMO_ADDRESS if is_demo else f"hello@{provider_id.hex[:8]}.example"
        return {
            "kind": "email",
            "smtp_host": LOOPBACK_HOST,
            "smtp_port": self.smtp_port,
            "smtp_security": "none",
            "imap_host": LOOPBACK_HOST,
            "imap_port": self.imap_port,
            "imap_security": "none",
            "username": self.default_account,
            "secret": "standin-password",
            "from_address": self.default_account,
            "sends_per_minute": 60_000,
        }

    def deliver_message(
        self, content: bytes, mailbox_name: str = "INBOX", account: str = ""
    ) -> None:
        """Append a raw message to a mailbox of `account`, by default the last one configured."""
        with imaplib.IMAP4(LOOPBACK_HOST, self.imap_port, timeout=15) as client:
            client.login(account or self.default_account, DELIVERY_PASSWORD)
            client.append(mailbox_name, "", "", content)

    def receive_inbound(self) -> Row:
        query = request.args
        self.deliver_message(
            request.get_data(), query.get("mailbox", "INBOX"), query.get("account", DEMO_ADDRESS)
        )
        return {}

    def find_messages(self) -> list[Row]:
        """Return the mail to every `to` of the query, with the newest first."""
        recipients = set(request.args.getlist("to"))
        return [row for row in reversed(list(self.received)) if recipients <= set(row["to"])]

    def list_messages(self) -> Response:
        response = jsonify(self.find_messages())
        response.access_control_allow_origin = "*"
        return response

    def render_messages(self) -> str:
        return render_template_string(PAGE, messages=self.find_messages()[:50])


def start_standin() -> None:
    standin = EmailStandin(EMAIL_CONTROL_PORT, SMTP_PORT, IMAP_PORT).start()
    page = Flask(__name__)
    page.get("/")(standin.render_messages)
    page.get("/messages")(standin.list_messages)
    # A phone on the same network reads its demo sign-in link from this server.
    start_http_server(page, MAILBOX_PORT, "0.0.0.0")
