from uuid import UUID

from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import AuthenticationFailed, NotFound, PermissionDenied
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.accounts import serializers, sessions
from onefold.accounts.models import Session, User
from onefold.accounts.reauthentication import check_recent_authentication
from onefold.core.actors import STAFF_ROLES
from onefold.core.views import UserView


class AccountView(UserView):
    """A view of the user's own account, which spans organizations."""

    def get_session_id(self) -> UUID:
        if self.credentials.session_id is None:
            raise PermissionDenied(_("An API key cannot do this. Sign in instead."))
        return self.credentials.session_id

    def get_session(self) -> Session:
        session = Session.objects.select_related("user").filter(id=self.get_session_id()).first()
        if session is None:
            # A concurrent request has ended it.
            raise AuthenticationFailed(_("Your session has ended. Sign in again."))
        return session

    def get_session_user(self) -> User:
        return self.get_session().user

    def get_reauthenticated_user(self) -> User:
        """Return the user of a session that has recently proved their identity."""
        check_recent_authentication(self.credentials)
        return self.get_session_user()


class MeView(AccountView):
    @extend_schema(responses=serializers.UserSerializer)
    def get(self, request: Request) -> Response:
        user = User.objects.get(id=self.credentials.user_id)
        if self.credentials.session_id is None:
            # An API key learns of no other organization.
            user.last_organization = None
        return Response(serializers.UserSerializer(user).data)

    @extend_schema(request=serializers.UserSerializer, responses=serializers.UserSerializer)
    def patch(self, request: Request) -> Response:
        serializer = serializers.UserSerializer(
            self.get_session_user(),
            data=request.data,
            partial=True,
            context=self.get_serializer_context(),
        )
        serializer.is_valid(raise_exception=True)
        serializer.save()
        return Response(serializer.data)


class MembershipsView(UserView):
    @extend_schema(responses=serializers.MembershipListSerializer)
    def get(self, request: Request) -> Response:
        memberships = sessions.list_memberships(self.credentials.user_id)
        memberships = memberships.select_related("organization", "user")
        memberships = memberships.order_by("organization__name")
        if self.credentials.session_id:
            # An invitation that arrives during a session needs no second sign-in.
            sessions.accept_invitations(self.credentials.user_id)
            results = serializers.MembershipSerializer.read_rows(memberships)
        else:
            results = [
                {**row, "role": actor.role, "needsTwoStep": False}
                for actor in self.credentials.actors
                for row in serializers.MembershipSerializer.read_rows(
                    memberships.filter(organization=actor.organization, role__in=STAFF_ROLES)
                )
            ]
        return Response({"results": results, "nextCursor": None})


class DevicesView(AccountView):
    @extend_schema(operation_id="me_devices_list", responses=serializers.DeviceListSerializer)
    def get(self, request: Request) -> Response:
        """List the devices on which the user is signed in."""
        context = {"session_id": self.get_session_id()}
        devices = Session.objects.filter(user_id=self.credentials.user_id).order_by("-renewed_at")
        results = serializers.DeviceSerializer.read_rows(devices, context)
        return Response({"results": results, "nextCursor": None})


class DeviceView(AccountView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        """Sign a device out. Its token and its open socket stop working at once."""
        user = self.get_session_user()
        if not user.sessions.filter(id=id).exists():
            raise NotFound
        sessions.end_session(user.id, id)
        return Response(status=status.HTTP_204_NO_CONTENT)
