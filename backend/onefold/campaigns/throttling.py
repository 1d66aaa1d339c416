"""Keeps campaigns to the provider's configured rate, and backs off while it fails."""

from datetime import timedelta

from django.utils import timezone

from onefold.campaigns.models import SendingThrottle

# Unused allowance accumulates for this long, which is a little over the sweep's interval.
BURST_WINDOW = timedelta(seconds=6)
FIRST_BACKOFF = timedelta(seconds=5)
MAX_BACKOFF = timedelta(hours=1)
MAX_CONSECUTIVE_FAILURE_COUNT = 8


def lock_throttle(channel: str) -> SendingThrottle:
    throttle, _is_new = SendingThrottle.objects.select_for_update().get_or_create(
        channel=channel, defaults={"next_send_at": timezone.now() - BURST_WINDOW}
    )
    return throttle


def get_send_interval(sends_per_minute: int) -> timedelta:
    return timedelta(minutes=1) / sends_per_minute


def count_allowed_sends(throttle: SendingThrottle, send_interval: timedelta) -> int:
    unused_time = min(timezone.now() - throttle.next_send_at, BURST_WINDOW)
    return max(0, unused_time // send_interval + 1)


def reserve_sends(throttle: SendingThrottle, send_interval: timedelta, send_count: int) -> None:
    start = max(throttle.next_send_at, timezone.now() - BURST_WINDOW)
    throttle.next_send_at = start + send_count * send_interval


def apply_backoff(throttle: SendingThrottle, retry_after_seconds: int | None) -> None:
    delay = FIRST_BACKOFF * 2**throttle.consecutive_failure_count
    requested_seconds = min(retry_after_seconds or 0, MAX_BACKOFF.total_seconds())
    throttle.next_send_at = timezone.now() + max(delay, timedelta(seconds=requested_seconds))
    throttle.consecutive_failure_count += 1
