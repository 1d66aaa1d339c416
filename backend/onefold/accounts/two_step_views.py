from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.accounts import two_step
from onefold.accounts.models import Authenticator
from onefold.accounts.serializers import CodeSerializer
from onefold.accounts.views import AccountView
from onefold.core.serializers import Serializer

ISSUER = "Onefold"


class TwoStepSerializer(Serializer):
    is_enabled = serializers.BooleanField()
    recovery_code_count = serializers.IntegerField(help_text="How many are unused.")


class AuthenticatorSerializer(Serializer):
    key = serializers.CharField(help_text="Base32.")
    uri = serializers.CharField(help_text="An otpauth:// link that holds the key.")


class RecoveryCodesSerializer(Serializer):
    recovery_codes = serializers.ListField(child=serializers.CharField())


class TwoStepView(AccountView):
    @extend_schema(responses=TwoStepSerializer)
    def get(self, request: Request) -> Response:
        user = self.get_session_user()
        rows = Authenticator.objects.filter(user=user)
        digests = rows.values_list("recovery_digests", flat=True).first() or []
        return Response({"isEnabled": user.has_two_step, "recoveryCodeCount": len(digests)})

    @extend_schema(request=CodeSerializer, responses=RecoveryCodesSerializer)
    def post(self, request: Request) -> Response:
        """Turn it on with a code of the new authenticator. The user's other sessions end."""
        user = self.get_reauthenticated_user()
        code = self.validate_body(CodeSerializer)["code"]
        codes = two_step.enable_two_step(user, code, self.get_session_id())
        return Response({"recoveryCodes": codes})

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Turn it off."""
        two_step.disable_two_step(self.get_reauthenticated_user())
        return Response(status=status.HTTP_204_NO_CONTENT)


class AuthenticatorView(AccountView):
    @extend_schema(request=None, responses={201: AuthenticatorSerializer})
    def post(self, request: Request) -> Response:
        """Create a key for an authenticator app. Only this response holds it."""
        user = self.get_reauthenticated_user()
        key = two_step.create_authenticator(user).key
        uri = two_step.create_totp(key).get_provisioning_uri(user.email, ISSUER)
        return Response({"key": key, "uri": uri}, status.HTTP_201_CREATED)


class RecoveryCodesView(AccountView):
    @extend_schema(request=None, responses=RecoveryCodesSerializer)
    def post(self, request: Request) -> Response:
        """Replace every recovery code. Only this response holds the new ones."""
        codes = two_step.replace_recovery_codes(self.get_reauthenticated_user())
        return Response({"recoveryCodes": codes})
