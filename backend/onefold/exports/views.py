from datetime import timedelta

from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import ADMIN_ROLES
from onefold.core.events import record_event
from onefold.core.jobs import enqueue_on_commit
from onefold.core.rate_limits import enforce_rate_limit
from onefold.core.serializers import RECORD_FIELDS, ColumnSerializer, RecordSerializer
from onefold.core.viewsets import ReadOnlyViewSet
from onefold.exports.models import UNFINISHED, ExportJob
from onefold.exports.tasks import run_export
from onefold.files.fields import FileUrlField

EXPORTS_PER_HOUR = 20


class ExportJobSerializer(RecordSerializer, ColumnSerializer[ExportJob]):
    requester_name = serializers.CharField(source="requester.display_name", allow_null=True)
    file_url = FileUrlField(source="archive_id", allow_null=True)
    file_name = serializers.CharField(source="archive.name", allow_null=True)
    size_bytes = serializers.IntegerField(source="archive.size_bytes", allow_null=True)

    class Meta:
        model = ExportJob
        fields = (
            *RECORD_FIELDS,
            "status",
            "progress",
            "requester_name",
            "file_url",
            "file_name",
            "size_bytes",
            "missing_file_count",
            "error",
            "expires_at",
        )


class ExportFilters(filters.FilterSet):
    search = filters.CharFilter("requester__display_name", "icontains", max_length=200)


class ExportViewSet(ReadOnlyViewSet[ExportJob]):
    roles = ADMIN_ROLES
    requires_active_subscription = False
    queryset = ExportJob.objects.none()
    serializer_class = ExportJobSerializer
    filterset_class = ExportFilters

    def get_queryset(self) -> QuerySet[ExportJob]:
        return ExportJob.objects.filter(Q(recipient=None) | Q(recipient=self.actor.reader_id))

    @extend_schema(request=None)
    def create(self, request: Request) -> Response:
        """Start an export, without other members' direct messages, or return an unfinished one."""
        organization_id = self.actor.organization.id
        # The counter's row lock also serializes concurrent requests.
        enforce_rate_limit(f"exports:{organization_id}", EXPORTS_PER_HOUR, timedelta(hours=1))
        job = ExportJob.objects.filter(UNFINISHED, recipient=self.actor.reader_id).first()
        if job is None:
            job = ExportJob.objects.create(
                requester_id=self.actor.user_id, recipient_id=self.actor.reader_id
            )
            record_event(self.actor, "requested", job)
            enqueue_on_commit(run_export, str(organization_id))
        return Response(self.read_row(job.id), status.HTTP_201_CREATED)
