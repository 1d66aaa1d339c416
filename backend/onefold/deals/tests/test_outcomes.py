from importlib import import_module

import pytest
from django.db import connection

from onefold.core.models import Event
from onefold.deals.export_rules import finish_restore
from onefold.deals.models import Deal
from onefold.deals.tests.factories import DealFactory, get_stage


def move_deal(api, deal_id, *stage_names):
    for name in stage_names:
        api.patch(f"/deals/{deal_id}", {"stageId": str(get_stage(name).id)})


def run_migration():
    migration = import_module("onefold.deals.migrations.0004_derive_closed_from_stage")
    connection.cursor().execute(migration.DERIVE_CLOSED_FROM_STAGE)


def test_lost_reason_is_stored_with_single_spaces(api):
    body = {"status": "lost", "lostReason": " Too  expensive "}
    assert api.patch(f"/deals/{DealFactory().id}", body).json()["lostReason"] == "Too expensive"


def test_losing_a_deal_records_one_event_with_the_reason(api):
    deal = DealFactory()
    api.patch(f"/deals/{deal.id}", {"status": "lost", "lostReason": "Price"})
    event = Event.objects.get(record_id=deal.id)
    assert (event.type, event.data["lostReason"]) == ("deal.lost", "Price")


@pytest.mark.parametrize("body", [{}, {"lostReason": "Price"}], ids=str)
def test_reopening_clears_the_lost_reason(api, body):
    deal = DealFactory(stage=get_stage("Lost"), lost_reason="Price")
    assert api.patch(f"/deals/{deal.id}", {"status": "open", **body}).json()["lostReason"] == ""


def test_other_edits_keep_the_lost_reason(api):
    deal = DealFactory(stage=get_stage("Lost"), lost_reason="Price")
    assert api.patch(f"/deals/{deal.id}", {"title": "Loft"}).json()["lostReason"] == "Price"


def test_open_deal_refuses_a_lost_reason(api):
    response = api.patch(f"/deals/{DealFactory().id}", {"lostReason": "Price"})
    assert list(response.json()["fields"]) == ["lostReason"]


def test_lost_reasons_are_listed_by_frequency(api):
    for reason in ("Budget", "Timing", "Timing", ""):
        DealFactory(stage=get_stage("Lost"), lost_reason=reason)
    assert api.get("/deals/lost-reasons").json() == {"reasons": ["Timing", "Budget"]}


@pytest.mark.parametrize(
    ("stage_names", "expected_name"),
    [
        (["Proposal", "Lost"], "Proposal"),
        (["Proposal", "Won", "Lost"], "Proposal"),
        (["Proposal", "Lost", "New"], None),
    ],
)
def test_closed_deal_keeps_its_last_open_stage(api, stage_names, expected_name):
    move_deal(api, DealFactory().id, *stage_names)
    assert Deal.objects.values_list("closed_from_stage__name", flat=True).get() == expected_name


def test_changing_a_won_deals_pipeline_keeps_the_time_of_the_win(api):
    deal = DealFactory(stage=get_stage("Won"))
    pipeline = api.post("/pipelines", {"name": "Rentals"}).json()
    api.patch(f"/deals/{deal.id}", {"pipelineId": pipeline["id"]})
    assert Deal.objects.get(pipeline=pipeline["id"]).stage_entered_at == deal.stage_entered_at


@pytest.mark.parametrize("derive_values", [run_migration, finish_restore])
def test_last_open_stage_is_derived_from_events(api, derive_values):
    deal = api.post("/deals", {"title": "Loft"}).json()
    move_deal(api, deal["id"], "Negotiation", "Proposal", "Lost")
    Deal.objects.update(closed_from_stage=None)
    derive_values()
    assert Deal.objects.get().closed_from_stage == get_stage("Proposal")
