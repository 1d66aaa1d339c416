from datetime import timedelta
from typing import TYPE_CHECKING, Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone, translation
from django.utils.text import Truncator

from onefold.accounts.models import Member, MemberStatus
from onefold.core.actors import STAFF_ROLES, Actor
from onefold.core.models import TenantModel
from onefold.core.realtime import publish_event
from onefold.notifications.models import Notification

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise

EMAIL_DELAY = timedelta(minutes=15)
MAX_TEXT_LENGTH = 500


def notify_member(
    actor: Actor,
    user_id: UUID | None,
    kind: str,
    title: "StrOrPromise",
    body: "StrOrPromise" = "",
    record: TenantModel | None = None,
    contact_id: UUID | None = None,
) -> Notification | None:
    """Notify the active staff member `user_id`, unless that member is `actor`.

    Pass `title` and `body` as lazy strings (gettext_lazy, format_lazy): they are rendered in the
    recipient's language. The notification opens `record`, and is erased with `contact_id`.
    """
    if user_id is None or user_id == actor.user_id:
        return None
    members = Member.objects.filter(
        user_id=user_id, role__in=STAFF_ROLES, status=MemberStatus.ACTIVE
    )
    language = members.values_list("user__language", flat=True).first()
    if language is None:
        return None
    with translation.override(language):
        notification = Notification.objects.create(
            recipient_id=user_id,
            actor_id=actor.user_id,
            contact_id=contact_id,
            kind=kind,
            title=Truncator(str(title)).chars(MAX_TEXT_LENGTH),
            body=Truncator(str(body)).chars(MAX_TEXT_LENGTH),
            resource=record.resource_name if record else "",
            record_id=record.pk if record else None,
            email_due_at=timezone.now() + EMAIL_DELAY,
        )
    publish_notifications(user_id)
    return notification


def list_unread_notifications(user_id: UUID | None) -> QuerySet[Notification]:
    return Notification.objects.filter(recipient=user_id, read_at=None)


def mark_notifications_read(actor: Actor, **lookup: Any) -> None:
    """Mark the actor's notifications that match `lookup` as read, which cancels their email."""
    unread = list_unread_notifications(actor.user_id).filter(**lookup)
    if actor.user_id and unread.update(read_at=timezone.now(), email_due_at=None):
        publish_notifications(actor.user_id)


def publish_notifications(user_id: UUID) -> None:
    payload = {"type": "record.changed", "resource": Notification.resource_name, "id": None}
    publish_event(payload, roles=(), user_ids=[user_id])
