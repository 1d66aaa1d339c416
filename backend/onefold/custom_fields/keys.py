import re
from collections.abc import Collection
from itertools import count

from onefold.core.text import fold_text

MAX_KEY_LENGTH = 40
# A JavaScript client would read these from the prototype of `customValues`.
RESERVED_KEYS = {"constructor", "prototype"}


def generate_key(label: str, used_keys: Collection[str], fallback: str) -> str:
    """Derive an unused ASCII identifier from `label`: "Move-in date" gives move_in_date."""
    stem = "_".join(re.findall("[a-z0-9]+", fold_text(label)))[:MAX_KEY_LENGTH].strip("_")
    # A key that starts with a digit would be read as an array index in a JSON lookup.
    if not stem[:1].isalpha() or stem in RESERVED_KEYS:
        stem = f"{fallback}_{stem}".strip("_")
    candidates = (stem if number == 1 else f"{stem}_{number}" for number in count(1))
    return next(key for key in candidates if key not in used_keys)
