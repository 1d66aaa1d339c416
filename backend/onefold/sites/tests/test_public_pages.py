import re
from base64 import b64encode
from datetime import timedelta
from hashlib import sha256
from urllib.parse import urldefrag

import pytest
import time_machine
from django.utils import timezone
from hypothesis import given, strategies

from onefold.core.colors import get_luminance
from onefold.files.tests.factories import StoredFileFactory, build_image
from onefold.forms.models import Submission
from onefold.forms.tests.factories import FormFactory
from onefold.scheduling.tests.factories import BookingPageFactory
from onefold.sites.blocks import BLOCK_FIELDS
from onefold.sites.tests.factories import HERO, PageFactory, create_published_page
from onefold.sites.themes import build_palette

VALUES = {"name": "Ana", "email": "ana@example.com"}


@pytest.fixture
def page(organization):
    return create_published_page([HERO, {"type": "form", "formId": str(FormFactory().id)}])


def post_form(visitor, page, values):
    return visitor.post(f"{page.public_url}?form=form", values, format="multipart")


def test_draft_is_not_found(visitor, organization):
    assert visitor.get(PageFactory().public_url).status_code == 404


def test_edit_stays_in_the_draft_until_it_is_published(api, visitor, page):
    changes = {"blocks": [{**HERO, "heading": "Sold"}], "path": "/sold", "published": True}
    row = api.patch(f"/pages/{page.id}", changes).json()
    assert row["hasUnpublishedChanges"]
    assert HERO["heading"] in visitor.get(row["publicUrl"]).text
    row = api.post(f"/pages/{page.id}/publish").json()
    assert row["publicUrl"].endswith("/sold")
    assert "Sold" in visitor.get(row["publicUrl"]).text


def test_unchanged_page_answers_304(visitor, page):
    etag = visitor.get(page.public_url)["ETag"]
    assert visitor.get(page.public_url, HTTP_IF_NONE_MATCH=etag).status_code == 304


@pytest.mark.parametrize("path", ["/pages/{0.id}", "/sites/{0.site_id}"])
def test_unpublishing_answers_404_to_a_cached_copy(api, visitor, page, path):
    etag = visitor.get(page.public_url)["ETag"]
    api.patch(path.format(page), {"published": False})
    assert visitor.get(page.public_url, HTTP_IF_NONE_MATCH=etag).status_code == 404


def test_preview_shows_the_draft(api, visitor):
    response = visitor.get(api.get(f"/pages/{PageFactory().id}/preview-link").json()["url"])
    assert HERO["heading"] in response.text


def test_preview_is_not_indexed(api, visitor):
    response = visitor.get(api.get(f"/pages/{PageFactory().id}/preview-link").json()["url"])
    assert 'content="noindex"' in response.text


def test_preview_link_expires(api, visitor):
    url = api.get(f"/pages/{PageFactory().id}/preview-link").json()["url"]
    with time_machine.travel(timezone.now() + timedelta(hours=25)):
        assert visitor.get(url).status_code == 404


def test_text_stays_text_in_every_block(api, visitor):
    markup = '"><script>'
    texts = dict.fromkeys(["eyebrow", "heading", "text", "imageAlt", "buttonLabel"], markup)
    block = {
        **texts,
        "buttonLink": "#form",
        "imageId": str(StoredFileFactory(content=build_image()).id),
        "formId": str(FormFactory(submit_label=markup).id),
        "bookingPageId": str(BookingPageFactory(title=markup).id),
        "items": [dict.fromkeys(["title", "text", "detail"], markup)],
    }
    page = PageFactory(title=markup, description=markup, site__name=markup)
    blocks = [{**block, "type": name} for name in BLOCK_FIELDS]
    api.patch(f"/pages/{page.id}", {"blocks": blocks, "published": True})
    html = visitor.get(page.public_url).text
    assert html.count('class="block ') == len(BLOCK_FIELDS)
    assert "<script" not in html


def test_policy_allows_exactly_the_pages_stylesheet(visitor, page):
    response = visitor.get(page.public_url)
    digest = sha256(re.search("<style>(.*)</style>", response.text)[1].encode()).digest()
    assert f"style-src 'sha256-{b64encode(digest).decode()}'" in response["Content-Security-Policy"]


def test_social_image_is_public(api, visitor, page):
    image_id = str(StoredFileFactory(content=build_image()).id)
    api.patch(f"/pages/{page.id}", {"socialImageId": image_id})
    api.post(f"/pages/{page.id}/publish")
    url = re.search('"og:image" content="(.*?)"', visitor.get(page.public_url).text)[1]
    assert visitor.get(url)["Content-Type"] == "image/jpeg"


def test_navigation_lists_published_pages_in_order(visitor, page):
    create_published_page(site=page.site, path="/b", navigation_label="Second", position=2)
    create_published_page(site=page.site, path="/a", navigation_label="First", position=1)
    PageFactory(site=page.site, path="/draft", navigation_label="Draft")
    navigation = re.search("<nav>(.*)</nav>", visitor.get(page.public_url).text)[1]
    assert re.findall(r">(\w+)<", navigation) == ["First", "Second"]


def test_robots_leads_to_a_sitemap_of_published_pages(visitor, page):
    PageFactory(site=page.site, path="/draft")
    sitemap_url = visitor.get(f"{page.site.public_url}/robots.txt").text.split()[-1]
    assert re.findall("<loc>(.*)</loc>", visitor.get(sitemap_url).text) == [page.public_url]


def test_view_count_skips_robots_and_sets_no_cookie(visitor, page):
    response = visitor.get(page.public_url)
    visitor.get(page.public_url, HTTP_USER_AGENT="Googlebot/2.1")
    page.refresh_from_db()
    assert (page.view_count, len(response.cookies)) == (1, 0)


def test_double_click_counts_one_submission(visitor, page):
    post_form(visitor, page, VALUES)
    location = post_form(visitor, page, VALUES)["Location"]
    assert "Thank you" in visitor.get(urldefrag(location).url).text
    page.refresh_from_db()
    assert (page.submission_count, Submission.objects.get().page_title) == (1, "Welcome")


def test_form_error_keeps_the_page_and_the_input(visitor, page):
    response = post_form(visitor, page, {"name": "Ana"})
    assert response.status_code == 400
    assert HERO["heading"] in response.text
    assert 'value="Ana"' in response.text


def test_deleted_form_is_omitted_together_with_its_button(visitor, organization):
    form = FormFactory()
    hero = {**HERO, "buttonLabel": "Write", "buttonLink": "#form"}
    page = create_published_page([hero, {"type": "form", "formId": str(form.id)}])
    form.set_deleted(True)
    response = visitor.get(page.public_url)
    assert response.status_code == 200
    assert "#form" not in response.text


@given(strategies.binary(min_size=3, max_size=3))
def test_palette_is_legible_for_any_color(channels):
    palette = build_palette(f"#{channels.hex()}") | {"cream": "#f3eee4", "dark": "#16181d"}
    luminance = {name: get_luminance(bytes.fromhex(value[1:])) for name, value in palette.items()}
    for light, dark in [("tint", "strong"), ("cream", "strong"), ("bright", "dark")]:
        assert (luminance[light] + 0.05) / (luminance[dark] + 0.05) >= 4.5
