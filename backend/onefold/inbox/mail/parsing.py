"""Parses an email's bytes. It uses the compat32 policy, which accepts malformed headers."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field, replace
from email import message_from_bytes
from email.message import Message
from email.parser import BytesHeaderParser
from hashlib import sha256
from mimetypes import guess_extension

from onefold.core.rich_text import convert_html_to_text, parse_html, sanitize_html
from onefold.inbox.mail.bounces import DeliveryReport, read_delivery_report
from onefold.inbox.mail.decoding import (
    decode_words,
    list_children,
    read_addresses,
    read_header,
    read_payload,
    read_text,
)
from onefold.inbox.mail.quoting import split_html, split_text

MAX_TEXT_LENGTH = 100_000
MAX_HTML_LENGTH = 500_000
# The sanitizer's time is quadratic in the depth. Deeper HTML is kept as text only.
MAX_HTML_DEPTH = 500
MAX_REFERENCE_COUNT = 30
MESSAGE_ID = re.compile(r"<[!-;=?-~]{1,250}>")
AUTOMATED_LOCAL_PART = re.compile(
    r"(^|[-_.+])(no[-_.]?reply|do[-_.]?not[-_.]?reply|mailer[-_]daemon|postmaster|bounces?"
    r"|notifications?|newsletters?|alerts?)([-_.+]|$)"
)


@dataclass(frozen=True)
class EmailAttachment:
    name: str
    content: bytes


@dataclass(frozen=True)
class ParsedEmail:
    message_id: str
    # The ids of earlier messages, oldest first.
    references: list[str]
    sender_name: str
    sender_address: str
    recipient_name: str
    recipient_address: str
    subject: str
    is_automated: bool
    body: str = ""
    quoted_body: str = ""
    html: str = ""
    attachments: list[EmailAttachment] = field(default_factory=list)
    delivery_report: DeliveryReport | None = None


def is_body_part(part: Message) -> bool:
    is_text = part.get_content_type() in ("text/plain", "text/html")
    return is_text and part.get_content_disposition() != "attachment" and not part.get_filename()


def iterate_leaf_parts(part: Message) -> Iterator[Message]:
    """Yield the parts that hold content. An attached email is one part."""
    if part.get_content_maintype() == "multipart" and part.is_multipart():
        for child in list_children(part):
            yield from iterate_leaf_parts(child)
    else:
        yield part


def read_attachment(part: Message) -> EmailAttachment:
    default_name = "attachment" + (guess_extension(part.get_content_type()) or "")
    return EmailAttachment(decode_words(part.get_filename("")) or default_name, read_payload(part))


def read_body(parts: list[Message], content_type: str) -> str:
    texts = [read_text(part) for part in parts if part.get_content_type() == content_type]
    return "\n".join(texts).strip()


def extract_text(html: str) -> tuple[str, str]:
    body, quoted_body = map(convert_html_to_text, split_html(html))
    return (body, quoted_body) if body and quoted_body else split_text(body or quoted_body)


def detect_automation(message: Message, sender_address: str) -> bool:
    return (
        not sender_address
        or AUTOMATED_LOCAL_PART.search(sender_address.partition("@")[0]) is not None
        or read_header(message, "Auto-Submitted").lower().split(";")[0] not in ("", "no")
        or read_header(message, "Precedence").lower() in ("bulk", "junk", "list", "auto_reply")
        or read_header(message, "Return-Path") == "<>"
        or any(name in message for name in ("List-Id", "List-Unsubscribe", "X-Autoreply"))
    )


def read_references(message: Message) -> list[str]:
    text = read_header(message, "References") + read_header(message, "In-Reply-To")
    references = list(dict.fromkeys(MESSAGE_ID.findall(text)))
    # The first id names the conversation, so the ids after it are dropped first.
    return references[:1] + references[1:][1 - MAX_REFERENCE_COUNT :]


def build_parsed_email(message: Message, content: bytes, **body_values: object) -> ParsedEmail:
    sender_name, sender_address = next(iter(read_addresses(message, "From")), ("", ""))
    recipient_name, recipient_address = next(iter(read_addresses(message, "To")), ("", ""))
    message_id = MESSAGE_ID.search(read_header(message, "Message-ID"))
    return ParsedEmail(
        message_id=message_id[0] if message_id else f"<{sha256(content).hexdigest()}@invalid>",
        references=read_references(message),
        sender_name=sender_name[:200],
        sender_address=sender_address,
        recipient_name=recipient_name[:200],
        recipient_address=recipient_address,
        subject=read_header(message, "Subject")[:1000],
        is_automated=detect_automation(message, sender_address),
        **body_values,  # type: ignore[arg-type]
    )


def parse_email(content: bytes) -> ParsedEmail:
    message = message_from_bytes(content)
    parts = list(iterate_leaf_parts(message))
    body_parts = [part for part in parts if is_body_part(part)]
    text = read_body(body_parts, "text/plain")[:MAX_TEXT_LENGTH]
    # Escaping "<![" prevents HTMLParser from raising on an unknown marked section.
    html = re.sub(r"<!\[[^<>]{0,100}\]>", "", read_body(body_parts, "text/html")[:MAX_HTML_LENGTH])
    html = html.replace("<![", "&lt;![")
    body, quoted_body = split_text(text) if text else extract_text(html)
    return build_parsed_email(
        message,
        content,
        body=body[:MAX_TEXT_LENGTH],
        quoted_body=quoted_body[:MAX_TEXT_LENGTH],
        html=sanitize_html(html) if parse_html(html).max_depth <= MAX_HTML_DEPTH else "",
        attachments=[read_attachment(part) for part in parts if not is_body_part(part)],
        delivery_report=read_delivery_report(message, text),
    )


def parse_headers(content: bytes, notice: str) -> ParsedEmail:
    """Read only the headers of an email, with `notice` as its body."""
    return build_parsed_email(BytesHeaderParser().parsebytes(content), content, body=notice)


def parse_unreadable_email(content: bytes, notice: str) -> ParsedEmail:
    """Keep the headers of an email that parse_email() failed on, and attach the original."""
    attachments = [EmailAttachment("message.eml", content)]
    return replace(parse_headers(content, notice), attachments=attachments)
