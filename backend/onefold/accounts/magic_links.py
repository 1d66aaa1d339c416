import logging
import secrets
from datetime import timedelta

from django.conf import settings
from django.core.validators import EmailValidator
from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone
from django.utils.crypto import salted_hmac
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from rest_framework.exceptions import APIException, ValidationError

from onefold.accounts.models import MagicLink, User
from onefold.accounts.sessions import get_or_create_user
from onefold.core.mail import EmailContent, build_email
from onefold.core.rate_limits import RateLimited, enforce_rate_limit

logger = logging.getLogger(__name__)

LINK_LIFETIME = timedelta(minutes=15)
MAX_CODE_ATTEMPTS = 5
# Without it, new links would allow 2,400 guesses a day at one address.
MAX_WRONG_CODES_PER_DAY = 20


class InvalidSignIn(APIException):
    status_code = 400
    default_code = "invalid_sign_in"


class MailUnavailable(APIException):
    status_code = 503
    default_code = "mail_unavailable"
    default_detail = gettext_lazy("The sign-in email could not be sent. Try again in a moment.")


def get_digest(secret: str) -> str:
    return salted_hmac("magic-link", secret, algorithm="sha256").hexdigest()


def create_magic_link(email: str, client_address: str, code: str = "") -> str:
    """Return a new link's token, whether a user exists or not. A `code` also redeems the link."""
    client_limit, email_limit = settings.SIGN_IN_LINKS_PER_CLIENT, settings.SIGN_IN_LINKS_PER_EMAIL
    enforce_rate_limit(f"sign-in:client:{client_address}", client_limit, LINK_LIFETIME)
    enforce_rate_limit(f"sign-in:email:{email}", email_limit, LINK_LIFETIME)
    token = secrets.token_urlsafe(32)
    MagicLink.objects.create(
        email=email,
        token_digest=get_digest(token),
        code_digest=get_digest(code) if code else "",
        expires_at=timezone.now() + LINK_LIFETIME,
    )
    return token


def send_magic_link(email: str, client_address: str) -> None:
    code = f"{secrets.randbelow(1_000_000):06d}"
    token = create_magic_link(email, client_address, code)
    content = EmailContent(
        subject=_("Sign in to Onefold"),
        paragraphs=[_("Open the link on your phone, or type this code in the app.")],
        code=code,
        action_label=_("Sign in"),
        action_url=f"{settings.PUBLIC_URL}/sign-in?token={token}",
        footnote=_("It works once, for 15 minutes. If you did not ask for it, ignore this email."),
    )
    try:
        build_email(email, content).send()
    except UnicodeError as error:
        # The domain has no IDNA form.
        raise ValidationError({"email": EmailValidator.message}) from error
    except OSError as error:
        logger.exception("Sending a magic link through EMAIL_URL failed.")
        raise MailUnavailable from error


def list_usable_links() -> QuerySet[MagicLink]:
    return MagicLink.objects.filter(expires_at__gt=timezone.now())


def is_token_usable(token: str) -> bool:
    return list_usable_links().filter(token_digest=get_digest(token)).exists()


@transaction.atomic
def redeem_token(token: str) -> User:
    link = list_usable_links().select_for_update().filter(token_digest=get_digest(token)).first()
    if link is None:
        raise InvalidSignIn(_("This link has expired or was already used. Ask for a new one."))
    link.delete()
    return get_or_create_user(link.email)


@transaction.atomic
def check_code(email: str, code: str, digests: list[str]) -> bool:
    """Compare `code` with `digests`. Only a wrong code counts toward the daily limit."""
    try:
        enforce_rate_limit(f"sign-in:code:{email}", MAX_WRONG_CODES_PER_DAY, timedelta(days=1))
    except RateLimited as error:
        message = _("Too many wrong codes. Open the link in the email instead.")
        raise InvalidSignIn(message) from error
    is_correct = any(secrets.compare_digest(digest, get_digest(code)) for digest in digests)
    transaction.set_rollback(is_correct)
    return is_correct


def redeem_code(email: str, code: str) -> User:
    links = list_usable_links().filter(email=email, failed_attempt_count__lt=MAX_CODE_ATTEMPTS)
    with transaction.atomic():
        # The lock serializes concurrent guesses, so that each one counts.
        digests = links.select_for_update().order_by("id").values_list("code_digest", flat=True)
        if digests and check_code(email, code, list(digests)):
            links.filter(code_digest=get_digest(code)).delete()
            return get_or_create_user(email)
        links.update(failed_attempt_count=F("failed_attempt_count") + 1)
    raise InvalidSignIn(_("That code is wrong or has expired. Check it, or ask for a new one."))
