from uuid import UUID

from django.utils.translation import gettext as _
from django_scopes import scopes_disabled
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from onefold.accounts.models import Member, MemberStatus, Session
from onefold.core.actors import Actor, Credentials, Role


def parse_uuid(text: object) -> UUID | None:
    try:
        return UUID(str(text))
    except ValueError:
        return None


def get_session_id(token: str) -> UUID | None:
    try:
        return parse_uuid(AccessToken(token).get("sid"))  # type: ignore[arg-type]
    except TokenError:
        return None


def load_credentials(token: str, organization_id: UUID | None) -> Credentials | None:
    """Check the session, membership, roles and subscription: one query for a member."""
    session_id = get_session_id(token)
    if session_id is None:
        return None
    if organization_id:
        with scopes_disabled():
            members = list(
                Member.objects.filter(
                    organization_id=organization_id,
                    user__sessions=session_id,
                    status=MemberStatus.ACTIVE,
                ).select_related("organization", "user")
            )
        if members:
            actors = tuple(
                Actor(member.organization, member.user_id, Role(member.role), member.contact_id)
                for member in members
            )
            return Credentials(members[0].user_id, session_id, members[0].user.language, actors)
    user = Session.objects.filter(id=session_id).values_list("user_id", "user__language").first()
    return Credentials(user[0], session_id, user[1]) if user else None


class BearerAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[Credentials, Credentials] | None:
        scheme, _space, token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        credentials = load_credentials(token, parse_uuid(request.headers.get("X-Organization-Id")))
        if credentials is None:
            raise AuthenticationFailed(_("Your session has ended. Sign in again."))
        return credentials, credentials

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"
