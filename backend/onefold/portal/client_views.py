"""The client's API."""

from uuid import UUID

from django.db.models import QuerySet
from django.utils.translation import gettext as _
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.exceptions import PermissionDenied
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import Role
from onefold.core.rate_limits import get_client_address
from onefold.core.search import SearchFilter
from onefold.core.serializers import Row
from onefold.core.views import TenantView
from onefold.core.viewsets import METHODS_WITHOUT_PATCH, ListViewSet, ReadOnlyViewSet, RecordViewSet
from onefold.inbox.models import Message
from onefold.portal import client_records, client_serializers, contracts, sharing
from onefold.portal.models import Contract, ContractStatus, PortalFile
from onefold.portal.serializers import ClientFileSerializer, ContractSerializer
from onefold.portal.views import ContractFilters, PortalFileFilters
from onefold.scheduling.icalendar_files import get_video_server_url

CLIENT_ROLES = frozenset({Role.CLIENT})
MAX_HOME_ROW_COUNT = 100
RECENT_FILE_COUNT = 3


class PortalHomeView(TenantView):
    roles = CLIENT_ROLES

    @extend_schema(responses=client_serializers.PortalHomeSerializer)
    def get(self, request: Request) -> Response:
        actor = self.actor
        unsigned = client_records.list_contracts(actor).filter(status=ContractStatus.SENT)
        files = client_records.list_files(actor).order_by("-created_at")[:RECENT_FILE_COUNT]
        invoices = client_records.list_invoices(actor)[:MAX_HOME_ROW_COUNT]
        proposals = client_records.list_proposals(actor)[:MAX_HOME_ROW_COUNT]
        meetings = client_records.list_upcoming_meetings(actor)[:MAX_HOME_ROW_COUNT]
        context = {"video_server_url": get_video_server_url()}
        return Response(
            {
                "unreadMessageCount": client_records.count_unread_messages(actor),
                "unsignedContracts": ContractSerializer.read_rows(unsigned.order_by("created_at")),
                "recentFiles": ClientFileSerializer.read_rows(files),
                "invoices": client_serializers.ClientInvoiceSerializer.read_rows(invoices),
                "proposals": client_serializers.ClientProposalSerializer.read_rows(proposals),
                "meetings": client_serializers.ClientMeetingSerializer.read_rows(meetings, context),
            }
        )


# The default operation ids are the same as those of /portal-files.
@extend_schema_view(
    list=extend_schema(operation_id="client_files_list"),
    create=extend_schema(operation_id="client_files_create"),
    retrieve=extend_schema(operation_id="client_files_retrieve"),
    destroy=extend_schema(operation_id="client_files_destroy"),
)
class ClientFileViewSet(RecordViewSet[PortalFile]):
    roles = CLIENT_ROLES
    http_method_names = METHODS_WITHOUT_PATCH
    queryset = PortalFile.objects.none()
    serializer_class = ClientFileSerializer
    filterset_class = PortalFileFilters

    def get_queryset(self) -> QuerySet[PortalFile]:
        return client_records.list_files(self.actor)

    def create_record(self, values: Row) -> PortalFile:
        return sharing.share_file(self.actor, client_records.get_contact(self.actor), **values)

    def delete_record(self, record: PortalFile) -> None:
        if not record.is_from_client:
            raise PermissionDenied(_("You can remove only the files that you uploaded."))
        sharing.remove_file(self.actor, record)


class ClientContractViewSet(ReadOnlyViewSet[Contract]):
    roles = CLIENT_ROLES
    queryset = Contract.objects.none()
    serializer_class = ContractSerializer
    filterset_class = ContractFilters

    def get_queryset(self) -> QuerySet[Contract]:
        return client_records.list_contracts(self.actor)

    @extend_schema(request=client_serializers.SignatureSerializer)
    @action(detail=True, methods=["post"])
    def sign(self, request: Request, pk: UUID) -> Response:
        contract = self.get_locked_object()
        signed_name = self.validate_body(client_serializers.SignatureSerializer)["signed_name"]
        contracts.sign_contract(self.actor, contract, signed_name, get_client_address(request))
        return Response(self.read_row(pk))


class ClientMessageFilters(filters.FilterSet):
    search = SearchFilter("body")


class ClientMessageViewSet(ListViewSet[Message]):
    roles = CLIENT_ROLES
    queryset = Message.objects.none()
    serializer_class = client_serializers.ClientMessageSerializer
    filterset_class = ClientMessageFilters
    orderings = {"sentAt": "sent_at"}
    default_ordering = "-sentAt"

    def get_queryset(self) -> QuerySet[Message]:
        return client_records.list_messages(self.actor)

    @extend_schema(request=client_serializers.NewClientMessageSerializer)
    def create(self, request: Request) -> Response:
        values = self.validate_body(client_serializers.NewClientMessageSerializer)
        message = client_records.post_message(self.actor, values["body"], values.get("id"))
        return Response(self.serializer_class(message).data, status.HTTP_201_CREATED)


class ClientReadMarkView(TenantView):
    roles = CLIENT_ROLES
    requires_active_subscription = False

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        client_records.mark_messages_read(self.actor)
        return Response(status=status.HTTP_204_NO_CONTENT)
