"""Public web pages: templates that extend core/base.html, under one Content-Security-Policy."""

import sys
from typing import Any

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.utils.translation import gettext as _
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe

from onefold.core.colors import darken_for_contrast
from onefold.core.database_outages import is_transient_database_error
from onefold.core.models import Organization

CONTENT_SECURITY_POLICY = {
    "default-src": "'none'",
    "base-uri": "'none'",
    "connect-src": "'self'",
    "form-action": "'self'",
    "frame-ancestors": "'none'",
    "img-src": "'self' data:",
    "script-src": "'self'",
    "style-src": "'self'",
}


def render_page(
    request: HttpRequest,
    template_name: str,
    context: dict[str, Any] | None = None,
    organization: Organization | None = None,
    status: int = 200,
    policy_overrides: dict[str, str] | None = None,
) -> HttpResponse:
    """Render a page with the branding of `organization`, or with Onefold's own."""
    context = {"organization": organization, **(context or {})}
    response = render(request, template_name, context, status=status)
    policy = CONTENT_SECURITY_POLICY | (policy_overrides or {})
    response["Content-Security-Policy"] = "; ".join(" ".join(item) for item in policy.items())
    return response


def render_message(
    request: HttpRequest,
    title: str,
    message: str,
    organization: Organization | None = None,
    status: int = 200,
    *,
    is_success: bool = False,
) -> HttpResponse:
    context = {"title": title, "message": message, "is_success": is_success}
    return render_page(request, "core/message.html", context, organization, status)


def render_error(
    request: HttpRequest, status: int, code: str, title: str, message: str
) -> HttpResponse:
    if "text/html" in request.headers.get("Accept", ""):
        return render_message(request, title, message, status=status)
    return JsonResponse({"code": code, "message": title, "fields": {}}, status=status)


def render_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    message = _("Check the address, or ask the sender for a new link.")
    return render_error(request, 404, "not_found", _("Page not found"), message)


def render_server_error(request: HttpRequest) -> HttpResponse:
    message = _("Please try again in a moment.")
    if is_transient_database_error(sys.exception()):
        title = _("The server is unavailable for a moment.")
        return render_error(request, 503, "database_unavailable", title, message)
    return render_error(request, 500, "server_error", _("Something went wrong"), message)


@require_safe
@cache_control(public=True, max_age=7 * 24 * 3600)
def render_brand_stylesheet(request: HttpRequest, color: str) -> HttpResponse:
    return HttpResponse(f":root{{--brand:{darken_for_contrast(color)}}}", content_type="text/css")
