from typing import Any

from django.db.models import F, Func, IntegerField, OuterRef, QuerySet, Subquery, Value
from django.db.models.functions import Coalesce
from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_safe
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import TEAM_ROLES
from onefold.core.search import SearchFilter
from onefold.core.serializers import Row
from onefold.core.tenancy import reuse_queryset
from onefold.core.views import TenantView
from onefold.core.viewsets import RecordViewSet
from onefold.providers.models import ProviderKind
from onefold.providers.services import find_provider
from onefold.sites import domains, drafts, pages, serializers, services
from onefold.sites.middleware import find_verified_domain
from onefold.sites.models import Page, Site
from onefold.sites.page_templates import PAGE_TEMPLATES
from onefold.sites.public import build_preview_url


class SiteFilters(filters.FilterSet):
    search = SearchFilter("name")


class PageFilters(filters.FilterSet):
    search = SearchFilter("title")
    siteId = filters.UUIDFilter("site_id")


def aggregate_pages(function: str, column: str) -> Coalesce:
    """Aggregate in a subquery, since a query with GROUP BY cannot lock its rows."""
    total = Func(F(column), function=function, output_field=IntegerField())
    return Coalesce(
        Subquery(Page.objects.filter(site=OuterRef("id")).values(total=total)), Value(0)
    )


@reuse_queryset
def list_site_rows() -> QuerySet[Site]:
    return Site.objects.annotate(
        page_count=aggregate_pages("COUNT", "id"),
        published_page_count=aggregate_pages("COUNT", "live__id"),
        view_count=aggregate_pages("SUM", "view_count"),
        submission_count=aggregate_pages("SUM", "submission_count"),
    )


class SiteViewSet(RecordViewSet[Site]):
    roles = TEAM_ROLES
    queryset = Site.objects.none()
    serializer_class = serializers.SiteSerializer
    filterset_class = SiteFilters
    orderings = {"createdAt": "created_at", "name": "name"}

    def get_queryset(self) -> QuerySet[Site]:
        return list_site_rows()

    def create_record(self, values: Row) -> Site:
        return services.create_site(self.actor, values)

    def update_record(self, record: Site, values: Row) -> None:
        services.update_site(self.actor, record, values)

    @extend_schema(request=None, responses={201: serializers.SiteSerializer})
    @action(detail=True, methods=["post"])
    def duplicate(self, request: Request, pk: Any) -> Response:
        copy = services.duplicate_site(self.actor, self.get_locked_object())
        return Response(self.read_row(copy.id), 201)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="verify-domain", has_atomic_writes=False)
    def verify_domain(self, request: Request, pk: Any) -> Response:
        """Look up the TXT record. Answers 409 domain_not_verified until it is there."""
        domains.verify_domain(self.actor, get_object_or_404(Site.objects.all(), pk=pk))
        return Response(self.read_row(pk))


class PageViewSet(RecordViewSet[Page]):
    roles = TEAM_ROLES
    queryset = Page.objects.none()
    serializer_class = serializers.PageSerializer
    filterset_class = PageFilters
    orderings = {"position": "position", "createdAt": "created_at"}
    default_ordering = "position"

    def get_queryset(self) -> QuerySet[Page]:
        return Page.objects.select_related("site", "live")

    def create_record(self, values: Row) -> Page:
        return pages.create_page(self.actor, values)

    def update_record(self, record: Page, values: Row) -> None:
        pages.update_page(self.actor, record, values)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def publish(self, request: Request, pk: Any) -> Response:
        """Replace the public page with the draft. An incomplete block answers 400."""
        pages.publish_page(self.actor, self.get_locked_object())
        return Response(self.read_row(pk))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def unpublish(self, request: Request, pk: Any) -> Response:
        pages.unpublish_page(self.actor, self.get_locked_object())
        return Response(self.read_row(pk))

    @extend_schema(request=None, responses={201: serializers.PageSerializer})
    @action(detail=True, methods=["post"])
    def duplicate(self, request: Request, pk: Any) -> Response:
        copy = pages.duplicate_page(self.actor, self.get_locked_object())
        return Response(self.read_row(copy.id), 201)

    @extend_schema(responses=serializers.PreviewLinkSerializer)
    @action(detail=True, url_path="preview-link")
    def preview_link(self, request: Request, pk: Any) -> Response:
        """Return a link that shows the draft to anyone for 24 hours."""
        return Response({"url": build_preview_url(get_object_or_404(Page.objects.all(), pk=pk))})


class PageTemplateView(TenantView):
    roles = TEAM_ROLES

    @extend_schema(responses=serializers.PageTemplateListSerializer)
    def get(self, request: Request) -> Response:
        results = [
            {"id": template_id, "headline": template.headline, **vars(template)}
            for template_id, template in PAGE_TEMPLATES.items()
        ]
        body = {"results": results, "ai_available": find_provider(ProviderKind.AI) is not None}
        return Response(serializers.PageTemplateListSerializer(body).data)


class PageDraftView(TenantView):
    roles = TEAM_ROLES
    has_atomic_writes = False

    @extend_schema(
        request=serializers.PageDraftSourceSerializer, responses=serializers.PageDraftSerializer
    )
    def post(self, request: Request) -> Response:
        """Build blocks from a template, or from a prompt with the AI provider. Saves nothing."""
        source = self.validate_body(serializers.PageDraftSourceSerializer)
        if "prompt" in source:
            draft = drafts.generate_ai_draft(self.actor, source["prompt"])
        else:
            draft = drafts.build_template_draft(
                self.actor, source["template"], drafts.find_newest_form()
            )
        return Response(serializers.PageDraftSerializer(draft).data)


@require_safe
def check_domain(request: HttpRequest) -> HttpResponse:
    """Tell a reverse proxy whether to obtain a certificate for the `domain` parameter."""
    return HttpResponse(status=200 if find_verified_domain(request.GET.get("domain", "")) else 404)
