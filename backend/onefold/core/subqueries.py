from typing import Any

from django.db.models import Func, IntegerField, QuerySet, Subquery


def count_rows(rows: QuerySet[Any]) -> Subquery:
    """Count `rows` in a subquery. Unlike Count(), it adds no GROUP BY, so the query can lock."""
    count = Func(template="COUNT(*)", output_field=IntegerField())
    return Subquery(rows.order_by().values(row_count=count))
