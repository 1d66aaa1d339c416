from decimal import Decimal

import pytest

from onefold.contacts.tests.factories import ContactFactory
from onefold.deals.tests.factories import DealFactory, get_stage
from tests.support import get_results


def get_board_stage(api, name):
    stage = get_stage(name)
    return api.get(f"/pipelines/{stage.pipeline_id}/board").json()["stages"][stage.order]


def get_score(api, contact):
    return api.get(f"/contacts/{contact.id}").json()["score"]


def test_deal_needs_only_a_title(api):
    deal = api.post("/deals", {"title": "Loft"}).json()
    expected = (str(get_stage("New").id), "open", "0.00", "USD")
    assert (deal["stageId"], deal["status"], deal["value"], deal["currency"]) == expected


@pytest.mark.parametrize(("currency", "expected"), [("USD", "100.00"), ("JPY", "100")])
def test_value_has_the_currencys_scale(api, currency, expected):
    body = {"title": "Loft", "value": "100", "currency": currency}
    assert api.post("/deals", body).json()["value"] == expected


@pytest.mark.parametrize("body", [{"value": "-1"}, {"value": "NaN"}, {"currency": "XYZ"}], ids=str)
def test_invalid_amount_is_refused(api, body):
    assert list(api.post("/deals", {"title": "Loft", **body}).json()["fields"]) == list(body)


def test_close_date_is_the_same_in_every_time_zone(api):
    body = {"title": "Loft", "closeDate": "2027-05-01"}
    deal = api.post("/deals", body, headers={"X-Time-Zone": "America/New_York"}).json()
    response = api.get(f"/deals/{deal['id']}", headers={"X-Time-Zone": "Asia/Tokyo"})
    assert response.json()["closeDate"] == "2027-05-01"


@pytest.mark.parametrize(("name", "status"), [("Won", "won"), ("Lost", "lost"), ("New", "open")])
def test_stage_sets_the_status(api, name, status):
    deal = DealFactory(stage=get_stage("Won" if status == "open" else "New"))
    response = api.patch(f"/deals/{deal.id}", {"stageId": str(get_stage(name).id)})
    assert response.json()["status"] == status


def test_status_sets_the_stage(api):
    response = api.patch(f"/deals/{DealFactory().id}", {"status": "lost"})
    assert response.json()["stageId"] == str(get_stage("Lost").id)


def test_unchanged_status_keeps_the_stage(api):
    deal = DealFactory(stage=get_stage("Proposal"))
    response = api.patch(f"/deals/{deal.id}", {"status": "open"})
    assert response.json()["stageId"] == str(deal.stage_id)


def test_stage_of_another_pipeline_is_refused(api):
    pipeline = api.post("/pipelines", {"name": "Rentals"}).json()
    body = {"title": "Loft", "pipelineId": pipeline["id"], "stageId": str(get_stage("New").id)}
    assert list(api.post("/deals", body).json()["fields"]) == ["stageId"]


def test_open_deal_counts_toward_the_score_until_won(api):
    contact = ContactFactory()
    deal = api.post("/deals", {"title": "Loft", "contactId": str(contact.id)}).json()
    assert get_score(api, contact) == 25
    api.patch(f"/deals/{deal['id']}", {"status": "won"})
    assert get_score(api, contact) == 0


def test_changing_the_contact_rescores_both(api):
    first, second = ContactFactory.create_batch(2)
    deal = api.post("/deals", {"title": "Loft", "contactId": str(first.id)}).json()
    api.patch(f"/deals/{deal['id']}", {"contactId": str(second.id)})
    assert [get_score(api, first), get_score(api, second)] == [0, 25]


def test_deleting_a_deal_rescores_its_contact(api):
    deal = DealFactory(contact__has_open_deal=True)
    api.delete(f"/deals/{deal.id}")
    assert get_score(api, deal.contact) == 0


def test_deal_of_a_deleted_contact_stays_editable(api):
    deal = DealFactory()
    api.delete(f"/contacts/{deal.contact_id}")
    assert api.patch(f"/deals/{deal.id}", {"status": "won"}).status_code == 200


def test_board_totals_never_mix_currencies(api):
    DealFactory(value=Decimal("100.00"), currency="USD")
    DealFactory(value=Decimal(100), currency="JPY")
    assert get_board_stage(api, "New")["totals"] == [
        {"amount": "100", "currency": "JPY"},
        {"amount": "100.00", "currency": "USD"},
    ]


def test_board_column_continues_through_the_deal_list(api):
    oldest, *_others = DealFactory.create_batch(21, contact=None)
    stage = get_board_stage(api, "New")
    query = {"stageId": stage["id"], "ordering": "-stageEnteredAt", "cursor": stage["nextCursor"]}
    assert (stage["count"], get_results(api, "/deals", query, "id")) == (21, [str(oldest.id)])
