"""Messages that stay inside Onefold: team chat, team-only notes and portal conversations."""

import re
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db import transaction
from django.utils.translation import gettext_lazy as _
from rest_framework.exceptions import ValidationError

from onefold.contacts.models import Contact
from onefold.contacts.services import record_activity
from onefold.core.actors import Actor
from onefold.core.text import fold_text
from onefold.files.models import StoredFile
from onefold.inbox import threads
from onefold.inbox.models import (
    Channel,
    Direction,
    Message,
    MessageStatus,
    Thread,
    ThreadKind,
    ThreadParticipant,
)
from onefold.notifications.services import notify_member


def check_chat_name(name: str, thread_id: UUID | None = None) -> None:
    if not name:
        raise ValidationError({"subject": _("Give the channel a name.")})
    matches = Thread.objects.filter(kind=ThreadKind.TEAM, subject__iexact=name)
    if any(match_id != thread_id for match_id in matches.values_list("id", flat=True)):
        raise ValidationError({"subject": _("A channel with this name exists already.")})


def create_team_thread(name: str) -> Thread:
    check_chat_name(name)
    return Thread.objects.create(kind=ThreadKind.TEAM, channel=Channel.CHAT, subject=name)


def get_or_create_direct_thread(user_ids: set[UUID]) -> Thread:
    sorted_ids = sorted(user_ids)
    joined_ids = ThreadParticipant.objects.filter(user=sorted_ids[0]).values("thread_id")
    groups = ThreadParticipant.objects.filter(thread__in=joined_ids).values("thread_id")
    matches = groups.annotate(ids=ArrayAgg("user_id", order_by="user_id")).filter(ids=sorted_ids)
    if thread := Thread.objects.filter(id__in=matches.values("thread_id")).first():
        return thread
    thread = Thread.objects.create(kind=ThreadKind.DIRECT, channel=Channel.CHAT)
    ThreadParticipant.objects.bulk_create(
        ThreadParticipant(thread=thread, user_id=user_id) for user_id in sorted_ids
    )
    return thread


def get_or_create_portal_thread(contact: Contact) -> Thread:
    thread = Thread.objects.filter(contact=contact, channel=Channel.CHAT).first()
    return thread or Thread.objects.create(contact=contact, channel=Channel.CHAT)


def find_mentioned_ids(thread: Thread, body: str) -> set[UUID]:
    """Find the thread's readers whom `body` names as @Full Name or as @First."""
    if "@" not in body:
        return set()
    ids_by_name: dict[str, set[UUID]] = {}
    for user_id, name in threads.list_readers(thread).values_list("user_id", "user__display_name"):
        words = fold_text(name).split()
        for handle in filter(None, (" ".join(words), "".join(words[:1]))):
            ids_by_name.setdefault(handle, set()).add(user_id)
    # The longest name comes first, so that "@Leo Novak" does not also name every other Leo.
    names = "|".join(map(re.escape, sorted(ids_by_name, key=len, reverse=True)))
    matches = re.findall(rf"(?<![\w.])@({names})(?!\w)", fold_text(body))
    return {user_id for name in matches for user_id in ids_by_name.get(name, ())}


def notify_readers(actor: Actor, thread: Thread, message: Message) -> None:
    mentioned_ids = find_mentioned_ids(thread, message.body)
    excerpt = threads.get_excerpt(message)
    for user_id in mentioned_ids:
        title = _("You were mentioned")
        notify_member(actor, user_id, "mention", title, excerpt, thread, thread.contact_id)
    if message.is_note:
        user_ids = mentioned_ids | {thread.assignee_id}
        threads.mark_unread(thread, (each for each in user_ids if each and each != actor.user_id))
    else:
        threads.request_attention(thread, actor.user_id)


@transaction.atomic(savepoint=False)
def post_chat_message(
    actor: Actor,
    thread: Thread,
    body: str,
    files: Sequence[StoredFile] = (),
    is_note: bool = False,
    message_id: UUID | None = None,
) -> Message:
    """Add a chat message or a note. An actor with a contact_id posts as that portal client."""
    is_from_client = actor.contact_id is not None
    is_with_client = thread.kind == ThreadKind.EXTERNAL and not is_note
    message = Message(
        contact_id=thread.contact_id,
        author_id=None if is_from_client else actor.user_id,
        channel=Channel.CHAT,
        direction=Direction.IN if is_from_client else Direction.OUT,
        status=MessageStatus.SENT,
        is_note=is_note,
        body=body,
    )
    message.id = message_id or message.id
    if is_with_client:
        facts: dict[str, Any] = {"last_reply_at": message.sent_at} if is_from_client else {}
        record_activity(thread.contact_id, **facts)
    threads.add_message(thread, message, files)
    if is_from_client:
        threads.request_attention(thread)
        threads.record_message_event(actor, "received", message)
    elif is_with_client:
        threads.record_message_event(actor, "sent", message)
    else:
        notify_readers(actor, thread, message)
    return message
