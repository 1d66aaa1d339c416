"""The channel layer reconnects to Redis silently, so sockets learn here that events were lost."""

import asyncio
from contextlib import suppress

from django.conf import settings
from redis.asyncio import Redis, RedisError

POLL_TIMEOUT_SECONDS = 2

monitor_task: asyncio.Task[None] | None = None


async def hold_connection() -> None:
    """Block on a list that stays empty, until the connection fails."""
    with suppress(RedisError):
        async with Redis.from_url(settings.REDIS_URL, socket_timeout=10) as redis:
            while True:
                await redis.blpop([f"{settings.REDIS_KEY_PREFIX}monitor"], POLL_TIMEOUT_SECONDS)


async def wait_for_redis_failure() -> None:
    """Return when Redis stops answering. All callers in a process share one connection."""
    global monitor_task
    if monitor_task is None or monitor_task.done():
        monitor_task = asyncio.create_task(hold_connection())
    await asyncio.shield(monitor_task)
