from datetime import timedelta

from onefold.campaigns.delivery import get_recipient_status
from onefold.campaigns.models import CampaignChannel, CampaignRecipient
from onefold.campaigns.stats import STAT_CONDITIONS, change_recipients
from onefold.campaigns.tracking import record_unsubscribe
from onefold.core.events import subscribe
from onefold.core.models import Event
from onefold.inbox.models import FailureCode, Suppression

# A STOP counts against the last SMS campaign that the number received in this period.
STOP_ATTRIBUTION_PERIOD = timedelta(days=7)


@subscribe("message.delivered", "message.failed")
def apply_delivery_report(event: Event) -> None:
    rows = CampaignRecipient.objects.filter(message_id=event.record_id)
    recipient = rows.select_related("message").first()
    message = recipient.message if recipient else None
    # The recipient row is authoritative for a send that a crash interrupted.
    if recipient and message and message.failure_code != FailureCode.OUTCOME_UNKNOWN:
        with change_recipients(recipient.campaign_id):
            rows.update(status=get_recipient_status(message), reason=message.failure_code)


@subscribe("contact.updated", source="sms")
def attribute_stop_reply(event: Event) -> None:
    if "smsSubscribed" not in event.data["fields"]:
        return
    recipients = CampaignRecipient.objects.filter(
        STAT_CONDITIONS["sent"],
        contact_id=event.record_id,
        campaign__channel=CampaignChannel.SMS,
        sent_at__gte=event.created_at - STOP_ATTRIBUTION_PERIOD,
    )
    recipient = recipients.order_by("sent_at").last()
    if recipient and Suppression.objects.filter(address=recipient.address).exists():
        record_unsubscribe(recipient)
