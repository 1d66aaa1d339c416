from onefold.accounts.models import Member
from onefold.core.events import subscribe
from onefold.core.models import Event
from onefold.core.realtime import reauthorize_sockets


@subscribe("contact.deleted")
def close_guest_sockets(event: Event) -> None:
    for user_id in Member.objects.filter(contact=event.record_id).values_list("user_id", flat=True):
        reauthorize_sockets(user_id)
