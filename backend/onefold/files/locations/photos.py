"""Clears the position in EXIF and XMP metadata.

Pillow writes metadata only by encoding the image again. Every image format embeds EXIF as a TIFF
structure, so a search for that structure also covers HEIC, raw files and embedded previews.
"""

import re
import struct
import zlib
from contextlib import suppress
from mmap import mmap

from onefold.files.locations.buffers import (
    MAX_ENTRY_COUNT,
    MAX_VALUE_BYTES,
    find_matches,
    zero_bytes,
)

# Two literals are searched for faster than one alternation.
TIFF_HEADER_PATTERNS = (re.compile(rb"II\*\0"), re.compile(rb"MM\0\*"))
XMP_POSITION_PATTERN = re.compile(
    rb":G(?i:PS(?:Dest)?(?:Latitude|Longt?itude|Altitude))(?:=[\"']|>)([-+0-9.,/NSEW ]{1,64})"
)
PNG_METADATA_CHUNK_PATTERN = re.compile(rb"eXIf(?=II|MM|Exif)|iTXtXML:com\.adobe\.xmp")
GPS_DIRECTORY_TAG = 0x8825
ENTRY_BYTES = 12
# The size of one value, by TIFF field type. Every other type takes one byte.
VALUE_BYTES_BY_TYPE = {3: 2, 4: 4, 5: 8, 8: 2, 9: 4, 10: 8, 11: 4, 12: 8}


def read_directory(content: mmap, offset: int, byte_order: str) -> list[tuple[int, ...]]:
    """Return the (tag, type, value count, value or its offset) entries of a TIFF directory."""
    (entry_count,) = struct.unpack_from(f"{byte_order}H", content, offset)
    entries = content[offset + 2 : offset + 2 + min(entry_count, MAX_ENTRY_COUNT) * ENTRY_BYTES]
    return list(struct.iter_unpack(f"{byte_order}HHII", entries))


def clear_gps_directory(content: mmap, tiff_offset: int) -> bool:
    """Empty the GPS directory of the TIFF structure at `tiff_offset`. Return whether it had one."""
    byte_order = "<" if content[tiff_offset] == ord("I") else ">"
    (root_offset,) = struct.unpack_from(f"{byte_order}I", content, tiff_offset + 4)
    root_entries = read_directory(content, tiff_offset + root_offset, byte_order)
    values_by_tag = {tag: value for tag, _type, count, value in root_entries if count == 1}
    if not values_by_tag.get(GPS_DIRECTORY_TAG):
        return False
    gps_offset = tiff_offset + values_by_tag[GPS_DIRECTORY_TAG]
    gps_entries = read_directory(content, gps_offset, byte_order)
    for _tag, field_type, count, value_offset in gps_entries:
        length = count * VALUE_BYTES_BY_TYPE.get(field_type, 1)
        # A value of up to four bytes is inside its entry.
        if 4 < length <= MAX_VALUE_BYTES:
            zero_bytes(content, tiff_offset + value_offset, length)
    zero_bytes(content, gps_offset, 2 + len(gps_entries) * ENTRY_BYTES)
    return True


def update_png_checksums(content: mmap) -> None:
    for match in find_matches(PNG_METADATA_CHUNK_PATTERN, content):
        type_offset = match.start()
        end = type_offset + 4 + int.from_bytes(content[type_offset - 4 : type_offset])
        if end + 4 <= len(content):
            content[end : end + 4] = zlib.crc32(content[type_offset:end]).to_bytes(4)


def clear_photo_location(content: mmap) -> None:
    is_changed = False
    for pattern in TIFF_HEADER_PATTERNS:
        for match in find_matches(pattern, content):
            # Pixel data can resemble a header, whose offsets then lead outside the file.
            with suppress(struct.error):
                is_changed |= clear_gps_directory(content, match.start())
    for match in find_matches(XMP_POSITION_PATTERN, content):
        content[match.start(1) : match.end(1)] = b" " * len(match[1])
        is_changed = True
    if is_changed and content[:4] == b"\x89PNG":
        update_png_checksums(content)
