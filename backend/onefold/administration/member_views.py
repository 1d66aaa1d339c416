from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.accounts.fields import StaffUserField
from onefold.accounts.models import Member, MemberStatus
from onefold.accounts.reauthentication import check_recent_authentication
from onefold.accounts.roles import STAFF_ROLE_CHOICES
from onefold.accounts.views import AccountView
from onefold.administration import members
from onefold.core.actors import ADMIN_ROLES, STAFF_ROLES, Role, request_actor
from onefold.core.conflicts import find_conflicts
from onefold.core.errors import EditConflict
from onefold.core.serializers import (
    RECORD_FIELDS,
    ColumnSerializer,
    RecordSerializer,
    Row,
    Serializer,
)
from onefold.core.views import TenantView
from onefold.core.viewsets import ReadOnlyViewSet


class MemberSerializer(RecordSerializer, ColumnSerializer[Member]):
    user_id = serializers.UUIDField(read_only=True)
    email = serializers.EmailField(source="user.email", read_only=True)
    display_name = serializers.CharField(source="user.display_name", read_only=True)
    has_two_step = serializers.BooleanField(
        source="user.has_two_step",
        read_only=True,
        allow_null=True,
        help_text="Null unless the caller is an owner or admin and the member has joined.",
    )

    class Meta:
        model = Member
        fields = (
            *RECORD_FIELDS,
            "user_id",
            "email",
            "display_name",
            "role",
            "status",
            "has_two_step",
        )

    @classmethod
    def build_keyed_rows(
        cls, value_rows: Iterable[tuple[Any, ...]], key_column: str, context: Row | None
    ) -> list[tuple[Any, Row]]:
        keyed_rows = super().build_keyed_rows(value_rows, key_column, context)
        actor = request_actor.get()
        is_admin = actor is not None and actor.role in ADMIN_ROLES
        for _key, row in keyed_rows:
            if not is_admin or row["status"] != MemberStatus.ACTIVE:
                row["hasTwoStep"] = None
        return keyed_rows


class MemberInvitationSerializer(Serializer):
    email = serializers.EmailField(max_length=254)
    role = serializers.ChoiceField(STAFF_ROLE_CHOICES, default=Role.MEMBER.value)


class MemberRoleSerializer(Serializer):
    role = serializers.ChoiceField(STAFF_ROLE_CHOICES)


class MemberRemovalSerializer(Serializer):
    successor_id = StaffUserField(
        source="successor", required=False, help_text="The user who takes over the records."
    )


class MemberFilters(filters.FilterSet):
    search = filters.CharFilter(method="filter_search", max_length=200)

    def filter_search(self, rows: QuerySet[Member], _name: str, query: str) -> QuerySet[Member]:
        matches_name = Q(user__display_name__unaccent__icontains=query)
        return rows.filter(matches_name | Q(user__email__icontains=query))


class MemberViewSet(ReadOnlyViewSet[Member]):
    roles = STAFF_ROLES
    write_roles = ADMIN_ROLES
    queryset = Member.objects.none()
    serializer_class = MemberSerializer
    filterset_class = MemberFilters
    default_ordering = "createdAt"

    def get_queryset(self) -> QuerySet[Member]:
        return members.list_staff()

    def get_locked_object(self) -> Member:
        return members.lock_member(self.actor, id=self.kwargs["pk"])

    def check_new_role(self, role: str) -> None:
        """Adding an owner gives away as much as a transfer of ownership does."""
        if role == Role.OWNER:
            check_recent_authentication(self.credentials)

    @extend_schema(request=MemberInvitationSerializer)
    def create(self, request: Request) -> Response:
        """Invite a person by email. They join when they sign in with that address."""
        values = self.validate_body(MemberInvitationSerializer)
        self.check_new_role(values["role"])
        member = members.invite_member(self.actor, **values)
        return Response(self.read_row(member.id), status.HTTP_201_CREATED)

    @extend_schema(request=MemberRoleSerializer())
    def partial_update(self, request: Request, pk: Any) -> Response:
        member = self.get_locked_object()
        serializer = MemberRoleSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        if conflicts := find_conflicts(serializer, {"role": member.role}):
            raise EditConflict(conflicts)
        self.check_new_role(serializer.validated_data["role"])
        members.change_role(self.actor, member, serializer.validated_data["role"])
        return Response(self.read_row(pk))

    @extend_schema(parameters=[MemberRemovalSerializer])
    def destroy(self, request: Request, pk: Any) -> Response:
        """End a member's access, and reassign their records to the caller or to successorId."""
        member = self.get_locked_object()
        successor = self.validate_query(MemberRemovalSerializer).get("successor")
        members.remove_member(self.actor, member, successor.id if successor else None)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None, responses={202: None})
    @action(detail=True, methods=["post"])
    def invitation(self, request: Request, pk: Any) -> Response:
        """Send the invitation again."""
        members.send_invitation(self.actor, self.get_locked_object())
        return Response(status=status.HTTP_202_ACCEPTED)


class OwnershipView(TenantView, AccountView):
    roles = frozenset({Role.OWNER})
    # A sole owner transfers ownership before a deletion request, which works at any status.
    requires_active_subscription = False

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, id: UUID) -> Response:
        """Make this member an owner, and the caller an admin."""
        self.get_reauthenticated_user()
        members.transfer_ownership(self.actor, members.lock_member(self.actor, id=id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class DepartureView(TenantView, AccountView):
    roles = STAFF_ROLES
    requires_active_subscription = False

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Leave the organization. The caller's records go to its first owner."""
        member = members.lock_member(self.actor, user_id=self.get_session_user().id)
        members.remove_member(self.actor, member)
        return Response(status=status.HTTP_204_NO_CONTENT)
