from datetime import timedelta

import pytest
from django.db.models import F
from django.utils import timezone

from onefold.assistant import scoring
from onefold.assistant.tasks import enqueue_due_scores
from onefold.contacts.models import AI_SCORE_DELAY, Contact
from onefold.contacts.services import build_contact, update_contact
from onefold.contacts.upsert import upsert_contacts
from onefold.core.actors import Actor, Role
from onefold.providers.models import AiSettings
from tests.support import create_member, get_results, run_as_new_process, sign_in

ANSWER = {"score": 88, "reasons": ["Asked for a viewing"]}
RULES_SCORE = (10, "rules", ["Has an email address"])


def create_contact(api, email="ana@example.com"):
    return api.post("/contacts", {"firstName": "Ana", "email": email}).json()["id"]


def run_scoring(elapsed=AI_SCORE_DELAY):
    Contact.objects.update(ai_score_due_at=F("ai_score_due_at") - elapsed)
    with run_as_new_process():
        enqueue_due_scores()


def get_score(api, contact_id):
    contact = api.get(f"/contacts/{contact_id}").json()
    return contact["score"], contact["scoreSource"], contact["scoreReasons"]


def test_ai_replaces_the_rules_score(api, ai_standin):
    contact_id = create_contact(api)
    ai_standin.queue_reply(ANSWER)
    run_scoring()
    assert get_score(api, contact_id) == (88, "ai", ["Asked for a viewing"])


def test_consecutive_edits_cause_one_call(api, ai_standin):
    contact_id = create_contact(api)
    for company in ("A", "B", "C"):
        run_scoring(AI_SCORE_DELAY / 2)
        api.patch(f"/contacts/{contact_id}", {"company": company})
    run_scoring()
    run_scoring(timedelta(hours=1))
    assert len(ai_standin.received) == 1


def test_inbound_message_causes_a_call_that_includes_it(api, ai_standin, sms_standin):
    api.post("/contacts", {"firstName": "Ana", "phone": "+12025550148"})
    run_scoring()
    sms_standin.post_inbound("+12025550148", "Can we sign on Friday?")
    run_scoring()
    assert "Can we sign on Friday?" in ai_standin.received[1]["messages"][1]["content"]


def test_prompt_names_the_organizations_language(api, organization, ai_standin):
    organization.locale = "es"
    organization.save()
    create_contact(api)
    run_scoring()
    assert "in Spanish" in ai_standin.received[0]["messages"][0]["content"]


def test_prompt_omits_the_email_address(api, ai_standin):
    api.post("/contacts", {"email": "ana@example.com"})
    run_scoring()
    assert "ana@example.com" not in str(ai_standin.received[0])


@pytest.mark.parametrize("failure", ["timeout", "refused", "rate-limited"])
def test_provider_failure_keeps_the_rules_score(api, ai_standin, failure):
    contact_id = create_contact(api)
    ai_standin.fail_next(failure)
    run_scoring()
    assert get_score(api, contact_id) == RULES_SCORE
    assert Contact.objects.get().ai_score_due_at is None


@pytest.mark.parametrize(
    "answer", ["{not JSON", None, {**ANSWER, "score": 101}, {**ANSWER, "reasons": []}]
)
def test_invalid_answer_keeps_the_rules_score(api, ai_standin, answer):
    contact_id = create_contact(api)
    ai_standin.queue_reply(answer)
    run_scoring()
    assert get_score(api, contact_id) == RULES_SCORE


def test_refused_key_stops_further_calls(api, ai_standin):
    create_contact(api)
    ai_standin.fail_next("refused")
    run_scoring()
    contact_id = create_contact(api, "dana@example.com")
    run_scoring()
    assert get_score(api, contact_id) == RULES_SCORE


def test_stale_answer_does_not_replace_a_newer_one(api, actor, ai_standin):
    contact_id = create_contact(api)
    Contact.objects.update(ai_score_due_at=timezone.now())
    stale_contact = scoring.claim_contact()
    update_contact(actor, Contact.objects.get(), {"company": "Mori & Sons"})
    ai_standin.queue_reply(ANSWER)
    run_scoring()
    scoring.release_contact(stale_contact, score=5)
    assert get_score(api, contact_id)[0] == 88


def test_expired_lease_is_claimed_again(api, ai_standin):
    create_contact(api)
    Contact.objects.update(ai_score_due_at=timezone.now())
    scoring.claim_contact()
    run_scoring(scoring.LEASE_DURATION)
    assert len(ai_standin.received) == 1


def test_import_causes_no_call(organization, ai_standin):
    actor = Actor(organization, source="import")
    for company in ("Created", "Updated"):
        rows = [
            build_contact(actor, {"email": f"{index}@example.com", "company": company})
            for index in range(3)
        ]
        upsert_contacts(actor, rows)
    run_scoring()
    assert (Contact.objects.count(), len(ai_standin.received)) == (3, 0)


def test_request_is_dropped_without_a_provider(api):
    create_contact(api)
    run_scoring()
    assert Contact.objects.get().ai_score_due_at is None


def test_disabled_scoring_causes_no_call(api, ai_standin):
    api.patch("/ai/settings", {"scoresLeads": False})
    create_contact(api)
    run_scoring()
    assert not ai_standin.received


def test_scoring_leaves_a_fifth_of_the_limit(api, ai_standin):
    AiSettings.objects.create(daily_call_limit=5)
    for index in range(6):
        create_contact(api, f"{index}@example.com")
    run_scoring()
    assert len(ai_standin.received) == 4


def test_educator_does_not_see_the_ai_reasons(api, ai_standin):
    contact_id = create_contact(api)
    ai_standin.queue_reply(ANSWER)
    run_scoring()
    educator = sign_in(create_member(Role.EDUCATOR))
    assert get_score(educator, contact_id) == (88, "ai", [])
    assert get_results(educator, "/contacts", field="scoreReasons") == [[]]
