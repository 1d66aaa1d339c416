from datetime import timedelta
from typing import Any

from django.db.models import OuterRef, QuerySet, Subquery
from django.utils import timezone
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import TEAM_ROLES
from onefold.core.search import SearchFilter
from onefold.core.serializers import Row
from onefold.core.subqueries import count_rows
from onefold.core.tenancy import reuse_queryset
from onefold.core.views import TenantView
from onefold.core.viewsets import ReadOnlyViewSet, RestorableViewSet
from onefold.workflows import runs, serializers, services
from onefold.workflows.catalog import WorkflowCatalogSerializer, build_catalog
from onefold.workflows.drafts import draft_workflow
from onefold.workflows.models import RunStatus, Workflow, WorkflowRun
from onefold.workflows.problems import iterate_problems


class WorkflowFilters(filters.FilterSet):
    search = SearchFilter("name")


class RunFilters(filters.FilterSet):
    search = SearchFilter("contact__display_name")
    status = filters.ChoiceFilter(choices=RunStatus.choices)


@reuse_queryset
def list_workflow_rows() -> QuerySet[Workflow]:
    own_runs = WorkflowRun.objects.filter(workflow=OuterRef("id"))
    return Workflow.objects.annotate(
        last_run_at=Subquery(own_runs.order_by("-created_at").values("created_at")[:1]),
        failed_run_count=count_rows(own_runs.filter(status=RunStatus.FAILED)),
    )


class WorkflowViewSet(RestorableViewSet[Workflow]):
    roles = TEAM_ROLES
    queryset = Workflow.objects.none()
    serializer_class = serializers.WorkflowSerializer
    filterset_class = WorkflowFilters
    orderings = {"createdAt": "created_at", "name": "name"}

    def get_queryset(self) -> QuerySet[Workflow]:
        week_start = timezone.now() - timedelta(days=7)
        week_runs = WorkflowRun.objects.filter(workflow=OuterRef("id"), created_at__gte=week_start)
        return list_workflow_rows().annotate(week_run_count=count_rows(week_runs))

    def create_record(self, values: Row) -> Workflow:
        return services.create_workflow(self.actor, values)

    def update_record(self, record: Workflow, values: Row) -> None:
        services.update_workflow(self.actor, record, values)

    def delete_record(self, record: Workflow) -> None:
        services.update_workflow(self.actor, record, {"enabled": False})
        super().delete_record(record)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="replace-url")
    def replace_url(self, request: Request, pk: Any) -> Response:
        """Replace `webhookUrl`. The previous address stops working."""
        services.replace_token(self.actor, self.get_locked_object())
        return Response(self.read_row(pk))


class RunViewSet(ReadOnlyViewSet[WorkflowRun]):
    roles = TEAM_ROLES
    queryset = WorkflowRun.objects.none()
    serializer_class = serializers.WorkflowRunSerializer
    filterset_class = RunFilters

    def get_queryset(self) -> QuerySet[WorkflowRun]:
        queryset = WorkflowRun.objects.select_related("workflow", "contact")
        if "id" in self.kwargs:
            workflow = get_object_or_404(Workflow.objects.only("id"), pk=self.kwargs["id"])
            return queryset.filter(workflow=workflow)
        return queryset.filter(workflow__deleted_at=None)

    @extend_schema(request=None)
    def retry(self, request: Request, pk: Any) -> Response:
        """Continue a failed run from its failed step."""
        runs.retry_run(self.actor, self.get_locked_object())
        return Response(self.read_row(pk))

    @extend_schema(request=None)
    def resume(self, request: Request, pk: Any) -> Response:
        """End the run's current wait now."""
        runs.resume_run(self.get_locked_object())
        return Response(self.read_row(pk))

    @extend_schema(request=None)
    def stop(self, request: Request, pk: Any) -> Response:
        """Stop a queued or waiting run."""
        runs.stop_run(self.get_locked_object())
        return Response(self.read_row(pk))


class CatalogView(TenantView):
    roles = TEAM_ROLES

    @extend_schema(responses=WorkflowCatalogSerializer)
    def get(self, request: Request) -> Response:
        """List the triggers, built-in steps, fields and recipes. /actions lists the actions."""
        return Response(build_catalog())


class CheckView(TenantView):
    roles = TEAM_ROLES
    has_atomic_writes = False

    @extend_schema(
        request=serializers.WorkflowDefinitionSerializer,
        responses=serializers.WorkflowCheckSerializer,
    )
    def post(self, request: Request) -> Response:
        """List the faults of this definition, which would keep it from being enabled."""
        values = self.validate_body(serializers.WorkflowDefinitionSerializer)
        problems = list(iterate_problems(self.actor, values["trigger"], values["steps"]))
        return Response(serializers.WorkflowCheckSerializer({"problems": problems}).data)


class DryRunView(TenantView):
    roles = TEAM_ROLES
    has_atomic_writes = False

    @extend_schema(
        request=serializers.WorkflowDryRunInputSerializer,
        responses=serializers.WorkflowDryRunSerializer,
    )
    def post(self, request: Request) -> Response:
        """Show what the steps would do for one record, and change nothing."""
        values = self.validate_body(serializers.WorkflowDryRunInputSerializer)
        run = runs.perform_dry_run(self.actor, values)
        return Response(serializers.WorkflowDryRunSerializer(run).data)


class DraftView(TenantView):
    roles = TEAM_ROLES
    has_atomic_writes = False

    @extend_schema(
        request=serializers.WorkflowDescriptionSerializer,
        responses=serializers.WorkflowDraftSerializer,
    )
    def post(self, request: Request) -> Response:
        """Draft a workflow from a description through the AI provider, without saving it."""
        text = self.validate_body(serializers.WorkflowDescriptionSerializer)["text"]
        return Response(draft_workflow(self.actor, text))
