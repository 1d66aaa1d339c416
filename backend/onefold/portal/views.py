"""The Client Hub's API."""

from uuid import UUID

from django.db.models import OuterRef, QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.accounts.models import Member
from onefold.contacts.models import Contact
from onefold.core.actors import TEAM_ROLES, Role
from onefold.core.search import SearchFilter
from onefold.core.serializers import Row
from onefold.core.subqueries import count_rows
from onefold.core.views import TenantView
from onefold.core.viewsets import METHODS_WITHOUT_PATCH, ListViewSet, RecordViewSet
from onefold.guests.services import list_guests, revoke_guest
from onefold.inbox.chat import get_or_create_portal_thread
from onefold.portal import access, contracts, serializers, sharing
from onefold.portal.models import Contract, ContractStatus, PortalFile


class PortalFileFilters(filters.FilterSet):
    search = SearchFilter("name")
    contactId = filters.UUIDFilter("contact_id")


class ContractFilters(filters.FilterSet):
    search = SearchFilter("title")
    contactId = filters.UUIDFilter("contact_id")
    status = filters.ChoiceFilter(choices=ContractStatus.choices)


class PortalClientFilters(filters.FilterSet):
    search = SearchFilter("contact__display_name", "user__email")


class PortalClientViewSet(ListViewSet[Member]):
    roles = TEAM_ROLES
    queryset = Member.objects.none()
    serializer_class = serializers.PortalClientSerializer
    filterset_class = PortalClientFilters

    def get_queryset(self) -> QuerySet[Member]:
        unsigned = Contract.objects.filter(contact=OuterRef("contact"), status=ContractStatus.SENT)
        clients = list_guests(Role.CLIENT).filter(contact__deleted_at=None)
        return clients.annotate(unsigned_count=count_rows(unsigned))


class PortalFileViewSet(RecordViewSet[PortalFile]):
    roles = TEAM_ROLES
    http_method_names = METHODS_WITHOUT_PATCH
    queryset = PortalFile.objects.none()
    serializer_class = serializers.PortalFileSerializer
    filterset_class = PortalFileFilters

    def get_queryset(self) -> QuerySet[PortalFile]:
        return PortalFile.objects.filter(contact__deleted_at=None)

    def create_record(self, values: Row) -> PortalFile:
        return sharing.share_file(self.actor, **values)

    def delete_record(self, record: PortalFile) -> None:
        sharing.remove_file(self.actor, record)


class ContractViewSet(RecordViewSet[Contract]):
    roles = TEAM_ROLES
    http_method_names = ["get", "post", "head", "options"]
    queryset = Contract.objects.none()
    serializer_class = serializers.ContractSerializer
    filterset_class = ContractFilters

    def get_queryset(self) -> QuerySet[Contract]:
        return Contract.objects.filter(contact__deleted_at=None)

    def create_record(self, values: Row) -> Contract:
        return contracts.send_contract(self.actor, **values)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def remind(self, request: Request, pk: UUID) -> Response:
        contracts.remind_signer(self.actor, self.get_locked_object())
        return Response(self.read_row(pk))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def withdraw(self, request: Request, pk: UUID) -> Response:
        contracts.withdraw_contract(self.actor, self.get_locked_object())
        return Response(self.read_row(pk))


def build_access_response(contact: Contact, status_code: int = status.HTTP_200_OK) -> Response:
    serializer = serializers.PortalAccessSerializer(access.describe_access(contact))
    return Response(serializer.data, status_code)


class PortalInvitationView(TenantView):
    roles = TEAM_ROLES

    @extend_schema(responses=serializers.PortalAccessSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return build_access_response(get_object_or_404(Contact.objects, id=id))

    @extend_schema(request=None, responses={201: serializers.PortalAccessSerializer})
    def post(self, request: Request, id: UUID) -> Response:
        """Invite the contact's current email. An earlier address loses its access."""
        contact = get_object_or_404(Contact.objects, id=id)
        access.invite_client(self.actor, contact)
        return build_access_response(contact, status.HTTP_201_CREATED)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        """Revoke the client's access at once. The portal's records stay."""
        revoke_guest(self.actor, get_object_or_404(Contact.objects, id=id).id, Role.CLIENT)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PortalThreadView(TenantView):
    roles = TEAM_ROLES

    @extend_schema(request=None, responses=serializers.PortalThreadSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """Return the contact's portal thread, and start it if there is none."""
        contact = get_object_or_404(Contact.objects.select_for_update(no_key=True), id=id)
        return Response({"threadId": get_or_create_portal_thread(contact).id})
