"""Builds a site's stylesheet, with a palette that keeps text legible for any color."""

from base64 import b64encode
from colorsys import hls_to_rgb, rgb_to_hls
from dataclasses import dataclass
from functools import lru_cache
from hashlib import sha256
from pathlib import Path

from django.contrib.staticfiles import finders

from onefold.core.colors import get_luminance
from onefold.sites.models import Font, Theme

# Luminance limits that give a contrast of 4.5 on every theme's light and dark surfaces.
MAX_STRONG_LUMINANCE = 0.14
MIN_BRIGHT_LUMINANCE = 0.3
FONT_STACKS: dict[str, str] = {
    Font.SANS: "system-ui, -apple-system, 'Segoe UI', Roboto, 'Noto Sans', sans-serif",
    Font.SERIF: "'Iowan Old Style', 'Palatino Linotype', Georgia, 'Noto Serif', serif",
    Font.ROUNDED: "ui-rounded, 'Hiragino Maru Gothic ProN', Nunito, 'Trebuchet MS', sans-serif",
}
THEME_FONTS: dict[str, str] = {
    Theme.MODERN: Font.SANS,
    Theme.EDITORIAL: Font.SERIF,
    Theme.BOLD: Font.SANS,
    Theme.FRIENDLY: Font.ROUNDED,
}


@dataclass(frozen=True)
class Stylesheet:
    text: str
    # The source expression that lets a Content-Security-Policy allow exactly `text`.
    policy_source: str


def build_palette(color: str) -> dict[str, str]:
    """Return shades with the hue of `color`, by the name of their CSS variable."""
    hue, lightness, saturation = rgb_to_hls(*(value / 255 for value in bytes.fromhex(color[1:])))

    def mix_shade(shade_lightness: float, max_saturation: float = 1) -> list[int]:
        channels = hls_to_rgb(hue, shade_lightness, min(saturation, max_saturation))
        return [round(channel * 255) for channel in channels]

    steps = [step / 100 for step in range(101)]
    darker = (mix_shade(lightness * (1 - step)) for step in steps)
    lighter = (mix_shade(lightness + (1 - lightness) * step) for step in steps)
    shades = {
        "strong": next(each for each in darker if get_luminance(each) <= MAX_STRONG_LUMINANCE),
        "bright": next(each for each in lighter if get_luminance(each) >= MIN_BRIGHT_LUMINANCE),
        "color": mix_shade(min(max(lightness, 0.3), 0.52)),
        "deep": mix_shade(0.14, 0.5),
        "mid": mix_shade(0.7, 0.5),
        "soft": mix_shade(0.89, 0.6),
        "tint": mix_shade(0.972, 0.6),
    }
    return {name: f"#{bytes(channels).hex()}" for name, channels in shades.items()}


@lru_cache(maxsize=512)
def build_stylesheet(theme: str, font: str, color: str) -> Stylesheet:
    heading_font = THEME_FONTS[theme] if font == Font.THEME else font
    body_font = Font.ROUNDED if heading_font == Font.ROUNDED else Font.SANS
    variables = build_palette(color) | {
        "heading-font": FONT_STACKS[heading_font],
        "body-font": FONT_STACKS[body_font],
    }
    names = ["sites/layout.css", "sites/blocks.css", "forms/form.css", f"sites/themes/{theme}.css"]
    rules = " ".join(Path(str(finders.find(name))).read_text() for name in names)
    declarations = "".join(f"--{name}:{value};" for name, value in variables.items())
    text = " ".join(f":root{{{declarations}}} {rules}".split())
    return Stylesheet(text, f"'sha256-{b64encode(sha256(text.encode()).digest()).decode()}'")


def build_icon_url(color: str) -> str:
    """Return the data URL of a browser tab icon, for a site without a logo."""
    svg = (
        '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 2 2">'
        f'<circle cx="1" cy="1" r="1" fill="{color}"/></svg>'
    )
    return f"data:image/svg+xml;base64,{b64encode(svg.encode()).decode()}"
