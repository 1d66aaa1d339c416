import pytest
from django.db import connection

from onefold.core.tasks import flush_search_indexes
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


def test_flush_leaves_no_pending_pages(organization):
    DealFactory()
    flush_search_indexes()
    with connection.cursor() as cursor:
        cursor.execute("SELECT gin_clean_pending_list('deal_search')")
        assert cursor.fetchone() == (0,)
