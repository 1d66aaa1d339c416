from datetime import timedelta
from typing import TYPE_CHECKING, Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone, translation
from django.utils.text import Truncator

from onefold.accounts.models import Member, MemberStatus
from onefold.core.actors import STAFF_ROLES, Actor
from onefold.core.models import TenantModel
from onefold.core.realtime import publish_change
from onefold.notifications.kinds import NotificationKind
from onefold.notifications.models import Notification
from onefold.notifications.preferences import get_preference

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise

EMAIL_DELAY = timedelta(minutes=15)
MAX_TEXT_LENGTH = 500
MAX_ALERT_AGE = timedelta(days=3)
MAX_ALERT_COUNT = 10


def list_active_memberships(user_id: UUID) -> QuerySet[Member]:
    return Member.objects.filter(user_id=user_id, role__in=STAFF_ROLES, status=MemberStatus.ACTIVE)


def notify_member(
    actor: Actor,
    user_id: UUID | None,
    kind: NotificationKind,
    title: "StrOrPromise",
    body: "StrOrPromise" = "",
    record: TenantModel | None = None,
    contact_id: UUID | None = None,
) -> Notification | None:
    """Notify the active staff member `user_id` on their chosen channels, unless they are `actor`.

    Pass `title` and `body` as lazy strings (gettext_lazy, format_lazy): they are rendered in the
    recipient's language. The notification opens `record`, and is erased with `contact_id`.
    """
    if user_id is None or user_id == actor.user_id:
        return None
    language = list_active_memberships(user_id).values_list("user__language", flat=True).first()
    if language is None:
        return None
    preference = get_preference(user_id, kind)
    if not (preference.in_app or preference.email or preference.phone):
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
            email_due_at=timezone.now() + EMAIL_DELAY if preference.email else None,
            is_listed=preference.in_app,
            alerts_phone=preference.phone,
        )
    publish_notifications(user_id)
    return notification


def list_unread_notifications(user_id: UUID | None) -> QuerySet[Notification]:
    return Notification.objects.filter(recipient=user_id, read_at=None)


def list_phone_alerts(user_id: UUID | None) -> QuerySet[Notification]:
    """List the newest unread notifications that a phone's background refresh should show."""
    recent = list_unread_notifications(user_id).filter(
        alerts_phone=True, created_at__gt=timezone.now() - MAX_ALERT_AGE
    )
    return recent.order_by("-created_at", "-id")[:MAX_ALERT_COUNT]


def mark_notifications_read(actor: Actor, **lookup: Any) -> None:
    """Mark the actor's notifications that match `lookup` as read, which cancels their email."""
    unread = list_unread_notifications(actor.reader_id).filter(**lookup)
    if actor.user_id and unread.update(read_at=timezone.now(), email_due_at=None):
        publish_notifications(actor.user_id)


def publish_notifications(user_id: UUID) -> None:
    publish_change(Notification.resource_name, roles=(), user_ids=[user_id])
