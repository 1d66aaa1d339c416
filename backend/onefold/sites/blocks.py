"""The blocks of a page. A block is plain text and ids, which the templates escape."""

import re
from secrets import token_hex
from typing import Any
from uuid import UUID

from django.core.validators import URLValidator
from django.utils.translation import gettext as _
from rest_framework import serializers

from onefold.core.serializers import Row, Serializer, TextField
from onefold.files.links import get_caller_file_url
from onefold.sites.icons import ICON_PATHS

MAX_BLOCK_COUNT = 40
MAX_ITEM_COUNT = 12
ARTWORKS = ("houses", "shapes", "chart", "van", "mountains")

INTRO = {"eyebrow", "heading", "text"}
IMAGE = {"image_id", "image_alt"}
BUTTON = {"button_label", "button_link"}
# The fields that each type of block uses. Its other fields always hold their defaults.
BLOCK_FIELDS = {
    "hero": INTRO | IMAGE | BUTTON | {"artwork"},
    "text": INTRO | IMAGE | BUTTON,
    "image": IMAGE | {"text"},
    "form": INTRO | {"form_id"},
    "booking": INTRO | {"booking_page_id", "button_label"},
    "features": INTRO | {"items"},
    "testimonial": INTRO | {"items"},
    "pricing": INTRO | BUTTON | {"items"},
    "faq": INTRO | {"items"},
    "cta": INTRO | BUTTON,
}
# A block type on the same page, a path on the same site, an email address or a phone number.
LINK_PATTERN = re.compile(
    rf"#({'|'.join(BLOCK_FIELDS)})|/([\w-]+/?)*+|mailto:[^\s@]+@[^\s@]+|tel:\+?[0-9 ().-]{{3,30}}"
)


def build_text_field(max_length: int, **options: Any) -> TextField:
    return TextField(max_length=max_length, allow_blank=True, default="", **options)


def generate_block_id() -> str:
    return token_hex(6)


def validate_link(link: str) -> None:
    if not LINK_PATTERN.fullmatch(link):
        message = _("Enter a web address that starts with https://, or choose a destination.")
        URLValidator(["https", "http"], message=message)(link)


class ReferenceField(serializers.UUIDField):
    """An optional id, as the string that a JSON column stores."""

    def __init__(self) -> None:
        super().__init__(allow_null=True, default=None)

    def to_internal_value(self, data: Any) -> Any:
        return str(super().to_internal_value(data))


class BlockItemSerializer(Serializer):
    title = build_text_field(160, help_text="A feature, a plan, a question or a quoted person.")
    text = build_text_field(1000, help_text="In a pricing block, one benefit per line.")
    detail = build_text_field(80, help_text="A plan's price, or a quoted person's role.")
    icon = serializers.ChoiceField(list(ICON_PATHS), default="check")
    highlighted = serializers.BooleanField(default=False)


class BlockSerializer(Serializer):
    id = serializers.SlugField(max_length=40, default=generate_block_id)
    type = serializers.ChoiceField(list(BLOCK_FIELDS))
    eyebrow = build_text_field(60)
    heading = build_text_field(160)
    text = build_text_field(5000)
    image_id = ReferenceField()
    image_url = serializers.SerializerMethodField()
    image_alt = build_text_field(200)
    artwork = serializers.ChoiceField(["", *ARTWORKS], default="")
    button_label = build_text_field(40)
    button_link = build_text_field(2000, validators=[validate_link])
    form_id = ReferenceField()
    booking_page_id = ReferenceField()
    items = serializers.ListSerializer[Row](
        child=BlockItemSerializer(), max_length=MAX_ITEM_COUNT, default=list
    )
    is_sample = serializers.BooleanField(
        default=False, help_text="Whether the block still holds made-up quotes or prices."
    )

    def get_image_url(self, block: Row) -> str | None:
        return get_caller_file_url(UUID(block["image_id"])) if block["image_id"] else None

    def validate(self, block: Row) -> Row:
        used_names = {"id", "type", "is_sample", *BLOCK_FIELDS[block["type"]]}
        for field in self._writable_fields:
            if field.source not in used_names:
                block[str(field.source)] = field.get_default()
        if block["image_id"] and not block["image_alt"]:
            message = _("Describe the image for people who cannot see it.")
            raise serializers.ValidationError({"imageAlt": message})
        return block


def list_references(blocks: list[Row], name: str) -> set[str]:
    return {block[name] for block in blocks if block[name]}


def find_missing_parts(block: Row, block_types: set[str]) -> dict[str, str]:
    """Return a message for each field that `block` needs before visitors may see it."""
    block_type, link = block["type"], block["button_link"]
    used_names = BLOCK_FIELDS[block_type]
    has_items = bool(block["items"]) and all(
        item["title"] or item["text"] for item in block["items"]
    )
    checks = [
        ("heading", block_type in {"hero", "cta"} and not block["heading"], _("Add a heading.")),
        ("text", block_type == "text" and not (block["heading"] or block["text"]), _("Add text.")),
        ("imageId", block_type == "image" and not block["image_id"], _("Choose an image.")),
        ("formId", block_type == "form" and not block["form_id"], _("Choose a form.")),
        (
            "bookingPageId",
            block_type == "booking" and not block["booking_page_id"],
            _("Choose a booking page."),
        ),
        ("items", "items" in used_names and not has_items, _("Fill in each item of this block.")),
        ("buttonLabel", link and not block["button_label"], _("Give the button a label.")),
        (
            "buttonLink",
            "button_link" in used_names and block["button_label"] and not link,
            _("Choose where the button leads."),
        ),
        (
            "buttonLink",
            link.startswith("#") and link[1:] not in block_types,
            _("The button leads to a block that is not on this page."),
        ),
    ]
    return {name: message for name, is_missing, message in checks if is_missing}
