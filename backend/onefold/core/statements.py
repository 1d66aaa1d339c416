"""Querysets that are compiled to SQL once, and run many times with different values."""

from collections.abc import Callable
from functools import cached_property, lru_cache, wraps
from typing import Any, Generic, ParamSpec
from uuid import UUID

from django.db import connection, models

from onefold.core.tenancy import ModelT, get_active_organization_id

Arguments = ParamSpec("Arguments")


class Parameter(models.Expression):
    """A value, by default a text, that is bound after the statement has been compiled."""

    def __init__(self, name: str, output_field: "models.Field[Any, Any] | None" = None) -> None:
        super().__init__(output_field or models.TextField())
        self.name = name

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[Any, ...]]:
        return "%s", (self,)


ID_PARAMETER = Parameter("id", models.UUIDField())


class Statement(Generic[ModelT]):
    """The SQL of a queryset. Each fetch takes a keyword argument for each of its Parameters."""

    def __init__(self, queryset: models.QuerySet[ModelT, Any]) -> None:
        self.model, self.database = queryset.model, queryset.db
        compiler = queryset.query.get_compiler(self.database)
        self.sql, self.params = compiler.as_sql()
        self.columns = [column for column, *_ in compiler.select]
        # Such as the decoding of a JSONField, which the database driver leaves to Django.
        self.converters = compiler.get_converters(self.columns)

    @cached_property
    def attribute_names(self) -> list[str]:
        return [column.target.attname for column in self.columns]

    def bind_values(self, values: dict[str, Any]) -> list[Any]:
        return [values[each.name] if isinstance(each, Parameter) else each for each in self.params]

    def fetch_rows(self, **values: Any) -> list[tuple[Any, ...]]:
        """Run a values_list() queryset."""
        with connection.cursor() as cursor:
            cursor.execute(self.sql, self.bind_values(values))
            rows: list[Any] = cursor.fetchall()
        if not self.converters:
            return rows
        rows = list(map(list, rows))
        for index, (converters, column) in self.converters.items():
            for convert in converters:
                for row in rows:
                    row[index] = convert(row[index], column, connection)
        return list(map(tuple, rows))

    def fetch_count(self, **values: Any) -> int:
        with connection.cursor() as cursor:
            cursor.execute(f"SELECT COUNT(*) FROM ({self.sql}) counted", self.bind_values(values))
            return int(cursor.fetchone()[0])

    def fetch_instance(self, **values: Any) -> ModelT | None:
        """Run a queryset of at most one model instance, without related rows or annotations."""
        rows = self.fetch_rows(**values)
        return self.model.from_db(self.database, self.attribute_names, rows[0]) if rows else None


def reuse_statement(
    build: Callable[Arguments, models.QuerySet[ModelT, Any]],
) -> Callable[Arguments, Statement[ModelT]]:
    """Compile the queryset of `build` once for each organization and arguments. No row is kept.

    `build` must run no query, and must not read the time or an attribute of the organization.
    """

    @lru_cache(maxsize=1024)
    def compile_statement(_organization_id: UUID, *args: Any, **kwargs: Any) -> Statement[ModelT]:
        return Statement(build(*args, **kwargs))

    @wraps(build)
    def get_statement(*args: Any, **kwargs: Any) -> Statement[ModelT]:
        return compile_statement(get_active_organization_id(), *args, **kwargs)

    return get_statement


@reuse_statement
def select_by_id(model: type[ModelT], locks_row: bool = False) -> models.QuerySet[ModelT]:
    """Select the row of `model.objects` whose id is the parameter `id`."""
    rows: models.QuerySet[ModelT] = model.objects.filter(id=ID_PARAMETER)  # type: ignore[attr-defined]
    return rows.select_for_update(of=["self"], no_key=True) if locks_row else rows
