"""Threads: who sees them, who has read them, and what adding a message changes."""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone
from django.utils.text import Truncator
from django.utils.translation import gettext as _

from onefold.accounts.models import Member, MemberStatus
from onefold.core.actors import STAFF_ROLES, TEAM_ROLES, Actor, Role
from onefold.core.errors import Conflict
from onefold.core.events import record_event
from onefold.core.models import Event
from onefold.core.realtime import publish_event
from onefold.core.statements import reuse_statement
from onefold.core.tenancy import find_organization_id, reuse_queryset
from onefold.core.text import fold_text, to_camel_case
from onefold.files.models import StoredFile
from onefold.inbox.models import (
    Channel,
    Message,
    MessageAttachment,
    Thread,
    ThreadKind,
    ThreadParticipant,
    ThreadStatus,
    UnreadMark,
)
from onefold.notifications.assignments import notify_assignee
from onefold.notifications.services import mark_notifications_read

EXCERPT_LENGTH = 140
SEARCHED_LENGTH = 5000
SIGNATURE_SEPARATOR = "\n-- \n"
ROLES_BY_KIND: dict[str, frozenset[Role]] = {
    ThreadKind.EXTERNAL: TEAM_ROLES,
    ThreadKind.TEAM: STAFF_ROLES,
    ThreadKind.DIRECT: frozenset(),
}


@reuse_queryset
def list_visible_threads(actor: Actor) -> QuerySet[Thread]:
    kinds = [kind for kind, roles in ROLES_BY_KIND.items() if actor.role in roles]
    joined_ids = ThreadParticipant.objects.filter(user=actor.reader_id).values("thread_id")
    return Thread.objects.filter(Q(kind__in=kinds) | Q(id__in=joined_ids), contact__deleted_at=None)


def list_unread_thread_ids(actor: Actor) -> QuerySet[UnreadMark, Any]:
    return UnreadMark.objects.filter(user=actor.user_id).values("thread_id")


@reuse_statement
def select_unread_threads(actor: Actor) -> QuerySet[Thread]:
    return list_visible_threads(actor).filter(id__in=list_unread_thread_ids(actor))


def count_unread_threads(actor: Actor) -> int:
    return select_unread_threads(actor).fetch_count()


def list_participant_ids(thread: Thread) -> list[UUID]:
    if thread.kind != ThreadKind.DIRECT:
        return []
    return list(ThreadParticipant.objects.filter(thread=thread).values_list("user_id", flat=True))


def list_readers(thread: Thread) -> QuerySet[Member]:
    """List the active staff members who can see `thread`."""
    can_read = Q(role__in=ROLES_BY_KIND[thread.kind]) | Q(user__in=list_participant_ids(thread))
    return Member.objects.filter(can_read, role__in=STAFF_ROLES, status=MemberStatus.ACTIVE)


def publish_to_readers(thread: Thread, *payloads: dict[str, Any]) -> None:
    participant_ids = list_participant_ids(thread)
    for payload in payloads:
        publish_event(payload, ROLES_BY_KIND[thread.kind], participant_ids)


def build_update_payload(thread: Thread) -> dict[str, Any]:
    return {"type": "thread.updated", "threadId": thread.id}


def publish_thread(thread: Thread) -> None:
    publish_to_readers(thread, build_update_payload(thread))


def publish_message(thread: Thread, message: Message) -> None:
    payload = {"type": "message.new", "threadId": thread.id, "messageId": message.id}
    publish_to_readers(thread, payload, build_update_payload(thread))
    if thread.channel == message.channel == Channel.CHAT and thread.contact_id:
        guest_ids = [] if message.is_note else [thread.contact_id]
        publish_event(payload, roles=(), contact_ids=guest_ids)


def flatten_body(body: str) -> str:
    """Return `body` on one line, without its signature or marketing footer."""
    return " ".join(body.partition(SIGNATURE_SEPARATOR)[0].split())


def get_excerpt(message: Message) -> str:
    return Truncator(flatten_body(message.body[:1000])).chars(EXCERPT_LENGTH)


def build_search_text(message: Message) -> str:
    # The leading space lets a short search term match the start of the first word.
    words = f"{message.subject} {message.body[:SEARCHED_LENGTH]}".split()
    return " " + fold_text(" ".join(words))


