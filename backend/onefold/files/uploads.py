"""The rules for a file that a user uploads, through the API or the portal's web pages."""

from datetime import timedelta
from typing import Any

from django.core.files.uploadedfile import UploadedFile
from django.utils.translation import gettext as _

from onefold.core.actors import STAFF_ROLES, Actor
from onefold.core.errors import RequestTooLarge
from onefold.core.rate_limits import enforce_rate_limit
from onefold.files.models import MAX_FILE_BYTES, StoredFile
from onefold.files.services import store_file

GUEST_UPLOADS_PER_HOUR = 30


def limit_guest_uploads(actor: Actor) -> None:
    if actor.role not in STAFF_ROLES:
        key = f"guest-upload:{actor.user_id}"
        enforce_rate_limit(key, GUEST_UPLOADS_PER_HOUR, timedelta(hours=1))


def check_upload_size(size_bytes: int) -> None:
    if size_bytes > MAX_FILE_BYTES:
        raise RequestTooLarge(_("Choose a file smaller than 200 MB."))


def store_upload(actor: Actor, name: str, upload: "UploadedFile[Any]") -> StoredFile:
    return store_file(actor, name, upload, upload.content_type or "")
