from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from random import Random

import pytest

from onefold.core.tenancy import organization_scope
from onefold.deals.models import Stage
from onefold.deals.tests.factories import DealFactory, get_stage
from tests.support import get_results

MARCH = {"from": "2026-03-01", "to": "2026-03-31"}
MID_MARCH = datetime(2026, 3, 15, 12, tzinfo=UTC)


def create_deal(stage_name="New", time=MID_MARCH, **values):
    times = {"created_at": time, "stage_entered_at": time, "close_date": time.date()}
    return DealFactory(stage=get_stage(stage_name), contact=None, **(times | values))


def read_report(api, name, **query):
    return api.get(f"/reports/{name}", MARCH | query).json()


def summarize_list(api, name, **query):
    """Return the `count` and `totals` of the deals that the report lists for `query`."""
    deals = get_results(api, f"/reports/{name}/deals", {**MARCH, **query, "limit": 200})
    totals = [
        {
            "amount": str(
                sum(Decimal(each["value"]) for each in deals if each["currency"] == code)
            ),
            "currency": code,
        }
        for code in sorted({deal["currency"] for deal in deals})
    ]
    return {"count": len(deals), "totals": totals}


def get_figure(row):
    return {"count": row["count"], "totals": row["totals"]}


def get_days(period):
    return {"from": period["from"], "to": period["to"]}


@pytest.fixture
def random_deals(organization):
    random = Random(1)
    stages = list(Stage.objects.all())
    for _ in range(80):
        stage = random.choice([*stages, stages[-1]])
        time = MID_MARCH + timedelta(hours=random.randrange(-500, 500))
        create_deal(
            stage.name,
            time,
            value=Decimal(random.randrange(100_000)).scaleb(-2),
            currency=random.choice(["USD", "EUR"]),
            close_date=random.choice([None, time.date(), time.date()]),
            closed_from_stage=None if stage.kind == "open" else random.choice([None, *stages[:4]]),
            lost_reason=random.choice(["", "Price", "price", "50%"])
            if stage.kind == "lost"
            else "",
            deleted_at=time if random.random() < 0.1 else None,
        )


def test_funnel_counts_each_deal_up_to_its_last_stage(api):
    create_deal("New")
    create_deal("Won")
    create_deal("Lost", closed_from_stage=get_stage("Qualified"))
    create_deal("Lost")
    steps = read_report(api, "funnel")["steps"]
    assert [(step["count"], step["lostCount"], step["conversionRate"]) for step in steps] == [
        (4, 1, 0.5),
        (2, 1, 0.5),
        (1, 0, 1),
        (1, 0, 1),
        (1, 0, None),
    ]


def test_funnel_figures_equal_their_lists(api, random_deals):
    for step in read_report(api, "funnel")["steps"]:
        assert summarize_list(api, "funnel", stageId=step["stageId"]) == get_figure(step)
        for status in ("open", "lost"):
            figure = summarize_list(api, "funnel", stageId=step["stageId"], status=status)
            assert figure["count"] == step[f"{status}Count"]


def test_forecast_weights_each_currency_by_stage(api):
    create_deal("New", value=Decimal("100.05"))
    create_deal("Proposal", value=Decimal("200.00"))
    create_deal("Proposal", value=Decimal(101), currency="JPY")
    create_deal("Won", value=Decimal("900.00"))
    assert read_report(api, "forecast")["total"]["weighted"] == [
        {"amount": "61", "currency": "JPY"},
        {"amount": "130.01", "currency": "USD"},
    ]


def test_forecast_sets_earlier_and_undated_deals_apart(api):
    for close_date in (date(2026, 2, 28), None, None, date(2026, 4, 1)):
        create_deal(close_date=close_date)
    report = read_report(api, "forecast")
    assert [report[name]["count"] for name in ("total", "earlier", "undated")] == [0, 1, 2]


def test_forecast_figures_equal_their_lists(api, random_deals):
    report = read_report(api, "forecast")
    figures = [
        (report["total"], {}),
        *((report[name], {"closing": name}) for name in ("earlier", "undated")),
        *((period, get_days(period)) for period in report["periods"]),
        *((stage, {"stageId": stage["stageId"]}) for stage in report["stages"]),
    ]
    for figure, query in figures:
        assert summarize_list(api, "forecast", **query) == get_figure(figure)


def test_win_rate_ignores_open_deals(api):
    for name in ("Won", "Lost", "Lost", "Lost", "New"):
        create_deal(name)
    assert read_report(api, "outcomes")["winRate"] == 0.25


def test_lost_reasons_ignore_case(api):
    for reason in ("price", "Price", "Price", "Timing"):
        create_deal("Lost", lost_reason=reason)
    reasons = read_report(api, "outcomes")["reasons"]
    assert [(each["reason"], each["count"]) for each in reasons] == [("Price", 3), ("Timing", 1)]


def test_outcome_figures_equal_their_lists(api, random_deals):
    report = read_report(api, "outcomes")
    for row in ({**report, **MARCH}, *report["periods"]):
        for status in ("won", "lost"):
            assert summarize_list(api, "outcomes", status=status, **get_days(row)) == row[status]
    for row in report["reasons"]:
        query = {"lostReason": row["reason"]} if row["reason"] else {"noLostReason": True}
        assert summarize_list(api, "outcomes", **query) == get_figure(row)


@pytest.mark.parametrize(
    ("time_zone", "expected_counts"), [("UTC", [0, 1]), ("America/New_York", [1, 0])]
)
def test_periods_follow_the_users_time_zone(api, time_zone, expected_counts):
    create_deal("Won", datetime(2026, 3, 9, 3, 59, tzinfo=UTC))
    query, headers = {"from": "2026-03-08", "to": "2026-03-09"}, {"X-Time-Zone": time_zone}
    periods = api.get("/reports/outcomes", query, headers=headers).json()["periods"]
    assert [period["won"]["count"] for period in periods] == expected_counts


def test_periods_are_clipped_to_the_range(api):
    periods = read_report(api, "outcomes", **{"from": "2025-12-20", "to": "2026-03-02"})["periods"]
    assert [get_days(periods[0]), get_days(periods[-1])] == [
        {"from": "2025-12-20", "to": "2025-12-31"},
        {"from": "2026-03-01", "to": "2026-03-02"},
    ]


def test_pipeline_narrows_a_report(api):
    create_deal("Won")
    pipeline = api.post("/pipelines", {"name": "Rentals"}).json()
    assert read_report(api, "outcomes", pipelineId=pipeline["id"])["won"]["count"] == 0


def test_another_organizations_pipeline_is_refused(api, other_organization):
    with organization_scope(other_organization.id):
        pipeline_id = create_deal().pipeline_id
    assert list(read_report(api, "funnel", pipelineId=pipeline_id)["fields"]) == ["pipelineId"]


@pytest.mark.parametrize("last_day", ["2026-02-28", "2036-03-01", "9999-12-31", "March"])
def test_invalid_range_is_refused(api, last_day):
    assert list(read_report(api, "funnel", to=last_day)["fields"]) == ["to"]
