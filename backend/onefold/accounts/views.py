from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.accounts import serializers, sessions
from onefold.accounts.models import User
from onefold.core.views import UserView


class MeView(UserView):
    @extend_schema(responses=serializers.UserSerializer)
    def get(self, request: Request) -> Response:
        user = User.objects.get(id=self.credentials.user_id)
        return Response(serializers.UserSerializer(user).data)

    @extend_schema(request=serializers.UserSerializer, responses=serializers.UserSerializer)
    def patch(self, request: Request) -> Response:
        serializer = serializers.UserSerializer(
            User.objects.get(id=self.credentials.user_id),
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
        # An invitation that arrives during a session needs no second sign-in.
        sessions.accept_invitations(self.credentials.user_id)
        memberships = sessions.list_memberships(self.credentials.user_id)
        memberships = memberships.select_related("organization").order_by("organization__name")
        results = serializers.MembershipSerializer.read_rows(memberships)
        return Response({"results": results, "nextCursor": None})
