"""SMTP sending and IMAP reading through an organization's own mailbox."""

import imaplib
import re
import smtplib
import socket
import ssl
from base64 import b64encode
from collections.abc import Iterator, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from email.utils import formataddr, parseaddr

from django.conf import settings
from django.core.mail import EmailMessage
from django.core.mail.message import sanitize_address
from django.utils.translation import gettext as _
from imap_tools.errors import ImapToolsError, MailboxLoginError
from imap_tools.mailbox import BaseMailBox

from onefold.core.outgoing_http import OutgoingError, connect_socket
from onefold.providers.errors import (
    ProviderError,
    ProviderNotConfigured,
    ProviderOutcomeUnknown,
    ProviderRejected,
    ProviderUnavailable,
    RecipientRejected,
)
from onefold.providers.http_api import clean_reason, describe_connection_error
from onefold.providers.mime import serialize_email
from onefold.providers.models import Provider, Security
from onefold.providers.oauth import get_access_token
from onefold.providers.status import record_refusal

TIMEOUT_SECONDS = 20
PLAIN_ADDRESS = re.compile(r"[\w+-]+(\.[\w+-]+)*@[\w-]+(\.[\w-]+)*", re.ASCII)
AUTHENTICATION_REPLY_CODES = {530, 534, 535, 538}


@dataclass(frozen=True)
class MailCredentials:
    """With an `access_token`, both protocols sign in by XOAUTH2."""

    username: str
    password: str = field(default="", repr=False)
    access_token: str = field(default="", repr=False)


def get_credentials(provider: Provider) -> MailCredentials:
    return MailCredentials(provider.username, provider.secret, get_access_token(provider))


def get_sender(provider: Provider) -> str:
    """Return the From header's value."""
    name = provider.from_name or provider.organization.name
    return formataddr((" ".join(name.split()), provider.from_address))


def get_envelope_address(recipient: str) -> str:
    """Return the address for RCPT, with its domain in punycode, or raise ValueError."""
    # The header parser takes a tenth of an email's CPU time.
    if PLAIN_ADDRESS.fullmatch(recipient):
        return recipient
    return parseaddr(sanitize_address(recipient, "utf-8"))[1]


def open_socket(host: str, port: int, security: str) -> socket.socket:
    connection = connect_socket(host, port, TIMEOUT_SECONDS)
    if security == Security.TLS:
        return ssl.create_default_context().wrap_socket(connection, server_hostname=host)
    return connection


def describe_mail_error(error: Exception) -> ProviderError:
    if isinstance(error, ssl.SSLError | smtplib.SMTPNotSupportedError):
        return ProviderUnavailable(
            _("The secure connection failed. Check the mail server's port and security.")
        )
    return describe_connection_error(error)


class SmtpConnection(smtplib.SMTP):
    """One connection for any number of messages.

    After ProviderUnavailable or ProviderOutcomeUnknown, open a new one.
    """

    def __init__(self, provider: Provider) -> None:
        self.provider = provider
        super().__init__(provider.smtp_host, provider.smtp_port, settings.PUBLIC_HOST)

    def _get_socket(self, host: str, port: int, timeout: float) -> socket.socket:
        return open_socket(host, port, self.provider.smtp_security)

    def start_session(self) -> None:
        if self.provider.smtp_security == Security.STARTTLS:
            self.starttls(context=ssl.create_default_context())
        self.ehlo_or_helo_if_needed()
        credentials = get_credentials(self.provider)
        if credentials.access_token:
            text = f"user={credentials.username}\1auth=Bearer {credentials.access_token}\1\1"
            # A challenge after the initial response describes an error, and takes an empty line.
            self.auth("XOAUTH2", lambda challenge=None: text if challenge is None else "")
        elif credentials.username and (credentials.username + credentials.password).isascii():
            self.login(credentials.username, credentials.password)
        elif credentials.username:
            # login() encodes credentials as ASCII, and RFC 4616 specifies UTF-8.
            plain = b64encode(f"\0{credentials.username}\0{credentials.password}".encode())
            self.check_reply(self.docmd("AUTH", f"PLAIN {plain.decode()}"))

    def check_reply(self, reply: tuple[int, bytes]) -> None:
        if reply[0] >= 400:
            raise smtplib.SMTPResponseException(*reply)

    def send_email(self, message: EmailMessage) -> None:
        """Send `message`, whose from_email is normally get_sender(provider)."""
        try:
            recipients = list(map(get_envelope_address, message.recipients()))
        except ValueError as error:
            raise RecipientRejected(_("the email address is not valid.")) from error
        content = serialize_email(message)
        self.send_content(recipients, content)

    def send_content(self, recipients: Sequence[str], content: bytes) -> None:
        """Send a serialized message with CRLF line ends to the `recipients` that are accepted."""
        is_content_sent = False
        try:
            self.check_reply(self.mail(self.provider.from_address))
            self.add_recipients(recipients)
            is_content_sent = True
            self.check_reply(self.data(content))
        except smtplib.SMTPResponseException as error:
            self.abort_message()
            raise describe_reply(self.provider, error) from error
        except OSError as error:
            self.close()
            raise (ProviderOutcomeUnknown if is_content_sent else ProviderUnavailable) from error

    def add_recipients(self, recipients: Sequence[str]) -> None:
        replies = [
            self.rcpt(recipient) if recipient.isascii() else (553, b"5.6.7 Non-ASCII address")
            for recipient in recipients
        ]
        if all(code >= 400 for code, _text in replies):
            self.abort_message()
            error = describe_reply(self.provider, smtplib.SMTPResponseException(*min(replies)))
            # Enhanced status 5.7.x is a policy error, such as a denied relay: the address is valid.
            if isinstance(error, ProviderRejected) and not error.reason.startswith("5.7."):
                raise RecipientRejected(error.reason, error.provider_code)
            raise error

    def abort_message(self) -> None:
        with suppress(OSError):
            self.rset()


