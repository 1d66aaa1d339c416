"""Publishes WebSocket events after commit. Delivery is at most once: clients refetch."""

import asyncio
import logging
import os
from collections.abc import Iterable
from functools import cache, partial
from threading import Thread
from typing import Any
from uuid import UUID

from channels.layers import get_channel_layer
from django.db import transaction

from onefold.core.actors import STAFF_ROLES, Role
from onefold.core.json import dump_json
from onefold.core.tenancy import get_active_organization_id

logger = logging.getLogger(__name__)


def get_organization_group(organization_id: UUID) -> str:
    return f"organization.{organization_id}"


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


@cache
def get_publisher_loop(process_id: int) -> asyncio.AbstractEventLoop:
    """Start one event loop per process, so a write never waits for Redis or reconnects to it."""
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, name=f"publisher-{process_id}", daemon=True).start()
    return loop


async def send_to_group(group: str, message: dict[str, Any]) -> None:
    try:
        await get_channel_layer().group_send(group, message)  # type: ignore[union-attr]
    except Exception:
        logger.warning("Publishing to group %s failed.", group, exc_info=True)


def send_in_background(group: str, message: dict[str, Any]) -> None:
    asyncio.run_coroutine_threadsafe(send_to_group(group, message), get_publisher_loop(os.getpid()))


def publish_event(
    payload: dict[str, Any],
    roles: Iterable[Role] = STAFF_ROLES,
    user_ids: Iterable[UUID] = (),
    contact_ids: Iterable[UUID] = (),
) -> None:
    """Send `payload` to the active organization's sockets with a listed role, user or contact."""
    message = {
        "type": "forward.event",
        "text": dump_json(payload).decode(),
        "audience": [str(value) for value in (*roles, *user_ids, *contact_ids)],
    }
    group = get_organization_group(get_active_organization_id())
    transaction.on_commit(partial(send_in_background, group, message))


def publish_change(resource: str, record_id: UUID | None = None, **audience: Any) -> None:
    """Announce a change to one record of `resource`, or several. See publish_event()."""
    publish_event({"type": "record.changed", "resource": resource, "id": record_id}, **audience)


def reauthorize_sockets(user_id: UUID) -> None:
    """Make the user's open sockets check their access again, and close if it has ended."""
    message = {"type": "reauthorize.socket"}
    transaction.on_commit(partial(send_in_background, get_user_group(user_id), message))
