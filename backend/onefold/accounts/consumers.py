import asyncio
from typing import Any
from uuid import UUID

import orjson
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer

from onefold.accounts.authentication import load_credentials, parse_uuid
from onefold.core.actors import Credentials
from onefold.core.realtime import get_organization_group, get_user_group
from onefold.core.redis_monitor import wait_for_redis_failure
from onefold.core.refusal_logs import log_socket_refusal

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_SERVICE_RESTART = 1012
CLOSE_UNAUTHORIZED = 4401
CLOSE_FORBIDDEN = 4403


class EventConsumer(AsyncWebsocketConsumer):
    """Serves /ws. The first frame is {"token", "organizationId"}, and the answer is `ready`."""

    token = ""
    organization_id: UUID | None = None
    # The roles, user id and contact ids that an event's audience can name to reach this socket.
    identities: frozenset[str] = frozenset()

    async def connect(self) -> None:
        await self.accept()
        self.timeout_task = asyncio.create_task(self.close_after_timeout())
        self.monitor_task = asyncio.create_task(self.close_after_redis_failure())

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()
        self.monitor_task.cancel()

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.refuse_socket(None)

    async def refuse_socket(self, credentials: Credentials | None) -> None:
        # A socket that was ready and then lost its access, as at sign-out, made no failed attempt.
        if not self.groups:
            log_socket_refusal(self.scope, credentials.user_id if credentials else None)
        await self.close(CLOSE_FORBIDDEN if credentials else CLOSE_UNAUTHORIZED)

    async def close_after_redis_failure(self) -> None:
        """The client reconnects, which checks its access again, and fetches what it missed."""
        await wait_for_redis_failure()
        await self.close(CLOSE_SERVICE_RESTART)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.token:
            return
        self.timeout_task.cancel()
        try:
            frame = orjson.loads(text_data or "")
            self.token = str(frame["token"])
            self.organization_id = parse_uuid(frame.get("organizationId"))
        except (ValueError, KeyError, TypeError):
            await self.refuse_socket(None)
            return
        credentials = await self.authorize_or_close()
        if credentials:
            # Channels leaves the groups listed in self.groups on disconnect.
            self.groups = [
                get_organization_group(credentials.actors[0].organization.id),
                get_user_group(credentials.user_id),
            ]
            for group in self.groups:
                await self.channel_layer.group_add(group, self.channel_name)
            await self.send('{"type":"ready"}')

    async def authorize_or_close(self) -> Credentials | None:
        credentials: Credentials | None = await database_sync_to_async(load_credentials)(
            self.token, self.organization_id
        )
        if credentials is None or not credentials.actors:
            self.identities = frozenset()
            await self.refuse_socket(credentials)
            return None
        self.identities = frozenset(
            str(value)
            for actor in credentials.actors
            for value in (actor.role, actor.user_id, actor.contact_id)
            if value
        )
        return credentials

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base class switches to a thread to close database connections, for every socket.
        if message["type"] == "forward.event":
            await self.forward_event(message)
        else:
            await super().dispatch(message)

    async def forward_event(self, message: dict[str, Any]) -> None:
        if not self.identities.isdisjoint(message["audience"]):
            await self.send(message["text"])

    async def reauthorize_socket(self, message: dict[str, Any]) -> None:
        await self.authorize_or_close()
