from datetime import timedelta
from functools import lru_cache
from uuid import UUID

from django.db import DEFAULT_DB_ALIAS, connection
from django.db.models import F, JSONField, Q
from django.utils import timezone
from django.utils.translation import gettext as _
from django_scopes import scopes_disabled
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from onefold.accounts.api_keys import KEY_PREFIX, get_key_digest
from onefold.accounts.models import ApiKey, MemberStatus, Session
from onefold.accounts.roles import needs_two_step
from onefold.core.actors import STAFF_ROLES, Actor, Credentials, Role
from onefold.core.cursors import prepare_statements
from onefold.core.models import Organization

LAST_USE_PRECISION = timedelta(minutes=5)
ORGANIZATION_FIELDS = Organization._meta.concrete_fields
ORGANIZATION_NAMES = [field.attname for field in ORGANIZATION_FIELDS]
# psycopg decodes json, whereas Django makes it return jsonb as text.
ORGANIZATION_COLUMNS = ", ".join(
    f"organization.{field.column}{'::json' if isinstance(field, JSONField) else ''}"
    for field in ORGANIZATION_FIELDS
)
# Every request runs this query, and the ORM takes longer to build it than PostgreSQL to answer.
MEMBERSHIP_QUERY = f"""
    SELECT member.user_id, member.role, member.contact_id, account.language, account.has_two_step,
        {ORGANIZATION_COLUMNS}
    FROM accounts_session AS session
    JOIN accounts_user AS account ON account.id = session.user_id
    JOIN accounts_member AS member ON member.user_id = session.user_id
    JOIN core_organization AS organization ON organization.id = member.organization_id
    WHERE session.id = %s AND organization.id = %s AND member.status = %s
    AND NOT EXISTS (
        SELECT FROM contacts_contact WHERE id = member.contact_id AND deleted_at IS NOT NULL
    )
"""


def parse_uuid(text: object) -> UUID | None:
    try:
        return UUID(str(text))
    except ValueError:
        return None


@lru_cache(maxsize=1024)
def verify_token(token: str) -> AccessToken:
    """Check the signature, which cannot change, once for each token and process."""
    return AccessToken(token)  # type: ignore[arg-type]


def get_session_id(token: str) -> UUID | None:
    try:
        access_token = verify_token(token)
        access_token.check_exp(current_time=timezone.now())
    except TokenError:
        return None
    return parse_uuid(access_token.get("sid"))


def load_key_credentials(key: str, organization_id: UUID | None) -> Credentials | None:
    """Check an API key. Without `organization_id`, the key's own organization applies."""
    with scopes_disabled():
        keys = ApiKey.objects.filter(
            Q(expires_at=None) | Q(expires_at__gt=timezone.now()),
            digest=get_key_digest(key),
            creator__memberships__organization=F("organization"),
            creator__memberships__role__in=STAFF_ROLES,
            creator__memberships__status=MemberStatus.ACTIVE,
        )
    api_key = keys.select_related("organization", "creator").first()
    if api_key is None:
        return None
    now = timezone.now()
    if api_key.last_used_at is None or api_key.last_used_at < now - LAST_USE_PRECISION:
        keys.update(last_used_at=now)
    actor = Actor(api_key.organization, api_key.creator_id, Role(api_key.role), source="api_key")
    actors = (actor,) if organization_id in {None, api_key.organization_id} else ()
    return Credentials(
        api_key.creator_id,
        None,
        api_key.creator.language,
        actors,
        key_expires_at=api_key.expires_at,
    )


def load_member_credentials(session_id: UUID, organization_id: UUID) -> Credentials | None:
    with connection.cursor() as cursor:
        cursor.execute(MEMBERSHIP_QUERY, [session_id, organization_id, MemberStatus.ACTIVE.value])
        rows = cursor.fetchall()
    if not rows:
        return None
    user_id, _role, _contact_id, language, has_two_step, *values = rows[0]
    organization = Organization.from_db(DEFAULT_DB_ALIAS, ORGANIZATION_NAMES, values)
    actors = tuple(
        Actor(organization, user_id, Role(role), contact_id)
        for _user_id, role, contact_id, *_others in rows
        if not needs_two_step(organization, role, has_two_step)
    )
    return Credentials(user_id, session_id, language, actors, len(actors) < len(rows))


@prepare_statements()
def load_credentials(token: str, organization_id: UUID | None) -> Credentials | None:
    """Check the session, membership, roles and subscription: one query for a member."""
    if token.startswith(KEY_PREFIX):
        return load_key_credentials(token, organization_id)
    session_id = get_session_id(token)
    if session_id is None:
        return None
    if organization_id and (credentials := load_member_credentials(session_id, organization_id)):
        return credentials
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
