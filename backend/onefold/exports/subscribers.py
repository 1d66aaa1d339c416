from typing import Any

from django.dispatch import receiver

from onefold.core.events import record_download
from onefold.exports.models import ExportJob
from onefold.files.downloads import export_download_started
from onefold.files.links import Grant
from onefold.files.models import StoredFile


@receiver(export_download_started)
def record_archive_download(stored_file: StoredFile, grant: Grant, **_signal: Any) -> None:
    if job := ExportJob.objects.select_related("organization").filter(archive=stored_file).first():
        record_download(grant.build_actor(job.organization), job)
