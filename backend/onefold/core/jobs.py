"""Celery helpers. PostgreSQL holds every obligation, and a task only claims due rows."""

import logging
from collections.abc import Callable
from datetime import timedelta
from typing import Any

from celery import Task, current_app, shared_task
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def enqueue_on_commit(task: "Task[Any, Any]", *arguments: Any) -> None:
    """Wake a worker after commit. If Redis is down, the module's periodic task does the work."""

    def enqueue_task() -> None:
        try:
            task.apply_async(arguments, retry=False)
        except OperationalError:
            logger.warning("Enqueueing task %s failed.", task.name, exc_info=True)

    transaction.on_commit(enqueue_task)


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
