from bisect import bisect_left

from onefold.core.text import fold_text

SNIPPET_LENGTH = 140
CONTEXT_LENGTH = 30


def find_match_index(text: str, terms: list[str]) -> int:
    """Return the index in `text` of the first of the folded `terms` that occurs, or 0."""
    folded_text = fold_text(text)
    indexes = (folded_text.find(term) for term in sorted(terms, key=len, reverse=True))
    folded_index = next((index for index in indexes if index >= 0), 0)
    if len(folded_text) == len(text):
        return folded_index
    # Folding has changed the length, as for "ß" or a combining accent.
    return bisect_left(range(len(text)), folded_index, key=lambda end: len(fold_text(text[:end])))


def build_snippet(text: str, terms: list[str]) -> str:
    """Cut one line of plain text around the longest matching term."""
    match_index = find_match_index(text, terms)
    start = max(0, match_index - CONTEXT_LENGTH)
    if start:
        start = text.find(" ", start, match_index) + 1 or start
    end = start + SNIPPET_LENGTH
    words = text[start:end].split()
    return ("…" if start else "") + " ".join(words) + ("…" if end < len(text) else "")
