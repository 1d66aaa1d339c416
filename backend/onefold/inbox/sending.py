"""The one way to send a contact an email or an SMS: it checks consent, records and delivers."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from onefold.contacts.models import Contact
from onefold.contacts.services import record_activity
from onefold.core.actors import Actor
from onefold.core.bulk import copy_rows
from onefold.core.errors import Conflict
from onefold.core.jobs import enqueue_on_commit
from onefold.core.mail import EmailContent, build_email
from onefold.core.models import Organization
from onefold.files.models import StoredFile
from onefold.inbox import threads
from onefold.inbox.consent import choose_address, list_refusals
from onefold.inbox.delivery import deliver_due_messages
from onefold.inbox.mail.parsing import MAX_REFERENCE_COUNT
from onefold.inbox.models import (
    MAX_SUBJECT_LENGTH,
    Channel,
    Direction,
    FailureCode,
    Message,
    MessageStatus,
    Purpose,
    Thread,
    ThreadStatus,
)
from onefold.inbox.routing import find_sms_thread, strip_reply_prefix
from onefold.inbox.statuses import SENDING_TIMEOUT
from onefold.inbox.transports import set_failure
from onefold.providers.models import ProviderKind
from onefold.providers.services import find_provider, get_provider


class MessageRefused(Conflict):
    """The contact has no address on the channel, or may not be messaged there."""

    def __init__(self, failure_code: FailureCode) -> None:
        super().__init__(str(failure_code.label), "message_refused")
        self.failure_code = failure_code


@dataclass(frozen=True)
class MessageContent:
    channel: str
    body: str
    subject: str = ""
    html: str = ""
    purpose: str = Purpose.TRANSACTIONAL
    # An email attaches these, and an SMS links to them.
    files: Sequence[StoredFile] = ()
    # An iCalendar object with a METHOD, sent as an invitation.
    calendar: str = ""
    headers: Mapping[str, str] = field(default_factory=dict)


def render_email(
    organization: Organization,
    content: EmailContent,
    files: Sequence[StoredFile] = (),
    calendar: str = "",
) -> MessageContent:
    """Lay `content` out as the organization's branded, transactional email."""
    email = build_email("", content, organization)
    html = str(email.alternatives[0][0])
    return MessageContent(
        Channel.EMAIL, str(email.body), content.subject, html, files=files, calendar=calendar
    )


def set_content(message: Message, content: MessageContent) -> None:
    message.subject = " ".join(content.subject.split()) if content.channel == Channel.EMAIL else ""
    message.body, message.html, message.calendar = content.body, content.html, content.calendar
    message.headers = dict(content.headers)


def build_message(
    actor: Actor, contact: Contact | None, content: MessageContent, address: str = ""
) -> Message:
    """Build an unsaved outbound message, to `address` if `contact` has it."""
    message = Message(
        contact=contact,
        author_id=actor.user_id,
        channel=content.channel,
        direction=Direction.OUT,
        purpose=content.purpose,
        is_automated=actor.user_id is None or actor.source == "workflow",
        address=choose_address(contact, content.channel, address),
    )
    set_content(message, content)
    if content.channel == Channel.EMAIL:
        message.provider_id = f"<{uuid4().hex}@{settings.PUBLIC_HOST}>"
    return message


def check_consent(message: Message) -> None:
    if refusal := list_refusals([message])[0]:
        raise MessageRefused(refusal)


def choose_thread(message: Message) -> Thread:
    """Return the contact's SMS thread or a new one. An automated message's starts closed."""
    if message.channel == Channel.SMS and (thread := find_sms_thread(message.contact)):
        return thread
    return Thread.objects.create(
        contact=message.contact,
        channel=message.channel,
        subject=message.subject[:MAX_SUBJECT_LENGTH],
        address=message.address,
        status=ThreadStatus.CLOSED if message.is_automated else ThreadStatus.OPEN,
    )


