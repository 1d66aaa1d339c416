from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone, translation
from django_scopes import scopes_disabled
from rest_framework_simplejwt.tokens import AccessToken

from onefold.accounts.models import Member, MemberStatus, Session, User
from onefold.core.realtime import reauthorize_sockets


def get_cookie_name(organization_id: UUID | str = "") -> str:
    """Name the cookie of one organization's portal, or return what all such names start with."""
    return f"{settings.COOKIE_PREFIX}portal_session_{organization_id}"


def get_or_create_user(email: str, display_name: str = "") -> User:
    email = email.strip().lower()
    language = translation.get_language()
    user, _is_new = User.objects.get_or_create(
        email=email,
        defaults={
            "display_name": (display_name or email.partition("@")[0])[:120],
            "language": language if language in dict(settings.LANGUAGES) else "en",
        },
    )
    return user


def list_memberships(user_id: UUID, status: str = MemberStatus.ACTIVE) -> QuerySet[Member]:
    """List the user's memberships across organizations. A deleted contact's guest has none."""
    with scopes_disabled():
        return Member.objects.filter(user_id=user_id, status=status, contact__deleted_at=None)


def accept_invitations(user_id: UUID) -> None:
    list_memberships(user_id, MemberStatus.INVITED).update(
        status=MemberStatus.ACTIVE, updated_at=timezone.now()
    )


def create_token(session_id: UUID) -> str:
    token = AccessToken()
    token["sid"] = str(session_id)
    return str(token)


@transaction.atomic
def start_session(user: User, device_name: str = "") -> str:
    accept_invitations(user.id)
    return create_token(Session.objects.create(user=user, device_name=device_name).id)


def renew_session(session_id: UUID) -> str:
    Session.objects.filter(id=session_id).update(renewed_at=timezone.now())
    return create_token(session_id)


def end_session(user_id: UUID, session_id: UUID) -> None:
    Session.objects.filter(id=session_id, user_id=user_id).delete()
    reauthorize_sockets(user_id)


def end_other_sessions(user_id: UUID, kept_session_id: UUID | None) -> None:
    Session.objects.filter(~Q(id=kept_session_id), user_id=user_id).delete()
    reauthorize_sockets(user_id)
