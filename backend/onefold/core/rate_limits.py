from datetime import timedelta
from hashlib import sha256
from math import ceil

from django.db import transaction
from django.http import HttpRequest
from django.utils import timezone
from django.utils.translation import ngettext
from rest_framework.exceptions import APIException
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from onefold.core.models import RateLimitCounter


class RateLimited(APIException):
    status_code = 429
    default_code = "rate_limited"

    def __init__(self, retry_after: timedelta) -> None:
        # DRF sends `wait` as the Retry-After header.
        self.wait = ceil(retry_after.total_seconds())
        minute_count = ceil(self.wait / 60)
        message = ngettext(
            "Too many attempts. Try again in %d minute.",
            "Too many attempts. Try again in %d minutes.",
            minute_count,
        )
        super().__init__(message % minute_count)


def get_client_address(request: HttpRequest | Request) -> str:
    """Return the caller's IP address, trusting only TRUSTED_PROXY_COUNT proxies."""
    return str(BaseThrottle().get_ident(request))  # type: ignore[arg-type]


def enforce_rate_limit(key: str, limit: int, window: timedelta) -> None:
    """Count one request for `key`, and raise RateLimited past `limit` requests in `window`."""
    now = timezone.now()
    with transaction.atomic():
        counter, _is_new = RateLimitCounter.objects.select_for_update().get_or_create(
            key=sha256(key.encode()).hexdigest(),
            defaults={"request_count": 0, "expires_at": now + window},
        )
        if counter.expires_at <= now:
            counter.request_count, counter.expires_at = 0, now + window
        if counter.request_count >= limit:
            raise RateLimited(counter.expires_at - now)
        counter.request_count += 1
        counter.save()
