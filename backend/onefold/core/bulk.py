"""Writes of model instances that skip the query compiler: batches, and frequent single rows."""

import re
from collections.abc import Iterable, Sequence
from functools import cache, lru_cache
from operator import attrgetter
from typing import Any

from django.db import DEFAULT_DB_ALIAS, connection

from onefold.core.cursors import prepare_statements
from onefold.core.models import TenantModel


@prepare_statements()
def execute_with_row(statement: str, fields: Sequence[Any], row: TenantModel) -> None:
    """Run `statement`, whose parameters are the values of `fields` in `row`."""
    with connection.cursor() as cursor:
        values = [each.get_db_prep_save(getattr(row, each.attname), cursor.db) for each in fields]
        cursor.execute(statement, values)


@cache
def get_insert_target(model: type[TenantModel]) -> tuple[str, list[Any]]:
    """Return `table (columns)`, and the field of each column."""
    fields = [field for field in model._meta.concrete_fields if not field.generated]
    columns = ", ".join(connection.ops.quote_name(str(field.column)) for field in fields)
    return f"{model._meta.db_table} ({columns})", fields


def copy_rows(rows: Sequence[TenantModel]) -> None:
    """Insert unsaved `rows` of one model with COPY, in a third of the time of bulk_create().

    Attributes go to psycopg as they are, so each must already have its column's Python type.
    """
    if not rows:
        return
    target, fields = get_insert_target(type(rows[0]))
    if len(rows) == 1:
        # COPY costs one more round trip than INSERT.
        placeholders = ", ".join(["%s"] * len(fields))
        execute_with_row(f"INSERT INTO {target} VALUES ({placeholders})", fields, rows[0])
    else:
        types = [re.sub(r"\(.*\)", "", field.db_type(connection)) for field in fields]
        with (
            connection.cursor() as cursor,
            connection.wrap_database_errors,
            cursor.copy(f"COPY {target} FROM STDIN (FORMAT BINARY)") as copy,
        ):
            copy.set_types(types)
            for values in map(attrgetter(*(field.attname for field in fields)), rows):
                copy.write_row(values)
    for row in rows:
        row._state.adding, row._state.db = False, DEFAULT_DB_ALIAS


@lru_cache(maxsize=256)
def build_update(model: type[TenantModel], names: frozenset[str]) -> tuple[str, list[Any]]:
    """Return the statement that sets the fields `names` of one row, and its parameters' fields."""
    # get_field() returns one field for both `owner` and `owner_id`.
    fields: list[Any] = list(dict.fromkeys(map(model._meta.get_field, sorted(names))))
    assignments = ", ".join(f"{connection.ops.quote_name(each.column)} = %s" for each in fields)
    statement = f"UPDATE {model._meta.db_table} SET {assignments} WHERE id = %s"
    return statement, [*fields, model._meta.pk]


def update_columns(row: TenantModel, names: Iterable[str]) -> None:
    """Like save(update_fields=names), for a locked `row` whose attributes hold no expression."""
    execute_with_row(*build_update(type(row), frozenset(names)), row)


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
