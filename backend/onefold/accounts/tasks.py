from datetime import timedelta

from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from onefold.accounts.models import MagicLink, Session
from onefold.core.jobs import periodic_task


@periodic_task(timedelta(hours=1))
def purge_expired_credentials() -> None:
    now = timezone.now()
    MagicLink.objects.filter(expires_at__lt=now).delete()
    Session.objects.filter(renewed_at__lt=now - AccessToken.lifetime).delete()
