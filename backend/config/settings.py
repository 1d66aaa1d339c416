"""Production settings, read from the environment. docs/self-hosting.md lists the variables."""

from datetime import timedelta
from pathlib import Path
from pkgutil import iter_modules
from typing import Any
from urllib.parse import urlsplit

import environ

from onefold.core.cursors import create_cursor

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parent.parent

# Addresses and secrets

SECRET_KEY = env.str("SECRET_KEY")
SECRET_KEY_FALLBACKS: list[str] = env.list("SECRET_KEY_FALLBACKS", default=[])
ENCRYPTION_KEY: str = env.str("ENCRYPTION_KEY")
ENCRYPTION_KEY_FALLBACKS: list[str] = env.list("ENCRYPTION_KEY_FALLBACKS", default=[])
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
APP_URL: str = env.str("APP_URL", "onefold://")
REDIS_URL: str = env.str("REDIS_URL")
ALLOWED_PRIVATE_HOSTS: list[str] = env.list("ALLOWED_PRIVATE_HOSTS", default=[])
OPERATOR_EMAIL: str = env.str("OPERATOR_EMAIL", "")
OPERATOR_URL: str = env.str("OPERATOR_URL", "")
# The DNS server that verifies custom domains, as an IP address with an optional port.
DNS_RESOLVER: str = env.str("DNS_RESOLVER", "")

PUBLIC_HOST = urlsplit(PUBLIC_URL).hostname or ""
ALLOWED_HOSTS = [PUBLIC_HOST]
USES_HTTPS = PUBLIC_URL.startswith("https://")
# A browser accepts a __Host- cookie only over HTTPS, and never from a sibling subdomain.
COOKIE_PREFIX = "__Host-" if USES_HTTPS else ""
CSRF_COOKIE_NAME = f"{COOKIE_PREFIX}csrftoken"
CSRF_COOKIE_SECURE = USES_HTTPS
CSRF_TRUSTED_ORIGINS = [PUBLIC_URL]
SECURE_HSTS_SECONDS = 365 * 24 * 3600 if USES_HTTPS else 0
TRUSTED_PROXY_COUNT: int = env.int("TRUSTED_PROXY_COUNT", 0)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if TRUSTED_PROXY_COUNT else None
SILENCED_SYSTEM_CHECKS = [
    # HSTS for subdomains, and preloading, would bind the other hosts of a customer's own domain.
    "security.W005",
    "security.W021",
    # The proxy that ends TLS redirects HTTP to HTTPS.
    "security.W008",
]

# Applications: every package in onefold/ is a Django app.

ONEFOLD_MODULES = [f"onefold.{module.name}" for module in iter_modules([BASE_DIR / "onefold"])]
INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "drf_spectacular_sidecar",
    *ONEFOLD_MODULES,
]
MIDDLEWARE = [
    "onefold.core.logs.log_requests",
    "onefold.core.refusal_logs.log_refusals",
    "django.middleware.security.SecurityMiddleware",
    "onefold.files.request_size.limit_anonymous_requests",
    "onefold.sites.middleware.route_custom_domains",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.middleware.locale.LocaleMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

# Storage

DATABASES: dict[str, Any] = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", 10),
    "timeout": 10,
    # This cuts the pool's exponential backoff short, which would outlast a long outage.
    "reconnect_timeout": 3,
}
DATABASES["default"]["OPTIONS"].update(cursor_factory=create_cursor, prepare_threshold=1)
# PostgreSQL's defaults assume spinning disks and long analytical queries.
DATABASES["default"]["OPTIONS"].setdefault("options", "-c random_page_cost=1.1 -c jit=off")
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
MEDIA_ROOT = env.str("MEDIA_ROOT", str(BASE_DIR / "media"))
STATIC_URL = "/static/"
WHITENOISE_USE_FINDERS = True

# Sign-in

AUTH_USER_MODEL = "accounts.User"
ALLOW_SIGN_UP: bool = env.bool("ALLOW_SIGN_UP", False)
# 0 is no quota. With ALLOW_SIGN_UP, an untrusted user could otherwise fill the disk.
STORAGE_QUOTA_GB: int = env.int("STORAGE_QUOTA_GB", 20 if ALLOW_SIGN_UP else 0)
GOOGLE_IOS_CLIENT_ID: str = env.str("GOOGLE_IOS_CLIENT_ID", "")
GOOGLE_ANDROID_CLIENT_ID: str = env.str("GOOGLE_ANDROID_CLIENT_ID", "")
GOOGLE_WEB_CLIENT_ID: str = env.str("GOOGLE_WEB_CLIENT_ID", "")
SIGN_IN_LINKS_PER_EMAIL = 5
SIGN_IN_LINKS_PER_CLIENT = 60
SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(days=30)}

# System mail

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM", f"Onefold <no-reply@{PUBLIC_HOST}>")

# Organizations' mailboxes

MAILBOX_POLL_SECONDS: int = env.int("MAILBOX_POLL_SECONDS", 20)
MAILBOX_OAUTH_SERVERS: list[dict[str, Any]] = env.json("MAILBOX_OAUTH_SERVERS", [])

# Languages and time

LANGUAGE_CODE = "en"
LANGUAGES = [
    ("en", "English"),
    ("es", "Español"),
    ("fr", "Français"),
    ("de", "Deutsch"),
    ("pt", "Português"),
    ("it", "Italiano"),
    ("nl", "Nederlands"),
    ("ja", "日本語"),
    ("zh-hans", "简体中文"),
    ("ar", "العربية"),
]
TIME_ZONE = "UTC"

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["onefold.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["onefold.core.json.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["onefold.core.json.JsonRenderer"],
    "DEFAULT_SCHEMA_CLASS": "onefold.core.schema.AutoSchema",
    "EXCEPTION_HANDLER": "onefold.core.exception_handler.handle_exception",
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
    "UNAUTHENTICATED_USER": None,
    "URL_FORMAT_OVERRIDE": None,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Onefold API",
    "VERSION": "1",
    "COMPONENT_SPLIT_REQUEST": True,
    "DEFAULT_GENERATOR_CLASS": "onefold.core.schema.SchemaGenerator",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": ["onefold.core.schema.require_response_fields"],
    "SCHEMA_PATH_PREFIX": "/",
}

# Redis. The key prefix lets servers with different databases share one Redis.

REDIS_KEY_PREFIX = f"onefold:{DATABASES['default']['NAME']}:"
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL], "prefix": REDIS_KEY_PREFIX},
    }
}
CELERY_BROKER_URL = REDIS_URL
# A request gives up on Redis quickly, and a worker never does.
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": REDIS_KEY_PREFIX,
    "max_retries": 0,
    "socket_connect_timeout": 1,
    "socket_timeout": 2,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
# With Redis, a worker takes a task of priority 9 only when no other task is waiting.
CELERY_TASK_ROUTES = {
    "onefold.bulk_actions.job.continue_action": {"priority": 9},
    "onefold.campaigns.delivery.send_slice": {"priority": 9},
    "onefold.webhooks.delivery.deliver_due_webhooks": {"priority": 9},
}

# Logs. LOG_LEVEL applies to Onefold alone, since libraries log keys and bodies at lower levels.

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "onefold.core.logs.JsonFormatter"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "onefold": {"level": env.str("LOG_LEVEL", "WARNING").upper()},
        "celery.app.trace": {"level": "CRITICAL"},
        "django.request": {"level": "ERROR"},
        # These lose their own handlers, which print whole addresses.
        "gunicorn.error": {"level": "WARNING", "propagate": True},
        "uvicorn": {"level": "WARNING", "propagate": True},
    },
}
