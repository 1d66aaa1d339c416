from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.generics import get_object_or_404
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import ADMIN_ROLES, ALL_ROLES
from onefold.core.serializers import Serializer
from onefold.core.views import TenantView
from onefold.files import images
from onefold.files.fields import FileSerializer
from onefold.files.quotas import check_quota, get_quota_bytes, get_used_bytes
from onefold.files.request_size import MULTIPART_OVERHEAD_BYTES
from onefold.files.services import list_accessible_files
from onefold.files.uploads import check_upload_size, limit_guest_uploads, store_upload


class UploadSerializer(Serializer):
    file = serializers.FileField()
    name = serializers.CharField(required=False, help_text="Replaces the file part's own name.")
    is_image = serializers.BooleanField(
        default=False, help_text="Scale the image down and remove its metadata."
    )


class UploadView(TenantView):
    roles = ALL_ROLES
    parser_classes = (MultiPartParser,)
    has_atomic_writes = False

    @extend_schema(request=UploadSerializer, responses={201: FileSerializer})
    def post(self, request: Request) -> Response:
        """Store a file of up to 200 MB. A file that no record links is deleted after 30 days."""
        limit_guest_uploads(self.actor)
        content_length = request.headers.get("Content-Length", "")
        if content_length.isdecimal():
            check_upload_size(int(content_length) - MULTIPART_OVERHEAD_BYTES)
            check_quota(self.actor.organization, int(content_length))
        values = self.validate_body(UploadSerializer)
        upload = values["file"]
        name = values.get("name", upload.name)
        check_upload_size(upload.size)
        if values["is_image"]:
            images.check_image_size(upload.size, "file")
            image = images.encode_image(upload, images.DEFAULT_MAX_SIDE)
            stored_file = images.store_image(self.actor, name, image)
        else:
            stored_file = store_upload(self.actor, name, upload)
        return Response(FileSerializer(stored_file).data, status.HTTP_201_CREATED)


class FileView(TenantView):
    roles = ALL_ROLES

    @extend_schema(responses=FileSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        """Return a new download URL, to the file's uploader or to an admin."""
        stored_file = get_object_or_404(list_accessible_files(self.actor), pk=pk)
        return Response(FileSerializer(stored_file).data)


class StorageUsageSerializer(Serializer):
    used_bytes = serializers.IntegerField(help_text="Every file except export archives.")
    quota_bytes = serializers.IntegerField(allow_null=True)


class StorageUsageView(TenantView):
    roles = ADMIN_ROLES

    @extend_schema(responses=StorageUsageSerializer)
    def get(self, request: Request) -> Response:
        quota_bytes = get_quota_bytes(self.actor.organization)
        usage = {"used_bytes": get_used_bytes(), "quota_bytes": quota_bytes}
        return Response(StorageUsageSerializer(usage).data)
