from typing import Any

from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import STAFF_ROLES
from onefold.core.serializers import CountSerializer
from onefold.core.viewsets import ReadOnlyViewSet
from onefold.notifications import services
from onefold.notifications.models import Notification
from onefold.notifications.serializers import NotificationSerializer, PhoneAlertListSerializer


class NotificationFilters(filters.FilterSet):
    search = filters.CharFilter(method="filter_search", max_length=200)
    unread = filters.BooleanFilter("read_at", "isnull")

    def filter_search(
        self, notifications: QuerySet[Notification], _name: str, query: str
    ) -> QuerySet[Notification]:
        return notifications.filter(
            Q(title__unaccent__icontains=query) | Q(body__unaccent__icontains=query)
        )


class NotificationViewSet(ReadOnlyViewSet[Notification]):
    roles = STAFF_ROLES
    requires_active_subscription = False
    queryset = Notification.objects.none()
    serializer_class = NotificationSerializer
    filterset_class = NotificationFilters

    def get_queryset(self) -> QuerySet[Notification]:
        notifications = Notification.objects.filter(recipient=self.actor.reader_id)
        return notifications.filter(is_listed=True) if self.action == "list" else notifications

    @extend_schema(responses=CountSerializer)
    @action(detail=False, url_path="unread-count")
    def unread_count(self, request: Request) -> Response:
        unread = services.list_unread_notifications(self.actor.reader_id)
        return Response({"count": unread.filter(is_listed=True).count()})

    @extend_schema(responses=PhoneAlertListSerializer)
    @action(detail=False)
    def alerts(self, request: Request) -> Response:
        """List the newest unread notifications of the kinds that the caller gets on their phone."""
        alerts = services.list_phone_alerts(self.actor.reader_id)
        return Response({"results": NotificationSerializer.read_rows(alerts)})

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def read(self, request: Request, pk: Any) -> Response:
        services.mark_notifications_read(self.actor, id=pk)
        return Response(self.read_row(pk))

    @extend_schema(request=None, responses={204: None})
    @action(detail=False, methods=["post"], url_path="read-all")
    def read_all(self, request: Request) -> Response:
        services.mark_notifications_read(self.actor)
        return Response(status=status.HTTP_204_NO_CONTENT)
