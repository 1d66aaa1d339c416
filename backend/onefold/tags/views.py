from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import TEAM_ROLES
from onefold.core.serializers import Serializer
from onefold.core.text import fold_text
from onefold.core.views import TenantView
from onefold.tags import serializers
from onefold.tags.tasks import request_change
from onefold.tags.usage import load_usage

CHANGE_RESPONSES = {202: serializers.TagUsageSerializer, 204: None}


def get_sort_key(name: str) -> tuple[str, str]:
    """Sort the spellings of one word next to each other."""
    return fold_text(name), name


class TagUsageView(TenantView):
    roles = TEAM_ROLES

    @extend_schema(
        parameters=[serializers.UsageQuerySerializer], responses=serializers.TagUsagePageSerializer
    )
    def get(self, request: Request) -> Response:
        """List the tags by name, each with its contact count and the records that use it."""
        query = self.validate_query(serializers.UsageQuerySerializer)
        usage, limit = load_usage(), query["limit"]
        search, start = fold_text(query["search"]), get_sort_key(query["cursor"])
        names = [
            name
            for folded, name in sorted(map(get_sort_key, usage))
            if (folded, name) > start and search in folded
        ]
        page = {
            "results": [usage[name] for name in names[:limit]],
            "next_cursor": names[limit - 1] if len(names) > limit else None,
        }
        return Response(serializers.TagUsagePageSerializer(page).data)


class TagChangeView(TenantView):
    roles = TEAM_ROLES

    def change_tag(self, serializer_class: type[Serializer]) -> Response:
        if usage := request_change(self.actor, **self.validate_body(serializer_class)):
            return Response(serializers.TagUsageSerializer(usage).data, status.HTTP_202_ACCEPTED)
        return Response(status=status.HTTP_204_NO_CONTENT)


class TagRenameView(TagChangeView):
    @extend_schema(request=serializers.TagRenameSerializer, responses=CHANGE_RESPONSES)
    def post(self, request: Request) -> Response:
        """Rename a tag everywhere, merging it with newName if that is in use. 202 queues it."""
        return self.change_tag(serializers.TagRenameSerializer)


class TagDeletionView(TagChangeView):
    @extend_schema(request=serializers.TagNameSerializer, responses=CHANGE_RESPONSES)
    def post(self, request: Request) -> Response:
        """Remove a tag everywhere, unless a record depends on it. 202 queues the removal."""
        return self.change_tag(serializers.TagNameSerializer)
