"""Sends campaigns in short time slices, so that sign-in mail and replies never wait for one."""

from dataclasses import dataclass
from datetime import timedelta
from time import monotonic, sleep, time

from celery import shared_task
from django.db import connection, transaction
from django.utils import timezone

from onefold.campaigns import lifecycle, throttling
from onefold.campaigns.batches import (
    MAX_OPEN_BATCH_COUNT,
    Batch,
    claim_batch,
    close_batch,
    count_open_batches,
    get_accepted_status,
    store_messages,
)
from onefold.campaigns.models import (
    Campaign,
    CampaignRecipient,
    CampaignStatus,
    RecipientStatus,
)
from onefold.campaigns.stats import lock_campaign, refresh_stats
from onefold.core.cursors import prepare_statements
from onefold.core.jobs import enqueue_on_commit
from onefold.core.tenancy import organization_scope
from onefold.inbox.models import FailureCode, Message, MessageStatus
from onefold.inbox.transports import Transport, open_transport
from onefold.providers.errors import ProviderError, ProviderRefused, ProviderUnavailable
from onefold.providers.models import ProviderKind
from onefold.providers.services import find_provider

SWEEP_INTERVAL = timedelta(seconds=5)
SLICE_SECONDS = 2
OPEN_BATCH_POLL_SECONDS = 0.2
MAX_DEFERRAL_COUNT = 5
# Plain SQL, because building this statement with the ORM takes a fifth of an email's CPU time.
# With `claimed_at = %s`, PostgreSQL would scan the batch's index instead of the primary key.
ATTEMPT_STATEMENT = """
    UPDATE campaigns_campaignrecipient SET sent_at = %s
    WHERE id = %s AND claimed_at IS NOT DISTINCT FROM %s
"""

STATUSES_BY_FAILURE_CODE: dict[str, RecipientStatus] = {
    FailureCode.BOUNCED: RecipientStatus.BOUNCED,
    FailureCode.UNDELIVERED: RecipientStatus.BOUNCED,
    FailureCode.OUTCOME_UNKNOWN: RecipientStatus.UNKNOWN,
    FailureCode.REJECTED: RecipientStatus.FAILED,
}


@dataclass
class BatchResult:
    attempt_count: int = 0
    accepted_count: int = 0
    rejected_count: int = 0
    unknown_count: int = 0
    error: ProviderError | None = None


def get_recipient_status(message: Message) -> RecipientStatus:
    if message.status == MessageStatus.FAILED:
        return STATUSES_BY_FAILURE_CODE.get(message.failure_code, RecipientStatus.SKIPPED)
    is_delivered = message.status == MessageStatus.DELIVERED
    return RecipientStatus.DELIVERED if is_delivered else get_accepted_status(message.channel)


def defer_recipient(recipient: CampaignRecipient, error: ProviderError) -> None:
    """Undo an attempt that sent nothing. The recipient moves behind those not yet tried."""
    deferral_count = recipient.deferral_count + isinstance(error, ProviderUnavailable)
    is_exhausted = deferral_count >= MAX_DEFERRAL_COUNT
    CampaignRecipient.objects.filter(id=recipient.id, claimed_at=recipient.claimed_at).update(
        status=RecipientStatus.FAILED if is_exhausted else RecipientStatus.CLAIMED,
        reason=FailureCode.PROVIDER_UNAVAILABLE if is_exhausted else "",
        deferral_count=deferral_count,
        sent_at=None,
    )


@prepare_statements()
def commit_attempt(recipient: CampaignRecipient) -> bool:
    """Return False when the claim has expired or the contact has been erased."""
    with connection.cursor() as cursor:
        cursor.execute(ATTEMPT_STATEMENT, [timezone.now(), recipient.id, recipient.claimed_at])
        return bool(cursor.rowcount)


def send_to_recipient(transport: Transport, recipient: CampaignRecipient, message: Message) -> None:
    """Commit the attempt, send, and commit a failure. Run it outside a transaction.

    A success needs no write: the next recipient's attempt, or closing the batch, implies it.
    """
    if not commit_attempt(recipient):
        return
    if message.status == MessageStatus.QUEUED:
        transport.send(message)
    if message.status == MessageStatus.FAILED:
        row = CampaignRecipient.objects.filter(id=recipient.id, claimed_at=recipient.claimed_at)
        row.update(status=get_recipient_status(message), reason=message.failure_code)


