from onefold.accounts.models import Member, MemberStatus
from onefold.administration.invitations import email_invitation
from onefold.core.actors import STAFF_ROLES
from onefold.core.events import subscribe
from onefold.core.models import Event


@subscribe("member.invited")
def deliver_invitation(event: Event) -> None:
    members = Member.objects.filter(role__in=STAFF_ROLES).exclude(status=MemberStatus.REMOVED)
    if member := members.filter(id=event.record_id).first():
        email_invitation(member, event.actor.display_name if event.actor else "Onefold")
