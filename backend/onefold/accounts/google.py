from functools import partial
from typing import Any

from django.conf import settings
from django.utils.translation import gettext as _
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2 import id_token

from onefold.accounts.magic_links import InvalidSignIn
from onefold.accounts.models import User
from onefold.accounts.sessions import get_or_create_user

CLOCK_SKEW_SECONDS = 30
REQUEST_TIMEOUT_SECONDS = 10


def get_google_client_ids() -> dict[str, str]:
    return {
        "ios": settings.GOOGLE_IOS_CLIENT_ID,
        "android": settings.GOOGLE_ANDROID_CLIENT_ID,
        "web": settings.GOOGLE_WEB_CLIENT_ID,
    }


def verify_id_token(token: str) -> dict[str, Any]:
    audience = [client_id for client_id in get_google_client_ids().values() if client_id]
    if not audience:
        raise InvalidSignIn(_("Google sign-in is not set up on this server."))
    request = partial(Request(), timeout=REQUEST_TIMEOUT_SECONDS)
    try:
        return dict(id_token.verify_oauth2_token(token, request, audience, CLOCK_SKEW_SECONDS))
    except (ValueError, GoogleAuthError) as error:
        raise InvalidSignIn(_("Google could not confirm this sign-in. Try again.")) from error


def redeem_id_token(token: str) -> User:
    claims = verify_id_token(token)
    if user := User.objects.filter(google_subject=claims["sub"]).first():
        return user
    email = claims.get("email", "").lower()
    # Google is authoritative for an address only where it hosts the mailbox.
    if not (claims.get("email_verified") and (email.endswith("@gmail.com") or claims.get("hd"))):
        raise InvalidSignIn(_("Sign in to this address with an email link instead."))
    user = get_or_create_user(email, claims.get("name", ""))
    user.google_subject = claims["sub"]
    user.save(update_fields=["google_subject"])
    return user
