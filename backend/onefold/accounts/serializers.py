from typing import Any
from uuid import UUID

from django.utils.translation import gettext as _
from rest_framework import serializers

from onefold.accounts.codes import normalize_code
from onefold.accounts.models import Member, Session, User
from onefold.accounts.reauthentication import ReauthenticationMethod
from onefold.accounts.roles import needs_two_step
from onefold.accounts.sessions import list_memberships
from onefold.core.models import Organization
from onefold.core.serializers import ModelSerializer, Serializer


class UserSerializer(ModelSerializer[User]):
    last_org_id = serializers.UUIDField(
        source="last_organization_id", allow_null=True, required=False
    )

    class Meta:
        model = User
        fields = ("id", "email", "display_name", "language", "last_org_id", "deletion_due_at")
        read_only_fields = ("id", "email")

    def validate_lastOrgId(self, organization_id: UUID | None) -> UUID | None:  # noqa: N802
        memberships = list_memberships(self.context["view"].credentials.user_id)
        if organization_id and not memberships.filter(organization_id=organization_id).exists():
            raise serializers.ValidationError(_("You are not a member of this organisation."))
        return organization_id

    def update(self, user: User, values: dict[str, Any]) -> User:
        """Write only `values`, so that a concurrent change to another column survives."""
        for name, value in values.items():
            setattr(user, name, value)
        user.save(update_fields=list(values))
        return user


class OrganizationSerializer(ModelSerializer[Organization]):
    logo_url = serializers.URLField(read_only=True, allow_null=True)

    class Meta:
        model = Organization
        fields: tuple[str, ...] = (
            "id",
            "name",
            "plan",
            "subscription_status",
            "hosting",
            "locale",
            "country",
            "currency",
            "time_zone",
            "brand_color",
            "logo_url",
            "address",
            "requires_two_step",
            "deletion_due_at",
            "created_at",
        )
        read_only_fields = ("id", "plan", "subscription_status", "hosting", "created_at")


class MembershipSerializer(ModelSerializer[Member]):
    organization = OrganizationSerializer()
    needs_two_step = serializers.SerializerMethodField(
        help_text="The organization refuses this role until the user has two-step verification."
    )

    class Meta:
        model = Member
        fields = ("id", "organization", "role", "needs_two_step")

    def get_needs_two_step(self, member: Member) -> bool:
        return needs_two_step(member.organization, member.role, member.user.has_two_step)


class MembershipListSerializer(Serializer):
    results = MembershipSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)


class DeviceSerializer(ModelSerializer[Session]):
    reads_context = True

    is_current = serializers.SerializerMethodField()

    class Meta:
        model = Session
        fields = ("id", "device_name", "is_current", "created_at", "renewed_at")

    def get_is_current(self, session: Session) -> bool:
        return bool(session.id == self.context["session_id"])


class DeviceListSerializer(Serializer):
    results = DeviceSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)


class MagicLinkSerializer(Serializer):
    email = serializers.EmailField(max_length=254)


class CodeField(serializers.CharField):
    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=40, **options)

    def to_internal_value(self, data: Any) -> str:
        return normalize_code(super().to_internal_value(data))


class CodeSerializer(Serializer):
    code = CodeField()


class ReauthenticationSerializer(Serializer):
    method = serializers.ChoiceField(ReauthenticationMethod.values)


class SignInSerializer(Serializer):
    device_name = serializers.CharField(max_length=120, allow_blank=True, default="")
    device_id = serializers.CharField(
        max_length=120,
        allow_blank=True,
        default="",
        help_text="A random value that the device keeps. Without it, deviceName identifies it.",
    )
    two_step_code = CodeField(
        allow_blank=True,
        default="",
        help_text="An authenticator or recovery code, after 403 two_step_required.",
    )


class MagicLinkProofSerializer(SignInSerializer):
    token = serializers.CharField(max_length=100, required=False)
    email = serializers.EmailField(max_length=254, required=False)
    code = CodeField(required=False)

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        if "token" not in values and not {"email", "code"} <= values.keys():
            raise serializers.ValidationError(_("Send a token, or an email and a code."))
        return values


class GoogleProofSerializer(SignInSerializer):
    id_token = serializers.CharField(max_length=8192)


class SessionTokenSerializer(Serializer):
    token = serializers.CharField()
    user = UserSerializer()


class GoogleClientIdsSerializer(Serializer):
    ios = serializers.CharField()
    android = serializers.CharField()
    web = serializers.CharField()


class SignInOptionsSerializer(Serializer):
    google_client_ids = GoogleClientIdsSerializer()
    sign_up_url = serializers.URLField(allow_null=True)
