from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import ADMIN_ROLES, STAFF_ROLES
from onefold.core.serializers import Row
from onefold.core.viewsets import RecordViewSet
from onefold.custom_fields import serializers, services
from onefold.custom_fields.models import CustomField, RecordType


class CustomFieldFilters(filters.FilterSet):
    recordType = filters.ChoiceFilter("record_type", choices=RecordType.choices)


class CustomFieldViewSet(RecordViewSet[CustomField]):
    roles = STAFF_ROLES
    write_roles = ADMIN_ROLES
    queryset = CustomField.objects.none()
    serializer_class = serializers.CustomFieldSerializer
    filterset_class = CustomFieldFilters
    orderings = {"order": "order"}
    default_ordering = "order"

    def create_record(self, values: Row) -> CustomField:
        return services.create_field(self.actor, values)

    def update_record(self, record: CustomField, values: Row) -> None:
        services.update_field(self.actor, record, values)

    def delete_record(self, record: CustomField) -> None:
        services.delete_field(self.actor, record)

    @extend_schema(request=serializers.CustomFieldOrderSerializer, responses={204: None})
    @action(detail=False, methods=["post"])
    def reorder(self, request: Request) -> Response:
        services.reorder_fields(**self.validate_body(serializers.CustomFieldOrderSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)
