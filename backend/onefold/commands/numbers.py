"""Reads numbers and lengths of time, in digits or in the language's words."""

import re

from onefold.commands.language import Language, find_choice

MINUTES_PER_HOUR = 60


def read_count(text: str | None, language: Language) -> int:
    """Read digits or a number word. An article or no `text` is 1, as in "next week"."""
    if text and text.isdigit():
        return int(text)
    return int(find_choice(language.data["dates"]["numbers"], text or "") or 1)


def read_minute_count(text: str | None, language: Language) -> int:
    """Read a number, or a fraction of an hour such as "quarter". No `text` is 0."""
    if not text:
        return 0
    fraction = find_choice(language.data["dates"]["fractions"], text)
    return int(fraction) if fraction else read_count(text, language)


def read_unit_count(match: re.Match[str], language: Language) -> int:
    groups = match.groupdict()
    return 2 if groups.get("dual") else read_count(groups.get("count"), language)


def read_length(match: re.Match[str], language: Language) -> int:
    """Return the minutes of a phrase such as "45 minutes" or "an hour and a half"."""
    groups = match.groupdict()
    if fraction := groups.get("fraction"):
        return read_minute_count(fraction, language)
    count = read_unit_count(match, language)
    if find_choice(language.data["dates"]["units"], match["unit"]) == "minutes":
        return count
    has_half = bool(groups.get("half") or groups.get("final_half"))
    return count * MINUTES_PER_HOUR + has_half * MINUTES_PER_HOUR // 2
