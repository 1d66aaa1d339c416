from typing import Any

from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.accounts.models import User
from onefold.accounts.reauthentication import check_recent_authentication
from onefold.accounts.serializers import OrganizationSerializer
from onefold.administration.account_page import build_account_url
from onefold.administration.organizations import update_organization
from onefold.core.actors import ADMIN_ROLES, ALL_ROLES, STAFF_ROLES
from onefold.core.errors import Conflict
from onefold.core.serializers import Serializer
from onefold.core.views import TenantView
from onefold.files.fields import FileIdField
from onefold.files.images import prepare_image

LOGO_MAX_SIDE = 512


class OrganizationUpdateSerializer(OrganizationSerializer):
    logo_id = FileIdField(source="logo", allow_null=True, required=False)

    class Meta(OrganizationSerializer.Meta):
        fields = (*OrganizationSerializer.Meta.fields, "logo_id")

    def validate_requiresTwoStep(self, is_required: bool) -> bool:  # noqa: N802
        if is_required != self.actor.organization.requires_two_step:
            credentials = self.context["view"].credentials
            if is_required and not User.objects.get(id=credentials.user_id).has_two_step:
                message = _("Turn on two-step verification for your own account first.")
                raise Conflict(message, "two_step_off")
            check_recent_authentication(credentials)
        return is_required

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        if values.get("logo"):
            values["logo"] = prepare_image(self.actor, values["logo"], LOGO_MAX_SIDE, "logoId")
        return values


class OrganizationView(TenantView):
    roles = ALL_ROLES
    write_roles = ADMIN_ROLES

    @extend_schema(responses=OrganizationSerializer)
    def get(self, request: Request) -> Response:
        return Response(OrganizationSerializer(self.actor.organization).data)

    @extend_schema(request=OrganizationUpdateSerializer, responses=OrganizationSerializer)
    def patch(self, request: Request) -> Response:
        serializer = OrganizationUpdateSerializer(
            data=request.data, partial=True, context=self.get_serializer_context()
        )
        serializer.is_valid(raise_exception=True)
        update_organization(self.actor, serializer.validated_data)
        return self.get(request)


class AccountLinkSerializer(Serializer):
    url = serializers.URLField()


class AccountLinkView(TenantView):
    roles = STAFF_ROLES

    @extend_schema(responses=AccountLinkSerializer)
    def get(self, request: Request) -> Response:
        """Return a link, valid for an hour, to the page with the plan and subscription status."""
        return Response({"url": build_account_url(self.actor.organization)})
