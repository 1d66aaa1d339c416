"""A portal's sign-in email. A worker sends it, so the request takes as long for any address."""

from contextlib import suppress

from celery import shared_task
from django.utils import translation
from django.utils.translation import gettext as _
from kombu.exceptions import OperationalError
from rest_framework.exceptions import APIException

from onefold.accounts import magic_links
from onefold.core.actors import Role
from onefold.core.mail import EmailContent
from onefold.core.models import Organization
from onefold.core.tenancy import organization_scope
from onefold.guests.services import list_guests
from onefold.portal.notices import get_portal_url


@shared_task
def email_sign_in_link(organization_id: str, email: str, token: str, language: str) -> None:
    """Email the link if `email` is a client's."""
    with organization_scope(organization_id), translation.override(language):
        member = (
            list_guests(Role.CLIENT).filter(user__email=email, contact__deleted_at=None).first()
        )
        if member is None:
            return
        content = EmailContent(
            subject=_("Sign in to your portal at %s") % member.organization.name,
            paragraphs=[_("Use this link to open your files, contracts and messages.")],
            action_label=_("Sign in"),
            action_url=get_portal_url(member.organization_id, f"verify?token={token}"),
            footnote=str(magic_links.EXPIRY_FOOTNOTE),
        )
        # send_sign_in_email() logs the failure, and the client can ask again.
        with suppress(APIException):
            magic_links.send_sign_in_email(email, content, member.organization)


def request_sign_in_link(organization: Organization, email: str, client_address: str) -> None:
    token = magic_links.create_magic_link(email, client_address)
    arguments = (str(organization.id), email, token, translation.get_language())
    try:
        # No row holds the token, so no periodic task could send the link later.
        email_sign_in_link.apply_async(arguments, retry=False)
    except OperationalError as error:
        raise magic_links.MailUnavailable from error
