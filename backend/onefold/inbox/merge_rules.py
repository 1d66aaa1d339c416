from uuid import UUID

from onefold.contacts.models import Contact
from onefold.core.actors import Actor
from onefold.inbox import threads
from onefold.inbox.models import Channel, Message, Thread, ThreadStatus, UnreadMark


def combine_threads(kept: Thread, duplicate: Thread) -> None:
    Message.objects.filter(thread=duplicate).update(thread=kept)
    unread_marks = UnreadMark.objects.filter(thread=duplicate)
    threads.mark_unread(kept, unread_marks.values_list("user_id", flat=True))
    latest = max(
        kept, duplicate, key=lambda each: (bool(each.last_message_id), each.last_message_at)
    )
    is_open = ThreadStatus.OPEN in (kept.status, duplicate.status)
    kept.assign_values(
        {
            "last_message_id": latest.last_message_id,
            "last_message_at": latest.last_message_at,
            "assignee_id": kept.assignee_id or duplicate.assignee_id,
            "status": ThreadStatus.OPEN if is_open else ThreadStatus.CLOSED,
        }
    )
    kept.save()
    Thread.objects.filter(id=duplicate.id).delete()
    threads.publish_thread(kept)


def prepare_contact_merge(actor: Actor, target: Contact, source: Contact) -> dict[UUID, UUID]:
    """Combine the portal conversations, of which a contact has one. Other threads only move."""
    portal_threads = Thread.objects.filter(channel=Channel.CHAT).select_for_update()
    kept, duplicate = (portal_threads.filter(contact=each).first() for each in (target, source))
    if not (kept and duplicate):
        return {}
    combine_threads(kept, duplicate)
    return {duplicate.id: kept.id}
