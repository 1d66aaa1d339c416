"""Keyset pagination on (sort column, id), which neither repeats nor skips tied rows."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Hashable
from typing import Any, NamedTuple

import orjson
from django.contrib.postgres.expressions import ArraySubquery
from django.core.exceptions import ValidationError as DjangoValidationError
from django.db import connection, models
from django.db.models.lookups import GreaterThan, LessThan
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError
from rest_framework.pagination import BasePagination
from rest_framework.request import Request

from onefold.core.json import check_storable, dump_json
from onefold.core.lookups import AnyOf
from onefold.core.serializers import ColumnSerializer, ModelSerializer, Row
from onefold.core.statements import ID_PARAMETER, Parameter, reuse_statement

DEFAULT_LIMIT = 50
MAX_LIMIT = 200


class ReusableQuery(NamedTuple):
    """`build(shape)` follows the rules of reuse_statement(). `values` has its Parameters."""

    build: Callable[[Any], models.QuerySet[Any]]
    shape: Hashable
    values: Row


class RowValue(models.Func):
    function = "ROW"
    output_field = models.Field()


def parse_cursor(model: type[models.Model], order_by: str, cursor: str) -> list[Any]:
    """Return the sort value and the id of the previous page's last row, as query parameters."""
    columns = [order_by.removeprefix("-"), "id"]
    try:
        cursor_order_by, *raw_values = orjson.loads(urlsafe_b64decode(cursor))
        check_storable(raw_values)
        if cursor_order_by != order_by:
            raise ValueError(f"The cursor is for {cursor_order_by!r}, not {order_by!r}.")
        values = []
        for column, raw_value in zip(columns, raw_values, strict=True):
            field: Any = model._meta.get_field(column)
            field = getattr(field, "output_field", field)
            values.append(field.get_db_prep_value(field.to_python(raw_value), connection))
    except (ValueError, TypeError, DjangoValidationError) as error:
        raise ValidationError({"cursor": _("Use the nextCursor of the previous page.")}) from error
    return values


def match_later_rows(order_by: str, *position: models.Expression) -> "models.Lookup[Any]":
    """`position` is a sort value and an id."""
    comparison = LessThan if order_by.startswith("-") else GreaterThan
    return comparison(RowValue(order_by.removeprefix("-"), "id"), RowValue(*position))


def filter_after_cursor(
    queryset: models.QuerySet[Any], order_by: str, cursor: str
) -> models.QuerySet[Any]:
    values = parse_cursor(queryset.model, order_by, cursor)
    return queryset.filter(match_later_rows(order_by, *map(models.Value, values)))


def sort_rows(queryset: models.QuerySet[Any], order_by: str) -> models.QuerySet[Any]:
    return queryset.order_by(order_by, "-id" if order_by.startswith("-") else "id")


def read_page(
    queryset: models.QuerySet[Any],
    serializer_class: type[ModelSerializer[Any]],
    order_by: str,
    limit: int = DEFAULT_LIMIT,
    cursor: str = "",
    context: Row | None = None,
    selects_ids_first: bool = False,
) -> Row:
    """Return {"results", "nextCursor"}. `order_by` names one non-null column, such as -score.

    With `selects_ids_first`, an index that covers the filter skips rows without reading the table.
    It needs a ColumnSerializer that reads no annotation.
    """
    if cursor:
        queryset = filter_after_cursor(queryset, order_by, cursor)
    rows = sort_rows(queryset, order_by)[: limit + 1]
    key_column = order_by.removeprefix("-")
    if not (selects_ids_first and issubclass(serializer_class, ColumnSerializer)):
        keyed_rows = serializer_class.read_keyed_rows(rows, key_column, context)
        return build_page(keyed_rows, order_by, limit)
    keys = rows.values_list(key_column, "id")
    page = build_page([(key, {"id": row_id}) for key, row_id in keys], order_by, limit)
    ids = [row["id"] for row in page["results"]]
    rows_by_id = serializer_class.read_rows_by_id(ids, context) if ids else {}
    # A row that was deleted between the two queries is missing.
    return {**page, "results": [rows_by_id[row_id] for row_id in ids if row_id in rows_by_id]}


