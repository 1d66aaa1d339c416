from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from threading import Event, Thread

from django.db import connection
from django.utils import timezone

from onefold.core.tenancy import organization_scope
from onefold.exports.models import ExportJob

REPORT_INTERVAL_SECONDS = 1


@dataclass
class Progress:
    """Counts units of work: one for a row, and one for each kilobyte of a file."""

    total_count: int = 1
    done_count: int = 0

    @property
    def percent(self) -> int:
        # The last percent is the upload of the archive.
        return min(99, 100 * self.done_count // self.total_count)


@contextmanager
def report_progress(job: ExportJob) -> Iterator[Progress]:
    """Save progress and a heartbeat from a thread, since the snapshot's connection only reads."""
    progress, is_finished = Progress(), Event()

    def save_until_finished() -> None:
        try:
            with organization_scope(job.organization_id):
                while not is_finished.wait(REPORT_INTERVAL_SECONDS):
                    ExportJob.objects.filter(id=job.id).update(
                        progress=progress.percent, updated_at=timezone.now()
                    )
        finally:
            connection.close()

    thread = Thread(target=save_until_finished, name=f"export-{job.id}")
    thread.start()
    try:
        yield progress
    finally:
        is_finished.set()
        thread.join()
