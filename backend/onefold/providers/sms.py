"""Twilio-compatible messages, calls and webhook signatures."""

import hmac
from base64 import b64encode
from dataclasses import dataclass
from typing import Any
from urllib.parse import quote, urlencode, urlsplit

from django.conf import settings
from django.http import HttpRequest, QueryDict
from django.utils.html import format_html

from onefold.providers.errors import ProviderOutcomeUnknown
from onefold.providers.http_api import FORM_CONTENT_TYPE, call_api, get_text
from onefold.providers.models import Provider

TIMEOUT_SECONDS = 15
# ProviderRejected.provider_code for a recipient who has texted STOP.
OPTED_OUT_CODE = "21610"


@dataclass(frozen=True)
class SentSms:
    id: str
    status: str


def call_account_api(
    provider: Provider, path: str, parameters: dict[str, str] | None = None
) -> dict[str, Any]:
    """GET `path`, or POST `parameters` to it. The API has no idempotency key for a POST."""
    credentials = b64encode(f"{provider.username}:{provider.secret}".encode()).decode()
    return call_api(
        provider,
        "POST" if parameters else "GET",
        f"/2010-04-01/Accounts/{quote(provider.username, safe='')}{path}.json",
        {"Authorization": f"Basic {credentials}", "Content-Type": FORM_CONTENT_TYPE},
        urlencode(parameters).encode() if parameters else None,
        timeout_seconds=TIMEOUT_SECONDS,
        is_repeatable=not parameters,
    )


def create_resource(
    provider: Provider, path: str, parameters: dict[str, str], status_callback_url: str
) -> dict[str, Any]:
    callback = {"StatusCallback": status_callback_url} if status_callback_url else {}
    result = call_account_api(
        provider, path, {"From": provider.from_address, **parameters, **callback}
    )
    if not result.get("sid"):
        raise ProviderOutcomeUnknown
    return result


def send_sms(provider: Provider, to: str, body: str, status_callback_url: str = "") -> SentSms:
    result = create_resource(provider, "/Messages", {"To": to, "Body": body}, status_callback_url)
    return SentSms(str(result["sid"]), str(result.get("status") or "queued"))


def start_call(
    provider: Provider, member_phone: str, contact_phone: str, status_callback_url: str = ""
) -> str:
    """Ring `member_phone`, connect it to `contact_phone` on answer, and return the call's id."""
    twiml = format_html(
        '<Response><Dial callerId="{}">{}</Dial></Response>', provider.from_address, contact_phone
    )
    parameters = {"To": member_phone, "Twiml": str(twiml)}
    return str(create_resource(provider, "/Calls", parameters, status_callback_url)["sid"])


def compute_signature(auth_token: str, url: str, parameters: QueryDict) -> bytes:
    pairs = sorted({(name, value) for name, values in parameters.lists() for value in values})
    text = url + "".join(name + value for name, value in pairs)
    return b64encode(hmac.digest(auth_token.encode(), text.encode(), "sha1"))


def has_valid_signature(provider: Provider, request: HttpRequest) -> bool:
    """Check a webhook against PUBLIC_URL, which the provider may sign with or without a port."""
    url = urlsplit(settings.PUBLIC_URL + request.get_full_path())
    host = url.netloc.removesuffix(f":{url.port}")
    port = url.port or (443 if url.scheme == "https" else 80)
    signature = request.headers.get("X-Twilio-Signature", "").encode()
    return bool(provider.secret) and any(
        hmac.compare_digest(
            signature,
            compute_signature(provider.secret, url._replace(netloc=netloc).geturl(), request.POST),
        )
        for netloc in (host, f"{host}:{port}")
    )


def check_connection(provider: Provider) -> None:
    get_text(call_account_api(provider, ""), "sid")
