"""Hands outbound messages to a provider."""

import smtplib
from collections.abc import Sequence
from contextlib import ExitStack, suppress
from datetime import timedelta
from typing import Self

from django.core.mail import get_connection

from onefold.files.links import get_file_url
from onefold.files.models import StoredFile
from onefold.inbox.consent import suppress_address
from onefold.inbox.mail.bounces import find_status, is_address_invalid
from onefold.inbox.mail.composing import compose_email
from onefold.inbox.models import Channel, FailureCode, Message, MessageStatus
from onefold.providers import sms
from onefold.providers.email import SmtpConnection, get_sender, open_smtp
from onefold.providers.errors import (
    ProviderOutcomeUnknown,
    ProviderRejected,
    ProviderUnavailable,
    RecipientRejected,
)
from onefold.providers.models import Provider, ProviderKind
from onefold.providers.services import get_provider, get_webhook_url
from onefold.providers.status import record_success

FILE_LINK_LIFETIME = timedelta(days=30)


def set_failure(message: Message, code: FailureCode, detail: str = "") -> None:
    message.status = MessageStatus.FAILED
    message.failure_code, message.failure_detail = code, detail[:500]


class Transport(ExitStack):
    """A context manager that keeps its connection open between messages."""

    def __enter__(self) -> Self:
        return self

    def transmit(self, message: Message, files: Sequence[StoredFile]) -> None:
        raise NotImplementedError

    def send(self, message: Message, files: Sequence[StoredFile] = ()) -> None:
        """Send `message`, and set its status to sent or failed without saving it.

        ProviderUnavailable and ProviderRefused mean that nothing was sent: it stays queued.
        """
        try:
            self.transmit(message, files)
        except ProviderOutcomeUnknown:
            set_failure(message, FailureCode.OUTCOME_UNKNOWN)
        except ProviderRejected as error:
            code = classify_rejection(error)
            if code != FailureCode.REJECTED:
                suppress_address(message.channel, message.address)
            set_failure(message, code, error.reason)
        else:
            message.status = MessageStatus.SENT


def classify_rejection(error: ProviderRejected) -> FailureCode:
    if error.provider_code == sms.OPTED_OUT_CODE:
        return FailureCode.STOPPED
    status = find_status(f"{error.provider_code} {error.reason}")
    if isinstance(error, RecipientRejected) and is_address_invalid(status):
        return FailureCode.BOUNCED
    return FailureCode.REJECTED


class EmailTransport(Transport):
    def __init__(self, provider: Provider) -> None:
        super().__init__()
        self.provider = provider
        self.sender = get_sender(provider)
        self.connection: SmtpConnection | None = None

    def transmit(self, message: Message, files: Sequence[StoredFile]) -> None:
        email = compose_email(message, self.sender, files)
        self.connection = self.connection or self.enter_context(open_smtp(self.provider))
        try:
            self.connection.send_email(email)
        except (ProviderUnavailable, ProviderOutcomeUnknown):
            self.connection = None
            self.close()
            raise
        record_success(self.provider)


class SmsTransport(Transport):
    def __init__(self, provider: Provider) -> None:
        super().__init__()
        self.provider = provider

    def transmit(self, message: Message, files: Sequence[StoredFile]) -> None:
        links = [get_file_url(file.id, FILE_LINK_LIFETIME) for file in files]
        body = "\n".join([message.body, *links]).strip()
        # A status callback can arrive before the provider's id is stored, so it names the row.
        callback_url = f"{get_webhook_url(self.provider)}?messageId={message.id}"
        message.provider_id = sms.send_sms(self.provider, message.address, body, callback_url).id
        record_success(self.provider)


class ServerMailTransport(Transport):
    """Sends through the server's EMAIL_URL."""

    def transmit(self, message: Message, files: Sequence[StoredFile]) -> None:
        email = compose_email(message, None, files)
        connection, is_open = get_connection(), False
        try:
            connection.open()
            is_open = True
            connection.send_messages([email])
        except (smtplib.SMTPRecipientsRefused, ValueError) as error:
            raise ProviderRejected(message.address) from error
        except OSError as error:
            is_unanswered = is_open and not isinstance(error, smtplib.SMTPResponseException)
            raise (ProviderOutcomeUnknown if is_unanswered else ProviderUnavailable) from error
        finally:
            with suppress(OSError):
                connection.close()


def open_transport(channel: str) -> Transport:
    """Return the transport of the organization's provider, or raise ProviderNotConfigured."""
    provider = get_provider(ProviderKind(channel))
    return EmailTransport(provider) if channel == Channel.EMAIL else SmsTransport(provider)
