"""Turns a parsed email into a message, a contact or a bounce."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from django.core.exceptions import ValidationError
from django.db import transaction

from onefold.accounts.models import Member, MemberStatus
from onefold.contacts.models import Contact
from onefold.contacts.normalization import normalize_email
from onefold.contacts.services import find_contact
from onefold.contacts.visitors import split_full_name, upsert_visitor_contact
from onefold.core.actors import STAFF_ROLES, Actor
from onefold.files.services import store_file
from onefold.inbox import threads
from onefold.inbox.consent import suppress_address
from onefold.inbox.mail.bounces import DeliveryReport, RecipientFailure, is_address_invalid
from onefold.inbox.mail.parsing import ParsedEmail
from onefold.inbox.models import (
    MAX_SUBJECT_LENGTH,
    Channel,
    Direction,
    FailureCode,
    Message,
    MessageStatus,
    Thread,
    ThreadStatus,
)
from onefold.inbox.receiving import announce_inbound, record_reply
from onefold.inbox.routing import find_related_email
from onefold.inbox.statuses import mark_failed

MAX_ATTACHMENT_COUNT = 100
# A bounce that names no known Message-ID applies to the address's latest email in this period.
BOUNCE_PERIOD = timedelta(days=5)


@dataclass(frozen=True)
class Arrival:
    """Where and when the IMAP server holds an email."""

    received_at: datetime
    mailbox_address: str
    is_sent: bool = False
    is_backfill: bool = False


def find_bounced_message(
    report: DeliveryReport, failure: RecipientFailure, received_at: datetime
) -> Message | None:
    sent = Message.objects.filter(channel=Channel.EMAIL, direction=Direction.OUT)
    sent = sent.filter(address=failure.address).select_for_update(no_key=True)
    if message := sent.filter(provider_id=report.original_message_id).first():
        return message
    contact = find_contact(failure.address)
    period = (received_at - BOUNCE_PERIOD, received_at)
    recent = sent.filter(contact=contact, sent_at__range=period)
    return recent.order_by("sent_at").last() if contact else None


def apply_delivery_report(report: DeliveryReport, received_at: datetime) -> bool:
    """Fail the messages that `report` names. Return False if it is about mail from elsewhere."""
    is_applied = not report.failures
    for failure in report.failures:
        if message := find_bounced_message(report, failure, received_at):
            if message.status != MessageStatus.FAILED and is_address_invalid(failure.status):
                suppress_address(Channel.EMAIL, failure.address)
            mark_failed(message, FailureCode.BOUNCED, failure.detail)
            is_applied = True
    return is_applied


def resolve_sender(actor: Actor, email: ParsedEmail, arrival: Arrival) -> Contact | None:
    """Find the sender's contact, or create one unless the sender is automated or a member."""
    if contact := find_contact(email.sender_address):
        return contact
    staff_members = Member.objects.filter(role__in=STAFF_ROLES, status=MemberStatus.ACTIVE)
    if (
        email.is_automated
        or email.sender_address == arrival.mailbox_address
        or staff_members.filter(user__email=email.sender_address).exists()
    ):
        return None
    try:
        address = normalize_email(email.sender_address)
    except ValidationError:
        return None
    # "Álvarez, Ana" puts the family name first.
    name = (
        " ".join(reversed(email.sender_name.split(",", 1))) if "@" not in email.sender_name else ""
    )
    return upsert_visitor_contact(
        actor, {**split_full_name(name), "email": address, "source": "email"}
    )


def build_message(actor: Actor, email: ParsedEmail, arrival: Arrival) -> Message:
    is_sent = arrival.is_sent
    return Message(
        contact=(
            find_contact(email.recipient_address)
            if is_sent
            else resolve_sender(actor, email, arrival)
        ),
        channel=Channel.EMAIL,
        direction=Direction.OUT if is_sent else Direction.IN,
        status=MessageStatus.SENT if is_sent else MessageStatus.DELIVERED,
        is_automated=email.is_automated and not is_sent,
        address=email.recipient_address if is_sent else email.sender_address,
        sender_name=email.sender_name,
        subject=email.subject,
        body=email.body,
        quoted_body=email.quoted_body,
        html=email.html,
        provider_id=email.message_id,
        references=email.references,
        sent_at=arrival.received_at,
    )


def choose_thread(message: Message, email: ParsedEmail) -> Thread:
    relative = find_related_email(message)
    if relative and (thread := relative.thread):
        if thread.contact_id is None and message.contact and thread.address == message.address:
            thread.contact = message.contact
            thread.save(update_fields=["contact"])
            Message.objects.filter(thread=thread).update(contact=message.contact)
        return thread
    first_message, is_outbound = relative or message, message.direction == Direction.OUT
    # Out-of-office answers to a campaign and mail sent to non-contacts start a closed thread.
    is_closed = (relative and message.is_automated) or (is_outbound and not message.contact)
    thread = Thread.objects.create(
        channel=Channel.EMAIL,
        contact=first_message.contact,
        subject=first_message.subject[:MAX_SUBJECT_LENGTH],
        address=first_message.address,
        address_name=email.recipient_name if is_outbound else email.sender_name,
        status=ThreadStatus.CLOSED if is_closed else ThreadStatus.OPEN,
    )
    if relative:
        threads.add_message(thread, relative)
    return thread


@transaction.atomic
def store_email(actor: Actor, email: ParsedEmail, arrival: Arrival) -> None:
    """Store `email`, unless a message with its Message-ID is stored already."""
    if Message.objects.filter(provider_id=email.message_id).exists():
        return
    if email.delivery_report and apply_delivery_report(email.delivery_report, arrival.received_at):
        return
    files = [
        store_file(actor, attachment.name, attachment.content)
        for attachment in email.attachments[:MAX_ATTACHMENT_COUNT]
    ]
    message = build_message(actor, email, arrival)
    if not arrival.is_sent:
        record_reply(message, is_imported=arrival.is_backfill)
    thread = choose_thread(message, email)
    threads.add_message(thread, message, files)
    is_ignorable = message.is_automated and thread.status == ThreadStatus.CLOSED
    if not (arrival.is_sent or arrival.is_backfill or is_ignorable):
        announce_inbound(actor, thread, message)
