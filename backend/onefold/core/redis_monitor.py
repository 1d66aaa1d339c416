"""The channel layer reconnects to Redis silently, so sockets learn here that events were lost."""

import asyncio
from contextlib import suppress

from django.conf import settings
from redis.asyncio import Redis, RedisError

POLL_TIMEOUT_SECONDS = 2
RESPONSE_TIMEOUT_SECONDS = 10

monitor_task: asyncio.Task[None] | None = None


async def hold_connection() -> None:
    """Block on a list that stays empty, until the connection fails."""
    key = f"{settings.REDIS_KEY_PREFIX}monitor"
    with suppress(RedisError, TimeoutError):
        # redis-py applies socket_timeout with asyncio.wait_for, which on Python 3.11 can discard
        # a cancellation. This task would then keep its event loop from closing.
        async with Redis.from_url(settings.REDIS_URL, socket_timeout=None) as redis:
            while True:
                async with asyncio.timeout(RESPONSE_TIMEOUT_SECONDS):
                    await redis.blpop([key], POLL_TIMEOUT_SECONDS)


async def wait_for_redis_failure() -> None:
    """Return when Redis stops answering. All callers in a process share one connection."""
    global monitor_task
    if monitor_task is None or monitor_task.done():
        monitor_task = asyncio.create_task(hold_connection())
    await asyncio.shield(monitor_task)
