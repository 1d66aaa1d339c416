"""Development settings: the production settings with local defaults."""

import os

from dev.ports import API_PORT, AUTHORIZATION_PORT, DNS_PORT, IMAP_PORT, SMTP_PORT

for name, value in {
    "SECRET_KEY": "development-only-secret-key-0123456789abcdefghijklmnopqrstuvwxyz",
    "ENCRYPTION_KEY": "ZGV2ZWxvcG1lbnQtb25seS1mZXJuZXQta2V5LTAwMDA=",
    "DATABASE_URL": "postgres://postgres@127.0.0.1:5432/onefold",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "PUBLIC_URL": f"http://localhost:{API_PORT}",
    "EMAIL_URL": f"smtp://127.0.0.1:{SMTP_PORT}",
    "ALLOWED_PRIVATE_HOSTS": "127.0.0.1,localhost",
    "DNS_RESOLVER": f"127.0.0.1:{DNS_PORT}",
    "ALLOW_SIGN_UP": "true",
}.items():
    os.environ.setdefault(name, value)

from config.settings import *  # noqa: E402, F403
from config.settings import INSTALLED_APPS, LOGGING, MIDDLEWARE  # noqa: E402

ALLOWED_HOSTS = ["*"]
INSTALLED_APPS = [*INSTALLED_APPS, "dev"]
WHITENOISE_AUTOREFRESH = True
# Plain text, with whole paths and exception messages.
LOGGING = {**LOGGING, "handlers": {"console": {"class": "logging.StreamHandler"}}}

# The browser preview calls the API from another port.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = [
    "authorization",
    "content-type",
    "idempotency-key",
    "x-organization-id",
    "x-time-zone",
]

# Switching between demo users and running end-to-end tests request many links.
SIGN_IN_LINKS_PER_EMAIL = 1000
SIGN_IN_LINKS_PER_CLIENT = 10_000

MAILBOX_POLL_SECONDS = 3
MAILBOX_OAUTH_SERVERS = [
    {
        "name": "Development Mail",
        "authorization_url": f"http://127.0.0.1:{AUTHORIZATION_PORT}/authorize",
        "token_url": f"http://127.0.0.1:{AUTHORIZATION_PORT}/token",
        "client_id": "onefold-development",
        "scope": "mail offline_access",
        "smtp_host": "127.0.0.1",
        "smtp_port": SMTP_PORT,
        "smtp_security": "none",
        "imap_host": "127.0.0.1",
        "imap_port": IMAP_PORT,
        "imap_security": "none",
    }
]
