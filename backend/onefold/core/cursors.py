"""The database connection's `cursor_factory`. The settings import it, so it imports no model."""

from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from typing import Any

import psycopg
from psycopg.pq import Format

# psycopg's C loader. Django replaces it with a Python subclass, which takes ten times as long and
# returns the same values when the connection's time zone is UTC.
TIMESTAMP_LOADER: Any = psycopg.adapters.get_loader(
    psycopg.adapters.types["timestamptz"].oid, Format.TEXT
)

is_preparing = ContextVar("is_preparing", default=False)


@contextmanager
def prepare_statements() -> Iterator[None]:
    """Let PostgreSQL keep the plan of each statement in the block. Also a decorator.

    Use it only for inserts, and for statements that find their rows by a key. A kept plan ignores
    the parameters, so it would treat a rare search term or a large organization as an average one.
    """
    token = is_preparing.set(True)
    try:
        yield
    finally:
        is_preparing.reset(token)


def create_cursor(connection: psycopg.Connection[Any], **options: Any) -> psycopg.Cursor[Any]:
    # A ClientCursor, which is Django's default, sends parameters as literals and never prepares.
    cursor_class = psycopg.Cursor if is_preparing.get() else psycopg.ClientCursor
    cursor = cursor_class(connection, **options)
    cursor.adapters.register_loader("timestamptz", TIMESTAMP_LOADER)
    return cursor
