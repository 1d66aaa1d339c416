"""Keeps a verified custom domain to its own site: no API, static files, sockets or other sites."""

from collections.abc import Callable
from typing import Any

from channels.db import database_sync_to_async
from channels.security.websocket import WebsocketDenier
from django.http import Http404, HttpRequest, HttpResponse, HttpResponseNotFound
from django.http.request import split_domain_port
from django.utils.translation import gettext as _

from onefold.core.tenancy import find_organization_id
from onefold.sites.domains import is_custom_domain
from onefold.sites.models import Site
from onefold.sites.public import serve_site

Handler = Callable[[HttpRequest], HttpResponse]


def find_verified_domain(host_header: str) -> str | None:
    domain, _port = split_domain_port(host_header)
    if not is_custom_domain(domain):
        return None
    return (
        domain if find_organization_id(Site, custom_domain=domain, domain_verified=True) else None
    )


def route_custom_domains(get_response: Handler) -> Handler:
    """Django middleware. It precedes static files and the check of ALLOWED_HOSTS."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        domain = find_verified_domain(request.META.get("HTTP_HOST", ""))
        if domain is None:
            return get_response(request)
        try:
            return serve_site(request, request.path, domain=domain)
        except Http404:
            return HttpResponseNotFound(
                _("Page not found"), content_type="text/plain; charset=utf-8"
            )

    return handle_request


def deny_custom_domain_sockets(application: Any) -> Any:
    """ASGI middleware for WebSocket connections."""

    async def handle_connection(scope: Any, receive: Any, send: Any) -> None:
        host_header = dict(scope.get("headers", ())).get(b"host", b"").decode("latin-1")
        is_denied = is_custom_domain(split_domain_port(host_header)[0]) and (
            await database_sync_to_async(find_verified_domain)(host_header)
        )
        await (WebsocketDenier.as_asgi() if is_denied else application)(scope, receive, send)

    return handle_connection
