from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import TEAM_ROLES
from onefold.core.views import TenantView
from onefold.core.viewsets import ListViewSet
from onefold.deals.models import Deal
from onefold.deals.serializers import DealSerializer
from onefold.reports import activity, forecast, funnel, leads, outcomes, queries, serializers
from onefold.reports.queries import PipelineQuerySerializer, RangeQuerySerializer


class ReportView(TenantView):
    roles = TEAM_ROLES


class FunnelView(ReportView):
    @extend_schema(
        parameters=[PipelineQuerySerializer], responses=serializers.FunnelReportSerializer
    )
    def get(self, request: Request) -> Response:
        return Response(funnel.read_funnel(**self.validate_query(PipelineQuerySerializer)))


class ForecastView(ReportView):
    @extend_schema(
        parameters=[PipelineQuerySerializer], responses=serializers.ForecastReportSerializer
    )
    def get(self, request: Request) -> Response:
        return Response(forecast.read_forecast(**self.validate_query(PipelineQuerySerializer)))


class OutcomesView(ReportView):
    @extend_schema(
        parameters=[PipelineQuerySerializer], responses=serializers.OutcomeReportSerializer
    )
    def get(self, request: Request) -> Response:
        return Response(outcomes.read_outcomes(**self.validate_query(PipelineQuerySerializer)))


class LeadsView(ReportView):
    @extend_schema(parameters=[RangeQuerySerializer], responses=serializers.LeadReportSerializer)
    def get(self, request: Request) -> Response:
        """GET /contacts lists a figure's records, given `source` and the two instants."""
        return Response(leads.read_leads(**self.validate_query(RangeQuerySerializer)))


class ActivityView(ReportView):
    @extend_schema(
        parameters=[RangeQuerySerializer], responses=serializers.ActivityReportSerializer
    )
    def get(self, request: Request) -> Response:
        return Response(activity.read_activity(**self.validate_query(RangeQuerySerializer)))


class ActivityRecordsView(ReportView):
    @extend_schema(
        parameters=[queries.ActivityRecordsQuerySerializer],
        responses=serializers.ActivityRecordPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = self.validate_query(queries.ActivityRecordsQuerySerializer)
        return Response(activity.read_activity_page(**query))


class ReportDealViewSet(ListViewSet[Deal]):
    """Lists the deals behind a figure, with the query set that the report aggregates."""

    roles = TEAM_ROLES
    queryset = Deal.objects.none()
    serializer_class = DealSerializer


@extend_schema(parameters=[queries.FunnelDealsQuerySerializer])
class FunnelDealViewSet(ReportDealViewSet):
    def get_queryset(self) -> QuerySet[Deal]:
        return funnel.list_funnel_deals(**self.validate_query(queries.FunnelDealsQuerySerializer))


@extend_schema(parameters=[queries.ForecastDealsQuerySerializer])
class ForecastDealViewSet(ReportDealViewSet):
    def should_select_ids_first(self) -> bool:
        return True

    def get_queryset(self) -> QuerySet[Deal]:
        query = self.validate_query(queries.ForecastDealsQuerySerializer)
        return forecast.list_forecast_deals(**query)


@extend_schema(parameters=[queries.OutcomeDealsQuerySerializer])
class OutcomeDealViewSet(ReportDealViewSet):
    orderings = {"stageEnteredAt": "stage_entered_at"}
    default_ordering = "-stageEnteredAt"

    def get_queryset(self) -> QuerySet[Deal]:
        query = self.validate_query(queries.OutcomeDealsQuerySerializer)
        return outcomes.list_closed_deals(**query)
