import pytest

from onefold.contacts.tests.factories import ContactFactory
from onefold.core.models import Event
from onefold.workflows.models import Workflow
from onefold.workflows.recipes import build_step
from onefold.workflows.tests.support import (
    CREATE_TASK,
    WAIT_ONE_WEEK,
    list_task_titles,
    post_record,
)

TRIGGER = {"type": "contact.created"}


def list_problems(api, trigger, steps):
    return api.post("/workflow-checks", {"trigger": trigger, "steps": steps}).json()["problems"]


def test_incomplete_workflow_is_saved_but_cannot_be_enabled(api):
    steps = [CREATE_TASK, {"type": "add_tag"}]
    workflow = post_record(api, "/workflows", name="Draft", trigger=TRIGGER, steps=steps)
    assert workflow["problems"] == [{"stepIndex": 1, "message": "Tag: This field is required."}]
    response = api.patch(f"/workflows/{workflow['id']}", {"enabled": True})
    assert (response.status_code, list(response.json()["fields"])) == (400, ["steps.1"])


@pytest.mark.parametrize(
    ("step", "expected"),
    [
        (build_step("win_deal"), "needs a deal"),
        (build_step("unknown"), "Choose what this step does"),
        (build_step("add_tag", tag="{{nickname}}"), "not a merge field"),
        (build_step("add_tag", "yes", tag="new"), "must follow an If / else"),
        (build_step("wait", amount=0), "Duration"),
        (build_step("condition", value="NaN"), "Enter a number"),
        (build_step("create_task", title="Call", dueAt="soon"), "Due"),
        (build_step("update_contact", values="text"), "at least one field"),
    ],
)
def test_check_names_the_problem(api, step, expected):
    [problem] = list_problems(api, TRIGGER, [step])
    assert expected in problem["message"]


def test_workflow_has_at_most_fifty_steps(api):
    assert api.post("/workflows", {"name": "Long", "steps": [CREATE_TASK] * 51}).status_code == 400


@pytest.mark.parametrize("language", ["en", "es"])
def test_only_the_recipe_that_needs_a_course_is_incomplete(api, language):
    recipes = api.get("/workflow-catalog", HTTP_ACCEPT_LANGUAGE=language).json()["recipes"]
    keys = [each["key"] for each in recipes if list_problems(api, each["trigger"], each["steps"])]
    assert (len(recipes), keys) == (9, ["paid_enrollment"])


def test_dry_run_reports_each_step_and_changes_nothing(api, email_standin):
    contact = ContactFactory(first_name="Ana", email="ana@example.com")
    steps = [build_step("send_email", body="Hi {{firstName}}"), WAIT_ONE_WEEK, CREATE_TASK]
    body = {"trigger": TRIGGER, "steps": steps, "recordId": contact.id}
    event_count = Event.objects.count()
    result = api.post("/workflow-dry-runs", body).json()
    assert [step["message"] for step in result["steps"]] == ["Hi Ana", "", "Call Ana"]
    assert (list(email_standin.received), list_task_titles()) == ([], [])
    assert (Event.objects.count(), Workflow.objects.count()) == (event_count, 0)


def test_description_drafts_a_complete_unsaved_workflow(api, ai_standin):
    draft = api.post("/workflow-drafts", {"text": "Thank new leads"}).json()
    assert [step["type"] for step in draft["steps"]] == ["send_email", "wait", "create_task"]
    assert list_problems(api, draft["trigger"], draft["steps"]) == []
    assert not Workflow.objects.exists()


def test_draft_with_an_unknown_step_is_an_invalid_provider_response(api, ai_standin):
    item = {"type": "unknown", "params": [{"name": "a", "value": "b"}]}
    ai_standin.queue_reply({"name": "Draft", "trigger": item, "steps": [item]})
    assert api.post("/workflow-drafts", {"text": "Anything"}).status_code == 502


def test_number_past_64_bits_is_refused(api):
    values = {"name": "Test", "trigger": {**TRIGGER, "params": {"amounts": [1e20]}}}
    assert list(api.post("/workflows", values).json()["fields"]) == ["trigger.params"]
