from django.apps import AppConfig


class FilesConfig(AppConfig):
    name = "onefold.files"

    def ready(self) -> None:
        from onefold.files.cleanup import connect_deletion_signals

        connect_deletion_signals()
