"""Sign-in for the web pages. A cookie holds the same kind of session token as the app's."""

from collections.abc import Callable
from functools import wraps
from typing import Any
from urllib.parse import urlencode
from uuid import UUID

from django import forms
from django.conf import settings
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_http_methods, require_POST
from rest_framework.exceptions import APIException

from onefold.accounts import magic_links, sessions
from onefold.accounts.authentication import load_credentials
from onefold.accounts.codes import normalize_code
from onefold.accounts.sessions import get_cookie_name
from onefold.accounts.sign_in import Device, complete_sign_in
from onefold.accounts.two_step import TwoStepRequired
from onefold.core.actors import Actor, Credentials, Role
from onefold.core.models import Organization
from onefold.core.pages import render_page
from onefold.core.rate_limits import get_client_address
from onefold.core.tenancy import organization_scope
from onefold.portal.notices import get_portal_path
from onefold.portal.sign_in_links import request_sign_in_link

COOKIE_LIFETIME_SECONDS = 30 * 24 * 3600


class EmailForm(forms.Form):
    email = forms.EmailField(
        label=_("Email"), max_length=254, widget=forms.EmailInput({"autocomplete": "email"})
    )


class TwoStepForm(forms.Form):
    code = forms.CharField(
        label=_("Code"),
        max_length=40,
        widget=forms.TextInput(
            {"autocomplete": "one-time-code", "autocapitalize": "none", "dir": "ltr"}
        ),
    )


def redirect_to_page(organization_id: UUID, page: str = "") -> HttpResponse:
    return HttpResponseRedirect(get_portal_path(organization_id, page), status=303)


def load_cookie_credentials(request: HttpRequest, organization_id: UUID) -> Credentials | None:
    token = request.COOKIES.get(get_cookie_name(organization_id), "")
    return load_credentials(token, organization_id)


def require_client(view: Callable[..., HttpResponse]) -> Callable[..., HttpResponse]:
    """Call view(request, actor, …) in the organization's scope, or redirect to the sign-in."""

    @wraps(view)
    @never_cache
    @require_http_methods(["GET", "HEAD", "POST"])
    def run_view(request: HttpRequest, organization_id: UUID, **kwargs: Any) -> HttpResponse:
        credentials = load_cookie_credentials(request, organization_id)
        actors = credentials.actors if credentials else ()
        actor: Actor | None = next((each for each in actors if each.role == Role.CLIENT), None)
        if actor is None:
            email = request.GET.get("email", "")[:254]
            query = f"?{urlencode({'email': email})}" if email else ""
            return redirect_to_page(organization_id, f"sign-in{query}")
        with organization_scope(organization_id), timezone.override(actor.organization.tzinfo):
            return view(request, actor, **kwargs)

    return run_view


def render_sign_in(
    request: HttpRequest, organization_id: UUID, status: int = 200, **context: Any
) -> HttpResponse:
    organization = get_object_or_404(Organization, id=organization_id)
    initial = {"email": request.GET.get("email", "")}
    app_query = urlencode({"server": settings.PUBLIC_URL, **initial})
    context = {
        "form": EmailForm(initial=initial),
        "portal_path": get_portal_path(organization_id),
        "app_link": f"{settings.APP_URL}sign-in?{app_query}",
        **context,
    }
    return render_page(request, "portal/sign_in.html", context, organization, status)


def render_refusal(
    request: HttpRequest, organization_id: UUID, status: int, error: APIException, **context: Any
) -> HttpResponse:
    response = render_sign_in(request, organization_id, status, error=error.detail, **context)
    # The security log reads it.
    response.error_code = error.get_codes()  # type: ignore[attr-defined]
    return response


@never_cache
@require_http_methods(["GET", "HEAD", "POST"])
def request_link(request: HttpRequest, organization_id: UUID) -> HttpResponse:
    if request.method != "POST":
        return render_sign_in(request, organization_id)
    form = EmailForm(request.POST)
    if not form.is_valid():
        return render_sign_in(request, organization_id, 400, form=form)
    email = form.cleaned_data["email"].lower()
    organization = get_object_or_404(Organization, id=organization_id)
    try:
        request_sign_in_link(organization, email, get_client_address(request))
    except APIException as error:
        return render_refusal(request, organization_id, error.status_code, error, form=form)
    return render_sign_in(request, organization_id, sent_email=email)


@never_cache
@require_http_methods(["GET", "HEAD", "POST"])
def verify_link(request: HttpRequest, organization_id: UUID) -> HttpResponse:
    """Only a POST consumes the token, since mail scanners open links."""
    try:
        link = magic_links.get_link_by_token(request.GET.get("token", ""))
        if request.method != "POST":
            return render_sign_in(request, organization_id, has_token=True)
        user = sessions.get_or_create_user(link.email)
        device = Device(str(_("Web browser")), None, get_client_address(request))
        code = normalize_code(request.POST.get("code", ""))
        session_token = complete_sign_in(user, device, code, link, is_by_link=True)
    except magic_links.InvalidSignIn as error:
        return render_refusal(request, organization_id, 410, error)
    except TwoStepRequired:
        return render_sign_in(request, organization_id, form=TwoStepForm(), needs_code=True)
    except APIException as error:
        context = {"form": TwoStepForm(), "needs_code": True}
        return render_refusal(request, organization_id, error.status_code, error, **context)
    response = redirect_to_page(organization_id)
    response.set_cookie(
        get_cookie_name(organization_id),
        session_token,
        max_age=COOKIE_LIFETIME_SECONDS,
        secure=settings.CSRF_COOKIE_SECURE,
        httponly=True,
        samesite="Lax",
    )
    return response


@require_POST
def sign_out(request: HttpRequest, organization_id: UUID) -> HttpResponse:
    credentials = load_cookie_credentials(request, organization_id)
    if credentials and credentials.session_id:
        sessions.end_session(credentials.user_id, credentials.session_id)
    response = redirect_to_page(organization_id, "sign-in")
    response.delete_cookie(get_cookie_name(organization_id))
    return response
