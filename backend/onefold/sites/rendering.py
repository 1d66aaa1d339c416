"""Turns a page's content into the context of sites/page.html."""

from collections import Counter
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.utils.dates import WEEKDAYS_ABBR
from django.utils.safestring import mark_safe
from django.utils.translation import gettext as _

from onefold.core.pages import render_page
from onefold.core.serializers import Row
from onefold.files.links import DEFAULT_LIFETIME, get_file_url
from onefold.files.models import StoredFile
from onefold.forms.answers import AnswerForm
from onefold.forms.models import Form
from onefold.forms.public import FormState, get_form_action_policy
from onefold.scheduling.models import WEEKDAYS, BookingPage
from onefold.sites.blocks import list_references
from onefold.sites.icons import ICON_PATHS
from onefold.sites.models import HOME_PATH, PageContent, PublishedPage, Site
from onefold.sites.themes import build_icon_url, build_stylesheet


@dataclass(frozen=True)
class SiteRequest:
    request: HttpRequest
    site: Site
    # What precedes a page's path in links: "/s/<slug>", or "" on a custom domain.
    path_prefix: str
    is_preview: bool = False

    @property
    def image_lifetime(self) -> timedelta | None:
        return DEFAULT_LIFETIME if self.is_preview else None

    def build_link(self, path: str) -> str:
        return (self.path_prefix + path).rstrip("/") or HOME_PATH

    def describe_image(self, image: StoredFile | None) -> Row | None:
        if image is None:
            return None
        url = get_file_url(image.id, self.image_lifetime)
        return {"url": url, "width": image.width, "height": image.height}


def load_references(rows: Any, blocks: list[Row], name: str) -> dict[str, Any]:
    ids = list_references(blocks, name)
    return {str(row.id): row for row in rows.filter(id__in=ids)} if ids else {}


def build_sections(site_request: SiteRequest, blocks: list[Row]) -> list[Row]:
    """Return `blocks` with their records, without those whose record is deleted or disabled.

    Only a preview shows the blocks that hold made-up quotes or prices.
    """
    blocks = [block for block in blocks if site_request.is_preview or not block["is_sample"]]
    images = load_references(StoredFile.objects, blocks, "image_id")
    forms = load_references(Form.objects, blocks, "form_id")
    booking_pages = load_references(
        BookingPage.objects.filter(enabled=True), blocks, "booking_page_id"
    )
    country = site_request.site.organization.country
    type_counts: Counter[str] = Counter()
    sections: list[Row] = []
    for block in blocks:
        block_type = block["type"]
        image = site_request.describe_image(images.get(block["image_id"]))
        form, booking_page = (
            forms.get(block["form_id"]),
            booking_pages.get(block["booking_page_id"]),
        )
        if not {"image": image, "form": form, "booking": booking_page}.get(block_type, True):
            continue
        type_counts[block_type] += 1
        anchor = f"{block_type}-{type_counts[block_type]}".removesuffix("-1")
        section: Row = block | {
            "anchor": anchor,
            "template_name": f"sites/blocks/{block_type}.html",
            "image": image,
            "items": [item | {"icon_path": ICON_PATHS[item["icon"]]} for item in block["items"]],
        }
        if form:
            section["state"] = FormState(form, AnswerForm(form, country, id_prefix=anchor))
        if booking_page:
            section["booking_page"] = booking_page
            section["weekdays"] = [
                WEEKDAYS_ABBR[index]
                for index, weekday in enumerate(WEEKDAYS)
                if booking_page.weekly_hours.get(weekday)
            ]
        sections.append(section)
    for section in sections:
        link = section["button_link"]
        if section["button_label"] and not (link.startswith("#") and link[1:] not in type_counts):
            section["button_url"] = site_request.build_link(link) if link.startswith("/") else link
    return sections


def build_header_link(sections: list[Row]) -> Row | None:
    block_types = {section["type"] for section in sections}
    if "form" in block_types:
        return {"label": _("Contact us"), "url": "#form"}
    return {"label": _("Book now"), "url": "#booking"} if "booking" in block_types else None


def render_site_template(
    site_request: SiteRequest, template_name: str, context: Row, status: int = 200
) -> HttpResponse:
    site, sections = site_request.site, context.get("blocks", [])
    listed_pages = PublishedPage.objects.filter(site=site).exclude(navigation_label="")
    navigation = [
        {
            "label": label,
            "url": site_request.build_link(path),
            "is_current": path == context["path"],
        }
        for label, path in listed_pages.order_by("page__position", "page_id").values_list(
            "navigation_label", "path"
        )
    ]
    stylesheet = build_stylesheet(site.theme, site.font, site.color)
    context = {
        "site": site,
        "stylesheet": mark_safe(stylesheet.text),
        "logo": site_request.describe_image(site.logo),
        "icon_url": build_icon_url(site.color),
        "home_url": site_request.build_link(HOME_PATH),
        "navigation": navigation if any(not link["is_current"] for link in navigation) else [],
        "header_link": build_header_link(sections),
        "is_preview": site_request.is_preview,
        **context,
    }
    policy = {
        "style-src": stylesheet.policy_source,
        "script-src": "'none'",
        "img-src": f"{settings.PUBLIC_URL} data:",
        **get_form_action_policy([each["state"].form for each in sections if "state" in each]),
    }
    return render_page(site_request.request, template_name, context, None, status, policy)


def render_content(
    site_request: SiteRequest, content: PageContent, sections: list[Row], status: int = 200
) -> HttpResponse:
    image_ids = (UUID(section["image_id"]) for section in sections if section["image"])
    social_image_id = content.social_image_id or next(image_ids, None)
    lifetime = site_request.image_lifetime
    context = {
        "path": content.path,
        "title": content.title,
        "description": content.description,
        "blocks": sections,
        "social_image_url": get_file_url(social_image_id, lifetime) if social_image_id else "",
    }
    if not site_request.is_preview:
        context["canonical_url"] = site_request.site.build_page_url(content.path)
    return render_site_template(site_request, "sites/page.html", context, status)


def render_missing_page(site_request: SiteRequest) -> HttpResponse:
    context = {
        "path": "",
        "title": _("Page not found"),
        "description": _("This page has moved or is no longer available."),
    }
    return render_site_template(site_request, "sites/not_found.html", context, 404)
