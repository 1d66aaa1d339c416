"""What members do with campaigns. A function that takes a campaign expects it to be locked."""

from datetime import datetime, timedelta
from typing import Any

from django.db import transaction
from django.utils import timezone
from django.utils.text import Truncator
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.campaigns.audience import find_sample_contact, has_recipients
from onefold.campaigns.delivery import advance_campaigns
from onefold.campaigns.layout import require_postal_address
from onefold.campaigns.lifecycle import set_status
from onefold.campaigns.models import (
    MAX_NAME_LENGTH,
    Campaign,
    CampaignChannel,
    CampaignReason,
    CampaignRecipient,
    CampaignStatus,
    RecipientStatus,
)
from onefold.campaigns.rendering import CampaignRenderer
from onefold.campaigns.stats import update_stats
from onefold.contacts.merge_fields import validate_merge_fields
from onefold.core.actors import Actor
from onefold.core.errors import Conflict
from onefold.core.events import record_event
from onefold.core.jobs import enqueue_on_commit
from onefold.core.rate_limits import enforce_rate_limit
from onefold.core.rich_text import clean_rich_text
from onefold.inbox.models import MAX_SMS_LENGTH, FailureCode, MessageStatus, Purpose
from onefold.inbox.sending import build_message, check_consent
from onefold.inbox.transports import open_transport
from onefold.providers.errors import ProviderOutcomeUnknown, ProviderRejected
from onefold.providers.models import ProviderKind
from onefold.providers.services import get_provider

# A phone's clock can be this far behind, and its "now" is still accepted.
CLOCK_TOLERANCE = timedelta(minutes=5)
TESTS_PER_HOUR = 30
ACTIVE_STATUSES = (CampaignStatus.SCHEDULED, CampaignStatus.SENDING, CampaignStatus.PAUSED)


def require_status(campaign: Campaign, message: str, *statuses: CampaignStatus) -> None:
    if campaign.status not in statuses:
        raise Conflict(message, "invalid_status")


def clean_body(channel: str, body: str) -> str:
    if channel == CampaignChannel.EMAIL:
        body = clean_rich_text(body)
    elif len(body) > MAX_SMS_LENGTH:
        message = _("An SMS can have at most %(limit)d characters. This one has %(count)d.")
        raise ValidationError(message % {"limit": MAX_SMS_LENGTH, "count": len(body)})
    validate_merge_fields(body)
    return body


def prepare_campaign(campaign: Campaign) -> None:
    """Check and normalize the content, whose rules depend on the channel."""
    try:
        campaign.body = clean_body(campaign.channel, campaign.body)
    except ValidationError as error:
        raise ValidationError({"body": error.detail}) from None
    if campaign.channel == CampaignChannel.SMS:
        campaign.subject = ""
    default_name = campaign.subject or _("Untitled campaign")
    campaign.name = Truncator(campaign.name or default_name).chars(MAX_NAME_LENGTH)


@transaction.atomic(savepoint=False)
def create_campaign(actor: Actor, values: dict[str, Any]) -> Campaign:
    """Create a draft."""
    campaign = Campaign(**values, owner_id=actor.user_id)
    prepare_campaign(campaign)
    campaign.save()
    record_event(actor, "created", campaign, name=campaign.name)
    return campaign


@transaction.atomic(savepoint=False)
def update_campaign(actor: Actor, campaign: Campaign, values: dict[str, Any]) -> None:
    changed_names = campaign.assign_values(values)
    if not changed_names:
        return
    if changed_names != ["name"]:
        message = _("Only a draft can be edited. Duplicate this campaign to change it.")
        require_status(campaign, message, CampaignStatus.DRAFT)
    prepare_campaign(campaign)
    campaign.save()
    record_event(actor, "updated", campaign)


def duplicate_campaign(actor: Actor, campaign: Campaign) -> Campaign:
    names = ("channel", "audience_tag", "subject", "body")
    values = {name: getattr(campaign, name) for name in names}
    return create_campaign(actor, {**values, "name": _("Copy of %s") % campaign.name})


def check_deletable(campaign: Campaign) -> None:
    if campaign.status in ACTIVE_STATUSES:
        raise Conflict(_("Cancel this campaign before you delete it."), "invalid_status")


def check_content(campaign: Campaign) -> None:
    errors = {}
    if campaign.channel == CampaignChannel.EMAIL and not campaign.subject:
        errors["subject"] = _("Write a subject.")
    if not campaign.body:
        errors["body"] = _("Write a message.")
    if errors:
        raise ValidationError(errors)


