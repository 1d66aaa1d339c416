from uuid import UUID

from onefold.contacts.models import Contact
from onefold.core.actors import Actor
from onefold.core.realtime import publish_change
from onefold.scheduling.models import Attendee, Meeting


def prepare_contact_merge(actor: Actor, target: Contact, source: Contact) -> dict[UUID, UUID]:
    """Keep one attendee of each meeting that both contacts attend."""
    meeting_ids = Attendee.objects.filter(contact=target).values("meeting_id")
    Attendee.objects.filter(contact=source, meeting__in=meeting_ids).delete()
    publish_change(Meeting.resource_name)
    return {}
