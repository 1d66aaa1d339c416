"""Turns the bytes of an email into text that PostgreSQL can store."""

import re
from email.errors import HeaderParseError
from email.header import decode_header
from email.message import Message
from email.utils import getaddresses

# Mail programs use these labels for a superset of the character set, or for one Python lacks.
CODECS_BY_LABEL = {
    "big5": "cp950",
    "euc-kr": "cp949",
    "gb2312": "gb18030",
    "gbk": "gb18030",
    "iso-2022-jp": "iso2022_jp_ext",
    "iso-8859-1": "cp1252",
    "iso-8859-8-i": "iso8859_8",
    "ks_c_5601-1987": "cp949",
    "shift_jis": "cp932",
    "windows-874": "cp874",
    "x-sjis": "cp932",
}
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


def clean_text(text: str) -> str:
    return UNSTORABLE_CHARACTERS.sub("", text).replace("\r\n", "\n")


def decode_bytes(content: bytes, charset: str | None) -> str:
    """Decode as `charset`. Without a usable one, decode as UTF-8, or else as Windows-1252."""
    label = (charset or "us-ascii").lower()
    if label != "us-ascii":
        try:
            return clean_text(content.decode(CODECS_BY_LABEL.get(label, label), "replace"))
        except (LookupError, ValueError):
            pass
    try:
        return clean_text(content.decode())
    except UnicodeDecodeError:
        return clean_text(content.decode("cp1252", "replace"))


def decode_words(text: str) -> str:
    """Decode RFC 2047 encoded words, and unfold the result onto one line."""
    try:
        chunks = decode_header(text)
    except HeaderParseError:
        chunks = [(text, None)]
    decoded = "".join(
        chunk if isinstance(chunk, str) else decode_bytes(chunk, charset or "raw-unicode-escape")
        for chunk, charset in chunks
    )
    return " ".join(clean_text(decoded).split())


def read_raw_header(part: Message, name: str) -> str:
    """Return every `name` header of `part`, comma-separated, with encoded words left encoded."""
    values = [str(value) for key, value in part.raw_items() if key.lower() == name.lower()]
    content = ", ".join(values).encode("utf-8", "surrogateescape")
    return " ".join(decode_bytes(content, None).split())


def read_header(part: Message, name: str) -> str:
    return decode_words(read_raw_header(part, name))


def read_addresses(part: Message, name: str) -> list[tuple[str, str]]:
    """Return the display name and the lowercase address of each mailbox in header `name`."""
    return [
        (decode_words(display_name), address.lower())
        for display_name, address in getaddresses([read_raw_header(part, name)])
        if "@" in address and len(address) <= 254
    ]


def read_payload(part: Message) -> bytes:
    if part.is_multipart():
        return b"".join(child.as_bytes() for child in list_children(part))
    payload = part.get_payload(decode=True)
    return payload if isinstance(payload, bytes) else b""


def list_children(part: Message) -> list[Message]:
    payload = part.get_payload() if part.is_multipart() else []
    return [child for child in payload if isinstance(child, Message)]


def read_text(part: Message) -> str:
    return decode_bytes(read_payload(part), part.get_content_charset())
