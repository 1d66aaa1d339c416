import logging
import secrets

from django.conf import settings
from django.core.validators import EmailValidator
from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from rest_framework.exceptions import APIException, ValidationError

from onefold.accounts.codes import (
    CODE_LIFETIME,
    RATE_LIMIT_WINDOW,
    count_attempt,
    generate_code,
    get_digest,
)
from onefold.accounts.models import MagicLink
from onefold.core.mail import EmailContent, build_email
from onefold.core.models import Organization
from onefold.core.rate_limits import enforce_rate_limit

logger = logging.getLogger(__name__)

MAX_CODE_ATTEMPTS = 5
EXPIRY_FOOTNOTE = gettext_lazy(
    "It works once, for 10 minutes. If you did not ask for it, ignore this email."
)


class InvalidSignIn(APIException):
    status_code = 400
    default_code = "invalid_sign_in"
    default_detail = gettext_lazy("This link has expired or was already used. Ask for a new one.")


class MailUnavailable(APIException):
    status_code = 503
    default_code = "mail_unavailable"
    default_detail = gettext_lazy("The sign-in email could not be sent. Try again in a moment.")


def create_magic_link(email: str, client_address: str, code: str = "") -> str:
    """Return a new link's token, whether a user exists or not. A `code` also redeems the link."""
    client_limit, email_limit = settings.SIGN_IN_LINKS_PER_CLIENT, settings.SIGN_IN_LINKS_PER_EMAIL
    enforce_rate_limit(f"sign-in:client:{client_address}", client_limit, RATE_LIMIT_WINDOW)
    enforce_rate_limit(f"sign-in:email:{email}", email_limit, RATE_LIMIT_WINDOW)
    token = secrets.token_urlsafe(32)
    MagicLink.objects.create(
        email=email,
        token_digest=get_digest(token),
        code_digest=get_digest(code) if code else "",
        expires_at=timezone.now() + CODE_LIFETIME,
    )
    return token


def send_sign_in_email(
    email: str, content: EmailContent, organization: Organization | None = None
) -> None:
    try:
        build_email(email, content, organization).send()
    except UnicodeError as error:
        # The domain has no IDNA form.
        raise ValidationError({"email": EmailValidator.message}) from error
    except OSError as error:
        logger.exception("Sending a sign-in email through EMAIL_URL failed.")
        raise MailUnavailable from error


def send_magic_link(email: str, client_address: str) -> None:
    code = generate_code()
    token = create_magic_link(email, client_address, code)
    content = EmailContent(
        subject=_("Sign in to Onefold"),
        paragraphs=[_("Open the link on your phone, or type this code in the app.")],
        code=code,
        action_label=_("Sign in"),
        action_url=f"{settings.PUBLIC_URL}/sign-in?token={token}",
        footnote=str(EXPIRY_FOOTNOTE),
    )
    send_sign_in_email(email, content)


def list_usable_links() -> QuerySet[MagicLink]:
    return MagicLink.objects.filter(expires_at__gt=timezone.now())


def get_link_by_token(token: str) -> MagicLink:
    link = list_usable_links().filter(token_digest=get_digest(token)).first()
    if link is None:
        raise InvalidSignIn
    return link


def get_link_by_code(email: str, code: str) -> MagicLink:
    links = list_usable_links().filter(email=email, failed_attempt_count__lt=MAX_CODE_ATTEMPTS)
    limit_error = InvalidSignIn(_("Too many wrong codes. Open the link in the email instead."))
    with transaction.atomic():
        # The lock serializes concurrent guesses, so that each one counts.
        if list(links.select_for_update().order_by("id")):
            link = links.filter(code_digest=get_digest(code)).first()
            # Without a daily limit, new links would allow 2,400 guesses a day at one address.
            count_attempt(f"sign-in:code:{email}", link is not None, limit_error)
            if link:
                return link
            links.update(failed_attempt_count=F("failed_attempt_count") + 1)
    raise InvalidSignIn(_("That code is wrong or has expired. Check it, or ask for a new one."))


def consume_link(link: MagicLink) -> None:
    deleted_count, _counts = link.delete()
    if deleted_count == 0:
        # A concurrent request has redeemed it.
        raise InvalidSignIn
