from rest_framework import serializers

from onefold.core.serializers import ColumnSerializer
from onefold.notifications.models import Notification


class NotificationSerializer(ColumnSerializer[Notification]):
    actor_name = serializers.CharField(source="actor.display_name", allow_null=True)

    class Meta:
        model = Notification
        fields = (
            "id",
            "kind",
            "title",
            "body",
            "actor_name",
            "resource",
            "record_id",
            "read_at",
            "created_at",
        )
