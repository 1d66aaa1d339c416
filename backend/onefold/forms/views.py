from typing import Any

from django.db.models import OuterRef, QuerySet
from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import TEAM_ROLES
from onefold.core.events import record_event
from onefold.core.serializers import Row
from onefold.core.subqueries import count_rows
from onefold.core.tenancy import reuse_queryset
from onefold.core.viewsets import ReadOnlyViewSet, RestorableViewSet
from onefold.forms import filters, serializers, services
from onefold.forms.csv_export import build_csv_url, build_submissions_csv
from onefold.forms.models import Form, Submission


@reuse_queryset
def list_form_rows() -> QuerySet[Form]:
    submissions = Submission.objects.filter(form=OuterRef("id"))
    return Form.objects.annotate(submission_count=count_rows(submissions))


class FormViewSet(RestorableViewSet[Form]):
    roles = TEAM_ROLES
    queryset = Form.objects.none()
    serializer_class = serializers.FormSerializer
    filterset_class = filters.FormFilters
    orderings = {"createdAt": "created_at", "name": "name"}

    def get_queryset(self) -> QuerySet[Form]:
        return list_form_rows()

    def create_record(self, values: Row) -> Form:
        return services.create_form(self.actor, values)

    @extend_schema(responses={(200, "text/csv"): OpenApiTypes.STR})
    @action(detail=True)
    def csv(self, request: Request, pk: Any) -> FileResponse:
        """Download every submission of the form."""
        return build_submissions_csv(self.actor, get_object_or_404(Form.objects.all(), pk=pk))

    @extend_schema(responses=serializers.CsvLinkSerializer)
    @action(detail=True, url_path="csv-link")
    def csv_link(self, request: Request, pk: Any) -> Response:
        """Return a link that downloads the CSV without a session, for 5 minutes."""
        form = get_object_or_404(Form.objects.all(), pk=pk)
        return Response({"url": build_csv_url(self.actor, form)})


class SubmissionViewSet(ReadOnlyViewSet[Submission]):
    roles = TEAM_ROLES
    queryset = Submission.objects.none()
    serializer_class = serializers.SubmissionSerializer
    filterset_class = filters.SubmissionFilters

    def get_queryset(self) -> QuerySet[Submission]:
        return Submission.objects.filter(form__deleted_at=None)

    def destroy(self, request: Request, pk: Any) -> Response:
        submission = self.get_locked_object()
        record_event(self.actor, "deleted", submission)
        submission.delete()
        return Response(status=204)


class FormSubmissionViewSet(SubmissionViewSet):
    def get_queryset(self) -> QuerySet[Submission]:
        form = get_object_or_404(Form.objects.only("id"), pk=self.kwargs["id"])
        return Submission.objects.filter(form=form)
