from typing import Any

from django.db.models import QuerySet
from django.http import FileResponse
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.bulk_actions import services
from onefold.bulk_actions.csv_export import build_contacts_csv
from onefold.bulk_actions.models import BulkAction, BulkActionStatus, BulkActionType
from onefold.bulk_actions.serializers import BulkActionInputSerializer, BulkActionSerializer
from onefold.core.actors import TEAM_ROLES
from onefold.core.viewsets import ReadOnlyViewSet


class BulkActionFilters(filters.FilterSet):
    status = filters.ChoiceFilter(choices=BulkActionStatus.choices)
    userId = filters.UUIDFilter("user_id")


class BulkActionViewSet(ReadOnlyViewSet[BulkAction]):
    roles = TEAM_ROLES
    queryset = BulkAction.objects.none()
    serializer_class = BulkActionSerializer
    filterset_class = BulkActionFilters

    def get_queryset(self) -> QuerySet[BulkAction]:
        return BulkAction.objects.defer("contact_ids")

    @extend_schema(request=BulkActionInputSerializer)
    def create(self, request: Request) -> Response:
        """Start an action on contacts. Up to 1,000 of them are done when it answers."""
        bulk_action = services.start_action(
            self.actor, **self.validate_body(BulkActionInputSerializer)
        )
        return Response(self.read_row(bulk_action.id), status.HTTP_201_CREATED)

    @extend_schema(request=None, responses={201: BulkActionSerializer})
    @action(detail=True, methods=["post"])
    def undo(self, request: Request, pk: Any) -> Response:
        """Start the `restore` action that reverses a deletion."""
        restoration = services.undo_deletion(self.actor, self.get_locked_object())
        return Response(self.read_row(restoration.id), status.HTTP_201_CREATED)

    @extend_schema(responses={(200, "text/csv"): bytes})
    @action(detail=True)
    def csv(self, request: Request, pk: Any) -> FileResponse:
        """Download the contacts of an `export` action."""
        exports = self.get_queryset().filter(type=BulkActionType.EXPORT)
        return build_contacts_csv(self.actor, get_object_or_404(exports, pk=pk))
