"""A Twilio-compatible server. An account SID is "AC" and its provider's id."""

import hmac
import re
from base64 import b64encode
from threading import Timer
from typing import Any
from urllib.parse import urlencode
from uuid import UUID, uuid4

from django.conf import settings
from flask import request

from dev.ports import SMS_PORT
from dev.standins._base import DEMO_PROVIDER_IDS, Failure, HttpStandin, Row

AUTH_TOKEN = "standin-auth-token"
DEMO_ACCOUNT = f"AC{DEMO_PROVIDER_IDS['sms'].hex}"
FROM_NUMBER = "+12075550100"
INVALID_NUMBER = "+15005550001"
OPTED_OUT_NUMBER = "+15005550004"
UNDELIVERABLE_NUMBER = "+15005550009"
STOP_WORDS = {"STOP", "STOPALL", "UNSUBSCRIBE", "CANCEL", "END", "QUIT", "REVOKE", "OPTOUT"}
MAX_BODY_LENGTH = 1600
ACCOUNT_PATH = "/2010-04-01/Accounts/<account>"


def build_error(status: int, code: int, message: str) -> tuple[Row, int]:
    return {"code": code, "message": message, "status": status}, status


class SmsStandin(HttpStandin):
    api_prefix = "/2010-04-01/"

    def __init__(self, port: int = 0) -> None:
        super().__init__(port)
        # None posts no status callback until a test calls post_status().
        self.callback_delay_seconds: float | None = 0.5
        self.opted_out: set[tuple[str, str]] = set()
        self.auth_tokens: dict[str, str] = {}
        self.default_account = ""
        self.app.get(f"{ACCOUNT_PATH}.json")(self.get_account)
        self.app.post(f"{ACCOUNT_PATH}/Messages.json")(self.create_message)
        self.app.post(f"{ACCOUNT_PATH}/Calls.json")(self.create_call)
        self.app.post("/_control/inbound")(self.receive_inbound)

    def build_provider_values(self, provider_id: UUID) -> Row:
        self.default_account = f"AC{provider_id.hex}"
        return {
            "kind": "sms",
            "base_url": self.url,
            "username": self.default_account,
            "secret": AUTH_TOKEN,
            "from_address": FROM_NUMBER,
            "sends_per_minute": 60_000,
        }

    def reset(self) -> None:
        super().reset()
        self.opted_out.clear()

    def get_credentials(self) -> tuple[str, str]:
        credentials = request.authorization
        return (credentials.username or "", credentials.password or "") if credentials else ("", "")

    def build_failure_response(self, failure: Failure) -> Any:
        if failure == Failure.REFUSED:
            return build_error(401, 20003, "Authenticate")
        return build_error(429, 20429, "Too Many Requests")

    def get_account(self, account: str) -> Row:
        return {"sid": account, "status": "active"}

    def create_message(self, account: str) -> Any:
        recipient = request.form.get("To", "")
        if recipient == INVALID_NUMBER or not re.fullmatch(r"\+[1-9]\d{6,14}", recipient):
            return build_error(400, 21211, f"Invalid 'To' Phone Number: {recipient}")
        if recipient == OPTED_OUT_NUMBER or (account, recipient) in self.opted_out:
            return build_error(400, 21610, "Attempt to send to unsubscribed recipient")
        if not 0 < len(request.form.get("Body", "")) <= MAX_BODY_LENGTH:
            return build_error(400, 21617, "The body must have 1 to 1600 characters")
        final_status = "undelivered" if recipient == UNDELIVERABLE_NUMBER else "delivered"
        return self.accept_resource(account, "SM", ["sent", final_status])

    def create_call(self, account: str) -> Any:
        return self.accept_resource(account, "CA", ["completed"])

    def accept_resource(self, account: str, sid_prefix: str, statuses: list[str]) -> Any:
        self.auth_tokens[account] = self.get_credentials()[1]
        row = self.record_request(sid=sid_prefix + uuid4().hex, **request.form.to_dict())
        if self.callback_delay_seconds is not None and "StatusCallback" in row:
            for index, status in enumerate(statuses, start=1):
                Timer(index * self.callback_delay_seconds, self.post_status, [row, status]).start()
        return {"sid": row["sid"], "status": "queued"}, 201

    def post_signed_form(self, account: str, url: str, form: dict[str, str]) -> int:
        form = {"AccountSid": account, **form}
        text = url + "".join(name + form[name] for name in sorted(form))
        digest = hmac.digest(
            self.auth_tokens.get(account, AUTH_TOKEN).encode(), text.encode(), "sha1"
        )
        headers = {
            "Content-Type": "application/x-www-form-urlencoded",
            "X-Twilio-Signature": b64encode(digest).decode(),
        }
        return self.send_webhook(url, urlencode(form).encode(), headers)

    def post_status(self, row: Row, status: str) -> int:
        """Post the status callback of `row`, an item of `received`."""
        form = {"To": row["To"], "From": row["From"]}
        if row["sid"].startswith("CA"):
            form |= {"CallSid": row["sid"], "CallStatus": status, "CallDuration": "42"}
        else:
            form |= {"MessageSid": row["sid"], "MessageStatus": status}
        if status in {"undelivered", "failed"}:
            form["ErrorCode"] = "30003"
        return self.post_signed_form(row["account"], row["StatusCallback"], form)

    def post_inbound(self, sender: str, body: str, account: str = "", sid: str = "") -> int:
        """Deliver a customer's text to `account`, by default the last one configured."""
        account = account or self.default_account
        if body.strip().upper() in STOP_WORDS:
            self.opted_out.add((account, sender))
        elif body.strip().upper() == "START":
            self.opted_out.discard((account, sender))
        url = f"{settings.PUBLIC_URL}/public/sms-webhooks/{UUID(account.removeprefix('AC'))}"
        form = {"From": sender, "To": FROM_NUMBER, "Body": body, "NumMedia": "0"}
        return self.post_signed_form(
            account, url, {"MessageSid": sid or f"SM{uuid4().hex}", **form}
        )

    def receive_inbound(self) -> Row:
        body = request.get_json()
        return {"status": self.post_inbound(**{"account": DEMO_ACCOUNT, **body})}


def start_standin() -> None:
    SmsStandin(SMS_PORT).start()
