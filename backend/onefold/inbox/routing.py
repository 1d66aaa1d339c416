"""Finds the thread that a message belongs to."""

import re
from datetime import datetime, timedelta

from django.db.models import Q, QuerySet

from onefold.contacts.models import Contact
from onefold.inbox.models import Channel, Direction, Message, Thread

REPLY_PREFIX = re.compile(r"^(?:(?:re|aw|sv|res|antw|回复)\s*[:：]\s*)+", re.IGNORECASE)
# How long after a message an answer without usable headers still belongs to it.
ANSWER_PERIOD = timedelta(days=30)


def strip_reply_prefix(subject: str) -> str:
    return REPLY_PREFIX.sub("", subject)


def find_latest(messages: QuerySet[Message]) -> Message | None:
    return messages.select_related("thread").order_by("sent_at").last()


def find_sms_thread(contact: Contact | None) -> Thread | None:
    """Return the thread of the contact's latest SMS, or their SMS thread while it is empty."""
    if contact is None:
        return None
    texts = Message.objects.filter(contact=contact, channel=Channel.SMS, thread__isnull=False)
    if latest := find_latest(texts):
        return latest.thread
    return Thread.objects.filter(contact=contact, channel=Channel.SMS).first()


def find_answered_campaign_text(contact: Contact, received_at: datetime) -> Message | None:
    """Return the contact's latest SMS, if it is recent and not in a thread yet."""
    texts = Message.objects.filter(
        contact=contact, channel=Channel.SMS, sent_at__gte=received_at - ANSWER_PERIOD
    )
    latest = find_latest(texts)
    return latest if latest and latest.thread is None else None


def find_related_email(message: Message) -> Message | None:
    """Find an email of the same conversation: a parent, a sibling or, in a backfill, a child."""
    emails = Message.objects.filter(channel=Channel.EMAIL).exclude(
        Q(thread__contact__deleted_at__isnull=False) | Q(contact__deleted_at__isnull=False)
    )
    if message.references and (
        parent := find_latest(emails.filter(provider_id__in=message.references))
    ):
        return parent
    ids = [*message.references, message.provider_id]
    if relative := find_latest(emails.filter(thread__isnull=False, references__overlap=ids)):
        return relative
    subject = strip_reply_prefix(message.subject)
    if message.contact is None or subject == message.subject:
        return None
    # Some SMTP services replace the Message-ID, so a reply names an id that was never stored.
    return find_latest(
        emails.filter(
            contact=message.contact,
            direction=Direction.OUT,
            subject__in=[subject, message.subject],
            sent_at__range=(message.sent_at - ANSWER_PERIOD, message.sent_at),
        )
    )
