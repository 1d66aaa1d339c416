"""Everything that a client may read. The API and the web pages query only through this module."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Case, QuerySet, When
from django.utils import timezone

from onefold.contacts.models import Contact
from onefold.core.actors import Actor
from onefold.core.rate_limits import enforce_rate_limit
from onefold.finance.models import UNPAID, Invoice, Proposal, ProposalStatus
from onefold.inbox import chat
from onefold.inbox.models import Channel, Direction, Message
from onefold.inbox.threads import find_replayed_message
from onefold.portal.models import Contract, ContractStatus, PortalFile, PortalReadMark
from onefold.scheduling.models import Meeting, MeetingStatus

MAX_MESSAGE_LENGTH = 10_000
MESSAGES_PER_MINUTE = 30


def get_contact_id(actor: Actor) -> UUID:
    """Raise where a filter on None would match every row that has no contact."""
    if actor.contact_id is None:
        raise ValueError("actor.contact_id is None: the actor is not a guest.")
    return actor.contact_id


def get_user_id(actor: Actor) -> UUID:
    if actor.user_id is None:
        raise ValueError("actor.user_id is None: the actor is not signed in.")
    return actor.user_id


def get_contact(actor: Actor) -> Contact:
    return Contact.objects.get(id=get_contact_id(actor))


def list_files(actor: Actor) -> QuerySet[PortalFile]:
    return PortalFile.objects.filter(contact=get_contact_id(actor))


def list_contracts(actor: Actor) -> QuerySet[Contract]:
    contracts = Contract.objects.filter(contact=get_contact_id(actor))
    return contracts.exclude(status=ContractStatus.WITHDRAWN)


def list_invoices(actor: Actor) -> QuerySet[Invoice]:
    invoices = Invoice.objects.filter(contact=get_contact_id(actor)).exclude(sent_at=None)
    return invoices.order_by(Case(When(UNPAID, then=0), default=1), "-sent_at")


def list_proposals(actor: Actor) -> QuerySet[Proposal]:
    proposals = Proposal.objects.filter(contact=get_contact_id(actor)).exclude(sent_at=None)
    proposals = proposals.exclude(status=ProposalStatus.DRAFT)
    return proposals.select_related("organization").order_by("-sent_at")


def list_upcoming_meetings(actor: Actor) -> QuerySet[Meeting]:
    return Meeting.objects.filter(
        attendees__contact=get_contact_id(actor),
        status=MeetingStatus.SCHEDULED,
        end_at__gt=timezone.now(),
    ).order_by("start_at")


def list_messages(actor: Actor) -> QuerySet[Message]:
    messages = Message.objects.filter(
        thread__contact=get_contact_id(actor),
        thread__channel=Channel.CHAT,
        channel=Channel.CHAT,
        is_note=False,
    )
    return messages.select_related("author").prefetch_related("attachments__file")


def count_unread_messages(actor: Actor) -> int:
    messages = list_messages(actor).filter(direction=Direction.OUT)
    mark = PortalReadMark.objects.filter(user=actor.user_id).first()
    return (messages.filter(sent_at__gt=mark.read_at) if mark else messages).count()


def mark_messages_read(actor: Actor) -> None:
    PortalReadMark.objects.update_or_create(
        user_id=get_user_id(actor), defaults={"read_at": timezone.now()}
    )


@transaction.atomic
def post_message(actor: Actor, body: str, message_id: UUID | None = None) -> Message:
    enforce_rate_limit(f"portal-message:{actor.user_id}", MESSAGES_PER_MINUTE, timedelta(minutes=1))
    # The lock keeps two concurrent first messages from starting two threads.
    contact = Contact.objects.select_for_update(no_key=True).get(id=get_contact_id(actor))
    if message := find_replayed_message(list_messages(actor), message_id):
        return message
    thread = chat.get_or_create_portal_thread(contact)
    return chat.post_chat_message(actor, thread, body, message_id=message_id)
