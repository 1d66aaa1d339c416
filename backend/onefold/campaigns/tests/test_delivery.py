import re
from datetime import timedelta

import time_machine
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from onefold.campaigns.batches import MAX_BATCH_SIZE, claim_batch, store_messages
from onefold.campaigns.models import CampaignRecipient, SendingThrottle
from onefold.campaigns.tests.factories import BuyerFactory, RecipientFactory
from onefold.campaigns.tests.support import (
    list_received_addresses,
    read_campaign,
    read_nonzero_stats,
    run_action,
    run_sweep,
    set_sends_per_minute,
)
from onefold.contacts.models import Contact
from onefold.core.tenancy import organization_scope
from onefold.inbox import transports
from onefold.inbox.models import FailureCode, Message, Thread
from onefold.inbox.statuses import mark_failed
from onefold.notifications.models import Notification
from tests.support import get_results, run_as_new_process


def test_email_has_merged_values(api, campaign, email_standin):
    BuyerFactory(first_name="", last_name="Mori")

    run_action(api, campaign, "schedule")

    (email,) = email_standin.received
    assert email["subject"] == "New homes, friend"
    assert email["text"].startswith("Hi there, look (https://example.com/homes?a=1&b=2)")


def test_email_has_the_postal_address(api, campaign, email_standin):
    BuyerFactory(first_name="", last_name="Mori")

    run_action(api, campaign, "schedule")

    (email,) = email_standin.received
    assert "12 Quay Street" in email["text"]
    assert "12 Quay Street<br>Portland" in email["html"]


def test_one_click_headers_are_not_encoded(api, campaign, email_standin, settings):
    settings.PUBLIC_URL = "https://crm.example.com"
    BuyerFactory()

    run_action(api, campaign, "schedule")

    raw_email = re.sub(r"\s+", " ", email_standin.received[0]["raw"])
    assert "List-Unsubscribe: <https://crm.example.com/public/campaigns/unsubscribe/" in raw_email
    assert "List-Unsubscribe-Post: List-Unsubscribe=One-Click" in raw_email


def test_line_break_in_a_value_stays_out_of_the_headers(api, campaign, email_standin):
    BuyerFactory(first_name="Ana\r\nBcc: other@example.com")

    run_action(api, campaign, "schedule")

    assert email_standin.received[0]["subject"] == "New homes, Ana Bcc: other@example.com"


def test_batches_share_one_connection(api, campaign, email_standin, monkeypatch):
    monkeypatch.setattr("onefold.campaigns.batches.MAX_BATCH_SIZE", 2)
    providers, open_smtp = [], transports.open_smtp
    monkeypatch.setattr(
        transports, "open_smtp", lambda provider: providers.append(provider) or open_smtp(provider)
    )
    BuyerFactory.create_batch(5)

    run_action(api, campaign, "schedule")

    assert (len(email_standin.received), len(providers)) == (5, 1)


def test_claim_query_count_does_not_depend_on_the_batch_size(campaign):
    campaign.status = "sending"
    campaign.save()
    claim_batch("email", timedelta(microseconds=1))
    query_counts = []
    for recipient_count in (1, MAX_BATCH_SIZE):
        RecipientFactory.create_batch(recipient_count, campaign=campaign)
        with CaptureQueriesContext(connection) as queries:
            claim_batch("email", timedelta(microseconds=1))
        query_counts.append(len(queries))

    assert query_counts[0] == query_counts[1]


def test_contact_erased_after_the_claim_gets_no_message(campaign):
    campaign.status = "sending"
    campaign.save()
    erased, kept = RecipientFactory.create_batch(2, campaign=campaign)
    batch = claim_batch("email", timedelta(microseconds=1))
    erased.contact.delete()

    store_messages(batch)

    assert list(Message.objects.values_list("contact_id", flat=True)) == [kept.contact_id]


def test_failing_provider_gets_one_open_batch(campaign, monkeypatch):
    monkeypatch.setattr("onefold.campaigns.batches.MAX_BATCH_SIZE", 1)
    campaign.status = "sending"
    campaign.save()
    RecipientFactory.create_batch(2, campaign=campaign)
    claim_batch("email", timedelta(microseconds=1))
    SendingThrottle.objects.update(consecutive_failure_count=1)

    assert claim_batch("email", timedelta(microseconds=1)) is None


def test_sending_keeps_to_the_providers_rate(api, campaign, email_standin):
    BuyerFactory.create_batch(20)
    set_sends_per_minute(email_standin, 12)

    with time_machine.travel(timezone.now(), tick=False) as clock:
        run_action(api, campaign, "schedule")
        for _ in range(11):
            clock.shift(5)
            run_sweep(timedelta())

    assert 12 <= len(email_standin.received) <= 13


def test_slice_that_runs_out_of_time_releases_its_recipients(
    api, campaign, email_standin, monkeypatch
):
    monkeypatch.setattr("onefold.campaigns.delivery.SLICE_SECONDS", 0)
    monkeypatch.setattr("onefold.campaigns.delivery.SWEEP_INTERVAL", timedelta(hours=1))
    contacts = BuyerFactory.create_batch(3)

    run_action(api, campaign, "schedule")

    assert list_received_addresses(email_standin) == sorted(each.email for each in contacts)
    assert Message.objects.count() == 3


