from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from onefold.contacts.tasks import refresh_expired_scores
from onefold.contacts.tests.factories import ContactFactory
from tests.support import run_as_new_process


def get_past_time(day_count):
    return timezone.now() - timedelta(days=day_count)


@pytest.mark.parametrize(
    ("facts", "expected_score"),
    [
        ({}, 0),
        ({"email": "ana@example.com"}, 10),
        ({"phone": "+12025550117"}, 10),
        ({"has_open_deal": True}, 25),
        ({"last_reply_at": get_past_time(13)}, 25),
        ({"last_reply_at": get_past_time(15)}, 0),
        ({"last_submission_at": get_past_time(400)}, 15),
        ({"has_open_deal": True, "last_activity_at": get_past_time(61)}, 5),
        ({"last_activity_at": get_past_time(61)}, 0),
    ],
)
def test_score_is_the_sum_of_the_matching_rules(organization, facts, expected_score):
    assert ContactFactory(**facts).score == expected_score


def test_edit_rescores_with_reasons(api):
    row = api.patch(f"/contacts/{ContactFactory().id}", {"email": "ana@example.com"}).json()
    assert (row["scoreReasons"], row["scorePoints"]) == (["Has an email address"], [10])


def test_reasons_are_in_the_readers_language(api):
    contact = ContactFactory(has_open_deal=True)
    row = api.get(f"/contacts/{contact.id}", headers={"Accept-Language": "es"}).json()
    assert row["scoreReasons"] == ["Oportunidad abierta"]


@pytest.mark.parametrize(("day_count", "expected_score"), [(13, 50), (15, 25), (61, 5)])
def test_periodic_task_applies_the_rules_that_depend_on_time(
    organization, day_count, expected_score
):
    contact = ContactFactory(has_open_deal=True, last_reply_at=timezone.now())
    with time_machine.travel(timezone.now() + timedelta(days=day_count)), run_as_new_process():
        refresh_expired_scores()
    contact.refresh_from_db()
    assert contact.score == expected_score
