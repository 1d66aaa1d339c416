import re
from functools import partial
from typing import IO

from onefold.imports.tables.reader import ENCODINGS

BLOCK_SIZE = 64 * 1024
SAMPLE_BYTE_COUNT = 48
NON_ASCII_BYTE = re.compile(rb"[\x00\x80-\xff]")


def list_encoding_samples(file: IO[bytes]) -> list[dict[str, str]]:
    """Decode the text around the first non-ASCII byte in each encoding, for the user to compare."""
    file.seek(0)
    excerpt = b""
    for block in iter(partial(file.read, BLOCK_SIZE), b""):
        if match := NON_ASCII_BYTE.search(block):
            line_start = block.rfind(b"\n", 0, match.start()) + 1
            start = max(line_start, match.start() - SAMPLE_BYTE_COUNT // 2)
            excerpt = block[start : start + SAMPLE_BYTE_COUNT]
            break
    return [
        {
            "encoding": encoding,
            "text": re.sub(r'[\s\0,;"]+', " ", excerpt.decode(encoding, "replace")).strip(),
        }
        for encoding in ENCODINGS[1:]
    ]
