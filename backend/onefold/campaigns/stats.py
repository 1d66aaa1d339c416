"""A campaign's stats are counts of its recipient rows, so each counts a person once."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from celery import shared_task
from django.db import transaction
from django.db.models import Count, Q

from onefold.campaigns.models import Campaign, CampaignRecipient, RecipientStatus
from onefold.core.jobs import enqueue_on_commit
from onefold.core.realtime import publish_change
from onefold.core.tenancy import organization_scope

STAT_CONDITIONS = {
    "pending": Q(status__in=[RecipientStatus.PENDING, RecipientStatus.CLAIMED]),
    "sent": Q(
        status__in=[RecipientStatus.SENT, RecipientStatus.DELIVERED, RecipientStatus.BOUNCED]
    ),
    "delivered": Q(status=RecipientStatus.DELIVERED),
    # A mail client that blocks images reports no open, but a click proves one.
    "opened": Q(opened_at__isnull=False) | Q(clicked_at__isnull=False),
    "clicked": Q(clicked_at__isnull=False),
    "bounced": Q(status=RecipientStatus.BOUNCED),
    "unsubscribed": Q(unsubscribed_at__isnull=False),
    "failed": Q(status=RecipientStatus.FAILED),
    "unknown": Q(status=RecipientStatus.UNKNOWN),
    "skipped": Q(status=RecipientStatus.SKIPPED),
}
STAT_NAMES = ("total", *STAT_CONDITIONS)


def lock_campaign(campaign_id: UUID) -> Campaign:
    return Campaign.including_deleted.select_for_update(no_key=True).get(id=campaign_id)


def update_stats(campaign: Campaign) -> None:
    """Recount and save the stats of the locked `campaign`."""
    counts = {name: Count("id", filter=condition) for name, condition in STAT_CONDITIONS.items()}
    recipients = CampaignRecipient.objects.filter(campaign=campaign)
    campaign.stats = recipients.aggregate(total=Count("id"), **counts)
    campaign.has_stale_stats = False
    campaign.save(update_fields=["stats", "has_stale_stats"])
    publish_change(Campaign.resource_name, campaign.id)


@shared_task
def refresh_stats(organization_id: str) -> None:
    with organization_scope(organization_id):
        stale = Campaign.including_deleted.filter(has_stale_stats=True)
        for campaign_id in stale.values_list("id", flat=True):
            with transaction.atomic():
                update_stats(lock_campaign(campaign_id))


@contextmanager
def change_recipients(campaign_id: UUID) -> Iterator[None]:
    """Lock the campaign while the block updates its recipients, then have a worker recount."""
    with transaction.atomic():
        campaign = lock_campaign(campaign_id)
        yield
        if not campaign.has_stale_stats:
            campaign.has_stale_stats = True
            campaign.save(update_fields=["has_stale_stats"])
            enqueue_on_commit(refresh_stats, str(campaign.organization_id))
