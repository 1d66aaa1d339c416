"""Signed download URLs. Whoever holds one can read the file, so check permission first."""

from dataclasses import dataclass
from datetime import timedelta
from math import ceil
from uuid import UUID

from django.conf import settings
from django.core.signing import BadSignature, Signer
from django.utils import timezone

from onefold.accounts.sessions import list_memberships
from onefold.core.actors import STAFF_ROLES, Actor, request_actor
from onefold.core.models import Organization

DEFAULT_LIFETIME = timedelta(minutes=30)
# Expiry times are rounded up, so that a URL stays the same for long enough to be cached.
EXPIRY_STEP_SECONDS = 15 * 60
NO_EXPIRY = 0
# An API key's role can differ from that of its creator, whose membership the URL depends on.
ANY_STAFF_ROLE = "staff"


@dataclass(frozen=True)
class Grant:
    file_id: UUID
    # None for a URL that never expires.
    remaining_seconds: int | None
    # The membership that the URL was issued to, if it was issued to one.
    user_id: str = ""
    role: str = ""

    def build_actor(self, organization: Organization) -> Actor:
        """Return the caller that the URL was issued to."""
        source = "api_key" if self.role == ANY_STAFF_ROLE else "api"
        return Actor(organization, UUID(self.user_id) if self.user_id else None, source=source)

    def is_revoked(self, organization_id: UUID) -> bool:
        if not self.user_id:
            return False
        roles = STAFF_ROLES if self.role == ANY_STAFF_ROLE else [self.role]
        memberships = list_memberships(UUID(self.user_id))
        return not memberships.filter(organization=organization_id, role__in=roles).exists()


def get_signer() -> Signer:
    return Signer(salt="onefold.files.download", sep=".")


def get_file_path(
    file_id: UUID, lifetime: timedelta | None = DEFAULT_LIFETIME, holder: Actor | None = None
) -> str:
    """Return the download path, which stops working when `holder` loses their role.

    A `lifetime` of None never expires: use it for public images.
    """
    expiry = NO_EXPIRY
    if lifetime is not None:
        step_count = ceil((timezone.now() + lifetime).timestamp() / EXPIRY_STEP_SECONDS)
        expiry = step_count * EXPIRY_STEP_SECONDS
    value = f"{file_id.hex}.{expiry}"
    if holder and holder.user_id:
        role = ANY_STAFF_ROLE if holder.source == "api_key" else holder.role
        value += f".{holder.user_id.hex}.{role}"
    return f"/downloads/{get_signer().sign(value)}"


def get_file_url(file_id: UUID, lifetime: timedelta | None = DEFAULT_LIFETIME) -> str:
    """Return a URL for someone who does not sign in, such as a site's visitor."""
    return settings.PUBLIC_URL + get_file_path(file_id, lifetime)


def get_caller_file_url(file_id: UUID, lifetime: timedelta = DEFAULT_LIFETIME) -> str:
    """Return a URL for the caller of the current API request."""
    return settings.PUBLIC_URL + get_file_path(file_id, lifetime, request_actor.get())


def read_token(token: str) -> Grant | None:
    """Return None if `token` is forged or has expired."""
    try:
        file_id, expiry, *membership = get_signer().unsign(token).split(".")
    except BadSignature:
        return None
    if int(expiry) == NO_EXPIRY:
        return Grant(UUID(file_id), None, *membership)
    remaining_seconds = int(expiry) - int(timezone.now().timestamp())
    return Grant(UUID(file_id), remaining_seconds, *membership) if remaining_seconds > 0 else None
