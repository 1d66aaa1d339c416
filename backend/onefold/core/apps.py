from importlib import import_module

from django.apps import AppConfig
from django.utils.module_loading import autodiscover_modules


class CoreConfig(AppConfig):
    name = "onefold.core"

    def ready(self) -> None:
        import_module("onefold.core.database_outages")
        import_module("onefold.core.task_logs")
        autodiscover_modules("subscribers")