def find_replayed_message(
    own_messages: QuerySet[Message], message_id: UUID | None
) -> Message | None:
    """Return the message that an earlier request created with the client's `message_id`.

    Raises Conflict if a message outside `own_messages` has that id.
    """
    if message_id is None or find_organization_id(Message, id=message_id) is None:
        return None
    if message := own_messages.filter(id=message_id).first():
        return message
    raise Conflict(_("This id is already in use."), "id_conflict")


def add_message(thread: Thread, message: Message, files: Sequence[StoredFile] = ()) -> None:
    """Save `message` in `thread`, and notify the thread's readers after commit."""
    message.thread = thread
    message.search_text = build_search_text(message)
    # A stored message is not locked, and a delivery report can have changed its status.
    message.save(update_fields=None if message._state.adding else ["thread", "search_text"])
    MessageAttachment.objects.bulk_create(
        MessageAttachment(message=message, file=file) for file in files
    )
    values = {"last_message": message, "last_message_at": message.sent_at}
    if Channel.CHAT not in (thread.channel, message.channel):
        values |= {"channel": message.channel}
    is_latest = Q(last_message=None) | Q(last_message_at__lte=message.sent_at)
    Thread.objects.filter(is_latest, id=thread.id).update(**values, updated_at=timezone.now())
    publish_message(thread, message)


def record_message_event(actor: Actor, verb: str, message: Message) -> None:
    record_event(
        actor,
        verb,
        message,
        message.contact_id,
        threadId=message.thread_id,
        channel=message.channel,
        subject=message.subject,
        excerpt=get_excerpt(message),
    )


def reopen_thread(thread: Thread) -> None:
    Thread.objects.filter(id=thread.id, status=ThreadStatus.CLOSED).update(status=ThreadStatus.OPEN)


def mark_unread(thread: Thread, user_ids: Iterable[UUID]) -> None:
    marks = [UnreadMark(thread=thread, user_id=user_id) for user_id in sorted(user_ids)]
    UnreadMark.objects.bulk_create(marks, ignore_conflicts=True)


def request_attention(thread: Thread, author_id: UUID | None = None) -> None:
    """Reopen `thread`, and mark it unread for each of its readers except `author_id`."""
    reopen_thread(thread)
    reader_ids = list_readers(thread).values_list("user_id", flat=True)
    mark_unread(thread, (user_id for user_id in reader_ids if user_id != author_id))


def set_read_state(actor: Actor, thread: Thread, is_read: bool) -> None:
    user_ids = [actor.user_id] if actor.user_id else []
    if is_read:
        mark_notifications_read(actor, record_id=thread.id)
        deleted_count, _counts = UnreadMark.objects.filter(
            thread=thread, user__in=user_ids
        ).delete()
        if not deleted_count:
            return
    else:
        mark_unread(thread, user_ids)
    publish_event(build_update_payload(thread), roles=(), user_ids=user_ids)


@transaction.atomic(savepoint=False)
def update_thread(actor: Actor, thread: Thread, values: dict[str, Any]) -> None:
    """Apply `values` to `thread`, which the caller loaded with select_for_update()."""
    changed_names = thread.assign_values(values)
    if not changed_names:
        return
    thread.save(update_fields=[*changed_names, "updated_at"])
    if "status" in changed_names and thread.status == ThreadStatus.CLOSED:
        UnreadMark.objects.filter(thread=thread).delete()
    if {"assignee", "assignee_id"} & set(changed_names):
        name = thread.contact.display_name if thread.contact else thread.address
        body = " · ".join(filter(None, (name, thread.subject)))
        notify_assignee(actor, thread.assignee_id, thread, body, thread.contact_id)
    if thread.kind == ThreadKind.EXTERNAL:
        record_event(actor, "updated", thread, fields=list(map(to_camel_case, changed_names)))
    publish_thread(thread)


@transaction.atomic(savepoint=False)
def delete_thread(actor: Actor, thread: Thread) -> None:
    publish_thread(thread)
    if thread.kind == ThreadKind.EXTERNAL:
        record_event(actor, "deleted", thread)
    if thread.contact_id:
        # The timeline's excerpts go with the messages.
        entries = Event.objects.filter(contact=thread.contact_id, data__threadId=str(thread.id))
        entries.update(contact=None, data={})
    thread.delete()
