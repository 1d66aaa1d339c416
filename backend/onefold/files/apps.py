from celery.signals import task_postrun
from django.apps import AppConfig
from django.core.signals import request_finished


class FilesConfig(AppConfig):
    name = "onefold.files"

    def ready(self) -> None:
        from onefold.files.cleanup import connect_deletion_signals
        from onefold.files.rollbacks import discard_uncommitted_writes

        connect_deletion_signals()
        request_finished.connect(discard_uncommitted_writes)
        task_postrun.connect(discard_uncommitted_writes)
