"""Restores an archive as a new organization. The archive is untrusted input."""

import zlib
from pathlib import Path
from typing import IO
from uuid import UUID
from zipfile import BadZipFile, ZipFile

import orjson
from django.core.exceptions import ValidationError
from django.core.files import File
from django.db import DatabaseError, connection, transaction
from django.utils import translation

from onefold.accounts.models import Member, MemberStatus, User
from onefold.accounts.sessions import get_or_create_user
from onefold.core.actors import Role
from onefold.core.models import Hosting, Organization, SubscriptionStatus
from onefold.core.relations import AnyModel, list_hooks
from onefold.core.tenancy import organization_scope
from onefold.exports import archive_format, rules
from onefold.exports.archive_format import InvalidArchive, get_data_path
from onefold.exports.row_restore import check_references, insert_rows, read_rows
from onefold.files.models import MAX_FILE_BYTES, StoredFile
from onefold.files.services import clean_file_name, write_content
from onefold.providers.storage import delete_object

MAX_MANIFEST_BYTES = 16 * 1024 * 1024
# What zipfile, Django's fields and PostgreSQL raise for malformed content.
CONTENT_ERRORS = (
    BadZipFile,
    DatabaseError,
    EOFError,
    KeyError,
    NotImplementedError,
    TypeError,
    ValidationError,
    ValueError,
    zlib.error,
)


def read_row_counts(archive: ZipFile) -> dict[AnyModel, int]:
    """Check the manifest, and return the number of rows that it states for each model."""
    if archive_format.MANIFEST_PATH not in archive.namelist():
        raise InvalidArchive(f"The file has no {archive_format.MANIFEST_PATH}.")
    with archive.open(archive_format.MANIFEST_PATH) as source:
        manifest = dict(orjson.loads(source.read(MAX_MANIFEST_BYTES)))
    if manifest.get("format") != archive_format.FORMAT_NAME:
        raise InvalidArchive("The file is not a Onefold export.")
    if manifest["version"] > archive_format.FORMAT_VERSION:
        raise InvalidArchive(f"Upgrade Onefold to read format version {manifest['version']}.")
    models = {model._meta.label_lower: model for model in rules.list_exported_models()}
    row_counts = dict(manifest["rowCounts"])
    if unknown_labels := sorted(row_counts.keys() - models.keys()):
        raise InvalidArchive(f"Upgrade Onefold: this release cannot restore {unknown_labels[0]}.")
    return {models[label]: count for label, count in row_counts.items()}


def restore_organization_row(archive: ZipFile, hosting: str) -> Organization:
    values = next(read_rows(archive, Organization), {})
    if Organization.objects.filter(id=values["id"]).exists():
        raise InvalidArchive(f"Organization {values['id']} already exists on this server.")
    organization = Organization(
        **values,
        hosting=hosting,
        # The original may still be running, and an inactive organization sends nothing.
        subscription_status=SubscriptionStatus.INACTIVE,
        awaits_activation=True,
    )
    # The logo's row follows later.
    organization.full_clean(exclude=["logo"])
    organization.save(force_insert=True)
    return organization


def restore_users(archive: ZipFile) -> dict[UUID, UUID]:
    """Map each archived user id to this server's. An existing user is never changed."""
    user_ids = {}
    for values in read_rows(archive, User):
        user = User(**{**values, "email": values["email"].lower()})
        user.clean_fields(exclude=["password", "last_organization", "google_subject", "language"])
        if User.objects.filter(email=user.email).exists() or User.objects.filter(id=user.id):
            with translation.override(user.language):
                user = get_or_create_user(user.email, user.display_name)
        else:
            user.save(force_insert=True)
        user_ids[values["id"]] = user.id
    return user_ids


def restore_rows(archive: ZipFile, row_counts: dict[AnyModel, int]) -> None:
    user_ids = restore_users(archive)
    tenant_models = [model for model in row_counts if model not in {Organization, User}]
    for model in tenant_models:
        if insert_rows(model, read_rows(archive, model), user_ids) != row_counts[model]:
            raise InvalidArchive(f"{get_data_path(model)} differs from the manifest's row count.")
    for model in tenant_models:
        check_references(model, row_counts[model])
    if not Member.objects.filter(role=Role.OWNER).exclude(status=MemberStatus.REMOVED).exists():
        raise InvalidArchive("The archive has no owner.")


def restore_files(archive: ZipFile, written_keys: list[str]) -> None:
    """Store each file under a new key, so that no path in the archive reaches the disk."""
    entries = {
        entry.filename.split("/")[1]: entry
        for entry in archive.infolist()
        if entry.filename.startswith("files/") and not entry.is_dir()
    }
    for stored_file in StoredFile.objects.iterator():
        stored_file.name = clean_file_name(stored_file.name)
        # This key names no object, so a file that the archive lacks downloads as 404.
        stored_file.key = f"{stored_file.organization_id}/missing"
        if entry := entries.get(str(stored_file.id)):
            if entry.file_size != stored_file.size_bytes or entry.file_size > MAX_FILE_BYTES:
                raise InvalidArchive(f"{entry.filename} has an unexpected size.")
            with File(archive.open(entry)) as content:
                content.size = entry.file_size
                try:
                    write_content(stored_file, content)
                finally:
                    written_keys.append(stored_file.key)
        stored_file.save()


@transaction.atomic
def restore_contents(archive: ZipFile, hosting: str, written_keys: list[str]) -> Organization:
    row_counts = read_row_counts(archive)
    organization = restore_organization_row(archive, hosting)
    with organization_scope(organization.id):
        restore_rows(archive, row_counts)
        if organization.logo_id and not StoredFile.objects.filter(id=organization.logo_id):
            raise InvalidArchive("The organization's logo_id refers to a row outside the archive.")
        connection.check_constraints()
        restore_files(archive, written_keys)
        for finish_restore in list_hooks("export_rules", "finish_restore"):
            finish_restore()
    return organization


def restore_archive(source: Path | IO[bytes], hosting: str = Hosting.SELF) -> Organization:
    """Restore everything in `source`, or raise InvalidArchive and leave nothing behind."""
    written_keys: list[str] = []
    try:
        with ZipFile(source) as archive:
            return restore_contents(archive, hosting, written_keys)
    except BaseException as error:
        for key in written_keys:
            delete_object(None, key)
        if isinstance(error, CONTENT_ERRORS):
            raise InvalidArchive(f"{type(error).__name__}: {error}") from error
        raise
