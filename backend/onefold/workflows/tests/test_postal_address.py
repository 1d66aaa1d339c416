import pytest

from onefold.workflows.recipes import build_step
from onefold.workflows.tests.support import (
    CREATE_TASK,
    enable_workflow,
    list_runs,
    post_contact,
    post_record,
)

SEND_EMAIL = build_step("send_email", subject="Hello", body="Hi")


def set_address(api, address):
    assert api.patch("/organization", {"address": address}).status_code == 200


@pytest.fixture
def draft_path(api):
    set_address(api, "")
    trigger = {"type": "contact.created"}
    workflow = post_record(api, "/workflows", name="Welcome", trigger=trigger, steps=[SEND_EMAIL])
    return f"/workflows/{workflow['id']}"


@pytest.fixture
def failed_run(api, email_standin):
    workflow = enable_workflow(api, "contact.created", SEND_EMAIL)
    set_address(api, "")
    post_contact(api, email="ana@example.com")
    return list_runs(api, workflow)[0]


def test_enabling_an_email_step_requires_the_address(api, draft_path):
    response = api.patch(draft_path, {"enabled": True})
    assert (response.status_code, response.json()["code"]) == (409, "no_postal_address")
    assert api.get(draft_path).json()["enabled"] is False


def test_enabling_succeeds_once_the_address_is_set(api, draft_path):
    set_address(api, "1 New Road")
    assert api.patch(draft_path, {"enabled": True}).json()["enabled"] is True


def test_adding_an_email_step_to_an_enabled_workflow_requires_the_address(api):
    set_address(api, "")
    workflow = enable_workflow(api, "contact.created", CREATE_TASK)
    response = api.patch(f"/workflows/{workflow['id']}", {"steps": [SEND_EMAIL]})
    assert response.json()["code"] == "no_postal_address"


def test_email_step_fails_once_the_address_is_removed(failed_run, email_standin):
    assert (failed_run["status"], list(email_standin.received)) == ("failed", [])
    assert "postal address" in failed_run["steps"][0]["message"]


def test_retry_sends_the_email_with_the_new_address(api, failed_run, email_standin):
    set_address(api, "1 New Road")
    api.post(f"/workflow-runs/{failed_run['id']}/retry")
    assert ["1 New Road" in email["text"] for email in email_standin.received] == [True]