def set_reply_headers(actor: Actor, message: Message, thread: Thread) -> None:
    emails = Message.objects.filter(thread=thread, channel=Channel.EMAIL)
    parent = emails.exclude(status=MessageStatus.FAILED).order_by("sent_at").last()
    if parent and parent.provider_id:
        message.references = [*parent.references, parent.provider_id][-MAX_REFERENCE_COUNT:]
        if parent.subject:
            message.subject = message.subject or f"Re: {strip_reply_prefix(parent.subject)}"
    default_subject = _("Message from %s") % " ".join(actor.organization.name.split())
    message.subject = message.subject or " ".join(thread.subject.split()) or default_subject


def queue_message(
    actor: Actor, message: Message, files: Sequence[StoredFile], thread: Thread | None = None
) -> Message:
    if not message.is_automated:
        record_activity(message.contact_id)
    thread = thread or choose_thread(message)
    if message.channel == Channel.EMAIL:
        set_reply_headers(actor, message, thread)
    if not message.is_automated:
        threads.reopen_thread(thread)
    message.due_at = message.sent_at
    threads.add_message(thread, message, files)
    enqueue_on_commit(deliver_due_messages, str(message.organization_id))
    return message


@transaction.atomic
def send_message(
    actor: Actor,
    contact: Contact | None,
    content: MessageContent,
    thread: Thread | None = None,
    message_id: UUID | None = None,
) -> Message:
    """Queue a message, which a worker sends after commit.

    Raises MessageRefused or ProviderNotConfigured, both of which the API answers with 409.
    """
    get_provider(ProviderKind(content.channel))
    message = build_message(actor, contact, content, thread.address if thread else "")
    message.id = message_id or message.id
    check_consent(message)
    return queue_message(actor, message, content.files, thread)


@transaction.atomic(savepoint=False)
def send_notice(
    actor: Actor, contact: Contact | None, content: MessageContent, address: str = ""
) -> Message | None:
    """Queue an invitation or a booking or portal notice, or return None if it cannot be sent.

    Without an email provider, an email goes through the server's EMAIL_URL.
    """
    message = build_message(actor, contact, content, address)
    message.is_automated = True
    has_provider = find_provider(ProviderKind(content.channel)) is not None
    message.uses_server_mail = not has_provider and content.channel == Channel.EMAIL
    if not (has_provider or message.uses_server_mail) or list_refusals([message])[0]:
        return None
    return queue_message(actor, message, content.files)


@transaction.atomic(savepoint=False)
def retry_message(message: Message) -> None:
    """Queue the failed `message` again, to the contact's current address."""
    if message.status != MessageStatus.FAILED:
        raise Conflict(_("Only a failed message can be sent again."), "not_failed")
    if not message.uses_server_mail:
        get_provider(ProviderKind(message.channel))
    message.address = choose_address(message.contact, message.channel, message.address)
    check_consent(message)
    message.status, message.failure_code, message.failure_detail = MessageStatus.QUEUED, "", ""
    message.due_at, message.attempt_count = timezone.now(), 0
    if message.channel == Channel.SMS:
        message.provider_id = None
    message.save()
    if message.thread:
        threads.publish_thread(message.thread)
    enqueue_on_commit(deliver_due_messages, str(message.organization_id))


def store_batch(messages: Sequence[Message]) -> None:
    """Check consent and store `messages` outside any thread, for the caller to send.

    A refused message becomes failed. Commit, pass each queued one to Transport.send(), and then
    call save_batch_outcomes(). A message left queued by a crash ends as `outcome_unknown`.
    """
    due_at = timezone.now() + SENDING_TIMEOUT
    htmls = [message.html for message in messages]
    for message, refusal in zip(messages, list_refusals(messages), strict=True):
        if refusal:
            set_failure(message, refusal)
        else:
            message.is_sending, message.due_at = True, due_at
        # The campaign keeps the HTML once, so the rows keep only the text.
        message.html, message.is_automated = "", True
    copy_rows(messages)
    for message, html in zip(messages, htmls, strict=True):
        message.html = html
