"""Runs a started import in batches. Each batch commits with the import's counts."""

from datetime import timedelta
from itertools import islice
from uuid import UUID

from django.db import transaction
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from onefold.core.realtime import publish_change
from onefold.files.cleanup import release_files
from onefold.files.services import open_file
from onefold.imports.contacts.batches import ContactImporter, ParsedRow
from onefold.imports.contacts.columns import is_known_column
from onefold.imports.models import ContactImport, ImportStatus
from onefold.imports.tables.reader import open_table

BATCH_SIZE = 1000
LEASE_DURATION = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 5


def end_import(contact_import: ContactImport, failure_message: str = "") -> None:
    """End an import that the caller loaded with select_for_update(), and release its upload."""
    if contact_import.file_id:
        release_files([contact_import.file_id])
    contact_import.status = ImportStatus.FAILED if failure_message else ImportStatus.READY
    contact_import.failure_message = failure_message
    contact_import.file = contact_import.due_at = None
    contact_import.encoding_samples, contact_import.preview = [], []
    contact_import.columns = [{**column, "samples": []} for column in contact_import.columns]
    contact_import.save()
    publish_change(contact_import.resource_name, contact_import.id)


@transaction.atomic
def claim_import(import_id: UUID | str) -> ContactImport | None:
    due = ContactImport.objects.filter(id=import_id, due_at__lte=timezone.now())
    contact_import = due.select_for_update(skip_locked=True).first()
    if contact_import is None:
        return None
    if contact_import.attempt_count >= MAX_ATTEMPT_COUNT:
        with translation.override(contact_import.language):
            message = _("The import could not finish. Import the file again to add the rest.")
        end_import(contact_import, message)
        return None
    contact_import.status = ImportStatus.RUNNING
    contact_import.attempt_count += 1
    contact_import.due_at = timezone.now() + LEASE_DURATION
    contact_import.save()
    return contact_import


@transaction.atomic
def commit_batch(importer: ContactImporter, rows: list[ParsedRow]) -> bool:
    """Write `rows`, or end the import when there are none. Return whether to continue."""
    contact_import = importer.contact_import
    # due_at identifies the lease: a cancellation or another worker's claim replaces it.
    leased = ContactImport.objects.filter(id=contact_import.id, due_at=contact_import.due_at)
    if not leased.select_for_update().exists():
        return False
    if not rows:
        end_import(contact_import)
        return False
    importer.write_batch(rows)
    contact_import.attempt_count = 0
    contact_import.due_at = timezone.now() + LEASE_DURATION
    contact_import.save()
    publish_change(contact_import.resource_name, contact_import.id)
    return True


def run_import(import_id: UUID | str) -> None:
    """Run the import if it is due. After an exception or a crash, its lease expires for a retry."""
    contact_import = claim_import(import_id)
    if contact_import is None or contact_import.file is None:
        return
    with (
        translation.override(contact_import.language),
        open_file(contact_import.file) as file,
        open_table(file, contact_import.encoding, is_known_column) as table,
    ):
        importer = ContactImporter(contact_import, table)
        rows = map(importer.parse_row, islice(table.rows, contact_import.processed_count, None))
        while commit_batch(importer, list(islice(rows, BATCH_SIZE))):
            pass
