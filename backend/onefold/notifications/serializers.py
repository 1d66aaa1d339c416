from rest_framework import serializers

from onefold.core.serializers import ColumnSerializer, Serializer
from onefold.notifications.kinds import NOTIFICATION_KINDS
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


class PhoneAlertListSerializer(Serializer):
    results = NotificationSerializer(many=True)


class NotificationPreferenceSerializer(Serializer):
    kind = serializers.ChoiceField(NOTIFICATION_KINDS)
    in_app = serializers.BooleanField()
    email = serializers.BooleanField()
    phone = serializers.BooleanField()


class NotificationPreferenceListSerializer(Serializer):
    results = NotificationPreferenceSerializer(many=True)


class NotificationPreferenceChangeSerializer(Serializer):
    kind = serializers.ChoiceField(NOTIFICATION_KINDS)
    in_app = serializers.BooleanField(required=False)
    email = serializers.BooleanField(required=False)
    phone = serializers.BooleanField(required=False)
