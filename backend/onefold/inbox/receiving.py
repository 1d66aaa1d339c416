"""Stores messages that arrive from outside, whatever the organization's subscription status."""

from onefold.contacts.services import record_activity
from onefold.core.actors import Actor
from onefold.inbox import threads
from onefold.inbox.models import Message, Thread


def record_reply(message: Message, is_imported: bool = False) -> None:
    """Lock and rescore the contact. Call it before changing the thread, as sending does."""
    contact = message.contact
    if contact and not message.is_automated:
        record_activity(
            contact.id,
            is_imported,
            last_reply_at=max(message.sent_at, contact.last_reply_at or message.sent_at),
            last_activity_at=max(message.sent_at, contact.last_activity_at),
        )


def announce_inbound(actor: Actor, thread: Thread, message: Message) -> None:
    """Mark `thread` unread. Only a person's message records the event that workflows answer."""
    threads.request_attention(thread)
    if not message.is_automated:
        threads.record_message_event(actor, "received", message)
