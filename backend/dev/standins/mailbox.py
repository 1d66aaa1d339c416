"""An SMTP server that keeps mail in memory, with a page and a JSON list to read it."""

import json
from collections import deque
from email import message_from_bytes, policy
from html import escape
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from typing import Any
from urllib.parse import parse_qs, urlsplit

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope

from dev.ports import MAILBOX_PORT, SMTP_PORT

PAGE = """<!doctype html><meta charset="utf-8"><title>Development mailbox</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>body{{max-width:680px;margin:24px auto;padding:0 16px;font:15px system-ui}}
details{{padding:12px 0;border-top:1px solid #ddd}}
iframe{{width:100%;height:460px;border:0}}</style>
<h1>Development mailbox</h1>{messages}"""
MESSAGE = """<details {state}><summary><b>{subject}</b> to {to}</summary>
<iframe sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="{body}"></iframe></details>"""

# The newest message is first.
messages: deque[dict[str, Any]] = deque(maxlen=1000)


def store_message(recipients: list[str], content: bytes) -> None:
    message = message_from_bytes(content, policy=policy.default)
    parts = {subtype: message.get_body([subtype]) for subtype in ("plain", "html")}
    messages.appendleft(
        {
            "to": recipients,
            "subject": str(message["Subject"]),
            "text": parts["plain"].get_content() if parts["plain"] else "",
            "html": parts["html"].get_content() if parts["html"] else "",
            "attachments": [part.get_filename() for part in message.iter_attachments()],
        }
    )


def render_message(index: int, message: dict[str, Any]) -> str:
    body = message["html"] or f"<pre>{escape(message['text'])}</pre>"
    return MESSAGE.format(
        state="" if index else "open",
        subject=escape(message["subject"]),
        to=escape(", ".join(message["to"])),
        body=escape(f'<base target="_blank">{body}'),
    )


class SmtpHandler:
    async def handle_DATA(self, server: Any, session: Any, envelope: Envelope) -> str:  # noqa: N802
        store_message(envelope.rcpt_tos, envelope.original_content or b"")
        return "250 OK"


class HttpHandler(BaseHTTPRequestHandler):
    """GET /messages?to=<address> answers JSON, and any other path the page."""

    def do_GET(self) -> None:
        url = urlsplit(self.path)
        recipients = set(parse_qs(url.query).get("to", []))
        matches = [message for message in list(messages) if recipients <= set(message["to"])]
        if url.path == "/messages":
            content_type, body = "application/json", json.dumps(matches)
        else:
            items = "".join(render_message(*item) for item in enumerate(matches[:50]))
            content_type, body = "text/html", PAGE.format(messages=items or "No mail yet.")
        self.send_response(200)
        self.send_header("Content-Type", f"{content_type}; charset=utf-8")
        self.send_header("Access-Control-Allow-Origin", "*")
        self.end_headers()
        self.wfile.write(body.encode())

    def log_message(self, format: str, *args: Any) -> None:
        """Keep requests out of the development console."""


def start_standin() -> None:
    Controller(SmtpHandler(), hostname="127.0.0.1", port=SMTP_PORT, ready_timeout=30).start()
    # A phone on the same network reads its demo sign-in link from this server.
    server = ThreadingHTTPServer(("0.0.0.0", MAILBOX_PORT), HttpHandler)
    Thread(target=server.serve_forever, daemon=True).start()
