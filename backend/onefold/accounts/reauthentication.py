"""A session proves its user's identity again before a sensitive action."""

from datetime import timedelta

from django.conf import settings
from django.db import models, transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from rest_framework.exceptions import PermissionDenied

from onefold.accounts import codes
from onefold.accounts.magic_links import send_sign_in_email
from onefold.accounts.models import Session
from onefold.accounts.two_step import check_second_factor
from onefold.core.actors import Credentials
from onefold.core.mail import EmailContent
from onefold.core.rate_limits import enforce_rate_limit

MAX_AUTHENTICATION_AGE = timedelta(hours=12)


class ReauthenticationMethod(models.TextChoices):
    EMAIL = "email"
    AUTHENTICATOR = "authenticator"


class ReauthenticationRequired(PermissionDenied):
    default_code = "reauthentication_required"
    default_detail = gettext_lazy("Confirm that it’s you to continue.")


def check_recent_authentication(credentials: Credentials) -> None:
    """Raise for a session whose last proof is too old. An API key has no session, and passes."""
    if credentials.session_id is None:
        return
    threshold = timezone.now() - MAX_AUTHENTICATION_AGE
    is_recent = models.Q(created_at__gte=threshold) | models.Q(reauthenticated_at__gte=threshold)
    if not Session.objects.filter(is_recent, id=credentials.session_id).exists():
        raise ReauthenticationRequired


def start_reauthentication(session: Session) -> ReauthenticationMethod:
    """Without two-step verification, email a code that only `session` can use."""
    user = session.user
    if user.has_two_step:
        return ReauthenticationMethod.AUTHENTICATOR
    key = f"reauthentication:email:{user.id}"
    enforce_rate_limit(key, settings.SIGN_IN_LINKS_PER_EMAIL, codes.RATE_LIMIT_WINDOW)
    code = codes.generate_code()
    Session.objects.filter(id=session.id).update(
        code_digest=codes.get_digest(code), code_expires_at=timezone.now() + codes.CODE_LIFETIME
    )
    content = EmailContent(
        subject=_("Confirm that it’s you"),
        paragraphs=[_("Type this code in the app to continue. It works once, for 10 minutes.")],
        code=code,
        footnote=_(
            "If you did not ask for it, open Settings in the app and sign out the devices that "
            "you do not know."
        ),
    )
    send_sign_in_email(user.email, content)
    return ReauthenticationMethod.EMAIL


@transaction.atomic
def redeem_emailed_code(session: Session, code: str) -> bool:
    sessions = Session.objects.filter(id=session.id, code_expires_at__gt=timezone.now())
    digest = sessions.select_for_update().values_list("code_digest", flat=True).first()
    if digest is None:
        return False
    is_correct = constant_time_compare(digest, codes.get_digest(code))
    limit_error = codes.InvalidCode(_("Too many wrong codes. Sign out and sign in again instead."))
    codes.count_attempt(f"reauthentication:code:{session.user_id}", is_correct, limit_error)
    if is_correct:
        sessions.update(code_digest="", code_expires_at=None)
    return is_correct


def complete_reauthentication(session: Session, code: str) -> None:
    if session.user.has_two_step:
        check_second_factor(session.user, code)
    elif not redeem_emailed_code(session, code):
        message = _("That code is wrong or has expired. Check it, or ask for a new one.")
        raise codes.InvalidCode(message)
    Session.objects.filter(id=session.id).update(reauthenticated_at=timezone.now())
