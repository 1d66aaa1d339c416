"""Batch writes of model instances."""

import re
from collections.abc import Sequence
from operator import attrgetter

from django.db import connection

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
