"""Overwrites the GPS position of a photo or video in place, so that all other bytes stay intact."""

from collections.abc import Iterator
from contextlib import contextmanager
from mmap import mmap
from shutil import copyfileobj
from tempfile import TemporaryFile
from typing import IO

import filetype

from onefold.files.content_types import HEADER_BYTES
from onefold.files.locations.photos import clear_photo_location
from onefold.files.locations.videos import clear_video_location, is_quicktime_family


@contextmanager
def open_without_location(source: IO[bytes]) -> Iterator[IO[bytes]]:
    """Yield a copy without a GPS position if `source` is an image or video, or else `source`."""
    header = source.read(HEADER_BYTES)
    source.seek(0)
    if not (header and (filetype.is_image(header) or is_quicktime_family(header))):
        yield source
        return
    with TemporaryFile() as copy:
        copyfileobj(source, copy)
        copy.flush()
        with mmap(copy.fileno(), 0) as content:
            # A motion photo embeds a video, and a video can embed EXIF and XMP.
            clear_photo_location(content)
            clear_video_location(content)
        copy.seek(0)
        yield copy
