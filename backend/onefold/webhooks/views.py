from typing import Any

from django.db import transaction
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import ADMIN_ROLES
from onefold.core.realtime import publish_change
from onefold.core.serializers import Row
from onefold.core.viewsets import ReadOnlyViewSet, RecordViewSet
from onefold.webhooks import services, subscriptions
from onefold.webhooks.event_types import EVENT_TYPES
from onefold.webhooks.models import DeliveryStatus, Webhook, WebhookDelivery
from onefold.webhooks.serializers import (
    WebhookDeliverySerializer,
    WebhookEventTypesSerializer,
    WebhookSerializer,
    WebhookWithSecretSerializer,
)


class WebhookFilters(filters.FilterSet):
    search = filters.CharFilter("name", "unaccent__icontains", max_length=200)


class WebhookViewSet(RecordViewSet[Webhook]):
    roles = ADMIN_ROLES
    queryset = Webhook.objects.none()
    serializer_class = WebhookSerializer
    filterset_class = WebhookFilters

    @property
    def has_atomic_writes(self) -> bool:  # type: ignore[override]
        # These responses hold the secret, so no Idempotency-Key may store them.
        return self.action not in {"create", "secret"}

    @property
    def requires_active_subscription(self) -> bool:  # type: ignore[override]
        # Data can be stopped from leaving at any status.
        return self.action != "destroy"

    @extend_schema(responses={201: WebhookWithSecretSerializer})
    def create(self, request: Request, **kwargs: Any) -> Response:
        """Create a webhook. Only this response holds its signing secret."""
        webhook = subscriptions.create_webhook(self.actor, self.validate_body(WebhookSerializer))
        return Response(self.read_row_with_secret(webhook), status.HTTP_201_CREATED)

    @extend_schema(request=None, responses=WebhookWithSecretSerializer)
    @action(detail=True, methods=["post"])
    @transaction.atomic
    def secret(self, request: Request, pk: Any) -> Response:
        """Replace the signing secret. Only this response holds the new one."""
        webhook = self.get_locked_object()
        subscriptions.replace_secret(self.actor, webhook)
        return Response(self.read_row_with_secret(webhook))

    @extend_schema(request=None, responses={202: WebhookDeliverySerializer})
    @action(detail=True, methods=["post"])
    def test(self, request: Request, pk: Any) -> Response:
        """Queue a `webhook.test` delivery, which is attempted once."""
        delivery = services.queue_test_delivery(self.get_locked_object())
        publish_change(delivery.resource_name, delivery.id)
        rows = WebhookDeliverySerializer.read_rows(WebhookDelivery.objects.filter(id=delivery.id))
        return Response(rows[0], status.HTTP_202_ACCEPTED)

    @extend_schema(responses=WebhookEventTypesSerializer)
    @action(detail=False, url_path="event-types")
    def event_types(self, request: Request) -> Response:
        """List the event types that a webhook can subscribe to."""
        return Response({"eventTypes": EVENT_TYPES})

    def read_row_with_secret(self, webhook: Webhook) -> Row:
        return {**self.read_row(webhook.id), "secret": webhook.secret}

    def update_record(self, record: Webhook, values: Row) -> None:
        subscriptions.update_webhook(self.actor, record, values)

    def delete_record(self, record: Webhook) -> None:
        subscriptions.delete_webhook(self.actor, record)


class WebhookDeliveryFilters(filters.FilterSet):
    search = filters.CharFilter("event_type", "icontains", max_length=200)
    webhookId = filters.UUIDFilter("webhook_id")
    status = filters.ChoiceFilter(choices=DeliveryStatus.choices)


class WebhookDeliveryViewSet(ReadOnlyViewSet[WebhookDelivery]):
    roles = ADMIN_ROLES
    queryset = WebhookDelivery.objects.none()
    serializer_class = WebhookDeliverySerializer
    filterset_class = WebhookDeliveryFilters

    @extend_schema(request=None, responses={202: WebhookDeliverySerializer})
    @action(detail=True, methods=["post"])
    def resend(self, request: Request, pk: Any) -> Response:
        """Send the same body again now, with the same webhook-id."""
        services.schedule_delivery(self.get_locked_object())
        return Response(self.read_row(pk), status.HTTP_202_ACCEPTED)
