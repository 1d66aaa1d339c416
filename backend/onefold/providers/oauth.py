"""OAuth 2 for mailboxes: the authorization code flow with PKCE, and token refresh."""

from base64 import urlsafe_b64encode
from dataclasses import asdict, dataclass, field
from datetime import datetime, timedelta
from hashlib import sha256
from typing import Any
from urllib.parse import urlencode

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from onefold.core.outgoing_http import OutgoingError, send_request
from onefold.providers.errors import ProviderRefused, ProviderUnavailable
from onefold.providers.http_api import FORM_CONTENT_TYPE
from onefold.providers.models import MailboxGrant, Provider, Security
from onefold.providers.status import record_refusal

TIMEOUT_SECONDS = 15
REFRESH_MARGIN = timedelta(minutes=2)
DEFAULT_TOKEN_LIFETIME_SECONDS = 3600
MAIL_SERVER_FIELDS = (
    "smtp_host",
    "smtp_port",
    "smtp_security",
    "imap_host",
    "imap_port",
    "imap_security",
)


@dataclass(frozen=True)
class AuthorizationServer:
    """An entry of settings.MAILBOX_OAUTH_SERVERS."""

    name: str
    authorization_url: str
    token_url: str
    client_id: str
    scope: str
    smtp_host: str
    imap_host: str
    client_secret: str = field(default="", repr=False)
    smtp_port: int = 587
    smtp_security: str = Security.STARTTLS
    imap_port: int = 993
    imap_security: str = Security.TLS

    def get_connection_values(self) -> dict[str, Any]:
        """Return the Provider columns that name the only servers that may see this one's tokens."""
        return {name: getattr(self, name) for name in MAIL_SERVER_FIELDS}


@dataclass(frozen=True)
class Tokens:
    access_token: str = field(repr=False)
    refresh_token: str = field(repr=False)
    expires_at: datetime


def list_servers() -> list[AuthorizationServer]:
    return [AuthorizationServer(**values) for values in settings.MAILBOX_OAUTH_SERVERS]


def find_server(name: str) -> AuthorizationServer | None:
    return next((server for server in list_servers() if server.name == name), None)


def get_redirect_url() -> str:
    return f"{settings.PUBLIC_URL}/public/mailbox-authorization"


def build_authorization_url(
    server: AuthorizationServer, address: str, state: str, code_verifier: str
) -> str:
    challenge = urlsafe_b64encode(sha256(code_verifier.encode()).digest()).rstrip(b"=")
    query = {
        "response_type": "code",
        "client_id": server.client_id,
        "redirect_uri": get_redirect_url(),
        "scope": server.scope,
        "state": state,
        "login_hint": address,
        "code_challenge": challenge.decode(),
        "code_challenge_method": "S256",
    }
    separator = "&" if "?" in server.authorization_url else "?"
    return server.authorization_url + separator + urlencode(query)


def request_tokens(server: AuthorizationServer, parameters: dict[str, str]) -> Tokens:
    secret = {"client_secret": server.client_secret} if server.client_secret else {}
    try:
        response = send_request(
            "POST",
            server.token_url,
            timeout_seconds=TIMEOUT_SECONDS,
            headers={"Content-Type": FORM_CONTENT_TYPE, "Accept": "application/json"},
            body=urlencode({"client_id": server.client_id, **secret, **parameters}).encode(),
        )
    except OutgoingError as error:
        raise ProviderUnavailable from error
    if response.status_code in (400, 401, 403):
        raise ProviderRefused
    body = response.parse_json()
    if not (response.is_success and isinstance(body, dict) and body.get("access_token")):
        raise ProviderUnavailable
    lifetime = timedelta(seconds=int(body.get("expires_in", DEFAULT_TOKEN_LIFETIME_SECONDS)))
    # A server that does not rotate refresh tokens leaves the field out of a refresh.
    refresh_token = body.get("refresh_token") or parameters.get("refresh_token", "")
    return Tokens(body["access_token"], refresh_token, timezone.now() + lifetime)


def exchange_code(server: AuthorizationServer, code: str, code_verifier: str) -> Tokens:
    parameters = {"code": code, "code_verifier": code_verifier, "redirect_uri": get_redirect_url()}
    return request_tokens(server, {"grant_type": "authorization_code", **parameters})


@transaction.atomic
def load_access_token(provider: Provider) -> str:
    # The lock makes one worker refresh, since a rotated refresh token works only once.
    grant = MailboxGrant.objects.select_for_update().filter(provider=provider).first()
    if grant is None:
        return ""
    server = find_server(grant.server_name)
    if server is None or any(
        getattr(provider, name) != value for name, value in server.get_connection_values().items()
    ):
        raise ProviderRefused
    if grant.expires_at - REFRESH_MARGIN > timezone.now():
        return str(grant.access_token)
    parameters = {"grant_type": "refresh_token", "refresh_token": grant.refresh_token}
    tokens = request_tokens(server, parameters)
    MailboxGrant.objects.filter(id=grant.id).update(**asdict(tokens))
    return tokens.access_token


def get_access_token(provider: Provider) -> str:
    """Return a current access token, or "" if `provider` has a password or no grant."""
    try:
        return "" if provider.secret else load_access_token(provider)
    except ProviderRefused as error:
        raise record_refusal(provider) from error
