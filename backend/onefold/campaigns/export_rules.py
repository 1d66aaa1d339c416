from django.utils import timezone

from onefold.campaigns.models import (
    Campaign,
    CampaignChannel,
    CampaignReason,
    CampaignRecipient,
    CampaignStatus,
    SendingThrottle,
)
from onefold.core.actors import Actor
from onefold.core.rich_text import sanitize_html

EXPORTED_MODELS = [Campaign, CampaignRecipient]
EXCLUDED_MODELS = {SendingThrottle: "The pacing state of a provider, which is not exported."}


def skip_overdue_work(actor: Actor) -> None:
    campaigns = Campaign.including_deleted
    due_campaigns = campaigns.exclude(scheduled_at__gt=timezone.now())
    due_campaigns.filter(status=CampaignStatus.SCHEDULED).update(status=CampaignStatus.DRAFT)
    campaigns.filter(status=CampaignStatus.SENDING).update(
        status=CampaignStatus.PAUSED, status_reason=CampaignReason.RESTORED
    )


def finish_restore() -> None:
    # HTML_FIELDS would also escape the plain text of an SMS.
    for campaign in Campaign.including_deleted.filter(channel=CampaignChannel.EMAIL).iterator():
        campaign.body = sanitize_html(campaign.body)
        campaign.save(update_fields=["body"])
