import secrets
from datetime import datetime, timedelta
from hashlib import sha256

from django.db import transaction

from onefold.accounts.models import ApiKey
from onefold.accounts.roles import check_grantable
from onefold.core.actors import Actor
from onefold.core.events import record_event
from onefold.core.realtime import reauthorize_sockets

KEY_PREFIX = "onefold_"
VISIBLE_LENGTH = len(KEY_PREFIX) + 4
EXPIRY_NOTICE_PERIOD = timedelta(days=14)


def get_key_digest(key: str) -> str:
    """A key has 256 random bits, so an unsalted hash protects it."""
    return sha256(key.encode()).hexdigest()


@transaction.atomic
def create_api_key(
    actor: Actor, name: str, role: str, expires_at: datetime | None = None
) -> tuple[ApiKey, str]:
    """Return the new row and its key, which is stored only as a digest."""
    check_grantable(actor, role)
    key = KEY_PREFIX + secrets.token_hex(32)
    api_key = ApiKey.objects.create(
        name=name,
        role=role,
        creator_id=actor.user_id,  # type: ignore[misc]
        prefix=key[:VISIBLE_LENGTH],
        digest=get_key_digest(key),
        expires_at=expires_at,
        expiry_check_at=expires_at - EXPIRY_NOTICE_PERIOD if expires_at else None,
    )
    record_event(actor, "created", api_key, name=name, role=role)
    return api_key, key


@transaction.atomic
def revoke_api_key(actor: Actor, api_key: ApiKey) -> None:
    record_event(actor, "revoked", api_key, name=api_key.name)
    api_key.delete()
    reauthorize_sockets(api_key.creator_id)
