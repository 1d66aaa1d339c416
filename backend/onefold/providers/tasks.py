"""Celery discovers a module's tasks through this file."""

from onefold.providers.status import store_status

__all__ = ["store_status"]
