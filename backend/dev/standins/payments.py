"""A Stripe-compatible Checkout server. A secret key is "sk_test_" and its provider's id."""

import hmac
import json
from time import time
from typing import Any
from uuid import UUID, uuid4

from babel.numbers import format_currency
from django.conf import settings
from flask import abort, redirect, render_template_string, request

from dev.ports import PAYMENTS_PORT
from dev.standins._base import Failure, HttpStandin, Row

WEBHOOK_SECRET = "whsec_standin"
KEY_PREFIX = "sk_test_"
UNITS_BY_CURRENCY = {
    **dict.fromkeys("bif clp djf gnf jpy kmf krw mga pyg rwf vnd vuv xaf xof xpf".split(), 1),  # noqa: SIM905
    **dict.fromkeys(("bhd", "jod", "kwd", "omr", "tnd"), 1000),
}
CHECKOUT_PAGE = """<!doctype html><html lang="en"><meta charset="utf-8"><title>Test checkout</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>body{max-width:360px;margin:48px auto;padding:0 16px;font:16px system-ui}
button{width:100%;padding:14px;border:0;border-radius:8px;font:inherit;background:#1565c0;color:#fff}
</style><p>Test checkout. No money moves.</p><h1>{{ amount }}</h1><p>{{ session.description }}</p>
{% if session.status == "open" %}<form method="post"><button>Pay</button></form>
{% else %}<p>This checkout is {{ session.status }}.</p>{% endif %}
<p><a href="{{ session.cancel_url }}">Back</a></p></html>"""


def build_error(status: int, message: str, error_type: str = "invalid_request_error") -> Any:
    return {"error": {"type": error_type, "message": message}}, status


class PaymentsStandin(HttpStandin):
    """`received` holds the sessions."""

    api_prefix = "/v1/"

    def __init__(self, port: int = 0) -> None:
        super().__init__(port)
        self.replays: dict[tuple[str, str], tuple[Row, Row]] = {}
        self.app.get("/v1/checkout/sessions")(self.list_sessions)
        self.app.post("/v1/checkout/sessions")(self.create_session)
        self.app.post("/v1/checkout/sessions/<session_id>/expire")(self.expire_session)
        self.app.get("/pay/<session_id>")(self.render_checkout)
        self.app.post("/pay/<session_id>")(self.submit_checkout)

    def build_provider_values(self, provider_id: UUID) -> Row:
        return {
            "kind": "payments",
            "base_url": self.url,
            "secret": KEY_PREFIX + provider_id.hex,
            "webhook_secret": WEBHOOK_SECRET,
        }

    def build_failure_response(self, failure: Failure) -> Any:
        if failure == Failure.REFUSED:
            return build_error(401, "Invalid API Key provided.")
        return build_error(429, "Too many requests.", "rate_limit_error")

    def get_session(self, session_id: str) -> Row:
        return next((row for row in list(self.received) if row["id"] == session_id), None) or abort(
            404
        )

    def list_sessions(self) -> Row:
        return {"object": "list", "data": [], "has_more": False}

    def create_session(self) -> Any:
        form = request.form.to_dict()
        replay_key = (
            self.get_credentials()[0],
            request.headers.get("Idempotency-Key", uuid4().hex),
        )
        if replay_key in self.replays:
            first_form, first_response = self.replays[replay_key]
            message = "Keys for idempotent requests can only be used with the same parameters."
            is_same = first_form == form
            return first_response if is_same else build_error(400, message, "idempotency_error")
        price = "line_items[0][price_data]"
        if int(form[f"{price}[unit_amount]"]) <= 0:
            return build_error(400, "The amount must be positive.")
        session_id = f"cs_test_{uuid4().hex}"
        session = self.record_request(
            id=session_id,
            object="checkout.session",
            url=f"{self.url}/pay/{session_id}",
            status="open",
            payment_status="unpaid",
            amount_total=int(form[f"{price}[unit_amount]"]),
            currency=form[f"{price}[currency]"],
            description=form[f"{price}[product_data][name]"],
            client_reference_id=form.get("client_reference_id"),
            success_url=form["success_url"],
            cancel_url=form.get("cancel_url"),
        )
        self.replays[replay_key] = (form, dict(session))
        return session

    def expire_session(self, session_id: str) -> Any:
        session = self.get_session(session_id)
        if session["status"] != "open":
            return build_error(400, "Only a session with the status open can be expired.")
        session["status"] = "expired"
        return session

    def post_event(self, session: Row, event_type: str, **overrides: Any) -> int:
        """Post a signed event for `session`, with `overrides` in place of its values."""
        values = {name: value for name, value in session.items() if name != "account"}
        event = {
            "id": f"evt_{uuid4().hex}",
            "type": event_type,
            "data": {"object": values | overrides},
        }
        body, timestamp = json.dumps(event).encode(), int(time())
        digest = hmac.digest(WEBHOOK_SECRET.encode(), f"{timestamp}.".encode() + body, "sha256")
        headers = {
            "Content-Type": "application/json",
            "Stripe-Signature": f"t={timestamp},v1={digest.hex()}",
        }
        provider_id = UUID(session["account"].removeprefix(KEY_PREFIX))
        url = f"{settings.PUBLIC_URL}/public/payments-webhooks/{provider_id}"
        return self.send_webhook(url, body, headers)

    def pay_session(self, session: Row, **overrides: Any) -> int:
        session.update(status="complete", payment_status="paid")
        return self.post_event(session, "checkout.session.completed", **overrides)

    def render_checkout(self, session_id: str) -> str:
        session = self.get_session(session_id)
        amount = session["amount_total"] / UNITS_BY_CURRENCY.get(session["currency"], 100)
        text = format_currency(amount, session["currency"].upper(), locale="en")
        return render_template_string(CHECKOUT_PAGE, session=session, amount=text)

    def submit_checkout(self, session_id: str) -> Any:
        session = self.get_session(session_id)
        if session["status"] != "open":
            return self.render_checkout(session_id)
        self.pay_session(session)
        return redirect(session["success_url"], 303)


def start_standin() -> None:
    PaymentsStandin(PAYMENTS_PORT).start()
