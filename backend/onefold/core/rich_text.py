"""Rich text is HTML that one allow-list sanitizes on write."""

import re
from html.parser import HTMLParser
from typing import Any

import nh3
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.core.serializers import TextField

MAX_RICH_TEXT_LENGTH = 100_000
MAX_NESTING_DEPTH = 50

BLOCK_TAGS = {"p", "div", "h1", "h2", "h3", "h4", "blockquote", "pre", "ul", "ol", "hr", "table"}
INLINE_TAGS = {"a", "b", "br", "code", "em", "i", "img", "s", "strong", "u"}
# Tags that need no end tag, and so do not count toward the nesting depth.
UNNESTED_TAGS = {"br", "hr", "img", "li", "link", "meta", "p", "td", "th", "tr"}
HIDDEN_TAGS = {"script", "style", "title"}
COLLAPSIBLE_SPACE = re.compile(r"[ \t\r\n]+")

CLEANER = nh3.Cleaner(
    tags=(BLOCK_TAGS | INLINE_TAGS | {"li"}) - {"table"},
    clean_content_tags=HIDDEN_TAGS,
    attributes={"*": set(), "a": {"href"}, "img": {"src", "alt"}, "ol": {"start"}},
    url_schemes={"http", "https", "mailto", "tel"},
    url_relative="deny",
)


def sanitize_html(html: str) -> str:
    return CLEANER.clean(html)


class TextExtractor(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.parts: list[str] = []
        # The last item number of each open list, or None for a list with bullets.
        self.list_counters: list[int | None] = []
        self.link_url = ""
        self.link_start_index = 0
        self.is_hidden = False
        self.is_preformatted = False
        self.depth = 0
        self.max_depth = 0

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        self.depth += tag not in UNNESTED_TAGS
        self.max_depth = max(self.max_depth, self.depth)
        self.is_hidden = tag in HIDDEN_TAGS
        self.is_preformatted |= tag == "pre"
        if tag in BLOCK_TAGS and not self.list_counters:
            self.parts.append("\n\n")
        if tag in ("ul", "ol"):
            self.list_counters.append(0 if tag == "ol" else None)
        elif tag == "li":
            self.parts.append(f"\n{self.get_next_list_marker()} ")
        elif tag in ("br", "tr"):
            self.parts.append("\n")
        elif tag == "img":
            self.parts.append(dict(attrs).get("alt") or "")
        elif tag == "a":
            self.link_url, self.link_start_index = dict(attrs).get("href") or "", len(self.parts)

    def handle_endtag(self, tag: str) -> None:
        self.depth = max(0, self.depth - (tag not in UNNESTED_TAGS))
        self.is_hidden = False
        self.is_preformatted &= tag != "pre"
        if tag in ("ul", "ol") and self.list_counters:
            self.list_counters.pop()
        if tag in BLOCK_TAGS or tag in ("td", "th"):
            self.handle_block_end(is_inline=bool(self.list_counters) or tag not in BLOCK_TAGS)
        elif tag == "a" and self.link_url:
            label = "".join(self.parts[self.link_start_index :]).strip()
            if self.link_url not in (label, f"mailto:{label}", f"tel:{label}"):
                self.parts.append(f" ({self.link_url})")
            self.link_url = ""

    def handle_block_end(self, is_inline: bool) -> None:
        self.parts.append(" " if is_inline else "\n\n")

    def handle_data(self, data: str) -> None:
        if not self.is_hidden:
            self.parts.append(data if self.is_preformatted else COLLAPSIBLE_SPACE.sub(" ", data))

    def get_next_list_marker(self) -> str:
        if not self.list_counters or self.list_counters[-1] is None:
            return "-"
        self.list_counters[-1] += 1
        return f"{self.list_counters[-1]}."


def parse_html(html: str) -> TextExtractor:
    extractor = TextExtractor()
    extractor.feed(html)
    extractor.close()
    return extractor


def convert_html_to_text(html: str) -> str:
    """Return readable plain text: paragraphs, list markers, and each link's URL after its label."""
    lines = "".join(parse_html(html).parts).replace("\xa0", " ").split("\n")
    return re.sub(r"\n{3,}", "\n\n", "\n".join(line.strip() for line in lines)).strip()


def clean_rich_text(html: str) -> str:
    """Sanitize a user's HTML. Return "" when it shows nothing, as an emptied editor's <p></p>."""
    # The sanitizer's time is quadratic in the depth. Escaping "<![" prevents HTMLParser from
    # raising AssertionError on an unknown marked section.
    if parse_html(html.replace("<![", "&lt;![")).max_depth > MAX_NESTING_DEPTH:
        raise ValidationError(_("Use at most %d levels of nested formatting.") % MAX_NESTING_DEPTH)
    sanitized_html = sanitize_html(html)
    is_visible = "<img" in sanitized_html or convert_html_to_text(sanitized_html)
    return sanitized_html if is_visible else ""


class RichTextField(TextField):
    """Sanitized HTML, which a template may output with the `safe` filter."""

    def __init__(self, **options: Any) -> None:
        super().__init__(**{"max_length": MAX_RICH_TEXT_LENGTH, **options})

    def to_internal_value(self, data: Any) -> str:
        html = super().to_internal_value(data)
        self.run_validators(html)
        html = clean_rich_text(html)
        if not html and not self.allow_blank:
            self.fail("blank")
        return html
