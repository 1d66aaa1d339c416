from django.utils.module_loading import autodiscover_modules
from drf_spectacular.utils import extend_schema, inline_serializer
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.core.actors import ADMIN_ROLES, STAFF_ROLES
from onefold.core.home import home_sections, read_home
from onefold.core.views import TenantView
from onefold.dashboard.setup_checklist import close_checklist

autodiscover_modules("home_sections")

HOME_FIELDS = {name: home_sections[name].field for name in sorted(home_sections)}


class HomeView(TenantView):
    roles = STAFF_ROLES

    @extend_schema(responses=inline_serializer("Home", HOME_FIELDS))
    def get(self, request: Request) -> Response:
        """Return every section of Home. A section that the caller's role may not see is null."""
        return Response(read_home(self.actor))


class DismissChecklistView(TenantView):
    roles = ADMIN_ROLES
    requires_active_subscription = False

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Hide the first-run checklist for the whole organization."""
        close_checklist(self.actor.organization)
        return Response(status=status.HTTP_204_NO_CONTENT)
