"""Keyset pagination on (sort column, id), which neither repeats nor skips tied rows."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import Any

import orjson
from django.core.exceptions import ValidationError as DjangoValidationError
from django.db import models
from django.db.models.lookups import GreaterThan, LessThan
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError
from rest_framework.pagination import BasePagination
from rest_framework.request import Request

from onefold.core.json import check_storable, dump_json
from onefold.core.serializers import ColumnSerializer, ModelSerializer, Row

DEFAULT_LIMIT = 50
MAX_LIMIT = 200


class RowValue(models.Func):
    function = "ROW"
    output_field = models.Field()


def filter_after_cursor(
    queryset: models.QuerySet[Any], order_by: str, cursor: str
) -> models.QuerySet[Any]:
    columns = [order_by.removeprefix("-"), "id"]
    try:
        cursor_order_by, *raw_values = orjson.loads(urlsafe_b64decode(cursor))
        check_storable(raw_values)
        if cursor_order_by != order_by:
            raise ValueError(f"The cursor is for {cursor_order_by!r}, not {order_by!r}.")
        values = []
        for column, raw_value in zip(columns, raw_values, strict=True):
            field = queryset.model._meta.get_field(column)
            field = getattr(field, "output_field", field)
            values.append(models.Value(field.to_python(raw_value), field))
    except (ValueError, TypeError, DjangoValidationError) as error:
        raise ValidationError({"cursor": _("Use the nextCursor of the previous page.")}) from error
    comparison = LessThan if order_by.startswith("-") else GreaterThan
    return queryset.filter(comparison(RowValue(*columns), RowValue(*values)))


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
    ordering = (order_by, "-id" if order_by.startswith("-") else "id")
    rows = queryset.order_by(*ordering)[: limit + 1]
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
