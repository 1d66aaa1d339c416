from datetime import timedelta
from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import Q, QuerySet
from django.utils.translation import gettext as _
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import ADMIN_ROLES
from onefold.core.errors import Conflict
from onefold.core.events import record_event
from onefold.core.rate_limits import enforce_rate_limit
from onefold.core.serializers import Row
from onefold.core.viewsets import RecordViewSet
from onefold.providers.connection_checks import check_provider
from onefold.providers.models import Provider, ProviderKind
from onefold.providers.serializers import ProviderSerializer
from onefold.providers.services import save_provider

TESTS_PER_MINUTE = 20


class ProviderFilters(filters.FilterSet):
    search = filters.CharFilter(method="filter_search", max_length=200)
    kind = filters.ChoiceFilter(choices=ProviderKind.choices)

    def filter_search(self, rows: QuerySet[Provider], _name: str, text: str) -> QuerySet[Provider]:
        return rows.filter(
            Q(kind__icontains=text) | Q(base_url__icontains=text) | Q(smtp_host__icontains=text)
        )


class ProviderViewSet(RecordViewSet[Provider]):
    roles = ADMIN_ROLES
    queryset = Provider.objects.none()
    serializer_class = ProviderSerializer
    filterset_class = ProviderFilters
    default_ordering = "createdAt"

    def create_record(self, values: Row) -> Provider:
        try:
            with transaction.atomic():
                return save_provider(self.actor, Provider(), values)
        except IntegrityError as error:
            message = _("This kind of provider is already set up. Edit that one.")
            raise Conflict(message, "provider_exists") from error

    def update_record(self, record: Provider, values: Row) -> None:
        save_provider(self.actor, record, values)

    def delete_record(self, record: Provider) -> None:
        record_event(self.actor, "deleted", record, kind=record.kind)
        record.delete()

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], has_atomic_writes=False)
    def test(self, request: Request, pk: UUID) -> Response:
        """Call the provider with its stored key. A failure answers with the provider's error."""
        provider = self.get_object()
        enforce_rate_limit(f"provider-test:{pk}", TESTS_PER_MINUTE, timedelta(minutes=1))
        check_provider(provider)
        return Response(self.read_row(pk))
