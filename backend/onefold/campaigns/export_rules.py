from django.utils import timezone

from onefold.campaigns.models import (
    Campaign,
    CampaignChannel,
    CampaignReason,
    CampaignRecipient,
    CampaignStatus,
    SendingThrottle,
)
from onefold.core.rich_text import sanitize_html

EXPORTED_MODELS = [Campaign, CampaignRecipient]
EXCLUDED_MODELS = {SendingThrottle: "The pacing state of a provider, which is not exported."}


def finish_restore() -> None:
    """Stop the restored campaigns that the original organization may have sent since."""
    campaigns = Campaign.including_deleted
    due_campaigns = campaigns.exclude(scheduled_at__gt=timezone.now())
    due_campaigns.filter(status=CampaignStatus.SCHEDULED).update(status=CampaignStatus.DRAFT)
    campaigns.filter(status=CampaignStatus.SENDING).update(
        status=CampaignStatus.PAUSED, status_reason=CampaignReason.RESTORED
    )
    # HTML_FIELDS would also escape the plain text of an SMS.
    for campaign in campaigns.filter(channel=CampaignChannel.EMAIL).iterator():
        campaign.body = sanitize_html(campaign.body)
        campaign.save(update_fields=["body"])
