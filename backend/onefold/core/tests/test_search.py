import string

import pytest
from django.db import connection

from onefold.core.search import SearchFilter
from onefold.core.tasks import flush_search_indexes
from onefold.deals.models import Deal
from onefold.deals.tests.factories import DealFactory
from tests.support import get_results


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ("alva", ["Álvarez loft"]),
        ("LÓFT", ["Álvarez loft"]),
        ("%", ["50% deposit"]),
        ("山田", ["山田様の家"]),
    ],
)
def test_search_filter_matches_literal_text_in_any_case_or_accent(api, query, expected_titles):
    DealFactory(title="Álvarez loft")
    DealFactory(title="50% deposit")
    DealFactory(title="山田様の家")
    assert get_results(api, "/deals", {"search": query}, "title") == expected_titles


@pytest.mark.parametrize("text", [string.printable, "Álvarez STRAẞE 山田", "", None])
def test_fold_text_equals_lowercase_unaccented_text(organization, text):
    with connection.cursor() as cursor:
        cursor.execute("SELECT fold_text(%s), lower(unaccent(%s::text))", [text, text])
        folded_text, expected_text = cursor.fetchone()
    assert folded_text == expected_text


def test_search_filter_can_use_the_search_index(organization):
    with connection.cursor() as cursor:
        cursor.execute("SET LOCAL enable_seqscan = off")
    deals = SearchFilter("title").filter(Deal._base_manager.all(), "loft")
    assert "deal_search" in deals.explain()


def test_flush_leaves_no_pending_pages(organization):
    DealFactory()
    flush_search_indexes()
    with connection.cursor() as cursor:
        cursor.execute("SELECT gin_clean_pending_list('deal_search')")
        assert cursor.fetchone() == (0,)
