from typing import Any

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import serializers as rest_serializers
from rest_framework.decorators import action
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import TEAM_ROLES
from onefold.core.serializers import Row, Serializer
from onefold.core.viewsets import RecordViewSet, RestorableViewSet
from onefold.custom_fields.conditions import MAX_PARAMETER_LENGTH
from onefold.deals import filters, pipelines, serializers, services
from onefold.deals.board import read_board
from onefold.deals.lost_reasons import list_lost_reasons
from onefold.deals.models import Deal, Pipeline


class BoardQuerySerializer(Serializer):
    owner_id = rest_serializers.UUIDField(required=False)
    custom = rest_serializers.CharField(
        required=False,
        allow_blank=True,
        max_length=MAX_PARAMETER_LENGTH,
        help_text="Conditions on custom fields, as in GET /deals.",
    )


class PipelineViewSet(RecordViewSet[Pipeline]):
    roles = TEAM_ROLES
    queryset = Pipeline.objects.none()
    serializer_class = serializers.PipelineSerializer
    filterset_class = filters.PipelineFilters
    default_ordering = "createdAt"

    def get_queryset(self) -> QuerySet[Pipeline]:
        return Pipeline.objects.prefetch_related("stages")

    def get_locked_object(self) -> Pipeline:
        # Without the prefetch, the service reads the stages that it has just written.
        return get_object_or_404(Pipeline.objects.select_for_update(), pk=self.kwargs["pk"])

    def create_record(self, values: Row) -> Pipeline:
        return pipelines.create_pipeline(self.actor, values)

    def update_record(self, record: Pipeline, values: Row) -> None:
        pipelines.update_pipeline(self.actor, record, values)

    def delete_record(self, record: Pipeline) -> None:
        pipelines.delete_pipeline(self.actor, record)

    @extend_schema(parameters=[BoardQuerySerializer], responses=serializers.BoardSerializer)
    @action(detail=True)
    def board(self, request: Request, pk: Any) -> Response:
        """Continue a stage with GET /deals?stageId=&ordering=-stageEnteredAt&cursor=."""
        query = self.validate_query(BoardQuerySerializer)
        return Response(read_board(get_object_or_404(Pipeline.objects, pk=pk), **query))


class DealViewSet(RestorableViewSet[Deal]):
    roles = TEAM_ROLES
    queryset = Deal.objects.none()
    serializer_class = serializers.DealSerializer
    filterset_class = filters.DealFilters
    orderings = {"updatedAt": "updated_at", "stageEnteredAt": "stage_entered_at"}
    default_ordering = "-updatedAt"

    def create_record(self, values: Row) -> Deal:
        return services.create_deal(self.actor, values)

    def update_record(self, record: Deal, values: Row) -> None:
        services.update_deal(self.actor, record, values)

    def delete_record(self, record: Deal) -> None:
        services.set_deal_deleted(self.actor, record, True)

    def restore_record(self, record: Deal) -> None:
        services.set_deal_deleted(self.actor, record, False)

    @extend_schema(responses=serializers.LostReasonsSerializer)
    @action(detail=False, url_path="lost-reasons", filter_backends=(), pagination_class=None)
    def lost_reasons(self, request: Request) -> Response:
        """List the organization's most frequent lost reasons, the most frequent first."""
        return Response({"reasons": list_lost_reasons()})
