from uuid import UUID

from onefold.core.realtime import publish_change
from onefold.notifications.kinds import NOTIFICATION_KINDS, NotificationKind
from onefold.notifications.models import NotificationPreference


def get_preference(user_id: UUID, kind: NotificationKind) -> NotificationPreference:
    """Return the stored preference, or an unsaved one with the defaults."""
    stored = NotificationPreference.objects.filter(user=user_id, kind=kind).first()
    return stored or NotificationPreference(user_id=user_id, kind=kind)


def list_preferences(user_id: UUID) -> list[NotificationPreference]:
    """Return one preference for each kind, with the defaults where none is stored."""
    stored = {each.kind: each for each in NotificationPreference.objects.filter(user=user_id)}
    return [
        stored.get(kind) or NotificationPreference(user_id=user_id, kind=kind)
        for kind in NOTIFICATION_KINDS
    ]


def update_preference(user_id: UUID, kind: NotificationKind, **channels: bool) -> None:
    NotificationPreference.objects.update_or_create(user_id=user_id, kind=kind, defaults=channels)
    publish_change("notification-preferences", roles=(), user_ids=[user_id])
