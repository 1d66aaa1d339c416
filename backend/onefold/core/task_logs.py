"""Celery signal receivers that carry a request's id into its tasks, and log each task."""

import logging
from typing import Any

from celery import Task, signals

from onefold.core.logs import active_request_id

logger = logging.getLogger(__name__)


@signals.setup_logging.connect
def keep_django_logging(**_arguments: Any) -> None:
    """Celery leaves the LOGGING setting in force when this signal has a receiver."""


@signals.before_task_publish.connect
def attach_request_id(headers: dict[str, Any], **_arguments: Any) -> None:
    headers["request_id"] = active_request_id.get()


@signals.task_prerun.connect
def activate_request_id(task: "Task[Any, Any]", task_id: str, **_arguments: Any) -> None:
    """A periodic task has no request, so its own id identifies it and the tasks that it queues."""
    if not task.request.is_eager:
        active_request_id.set(task.request.get("request_id") or task_id)


@signals.task_failure.connect
def log_task_failure(sender: "Task[Any, Any]", exception: Exception, **_arguments: Any) -> None:
    """Replaces the line of celery.app.trace, which quotes the exception's message."""
    logger.error("Task failed.", exc_info=exception, extra={"task": sender.name})


@signals.task_postrun.connect
def log_task(task: "Task[Any, Any]", state: str, **_arguments: Any) -> None:
    logger.info("Task finished.", extra={"task": task.name, "state": state})
