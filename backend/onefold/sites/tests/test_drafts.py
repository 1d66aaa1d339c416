import pytest

from onefold.forms.tests.factories import FormFactory
from onefold.scheduling.tests.factories import BookingPageFactory
from onefold.sites.models import Page
from onefold.sites.page_templates import PAGE_TEMPLATES
from onefold.sites.tests.factories import HERO

MAX_PAGE_BYTES = 50_000


@pytest.mark.parametrize("language", ["en", "es"])
@pytest.mark.parametrize("template_id", PAGE_TEMPLATES)
def test_template_publishes_whole_and_under_50_kb(api, visitor, template_id, language):
    BookingPageFactory()
    api.patch("/organization", {"locale": language})
    api.post("/sites", {"name": "A", "template": template_id})
    Page.objects.update(blocks=[each | {"is_sample": False} for each in Page.objects.get().blocks])
    page = api.post(f"/pages/{Page.objects.get().id}/publish").json()
    assert len(page["blocks"]) == len(PAGE_TEMPLATES[template_id].blocks)
    assert len(visitor.get(page["publicUrl"]).content) < MAX_PAGE_BYTES


def test_template_uses_the_organization_language(api):
    api.patch("/organization", {"locale": "de"})
    api.post("/sites", {"name": "A", "template": "agency"}, HTTP_ACCEPT_LANGUAGE="en")
    assert Page.objects.get().blocks[0]["heading"].startswith("Wir schaffen Marken")


def test_home_navigation_label_uses_the_organization_language(api):
    api.patch("/organization", {"locale": "ja"})
    api.post("/sites", {"name": "A", "template": "agency"}, HTTP_ACCEPT_LANGUAGE="en")
    assert Page.objects.get().navigation_label == "ホーム"


def test_template_without_a_booking_page_leads_to_its_form(api):
    api.post("/sites", {"name": "A", "template": "coach"})
    blocks = api.post(f"/pages/{Page.objects.get().id}/publish").json()["blocks"]
    assert "booking" not in [block["type"] for block in blocks]
    assert blocks[0]["buttonLink"] == "#form"


def test_published_page_omits_sample_blocks(api, visitor):
    api.post("/sites", {"name": "A", "template": "coach"})
    page = api.post(f"/pages/{Page.objects.get().id}/publish").json()
    html = visitor.get(page["publicUrl"]).text
    block_types = ("hero", "testimonial", "pricing")
    assert [name for name in block_types if f'id="{name}"' in html] == ["hero"]


def test_preview_shows_sample_blocks(api, visitor):
    api.post("/sites", {"name": "A", "template": "coach"})
    url = api.get(f"/pages/{Page.objects.get().id}/preview-link").json()["url"]
    assert 'id="testimonial"' in visitor.get(url).text


def test_template_marks_made_up_quotes_and_prices(api):
    blocks = api.post("/page-drafts", {"template": "coach"}).json()["blocks"]
    assert [block["type"] for block in blocks if block["isSample"]] == ["testimonial", "pricing"]


def test_ai_draft_without_a_provider_names_the_cause(api):
    assert (
        api.post("/page-drafts", {"prompt": "A bakery"}).json()["code"] == "provider_not_configured"
    )
    assert not api.get("/page-templates").json()["aiAvailable"]


def test_ai_draft_links_a_form(api, ai_standin):
    form = FormFactory()
    blocks = api.post("/page-drafts", {"prompt": "A bakery"}).json()["blocks"]
    assert (blocks[0]["heading"], blocks[-1]["formId"]) == ("A bakery", str(form.id))


def test_ai_draft_saves_no_page(api, ai_standin):
    assert api.post("/page-drafts", {"prompt": "A bakery"}).status_code == 200
    assert not Page.objects.exists()


def test_ai_draft_drops_invalid_blocks_and_outside_links(api, ai_standin):
    hero = {**HERO, "buttonLabel": "Pay", "buttonLink": "https://example.com"}
    ai_standin.queue_reply({"blocks": [hero, {"type": "html"}, "text", {"type": ["faq"]}]})
    blocks = api.post("/page-drafts", {"prompt": "A bakery"}).json()["blocks"]
    assert [(block["type"], block["buttonLink"]) for block in blocks] == [("hero", "")]


@pytest.mark.parametrize("reply", [None, "Sure!", {"blocks": 3}])
def test_unusable_ai_answer_is_an_error(api, ai_standin, reply):
    ai_standin.queue_reply(reply)
    assert api.post("/page-drafts", {"prompt": "A"}).json()["code"] == "provider_invalid_response"
