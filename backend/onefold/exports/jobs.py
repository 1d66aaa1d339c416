"""An export job's lifecycle: queued, running, ready or failed, and deleted after a week."""

import logging
from datetime import timedelta
from functools import partial
from tempfile import TemporaryFile

from django.db import transaction
from django.db.models import Q
from django.utils import timezone, translation
from django.utils.text import slugify
from django.utils.translation import gettext as _

from onefold.core.actors import ADMIN_ROLES
from onefold.core.realtime import publish_change, publish_event
from onefold.exports.models import ExportJob, ExportStatus
from onefold.exports.progress import report_progress
from onefold.exports.selection import select_readable_rows
from onefold.exports.writer import write_archive
from onefold.files.models import StoredFile
from onefold.files.services import clean_file_name, write_content
from onefold.providers.errors import ProviderError

logger = logging.getLogger(__name__)

RETENTION_PERIOD = timedelta(days=7)
HEARTBEAT_TIMEOUT = timedelta(minutes=2)
MAX_ATTEMPT_COUNT = 3


def get_claimable_condition() -> Q:
    """Match queued jobs, and running jobs whose worker has stopped."""
    is_abandoned = Q(status=ExportStatus.RUNNING, updated_at__lt=timezone.now() - HEARTBEAT_TIMEOUT)
    return Q(status=ExportStatus.QUEUED) | is_abandoned


def save_job(job: ExportJob, **values: object) -> None:
    job.assign_values(values)
    job.save(update_fields=[*values, "updated_at"])
    publish_change(ExportJob.resource_name, job.id)


@transaction.atomic
def claim_job() -> ExportJob | None:
    jobs = ExportJob.objects.filter(get_claimable_condition())
    job = jobs.select_for_update(skip_locked=True).first()
    if job:
        save_job(job, status=ExportStatus.RUNNING, progress=0, attempt_count=job.attempt_count + 1)
    return job


def create_archive(job: ExportJob) -> None:
    name = f"{slugify(job.organization.name) or 'onefold'}-{timezone.localdate()}.zip"
    archive = StoredFile(name=clean_file_name(name), content_type="application/zip", is_export=True)
    with TemporaryFile() as output, report_progress(job) as progress:
        manifest = write_archive(output, partial(select_readable_rows, job.recipient_id), progress)
        output.seek(0)
        write_content(archive, output)
    # If the job was deleted concurrently, this row lets files.cleanup find the bytes.
    archive.save()
    with transaction.atomic():
        save_job(
            job,
            status=ExportStatus.READY,
            progress=100,
            archive=archive,
            missing_file_count=len(manifest["missingFileIds"]),
            expires_at=timezone.now() + RETENTION_PERIOD,
        )
        payload = {"type": "export.ready", "id": job.id}
        if job.recipient_id:
            publish_event(payload, roles=(), user_ids=[job.recipient_id])
        else:
            publish_event(payload, ADMIN_ROLES)


def fail_job(job: ExportJob, message: str = "") -> None:
    save_job(
        job,
        status=ExportStatus.FAILED,
        error=message or _("The export could not be finished. Try again."),
        expires_at=timezone.now() + RETENTION_PERIOD,
    )


def run_job(job: ExportJob) -> None:
    language = job.requester.language if job.requester else job.organization.locale
    with translation.override(language), timezone.override(job.organization.tzinfo):
        if job.attempt_count > MAX_ATTEMPT_COUNT:
            fail_job(job)
            return
        try:
            create_archive(job)
        except ProviderError as error:
            fail_job(job, str(error))
        except Exception:
            logger.exception("Export job %s failed.", job.id)
            fail_job(job)
