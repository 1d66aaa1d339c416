from django.utils.translation import gettext_lazy as _

from onefold.core.actors import Actor
from onefold.core.events import subscribe
from onefold.core.models import Event
from onefold.inbox.models import Channel
from onefold.portal.notices import email_client, is_throttled, publish_portal_change


@subscribe("message.sent")
def email_new_message(event: Event) -> None:
    contact_id = event.contact_id
    is_portal_message = event.data.get("channel") == Channel.CHAT
    if contact_id and is_portal_message and not is_throttled(f"messages:{contact_id}"):
        subject = _("New message from {organization}")
        paragraph = _("{organization} has written to you. Read it and reply in your portal.")
        actor = Actor(event.organization, source="system")
        email_client(actor, contact_id, subject, paragraph, "messages")


@subscribe(
    *(f"invoice.{verb}" for verb in ("sent", "paid", "overdue", "voided")),
    *(f"payment.{verb}" for verb in ("received", "refunded")),
    *(f"proposal.{verb}" for verb in ("sent", "accepted", "declined")),
    *(
        f"meeting.{verb}"
        for verb in ("created", "booked", "rescheduled", "cancelled", "attendee_added")
    ),
)
def refresh_portal_home(event: Event) -> None:
    if event.contact_id:
        publish_portal_change(event.contact_id)
