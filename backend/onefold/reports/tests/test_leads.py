from datetime import UTC, datetime

import pytest

from onefold.contacts.tests.factories import ContactFactory
from tests.support import get_results


@pytest.fixture
def report(api):
    """March in Tokyo, which runs from February 28 to March 31 at 15:00 UTC."""
    for source, month, day, hour in [
        ("form", 2, 28, 14),
        ("form", 2, 28, 15),
        ("form", 3, 31, 14),
        ("form", 3, 31, 15),
        ("", 3, 10, 0),
    ]:
        ContactFactory(source=source, created_at=datetime(2026, month, day, hour, tzinfo=UTC))
    query = {"from": "2026-03-01", "to": "2026-03-31"}
    return api.get("/reports/leads", query, headers={"X-Time-Zone": "Asia/Tokyo"}).json()


def test_leads_are_counted_by_source_in_the_users_time_zone(report):
    assert report["sources"] == [{"source": "form", "count": 2}, {"source": "", "count": 1}]


def test_lead_figures_equal_their_lists(api, report):
    instants = {name: report[name] for name in ("createdAfter", "createdBefore")}
    queries = [{}, {"source": "form"}, {"noSource": True}]
    counts = [len(get_results(api, "/contacts", instants | query)) for query in queries]
    assert counts == [report["count"], *(source["count"] for source in report["sources"])]
