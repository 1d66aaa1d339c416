"""Calls an HTTP provider's API, and turns each failure into a ProviderError."""

import re
from collections.abc import Mapping
from typing import Any

from django.utils.text import Truncator
from django.utils.translation import gettext as _

from onefold.core.outgoing_http import (
    ConnectionFailed,
    HttpResponse,
    OutgoingError,
    PrivateAddress,
    send_request,
)
from onefold.providers.errors import (
    InvalidProviderResponse,
    ProviderError,
    ProviderOutcomeUnknown,
    ProviderRejected,
    ProviderUnavailable,
)
from onefold.providers.models import Provider
from onefold.providers.status import record_refusal, record_success

FORM_CONTENT_TYPE = "application/x-www-form-urlencoded"
MAX_REASON_LENGTH = 300
# OpenAI reports an account without credit as 429, like a rate limit.
BILLING_ERROR_PATTERN = re.compile(
    r"insufficient_quota|credit_balance_exhausted|spend_limit_exceeded|usage_limit_exceeded"
)


def describe_connection_error(error: Exception) -> ProviderError:
    if isinstance(error, PrivateAddress):
        return ProviderRejected(_("its address is on a private network."))
    if isinstance(error, ConnectionFailed):
        return ProviderUnavailable(_("The provider could not be reached. Check its address."))
    return ProviderUnavailable()


def clean_reason(reason: str, secret: str) -> str:
    """Shorten a provider's own error text, and remove `secret` if the provider echoed it."""
    reason = reason.replace(secret, "…") if secret else reason
    return Truncator(" ".join(reason.replace("\0", "").split())).chars(MAX_REASON_LENGTH)


def read_error_details(response: HttpResponse) -> dict[str, Any]:
    """OpenAI and Stripe nest the details under "error", and Twilio does not."""
    body = response.parse_json()
    details = body.get("error", body) if isinstance(body, dict) else None
    return details if isinstance(details, dict) else {"message": details}


def describe_response_error(
    provider: Provider, response: HttpResponse, is_repeatable: bool
) -> ProviderError:
    details = read_error_details(response)
    code = str(details.get("code") or "")
    is_billing_error = BILLING_ERROR_PATTERN.search(f"{code} {details.get('type')}")
    if response.status_code in {401, 402, 403} or is_billing_error:
        return record_refusal(provider)
    if response.status_code in {408, 429, 503} or (response.status_code >= 500 and is_repeatable):
        retry_after = response.headers.get("Retry-After", "")
        return ProviderUnavailable(
            _("The provider is busy. Try again in a moment."),
            int(retry_after) if re.fullmatch(r"[0-9]{1,6}", retry_after) else None,
        )
    if response.status_code >= 500:
        return ProviderOutcomeUnknown()
    reason = str(details.get("message") or f"HTTP {response.status_code}")
    return ProviderRejected(clean_reason(reason, provider.secret), code)


def call_api(
    provider: Provider,
    method: str,
    path: str,
    headers: Mapping[str, str],
    body: bytes | None = None,
    *,
    timeout_seconds: float,
    is_repeatable: bool = True,
) -> dict[str, Any]:
    """Return the response's JSON object. `is_repeatable` marks an idempotent request."""
    url = provider.base_url + path
    try:
        response = send_request(
            method, url, timeout_seconds=timeout_seconds, headers=headers, body=body
        )
    except OutgoingError as error:
        if is_repeatable or isinstance(error, ConnectionFailed):
            raise describe_connection_error(error) from error
        raise ProviderOutcomeUnknown from error
    if not response.is_success:
        raise describe_response_error(provider, response, is_repeatable)
    result = response.parse_json()
    if not isinstance(result, dict):
        raise InvalidProviderResponse if is_repeatable else ProviderOutcomeUnknown
    record_success(provider)
    return result


def get_text(result: Mapping[str, Any], key: str) -> str:
    value = result.get(key)
    if not isinstance(value, str):
        raise InvalidProviderResponse
    return value.replace("\0", "")
