from datetime import timedelta

from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from onefold.accounts.models import MagicLink, Session
from onefold.accounts.sessions import end_session
from onefold.core.jobs import periodic_task


@periodic_task(timedelta(hours=1))
def purge_expired_credentials() -> None:
    now = timezone.now()
    MagicLink.objects.filter(expires_at__lt=now).delete()
    expired_sessions = Session.objects.filter(renewed_at__lt=now - AccessToken.lifetime)
    for user_id, session_id in expired_sessions.values_list("user_id", "id"):
        # This also closes a socket that has outlived its token.
        end_session(user_id, session_id)
