"""Sends queued messages. A claim commits before the send, so a crash never sends twice."""

import logging
from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from onefold.core.actors import Actor
from onefold.core.locks import try_advisory_lock
from onefold.core.tenancy import organization_scope
from onefold.files.models import StoredFile
from onefold.inbox import statuses, threads
from onefold.inbox.consent import list_refusals
from onefold.inbox.models import FailureCode, Message, MessageAttachment, MessageStatus
from onefold.inbox.transports import ServerMailTransport, open_transport, set_failure
from onefold.providers.errors import (
    ProviderError,
    ProviderNotConfigured,
    ProviderRefused,
    ProviderUnavailable,
)

logger = logging.getLogger(__name__)

RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (15, 60, 300, 900)]


def list_due_messages() -> QuerySet[Message]:
    return Message.objects.filter(due_at__lte=timezone.now())


def list_due_channels() -> list[str]:
    return list(list_due_messages().values_list("channel", flat=True).order_by().distinct())


@transaction.atomic
def claim_due_message(channel: str) -> Message | None:
    due = list_due_messages().filter(channel=channel)
    due = due.select_for_update(skip_locked=True, no_key=True)
    while (message := due.order_by("due_at").first()) and message.is_sending:
        statuses.mark_failed(message, FailureCode.OUTCOME_UNKNOWN)
        # mark_failed() leaves a message with a final status as it is, and therefore due.
        Message.objects.filter(id=message.id).update(is_sending=False, due_at=None)
    if message:
        message.is_sending, message.due_at = True, timezone.now() + statuses.SENDING_TIMEOUT
        message.attempt_count += 1
        message.save(update_fields=["is_sending", "due_at", "attempt_count"])
    return message


def list_files(message: Message) -> list[StoredFile]:
    attachments = MessageAttachment.objects.filter(message=message).select_related("file")
    return [attachment.file for attachment in attachments.order_by("id")]


def attempt_delivery(message: Message) -> None:
    """Set the status of `message`. It stays queued when a later attempt can succeed."""
    if refusal := list_refusals([message])[0]:
        set_failure(message, refusal)
        return
    try:
        transport = (
            ServerMailTransport() if message.uses_server_mail else open_transport(message.channel)
        )
        with transport:
            transport.send(message, list_files(message))
    except ProviderNotConfigured:
        set_failure(message, FailureCode.PROVIDER_NOT_CONFIGURED)
    except ProviderRefused:
        set_failure(message, FailureCode.PROVIDER_REFUSED)
    except ProviderUnavailable as error:
        if message.attempt_count > len(RETRY_DELAYS):
            set_failure(message, FailureCode.PROVIDER_UNAVAILABLE, str(error))
    except (ProviderError, FileNotFoundError):
        logger.warning("Sending message %s failed.", message.id, exc_info=True)
        set_failure(message, FailureCode.REJECTED)


@transaction.atomic
def save_attempt(message: Message) -> None:
    # A status callback may have ended the claim, or the contact may have been erased.
    stored = Message.objects.select_for_update(no_key=True).filter(id=message.id).first()
    if stored is None:
        return
    if stored.is_sending and message.status == MessageStatus.QUEUED:
        message.due_at = timezone.now() + RETRY_DELAYS[message.attempt_count - 1]
        message.is_sending = False
        message.save(update_fields=["due_at", "is_sending"])
    elif stored.is_sending:
        statuses.save_status(message)
    if message.status == MessageStatus.SENT:
        source = "inbox" if message.author_id else "automation"
        actor = Actor(message.organization, message.author_id, source=source)
        threads.record_message_event(actor, "sent", message)


def deliver_channel(organization_id: str, channel: str) -> int:
    """Send the due messages in order and return their number, unless another task is doing so.

    A provider that hangs thus occupies one worker thread, however many messages wait for it.
    """
    message_count = 0
    with try_advisory_lock(f"inbox.delivery:{organization_id}:{channel}") as is_acquired:
        while is_acquired and (message := claim_due_message(channel)):
            attempt_delivery(message)
            save_attempt(message)
            message_count += 1
    return message_count


@shared_task
def deliver_due_messages(organization_id: str) -> None:
    with organization_scope(organization_id):
        # The last pass finds a message whose own task ran just before the lock was released.
        while sum(deliver_channel(organization_id, channel) for channel in list_due_channels()):
            pass