def test_consent_is_checked_when_the_message_is_sent(api, campaign, email_standin):
    BuyerFactory.create_batch(2)
    set_sends_per_minute(email_standin, 1)
    run_action(api, campaign, "schedule")

    Contact.objects.update(email_subscribed=False)
    run_sweep(timedelta(minutes=2))

    path = f"/campaigns/{campaign.id}/recipients"
    assert get_results(api, path, {"stat": "skipped"}, "reason") == ["unsubscribed"]
    assert len(email_standin.received) == 1


def test_shared_address_gets_one_message_across_batches(api, campaign, email_standin, monkeypatch):
    monkeypatch.setattr("onefold.campaigns.batches.MAX_BATCH_SIZE", 2)
    BuyerFactory.create_batch(3, email="family@example.com")

    run_action(api, campaign, "schedule")

    assert list_received_addresses(email_standin) == ["family@example.com"]


def test_contacts_merged_during_sending_get_one_message(api, campaign, email_standin):
    BuyerFactory.create_batch(2)
    set_sends_per_minute(email_standin, 1)
    run_action(api, campaign, "schedule")

    CampaignRecipient.objects.update(
        contact=CampaignRecipient.objects.get(status="pending").contact
    )
    run_sweep(timedelta(minutes=2))

    assert len(email_standin.received) == 1


def test_sent_message_is_on_the_timeline_and_not_in_the_inbox(api, campaign):
    contact = BuyerFactory()

    run_action(api, campaign, "schedule")

    event_types = get_results(api, f"/contacts/{contact.id}/timeline", field="type")
    assert (event_types, Thread.objects.count()) == (["campaign.message_sent"], 0)


def test_rejected_address_counts_as_bounced(api, campaign):
    BuyerFactory(email="rejected@example.com")
    BuyerFactory()

    run_action(api, campaign, "schedule")

    expected = {"total": 2, "sent": 2, "delivered": 1, "bounced": 1}
    assert read_nonzero_stats(api, campaign) == expected


def test_later_bounce_is_no_longer_delivered(api, organization, campaign):
    BuyerFactory()
    run_action(api, campaign, "schedule")
    message = Message.objects.get()

    with run_as_new_process(), organization_scope(organization.id):
        mark_failed(message, FailureCode.BOUNCED)

    assert read_nonzero_stats(api, campaign) == {"total": 1, "sent": 1, "bounced": 1}


def test_unconfirmed_send_is_reported_and_not_repeated(api, campaign, email_standin):
    BuyerFactory.create_batch(2)
    email_standin.fail_next("timeout")

    run_action(api, campaign, "schedule")

    expected = {"total": 2, "sent": 1, "delivered": 1, "unknown": 1}
    assert (read_nonzero_stats(api, campaign), len(email_standin.received)) == (expected, 2)


def test_temporary_failure_is_retried_after_a_backoff(api, campaign, email_standin):
    contacts = BuyerFactory.create_batch(2)
    email_standin.fail_next("rate-limited")

    run_action(api, campaign, "schedule")
    run_sweep(timedelta(minutes=1))

    assert list_received_addresses(email_standin) == sorted(each.email for each in contacts)


def test_outage_pauses_the_campaign_without_losing_a_recipient(api, campaign, email_standin):
    BuyerFactory.create_batch(3)
    email_standin.fail_next("rate-limited", count=100)

    run_action(api, campaign, "schedule")
    for hour in range(1, 9):
        run_sweep(timedelta(hours=hour))

    assert read_campaign(api, campaign)["statusReason"] == "provider_unavailable"
    assert read_nonzero_stats(api, campaign) == {"total": 3, "pending": 3}


def test_retry_sends_to_a_failed_recipient(api, campaign, email_standin):
    BuyerFactory()
    email_standin.fail_next("rate-limited", count=5)
    run_action(api, campaign, "schedule")
    for hour in range(1, 5):
        run_sweep(timedelta(hours=hour))
    assert read_campaign(api, campaign)["status"] == "failed"

    run_action(api, campaign, "retry")
    run_sweep(timedelta(hours=6))

    assert (read_campaign(api, campaign)["status"], len(email_standin.received)) == ("sent", 1)


def test_refused_key_pauses_the_campaign_and_notifies_its_owner(api, campaign, email_standin):
    BuyerFactory()
    email_standin.fail_next("refused")

    run_action(api, campaign, "schedule")

    row = read_campaign(api, campaign)
    assert (row["status"], row["stats"]["pending"]) == ("paused", 1)
    assert row["statusMessage"] in Notification.objects.get().body


def test_removed_provider_pauses_the_campaign(api, campaign, email_standin):
    BuyerFactory.create_batch(2)
    set_sends_per_minute(email_standin, 1)
    run_action(api, campaign, "schedule")

    email_standin.provider.delete()
    run_sweep(timedelta(minutes=2))

    assert read_campaign(api, campaign)["statusReason"] == "provider_not_configured"


def test_sms_is_delivered_only_after_its_report(api, sms_campaign, sms_standin):
    BuyerFactory.create_batch(2)
    run_action(api, sms_campaign, "schedule")

    sms_standin.post_status(sms_standin.received[0], "delivered")

    assert read_nonzero_stats(api, sms_campaign) == {"total": 2, "sent": 2, "delivered": 1}


def test_stop_reply_counts_as_unsubscribed(api, sms_campaign, sms_standin):
    contact = BuyerFactory()
    run_action(api, sms_campaign, "schedule")

    sms_standin.post_inbound(contact.phone, "STOP")

    assert read_nonzero_stats(api, sms_campaign)["unsubscribed"] == 1
