from datetime import timedelta

import pytest
from django.utils import timezone

from onefold.contacts.filter_serializers import ContactFilterValuesSerializer
from onefold.contacts.filters import ContactFilters
from onefold.contacts.models import Contact
from onefold.contacts.saved_filters import replace_filter_tag
from onefold.contacts.tests.factories import ContactFactory, SavedFilterFactory
from tests.support import get_results


def get_past_time(day_count):
    return timezone.now() - timedelta(days=day_count)


@pytest.fixture
def contacts(owner):
    ana = ContactFactory(
        first_name="Ana", company="Álvarez Design", tags=["a, b"], source="form", owner=owner.user
    )
    ben = ContactFactory(
        first_name="Ben",
        company="Álvarez Design Group",
        tags=["buyer"],
        source="",
        created_at="2026-03-01T00:00:00Z",
        last_activity_at=get_past_time(40),
    )
    ContactFactory(first_name="Cy", last_activity_at=get_past_time(10))
    Contact.objects.filter(id=ana.id).update(score=70)
    Contact.objects.filter(id=ben.id).update(score=40)


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({"tags": ["a, b", "buyer"]}, ["Ana", "Ben"]),
        ({"unowned": True}, ["Ben", "Cy"]),
        ({"scoreMin": 40, "scoreMax": 69}, ["Ben"]),
        ({"source": "form"}, ["Ana"]),
        ({"noSource": True}, ["Ben"]),
        ({"company": "alvarez DESIGN"}, ["Ana"]),
        ({"activeWithinDays": 7}, ["Ana"]),
        ({"inactiveForDays": 30}, ["Ben"]),
        ({"createdAfter": "2026-03-01T00:00:00Z", "createdBefore": "2026-03-02T00:00Z"}, ["Ben"]),
        ({"createdBefore": "2026-03-01T00:00:00Z"}, []),
        ({"tags": ["buyer"], "source": "form"}, []),
    ],
)
def test_list_applies_filter(api, contacts, query, expected_names):
    assert get_results(api, "/contacts", query, "firstName") == expected_names


def test_list_rejects_day_count_past_limit(api):
    assert api.get("/contacts", {"inactiveForDays": 10**12}).status_code == 400


def test_sources_lists_each_source_once_by_frequency(api, contacts):
    ContactFactory(source="manual")
    assert api.get("/contacts/sources").json() == {"sources": ["manual", "form"]}


def test_every_list_filter_can_be_saved():
    assert ContactFilterValuesSerializer().fields.keys() == ContactFilters.base_filters.keys()


def test_saved_filter_returns_its_values(api, owner):
    values = {"tags": ["buyer"], "ownerId": str(owner.user_id), "scoreMin": 40}
    api.post("/saved-filters", {"name": "Buyers", "filters": values})
    assert get_results(api, "/saved-filters", field="filters") == [values]


def test_update_replaces_all_values(api, owner):
    saved_filter = SavedFilterFactory(contact_owner=owner.user)
    response = api.patch(f"/saved-filters/{saved_filter.id}", {"filters": {"hot": True}})
    assert response.json()["filters"] == {"hot": True}


def test_saved_filter_rejects_unknown_filter_name(api):
    response = api.post("/saved-filters", {"name": "Buyers", "filters": {"tagz": ["buyer"]}})
    assert response.status_code == 400


def test_replace_filter_tag_leaves_no_duplicate(organization):
    saved_filter = SavedFilterFactory(filters={"tags": ["byer", "buyer", "vip"]})
    replace_filter_tag("byer", "buyer")
    saved_filter.refresh_from_db()
    assert saved_filter.filters == {"tags": ["buyer", "vip"]}