def check_sender(actor: Actor, campaign: Campaign) -> None:
    get_provider(ProviderKind(campaign.channel))
    if campaign.channel == CampaignChannel.EMAIL:
        require_postal_address(actor.organization)


@transaction.atomic(savepoint=False)
def schedule_campaign(actor: Actor, campaign: Campaign, scheduled_at: datetime | None) -> None:
    """Schedule or reschedule `campaign`. Without `scheduled_at`, it starts now."""
    message = _("This campaign has already started.")
    require_status(campaign, message, CampaignStatus.DRAFT, CampaignStatus.SCHEDULED)
    now = timezone.now()
    if scheduled_at and scheduled_at < now - CLOCK_TOLERANCE:
        raise ValidationError({"scheduledAt": _("Pick a time in the future.")})
    check_content(campaign)
    if not campaign.audience_tag:
        raise ValidationError({"audienceTag": _("Choose who gets this campaign.")})
    if not has_recipients(campaign.channel, campaign.audience_tag):
        raise ValidationError({"audienceTag": CampaignReason.NO_RECIPIENTS.label})
    check_sender(actor, campaign)
    campaign.scheduled_at = scheduled_at or now
    campaign.updated_at, campaign.owner_id = now, actor.user_id or campaign.owner_id
    set_status(actor, campaign, CampaignStatus.SCHEDULED, "scheduled")
    enqueue_on_commit(advance_campaigns, str(campaign.organization_id))


@transaction.atomic(savepoint=False)
def pause_campaign(actor: Actor, campaign: Campaign) -> None:
    require_status(campaign, _("This campaign is not sending."), CampaignStatus.SENDING)
    set_status(actor, campaign, CampaignStatus.PAUSED, "paused")


def continue_sending(actor: Actor, campaign: Campaign) -> None:
    check_sender(actor, campaign)
    set_status(actor, campaign, CampaignStatus.SENDING, "resumed")
    enqueue_on_commit(advance_campaigns, str(campaign.organization_id))


@transaction.atomic(savepoint=False)
def resume_campaign(actor: Actor, campaign: Campaign) -> None:
    require_status(campaign, _("This campaign is not paused."), CampaignStatus.PAUSED)
    continue_sending(actor, campaign)


@transaction.atomic(savepoint=False)
def retry_failed_recipients(actor: Actor, campaign: Campaign) -> None:
    """Send again where the provider certainly sent nothing, and never to an unknown outcome."""
    message = _("This campaign has no failed messages to send again.")
    require_status(campaign, message, CampaignStatus.SENT, CampaignStatus.FAILED)
    failed = CampaignRecipient.objects.filter(campaign=campaign, status=RecipientStatus.FAILED)
    if not failed.update(
        status=RecipientStatus.PENDING, reason="", deferral_count=0, sent_at=None, message=None
    ):
        raise Conflict(message, "invalid_status")
    campaign.finished_at = None
    continue_sending(actor, campaign)
    update_stats(campaign)


@transaction.atomic(savepoint=False)
def cancel_campaign(actor: Actor, campaign: Campaign) -> None:
    """Return a scheduled campaign to draft, or end one that has started."""
    require_status(campaign, _("This campaign is not scheduled or sending."), *ACTIVE_STATUSES)
    if campaign.status == CampaignStatus.SCHEDULED:
        campaign.scheduled_at = None
        set_status(actor, campaign, CampaignStatus.DRAFT, "unscheduled")
        return
    pending = CampaignRecipient.objects.filter(campaign=campaign, status=RecipientStatus.PENDING)
    pending.update(status=RecipientStatus.SKIPPED, reason=CampaignReason.CANCELED)
    campaign.finished_at = timezone.now()
    set_status(actor, campaign, CampaignStatus.CANCELED, "canceled")
    update_stats(campaign)


def send_test(actor: Actor, campaign: Campaign, address: str) -> None:
    """Send one untracked copy to `address` now. Run it outside a transaction."""
    check_content(campaign)
    check_sender(actor, campaign)
    enforce_rate_limit(f"campaign-test:{actor.user_id}", TESTS_PER_HOUR, timedelta(hours=1))
    contact = find_sample_contact(campaign.channel, campaign.audience_tag)
    content = CampaignRenderer(campaign).render_content(contact)
    message = build_message(actor, None, content, address)
    message.purpose = Purpose.TRANSACTIONAL
    message.subject = message.subject and _("[Test] %s") % message.subject
    check_consent(message)
    with open_transport(campaign.channel) as transport:
        transport.send(message)
    if message.failure_code == FailureCode.OUTCOME_UNKNOWN:
        raise ProviderOutcomeUnknown
    if message.status == MessageStatus.FAILED:
        raise ProviderRejected(message.failure_detail)
