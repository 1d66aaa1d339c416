import time_machine
from django.utils import timezone

from onefold.campaigns.tasks import sweep_campaigns
from tests.support import run_as_new_process


def run_action(api, campaign, action, body=None):
    response = api.post(f"/campaigns/{campaign.id}/{action}", body)
    assert response.status_code in (200, 201), response.content
    return response.json()


def read_campaign(api, campaign):
    return api.get(f"/campaigns/{campaign.id}").json()


def read_nonzero_stats(api, campaign):
    return {name: count for name, count in read_campaign(api, campaign)["stats"].items() if count}


def run_sweep(delay):
    """Run the periodic task as if `delay` had passed."""
    with time_machine.travel(timezone.now() + delay), run_as_new_process():
        sweep_campaigns()


def list_received_addresses(email_standin):
    return sorted(address for email in email_standin.received for address in email["to"])


def set_sends_per_minute(standin, sends_per_minute):
    standin.provider.sends_per_minute = sends_per_minute
    standin.provider.save()
