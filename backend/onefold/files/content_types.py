"""The content type that a file is stored and served with."""

import mimetypes
import re

import filetype

UNKNOWN_CONTENT_TYPE = "application/octet-stream"
CONTENT_TYPE_PATTERN = re.compile(r"[a-z0-9.+-]{1,60}/[a-z0-9.+-]{1,120}")
# Types that a browser displays without running script. Every other type is a download.
INLINE_TYPE_PATTERN = re.compile(
    r"image/(avif|gif|heic|jpeg|png|webp)|(audio|video)/[a-z0-9.-]+|application/pdf|text/plain"
)
MEDIA_PREFIXES = ("audio/", "video/")
# filetype recurses once per 8-byte Zstandard frame, so 8192 bytes can exceed the recursion limit.
HEADER_BYTES = 2048


def is_inline_type(content_type: str) -> bool:
    return bool(INLINE_TYPE_PATTERN.fullmatch(content_type))


def get_claimed_type(name: str, declared_type: str) -> str:
    declared_type = declared_type.partition(";")[0].strip().lower()
    if declared_type != UNKNOWN_CONTENT_TYPE and CONTENT_TYPE_PATTERN.fullmatch(declared_type):
        return declared_type
    return mimetypes.guess_type(name)[0] or UNKNOWN_CONTENT_TYPE


def choose_content_type(name: str, declared_type: str, header: bytes) -> str:
    """Return the claimed type, unless it is inline and the content's `header` contradicts it."""
    claimed_type = get_claimed_type(name, declared_type)
    if not is_inline_type(claimed_type):
        return claimed_type
    detected_type: str = filetype.guess_mime(header) or ""
    # Text has no signature, and can start with a short one, such as "BM".
    if claimed_type == "text/plain" and not (detected_type and b"\0" in header):
        return claimed_type
    # A container such as MP4 holds audio or video under one signature.
    if claimed_type.startswith(MEDIA_PREFIXES) and detected_type.startswith(MEDIA_PREFIXES):
        return claimed_type
    return detected_type or UNKNOWN_CONTENT_TYPE
