from datetime import timedelta

import pytest
from django.utils import timezone

from onefold.campaigns.tests.factories import BuyerFactory, SmsCampaignFactory
from onefold.campaigns.tests.support import (
    list_received_addresses,
    read_campaign,
    read_nonzero_stats,
    run_action,
    run_sweep,
    set_sends_per_minute,
)
from onefold.core.models import Organization


def schedule_in_one_hour(api, campaign):
    run_action(api, campaign, "schedule", {"scheduledAt": timezone.now() + timedelta(hours=1)})


def test_schedule_rejects_zero_recipients(api, campaign):
    BuyerFactory(email_subscribed=False)

    response = api.post(f"/campaigns/{campaign.id}/schedule")

    assert (response.status_code, list(response.json()["fields"])) == (400, ["audienceTag"])


@pytest.mark.parametrize("field", ["subject", "body"])
def test_schedule_rejects_blank_content(api, campaign, field):
    api.patch(f"/campaigns/{campaign.id}", {field: ""})

    assert list(api.post(f"/campaigns/{campaign.id}/schedule").json()["fields"]) == [field]


def test_schedule_rejects_a_past_time(api, campaign):
    response = api.post(f"/campaigns/{campaign.id}/schedule", {"scheduledAt": "2020-01-01T09:00Z"})

    assert list(response.json()["fields"]) == ["scheduledAt"]


def test_schedule_requires_a_provider(api):
    BuyerFactory()

    response = api.post(f"/campaigns/{SmsCampaignFactory().id}/schedule")

    assert response.json()["code"] == "provider_not_configured"


def test_schedule_requires_a_postal_address_for_email(api, campaign):
    BuyerFactory()
    Organization.objects.update(address="")

    assert api.post(f"/campaigns/{campaign.id}/schedule").json()["code"] == "no_postal_address"


def test_schedule_reads_a_local_time_in_the_organizations_zone(api, campaign):
    BuyerFactory()
    Organization.objects.update(time_zone="America/New_York")

    response = api.post(
        f"/campaigns/{campaign.id}/schedule",
        {"scheduledAt": "2099-07-01T09:00"},
        headers={"X-Time-Zone": "Asia/Tokyo"},
    )

    assert response.json()["scheduledAt"].startswith("2099-07-01T13:00:00")


@pytest.mark.parametrize(("minutes", "expected_status"), [(59, "scheduled"), (61, "sent")])
def test_campaign_starts_at_its_time(api, campaign, minutes, expected_status):
    BuyerFactory()
    schedule_in_one_hour(api, campaign)

    run_sweep(timedelta(minutes=minutes))

    assert read_campaign(api, campaign)["status"] == expected_status


def test_scheduled_campaign_waits_while_the_subscription_is_inactive(api, campaign, email_standin):
    BuyerFactory()
    schedule_in_one_hour(api, campaign)

    Organization.objects.update(subscription_status="inactive")
    run_sweep(timedelta(hours=2))
    assert not email_standin.received

    Organization.objects.update(subscription_status="active")
    run_sweep(timedelta(hours=3))
    assert len(email_standin.received) == 1


def test_cancel_returns_a_scheduled_campaign_to_draft(api, campaign):
    BuyerFactory()
    schedule_in_one_hour(api, campaign)

    run_action(api, campaign, "cancel")
    run_sweep(timedelta(hours=2))

    assert read_campaign(api, campaign)["status"] == "draft"


def test_pause_and_resume_send_one_message_each(api, campaign, email_standin):
    contacts = BuyerFactory.create_batch(3)
    set_sends_per_minute(email_standin, 1)
    run_action(api, campaign, "schedule")

    run_action(api, campaign, "pause")
    run_sweep(timedelta(minutes=2))
    assert len(email_standin.received) == 1

    run_action(api, campaign, "resume")
    run_sweep(timedelta(minutes=3))
    run_sweep(timedelta(minutes=4))
    assert list_received_addresses(email_standin) == sorted(each.email for each in contacts)


def test_cancel_skips_the_remaining_recipients(api, campaign, email_standin):
    BuyerFactory.create_batch(3)
    set_sends_per_minute(email_standin, 1)
    run_action(api, campaign, "schedule")

    run_action(api, campaign, "cancel")
    run_sweep(timedelta(minutes=2))

    expected = {"total": 3, "sent": 1, "delivered": 1, "skipped": 2}
    assert read_nonzero_stats(api, campaign) == expected
