from typing import Any

from django.db.models import QuerySet
from django.utils.translation import gettext as _
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import ADMIN_ROLES, TEAM_ROLES
from onefold.core.errors import RequestTooLarge
from onefold.core.viewsets import ListViewSet, ReadOnlyViewSet
from onefold.imports import drafts
from onefold.imports.deals.serializers import (
    DealImportOptionsSerializer,
    DealImportSerializer,
    DealImportSummarySerializer,
)
from onefold.imports.job import end_import
from onefold.imports.models import (
    MAX_FILE_BYTES,
    UNSTARTED_STATUSES,
    ContactImport,
    DealImport,
    Import,
)
from onefold.imports.serializers import (
    BaseImportOptionsSerializer,
    ContactImportSerializer,
    ContactImportSummarySerializer,
    ImportDetailSerializer,
    ImportOptionsSerializer,
    ImportUploadSerializer,
)

MULTIPART_OVERHEAD_BYTES = 64 * 1024


def check_upload_size(size_bytes: int) -> None:
    if size_bytes > MAX_FILE_BYTES:
        raise RequestTooLarge(_("Choose a file smaller than 50 MB."))


class ImportFilters(filters.FilterSet):
    search = filters.CharFilter("file_name", "icontains", max_length=200)


class BaseImportViewSet(ListViewSet[Import]):
    roles = TEAM_ROLES

    def get_queryset(self) -> QuerySet[Import]:
        if self.actor.role in ADMIN_ROLES:
            return self.model.objects.all()
        return self.model.objects.filter(user_id=self.credentials.user_id)


class ImportListViewSet(BaseImportViewSet):
    detail_serializer_class: type[ImportDetailSerializer]
    filterset_class = ImportFilters
    parser_classes = (MultiPartParser,)
    # The upload goes to the storage provider.
    has_atomic_writes = False

    def get_queryset(self) -> QuerySet[Import]:
        return super().get_queryset().exclude(status__in=UNSTARTED_STATUSES).defer("errors")

    def create(self, request: Request) -> Response:
        """Upload a CSV, XLSX or vCard file of up to 50 MB and 200,000 rows."""
        content_length = request.headers.get("Content-Length", "")
        if content_length.isdecimal():
            check_upload_size(int(content_length) - MULTIPART_OVERHEAD_BYTES)
        values = self.validate_body(ImportUploadSerializer)
        check_upload_size(values["file"].size)
        job = drafts.create_import(self.model, self.actor, values.pop("file"), values)
        return Response(self.detail_serializer_class(job).data, status.HTTP_201_CREATED)


class ImportViewSet(BaseImportViewSet, ReadOnlyViewSet[Import]):
    options_serializer_class: type[BaseImportOptionsSerializer]

    @action(detail=True, methods=["post"])
    def preview(self, request: Request, pk: Any) -> Response:
        """Change the encoding, mapping or other options of an import that has not started."""
        drafts.update_import(
            self.get_locked_object(), self.validate_body(self.options_serializer_class)
        )
        return Response(self.read_row(pk))

    @action(detail=True, methods=["post"])
    def start(self, request: Request, pk: Any) -> Response:
        """Queue the import. A `mapping` replaces the suggested one as a whole."""
        drafts.start_import(
            self.get_locked_object(), self.validate_body(self.options_serializer_class)
        )
        return Response(self.read_row(pk))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def stop(self, request: Request, pk: Any) -> Response:
        """Stop a started import after its current batch. The imported records stay."""
        job = self.get_locked_object()
        if job.due_at:
            end_import(job, _("The import was stopped."))
        return Response(self.read_row(pk))


@extend_schema_view(
    create=extend_schema(request=ImportUploadSerializer, responses={201: ContactImportSerializer})
)
class ContactImportListViewSet(ImportListViewSet):
    queryset = ContactImport.objects.none()
    serializer_class = ContactImportSummarySerializer
    detail_serializer_class = ContactImportSerializer


@extend_schema_view(
    preview=extend_schema(request=ImportOptionsSerializer),
    start=extend_schema(request=ImportOptionsSerializer),
)
class ContactImportViewSet(ImportViewSet):
    queryset = ContactImport.objects.none()
    serializer_class = ContactImportSerializer
    options_serializer_class = ImportOptionsSerializer


@extend_schema_view(
    create=extend_schema(request=ImportUploadSerializer, responses={201: DealImportSerializer})
)
class DealImportListViewSet(ImportListViewSet):
    queryset = DealImport.objects.none()
    serializer_class = DealImportSummarySerializer
    detail_serializer_class = DealImportSerializer


@extend_schema_view(
    preview=extend_schema(request=DealImportOptionsSerializer),
    start=extend_schema(request=DealImportOptionsSerializer),
)
class DealImportViewSet(ImportViewSet):
    queryset = DealImport.objects.none()
    serializer_class = DealImportSerializer
    options_serializer_class = DealImportOptionsSerializer
