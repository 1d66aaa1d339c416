from django.utils.translation import gettext_lazy as _
from rest_framework import serializers
from rest_framework.exceptions import ValidationError

from onefold.core.events import ALL_EVENTS
from onefold.core.instants import InstantField
from onefold.core.outgoing_http import validate_url
from onefold.core.serializers import ColumnSerializer, Serializer
from onefold.webhooks.event_types import EVENT_TYPES
from onefold.webhooks.models import DisabledReason, Webhook, WebhookDelivery


class EventTypesField(serializers.ListField):
    child = serializers.CharField(max_length=100)

    def to_internal_value(self, data: list[str]) -> list[str]:
        event_types = sorted(set(super().to_internal_value(data)))
        for event_type in event_types:
            if event_type != ALL_EVENTS and event_type not in EVENT_TYPES:
                raise ValidationError(_("There is no event named %s.") % event_type)
        return [ALL_EVENTS] if ALL_EVENTS in event_types else event_types


class WebhookSerializer(ColumnSerializer[Webhook]):
    id = serializers.UUIDField(read_only=True)
    url = serializers.CharField(label=_("address"), max_length=2000, validators=[validate_url])
    event_types = EventTypesField(required=False, help_text='`["*"]` subscribes to every event.')
    disabled_reason = serializers.ChoiceField(
        DisabledReason.choices, allow_blank=True, read_only=True
    )

    class Meta:
        model = Webhook
        fields: tuple[str, ...] = (
            "id",
            "name",
            "url",
            "event_types",
            "is_enabled",
            "disabled_reason",
            "is_failing",
            "created_at",
            "updated_at",
        )


class WebhookWithSecretSerializer(WebhookSerializer):
    secret = serializers.CharField(read_only=True)

    class Meta(WebhookSerializer.Meta):
        fields = (*WebhookSerializer.Meta.fields, "secret")


class WebhookEventTypesSerializer(Serializer):
    event_types = serializers.ListField(child=serializers.CharField())


class WebhookDeliverySerializer(ColumnSerializer[WebhookDelivery]):
    id = serializers.UUIDField(help_text="The value of the webhook-id header.")
    webhook_id = serializers.UUIDField()
    next_attempt_at = InstantField(source="due_at", allow_null=True)

    class Meta:
        model = WebhookDelivery
        fields = (
            "id",
            "webhook_id",
            "event_type",
            "body",
            "status",
            "failure",
            "attempt_count",
            "attempted_at",
            "next_attempt_at",
            "response_status",
            "response_excerpt",
            "duration_ms",
            "created_at",
        )
