"""Serves published sites, at /s/<slug> or on a custom domain, and signed previews."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import Any

from django.conf import settings
from django.core.signing import BadSignature, TimestampSigner
from django.db.models import F
from django.http import Http404, HttpRequest, HttpResponse, HttpResponseRedirect
from django.shortcuts import render
from django.utils import translation
from django.utils.cache import get_conditional_response, set_response_etag
from django.utils.translation import gettext as _
from django.views.decorators.cache import never_cache
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods, require_safe

from onefold.core.actors import Actor
from onefold.core.pages import render_message
from onefold.core.public_records import open_public_record
from onefold.core.realtime import publish_change
from onefold.forms.public import receive_post
from onefold.forms.services import get_success_message
from onefold.sites.models import Page, PublishedPage, Site
from onefold.sites.rendering import SiteRequest, build_sections, render_content, render_missing_page

PREVIEW_LIFETIME = timedelta(hours=24)
ROBOT_PATTERN = re.compile(r"bot\b|crawl|spider|preview|externalhit", re.IGNORECASE)


def get_preview_signer() -> TimestampSigner:
    return TimestampSigner(salt="onefold.sites.preview", sep=".")


def build_preview_url(page: Page) -> str:
    return f"{settings.PUBLIC_URL}/previews/{get_preview_signer().sign(page.id.hex)}"


@contextmanager
def open_site(**lookup: Any) -> Iterator[Site]:
    with (
        open_public_record(Site, "logo", **lookup) as site,
        translation.override(site.organization.locale),
    ):
        yield site


def is_page_view(request: HttpRequest) -> bool:
    """Whether a person opened the page, and did not return to it from sending its form."""
    is_robot = ROBOT_PATTERN.search(request.headers.get("User-Agent", ""))
    return request.method == "GET" and "sent" not in request.GET and not is_robot


def receive_form(site_request: SiteRequest, live: PublishedPage) -> HttpResponse:
    request = site_request.request
    sections = build_sections(site_request, live.blocks)
    form_sections = {section["anchor"]: section for section in sections if "state" in section}
    anchor = request.GET.get("form", "")
    if (section := form_sections.get(anchor)) is None:
        return render_missing_page(site_request)
    form = section["state"].form
    actor = Actor(site_request.site.organization, source="form")
    state = section["state"] = receive_post(request, actor, form, anchor, live.title)
    if state.status != 303:
        return render_content(site_request, live, sections, state.status)
    if state.is_stored:
        Page.objects.filter(id=live.page_id).update(submission_count=F("submission_count") + 1)
        publish_change(Page.resource_name, live.page_id)
    success_url = f"{site_request.build_link(live.path)}?sent={anchor}#{anchor}"
    return HttpResponseRedirect(form.redirect_url or success_url, status=303)


def serve_page(site_request: SiteRequest, live: PublishedPage) -> HttpResponse:
    request = site_request.request
    sections = build_sections(site_request, live.blocks)
    for section in sections:
        if "state" in section and section["anchor"] == request.GET.get("sent"):
            section["success_message"] = get_success_message(section["state"].form)
    if is_page_view(request):
        Page.objects.filter(id=live.page_id).update(view_count=F("view_count") + 1)
    response = render_content(site_request, live, sections)
    # Every view revalidates, so that unpublishing takes effect at once.
    response["Cache-Control"] = "no-cache"
    set_response_etag(response)
    return get_conditional_response(request, response["ETag"], response=response) or response


def render_sitemap(request: HttpRequest, site: Site) -> HttpResponse:
    rows = PublishedPage.objects.filter(site=site).order_by("path")
    entries = [
        (site.build_page_url(path), published_at)
        for path, published_at in rows.values_list("path", "published_at")
    ]
    return render(request, "sites/sitemap.xml", {"entries": entries}, "application/xml")


@csrf_exempt
@require_http_methods(["GET", "HEAD", "POST"])
def serve_site(
    request: HttpRequest, path: str = "", slug: str = "", domain: str = ""
) -> HttpResponse:
    """Answer for `path` of the site with `slug`, or with the verified `domain`."""
    lookup = {"custom_domain": domain, "domain_verified": True} if domain else {"slug": slug}
    if "\0" in path:
        raise Http404
    with open_site(published=True, **lookup) as site:
        path = "/" + path.strip("/").lower()
        live = PublishedPage.objects.filter(site=site, path=path).first()
        site_request = SiteRequest(request, site, "" if domain else f"/s/{slug}")
        if live:
            return (receive_form if request.method == "POST" else serve_page)(site_request, live)
        if not PublishedPage.objects.filter(site=site).exists():
            raise Http404
        if path == "/sitemap.xml":
            return render_sitemap(request, site)
        if path == "/robots.txt":
            rules = f"User-agent: *\nAllow: /\nSitemap: {site.public_url}/sitemap.xml\n"
            return HttpResponse(rules, content_type="text/plain")
        return render_missing_page(site_request)


@require_safe
@never_cache
def serve_preview(request: HttpRequest, token: str) -> HttpResponse:
    try:
        page_id = get_preview_signer().unsign(token, PREVIEW_LIFETIME)
    except BadSignature:
        message = _("Open the preview again from the app.")
        return render_message(request, _("This link has expired"), message, status=404)
    with open_site(pages=page_id) as site:
        page = Page.objects.get(id=page_id)
        site_request = SiteRequest(request, site, f"/s/{site.slug}", is_preview=True)
        return render_content(site_request, page, build_sections(site_request, page.blocks))


@require_safe
def serve_server_robots(request: HttpRequest) -> HttpResponse:
    return HttpResponse("User-agent: *\nDisallow: /previews/\n", content_type="text/plain")
