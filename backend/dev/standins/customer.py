"""A page that sends an email or an SMS to the demo organization, as a customer would."""

from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from urllib.parse import urlencode
from urllib.request import Request, urlopen

import orjson
from flask import Flask, render_template_string, request

from dev.ports import CUSTOMER_PAGE_PORT, EMAIL_CONTROL_PORT, MAILBOX_PORT, SMS_PORT
from dev.standins._base import LOOPBACK_HOST, start_http_server
from dev.standins.mailbox import DEMO_ADDRESS

PAGE = """<!doctype html><meta charset="utf-8"><title>Write as a customer</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>body{max-width:520px;margin:24px auto;padding:0 16px;font:15px system-ui}
label{display:block;margin:10px 0}button{padding:8px 20px}
input:not([type]),textarea{display:block;box-sizing:border-box;width:100%;padding:8px;font:inherit}
[role=status]{padding:12px;border-radius:8px;background:#E3F4E4;color:#1B5E20}</style>
<h1>Write to Harbor Realty as a customer</h1>
{% if notice %}<p role="status">{{ notice }}</p>{% endif %}
<form method="post" action="/email" enctype="multipart/form-data"><h2>Email</h2>
<label>Name <input name="name" value="Kenji Mori"></label>
<label>Email address <input name="address" value="kenji@example.com" required></label>
<label>Subject <input name="subject" value="A question"></label>
<label>Email text <textarea name="body" rows="4" required></textarea></label>
<label>Attachment <input name="attachment" type="file"></label>
<label><input name="is_reply" type="checkbox"> Answer the last email to this address</label>
<button>Send email</button></form>
<form method="post" action="/sms"><h2>SMS</h2>
<label>Phone number <input name="sender" value="+12025550117" required></label>
<label>SMS text <textarea name="body" rows="2" required></textarea></label>
<button>Send SMS</button></form>"""


def call_standin(port: int, path: str, body: bytes | None = None, content_type: str = "") -> bytes:
    call = Request(f"http://{LOOPBACK_HOST}:{port}{path}", body, {"Content-Type": content_type})
    with urlopen(call, timeout=15) as response:
        return bytes(response.read())


def render_form(notice: str = "") -> str:
    return render_template_string(PAGE, notice=notice)


def send_email() -> str:
    form, email = request.form, EmailMessage()
    subject, body = form["subject"], form["body"]
    query = urlencode({"to": form["address"]})
    received = orjson.loads(call_standin(MAILBOX_PORT, f"/messages?{query}"))
    if "is_reply" in form and received:
        parent = received[0]
        email["In-Reply-To"] = parent["headers"]["Message-ID"]
        subject = f"Re: {parent['subject'].removeprefix('Re: ')}"
        quotation = "".join(f"\n> {line}" for line in parent["text"].splitlines())
        body += f"\n\nOn {parent['headers']['Date']}, Harbor Realty wrote:{quotation}"
    email["From"] = formataddr((form["name"], form["address"]))
    email["To"], email["Subject"] = DEMO_ADDRESS, subject
    email["Date"], email["Message-ID"] = formatdate(), make_msgid(domain="customer.example")
    email.set_content(body)
    if file := request.files.get("attachment"):
        email.add_attachment(file.read(), "application", "octet-stream", filename=file.filename)
    call_standin(EMAIL_CONTROL_PORT, "/_control/inbound", email.as_bytes(), "message/rfc822")
    return render_form("The email is in the mailbox. The inbox shows it within a few seconds.")


def send_sms() -> str:
    body = orjson.dumps({name: request.form[name] for name in ("sender", "body")})
    result = orjson.loads(call_standin(SMS_PORT, "/_control/inbound", body, "application/json"))
    return render_form(f"The SMS was posted. The server answered {result['status']}.")


def start_standin() -> None:
    app = Flask(__name__)
    app.get("/")(render_form)
    app.post("/email")(send_email)
    app.post("/sms")(send_sms)
    start_http_server(app, CUSTOMER_PAGE_PORT)
