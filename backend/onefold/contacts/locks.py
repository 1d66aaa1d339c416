"""Advisory locks on an organization's contacts. Each lasts until the transaction ends."""

from django.db import connection

from onefold.core.actors import Actor


def lock_match_keys(actor: Actor, match_keys: list[str]) -> None:
    """Serialize transactions that share a key, so that they create one contact between them."""
    with connection.cursor() as cursor:
        for key in sorted(match_keys):
            lock_name = f"contact:{actor.organization.id}:{key}"
            cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [lock_name])


def lock_batch_writes(actor: Actor) -> None:
    """Serialize writes of many contacts, so that each sees the last one's and none deadlocks."""
    lock_match_keys(actor, ["batch"])
