from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from onefold.bulk_actions.tests.factories import BulkActionFactory
from onefold.campaigns.tests.factories import CampaignFactory
from onefold.contacts.models import Contact
from onefold.contacts.tests.factories import ContactFactory
from onefold.core.models import Event
from onefold.tags import tasks
from onefold.tags.tests.test_tags import delete_tag, reload_value, rename_tag
from tests.support import get_results, run_as_new_process


@pytest.fixture(autouse=True)
def large_tag(organization, monkeypatch):
    """A tag with too many contacts for a request, and no worker that receives its change."""
    monkeypatch.setattr(tasks, "MAX_IMMEDIATE_CONTACT_COUNT", 0)
    monkeypatch.setattr(tasks, "enqueue_on_commit", lambda *arguments: None)
    ContactFactory(tags=["buyer", "vip"])


def resume_changes(delay=timedelta()):
    with time_machine.travel(timezone.now() + delay), run_as_new_process():
        tasks.resume_changes()


def test_request_changes_no_contact(api):
    assert (rename_tag(api).status_code, Contact.objects.get().tags) == (202, ["buyer", "vip"])


def test_usage_marks_the_queued_tag(api):
    rename_tag(api)
    assert get_results(api, "/tags/usage", field="isChanging") == [True, False]


@pytest.mark.parametrize(
    ("change_tag", "expected_tags"), [(rename_tag, ["client", "vip"]), (delete_tag, ["vip"])]
)
def test_worker_applies_the_change(api, change_tag, expected_tags):
    change_tag(api)
    resume_changes()
    assert Contact.objects.get().tags == expected_tags


def test_campaign_keeps_its_tag_until_the_contacts_change(api):
    campaign = CampaignFactory(status="scheduled")
    rename_tag(api)
    assert reload_value(campaign, "audience_tag") == "buyer"
    resume_changes()
    assert reload_value(campaign, "audience_tag") == "client"


def test_event_names_the_requester(api, owner):
    rename_tag(api)
    resume_changes()
    assert Event.objects.get(type="tag.renamed").actor_id == owner.user_id


def test_second_change_is_refused_meanwhile(api):
    rename_tag(api)
    assert rename_tag(api, name="vip").json()["code"] == "tag_in_use"


def test_change_waits_for_a_later_bulk_action_on_the_tag(api):
    rename_tag(api)
    BulkActionFactory(type="tag", tag="buyer", status="running")
    resume_changes()
    assert get_results(api, "/tags/usage", field="isChanging") == [True, False]


def test_deletion_is_discarded_when_a_record_has_come_to_depend_on_the_tag(api):
    delete_tag(api)
    CampaignFactory(status="scheduled")
    resume_changes()
    assert get_results(api, "/tags/usage", field="isChanging") == [False, False]


def test_change_is_discarded_after_its_timeout(api):
    rename_tag(api)
    resume_changes(tasks.CHANGE_TIMEOUT * 2)
    assert get_results(api, "/tags/usage", field="name") == ["buyer", "vip"]
