from typing import Any

from django.db.models import QuerySet
from django.utils.translation import gettext as _
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import ADMIN_ROLES, TEAM_ROLES
from onefold.core.errors import RequestTooLarge
from onefold.core.viewsets import ListViewSet, ReadOnlyViewSet
from onefold.imports import drafts
from onefold.imports.job import end_import
from onefold.imports.models import MAX_FILE_BYTES, UNSTARTED_STATUSES, ContactImport
from onefold.imports.serializers import (
    ContactImportSerializer,
    ContactImportSummarySerializer,
    ImportOptionsSerializer,
    ImportUploadSerializer,
)

MULTIPART_OVERHEAD_BYTES = 64 * 1024


def check_upload_size(size_bytes: int) -> None:
    if size_bytes > MAX_FILE_BYTES:
        raise RequestTooLarge(_("Choose a file smaller than 50 MB."))


class ContactImportFilters(filters.FilterSet):
    search = filters.CharFilter("file_name", "icontains", max_length=200)


class BaseImportViewSet(ListViewSet[ContactImport]):
    roles = TEAM_ROLES
    queryset = ContactImport.objects.none()

    def get_queryset(self) -> QuerySet[ContactImport]:
        if self.actor.role in ADMIN_ROLES:
            return ContactImport.objects.all()
        return ContactImport.objects.filter(user_id=self.credentials.user_id)


class ContactImportListViewSet(BaseImportViewSet):
    serializer_class = ContactImportSummarySerializer
    filterset_class = ContactImportFilters
    parser_classes = (MultiPartParser,)
    # The upload goes to the storage provider.
    has_atomic_writes = False

    def get_queryset(self) -> QuerySet[ContactImport]:
        return super().get_queryset().exclude(status__in=UNSTARTED_STATUSES).defer("errors")

    @extend_schema(request=ImportUploadSerializer, responses={201: ContactImportSerializer})
    def create(self, request: Request) -> Response:
        """Upload a CSV, XLSX or vCard file of up to 50 MB and 200,000 rows."""
        content_length = request.headers.get("Content-Length", "")
        if content_length.isdecimal():
            check_upload_size(int(content_length) - MULTIPART_OVERHEAD_BYTES)
        values = self.validate_body(ImportUploadSerializer)
        check_upload_size(values["file"].size)
        contact_import = drafts.create_import(self.actor, values.pop("file"), values)
        return Response(ContactImportSerializer(contact_import).data, status.HTTP_201_CREATED)


class ContactImportViewSet(BaseImportViewSet, ReadOnlyViewSet[ContactImport]):
    serializer_class = ContactImportSerializer

    @extend_schema(request=ImportOptionsSerializer)
    def preview(self, request: Request, pk: Any) -> Response:
        """Change the encoding, mapping or tag of an import that has not started."""
        drafts.update_import(self.get_locked_object(), self.validate_body(ImportOptionsSerializer))
        return Response(self.read_row(pk))

    @extend_schema(request=ImportOptionsSerializer)
    def start(self, request: Request, pk: Any) -> Response:
        """Queue the import. A `mapping` replaces the suggested one as a whole."""
        drafts.start_import(self.get_locked_object(), self.validate_body(ImportOptionsSerializer))
        return Response(self.read_row(pk))

    @extend_schema(request=None)
    def stop(self, request: Request, pk: Any) -> Response:
        """Stop a started import after its current batch. The imported contacts stay."""
        contact_import = self.get_locked_object()
        if contact_import.due_at:
            end_import(contact_import, _("The import was stopped."))
        return Response(self.read_row(pk))
