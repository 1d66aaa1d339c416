"""Clears the position in MP4, QuickTime and 3GP metadata.

No box changes its size, so every sample offset stays valid. mutagen edits neither user data nor
Apple's keys, and a remux with FFmpeg drops whatever it cannot read. The metadata boxes are found by
a search and not from the root, which also covers a damaged file and a video inside a photo.
"""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from mmap import mmap

from onefold.files.locations.buffers import (
    MAX_ENTRY_COUNT,
    MAX_MATCH_COUNT,
    MAX_VALUE_BYTES,
    find_matches,
    zero_bytes,
)

FIRST_BOX_TYPES = (b"ftyp", b"moov", b"mdat", b"wide")
USER_DATA_PATTERN = re.compile(rb"udta(?=\0)")
# In MP4, but not in QuickTime, a version and flags precede the first child.
METADATA_PATTERN = re.compile(rb"meta(?:\0{4})?(?=\0{3}.hdlr)", re.DOTALL)
LOCATION_BOX_TYPES = (b"\xa9xyz", b"loci")
LOCATION_KEY_PREFIXES = (b"com.apple.quicktime.location.", b"location")
BOX_HEADER_BYTES = 8
# The fields at the start of a `keys` box (version and count) and a `data` box (type and locale).
LEADING_FIELD_BYTES = 8


@dataclass(frozen=True)
class Box:
    type: bytes
    # The offsets of the content, without the header.
    start: int
    end: int


def is_quicktime_family(header: bytes) -> bool:
    return header[4:BOX_HEADER_BYTES] in FIRST_BOX_TYPES


def iterate_boxes(content: mmap, start: int, end: int) -> Iterator[Box]:
    """Yield the consecutive boxes from `start`. One that extends past `end` is truncated."""
    for _index in range(MAX_ENTRY_COUNT):
        size, content_start = int.from_bytes(content[start : start + 4]), start + BOX_HEADER_BYTES
        if size < BOX_HEADER_BYTES or content_start > end:
            return
        yield Box(content[start + 4 : content_start], content_start, min(start + size, end))
        start += size


def list_children(content: mmap, match: re.Match[bytes]) -> list[Box]:
    """List the children of the box whose type is at the start of `match`."""
    offset = match.start() - 4
    end = min(offset + int.from_bytes(content[offset : match.start()]), len(content))
    return list(iterate_boxes(content, match.end(), end))


def zero_value(content: mmap, start: int, end: int) -> None:
    zero_bytes(content, start, min(end - start, MAX_VALUE_BYTES))


def clear_user_data(content: mmap, children: list[Box]) -> None:
    for box in children:
        if box.type in LOCATION_BOX_TYPES:
            content[box.start - 4 : box.start] = b"free"
            zero_value(content, box.start, box.end)


def list_location_item_types(content: mmap, keys: Box) -> list[bytes]:
    """An item's type is the 1-based index of its key."""
    entries = iterate_boxes(content, keys.start + LEADING_FIELD_BYTES, keys.end)
    return [
        index.to_bytes(4)
        for index, key in enumerate(entries, 1)
        if content[key.start : min(key.end, key.start + MAX_VALUE_BYTES)].startswith(
            LOCATION_KEY_PREFIXES
        )
    ]


def clear_item_list(content: mmap, children: list[Box]) -> None:
    """Zero the values of the location items. An item list may not contain a `free` box."""
    boxes_by_type = {box.type: box for box in children}
    if (item_list := boxes_by_type.get(b"ilst")) is None:
        return
    keys = boxes_by_type.get(b"keys")
    item_types = {*LOCATION_BOX_TYPES, *(list_location_item_types(content, keys) if keys else ())}
    items = iterate_boxes(content, item_list.start, item_list.end)
    for item in islice((item for item in items if item.type in item_types), MAX_MATCH_COUNT):
        for value in iterate_boxes(content, item.start, item.end):
            if value.type == b"data":
                zero_value(content, value.start + LEADING_FIELD_BYTES, value.end)


def clear_video_location(content: mmap) -> None:
    for match in find_matches(USER_DATA_PATTERN, content):
        clear_user_data(content, list_children(content, match))
    for match in find_matches(METADATA_PATTERN, content):
        clear_item_list(content, list_children(content, match))
