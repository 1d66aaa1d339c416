from uuid import UUID

from django.utils.translation import gettext_lazy as _

from onefold.core.actors import Actor
from onefold.core.models import TenantModel
from onefold.notifications.services import notify_member

TITLES_BY_RESOURCE = {
    "contacts": _("Contact assigned to you"),
    "deals": _("Deal assigned to you"),
    "meetings": _("Meeting assigned to you"),
    "tasks": _("Task assigned to you"),
    "threads": _("Conversation assigned to you"),
}
# An import would send thousands. A form and a booking send their own kind.
SILENT_SOURCES = {"import", "form", "booking"}


def notify_assignee(
    actor: Actor, user_id: UUID | None, record: TenantModel, name: str, contact_id: UUID | None
) -> None:
    """Tell `user_id` that the record called `name` is now theirs."""
    if actor.source not in SILENT_SOURCES:
        title = TITLES_BY_RESOURCE[record.resource_name]
        notify_member(actor, user_id, "assignment", title, name, record, contact_id)
