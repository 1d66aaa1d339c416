"""The status changes that workers make: starting, pausing on an error, and finishing."""

from itertools import islice

from django.db import transaction
from django.db.models import Q
from django.utils import timezone
from django.utils.text import format_lazy
from django.utils.translation import gettext_lazy as _

from onefold.campaigns.audience import list_tagged_contacts
from onefold.campaigns.models import (
    REASON_LABELS,
    SENDING_ORDER,
    Campaign,
    CampaignReason,
    CampaignRecipient,
    CampaignStatus,
    RecipientStatus,
)
from onefold.campaigns.stats import update_stats
from onefold.core.actors import Actor
from onefold.core.bulk import copy_rows
from onefold.core.events import record_event
from onefold.core.models import HAS_ACTIVE_SUBSCRIPTION
from onefold.inbox.models import FailureCode
from onefold.notifications.services import notify_member

INSERT_BATCH_SIZE = 1000

IS_SENDING = Q(status=CampaignStatus.SENDING) & HAS_ACTIVE_SUBSCRIPTION


def get_due_condition() -> Q:
    is_due = Q(status=CampaignStatus.SCHEDULED, scheduled_at__lte=timezone.now())
    return is_due & HAS_ACTIVE_SUBSCRIPTION


def get_worker_actor(campaign: Campaign) -> Actor:
    return Actor(campaign.organization, source="campaign")


def set_status(
    actor: Actor, campaign: Campaign, status: CampaignStatus, verb: str, reason: str = ""
) -> None:
    """Save the locked `campaign` with `status`, and record the event `campaign.<verb>`."""
    campaign.assign_values({"status": status, "status_reason": reason})
    campaign.save()
    record_event(actor, verb, campaign, name=campaign.name)


@transaction.atomic
def start_due_campaign() -> bool:
    """Fix the audience of one due campaign and start it. Return whether there was one."""
    due = Campaign.objects.filter(get_due_condition())
    campaign = due.select_for_update(skip_locked=True, of=["self"], no_key=True).first()
    if campaign is None:
        return False
    campaign.started_at = timezone.now()
    contacts = list_tagged_contacts(campaign.audience_tag)
    contact_ids = contacts.values_list("id", flat=True).iterator(INSERT_BATCH_SIZE)
    while batch := list(islice(contact_ids, INSERT_BATCH_SIZE)):
        copy_rows([CampaignRecipient(campaign=campaign, contact_id=each) for each in batch])
    set_status(get_worker_actor(campaign), campaign, CampaignStatus.SENDING, "started")
    update_stats(campaign)
    return True


def stop_with_error(campaign: Campaign, status: CampaignStatus, reason: str) -> None:
    """Pause or fail the locked `campaign`, and notify its owner of the reason."""
    actor = get_worker_actor(campaign)
    set_status(actor, campaign, status, status.value, reason)
    is_paused = status == CampaignStatus.PAUSED
    title = _("A campaign was paused") if is_paused else _("A campaign was not sent")
    body = format_lazy("{} · {}", campaign.name, REASON_LABELS[reason])
    notify_member(actor, campaign.owner_id, "campaign_stopped", title, body, campaign)


def finish_if_complete(campaign: Campaign) -> None:
    """Finish the locked `campaign` once every recipient has an outcome."""
    recipients = CampaignRecipient.objects.filter(campaign=campaign)
    if (
        campaign.status != CampaignStatus.SENDING
        or recipients.filter(status=RecipientStatus.PENDING).order_by(*SENDING_ORDER).first()
        or recipients.filter(claimed_at__isnull=False).exists()
    ):
        return
    campaign.finished_at = timezone.now()
    update_stats(campaign)
    if campaign.stats["sent"] or campaign.stats["unknown"]:
        set_status(get_worker_actor(campaign), campaign, CampaignStatus.SENT, "finished")
    else:
        failure = recipients.filter(status=RecipientStatus.FAILED).first()
        reason = failure.reason if failure else CampaignReason.NO_RECIPIENTS
        stop_with_error(campaign, CampaignStatus.FAILED, reason or FailureCode.REJECTED)
