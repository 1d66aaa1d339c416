from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import STAFF_ROLES
from onefold.core.views import TenantView
from onefold.notifications.preferences import list_preferences, update_preference
from onefold.notifications.serializers import (
    NotificationPreferenceChangeSerializer,
    NotificationPreferenceListSerializer,
)


class PreferencesView(TenantView):
    roles = STAFF_ROLES
    requires_active_subscription = False

    @extend_schema(responses=NotificationPreferenceListSerializer)
    def get(self, request: Request) -> Response:
        """List the caller's channels for every kind of notification."""
        preferences = list_preferences(self.credentials.user_id)
        return Response(NotificationPreferenceListSerializer({"results": preferences}).data)

    @extend_schema(
        request=NotificationPreferenceChangeSerializer,
        responses=NotificationPreferenceListSerializer,
    )
    def patch(self, request: Request) -> Response:
        """Change the channels that the body names, for its `kind`."""
        values = self.validate_body(NotificationPreferenceChangeSerializer)
        update_preference(self.credentials.user_id, **values)
        return self.get(request)
