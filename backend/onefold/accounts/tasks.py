from datetime import timedelta

from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from onefold.accounts.models import MagicLink, SecurityNotice, Session
from onefold.accounts.notices import send_due_notices
from onefold.accounts.sessions import end_session
from onefold.core.jobs import periodic_task

# Celery discovers only this module.
__all__ = ["purge_expired_credentials", "send_due_notices"]

NOTICE_RETENTION_PERIOD = timedelta(days=3)


@periodic_task(timedelta(hours=1))
def purge_expired_credentials() -> None:
    now = timezone.now()
    MagicLink.objects.filter(expires_at__lt=now).delete()
    SecurityNotice.objects.filter(created_at__lt=now - NOTICE_RETENTION_PERIOD).delete()
    expired_sessions = Session.objects.filter(renewed_at__lt=now - AccessToken.lifetime)
    for user_id, session_id in expired_sessions.values_list("user_id", "id"):
        # This also closes a socket that has outlived its token.
        end_session(user_id, session_id)
