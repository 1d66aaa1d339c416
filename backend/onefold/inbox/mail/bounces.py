"""Reads delivery failure reports: RFC 3464, or else the X-Failed-Recipients header."""

import re
from dataclasses import dataclass
from email.message import Message

from onefold.inbox.mail.decoding import (
    list_children,
    read_addresses,
    read_header,
    read_text,
)

STATUS_CODE = re.compile(r"(?<![\d.])[45]\.\d{1,3}\.\d{1,3}(?![\d.]*\d)")
REPLY_CODE = re.compile(r"\b([45])[0-5]\d[ -]")
QUOTED_MESSAGE_ID = re.compile(r"^Message-ID:\s*(<[^<>\s]+>)", re.IGNORECASE | re.MULTILINE)
# A full mailbox, an oversized message and a policy rejection say nothing about the address.
MESSAGE_STATUS_PREFIXES = ("5.2.2", "5.2.3", "5.3.4", "5.6.", "5.7.")


@dataclass(frozen=True)
class RecipientFailure:
    address: str
    status: str
    detail: str


@dataclass(frozen=True)
class DeliveryReport:
    original_message_id: str
    # Empty for a report of a delay or of a success.
    failures: list[RecipientFailure]


def find_status(text: str) -> str:
    """Return the RFC 3463 status that an SMTP reply in `text` states or implies."""
    if status := STATUS_CODE.search(text):
        return status[0]
    reply_code = REPLY_CODE.search(text)
    return f"{reply_code[1]}.0.0" if reply_code else ""


def is_address_invalid(status: str) -> bool:
    return status.startswith("5.") and not status.startswith(MESSAGE_STATUS_PREFIXES)


def read_field_value(block: Message, name: str) -> str:
    """Return a field such as "rfc822; ana@example.com" without its type."""
    return read_header(block, name).split(";", 1)[-1].strip()


def read_failures(status_part: Message) -> list[RecipientFailure]:
    return [
        RecipientFailure(
            address=(
                read_field_value(block, "Original-Recipient")
                or read_field_value(block, "Final-Recipient")
            )
            .strip("<>")
            .lower(),
            status=find_status(read_header(block, "Status")),
            detail=read_field_value(block, "Diagnostic-Code"),
        )
        for block in list_children(status_part)
        if read_header(block, "Action").lower().startswith("failed")
    ]


def find_original_message_id(report: Message) -> str:
    for part in list(report.walk())[1:] or [report]:
        if part is not report and (message_id := read_header(part, "Message-ID")):
            return message_id
        if part.get_content_maintype() == "text" and (
            match := QUOTED_MESSAGE_ID.search(read_text(part))
        ):
            return match[1]
    return read_header(report, "In-Reply-To")


def read_delivery_report(message: Message, text: str) -> DeliveryReport | None:
    """Return the report that `message` is, or None. `text` is its plain text body."""
    for part in list_children(message):
        if part.get_content_type() == "message/delivery-status":
            return DeliveryReport(find_original_message_id(message), read_failures(part))
    if recipients := read_addresses(message, "X-Failed-Recipients"):
        status = find_status(text)
        failures = [RecipientFailure(address, status, status) for _name, address in recipients]
        return DeliveryReport(find_original_message_id(message), failures)
    return None
