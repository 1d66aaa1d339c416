"""Folds text to the form that the rules' regular expressions are written in."""

from functools import lru_cache

from onefold.core.text import fold_text

# Arabic vowel marks and the tatweel, which are optional in writing.
ARABIC_MARKS = dict.fromkeys([*range(0x064B, 0x0653), 0x0640, 0x0670])
# Letters that writers of Arabic use for one another. The first of each is the folded form.
ARABIC_VARIANTS = ("اأإآ", "هة", "يى")
# fold_text() already replaces full-width digits and punctuation.
REPLACEMENTS = {
    **ARABIC_MARKS,
    **{ord(letter): letters[0] for letters in ARABIC_VARIANTS for letter in letters},
    **{zero + digit: str(digit) for zero in (0x0660, 0x06F0) for digit in range(10)},
    **str.maketrans("、。،؛؟٫٬", ",.,;?.,"),
}


@lru_cache(maxsize=1024)
def fold_character(character: str) -> str:
    """Return zero or more characters: "ß" becomes "ss", and a vowel mark is removed."""
    return fold_text(character).translate(REPLACEMENTS)


def fold_command(text: str) -> str:
    return text.lower() if text.isascii() else "".join(map(fold_character, text))


def list_source_indexes(text: str) -> list[int]:
    """Return the index in `text` of each character of fold_command(text), then len(text)."""
    indexes = [index for index, character in enumerate(text) for _ in fold_character(character)]
    return [*indexes, len(text)]
