from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from onefold.contacts.models import Contact
from onefold.core.models import Record, TenantModel
from onefold.files.models import StoredFile
from onefold.providers.models import Provider

MAX_BODY_LENGTH = 20_000
MAX_SUBJECT_LENGTH = 250
# In Unicode code points.
MAX_SMS_LENGTH = 480

IN_THREAD = models.Q(thread__isnull=False)


class Channel(models.TextChoices):
    EMAIL = "email"
    SMS = "sms"
    CHAT = "chat"


class ThreadKind(models.TextChoices):
    # With someone outside the team. On the chat channel it is a client portal conversation.
    EXTERNAL = "external"
    # A named chat that all staff share.
    TEAM = "team"
    # A chat that only its participants see.
    DIRECT = "direct"


class ThreadStatus(models.TextChoices):
    OPEN = "open"
    CLOSED = "closed"


class Direction(models.TextChoices):
    IN = "in"
    OUT = "out"


class Purpose(models.TextChoices):
    MARKETING = "marketing"
    TRANSACTIONAL = "transactional"


class MessageStatus(models.TextChoices):
    QUEUED = "queued"
    SENT = "sent"
    DELIVERED = "delivered"
    FAILED = "failed"


class FailureCode(models.TextChoices):
    """Why a message was not sent or delivered. The label is the reason that users see."""

    NO_EMAIL = "no_email", _("This contact has no email address.")
    NO_PHONE = "no_phone", _("This contact has no phone number that can receive texts.")
    UNSUBSCRIBED = "unsubscribed", _("This contact has unsubscribed.")
    STOPPED = "stopped", _("This number replied STOP. They can text START to hear from you again.")
    SUPPRESSED = "suppressed", _("Email to this address bounced before, so it is blocked.")
    CONTACT_DELETED = "contact_deleted", _("This contact was deleted.")
    PROVIDER_NOT_CONFIGURED = "provider_not_configured", _("Add the provider in Settings.")
    PROVIDER_REFUSED = "provider_refused", _("Provider refused: check key in Settings")
    PROVIDER_UNAVAILABLE = "provider_unavailable", _("The provider could not be reached.")
    REJECTED = "rejected", _("The provider rejected this message.")
    BOUNCED = "bounced", _("The email bounced.")
    UNDELIVERED = "undelivered", _("The network could not deliver this text.")
    OUTCOME_UNKNOWN = "outcome_unknown", _("Sending was interrupted. It may have arrived.")


class Thread(Record):
    resource_name = "threads"

    kind = models.CharField(choices=ThreadKind, default=ThreadKind.EXTERNAL)
    # An email or SMS thread takes the channel of its latest message.
    channel = models.CharField(_("channel"), choices=Channel)
    contact = models.ForeignKey(Contact, models.CASCADE, null=True, related_name="+")
    # The subject of an email thread, or the name of a team chat.
    subject = models.CharField(_("subject"), max_length=MAX_SUBJECT_LENGTH, blank=True)
    # The address that replies go to, and its display name where there is no contact.
    address = models.CharField(blank=True)
    address_name = models.CharField(blank=True)
    status = models.CharField(choices=ThreadStatus, default=ThreadStatus.OPEN)
    assignee = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    last_message = models.ForeignKey("Message", models.SET_NULL, null=True, related_name="+")
    last_message_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(fields=["organization", "last_message_at", "id"], name="thread_recent"),
            models.Index(
                fields=["assignee", "organization", "last_message_at", "id"], name="thread_assignee"
            ),
            models.Index(
                fields=["organization", "status", "channel", "last_message_at", "id"],
                name="thread_filtered",
            ),
        ]


class ThreadParticipant(TenantModel):
    """A member of a direct thread."""

    thread = models.ForeignKey(Thread, models.CASCADE, related_name="+", db_index=False)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["thread", "user"], name="thread_participant_unique")
        ]


class UnreadMark(TenantModel):
    """Exists while `user` has not read the latest messages of `thread`."""

    thread = models.ForeignKey(Thread, models.CASCADE, related_name="+", db_index=False)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["thread", "user"], name="unread_mark_unique")
        ]


# The messages that a person wrote to a contact, which the activity report counts.
SENT_BY_MEMBER = models.Q(
    ~models.Q(status=MessageStatus.FAILED),
    IN_THREAD,
    contact__isnull=False,
    direction=Direction.OUT,
    is_automated=False,
    is_note=False,
)


