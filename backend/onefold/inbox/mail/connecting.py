"""Connects a mailbox by OAuth 2.

The browser only carries the code back to the app, which redeems it in the admin's own session.
So a person who follows someone else's authorization link cannot hand over their mailbox.
"""

from dataclasses import asdict
from datetime import timedelta
from secrets import token_urlsafe

from django.core import signing
from django.db import transaction
from django.utils.crypto import salted_hmac
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.core.actors import Actor
from onefold.providers import oauth
from onefold.providers.models import MailboxGrant, Provider, ProviderKind, ProviderStatus
from onefold.providers.services import find_provider, save_provider

STATE_LIFETIME = timedelta(minutes=15)


def get_state_salt(actor: Actor) -> str:
    return f"onefold.inbox.mailbox:{actor.organization.id}:{actor.user_id}"


def derive_code_verifier(state: str) -> str:
    return salted_hmac("onefold.inbox.code_verifier", state, algorithm="sha256").hexdigest()


def get_server(name: str) -> oauth.AuthorizationServer:
    if server := oauth.find_server(name):
        return server
    raise ValidationError({"serverName": _("This server does not offer that mail service.")})


def start_authorization(actor: Actor, server_name: str, address: str) -> str:
    """Return the URL at which the admin signs in to the mailbox `address`."""
    server = get_server(server_name)
    state = signing.dumps([server.name, address, token_urlsafe(16)], salt=get_state_salt(actor))
    return oauth.build_authorization_url(server, address, state, derive_code_verifier(state))


def finish_authorization(actor: Actor, state: str, code: str) -> Provider:
    """Redeem `code`, and make the mailbox the organization's email provider."""
    try:
        server_name, address, _nonce = signing.loads(
            state, salt=get_state_salt(actor), max_age=STATE_LIFETIME
        )
    except signing.BadSignature:
        raise ValidationError(_("This sign-in has expired. Connect the mailbox again.")) from None
    server = get_server(server_name)
    tokens = oauth.exchange_code(server, code, derive_code_verifier(state))
    values = {"username": address, "from_address": address, "secret": ""}
    with transaction.atomic():
        provider = find_provider(ProviderKind.EMAIL) or Provider(kind=ProviderKind.EMAIL)
        # Signing in again changes no column, yet it ends a refusal.
        values |= {"status": ProviderStatus.UNTESTED, **server.get_connection_values()}
        save_provider(actor, provider, values)
        MailboxGrant.objects.update_or_create(
            provider=provider, defaults={"server_name": server.name, **asdict(tokens)}
        )
    return provider
