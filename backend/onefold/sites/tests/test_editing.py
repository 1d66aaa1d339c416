from io import BytesIO

import pytest
from PIL import Image

from onefold.core.actors import Role
from onefold.core.tenancy import organization_scope
from onefold.files.services import read_content
from onefold.files.tests.factories import StoredFileFactory, build_image
from onefold.forms.tests.factories import FormFactory
from onefold.sites.models import Page
from onefold.sites.tests.factories import HERO, PageFactory, SiteFactory, create_published_page
from tests.support import create_member, get_results, sign_in

GPS_TAG = 0x8825


def save_blocks(client, page, *blocks):
    return client.patch(f"/pages/{page.id}", {"blocks": blocks})


def build_image_block(stored_file):
    return {"type": "image", "imageId": str(stored_file.id), "imageAlt": "A porch"}


def test_generated_slug_avoids_another_organizations_slug(api, other_organization):
    with organization_scope(other_organization.id):
        SiteFactory(slug="cafe-sol")
    assert api.post("/sites", {"name": "Café Sol"}).json()["slug"].startswith("cafe-sol-")


def test_taken_slug_is_refused(api, other_organization):
    with organization_scope(other_organization.id):
        SiteFactory(slug="shop")
    assert list(api.post("/sites", {"name": "A", "slug": "shop"}).json()["fields"]) == ["slug"]


def test_site_sums_its_pages(api):
    site = create_published_page(view_count=3).site
    PageFactory(site=site, path="/about", view_count=4)
    row = api.get(f"/sites/{site.id}").json()
    assert (row["pageCount"], row["publishedPageCount"], row["viewCount"]) == (2, 1, 7)


def test_first_page_is_the_home_page_and_later_paths_follow_the_title(api):
    body = {"siteId": str(SiteFactory().id), "title": "Über uns"}
    paths = [api.post("/pages", body).json()["path"] for _ in range(3)]
    assert paths == ["/", "/uber-uns", "/uber-uns-2"]


def test_path_is_normalized_before_it_is_checked_for_duplicates(api):
    page = PageFactory(path="/our-team")
    response = api.post("/pages", {"siteId": str(page.site_id), "path": "Our Team/"})
    assert list(response.json()["fields"]) == ["path"]


@pytest.mark.parametrize(
    ("block", "expected_path"),
    [
        ({"type": "html", "text": "<b>"}, "blocks.0.type"),
        ({"heading": "No type"}, "blocks.0.type"),
        ({**HERO, "buttonLink": "javascript:alert(1)"}, "blocks.0.buttonLink"),
        ({**HERO, "buttonLink": "//example.com"}, "blocks.0.buttonLink"),
        ({**HERO, "imageId": "00000000-0000-4000-8000-000000000000"}, "blocks.0.imageAlt"),
        ({"type": "faq", "items": [{}] * 13}, "blocks.0.items"),
    ],
)
def test_invalid_block_is_refused(api, block, expected_path):
    assert list(save_blocks(api, PageFactory(), block).json()["fields"]) == [expected_path]


@pytest.mark.parametrize(
    ("block", "expected_path"),
    [
        ({"type": "form"}, "blocks.0.formId"),
        ({"type": "booking"}, "blocks.0.bookingPageId"),
        ({"type": "features"}, "blocks.0.items"),
        ({**HERO, "buttonLabel": "Go", "buttonLink": "#form"}, "blocks.0.buttonLink"),
    ],
)
def test_incomplete_block_saves_and_does_not_publish(api, block, expected_path):
    page = PageFactory()
    assert save_blocks(api, page, block).status_code == 200
    assert list(api.post(f"/pages/{page.id}/publish").json()["fields"]) == [expected_path]


def test_another_organizations_form_does_not_publish(api, other_organization):
    with organization_scope(other_organization.id):
        form = FormFactory()
    page = PageFactory()
    save_blocks(api, page, {"type": "form", "formId": str(form.id)})
    assert list(api.post(f"/pages/{page.id}/publish").json()["fields"]) == ["blocks.0.formId"]


def test_image_is_resized_and_loses_its_location(api):
    exif = Image.Exif()
    exif[GPS_TAG] = {1: "N"}
    page, upload = PageFactory(), StoredFileFactory(content=build_image((4096, 64), exif=exif))
    save_blocks(api, page, build_image_block(upload))
    image = Image.open(BytesIO(read_content(page.images.get())))
    assert (image.size, dict(image.getexif())) == ((2048, 32), {})


def test_member_cannot_link_a_file_that_they_cannot_read(organization):
    block = build_image_block(StoredFileFactory(content=build_image()))
    response = save_blocks(sign_in(create_member(Role.MEMBER)), PageFactory(), block)
    assert list(response.json()["fields"]) == ["blocks.0.imageId"]


def test_published_page_keeps_an_image_that_the_draft_removes(api):
    page = PageFactory()
    save_blocks(api, page, build_image_block(StoredFileFactory(content=build_image())))
    api.post(f"/pages/{page.id}/publish")
    save_blocks(api, page, HERO)
    assert Page.objects.get().live.images.count() == 1


def test_duplicated_page_is_a_draft_at_a_new_path(api):
    copy = api.post(f"/pages/{create_published_page().id}/duplicate").json()
    assert (copy["path"], copy["published"]) == ("/welcome-copy", False)
    assert copy["blocks"][0]["heading"] == HERO["heading"]


def test_duplicated_site_has_drafts_and_no_domain(api):
    site = SiteFactory(custom_domain="www.example.com", domain_verified=True)
    create_published_page(site=site)
    copy = api.post(f"/sites/{site.id}/duplicate").json()
    assert copy["customDomain"] == ""
    assert get_results(api, "/pages", {"siteId": copy["id"]}, "published") == [False]


def test_new_site_takes_the_organizations_logo(api, organization):
    organization.logo = StoredFileFactory()
    organization.save()
    assert api.post("/sites", {"name": "A"}).json()["logoId"] == str(organization.logo_id)
