"""Signed download URLs. Whoever holds one can read the file, so check permission first."""

from datetime import timedelta
from math import ceil
from uuid import UUID

from django.conf import settings
from django.core.signing import BadSignature, Signer
from django.utils import timezone

DEFAULT_LIFETIME = timedelta(minutes=30)
# Expiry times are rounded up, so that a URL stays the same for long enough to be cached.
EXPIRY_STEP_SECONDS = 15 * 60
NO_EXPIRY = 0


def get_signer() -> Signer:
    return Signer(salt="onefold.files.download", sep=".")


def get_file_path(file_id: UUID, lifetime: timedelta | None = DEFAULT_LIFETIME) -> str:
    """Return the download path. A `lifetime` of None never expires: use it for public images."""
    expiry = NO_EXPIRY
    if lifetime is not None:
        step_count = ceil((timezone.now() + lifetime).timestamp() / EXPIRY_STEP_SECONDS)
        expiry = step_count * EXPIRY_STEP_SECONDS
    return f"/downloads/{get_signer().sign(f'{file_id.hex}.{expiry}')}"


def get_file_url(file_id: UUID, lifetime: timedelta | None = DEFAULT_LIFETIME) -> str:
    return settings.PUBLIC_URL + get_file_path(file_id, lifetime)


def read_token(token: str) -> tuple[UUID, int | None] | None:
    """Return the file id and the seconds that `token` has left, or None if it is not valid."""
    try:
        file_id, expiry = get_signer().unsign(token).split(".")
    except BadSignature:
        return None
    if int(expiry) == NO_EXPIRY:
        return UUID(file_id), None
    remaining_seconds = int(expiry) - int(timezone.now().timestamp())
    return (UUID(file_id), remaining_seconds) if remaining_seconds > 0 else None
