"""Celery helpers. PostgreSQL holds every obligation, and a task only claims due rows."""

import logging
from collections.abc import Callable
from datetime import timedelta
from functools import partial
from time import monotonic
from typing import Any

from celery import Task, current_app, shared_task
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)

BROKER_RETRY_SECONDS = 5
# After a failure, requests skip Redis until this monotonic() time instead of each waiting for it.
broker_retry_time = 0.0


def enqueue_task(task: "Task[Any, Any]", *arguments: Any) -> None:
    """Wake a worker. If Redis is down, the module's periodic task does the work."""
    global broker_retry_time
    if monotonic() < broker_retry_time:
        return
    try:
        task.apply_async(arguments, retry=False)
    except OperationalError:
        broker_retry_time = monotonic() + BROKER_RETRY_SECONDS
        logger.warning("Enqueueing task %s failed.", task.name, exc_info=True)


def enqueue_on_commit(task: "Task[Any, Any]", *arguments: Any) -> None:
    transaction.on_commit(partial(enqueue_task, task, *arguments))


def periodic_task(interval: timedelta) -> Callable[[Callable[[], None]], "Task[[], None]"]:
    """Declare a task without arguments that the scheduler runs every `interval`."""

    def register_task(function: Callable[[], None]) -> "Task[[], None]":
        name = f"{function.__module__}.{function.__name__}"
        current_app.conf.beat_schedule[name] = {
            "task": name,
            "schedule": interval,
            "options": {"expires": interval.total_seconds()},
        }
        return shared_task(name=name)(function)

    return register_task
