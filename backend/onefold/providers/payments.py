"""Stripe-compatible Checkout sessions and their webhooks."""

import hmac
from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from urllib.parse import quote, urlencode

import orjson
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import ParseError

from onefold.providers.errors import InvalidProviderResponse, ProviderRejected
from onefold.providers.http_api import FORM_CONTENT_TYPE, call_api, get_text
from onefold.providers.models import Provider

TIMEOUT_SECONDS = 15
SIGNATURE_TOLERANCE_SECONDS = 300
SESSIONS_PATH = "/v1/checkout/sessions"
PAYMENT_EVENT_TYPES = {"checkout.session.completed", "checkout.session.async_payment_succeeded"}
# The provider's own exponents, which differ from ISO 4217 for currencies such as ISK and UGX.
ZERO_DECIMAL_CURRENCIES = "BIF CLP DJF GNF JPY KMF KRW MGA PYG RWF VND VUV XAF XOF XPF"
THREE_DECIMAL_CURRENCIES = "BHD JOD KWD OMR TND"


class InvalidWebhook(ParseError):
    default_code = "invalid_webhook"


@dataclass(frozen=True)
class CheckoutRequest:
    amount: Decimal
    currency: str
    description: str
    # Comes back as CheckoutEvent.reference.
    reference: str
    # Where the customer goes after paying or cancelling. A visit proves no payment.
    success_url: str
    cancel_url: str
    idempotency_key: str
    customer_email: str = ""


@dataclass(frozen=True)
class Checkout:
    """A session, which the provider keeps open for 24 hours."""

    id: str
    url: str


@dataclass(frozen=True)
class CheckoutEvent:
    """Events repeat and arrive in any order: record one payment per `checkout_id`."""

    id: str
    type: str
    checkout_id: str
    reference: str
    is_paid: bool
    amount: Decimal
    currency: str


def get_exponent(currency: str) -> int:
    if currency in ZERO_DECIMAL_CURRENCIES.split():
        return 0
    return 3 if currency in THREE_DECIMAL_CURRENCIES.split() else 2


def convert_to_minor_units(amount: Decimal, currency: str) -> int:
    exponent = get_exponent(currency)
    units = amount.scaleb(exponent)
    if units % (10 if exponent == 3 else 1):
        raise ProviderRejected(_("this exact amount cannot be paid online."))
    return int(units)


def call_checkout_api(
    provider: Provider, method: str, path: str, body: bytes | None = None, **headers: str
) -> dict[str, Any]:
    headers |= {"Authorization": f"Bearer {provider.secret}", "Content-Type": FORM_CONTENT_TYPE}
    return call_api(
        provider, method, SESSIONS_PATH + path, headers, body, timeout_seconds=TIMEOUT_SECONDS
    )


def create_checkout(provider: Provider, request: CheckoutRequest) -> Checkout:
    price = "line_items[0][price_data]"
    parameters = {
        "mode": "payment",
        "client_reference_id": request.reference,
        "success_url": request.success_url,
        "cancel_url": request.cancel_url,
        "line_items[0][quantity]": 1,
        f"{price}[currency]": request.currency.lower(),
        f"{price}[unit_amount]": convert_to_minor_units(request.amount, request.currency),
        f"{price}[product_data][name]": request.description,
        **({"customer_email": request.customer_email} if request.customer_email else {}),
    }
    headers = {"Idempotency-Key": request.idempotency_key}
    session = call_checkout_api(provider, "POST", "", urlencode(parameters).encode(), **headers)
    checkout = Checkout(get_text(session, "id"), get_text(session, "url"))
    if not checkout.url.startswith(("https://", "http://")):
        raise InvalidProviderResponse
    return checkout


def expire_checkout(provider: Provider, checkout_id: str) -> bool:
    """Close an open session. Return False if it was already complete, expired or unknown."""
    try:
        call_checkout_api(provider, "POST", f"/{quote(checkout_id, safe='')}/expire", b"")
    except ProviderRejected:
        return False
    return True


def has_valid_signature(secret: str, body: bytes, header: str) -> bool:
    entries = [entry.strip().partition("=") for entry in header.split(",")]
    timestamp = next((value for name, _sign, value in entries if name == "t"), "")
    if not (secret and timestamp.isdecimal() and len(timestamp) <= 12):
        return False
    if abs(timezone.now().timestamp() - int(timestamp)) > SIGNATURE_TOLERANCE_SECONDS:
        return False
    expected = hmac.digest(secret.encode(), f"{timestamp}.".encode() + body, "sha256").hex()
    return any(
        name == "v1" and hmac.compare_digest(value.encode(), expected.encode())
        for name, _sign, value in entries
    )


def verify_webhook(provider: Provider, body: bytes, signature_header: str) -> CheckoutEvent | None:
    """Check the Stripe-Signature header. Return None for an event that is not a checkout's."""
    if not has_valid_signature(provider.webhook_secret, body, signature_header):
        raise InvalidWebhook("The Stripe-Signature header does not match the body.")
    try:
        event = orjson.loads(body)
    except orjson.JSONDecodeError as error:
        raise InvalidWebhook("The body is not valid JSON.") from error
    match event:
        case {
            "id": str(event_id),
            "type": str(event_type),
            "data": {
                "object": {
                    "id": str(checkout_id),
                    "amount_total": int(units),
                    "currency": str(currency),
                } as session
            },
        } if event_type.startswith("checkout.session."):
            is_paid = session.get("payment_status") == "paid"
            return CheckoutEvent(
                id=event_id,
                type=event_type,
                checkout_id=checkout_id,
                reference=str(session.get("client_reference_id") or ""),
                is_paid=is_paid and event_type in PAYMENT_EVENT_TYPES,
                amount=Decimal(units).scaleb(-get_exponent(currency.upper())),
                currency=currency.upper(),
            )
    return None


def check_connection(provider: Provider) -> None:
    if "data" not in call_checkout_api(provider, "GET", "?limit=1"):
        raise InvalidProviderResponse
