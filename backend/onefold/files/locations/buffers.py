"""Searches and overwrites, with bounds on the work and the damage that a malformed file causes."""

import re
from itertools import islice
from mmap import mmap

MAX_MATCH_COUNT = 32
MAX_ENTRY_COUNT = 256
MAX_VALUE_BYTES = 1024


def find_matches(pattern: re.Pattern[bytes], content: mmap) -> list[re.Match[bytes]]:
    return list(islice(pattern.finditer(content), MAX_MATCH_COUNT))


def zero_bytes(content: mmap, offset: int, length: int) -> None:
    end = min(offset + length, len(content))
    content[offset:end] = bytes(max(0, end - offset))
