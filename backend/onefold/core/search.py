"""Search in a text column, ignoring case and accents, on a trigram index."""

from typing import Any

from django.contrib.postgres.indexes import GinIndex, OpClass
from django.db import models
from django_filters import rest_framework as filters

# Every search reads a GIN index's whole pending list, whose default limit is 4,096 kB.
PENDING_LIST_KILOBYTES = 512


@models.CharField.register_lookup
@models.TextField.register_lookup
class Folded(models.Transform):
    """`title__folded__contains="ana"`. Unlike unaccent(), fold_text() can be indexed."""

    bilateral = True
    function = "fold_text"
    lookup_name = "folded"


def create_search_index(column: str, name: str) -> GinIndex:
    return GinIndex(
        OpClass(Folded(column), "gin_trgm_ops"),
        name=name,
        gin_pending_list_limit=PENDING_LIST_KILOBYTES,
    )


class SearchFilter(filters.CharFilter):
    """Uses the index of create_search_index(`column`)."""

    def __init__(self, column: str, **options: Any) -> None:
        super().__init__(column, "folded__contains", max_length=200, **options)