def send_batch(transport: Transport, batch: Batch, deadline: float) -> BatchResult:
    result = BatchResult()
    for recipient, message in batch.deliveries:
        try:
            send_to_recipient(transport, recipient, message)
        except (ProviderUnavailable, ProviderRefused) as error:
            defer_recipient(recipient, error)
            result.error = error
            break
        result.attempt_count += 1
        result.accepted_count += message.status == MessageStatus.SENT
        result.rejected_count += message.failure_code == FailureCode.REJECTED
        result.unknown_count += message.failure_code == FailureCode.OUTCOME_UNKNOWN
        if monotonic() >= deadline:
            break
    return result


@transaction.atomic
def save_batch_result(batch: Batch, result: BatchResult, send_interval: timedelta) -> None:
    throttle = throttling.lock_throttle(batch.campaign.channel)
    campaign = lock_campaign(batch.campaign.id)
    close_batch(campaign, batch)
    throttle.next_send_at -= (len(batch.deliveries) - result.attempt_count) * send_interval
    if result.accepted_count:
        throttle.consecutive_failure_count = 0
    if result.unknown_count:
        throttle.consecutive_failure_count = max(1, throttle.consecutive_failure_count)
    pause_reason = ""
    if isinstance(result.error, ProviderRefused):
        pause_reason = FailureCode.PROVIDER_REFUSED
    elif result.error or (result.rejected_count and not result.accepted_count):
        throttling.apply_backoff(throttle, getattr(result.error, "retry_after_seconds", None))
        if throttle.consecutive_failure_count >= throttling.MAX_CONSECUTIVE_FAILURE_COUNT:
            pause_reason = (
                FailureCode.PROVIDER_UNAVAILABLE if result.error else FailureCode.REJECTED
            )
            throttle.consecutive_failure_count, throttle.next_send_at = 0, timezone.now()
    throttle.save()
    lifecycle.finish_if_complete(campaign)
    if pause_reason and campaign.status == CampaignStatus.SENDING:
        lifecycle.stop_with_error(campaign, CampaignStatus.PAUSED, pause_reason)


@transaction.atomic
def pause_for_missing_provider(channel: str) -> None:
    sending = Campaign.objects.filter(status=CampaignStatus.SENDING, channel=channel)
    for campaign in sending.select_for_update(no_key=True):
        lifecycle.stop_with_error(
            campaign, CampaignStatus.PAUSED, FailureCode.PROVIDER_NOT_CONFIGURED
        )


def send_batches(channel: str) -> bool:
    """Claim batches for SLICE_SECONDS, over one connection. Return whether work remains."""
    provider = find_provider(ProviderKind(channel))
    if provider is None:
        pause_for_missing_provider(channel)
        return False
    send_interval = throttling.get_send_interval(provider.sends_per_minute)
    deadline = monotonic() + SLICE_SECONDS
    with open_transport(channel) as transport:
        while batch := claim_batch(channel, send_interval):
            store_messages(batch)
            # Each batch has its own deadline, since its unsent messages are rendered again.
            result = send_batch(transport, batch, monotonic() + SLICE_SECONDS)
            save_batch_result(batch, result, send_interval)
            if monotonic() >= deadline:
                return result.error is None
            if result.error or not batch.is_full:
                return False
    # The previous sweep's slices can still hold every batch, and they queue no successor.
    is_waiting = count_open_batches(channel) >= MAX_OPEN_BATCH_COUNT
    if is_waiting:
        sleep(OPEN_BATCH_POLL_SECONDS)
    return is_waiting


@shared_task(expires=60)
def send_slice(organization_id: str, channel: str, next_sweep_timestamp: float) -> None:
    """Send one slice, and queue another behind waiting tasks until the next sweep takes over."""
    with organization_scope(organization_id):
        has_more_work = send_batches(channel)
    refresh_stats(organization_id)
    if has_more_work and time() < next_sweep_timestamp:
        enqueue_on_commit(send_slice, organization_id, channel, next_sweep_timestamp)


@shared_task
def advance_campaigns(organization_id: str) -> None:
    with organization_scope(organization_id):
        while lifecycle.start_due_campaign():
            pass
        sending = Campaign.objects.filter(lifecycle.IS_SENDING)
        channels = set(sending.values_list("channel", flat=True))
    next_sweep_timestamp = time() + SWEEP_INTERVAL.total_seconds()
    for channel in [*channels] * MAX_OPEN_BATCH_COUNT:
        enqueue_on_commit(send_slice, organization_id, channel, next_sweep_timestamp)
