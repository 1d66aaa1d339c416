import re
from dataclasses import dataclass

import pytest
import time_machine
from django.core.signing import b64_encode
from django.test import Client
from django.utils import timezone

from onefold.campaigns.models import Campaign
from onefold.campaigns.tests.factories import BuyerFactory
from onefold.campaigns.tests.support import read_campaign, run_action
from onefold.contacts.models import Contact
from onefold.core.models import Organization
from tests.support import get_results

TARGET_URL = "https://example.com/homes?a=1&b=2"


@dataclass
class EmailLinks:
    open: str
    click: str
    unsubscribe: str


@pytest.fixture
def clock():
    with time_machine.travel(timezone.now(), tick=False) as frozen_clock:
        yield frozen_clock


@pytest.fixture
def links(clock, api, campaign, email_standin):
    """The paths in an email that the campaign has just sent to Ana."""
    BuyerFactory(first_name="Ana", email="ana@example.com")
    run_action(api, campaign, "schedule")
    matches = re.finditer(r'/public/campaigns/(\w+)/[^"]+', email_standin.received[0]["html"])
    return EmailLinks(**{match[1]: match[0] for match in matches})


def read_counts(api, campaign, *names):
    stats = read_campaign(api, campaign)["stats"]
    return tuple(stats[name] for name in names)


def test_click_redirects_to_the_original_url(visitor, links):
    assert visitor.get(links.click)["Location"] == TARGET_URL


def test_click_with_a_changed_url_is_not_redirected(visitor, links):
    prefix, _, token = links.click.rpartition("/")
    payload = b64_encode(b'["0","https://example.org"]').decode()

    assert visitor.get(f"{prefix}/{payload}.{token.split('.')[1]}").status_code == 404


def test_repeated_opens_and_clicks_count_once(api, visitor, campaign, links, clock):
    clock.shift(60)

    for path in [links.open, links.click] * 2:
        visitor.get(path)

    assert read_counts(api, campaign, "opened", "clicked") == (1, 1)


def test_click_without_images_counts_as_an_open(api, visitor, campaign, links, clock):
    clock.shift(60)

    visitor.get(links.click)

    path = f"/campaigns/{campaign.id}/recipients"
    assert get_results(api, path, {"stat": "opened"}, "contactName") == ["Ana"]


def test_requests_at_delivery_are_not_counted(api, visitor, campaign, links):
    visitor.get(links.open)
    visitor.get(links.click)

    assert read_counts(api, campaign, "opened", "clicked") == (0, 0)


@pytest.mark.parametrize("names", [("click", "unsubscribe"), ("unsubscribe", "click")])
def test_delayed_scan_of_every_link_is_not_counted(api, visitor, campaign, links, clock, names):
    clock.shift(600)

    for name in names:
        visitor.get(getattr(links, name))

    assert read_counts(api, campaign, "opened", "clicked") == (0, 0)


def test_click_after_a_scan_is_counted(api, visitor, campaign, links, clock):
    visitor.get(links.click)
    visitor.get(links.unsubscribe)
    clock.shift(60)

    visitor.get(links.click)

    assert read_counts(api, campaign, "clicked") == (1,)


def test_head_request_is_not_a_click(api, visitor, campaign, links, clock):
    clock.shift(60)

    visitor.head(links.click)

    assert read_counts(api, campaign, "clicked") == (0,)


def test_get_of_the_unsubscribe_link_changes_no_consent(visitor, links):
    response = visitor.get(links.unsubscribe)

    assert b'<form method="post">' in response.content
    assert Contact.objects.get().email_subscribed


def test_one_click_post_unsubscribes_without_a_csrf_token(links):
    client = Client(enforce_csrf_checks=True)

    response = client.post(links.unsubscribe, {"List-Unsubscribe": "One-Click"})

    assert (response.status_code, Contact.objects.get().email_subscribed) == (200, False)


def test_repeated_unsubscribes_count_once(api, visitor, campaign, links):
    visitor.post(links.unsubscribe)
    visitor.post(links.unsubscribe)

    assert read_counts(api, campaign, "unsubscribed") == (1,)


def test_unsubscribe_is_stored_while_the_subscription_is_inactive(visitor, links):
    Organization.objects.update(subscription_status="inactive")

    visitor.post(links.unsubscribe)

    assert not Contact.objects.get().email_subscribed


def test_links_work_after_the_campaign_is_purged(visitor, links):
    Campaign.objects.all().delete()

    visitor.post(links.unsubscribe)

    assert not Contact.objects.get().email_subscribed
    assert visitor.get(links.click)["Location"] == TARGET_URL


def test_unsubscribe_after_erasure_applies_to_a_new_contact(api, visitor, links):
    api.post(f"/contacts/{Contact.objects.get().id}/erase")

    visitor.post(links.unsubscribe)

    assert not api.post("/contacts", {"email": "ana@example.com"}).json()["emailSubscribed"]


def test_unsubscribe_reaches_a_contact_created_since_the_erasure(api, visitor, links):
    api.post(f"/contacts/{Contact.objects.get().id}/erase")
    api.post("/contacts", {"email": "ana@example.com"})

    visitor.post(links.unsubscribe)

    assert not Contact.objects.get().email_subscribed


def test_unsubscribe_follows_an_address_that_moved_to_another_contact(api, visitor, links):
    api.patch(f"/contacts/{Contact.objects.get().id}", {"email": "other@example.com"})
    api.post("/contacts", {"email": "ana@example.com"})

    visitor.post(links.unsubscribe)

    assert not Contact.objects.get(email="ana@example.com").email_subscribed


def test_unsubscribed_address_stays_excluded_on_a_new_contact(api, visitor, links):
    visitor.post(links.unsubscribe)
    api.delete(f"/contacts/{Contact.objects.get().id}")

    api.post("/contacts", {"email": "Ana@Example.com", "tags": ["buyer"]})

    audience = api.get("/campaigns/audience", {"channel": "email", "tag": "buyer"}).json()
    assert [each["reason"] for each in audience["exclusions"]] == ["unsubscribed"]


def test_unsubscribe_link_of_a_test_email_changes_nothing(api, visitor, campaign, email_standin):
    BuyerFactory()
    run_action(api, campaign, "test")

    visitor.post(email_standin.received[0]["headers"]["List-Unsubscribe"].strip(" <>"))

    assert Contact.objects.get().email_subscribed
