from typing import Any

from django.utils import timezone
from django.utils.translation import gettext as _
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.accounts import api_keys
from onefold.accounts.models import ApiKey
from onefold.accounts.reauthentication import check_recent_authentication
from onefold.accounts.roles import STAFF_ROLE_CHOICES
from onefold.core.actors import ADMIN_ROLES, Role
from onefold.core.serializers import ColumnSerializer
from onefold.core.viewsets import ReadOnlyViewSet


class ApiKeySerializer(ColumnSerializer[ApiKey]):
    id = serializers.UUIDField(read_only=True)
    role = serializers.ChoiceField(STAFF_ROLE_CHOICES, default=Role.MEMBER.value)
    creator_name = serializers.CharField(source="creator.display_name", read_only=True)

    class Meta:
        model = ApiKey
        fields: tuple[str, ...] = (
            "id",
            "name",
            "role",
            "prefix",
            "creator_name",
            "created_at",
            "last_used_at",
            "expires_at",
        )

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        if values.get("expires_at") and values["expires_at"] <= timezone.now():
            raise serializers.ValidationError({"expiresAt": _("Pick a time in the future.")})
        return values


class NewApiKeySerializer(ApiKeySerializer):
    key = serializers.CharField(read_only=True)

    class Meta(ApiKeySerializer.Meta):
        fields = (*ApiKeySerializer.Meta.fields, "key")


class ApiKeyFilters(filters.FilterSet):
    search = filters.CharFilter("name", "icontains", max_length=200)


class ApiKeyViewSet(ReadOnlyViewSet[ApiKey]):
    roles = ADMIN_ROLES
    queryset = ApiKey.objects.none()
    serializer_class = ApiKeySerializer
    filterset_class = ApiKeyFilters
    # The response to a create holds the key, so no Idempotency-Key may store it.
    has_atomic_writes = False

    @property
    def requires_active_subscription(self) -> bool:  # type: ignore[override]
        # A leaked key is revocable at any status.
        return self.action != "destroy"

    @extend_schema(responses={201: NewApiKeySerializer})
    def create(self, request: Request) -> Response:
        """Create a key. Only this response holds the key itself."""
        check_recent_authentication(self.credentials)
        values = self.validate_body(ApiKeySerializer)
        if latest_expiry := self.credentials.key_expires_at:
            values["expires_at"] = min(values.get("expires_at") or latest_expiry, latest_expiry)
        api_key, key = api_keys.create_api_key(self.actor, **values)
        return Response({**self.read_row(api_key.id), "key": key}, status.HTTP_201_CREATED)

    def destroy(self, request: Request, pk: Any) -> Response:
        api_key = get_object_or_404(self.get_queryset(), pk=pk)
        api_keys.revoke_api_key(self.actor, api_key)
        return Response(status=status.HTTP_204_NO_CONTENT)
