"""What a staff member does from the composer: start a thread, or add a message to one."""

from typing import Any

from django.utils.translation import gettext as _
from rest_framework.exceptions import PermissionDenied, ValidationError

from onefold.core.actors import TEAM_ROLES, Actor
from onefold.inbox import chat, threads
from onefold.inbox.consent import choose_address
from onefold.inbox.models import MAX_SMS_LENGTH, Channel, Message, Thread, ThreadKind
from onefold.inbox.routing import find_sms_thread
from onefold.inbox.sending import MessageContent, send_message


def get_or_create_thread(actor: Actor, values: dict[str, Any]) -> Thread:
    """Create a thread. A contact has one for SMS and one for chat, and so has a set of members."""
    contact, channel = values["contact"], values["channel"]
    if contact is None and values["participants"] and actor.user_id:
        user_ids = {actor.user_id, *(user.id for user in values["participants"])}
        return chat.get_or_create_direct_thread(user_ids)
    if contact is None:
        return chat.create_team_thread(values["subject"].lstrip("# "))
    if actor.role not in TEAM_ROLES:
        raise PermissionDenied(_("Educators cannot answer contacts."))
    if channel == Channel.CHAT:
        return chat.get_or_create_portal_thread(contact)
    if channel == Channel.SMS and (thread := find_sms_thread(contact)):
        return thread
    return Thread.objects.create(
        contact=contact,
        channel=channel,
        subject=values["subject"],
        address=choose_address(contact, channel),
    )


def start_thread(actor: Actor, values: dict[str, Any]) -> Thread:
    if (stored := find_stored_message(actor, values)) and stored.thread:
        return stored.thread
    thread = get_or_create_thread(actor, values)
    if values["body"] or values["files"]:
        post_message(actor, thread, values)
    else:
        threads.publish_thread(thread)
    return thread


def find_stored_message(actor: Actor, values: dict[str, Any]) -> Message | None:
    visible_threads = threads.list_visible_threads(actor)
    own_messages = Message.objects.filter(author=actor.user_id, thread__in=visible_threads)
    return threads.find_replayed_message(own_messages, values.get("id"))


def check_message(thread: Thread, channel: str, values: dict[str, Any]) -> None:
    if not (values["body"] or values["files"]):
        raise ValidationError({"body": _("Write a message or attach a file.")})
    if values["is_note"]:
        return
    is_external = thread.kind == ThreadKind.EXTERNAL
    if not (thread.channel == Channel.CHAT if channel == Channel.CHAT else is_external):
        raise ValidationError({"channel": _("This conversation cannot use that channel.")})
    if channel == Channel.SMS and len(values["body"]) > MAX_SMS_LENGTH:
        raise ValidationError({"body": _("A text has at most %d characters.") % MAX_SMS_LENGTH})


def post_message(actor: Actor, thread: Thread, values: dict[str, Any]) -> Message:
    if stored := find_stored_message(actor, values):
        return stored
    channel = values.get("channel", thread.channel)
    check_message(thread, channel, values)
    body, files, message_id = values["body"], values["files"], values.get("id")
    if values["is_note"] or channel == Channel.CHAT:
        is_note = values["is_note"] and thread.kind == ThreadKind.EXTERNAL
        return chat.post_chat_message(actor, thread, body, files, is_note, message_id)
    content = MessageContent(channel, body, values["subject"], files=files)
    return send_message(actor, thread.contact, content, thread, message_id)
