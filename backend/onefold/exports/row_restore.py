"""Inserts an archive's rows. It only inserts, and only into the active organization."""

from collections.abc import Callable, Iterable, Iterator
from functools import partial
from typing import Any
from uuid import UUID
from zipfile import ZipFile

import orjson
from django.core.exceptions import ValidationError
from django.db import connection
from django.db.models import Exists, OuterRef

from onefold.accounts.models import User
from onefold.core.models import Organization
from onefold.core.relations import (
    AnyModel,
    get_organization_path,
    list_foreign_keys,
    list_organization_rows,
)
from onefold.core.rich_text import sanitize_html
from onefold.core.serializers import Row
from onefold.core.tenancy import get_active_organization_id
from onefold.exports import rules
from onefold.exports.archive_format import InvalidArchive, decode_column, get_data_path

MAX_LINE_BYTES = 32 * 1024 * 1024


def read_rows(archive: ZipFile, model: AnyModel) -> Iterator[Row]:
    """Yield decoded rows. A column that an older release did not write is left out."""
    path = get_data_path(model)
    columns = {field.attname: field for field in rules.list_exported_columns(model)}
    with archive.open(path) as lines:
        for line_number, line in enumerate(iter(partial(lines.readline, MAX_LINE_BYTES), b""), 1):
            try:
                row = orjson.loads(line)
                if unknown_names := sorted(row.keys() - columns.keys()):
                    raise ValueError(f"This release has no column {unknown_names[0]}.")
                yield {name: decode_column(columns[name], value) for name, value in row.items()}
            except (ValueError, TypeError, AttributeError, ValidationError) as error:
                raise InvalidArchive(f"{path}, line {line_number}: {error}") from error


def build_converters(
    model: AnyModel, user_ids: dict[UUID, UUID]
) -> dict[str, Callable[[Any], Any]]:
    """Map each column whose archived value cannot be trusted to the function that replaces it."""

    def get_user_id(archived_id: UUID) -> UUID:
        if archived_id not in user_ids:
            raise InvalidArchive(f"{get_data_path(model)} names the unlisted user {archived_id}.")
        return user_ids[archived_id]

    html_names = rules.collect_rules("HTML_FIELDS").get(model, [])
    converters: dict[str, Callable[[Any], Any]] = dict.fromkeys(html_names, sanitize_html)
    for field in list_foreign_keys(model):
        if field.related_model is User:
            converters[field.attname] = get_user_id
        elif field.related_model is Organization:
            converters[field.attname] = lambda _archived_id: get_active_organization_id()
    return converters


def insert_rows(model: AnyModel, rows: Iterable[Row], user_ids: dict[UUID, UUID]) -> int:
    """Stream `rows` through COPY, with defaults for their missing columns. Return their count."""
    columns = rules.list_stored_columns(model)
    converters = build_converters(model, user_ids)
    quote_name = connection.ops.quote_name
    column_names = ", ".join(quote_name(str(field.column)) for field in columns)
    statement = f"COPY {quote_name(model._meta.db_table)} ({column_names}) FROM STDIN"
    row_count = 0
    with connection.wrap_database_errors, connection.cursor() as cursor:
        database = cursor.db
        with cursor.copy(statement) as copy:
            for row in rows:
                for name, convert in converters.items():
                    if row.get(name) is not None:
                        row[name] = convert(row[name])
                copy.write_row(
                    [
                        field.get_db_prep_save(
                            row[field.attname] if field.attname in row else field.get_default(),
                            database,
                        )
                        for field in columns
                    ]
                )
                row_count += 1
    return row_count


def check_references(model: AnyModel, row_count: int) -> None:
    """Reject rows that refer to a row outside the archive, such as another organization's."""
    rows = list_organization_rows(model)
    if rows.count() != row_count:
        raise InvalidArchive(f"{get_data_path(model)} refers to rows outside the archive.")
    for field in list_foreign_keys(model):
        if get_organization_path(field.related_model):
            targets = list_organization_rows(field.related_model).filter(pk=OuterRef(field.attname))
            if rows.filter(~Exists(targets), **{f"{field.name}__isnull": False}).exists():
                raise InvalidArchive(
                    f"{get_data_path(model)}: {field.attname} refers to a row outside the archive."
                )
