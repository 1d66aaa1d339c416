from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import TEAM_ROLES
from onefold.core.text import fold_text
from onefold.core.views import TenantView
from onefold.tags import serializers, services
from onefold.tags.usage import load_usage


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


class TagRenameView(TenantView):
    roles = TEAM_ROLES

    @extend_schema(request=serializers.TagRenameSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Rename a tag everywhere. If newName is in use, the two tags are merged."""
        services.rename_tag(self.actor, **self.validate_body(serializers.TagRenameSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)


class TagDeletionView(TenantView):
    roles = TEAM_ROLES

    @extend_schema(request=serializers.TagNameSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Remove a tag everywhere, or answer 409 tag_in_use if a record depends on it."""
        services.delete_tag(self.actor, **self.validate_body(serializers.TagNameSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)
