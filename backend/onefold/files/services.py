import re
import unicodedata
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import PurePosixPath
from tempfile import TemporaryFile
from typing import IO
from uuid import UUID, uuid4

from django.core.files.base import ContentFile, File
from django.db.models import QuerySet

from onefold.core.actors import ADMIN_ROLES, Actor
from onefold.files.content_types import HEADER_BYTES, choose_content_type
from onefold.files.locations import open_without_location
from onefold.files.models import MAX_NAME_LENGTH, StoredFile
from onefold.files.rollbacks import track_write
from onefold.providers.models import Bucket
from onefold.providers.storage import read_object, save_object

# Control characters, and the direction overrides that spoof an extension.
HIDDEN_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")


def clean_file_name(name: str) -> str:
    name = HIDDEN_CHARACTER_PATTERN.sub("", unicodedata.normalize("NFC", name))
    path = PurePosixPath(name.replace("\\", "/").rpartition("/")[2].strip(" .") or "file")
    extension = path.suffix[:20]
    return path.stem[: MAX_NAME_LENGTH - len(extension)] + extension


def get_current_bucket(organization_id: UUID) -> Bucket | None:
    return Bucket.objects.filter(organization_id=organization_id, providers__isnull=False).first()


def write_content(stored_file: StoredFile, content: bytes | IO[bytes]) -> None:
    """Write `content` to the organization's storage. The caller then saves `stored_file`."""
    if isinstance(content, bytes):
        content = ContentFile(content)
    source = content if isinstance(content, File) else File(content)
    stored_file.size_bytes = source.size
    stored_file.key = f"{stored_file.organization_id}/{uuid4().hex}"
    stored_file.bucket = get_current_bucket(stored_file.organization_id)
    track_write(stored_file)
    save_object(stored_file.bucket, stored_file.key, source)


def store_file(
    actor: Actor, name: str, content: bytes | IO[bytes], content_type: str = ""
) -> StoredFile:
    """Store bytes or a seekable binary file, without its GPS position.

    Any stored file can later be shared or sent. Raises ProviderError if the bucket fails.
    """
    name = clean_file_name(name)
    source = ContentFile(content) if isinstance(content, bytes) else content
    source.seek(0)
    content_type = choose_content_type(name, content_type, source.read(HEADER_BYTES))
    source.seek(0)
    stored_file = StoredFile(name=name, content_type=content_type, uploader_id=actor.user_id)
    with open_without_location(source) as cleared_source:
        write_content(stored_file, cleared_source)
    stored_file.save()
    return stored_file


def iterate_content(stored_file: StoredFile) -> Iterator[bytes]:
    """Return the content in chunks. Raises FileNotFoundError or ProviderError."""
    return read_object(stored_file.bucket, stored_file.key, 0, stored_file.size_bytes)


def read_content(stored_file: StoredFile) -> bytes:
    return b"".join(iterate_content(stored_file))


@contextmanager
def open_file(stored_file: StoredFile) -> Iterator[IO[bytes]]:
    """Yield a seekable temporary copy of the content."""
    with TemporaryFile() as copy:
        copy.writelines(iterate_content(stored_file))
        copy.seek(0)
        yield copy


def list_accessible_files(actor: Actor) -> QuerySet[StoredFile]:
    """The default rule. A module that links a file grants further access by issuing its URL."""
    if actor.role in ADMIN_ROLES:
        # An export archive can hold its recipient's direct messages.
        return StoredFile.objects.filter(is_export=False)
    return StoredFile.objects.filter(uploader_id=actor.user_id, uploader__isnull=False)