def describe_reply(provider: Provider, error: smtplib.SMTPResponseException) -> ProviderError:
    if error.smtp_code in AUTHENTICATION_REPLY_CODES:
        return record_refusal(provider)
    if error.smtp_code < 500:
        return ProviderUnavailable(_("The provider is busy. Try again in a moment."))
    text = error.smtp_error
    reason = text.decode(errors="replace") if isinstance(text, bytes) else text
    return ProviderRejected(clean_reason(reason, provider.secret), str(error.smtp_code))


@contextmanager
def open_smtp(provider: Provider) -> Iterator[SmtpConnection]:
    connection = None
    try:
        try:
            connection = SmtpConnection(provider)
            connection.start_session()
        except smtplib.SMTPResponseException as error:
            raise describe_reply(provider, error) from error
        except (OSError, OutgoingError) as error:
            raise describe_mail_error(error) from error
        yield connection
    finally:
        if connection:
            with suppress(OSError):
                connection.quit()
            connection.close()


class ImapClient(imaplib.IMAP4):
    def __init__(self, provider: Provider) -> None:
        self.security = provider.imap_security
        super().__init__(provider.imap_host, provider.imap_port)

    def _create_socket(self, timeout: float | None) -> socket.socket:
        return open_socket(self.host, self.port, self.security)


class Mailbox(BaseMailBox):
    """An imap-tools mailbox whose connection passes the private-address guard."""

    def __init__(self, provider: Provider) -> None:
        self.provider = provider
        super().__init__()

    def _get_mailbox_client(self) -> imaplib.IMAP4:
        return ImapClient(self.provider)

    def start_session(self) -> None:
        if self.provider.imap_security == Security.STARTTLS:
            self.client.starttls(ssl.create_default_context())
        credentials = get_credentials(self.provider)
        try:
            if credentials.access_token:
                self.xoauth2(credentials.username, credentials.access_token)
            elif (credentials.username + credentials.password).isascii():
                self.login(credentials.username, credentials.password)
            else:
                self.login_utf8(credentials.username, credentials.password)
        except imaplib.IMAP4.abort:
            raise
        except (MailboxLoginError, imaplib.IMAP4.error) as error:
            # RFC 5530 response codes for temporary failures.
            if any(code in str(error) for code in ("[UNAVAILABLE]", "[LIMIT]", "[INUSE]")):
                raise ProviderUnavailable from error
            raise record_refusal(self.provider) from error


@contextmanager
def open_mailbox(provider: Provider) -> Iterator[Mailbox]:
    """Sign in and select INBOX. A protocol or network error in the block is ProviderUnavailable."""
    if not provider.imap_host:
        raise ProviderNotConfigured(_("Add an IMAP server to the email provider in Settings."))
    mailbox = None
    try:
        mailbox = Mailbox(provider)
        mailbox.start_session()
        yield mailbox
        with suppress(OSError, imaplib.IMAP4.error):
            mailbox.client.logout()
    except (OSError, OutgoingError, imaplib.IMAP4.error, ImapToolsError) as error:
        raise describe_mail_error(error) from error
    finally:
        if mailbox:
            with suppress(OSError):
                mailbox.client.shutdown()


def check_connection(provider: Provider) -> None:
    with open_smtp(provider) as connection:
        try:
            connection.check_reply(connection.mail(provider.from_address))
        except smtplib.SMTPResponseException as error:
            raise describe_reply(provider, error) from error
        except OSError as error:
            raise ProviderUnavailable from error
    if provider.imap_host:
        with open_mailbox(provider):
            pass
