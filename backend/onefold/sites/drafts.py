"""Builds a page's content from a template or with the AI provider, without saving it."""

from typing import Any

from django.utils import translation
from django.utils.translation import gettext as _

from onefold.core.actors import Actor
from onefold.core.json import dump_json, to_json_value
from onefold.core.serializers import Row
from onefold.forms.models import FieldType, Form
from onefold.forms.services import build_contact_fields, build_field, create_form
from onefold.providers.ai import Prompt, build_object_schema, complete_json
from onefold.providers.errors import InvalidProviderResponse
from onefold.providers.models import ProviderKind
from onefold.providers.services import get_provider
from onefold.scheduling.models import BookingPage
from onefold.sites.blocks import ARTWORKS, BLOCK_FIELDS, MAX_BLOCK_COUNT, BlockSerializer
from onefold.sites.icons import ICON_PATHS
from onefold.sites.page_templates import PAGE_TEMPLATES

SAMPLE_TYPES = {"testimonial", "pricing"}
STRING = {"type": "string"}
ITEM_SCHEMA = build_object_schema(
    title=STRING,
    text=STRING,
    detail=STRING,
    icon={**STRING, "enum": list(ICON_PATHS)},
    highlighted={"type": "boolean"},
)
BLOCK_SCHEMA = build_object_schema(
    type={**STRING, "enum": [name for name in BLOCK_FIELDS if name != "image"]},
    eyebrow=STRING,
    heading=STRING,
    text=STRING,
    artwork={**STRING, "enum": ["", *ARTWORKS]},
    buttonLabel=STRING,
    buttonLink={**STRING, "enum": ["", "#form", "#booking", "#pricing"]},
    items={"type": "array", "items": ITEM_SCHEMA},
)
PAGE_SCHEMA = build_object_schema(
    title=STRING, description=STRING, blocks={"type": "array", "items": BLOCK_SCHEMA}
)
INSTRUCTIONS = """You write a landing page for a small business, as JSON.
The user message is JSON with the business's name and a request that describes the page.
Write in the language of the request, in plain text: no HTML and no Markdown.
Use five to eight blocks. Start with a hero that has an artwork and a button to #form, and
include one form block. Leave the fields that a block does not use empty.
Items: features use title, text and icon; faq uses title (question) and text (answer);
pricing uses title (plan), detail (price) and text (one benefit per line); testimonial uses
text (quote), title (name) and detail (role). A block has at most six items.
State only facts from the request. Include pricing or testimonial only if it gives prices or quotes.
Limits in characters: title 60, description 160, eyebrow 40, heading 80, buttonLabel 30, detail 40.
"""


def parse_blocks(raw_blocks: list[Any]) -> list[Row]:
    """Return the valid blocks in `raw_blocks`."""
    serializers = (BlockSerializer(data=block) for block in raw_blocks[:MAX_BLOCK_COUNT])
    return [dict(each.validated_data) for each in serializers if each.is_valid()]


def link_blocks(blocks: list[Row], form: Form | None) -> list[Row]:
    """Link `form` and the oldest booking page. Without a booking page, drop booking blocks."""
    booking_page = BookingPage.objects.filter(enabled=True).order_by("created_at").first()
    blocks = [block for block in blocks if booking_page or block["type"] != "booking"]
    anchors = {f"#{block['type']}" for block in blocks}
    for block in blocks:
        block["is_sample"] = block["type"] in SAMPLE_TYPES
        if block["type"] == "form":
            block["form_id"] = str(form.id) if form else None
        elif block["type"] == "booking" and booking_page:
            block["booking_page_id"] = str(booking_page.id)
        if block["type"] != "booking" and block["button_link"] not in anchors:
            has_button = block["button_label"] and "#form" in anchors
            block["button_link"] = "#form" if has_button else ""
        if block["type"] != "booking" and not (block["button_label"] and block["button_link"]):
            block["button_label"] = block["button_link"] = ""
    return blocks


def find_newest_form() -> Form | None:
    return Form.objects.order_by("created_at").last()


def create_template_form(actor: Actor, template_id: str) -> Form:
    template = PAGE_TEMPLATES[template_id]
    with translation.override(actor.organization.locale):
        question = build_field("message", str(template.question), FieldType.LONG_TEXT)
        fields = [*build_contact_fields(), question]
        name = _("%s enquiry") % template.name
    return create_form(actor, {"name": name, "fields": fields})


def build_template_draft(actor: Actor, template_id: str, form: Form | None) -> Row:
    """Build the blocks in the organization's language, which public pages are rendered in."""
    template = PAGE_TEMPLATES[template_id]
    # The round trip resolves the template's lazy translations.
    with translation.override(actor.organization.locale):
        raw_blocks = to_json_value(template.blocks)
    blocks = link_blocks(parse_blocks(raw_blocks), form)
    return {"title": "", "description": blocks[0]["text"], "blocks": blocks}


def generate_ai_draft(actor: Actor, request_text: str) -> Row:
    content = dump_json({"business": actor.organization.name, "request": request_text}).decode()
    prompt = Prompt(INSTRUCTIONS, content, max_tokens=8000)
    answer = complete_json(get_provider(ProviderKind.AI), prompt, "landing_page", PAGE_SCHEMA)
    raw_blocks = answer.get("blocks")
    # Keeping only the schema's keys stops the model from naming files or other records.
    blocks = parse_blocks(
        [
            {name: block[name] for name in BLOCK_SCHEMA["properties"] if name in block}
            for block in (raw_blocks if isinstance(raw_blocks, list) else [])
            if isinstance(block, dict) and block.get("type") != "image"
        ]
    )
    if not (blocks := link_blocks(blocks, find_newest_form())):
        raise InvalidProviderResponse
    return {
        "title": str(answer.get("title") or "")[:120],
        "description": str(answer.get("description") or "")[:300],
        "blocks": blocks,
    }
