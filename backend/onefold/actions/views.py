from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.actions import serializers
from onefold.actions.catalog import list_allowed_actions
from onefold.actions.records import describe_record, search_records
from onefold.core.actors import STAFF_ROLES
from onefold.core.views import TenantView

MAX_OPTION_COUNT = 30


class ActionCatalogView(TenantView):
    roles = STAFF_ROLES

    @extend_schema(operation_id="actions_list", responses=serializers.ActionCatalogSerializer)
    def get(self, request: Request) -> Response:
        """List the actions that the caller may run, with their parameters."""
        catalog = {"results": list_allowed_actions(self.actor)}
        return Response(serializers.ActionCatalogSerializer(catalog).data)


class ActionOptionView(TenantView):
    roles = STAFF_ROLES

    @extend_schema(
        operation_id="actions_options_list",
        parameters=[serializers.ActionOptionQuerySerializer],
        responses=serializers.ActionOptionListSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the first 30 records that a parameter of this kind can name."""
        query = self.validate_query(serializers.ActionOptionQuerySerializer)
        records = search_records(self.actor, query["kind"], query["search"])
        if "id" in query:
            records = records.filter(pk=query["id"])
        options = [describe_record(query["kind"], record) for record in records[:MAX_OPTION_COUNT]]
        return Response({"results": options})
