from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.accounts.models import Member, MemberStatus
from onefold.accounts.serializers import MemberSerializer, OrganizationSerializer
from onefold.core.actors import ALL_ROLES, STAFF_ROLES
from onefold.core.views import TenantView
from onefold.core.viewsets import ReadOnlyViewSet


class OrganizationView(TenantView):
    roles = ALL_ROLES

    @extend_schema(responses=OrganizationSerializer)
    def get(self, request: Request) -> Response:
        return Response(OrganizationSerializer(self.actor.organization).data)


class MemberViewSet(ReadOnlyViewSet[Member]):
    roles = STAFF_ROLES
    queryset = Member.objects.none()
    serializer_class = MemberSerializer
    default_ordering = "createdAt"

    def get_queryset(self) -> QuerySet[Member]:
        return Member.objects.filter(role__in=STAFF_ROLES).exclude(status=MemberStatus.REMOVED)
