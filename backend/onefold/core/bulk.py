"""Writes of model instances that skip the query compiler: batches, and frequent updates."""

import re
from collections.abc import Iterable, Sequence
from functools import lru_cache
from operator import attrgetter
from typing import Any

from django.db import connection

from onefold.core.cursors import prepare_statements
from onefold.core.models import TenantModel

# COPY costs one more round trip than INSERT.
MIN_COPY_ROW_COUNT = 2


def copy_rows(rows: Sequence[TenantModel]) -> None:
    """Insert unsaved `rows` of one model with COPY, in a third of the time of bulk_create().

    Attributes go to psycopg as they are, so each must already have its column's Python type.
    """
    if len(rows) < MIN_COPY_ROW_COUNT:
        if rows:
            rows[0].save(force_insert=True)
        return
    options = rows[0]._meta
    fields = [field for field in options.concrete_fields if not field.generated]
    columns = ", ".join(connection.ops.quote_name(str(field.column)) for field in fields)
    get_values = attrgetter(*(field.attname for field in fields))
    statement = f"COPY {options.db_table} ({columns}) FROM STDIN (FORMAT BINARY)"
    with (
        connection.cursor() as cursor,
        connection.wrap_database_errors,
        cursor.copy(statement) as copy,
    ):
        copy.set_types([re.sub(r"\(.*\)", "", str(field.db_type(connection))) for field in fields])
        for row in rows:
            copy.write_row(get_values(row))
            row._state.adding, row._state.db = False, connection.alias


@lru_cache(maxsize=256)
def build_update(model: type[TenantModel], names: frozenset[str]) -> tuple[str, list[Any]]:
    """Return the statement that sets the fields `names` of one row, and its parameters' fields."""
    # get_field() returns one field for both `owner` and `owner_id`.
    fields: list[Any] = list(dict.fromkeys(map(model._meta.get_field, sorted(names))))
    assignments = ", ".join(f"{connection.ops.quote_name(each.column)} = %s" for each in fields)
    return f"UPDATE {model._meta.db_table} SET {assignments} WHERE id = %s", [
        *fields,
        model._meta.pk,
    ]


@prepare_statements()
def update_columns(row: TenantModel, names: Iterable[str]) -> None:
    """Like save(update_fields=names), in half the time. The caller has locked `row`.

    No attribute may be an expression.
    """
    statement, fields = build_update(type(row), frozenset(names))
    with connection.cursor() as cursor:
        values = [
            field.get_db_prep_save(getattr(row, field.attname), cursor.db) for field in fields
        ]
        cursor.execute(statement, values)


def update_rows(rows: Sequence[TenantModel]) -> None:
    """Save `rows` of one model, which the caller loaded with select_for_update().

    An upsert on the primary key takes linear time, where bulk_update()'s CASE is quadratic.
    """
    if rows:
        model = type(rows[0])
        fields = model._meta.concrete_fields
        names = [field.name for field in fields if not (field.primary_key or field.generated)]
        model.objects.bulk_create(
            rows, update_conflicts=True, unique_fields=["id"], update_fields=names
        )
