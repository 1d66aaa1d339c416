from onefold.contacts.models import Contact
from onefold.core.actors import Actor
from onefold.core.realtime import publish_change
from onefold.scheduling.models import Attendee, Meeting


def prepare_contact_erasure(actor: Actor, contact: Contact) -> None:
    """Delete the meetings that only `contact` attended, with their notes and recordings."""
    meeting_ids = Attendee.objects.filter(contact=contact).values("meeting_id")
    other_attendees = Attendee.objects.filter(meeting__in=meeting_ids).exclude(contact=contact)
    meetings = Meeting.objects.filter(id__in=meeting_ids)
    meetings.exclude(id__in=other_attendees.values("meeting_id")).delete()
    publish_change(Meeting.resource_name)
