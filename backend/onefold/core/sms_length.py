"""The length and segment count of an SMS. The app's measureSms() is equivalent."""

from dataclasses import dataclass

MAX_SMS_LENGTH = 480

GSM_BASIC_CHARACTERS = frozenset(
    "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?"
    "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà"
)
GSM_EXTENDED_CHARACTERS = frozenset("\f^{}\\[~]|€")
GSM_CHARACTERS = GSM_BASIC_CHARACTERS | GSM_EXTENDED_CHARACTERS
# The units in a single segment, and in each segment of a multipart message.
SEGMENT_CAPACITIES = {"gsm7": (160, 153), "ucs2": (70, 67)}


@dataclass(frozen=True)
class SmsLength:
    # Unicode code points, which MAX_SMS_LENGTH limits.
    character_count: int
    encoding: str
    # Septets in GSM-7, and UTF-16 code units in UCS-2.
    unit_count: int
    segment_count: int


def count_segments(unit_widths: list[int], encoding: str) -> int:
    """Count segments, never splitting a two-unit character between two of them."""
    single_capacity, multipart_capacity = SEGMENT_CAPACITIES[encoding]
    if sum(unit_widths) <= single_capacity:
        return 1 if unit_widths else 0
    segment_count, used_units = 1, 0
    for width in unit_widths:
        if used_units + width > multipart_capacity:
            segment_count, used_units = segment_count + 1, 0
        used_units += width
    return segment_count


def measure_sms(text: str) -> SmsLength:
    if GSM_CHARACTERS.issuperset(text):
        encoding, widths = "gsm7", [1 + (char in GSM_EXTENDED_CHARACTERS) for char in text]
    else:
        encoding, widths = "ucs2", [1 + (ord(char) > 0xFFFF) for char in text]
    return SmsLength(len(text), encoding, sum(widths), count_segments(widths, encoding))