class Message(TenantModel):
    resource_name = "messages"

    # Null for a campaign's message, until its recipient replies.
    thread = models.ForeignKey(Thread, models.CASCADE, null=True, related_name="+", db_index=False)
    contact = models.ForeignKey(Contact, models.CASCADE, null=True, related_name="+")
    author = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+", db_index=False
    )
    channel = models.CharField(choices=Channel)
    direction = models.CharField(choices=Direction)
    purpose = models.CharField(choices=Purpose, default=Purpose.TRANSACTIONAL)
    # A team-only note. It is never sent, and no guest may see it.
    is_note = models.BooleanField(default=False)
    # Written by a program: a campaign, a notice, a mailing list or an automatic reply.
    is_automated = models.BooleanField(default=False)
    # The sender of an inbound message, or the recipient of an outbound one.
    address = models.CharField(blank=True)
    sender_name = models.CharField(blank=True)
    subject = models.TextField(blank=True)
    body = models.TextField(blank=True)
    quoted_body = models.TextField(blank=True)
    html = models.TextField(blank=True)
    calendar = models.TextField(blank=True)
    headers = models.JSONField(default=dict)
    search_text = models.TextField(blank=True)
    sent_at = models.DateTimeField(default=timezone.now)

    # The Message-ID of an email, or the provider's id of an SMS.
    provider_id = models.CharField(null=True)  # noqa: DJ001
    references = ArrayField(models.TextField(), default=list)

    status = models.CharField(choices=MessageStatus, default=MessageStatus.QUEUED)
    failure_code = models.CharField(choices=FailureCode, blank=True)
    failure_detail = models.TextField(blank=True)
    uses_server_mail = models.BooleanField(default=False)
    # When a worker next attends to a queued message: to send it or, if `is_sending`, to give up.
    due_at = models.DateTimeField(null=True)
    is_sending = models.BooleanField(default=False)
    attempt_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["organization", "provider_id"], name="message_provider_id_unique"
            )
        ]
        indexes = [
            models.Index(fields=["thread", "sent_at", "id"], name="message_thread"),
            models.Index(
                fields=["organization", "sent_at", "id"],
                include=["author"],
                condition=SENT_BY_MEMBER,
                name="message_sent_by_member",
            ),
            models.Index(
                fields=["organization", "sent_at"], condition=IN_THREAD, name="message_recent"
            ),
            models.Index(
                fields=["due_at"], condition=models.Q(due_at__isnull=False), name="message_due"
            ),
            GinIndex(fields=["references"], condition=IN_THREAD, name="message_references"),
            GinIndex(
                fields=["search_text"],
                opclasses=["gin_trgm_ops"],
                condition=IN_THREAD,
                name="message_search",
            ),
        ]


class MessageAttachment(TenantModel):
    message = models.ForeignKey(Message, models.CASCADE, related_name="attachments")
    file = models.ForeignKey(StoredFile, models.CASCADE, related_name="+")


class Suppression(TenantModel):
    """An email address that bounced permanently, or a number that replied STOP."""

    resource_name = "suppressions"

    channel = models.CharField(choices=Channel)
    address = models.CharField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["organization", "address"], name="suppression_unique")
        ]


class SavedReply(Record):
    resource_name = "saved-replies"

    title = models.CharField(_("title"), max_length=100)
    body = models.TextField(_("body"), max_length=MAX_BODY_LENGTH)


class CallOutcome(models.TextChoices):
    CONNECTED = "connected"
    VOICEMAIL = "voicemail"
    NO_ANSWER = "no_answer"
    WRONG_NUMBER = "wrong_number"


class Call(Record):
    resource_name = "calls"

    contact = models.ForeignKey(Contact, models.CASCADE, related_name="+")
    author = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    outcome = models.CharField(_("outcome"), choices=CallOutcome, default=CallOutcome.CONNECTED)
    duration_minutes = models.PositiveSmallIntegerField(_("duration"), null=True)
    notes = models.TextField(_("notes"), max_length=MAX_BODY_LENGTH, blank=True)

    class Meta:
        indexes = [models.Index(fields=["organization", "created_at", "id"], name="call_created")]


class MailboxSync(TenantModel):
    """The polling state of an email provider's IMAP account."""

    resource_name = "mailbox"

    provider = models.ForeignKey(Provider, models.CASCADE, related_name="+", db_index=False)
    # The IMAP host and user name, so that another account starts with a state of its own.
    account = models.TextField()
    connected_at = models.DateTimeField()
    # Set while mail from this instant up to `connected_at` is being read.
    backfill_from = models.DateTimeField(null=True)
    leased_until = models.DateTimeField(null=True)
    synced_at = models.DateTimeField(null=True)
    error = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["provider", "account"], name="mailbox_sync_unique")
        ]


class MailboxCursor(TenantModel):
    """How far one IMAP mailbox, such as INBOX, has been read."""

    sync = models.ForeignKey(MailboxSync, models.CASCADE, related_name="+")
    mailbox_name = models.TextField()
    is_backfill = models.BooleanField(default=False)
    uid_validity = models.BigIntegerField()
    last_uid = models.BigIntegerField(default=0)
    # The attempts to read the message after `last_uid`.
    attempt_count = models.PositiveSmallIntegerField(default=0)
