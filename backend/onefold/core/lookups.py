from typing import Any

from django.core.exceptions import EmptyResultSet
from django.db import models


class AnyOf(models.Lookup):
    """The `in` lookup on one array, a list or an expression. A long list compiles fast."""

    prepare_rhs = False

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[Any, ...]]:
        if not self.rhs:
            raise EmptyResultSet
        column, parameters = self.process_lhs(compiler, connection)
        array, array_parameters = self.process_rhs(compiler, connection)
        return f"{column} = ANY({array})", (*parameters, *array_parameters)
