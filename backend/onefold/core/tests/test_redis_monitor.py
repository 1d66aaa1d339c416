import asyncio
import socket

from onefold.core.redis_monitor import hold_connection


async def is_cancelled_after(iteration_count):
    task = asyncio.create_task(hold_connection())
    for _ in range(iteration_count):
        await asyncio.sleep(0)
    task.cancel()
    await asyncio.wait([task], timeout=5)
    return task.cancelled()


def test_monitor_can_be_cancelled_at_each_step_of_connecting():
    assert all(asyncio.run(is_cancelled_after(count)) for count in range(60))


def test_monitor_returns_when_redis_does_not_answer(settings, monkeypatch):
    monkeypatch.setattr("onefold.core.redis_monitor.RESPONSE_TIMEOUT_SECONDS", 0.05)
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        settings.REDIS_URL = f"redis://127.0.0.1:{silent_server.getsockname()[1]}"
        assert asyncio.run(hold_connection()) is None
