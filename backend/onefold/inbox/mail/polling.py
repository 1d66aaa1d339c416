"""Reads new mail from an organization's INBOX and Sent mailboxes, and then any backfill."""

import logging
from dataclasses import dataclass, replace
from datetime import datetime, timedelta

from celery import shared_task
from django.db import OperationalError, transaction
from django.db.models import Q
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from onefold.core.actors import Actor
from onefold.core.jobs import enqueue_on_commit
from onefold.core.realtime import publish_change
from onefold.core.tenancy import organization_scope
from onefold.inbox.mail import imap
from onefold.inbox.mail.parsing import (
    ParsedEmail,
    parse_email,
    parse_headers,
    parse_unreadable_email,
)
from onefold.inbox.mail.storing import Arrival, store_email
from onefold.inbox.models import MailboxCursor, MailboxSync
from onefold.providers.email import Mailbox, open_mailbox
from onefold.providers.errors import ProviderError
from onefold.providers.models import Provider, ProviderKind, ProviderStatus
from onefold.providers.services import find_provider

logger = logging.getLogger(__name__)

LEASE_DURATION = timedelta(minutes=5)
# Repeated failed sign-ins make a mail server lock the account.
REFUSAL_PAUSE = timedelta(minutes=10)
# The messages that one run reads from one mailbox before it lets other tasks run.
BATCH_SIZE = 50
MAX_EMAIL_BYTES = 40 * 1024 * 1024
# After this many interrupted attempts a message's headers are read, and then it is skipped.
MAX_ATTEMPT_COUNT = 3


def read_email(mailbox: Mailbox, item: imap.MailboxItem, attempt_count: int) -> ParsedEmail | None:
    notice = _("This email could not be shown here. Open it in your mail app.")
    is_readable = item.size_bytes <= MAX_EMAIL_BYTES and attempt_count <= MAX_ATTEMPT_COUNT
    if not (is_readable and (content := imap.fetch_content(mailbox, item.uid))):
        headers = imap.fetch_content(mailbox, item.uid, "HEADER")
        return parse_headers(headers, notice) if headers else None
    try:
        return parse_email(content)
    except Exception:
        logger.exception("Parsing the email with UID %d failed.", item.uid)
        return parse_unreadable_email(content, notice)


@dataclass(frozen=True)
class MailboxReader:
    """Reads one mailbox, from the connection on or, for a backfill, up to it."""

    mailbox: Mailbox
    sync: MailboxSync
    name: str
    backfill_from: datetime | None = None

    def load_cursor(self) -> MailboxCursor:
        uid_validity = imap.select_mailbox(self.mailbox, self.name)
        key = {
            "sync": self.sync,
            "mailbox_name": self.name,
            "is_backfill": bool(self.backfill_from),
        }
        if cursor := MailboxCursor.objects.filter(uid_validity=uid_validity, **key).first():
            return cursor
        MailboxCursor.objects.filter(**key).delete()
        return MailboxCursor.objects.create(uid_validity=uid_validity, **key)

    def is_in_range(self, item: imap.MailboxItem) -> bool:
        if self.backfill_from:
            return self.backfill_from <= item.received_at < self.sync.connected_at
        return item.received_at >= self.sync.connected_at

    def import_item(self, item: imap.MailboxItem, attempt_count: int) -> None:
        email = read_email(self.mailbox, item, attempt_count)
        if email is None:
            return
        provider, is_backfill = self.sync.provider, bool(self.backfill_from)
        actor = Actor(provider.organization, source="import" if is_backfill else "email")
        arrival = Arrival(
            item.received_at, provider.from_address, self.name != "INBOX", is_backfill
        )
        try:
            store_email(actor, email, arrival)
        except (ProviderError, OperationalError, OSError):
            raise
        except Exception:
            logger.exception("Storing the email with UID %d failed.", item.uid)

    def read_batch(self) -> bool:
        """Import the next messages, and return whether more remain."""
        cursor = self.load_cursor()
        stored_cursor = MailboxCursor.objects.filter(id=cursor.id)
        since = self.backfill_from or self.sync.connected_at
        uids = imap.search_uids(self.mailbox, cursor.last_uid, since)
        if not uids:
            return False
        attempt_count = cursor.attempt_count + 1
        for item in filter(self.is_in_range, imap.fetch_items(self.mailbox, uids[:BATCH_SIZE])):
            stored_cursor.update(last_uid=item.uid - 1, attempt_count=attempt_count)
            try:
                if attempt_count <= 2 * MAX_ATTEMPT_COUNT:
                    self.import_item(item, attempt_count)
            except ProviderError:
                # File storage is down, which is no fault of this message.
                stored_cursor.update(attempt_count=0)
                raise
            attempt_count = 1
        stored_cursor.update(last_uid=uids[:BATCH_SIZE][-1], attempt_count=0)
        return len(uids) > BATCH_SIZE


def read_account(sync: MailboxSync) -> bool:
    """Read one batch of each mailbox, and return whether more remain."""
    with open_mailbox(sync.provider) as mailbox:
        names = filter(None, ["INBOX", imap.find_sent_mailbox(mailbox)])
        readers = [MailboxReader(mailbox, sync, name) for name in names]
        has_more = [reader.read_batch() for reader in readers]
        if sync.backfill_from:
            backfills = [replace(reader, backfill_from=sync.backfill_from) for reader in readers]
            has_more += [reader.read_batch() for reader in backfills]
    if sync.backfill_from and not any(has_more):
        finished = MailboxSync.objects.filter(id=sync.id, backfill_from=sync.backfill_from)
        finished.update(backfill_from=None)
    return any(has_more)


def find_sync() -> MailboxSync | None:
    """Return the state of the provider's IMAP account, which starts when the provider was saved."""
    provider = find_provider(ProviderKind.EMAIL)
    if provider is None or not provider.imap_host:
        return None
    sync, _is_new = MailboxSync.objects.get_or_create(
        provider=provider,
        account=f"{provider.username}@{provider.imap_host}",
        defaults={"connected_at": provider.updated_at},
    )
    sync.provider = provider
    return sync


def is_recently_refused(provider: Provider) -> bool:
    is_recent = provider.checked_at and provider.checked_at > timezone.now() - REFUSAL_PAUSE
    return provider.status == ProviderStatus.REFUSED and bool(is_recent)


@shared_task
def poll_mailbox(organization_id: str) -> None:
    with organization_scope(organization_id):
        sync, now = find_sync(), timezone.now()
        if sync is None or is_recently_refused(sync.provider):
            return
        stored = MailboxSync.objects.filter(id=sync.id)
        is_free = Q(leased_until=None) | Q(leased_until__lt=now)
        if not stored.filter(is_free).update(leased_until=now + LEASE_DURATION):
            return
        has_more, error_text = False, ""
        with translation.override(sync.provider.organization.locale):
            try:
                has_more = read_account(sync)
                stored.update(synced_at=timezone.now())
            except ProviderError as error:
                error_text = str(error)
            finally:
                stored.update(leased_until=None, error=error_text)
        if sync.backfill_from or error_text != sync.error or sync.synced_at is None:
            publish_change(MailboxSync.resource_name)
        if has_more:
            enqueue_on_commit(poll_mailbox, organization_id)


@transaction.atomic(savepoint=False)
def start_backfill(sync: MailboxSync, day_count: int) -> None:
    sync.backfill_from = timezone.now() - timedelta(days=day_count)
    sync.save(update_fields=["backfill_from"])
    MailboxCursor.objects.filter(sync=sync, is_backfill=True).delete()
    enqueue_on_commit(poll_mailbox, str(sync.organization_id))
