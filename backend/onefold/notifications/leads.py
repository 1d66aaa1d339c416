from uuid import UUID

from django.utils.translation import gettext_lazy as _

from onefold.accounts.models import Member
from onefold.core.actors import Actor, Role
from onefold.core.models import TenantModel
from onefold.notifications.services import notify_member

# A form and a booking send their own kind of notification, which covers the new contact.
TITLES_BY_SOURCE = {
    "email": _("New lead by email"),
    "sms": _("New lead by SMS"),
    "webhook": _("New lead from a webhook"),
}


def notify_of_lead(actor: Actor, contact: TenantModel, name: str, owner_id: UUID | None) -> None:
    """Tell `owner_id`, or else the organization's owners, of a contact that a visitor created."""
    if title := TITLES_BY_SOURCE.get(actor.source):
        owner_ids = Member.objects.filter(role=Role.OWNER).values_list("user_id", flat=True)
        for user_id in [owner_id] if owner_id else owner_ids:
            notify_member(actor, user_id, "lead", title, name, contact, contact.id)
