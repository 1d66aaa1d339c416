from typing import Any

from django.db import models


class AnyOf(models.Lookup):
    """Like the `in` lookup for UUIDs, but with the same SQL for a list of any length."""

    prepare_rhs = False

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[Any, ...]]:
        column, parameters = self.process_lhs(compiler, connection)
        return f"{column} = ANY(%s)", (*parameters, self.rhs)
