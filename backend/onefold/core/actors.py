from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import models

from onefold.core.models import Organization


class Role(models.TextChoices):
    OWNER = "owner"
    ADMIN = "admin"
    MEMBER = "member"
    EDUCATOR = "educator"
    CLIENT = "client"
    LEARNER = "learner"


ADMIN_ROLES = frozenset({Role.OWNER, Role.ADMIN})
TEAM_ROLES = ADMIN_ROLES | {Role.MEMBER}
STAFF_ROLES = TEAM_ROLES | {Role.EDUCATOR}
ALL_ROLES = frozenset(Role)


@dataclass(frozen=True)
class Actor:
    """Who performs a write. A public visitor or a background job has no user and no role."""

    organization: Organization
    user_id: UUID | None = None
    role: Role | None = None
    # The contact that a client or learner signs in as.
    contact_id: UUID | None = None
    # The path that the write took, such as "api" or "import".
    source: str = "api"

    @property
    def reader_id(self) -> UUID | None:
        """The user whose private messages this actor may read. None for an API key."""
        return None if self.source == "api_key" else self.user_id


@dataclass(frozen=True)
class Credentials:
    """The value of `request.auth`: the caller, with one actor per role in the organization."""

    user_id: UUID
    session_id: UUID | None
    language: str
    actors: tuple[Actor, ...] = ()
    # Whether `actors` omits a staff role, for which the organization requires a second factor.
    needs_two_step: bool = False
    key_expires_at: datetime | None = None

    # DRF's IsAuthenticated permission reads this attribute.
    is_authenticated = True


# The caller of the current request, for code that has no serializer context.
request_actor: ContextVar[Actor | None] = ContextVar("request_actor", default=None)


@contextmanager
def activate_actor(actor: Actor) -> Iterator[None]:
    reset_token = request_actor.set(actor)
    try:
        yield
    finally:
        request_actor.reset(reset_token)
