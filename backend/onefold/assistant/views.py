from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.assistant import drafts, serializers
from onefold.contacts.models import Contact
from onefold.core.actors import ADMIN_ROLES, STAFF_ROLES, TEAM_ROLES
from onefold.core.views import TenantView
from onefold.inbox.models import ThreadKind
from onefold.inbox.threads import list_visible_threads
from onefold.providers import ai_usage
from onefold.providers.models import ProviderKind
from onefold.providers.services import find_provider
from onefold.scheduling.models import Meeting
from onefold.scheduling.visibility import filter_visible


class AiSettingsView(TenantView):
    roles = STAFF_ROLES
    write_roles = ADMIN_ROLES
    serializer_class = serializers.AiSettingsSerializer

    def get(self, request: Request) -> Response:
        organization = self.actor.organization
        provider = find_provider(ProviderKind.AI)
        values = {
            **vars(ai_usage.get_ai_settings()),
            "has_provider": provider is not None,
            "can_transcribe": bool(provider and provider.transcription_model),
            "today_call_count": ai_usage.count_calls(organization, 1),
            "period_call_count": ai_usage.count_calls(organization, ai_usage.USAGE_PERIOD_DAYS),
        }
        return Response(self.serializer_class(values).data)

    def patch(self, request: Request) -> Response:
        serializer = self.serializer_class(data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        ai_usage.update_ai_settings(self.actor, serializer.validated_data)
        return self.get(request)


class DraftView(TenantView):
    roles = TEAM_ROLES
    has_atomic_writes = False


class ReplyDraftView(DraftView):
    @extend_schema(
        request=serializers.ReplyBriefSerializer, responses=serializers.ReplyDraftSerializer
    )
    def post(self, request: Request, pk: UUID) -> Response:
        """Draft the next message of a conversation with a customer. Nothing is sent."""
        threads = list_visible_threads(self.actor).filter(kind=ThreadKind.EXTERNAL)
        thread = get_object_or_404(threads, pk=pk)
        brief = self.validate_body(serializers.ReplyBriefSerializer)
        return Response(drafts.draft_reply(self.actor.organization, thread, **brief))


class ContactSummaryView(DraftView):
    @extend_schema(request=None, responses=serializers.ContactSummaryDraftSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        contact = get_object_or_404(Contact.objects.all(), pk=pk)
        summary = drafts.summarize_contact(self.actor.organization, contact)
        return Response(serializers.ContactSummaryDraftSerializer(summary).data)


class MeetingSummaryView(DraftView):
    roles = STAFF_ROLES

    @extend_schema(request=None, responses=serializers.MeetingSummaryDraftSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        meetings = filter_visible(self.actor, Meeting.objects.all(), "host")
        meeting = get_object_or_404(meetings, pk=pk)
        summary = drafts.summarize_meeting(self.actor.organization, meeting)
        return Response(serializers.MeetingSummaryDraftSerializer(summary).data)


class CampaignDraftView(DraftView):
    @extend_schema(
        request=serializers.CampaignBriefSerializer, responses=serializers.CampaignDraftSerializer
    )
    def post(self, request: Request) -> Response:
        brief = self.validate_body(serializers.CampaignBriefSerializer)
        return Response(drafts.draft_campaign(self.actor.organization, **brief))


class ProposalDraftView(DraftView):
    @extend_schema(
        request=serializers.ProposalBriefSerializer, responses=serializers.ProposalDraftSerializer
    )
    def post(self, request: Request) -> Response:
        brief = self.validate_body(serializers.ProposalBriefSerializer)
        return Response(drafts.draft_proposal(self.actor.organization, **brief))


class CourseOutlineView(DraftView):
    roles = STAFF_ROLES

    @extend_schema(
        request=serializers.DraftBriefSerializer, responses=serializers.CourseOutlineDraftSerializer
    )
    def post(self, request: Request) -> Response:
        brief = self.validate_body(serializers.DraftBriefSerializer)
        return Response(drafts.draft_course_outline(self.actor.organization, **brief))
