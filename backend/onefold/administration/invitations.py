"""The invitation email, and the page that it links to. Neither holds a credential."""

import logging
from urllib.parse import urlencode

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.utils import translation
from django.utils.translation import gettext as _
from django.views.decorators.http import require_safe

from onefold.accounts.models import Member
from onefold.core.mail import EmailContent, build_email
from onefold.core.pages import render_page
from onefold.providers.email import get_sender, open_smtp
from onefold.providers.errors import ProviderError
from onefold.providers.models import ProviderKind
from onefold.providers.services import find_provider

logger = logging.getLogger(__name__)


def email_invitation(member: Member, inviter_name: str) -> None:
    """Send through the organization's email provider, or else through EMAIL_URL."""
    email, organization = member.user.email, member.organization
    with translation.override(member.user.language):
        names = {"inviter": inviter_name, "organization": organization.name}
        content = EmailContent(
            subject=_("Join %(organization)s on Onefold") % names,
            paragraphs=[
                _("%(inviter)s has invited you to work with %(organization)s.") % names,
                _("Open the link on your phone, and sign in as %s.") % email,
            ],
            action_label=_("Join your team"),
            action_url=f"{settings.PUBLIC_URL}/join?{urlencode({'email': email})}",
        )
        message = build_email(email, content, organization)
    try:
        if provider := find_provider(ProviderKind.EMAIL):
            message.from_email = get_sender(provider)
            with open_smtp(provider) as connection:
                connection.send_email(message)
        else:
            message.send()
    except (OSError, ProviderError):
        logger.warning("Sending the invitation of member %s failed.", member.id, exc_info=True)


@require_safe
def render_invitation_page(request: HttpRequest) -> HttpResponse:
    query = urlencode({"server": settings.PUBLIC_URL, "email": request.GET.get("email", "")})
    context = {"app_link": f"{settings.APP_URL}sign-in?{query}", "server_url": settings.PUBLIC_URL}
    return render_page(request, "administration/invitation.html", context)
