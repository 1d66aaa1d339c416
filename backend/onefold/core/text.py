import re
import unicodedata
from functools import cache

COMBINING_ACCENTS = re.compile("[\u0300-\u036f]")
# Letters that Unicode does not decompose into a base letter and an accent.
BASE_LETTERS = str.maketrans(
    {"ß": "ss", "æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "ı": "i", "ς": "σ", "’": "'"}
)


def fold_text(text: str) -> str:
    """Remove case and accents, for search and sorting. The app's foldText() is equivalent."""
    if text.isascii():
        return text.lower()
    unaccented = COMBINING_ACCENTS.sub("", unicodedata.normalize("NFKD", text))
    return unicodedata.normalize("NFC", unaccented).lower().translate(BASE_LETTERS)


@cache
def to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)
