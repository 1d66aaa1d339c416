from collections.abc import Callable
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.exceptions import NotFound
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.accounts.models import User
from onefold.campaigns import filters, serializers, services
from onefold.campaigns.audience import describe_audience, find_sample_contact
from onefold.campaigns.models import Campaign, CampaignChannel, CampaignRecipient
from onefold.campaigns.rendering import personalize_campaign
from onefold.campaigns.starter_templates import list_starter_templates
from onefold.core.actors import TEAM_ROLES, Actor
from onefold.core.serializers import Row
from onefold.core.views import TenantView
from onefold.core.viewsets import ListViewSet, RestorableViewSet


class CampaignViewSet(RestorableViewSet[Campaign]):
    roles = TEAM_ROLES
    queryset = Campaign.objects.none()
    serializer_class = serializers.CampaignSerializer
    filterset_class = filters.CampaignFilters
    orderings = {"createdAt": "created_at", "updatedAt": "updated_at"}

    def create_record(self, values: Row) -> Campaign:
        return services.create_campaign(self.actor, values)

    def update_record(self, record: Campaign, values: Row) -> None:
        services.update_campaign(self.actor, record, values)

    def delete_record(self, record: Campaign) -> None:
        services.check_deletable(record)
        super().delete_record(record)

    def apply_service(self, service: Callable[[Actor, Campaign], None]) -> Response:
        campaign = self.get_locked_object()
        service(self.actor, campaign)
        return Response(self.read_row(campaign.id))

    @extend_schema(request=serializers.CampaignScheduleSerializer)
    @action(detail=True, methods=["post"])
    def schedule(self, request: Request, pk: UUID) -> Response:
        campaign = self.get_locked_object()
        values = self.validate_body(serializers.CampaignScheduleSerializer)
        scheduled_at = values.get("scheduled_at", campaign.scheduled_at)
        services.schedule_campaign(self.actor, campaign, scheduled_at)
        return Response(self.read_row(pk))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def pause(self, request: Request, pk: UUID) -> Response:
        return self.apply_service(services.pause_campaign)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def resume(self, request: Request, pk: UUID) -> Response:
        return self.apply_service(services.resume_campaign)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def retry(self, request: Request, pk: UUID) -> Response:
        """Send a finished campaign to its failed recipients."""
        return self.apply_service(services.retry_failed_recipients)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def cancel(self, request: Request, pk: UUID) -> Response:
        """Return a scheduled campaign to draft, or end one that has started."""
        return self.apply_service(services.cancel_campaign)

    @extend_schema(request=None, responses={201: serializers.CampaignSerializer})
    @action(detail=True, methods=["post"])
    def duplicate(self, request: Request, pk: UUID) -> Response:
        copy = services.duplicate_campaign(self.actor, self.get_locked_object())
        return Response(self.read_row(copy.id), status.HTTP_201_CREATED)

    @extend_schema(responses=serializers.CampaignPreviewSerializer)
    @action(detail=True)
    def preview(self, request: Request, pk: UUID) -> Response:
        """Fill the merge fields with the values of one contact in the audience."""
        campaign = get_object_or_404(Campaign.objects.select_related("organization"), pk=pk)
        contact = find_sample_contact(campaign.channel, campaign.audience_tag)
        personalized = personalize_campaign(campaign, contact)
        contact_name = contact.display_name if contact else None
        return Response(
            {
                "contactName": contact_name,
                "subject": personalized.subject,
                "body": personalized.body,
            }
        )


class CampaignTestView(TenantView):
    roles = TEAM_ROLES
    has_atomic_writes = False

    @extend_schema(
        request=serializers.CampaignTestSerializer, responses=serializers.CampaignTestSerializer
    )
    def post(self, request: Request, id: UUID) -> Response:
        campaign = get_object_or_404(Campaign.objects.all(), pk=id)
        is_email = campaign.channel == CampaignChannel.EMAIL
        values = self.validate_body(
            serializers.EmailTestSerializer if is_email else serializers.SmsTestSerializer
        )
        address = values.get("to") or User.objects.get(id=self.credentials.user_id).email
        services.send_test(self.actor, campaign, address)
        return Response({"to": address})


class RecipientViewSet(ListViewSet[CampaignRecipient]):
    roles = TEAM_ROLES
    queryset = CampaignRecipient.objects.none()
    serializer_class = serializers.CampaignRecipientSerializer
    filterset_class = filters.RecipientFilters
    default_ordering = "createdAt"

    def list(self, request: Request, **kwargs: Any) -> Response:
        if not Campaign.objects.filter(id=kwargs["id"]).exists():
            raise NotFound
        return super().list(request)

    def filter_queryset(self, queryset: QuerySet[Any]) -> QuerySet[Any]:
        return super().filter_queryset(queryset.filter(campaign_id=self.kwargs["id"]))


class AudienceView(TenantView):
    roles = TEAM_ROLES

    @extend_schema(
        parameters=[serializers.AudienceQuerySerializer],
        responses=serializers.CampaignAudienceSerializer,
    )
    def get(self, request: Request) -> Response:
        """Count who a campaign would reach now. Each exclusion names its first 50 contacts."""
        audience = describe_audience(**self.validate_query(serializers.AudienceQuerySerializer))
        return Response(serializers.CampaignAudienceSerializer(audience).data)


class TemplateView(TenantView):
    roles = TEAM_ROLES

    @extend_schema(responses=serializers.CampaignTemplateListSerializer)
    def get(self, request: Request) -> Response:
        return Response({"results": list_starter_templates()})
