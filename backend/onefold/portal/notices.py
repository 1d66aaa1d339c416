"""What a client learns of a change: an email, and an event on their socket."""

from collections.abc import Sequence
from datetime import timedelta
from typing import TYPE_CHECKING
from urllib.parse import urlencode
from uuid import UUID

from django.conf import settings
from django.utils import translation
from django.utils.text import format_lazy
from django.utils.translation import gettext as _

from onefold.core.actors import Actor, Role
from onefold.core.mail import EmailContent
from onefold.core.rate_limits import RateLimited, enforce_rate_limit
from onefold.core.realtime import publish_change
from onefold.files.models import StoredFile
from onefold.guests.services import email_guest, find_guest

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise

THROTTLE_WINDOW = timedelta(minutes=10)


def get_portal_path(organization_id: UUID, page: str = "") -> str:
    return f"/client/{organization_id}/{page}".rstrip("/")


def get_portal_url(organization_id: UUID, page: str = "") -> str:
    return settings.PUBLIC_URL + get_portal_path(organization_id, page)


def publish_portal_change(contact_id: UUID) -> None:
    publish_change("portal", roles=(), contact_ids=[contact_id])


def is_throttled(key: str) -> bool:
    """Return False for the first call with `key` in THROTTLE_WINDOW, and True for the others."""
    try:
        enforce_rate_limit(f"portal-notice:{key}", 1, THROTTLE_WINDOW)
    except RateLimited:
        return True
    return False


def email_client(
    actor: Actor,
    contact_id: UUID,
    subject: "StrOrPromise",
    paragraph: "StrOrPromise",
    page: str = "",
    title: str = "",
    files: Sequence[StoredFile] = (),
) -> bool:
    """Queue an email that links to `page`. Return False without a client or a usable address.

    `subject` and `paragraph` are lazy strings, which may contain {organization} and {title}.
    """
    member = find_guest(contact_id, Role.CLIENT)
    if member is None:
        return False
    names = {"organization": actor.organization.name, "title": title}
    query = urlencode({"email": member.user.email})
    with translation.override(member.user.language):
        content = EmailContent(
            subject=str(format_lazy(subject, **names)),
            paragraphs=[str(format_lazy(paragraph, **names))],
            action_label=_("Open your portal"),
            action_url=f"{get_portal_url(actor.organization.id, page)}?{query}",
            footnote=_("Sign in as %s, on the web or in the Onefold app.") % member.user.email,
        )
        return email_guest(actor, member, content, files)
