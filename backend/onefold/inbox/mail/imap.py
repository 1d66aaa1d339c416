"""The IMAP commands that polling needs. None of them changes a message's flags."""

import re
from dataclasses import dataclass
from datetime import datetime, timedelta
from email.utils import parsedate_to_datetime

from django.utils import timezone
from imap_tools.query import AND

from onefold.providers.email import Mailbox

SENT_MAILBOX_NAMES = {"sent", "sent items", "sent mail", "sent messages", "enviados"}
ITEM_PATTERNS = [
    re.compile(rb"\bUID (\d+)"),
    re.compile(rb"RFC822\.SIZE (\d+)"),
    re.compile(rb'INTERNALDATE "([^"]+)"'),
]


@dataclass(frozen=True)
class MailboxItem:
    uid: int
    size_bytes: int
    received_at: datetime


def find_sent_mailbox(mailbox: Mailbox) -> str | None:
    """Return the mailbox with RFC 6154's \\Sent attribute, or else one with a usual name."""
    entries = mailbox.folder.list()
    flagged = (each.name for each in entries if "\\Sent" in each.flags)
    named = (
        each.name
        for each in entries
        if re.split("[./]", each.name)[-1].lower() in SENT_MAILBOX_NAMES
    )
    return next(flagged, None) or next(named, None)


def select_mailbox(mailbox: Mailbox, name: str) -> int:
    """Select mailbox `name` for reading, and return its UIDVALIDITY."""
    mailbox.folder.set(name, readonly=True)
    _code, values = mailbox.client.response("UIDVALIDITY")
    return int(values[-1] or 0)


def search_uids(mailbox: Mailbox, last_uid: int, since: datetime) -> list[int]:
    # SINCE compares dates in the server's time zone, and "n:*" always includes the last message.
    criteria = f"UID {last_uid + 1}:* {AND(date_gte=(since - timedelta(days=1)).date())}"
    return sorted(uid for uid in map(int, mailbox.uids(criteria)) if uid > last_uid)


def parse_internal_date(text: bytes) -> datetime:
    """Return the end of the second that `text` names, so an answer sorts after its question."""
    try:
        received_at = parsedate_to_datetime(text.decode()) + timedelta(microseconds=999_999)
        return min(received_at, timezone.now())
    except (TypeError, ValueError):
        return timezone.now()


def fetch_items(mailbox: Mailbox, uids: list[int]) -> list[MailboxItem]:
    uid_set = ",".join(map(str, uids))
    _status, lines = mailbox.client.uid("FETCH", uid_set, "(UID RFC822.SIZE INTERNALDATE)")
    items = []
    for line in lines:
        uid, size, date = (pattern.search(line or b"") for pattern in ITEM_PATTERNS)
        if uid and size and date:
            items.append(MailboxItem(int(uid[1]), int(size[1]), parse_internal_date(date[1])))
    return sorted(items, key=lambda item: item.uid)


def fetch_content(mailbox: Mailbox, uid: int, section: str = "") -> bytes | None:
    """Return a message or its `section`, such as HEADER, or None if the server gives nothing."""
    _status, parts = mailbox.client.uid("FETCH", str(uid), f"(BODY.PEEK[{section}])")
    return next((bytes(part[1]) for part in parts if isinstance(part, tuple)), None)
