"""Guesses the stage and the status that a file's words stand for."""

import re
from collections.abc import Sequence

from onefold.core.text import fold_text
from onefold.deals.models import DealStatus, Stage

STATUS_PATTERNS = {
    DealStatus.LOST: re.compile(
        r"\b((closed)?lost|not won|abandoned|perdid[oa]s?|perdue?|verloren|pers[oa])\b"
    ),
    DealStatus.WON: re.compile(
        r"\b((closed)?won|ganad[oa]s?|gagnee?|gewonnen|ganh[oa]|vint[oa])\b"
    ),
    DealStatus.OPEN: re.compile(r"^(open|active|abiert[oa]|ouverte?|offen|abert[oa]|apert[oa])$"),
}


def list_words(name: str) -> list[str]:
    return re.findall(r"[^\W_]+", fold_text(name))


def find_status(text: str) -> str | None:
    words = " ".join(list_words(text))
    matches = (status for status, pattern in STATUS_PATTERNS.items() if pattern.search(words))
    return next(matches, None)


def guess_stage(text: str, stages: Sequence[Stage]) -> Stage | None:
    """Match the name, then won or lost, then the one open stage whose words overlap fully."""
    words, status = set(list_words(text)), find_status(text)
    for stage in stages:
        if set(list_words(stage.name)) == words:
            return stage
    if status in (DealStatus.WON, DealStatus.LOST):
        return next((stage for stage in stages if stage.kind == status), None)
    matches = [
        stage
        for stage in stages
        if stage.kind == DealStatus.OPEN
        and (stage_words := set(list_words(stage.name))) & words in (stage_words, words)
        and stage_words & words
        and not {"no", "not"} & (stage_words ^ words)
    ]
    return matches[0] if len(matches) == 1 else None
