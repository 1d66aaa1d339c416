"""Settings for pytest and mypy: production limits, and Celery tasks that run in the caller."""

import dev.settings  # noqa: F401  # Sets the environment's defaults.
from config.settings import *  # noqa: F403

CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
# Otherwise each test client scans every static file before its first request.
WHITENOISE_AUTOREFRESH = True
