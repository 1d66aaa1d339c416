"""gunicorn reads this file from its working directory. Command-line options override it."""

import gc
import os
from importlib import import_module

workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Each thread holds a database connection for the length of its request.
threads = int(os.environ.get("DATABASE_POOL_SIZE", "10"))
# Workers share the loaded code, and the master logs through the LOGGING setting too.
preload_app = True
# Longer than a proxy keeps an idle connection, so that it never reuses one that is closing.
keepalive = 150
control_socket_disable = True


def when_ready(server: object) -> None:
    """Import every view before the fork, and exempt what is loaded from garbage collection."""
    import_module("config.urls")
    gc.freeze()
