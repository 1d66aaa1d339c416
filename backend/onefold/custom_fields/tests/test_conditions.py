import json

import pytest

from onefold.contacts.tests.factories import ContactFactory
from onefold.custom_fields.tests.factories import CustomFieldFactory
from onefold.deals.tests.factories import DealFactory
from tests.support import get_results

VALUES_BY_NAME = {
    "Ana": {
        "area": "Málaga 50%",
        "bedrooms": 10,
        "budget": {"amount": "900.00", "currency": "USD"},
        "move_date": "2027-03-04",
        "tier": "gold",
        "approved": True,
        "listing": "https://example.com/loft",
    },
    "Ben": {
        "area": "Docks",
        "bedrooms": 2.5,
        "budget": {"amount": "5000.00", "currency": "EUR"},
        "move_date": "2026-12-31",
        "tier": "silver",
    },
    "Cy": {},
}


@pytest.fixture(autouse=True)
def contacts(fields):
    for name, values in VALUES_BY_NAME.items():
        ContactFactory(first_name=name, custom_values=values)


def build_query(*conditions):
    names = ("key", "operator", "value")
    return {"custom": json.dumps([dict(zip(names, each, strict=True)) for each in conditions])}


@pytest.mark.parametrize(
    ("condition", "expected_names"),
    [
        (("area", "contains", "MALA"), ["Ana"]),
        (("area", "contains", "%"), ["Ana"]),
        (("area", "not_contains", "mala"), ["Ben", "Cy"]),
        (("area", "equals", "docks"), ["Ben"]),
        (("bedrooms", "gte", 3), ["Ana"]),
        (("bedrooms", "lte", "2.5"), ["Ben"]),
        (("bedrooms", "gte", -1), ["Ana", "Ben"]),
        (("bedrooms", "equals", "10.0"), ["Ana"]),
        (("budget", "gte", {"amount": "100", "currency": "EUR"}), ["Ben"]),
        (("budget", "lte", "10000"), ["Ana"]),
        (("budget", "equals", "900"), ["Ana"]),
        (("move_date", "gte", "2027-01-01"), ["Ana"]),
        (("tier", "not_equals", "gold"), ["Ben", "Cy"]),
        (("approved", "is_set", None), ["Ana"]),
        (("approved", "is_empty", None), ["Ben", "Cy"]),
        (("listing", "contains", "loft"), ["Ana"]),
    ],
)
def test_condition_selects_contacts(api, condition, expected_names):
    assert get_results(api, "/contacts", build_query(condition), "firstName") == expected_names


def test_every_condition_has_to_match(api):
    query = build_query(("bedrooms", "gte", 1), ("tier", "equals", "silver"))
    assert get_results(api, "/contacts", query, "firstName") == ["Ben"]


def test_condition_on_a_deleted_field_matches_no_value(api, fields):
    api.delete(f"/custom-fields/{fields['tier'].id}")
    assert get_results(api, "/contacts", build_query(("tier", "equals", "gold"))) == []


def test_condition_selects_deals(api):
    CustomFieldFactory(record_type="deal", key="referrer")
    DealFactory(title="Loft", custom_values={"referrer": "Ana"})
    DealFactory()
    assert get_results(api, "/deals", build_query(("referrer", "is_set", None)), "title") == [
        "Loft"
    ]


def test_board_counts_only_matching_deals(api):
    CustomFieldFactory(record_type="deal", key="referrer")
    deal = DealFactory(custom_values={"referrer": "Ana"})
    DealFactory()
    query = build_query(("referrer", "is_set", None))
    stage = api.get(f"/pipelines/{deal.pipeline_id}/board", query).json()["stages"][0]
    assert (stage["count"], len(stage["deals"])) == (1, 1)


@pytest.mark.parametrize(
    "query",
    [
        {"custom": "tier=gold"},
        {"custom": "[1]"},
        build_query(("unknown", "is_set", None)),
        build_query(("tier", "gte", "gold")),
        build_query(("bedrooms", "gte", "many")),
        build_query(("area", "contains", "\0")),
        build_query(*[("area", "is_set", None)] * 11),
    ],
)
def test_invalid_condition_is_rejected(api, query):
    assert list(api.get("/contacts", query).json()["fields"]) == ["custom"]
