from uuid import UUID

from onefold.campaigns.batches import NOT_ATTEMPTED
from onefold.campaigns.models import CampaignRecipient
from onefold.campaigns.stats import change_recipients
from onefold.contacts.models import Contact
from onefold.core.actors import Actor


def prepare_contact_merge(actor: Actor, target: Contact, source: Contact) -> dict[UUID, UUID]:
    """Keep one recipient row in each campaign that has both contacts.

    Two rows stay if both were attempted, since the links in each message name its row.
    """
    campaign_ids = CampaignRecipient.objects.filter(contact=target).values("campaign_id")
    shared_rows = CampaignRecipient.objects.filter(contact=source, campaign__in=campaign_ids)
    for campaign_id in sorted(set(shared_rows.values_list("campaign_id", flat=True))):
        with change_recipients(campaign_id):
            rows = CampaignRecipient.objects.filter(
                campaign=campaign_id, contact__in=[target, source]
            )
            redundant_rows = rows.filter(status__in=NOT_ATTEMPTED)
            if not rows.exclude(status__in=NOT_ATTEMPTED).exists():
                # "pending" sorts before "skipped", so a send that is still due stays due.
                redundant_rows = rows.exclude(id=rows.earliest("status", "id").id)
            redundant_rows.delete()
    return {}
