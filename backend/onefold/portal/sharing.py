"""Files in a portal, from the team or from the client."""

from typing import Any

from django.db import transaction
from django.utils.text import format_lazy
from django.utils.translation import gettext_lazy as _

from onefold.contacts.models import Contact
from onefold.contacts.services import record_activity
from onefold.core.actors import Actor
from onefold.core.events import record_event
from onefold.files.models import StoredFile
from onefold.notifications.services import notify_member
from onefold.portal.models import PortalFile
from onefold.portal.notices import email_client, is_throttled, publish_portal_change


@transaction.atomic
def share_file(actor: Actor, contact: Contact, file: StoredFile, **values: Any) -> PortalFile:
    """Add `file` to `contact`'s portal and notify the other party. `values` may set id and name."""
    is_from_client = actor.contact_id is not None
    portal_file = PortalFile.objects.create(
        contact=contact, file=file, is_from_client=is_from_client, **{"name": file.name, **values}
    )
    verb = "uploaded" if is_from_client else "shared"
    record_event(actor, verb, portal_file, contact.id, name=portal_file.name)
    publish_portal_change(contact.id)
    if is_from_client:
        record_activity(contact.id)
        title = format_lazy(_("{name} uploaded a file"), name=contact.display_name)
        notify_member(
            actor, contact.owner_id, "portal", title, portal_file.name, contact, contact.id
        )
    elif not is_throttled(f"files:{contact.id}"):
        subject = _("New files from {organization}")
        paragraph = _("{organization} has added “{title}” to your portal.")
        email_client(actor, contact.id, subject, paragraph, "files", portal_file.name)
    return portal_file


@transaction.atomic
def remove_file(actor: Actor, portal_file: PortalFile) -> None:
    record_event(actor, "deleted", portal_file)
    publish_portal_change(portal_file.contact_id)
    portal_file.delete()
