from datetime import timedelta

import pytest
from django.db.models import F

from onefold.providers.models import AiUsage, Provider


def request_outline(api):
    return api.post("/ai/course-outline", {"request": "Buying a first home"})


def get_counts(api):
    ai_settings = api.get("/ai/settings").json()
    return ai_settings["todayCallCount"], ai_settings["periodCallCount"]


def test_settings_have_defaults(api):
    assert api.get("/ai/settings").json() == {
        "dailyCallLimit": 500,
        "scoresLeads": True,
        "hasProvider": False,
        "canTranscribe": False,
        "todayCallCount": 0,
        "periodCallCount": 0,
    }


def test_page_drafts_count_like_other_calls(api, ai_standin):
    request_outline(api)
    api.post("/page-drafts", {"prompt": "A bakery that delivers bread"})
    assert get_counts(api) == (2, 2)


def test_call_past_the_limit_does_not_reach_the_provider(api, ai_standin):
    api.patch("/ai/settings", {"dailyCallLimit": 1})
    request_outline(api)
    response = request_outline(api)
    assert (response.status_code, response.json()["code"]) == (429, "ai_limit_reached")
    assert len(ai_standin.received) == 1


def test_count_restarts_on_the_next_day(api, ai_standin):
    api.patch("/ai/settings", {"dailyCallLimit": 1})
    request_outline(api)
    AiUsage.objects.update(date=F("date") - timedelta(days=1))
    request_outline(api)
    assert get_counts(api) == (1, 2)


def test_connection_test_ignores_the_limit(api, ai_standin):
    api.patch("/ai/settings", {"dailyCallLimit": 0})
    assert api.post(f"/providers/{ai_standin.provider.id}/test").status_code == 200


@pytest.mark.parametrize("limit", [-1, 10**10, "many"])
def test_invalid_limit_is_refused(api, limit):
    assert "dailyCallLimit" in api.patch("/ai/settings", {"dailyCallLimit": limit}).json()["fields"]


@pytest.mark.parametrize(("model_name", "expected"), [("", False), ("speech", True)])
def test_can_transcribe_needs_a_transcription_model(api, ai_standin, model_name, expected):
    Provider.objects.update(transcription_model=model_name)
    assert api.get("/ai/settings").json()["canTranscribe"] is expected
