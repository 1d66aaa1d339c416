"""Claims recipients in batches, and closes a batch after its worker finishes or crashes."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import cast
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from onefold.campaigns import lifecycle, throttling
from onefold.campaigns.models import (
    SENDING_ORDER,
    Campaign,
    CampaignChannel,
    CampaignReason,
    CampaignRecipient,
    CampaignStatus,
    RecipientStatus,
)
from onefold.campaigns.rendering import CampaignRenderer
from onefold.campaigns.stats import STAT_CONDITIONS, lock_campaign
from onefold.core.bulk import copy_rows, update_rows
from onefold.core.events import build_event
from onefold.inbox.consent import list_refusals
from onefold.inbox.models import FailureCode, Message, MessageStatus, Purpose
from onefold.inbox.sending import MessageContent, build_message, set_content, store_batch
from onefold.inbox.statuses import save_batch_outcomes
from onefold.inbox.transports import set_failure

MAX_BATCH_SIZE = 100
# Each open batch holds a worker thread and a provider connection. A further one opens only while
# the provider's rate allows more than the open ones send.
MAX_OPEN_BATCH_COUNT = 4
# Longer than any single send, with its connection and reply timeouts.
CLAIM_TIMEOUT = timedelta(minutes=3)
NOT_ATTEMPTED = [RecipientStatus.PENDING, RecipientStatus.SKIPPED]


@dataclass(frozen=True)
class Batch:
    campaign: Campaign
    claimed_at: datetime
    recipient_ids: list[UUID]
    deliveries: list[tuple[CampaignRecipient, Message]]
    # Whether another claim is likely to find both recipients and allowance.
    is_full: bool = False

    @property
    def rows(self) -> QuerySet[CampaignRecipient]:
        """The rows that still belong to this batch. None do after its claim has expired."""
        # A filter on the campaign would scan all its rows: the statistics show a new one as empty.
        return CampaignRecipient.objects.filter(
            claimed_at=self.claimed_at, id__in=self.recipient_ids
        )


def count_open_batches(channel: str) -> int:
    claimed = CampaignRecipient.objects.filter(claimed_at__isnull=False, campaign__channel=channel)
    return claimed.values("claimed_at").distinct().count()


def list_skip_reasons(campaign: Campaign, messages: list[Message]) -> list[str | None]:
    """Check consent, and skip an address or a merged contact that the campaign has reached."""
    earlier_rows = CampaignRecipient.objects.filter(
        Q(address__in=[message.address for message in messages if message.address])
        | Q(contact_id__in=[message.contact_id for message in messages])
    )
    # Filtering by campaign in Python keeps PostgreSQL on the two selective indexes.
    reached = {
        key
        for campaign_id, status, *keys in earlier_rows.values_list(
            "campaign_id", "status", "address", "contact_id"
        )
        for key in keys
        if campaign_id == campaign.id and status not in NOT_ATTEMPTED
    }
    reasons: list[str | None] = []
    for message, refusal in zip(messages, list_refusals(messages), strict=True):
        keys = [message.address, message.contact_id]
        reason = refusal or (None if reached.isdisjoint(keys) else CampaignReason.DUPLICATE)
        reasons.append(reason)
        if reason is None:
            reached.update(keys)
    return reasons


def claim_recipients(campaign: Campaign, limit: int) -> Batch:
    pending = CampaignRecipient.objects.filter(campaign=campaign, status=RecipientStatus.PENDING)
    locked = pending.select_for_update(no_key=True).prefetch_related("contact")
    recipients = list(locked.order_by(*SENDING_ORDER)[:limit])
    actor = lifecycle.get_worker_actor(campaign)
    blank_content = MessageContent(campaign.channel, "", purpose=Purpose.MARKETING)
    messages = [build_message(actor, each.contact, blank_content) for each in recipients]
    ids = [recipient.id for recipient in recipients]
    batch = Batch(campaign, timezone.now(), ids, [], is_full=len(ids) == MAX_BATCH_SIZE)
    reasons = list_skip_reasons(campaign, messages)
    for recipient, message, reason in zip(recipients, messages, reasons, strict=True):
        if reason:
            recipient.status, recipient.reason = RecipientStatus.SKIPPED, reason
        else:
            recipient.status, recipient.claimed_at = RecipientStatus.CLAIMED, batch.claimed_at
            batch.deliveries.append((recipient, message))
        recipient.address = message.address
    update_rows(recipients)
    return batch


@transaction.atomic
def claim_batch(channel: str, send_interval: timedelta) -> Batch | None:
    """Claim the recipients that the provider's rate allows now, from one sending campaign."""
    throttle = throttling.lock_throttle(channel)
    limit = min(MAX_BATCH_SIZE, throttling.count_allowed_sends(throttle, send_interval))
    # Each connection to a failing provider can end with an unknown outcome, so only one probes it.
    max_open_count = 1 if throttle.consecutive_failure_count else MAX_OPEN_BATCH_COUNT
    if limit == 0 or count_open_batches(channel) >= max_open_count:
        return None
    sending = Campaign.objects.filter(lifecycle.IS_SENDING, channel=channel)
    locked = sending.select_related("organization").select_for_update(of=["self"], no_key=True)
    # A random choice shares the rate between campaigns that overlap.
    campaign = locked.order_by("?").first()
    if campaign is None:
        return None
    if channel == CampaignChannel.EMAIL and not campaign.organization.address.strip():
        lifecycle.stop_with_error(campaign, CampaignStatus.PAUSED, CampaignReason.NO_POSTAL_ADDRESS)
        return None
    batch = claim_recipients(campaign, limit)
    throttling.reserve_sends(throttle, send_interval, len(batch.deliveries))
    throttle.save()
    return batch


