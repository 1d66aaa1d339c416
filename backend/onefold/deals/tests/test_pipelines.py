from concurrent.futures import ThreadPoolExecutor, wait
from uuid import uuid4

import pytest
from django.db import connection, transaction

from onefold.deals.tests.factories import DealFactory, get_stage


@pytest.fixture
def pipeline(api):
    return api.get("/pipelines").json()["results"][0]


def save_stages(api, pipeline, stages):
    return api.patch(f"/pipelines/{pipeline['id']}", {"stages": stages})


def get_names(response):
    return [stage["name"] for stage in response.json()["stages"]]


@pytest.mark.parametrize("names", [["Lead"], ["Lead", "Won"]])
def test_pipeline_ends_with_one_won_and_one_lost_stage(api, names):
    body = {"name": "Rentals", "stages": [{"name": name} for name in names]}
    assert get_names(api.post("/pipelines", body)) == ["Lead", "Won", "Lost"]


def test_pipeline_has_at_most_18_open_stages(api, pipeline):
    stages = [{"name": f"Step {number}"} for number in range(19)]
    assert list(save_stages(api, pipeline, stages).json()["fields"]) == ["stages"]


def test_stages_can_be_renamed_reordered_added_and_removed(api, pipeline):
    first, second, *_others = pipeline["stages"]
    stages = [second, {"name": "Viewing"}, {**first, "name": "Enquiry"}]
    expected = ["Qualified", "Viewing", "Enquiry", "Won", "Lost"]
    assert get_names(save_stages(api, pipeline, stages)) == expected


def test_new_stage_keeps_its_client_generated_id(api, pipeline):
    stage_id = str(uuid4())
    response = save_stages(api, pipeline, [{"id": stage_id, "name": "Viewing"}])
    assert response.json()["stages"][0]["id"] == stage_id


def test_stage_id_of_another_pipeline_is_refused(api, pipeline):
    other_stage = api.post("/pipelines", {"name": "Rentals"}).json()["stages"][0]
    assert save_stages(api, pipeline, [other_stage]).status_code == 400


def test_stage_with_deals_cannot_be_removed(api, pipeline):
    DealFactory(stage=get_stage("Proposal"))
    assert "“Proposal”" in save_stages(api, pipeline, pipeline["stages"][:1]).json()["message"]


def test_deleted_deal_is_restored_after_its_stage_is_removed(api, pipeline):
    url = f"/deals/{DealFactory(stage=get_stage('Proposal')).id}"
    api.delete(url)
    save_stages(api, pipeline, pipeline["stages"][:1])
    assert api.post(f"{url}/restore").json()["stageId"] == pipeline["stages"][0]["id"]


def test_pipeline_needs_an_open_stage(api, pipeline):
    assert save_stages(api, pipeline, []).status_code == 400


def test_concurrent_stage_edit_conflicts(api, pipeline):
    save_stages(api, pipeline, pipeline["stages"][:2])
    body = {"stages": pipeline["stages"][:1], "baseValues": {"stages": pipeline["stages"]}}
    assert api.patch(f"/pipelines/{pipeline['id']}", body).status_code == 409


def delete_and_disconnect(api, pipeline_id):
    try:
        return api.delete(f"/pipelines/{pipeline_id}")
    finally:
        connection.close()


def test_last_pipeline_cannot_be_deleted(api, pipeline):
    assert api.delete(f"/pipelines/{pipeline['id']}").json()["code"] == "last_pipeline"


@pytest.mark.django_db(transaction=True)
def test_last_two_pipelines_cannot_be_deleted_together(api, pipeline):
    other_id = api.post("/pipelines", {"name": "Rentals"}).json()["id"]
    with ThreadPoolExecutor() as executor, transaction.atomic():
        api.delete(f"/pipelines/{other_id}")
        deletion = executor.submit(delete_and_disconnect, api, pipeline["id"])
        wait([deletion], timeout=0.5)
    assert deletion.result().json()["code"] == "last_pipeline"


def test_pipeline_with_deals_cannot_be_deleted(api, pipeline):
    api.post("/pipelines", {"name": "Rentals"})
    DealFactory()
    assert api.delete(f"/pipelines/{pipeline['id']}").json()["code"] == "pipeline_in_use"
