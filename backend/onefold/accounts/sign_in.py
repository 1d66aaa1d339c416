"""The final step of every sign-in method."""

from dataclasses import dataclass
from hashlib import sha256

from django.db import transaction
from django.utils import timezone

from onefold.accounts import magic_links, sessions
from onefold.accounts.models import MagicLink, NoticeKind, User
from onefold.accounts.notices import queue_notice
from onefold.accounts.two_step import check_second_factor

MAX_KNOWN_DEVICE_COUNT = 20


@dataclass(frozen=True)
class Device:
    name: str
    # A random value that the app keeps. None is a browser, which has no identity to remember.
    id: str | None
    client_address: str

    def get_digest(self) -> str:
        return sha256((self.id or self.name).encode()).hexdigest()


def record_sign_in(user: User, device: Device, is_by_link: bool) -> None:
    """Remember `device`, and notify the user if it is new. An opened link was its own notice."""
    digests = user.known_device_digests
    if device.id is not None and device.get_digest() not in digests:
        user.known_device_digests = [*digests, device.get_digest()][-MAX_KNOWN_DEVICE_COUNT:]
        # Version 0.1.0 set no last_login.
        if not is_by_link and (user.last_login or user.sessions.exists()):
            queue_notice(user, NoticeKind.NEW_DEVICE, device.name, device.client_address)
    user.last_login = timezone.now()
    user.save(update_fields=["known_device_digests", "last_login"])


def complete_sign_in(
    user: User,
    device: Device,
    two_step_code: str,
    link: MagicLink | None = None,
    is_by_link: bool = False,
) -> str:
    """Return a session token for `user`, who has passed the first factor.

    `link` stays usable until the second factor passes, so the caller can repeat the request with
    `two_step_code`. Call this outside a transaction, which would roll back a counted attempt.
    """
    if user.has_two_step:
        check_second_factor(user, two_step_code)
    with transaction.atomic():
        if link:
            magic_links.consume_link(link)
        record_sign_in(user, device, is_by_link)
        return sessions.start_session(user, device.name)
