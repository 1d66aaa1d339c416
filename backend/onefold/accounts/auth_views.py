from typing import Any
from urllib.parse import urlencode

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.accounts import magic_links, reauthentication, serializers, sessions
from onefold.accounts.codes import RATE_LIMIT_WINDOW
from onefold.accounts.google import get_google_client_ids, redeem_id_token
from onefold.accounts.models import User
from onefold.accounts.sign_in import Device, complete_sign_in
from onefold.accounts.views import AccountView
from onefold.core.pages import render_page
from onefold.core.rate_limits import enforce_rate_limit, get_client_address
from onefold.core.views import PublicView

# Each attempt fetches Google's certificates.
GOOGLE_SIGN_INS_PER_CLIENT = 60


def build_session_response(token: str, user: User) -> Response:
    return Response(serializers.SessionTokenSerializer({"token": token, "user": user}).data)


def read_device(request: Request, proof: dict[str, Any]) -> Device:
    return Device(proof["device_name"], proof["device_id"], get_client_address(request))


class SignInOptionsView(PublicView):
    @extend_schema(responses=serializers.SignInOptionsSerializer)
    def get(self, request: Request) -> Response:
        sign_up_url = f"{settings.PUBLIC_URL}/sign-up" if settings.ALLOW_SIGN_UP else None
        return Response({"googleClientIds": get_google_client_ids(), "signUpUrl": sign_up_url})


class MagicLinkView(PublicView):
    @extend_schema(request=serializers.MagicLinkSerializer, responses={202: None})
    def post(self, request: Request) -> Response:
        email = self.validate_body(serializers.MagicLinkSerializer)["email"]
        magic_links.send_magic_link(email.lower(), get_client_address(request))
        return Response(status=status.HTTP_202_ACCEPTED)


class MagicLinkVerifyView(PublicView):
    @extend_schema(
        request=serializers.MagicLinkProofSerializer, responses=serializers.SessionTokenSerializer
    )
    def post(self, request: Request) -> Response:
        proof = self.validate_body(serializers.MagicLinkProofSerializer)
        is_by_link = "token" in proof
        if is_by_link:
            link = magic_links.get_link_by_token(proof["token"])
        else:
            link = magic_links.get_link_by_code(proof["email"].lower(), proof["code"])
        user, device = sessions.get_or_create_user(link.email), read_device(request, proof)
        token = complete_sign_in(user, device, proof["two_step_code"], link, is_by_link)
        return build_session_response(token, user)


class GoogleSignInView(PublicView):
    @extend_schema(
        request=serializers.GoogleProofSerializer, responses=serializers.SessionTokenSerializer
    )
    def post(self, request: Request) -> Response:
        proof = self.validate_body(serializers.GoogleProofSerializer)
        key = f"sign-in:google:{get_client_address(request)}"
        enforce_rate_limit(key, GOOGLE_SIGN_INS_PER_CLIENT, RATE_LIMIT_WINDOW)
        user = redeem_id_token(proof["id_token"])
        token = complete_sign_in(user, read_device(request, proof), proof["two_step_code"])
        return build_session_response(token, user)


class ReauthenticationView(AccountView):
    @extend_schema(request=None, responses=serializers.ReauthenticationSerializer)
    def post(self, request: Request) -> Response:
        """Name the kind of code that this session needs, and send it if it is an emailed one."""
        return Response({"method": reauthentication.start_reauthentication(self.get_session())})


class ReauthenticationVerifyView(AccountView):
    @extend_schema(request=serializers.CodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Allow this session's sensitive actions for another 12 hours."""
        code = self.validate_body(serializers.CodeSerializer)["code"]
        reauthentication.complete_reauthentication(self.get_session(), code)
        return Response(status=status.HTTP_204_NO_CONTENT)


class RenewView(AccountView):
    @extend_schema(request=None, responses=serializers.SessionTokenSerializer)
    def post(self, request: Request) -> Response:
        """Return a token for the same session that is valid for another 30 days."""
        session = self.get_session()
        return build_session_response(sessions.renew_session(session.id), session.user)


class LogoutView(AccountView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        sessions.end_session(self.credentials.user_id, self.get_session_id())
        return Response(status=status.HTTP_204_NO_CONTENT)


def build_app_link(**params: str) -> str:
    return f"{settings.APP_URL}sign-in?{urlencode(params | {'server': settings.PUBLIC_URL})}"


@require_safe
@never_cache
def render_sign_in_page(request: HttpRequest) -> HttpResponse:
    """Hand the token to the app. Opening the page consumes nothing, since scanners open links."""
    token = request.GET.get("token", "")
    try:
        magic_links.get_link_by_token(token)
    except magic_links.InvalidSignIn as error:
        # With an email and no token, the app opens its sign-in form for this server.
        context = {"app_link": build_app_link(email=""), "error": error.detail}
        return render_page(request, "accounts/sign_in.html", context, status=410)
    return render_page(request, "accounts/sign_in.html", {"app_link": build_app_link(token=token)})
