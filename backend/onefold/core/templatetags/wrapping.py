"""Template filters that control line breaks in plain text."""

import re

from django import template
from django.utils.html import format_html, format_html_join
from django.utils.safestring import SafeString

register = template.Library()

DOCUMENT_NUMBER = re.compile(r"\b([A-Z]+(?:-\d+)+)\b", re.ASCII)


@register.filter
def keep_numbers_whole(text: str) -> SafeString:
    """Escape `text`, and prevent a line break at the hyphens of a number such as INV-0042."""
    # split() returns each match at an odd index.
    parts = (
        format_html('<span style="display:inline-block">{}</span>', part) if index % 2 else part
        for index, part in enumerate(DOCUMENT_NUMBER.split(text))
    )
    return format_html_join("", "{}", ((part,) for part in parts))
