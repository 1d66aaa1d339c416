"""Template filters for user text in a page of either direction."""

import unicodedata

from django import template
from django.utils.html import format_html_join
from django.utils.safestring import SafeString

register = template.Library()

DIRECTIONS_BY_BIDI_CLASS = {"L": "ltr", "R": "rtl", "AL": "rtl"}


@register.filter
def get_direction(text: str) -> str:
    """Return the direction of the first letter in `text`, or "ltr" if it has no letter."""
    directions = (DIRECTIONS_BY_BIDI_CLASS.get(unicodedata.bidirectional(each)) for each in text)
    return next(filter(None, directions), "ltr")


@register.filter
def isolate_lines(text: str) -> SafeString:
    """Escape `text` and give each line its own direction, so "12-34" never renders as "34-12".

    The `dir` attribute is explicit because WeasyPrint does not implement dir="auto".
    """
    lines = ((get_direction(line), line) for line in text.splitlines())
    return format_html_join(SafeString("<br>"), '<bdi dir="{}">{}</bdi>', lines)