@reuse_statement
def select_page(
    build: Callable[[Any], models.QuerySet[Any]],
    shape: Hashable,
    serializer_class: type[ColumnSerializer[Any]],
    order_by: str,
    limit: int,
    has_cursor: bool,
    selects_ids_first: bool,
) -> models.QuerySet[Any]:
    rows = build(shape)
    if has_cursor:
        rows = rows.filter(match_later_rows(order_by, Parameter("sort_value"), ID_PARAMETER))
    rows = sort_rows(rows, order_by)[: limit + 1]
    if selects_ids_first:
        # The subquery has the organization. A second filter on it would double the planning.
        is_in_page = AnyOf(models.F("id"), ArraySubquery(rows.values("id")))
        rows = sort_rows(rows.model._base_manager.filter(is_in_page), order_by)
    return rows.values_list(*serializer_class.get_columns(order_by.removeprefix("-")).lookups)


def fetch_page(
    query: ReusableQuery,
    serializer_class: type[ColumnSerializer[Any]],
    order_by: str,
    limit: int,
    cursor: str,
    context: Row,
    selects_ids_first: bool,
) -> Row:
    """Like read_page(), but in one statement that is compiled once for each shape of query."""
    statement = select_page(
        query.build, query.shape, serializer_class, order_by, limit, bool(cursor), selects_ids_first
    )
    sort_value, row_id = parse_cursor(statement.model, order_by, cursor) if cursor else (None, None)
    rows = statement.fetch_rows(**query.values, sort_value=sort_value, id=row_id)
    keyed_rows = serializer_class.build_keyed_rows(rows, order_by.removeprefix("-"), context)
    return build_page(keyed_rows, order_by, limit)


def build_page(keyed_rows: list[tuple[Any, Row]], order_by: str, limit: int) -> Row:
    """Build a page from up to `limit` + 1 rows. The extra row shows that a next page exists."""
    next_cursor = None
    if len(keyed_rows) > limit:
        sort_value, row = keyed_rows[limit - 1]
        next_cursor = urlsafe_b64encode(dump_json([order_by, sort_value, row["id"]])).decode()
    return {"results": [row for _key, row in keyed_rows[:limit]], "nextCursor": next_cursor}


class KeysetPagination(BasePagination):
    """Reads `cursor`, `limit` and `ordering`, and describes them in the OpenAPI file."""

    def get_limit(self, request: Request) -> int:
        limit = request.query_params.get("limit", str(DEFAULT_LIMIT))
        if not (limit.isdecimal() and len(limit) <= 3 and 1 <= int(limit) <= MAX_LIMIT):
            raise ValidationError({"limit": _("Use a number from 1 to %d.") % MAX_LIMIT})
        return int(limit)

    def get_order_by(self, request: Request, view: Any) -> str:
        ordering = request.query_params.get("ordering") or view.default_ordering
        column = view.orderings.get(ordering.removeprefix("-"))
        if column is None:
            raise ValidationError({"ordering": _("Use one of: %s.") % ", ".join(view.orderings)})
        return f"-{column}" if ordering.startswith("-") else str(column)

    def get_schema_operation_parameters(self, view: Any) -> list[Row]:
        orderings = [sign + name for name in view.orderings for sign in ("", "-")]
        schemas = {
            "cursor": {"type": "string"},
            "limit": {"type": "integer", "minimum": 1, "maximum": MAX_LIMIT},
            "ordering": {"type": "string", "enum": orderings, "default": view.default_ordering},
        }
        return [
            {"name": name, "in": "query", "required": False, "schema": schema}
            for name, schema in schemas.items()
        ]

    def get_paginated_response_schema(self, schema: Row) -> Row:
        return {
            "type": "object",
            "required": ["results", "nextCursor"],
            "properties": {"results": schema, "nextCursor": {"type": "string", "nullable": True}},
        }
