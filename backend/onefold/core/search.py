"""Search in a text column, ignoring case and accents, on a trigram index."""

import re
from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex, OpClass
from django.db import connection, models
from django_filters import rest_framework as filters

# Every search reads a GIN index's whole pending list, whose default limit is 4,096 kB.
PENDING_LIST_KILOBYTES = 512
# A shorter term has no trigram.
MIN_SUBSTRING_LENGTH = 3
# Kana, Han and Hangul, in which a whole name can be that short.
CJK_CHARACTER = r"[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7a3]"
CJK_WORD = re.compile(f"{CJK_CHARACTER}+")


@models.CharField.register_lookup
@models.TextField.register_lookup
class Folded(models.Transform):
    """`title__folded__contains="ana"`. Unlike unaccent(), fold_text() can be indexed."""

    bilateral = True
    function = "fold_text"
    lookup_name = "folded"


@models.TextField.register_lookup
class Characters(models.Transform):
    """The characters of a text, as an array."""

    lookup_name = "characters"
    output_field = ArrayField(models.TextField())
    template = "string_to_array(%(expressions)s, NULL)"


def create_search_index(column: str, name: str) -> GinIndex:
    return GinIndex(
        OpClass(Folded(column), "gin_trgm_ops"),
        name=name,
        gin_pending_list_limit=PENDING_LIST_KILOBYTES,
    )


def flush_pending_lists() -> None:
    """Merge each GIN index's pending list, as autovacuum does only after many more writes."""
    with connection.cursor() as cursor:
        cursor.execute(
            """
            SELECT gin_clean_pending_list(pg_class.oid)
            FROM pg_class JOIN pg_am ON pg_am.oid = relam
            WHERE amname = 'gin' AND relnamespace = current_schema()::regnamespace
            AND pg_has_role(relowner, 'USAGE')
            """
        )


class SearchFilter(filters.CharFilter):
    """Matches the text in any of `columns`. It uses each one's create_search_index()."""

    def __init__(self, *columns: str, **options: Any) -> None:
        super().__init__(columns[0], max_length=200, **options)
        self.columns = columns

    def filter(self, rows: models.QuerySet[Any], text: str) -> models.QuerySet[Any]:
        # No index serves a short CJK word, and its scan is ten times as fast without folding.
        is_short_cjk_word = len(text) < MIN_SUBSTRING_LENGTH and CJK_WORD.fullmatch(text)
        lookup = "contains" if is_short_cjk_word else "folded__contains"
        matches = [(f"{column}__{lookup}", text) for column in self.columns]
        return rows.filter(models.Q(*matches, _connector=models.Q.OR)) if text else rows
