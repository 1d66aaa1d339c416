"""Runs a started import in batches. Each batch commits with the import's counts."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from itertools import islice
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from onefold.core.realtime import publish_change
from onefold.core.tenancy import organization_scope
from onefold.files.cleanup import release_files
from onefold.files.services import open_file
from onefold.imports.importer import Importer
from onefold.imports.importers import IMPORT_MODELS, IMPORTERS
from onefold.imports.models import Import, ImportStatus
from onefold.imports.tables.reader import open_table

BATCH_SIZE = 1000
LEASE_DURATION = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 5


def end_import(job: Import, failure_message: str = "") -> None:
    """End an import that the caller loaded with select_for_update(), and release its upload."""
    if job.file_id:
        release_files([job.file_id])
    job.status = ImportStatus.FAILED if failure_message else ImportStatus.READY
    job.failure_message = failure_message
    job.file = job.due_at = None
    job.encoding_samples, job.preview = [], []
    job.columns = [{**column, "samples": []} for column in job.columns]
    job.ambiguous_cells = {}
    job.save()
    publish_change(job.resource_name, job.id)


def lock_due_import(import_id: UUID | str) -> Import | None:
    for model in IMPORT_MODELS.values():
        due = model.objects.filter(id=import_id, due_at__lte=timezone.now())
        if job := due.select_for_update(skip_locked=True).first():
            return job
    return None


@transaction.atomic
def claim_import(import_id: UUID | str) -> Import | None:
    job = lock_due_import(import_id)
    if job is None:
        return None
    if job.attempt_count >= MAX_ATTEMPT_COUNT:
        with translation.override(job.language):
            message = _("The import could not finish. Import the file again to add the rest.")
        end_import(job, message)
        return None
    job.status = ImportStatus.RUNNING
    job.attempt_count += 1
    job.due_at = timezone.now() + LEASE_DURATION
    job.save()
    return job


@transaction.atomic
def commit_batch(importer: Importer[Any], rows: list[Any]) -> bool:
    """Write `rows`, or end the import when there are none. Return whether to continue."""
    job = importer.job
    # due_at identifies the lease: a cancellation or another worker's claim replaces it.
    leased = type(job).objects.filter(id=job.id, due_at=job.due_at)
    if not leased.select_for_update().exists():
        return False
    if not rows:
        end_import(job)
        return False
    importer.write_batch(rows)
    job.attempt_count = 0
    job.due_at = timezone.now() + LEASE_DURATION
    job.save()
    publish_change(job.resource_name, job.id)
    return True


def parse_batch(importer: Importer[Any]) -> list[Any]:
    job = importer.job
    with translation.override(job.language), organization_scope(job.organization_id):
        return list(map(importer.parse_row, islice(importer.table.rows, BATCH_SIZE)))


def run_import(import_id: UUID | str) -> None:
    """Run the import if it is due. After an exception or a crash, its lease expires for a retry."""
    job = claim_import(import_id)
    if job is None or job.file is None:
        return
    importer_class = IMPORTERS[job.record_type]
    with (
        translation.override(job.language),
        open_file(job.file) as file,
        open_table(file, job.encoding, importer_class.is_known_column) as table,
        ThreadPoolExecutor(max_workers=1) as executor,
    ):
        importer = importer_class(job, table)
        importer.skip_rows(islice(table.rows, job.processed_count))
        # The next batch is parsed while this thread waits for PostgreSQL.
        parsing = executor.submit(parse_batch, importer)
        while True:
            batch, parsing = parsing.result(), executor.submit(parse_batch, importer)
            if not commit_batch(importer, batch):
                return
