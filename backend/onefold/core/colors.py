MIN_CONTRAST = 4.5
# The page background, which is the darkest light surface that brand-colored text sits on.
BACKGROUND_LUMINANCE = 0.92


def get_luminance(channels: list[int]) -> float:
    """Return the WCAG relative luminance of 8-bit sRGB `channels`."""
    red, green, blue = (
        value / 12.92 if value <= 0.04045 else ((value + 0.055) / 1.055) ** 2.4
        for value in (channel / 255 for channel in channels)
    )
    return float(0.2126 * red + 0.7152 * green + 0.0722 * blue)


def darken_for_contrast(hex_color: str) -> str:
    """Darken `hex_color` until it is legible as text on the page and under white text."""
    channels = list(bytes.fromhex(hex_color.removeprefix("#")))
    while (BACKGROUND_LUMINANCE + 0.05) / (get_luminance(channels) + 0.05) < MIN_CONTRAST:
        channels = [int(channel * 0.95) for channel in channels]
    return f"#{bytes(channels).hex()}"
