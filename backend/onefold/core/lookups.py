from typing import Any

from django.core.exceptions import EmptyResultSet
from django.db import models


class AnyOf(models.Lookup):
    """The `in` lookup with one array parameter, so a long list of ids or strings compiles fast."""

    prepare_rhs = False

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[Any, ...]]:
        if not self.rhs:
            raise EmptyResultSet
        column, parameters = self.process_lhs(compiler, connection)
        return f"{column} = ANY(%s)", (*parameters, self.rhs)
