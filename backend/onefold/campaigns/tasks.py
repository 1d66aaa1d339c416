from django.db.models import Q

from onefold.campaigns.batches import close_expired_batches, get_expired_condition
from onefold.campaigns.delivery import SWEEP_INTERVAL, advance_campaigns
from onefold.campaigns.lifecycle import IS_SENDING, get_due_condition
from onefold.campaigns.models import Campaign, CampaignRecipient
from onefold.campaigns.stats import refresh_stats
from onefold.core.jobs import periodic_task
from onefold.core.tenancy import list_organization_ids, organization_scope


@periodic_task(SWEEP_INTERVAL)
def sweep_campaigns() -> None:
    for organization_id in list_organization_ids(CampaignRecipient, get_expired_condition()):
        with organization_scope(organization_id):
            close_expired_batches()
    for organization_id in list_organization_ids(Campaign, get_due_condition() | IS_SENDING):
        advance_campaigns.delay(str(organization_id))
    for organization_id in list_organization_ids(Campaign, Q(has_stale_stats=True)):
        refresh_stats.delay(str(organization_id))
