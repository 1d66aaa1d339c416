"""Who can open a contact's portal."""

from datetime import timedelta
from typing import Any

from django.db import transaction
from django.utils.translation import gettext_lazy as _

from onefold.accounts.models import Member
from onefold.contacts.models import Contact
from onefold.core.actors import Actor, Role
from onefold.core.errors import Conflict
from onefold.core.rate_limits import enforce_rate_limit
from onefold.guests.services import find_guest, invite_guest
from onefold.portal.notices import email_client, get_portal_url

INVITATIONS_PER_HOUR = 5


@transaction.atomic
def invite_client(actor: Actor, contact: Contact) -> Member:
    """Give the contact's current email access to the portal, and send the invitation."""
    member = invite_guest(actor, contact, Role.CLIENT)
    enforce_rate_limit(f"portal-invitation:{member.id}", INVITATIONS_PER_HOUR, timedelta(hours=1))
    subject = _("Your client portal at {organization}")
    paragraph = _("{organization} has invited you to share files, sign contracts and message them.")
    if not email_client(actor, contact.id, subject, paragraph):
        raise Conflict(str(_("Email to this address bounced before.")), "message_refused")
    return member


def describe_access(contact: Contact) -> dict[str, Any]:
    member = find_guest(contact.id, Role.CLIENT)
    return {
        "status": member.status if member else "none",
        "email": member.user.email if member else "",
        "web_url": get_portal_url(contact.organization_id),
    }
