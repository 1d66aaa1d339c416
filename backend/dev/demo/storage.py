from dev import ports
from dev.demo._organizations import Demo
from dev.demo.providers import add_provider
from dev.standins.storage import StorageStandin

# Last, so that the other modules' demo files go to MEDIA_ROOT: the stand-in is not running yet.
LOAD_ORDER = 1000


def load_data(demo: Demo) -> None:
    add_provider(demo, "storage", StorageStandin(ports.STORAGE_PORT))
