"""Tells a PostgreSQL outage, which a retry survives, from an error in the statement."""

import sys
from typing import Any

from celery.signals import task_failure
from django.core.signals import got_request_exception
from django.db import OperationalError, connection
from django.dispatch import receiver

# A lost connection, a deadlock, too many connections, and a shutdown or a start.
TRANSIENT_SQLSTATE_PREFIXES = ("08", "40", "53300", "57P")


def is_transient_database_error(error: BaseException | None) -> bool:
    if not isinstance(error, OperationalError):
        return False
    # An error without a SQLSTATE comes from the client, which could not reach the server.
    sqlstate = getattr(error.__cause__, "sqlstate", None)
    return sqlstate is None or sqlstate.startswith(TRANSIENT_SQLSTATE_PREFIXES)


@receiver(got_request_exception)
@task_failure.connect
def discard_broken_connections(**_arguments: Any) -> None:
    """After a restart, each idle connection of the pool would otherwise fail one more request."""
    if is_transient_database_error(sys.exception()):
        connection.pool.check()  # type: ignore[attr-defined]
