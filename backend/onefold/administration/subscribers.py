from onefold.administration.invitations import email_invitation
from onefold.administration.members import list_staff
from onefold.core.events import subscribe
from onefold.core.models import Event


@subscribe("member.invited")
def deliver_invitation(event: Event) -> None:
    if member := list_staff().filter(id=event.record_id).first():
        email_invitation(member, event.actor.display_name if event.actor else "Onefold")
