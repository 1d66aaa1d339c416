"""Stores what became of outbound messages. A status only advances, as reports come unordered."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils.text import format_lazy
from django.utils.translation import gettext_lazy as _

from onefold.core.actors import Actor
from onefold.core.events import record_event
from onefold.inbox import threads
from onefold.inbox.models import Channel, FailureCode, Message, MessageStatus
from onefold.inbox.transports import set_failure
from onefold.notifications.services import notify_member

# A message that a worker claimed for longer than this has an unknown outcome.
SENDING_TIMEOUT = timedelta(minutes=10)
STATUS_COLUMNS = ["status", "failure_code", "failure_detail", "provider_id", "due_at", "is_sending"]


def get_system_actor(message: Message) -> Actor:
    return Actor(message.organization, source="inbox")


def save_status(message: Message) -> None:
    """Save the status of the locked `message`, which is no longer queued, and announce it."""
    message.due_at, message.is_sending = None, False
    message.save(update_fields=STATUS_COLUMNS)
    actor, thread = get_system_actor(message), message.thread
    if message.status != MessageStatus.SENT:
        record_event(actor, message.status, message, failureCode=message.failure_code)
    if thread is None:
        return
    threads.publish_thread(thread)
    if message.status == MessageStatus.FAILED:
        title, reason = _("A message was not delivered"), FailureCode(message.failure_code).label
        body = format_lazy("{} · {}", message.address, reason)
        notify_member(
            actor, message.author_id, "message_failed", title, body, thread, message.contact_id
        )


def mark_delivered(message: Message) -> None:
    is_unknown = message.failure_code == FailureCode.OUTCOME_UNKNOWN
    if is_unknown or message.status in (MessageStatus.QUEUED, MessageStatus.SENT):
        message.status, message.failure_code = MessageStatus.DELIVERED, ""
        save_status(message)


def mark_failed(message: Message, code: FailureCode, detail: str = "") -> None:
    is_unknown = message.failure_code == FailureCode.OUTCOME_UNKNOWN
    if is_unknown or message.status in (MessageStatus.QUEUED, MessageStatus.SENT):
        set_failure(message, code, detail)
        save_status(message)


@transaction.atomic(savepoint=False)
def save_batch_outcomes(messages: Sequence[Message]) -> None:
    """Save what Transport.send() set on a stored batch, and delete the messages not attempted."""
    claimed = Message.objects.filter(is_sending=True)
    ids_by_outcome: dict[tuple[str, str, str], list[UUID]] = {}
    for message in messages:
        outcome = (message.status, message.failure_code, message.failure_detail)
        ids_by_outcome.setdefault(outcome, []).append(message.id)
    for (status, code, detail), ids in ids_by_outcome.items():
        rows = claimed.filter(id__in=ids)
        if status == MessageStatus.QUEUED:
            rows.delete()
        else:
            rows.update(
                status=status,
                failure_code=code,
                failure_detail=detail,
                due_at=None,
                is_sending=False,
            )
    texts = [each for each in messages if each.channel == Channel.SMS and each.provider_id]
    Message.objects.bulk_update(texts, ["provider_id"])