@transaction.atomic
def store_messages(batch: Batch) -> None:
    """Render and store the messages of a claimed batch, without the locks that claims share."""
    locked_rows = batch.rows.select_for_update(no_key=True)
    # Since the claim, an erasure can have deleted a row, or a merge moved it to another contact.
    current_keys = set(locked_rows.values_list("id", "contact_id"))
    batch.deliveries[:] = [
        (recipient, message)
        for recipient, message in batch.deliveries
        if (recipient.id, recipient.contact_id) in current_keys
    ]
    renderer = CampaignRenderer(batch.campaign)
    for recipient, message in batch.deliveries:
        set_content(message, renderer.render_content(recipient.contact, recipient))
        recipient.message = message
    store_batch([message for _recipient, message in batch.deliveries])
    update_rows([recipient for recipient, _message in batch.deliveries])


def get_accepted_status(channel: str) -> RecipientStatus:
    # SMTP has no delivery report, so an accepted email counts as delivered until it bounces.
    return RecipientStatus.DELIVERED if channel == CampaignChannel.EMAIL else RecipientStatus.SENT


def copy_outcome(message: Message, recipient_status: str, reason: str) -> None:
    """Give a queued `message` the outcome that its worker saved on the recipient row only."""
    if recipient_status in (RecipientStatus.SENT, RecipientStatus.DELIVERED):
        message.status = MessageStatus.SENT
    elif reason:
        set_failure(message, FailureCode(reason))


def close_batch(campaign: Campaign, batch: Batch) -> None:
    """Account for every row of `batch`. The caller holds the lock on `campaign`."""
    attempted = batch.rows.filter(status=RecipientStatus.CLAIMED, sent_at__isnull=False)
    attempted.update(status=get_accepted_status(campaign.channel))
    outcomes = {row[0]: row[1:] for row in batch.rows.values_list("id", "status", "reason")}
    for recipient, message in batch.deliveries:
        if message.status == MessageStatus.QUEUED and recipient.id in outcomes:
            copy_outcome(message, *outcomes[recipient.id])
    save_batch_outcomes([message for each, message in batch.deliveries if each.id in outcomes])
    unattempted = batch.rows.filter(status=RecipientStatus.CLAIMED)
    if campaign.status == CampaignStatus.CANCELED:
        unattempted.update(status=RecipientStatus.SKIPPED, reason=CampaignReason.CANCELED)
    else:
        unattempted.update(status=RecipientStatus.PENDING, message=None)
    record_timeline_events(batch)
    batch.rows.update(claimed_at=None)
    campaign.has_stale_stats = True
    campaign.save(update_fields=["has_stale_stats"])


def record_timeline_events(batch: Batch) -> None:
    campaign, actor = batch.campaign, lifecycle.get_worker_actor(batch.campaign)
    contact_ids = batch.rows.filter(STAT_CONDITIONS["sent"]).values_list("contact_id", flat=True)
    data = {"name": campaign.name, "channel": campaign.channel}
    # Unlike save_events(), this publishes nothing: the stats announce progress.
    copy_rows([build_event(actor, "message_sent", campaign, each, **data) for each in contact_ids])


def get_expired_condition() -> Q:
    return Q(claimed_at__lt=timezone.now() - CLAIM_TIMEOUT)


def mark_last_attempt_unknown(batch: Batch) -> None:
    last_attempt = batch.rows.filter(sent_at__isnull=False).order_by(*SENDING_ORDER).last()
    if last_attempt and last_attempt.status == RecipientStatus.CLAIMED:
        last_attempt.status = RecipientStatus.UNKNOWN
        last_attempt.reason = FailureCode.OUTCOME_UNKNOWN
        last_attempt.save(update_fields=["status", "reason"])


def close_expired_batches() -> None:
    """Close the batches of crashed workers. Only a send in progress has an unknown outcome."""
    expired = CampaignRecipient.objects.filter(get_expired_condition())
    for campaign_id, claimed_at in expired.values_list("campaign_id", "claimed_at").distinct():
        with transaction.atomic():
            campaign = lock_campaign(campaign_id)
            ids = expired.filter(campaign=campaign, claimed_at=claimed_at).values_list(
                "id", flat=True
            )
            batch = Batch(campaign, cast(datetime, claimed_at), list(ids), [])
            # The row locks stop a slow worker that is still running from starting another send.
            recipients = batch.rows.select_related("message").select_for_update(of=["self"])
            batch.deliveries.extend((each, each.message) for each in recipients if each.message)
            mark_last_attempt_unknown(batch)
            close_batch(campaign, batch)
