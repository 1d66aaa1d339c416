"""Matches one typed word of a name against a folded column, in each script's spellings."""

import re

from django.db.models import Q

from onefold.commands.folding import ARABIC_VARIANTS
from onefold.core.search import CJK_CHARACTER

MAX_FAMILY_NAME_LENGTH = 4
ARABIC_LETTER = re.compile("[\u0621-\u064a]")
ARABIC_ARTICLE = "ال"
# The article, and the prepositions "to" and "with", are attached to the next word.
ARABIC_PREFIX = re.compile(f"^(?:لل|ب?{ARABIC_ARTICLE}|[لب])(?=..)")
ARABIC_LETTER_CLASSES = {ord(each): f"[{group}]" for group in ARABIC_VARIANTS for each in group}


def build_whole_word_pattern(pattern: str) -> str:
    return rf"(^|[^[:alnum:]])({pattern})($|[^[:alnum:]])"


def match_cjk_word(column: str, word: str, indexed_column: str) -> Q:
    """Match `word` anywhere, or as a family name and a given name that are stored apart."""
    splits = [(word[:index], word[index:]) for index in range(1, len(word))]
    full_names = [
        build_whole_word_pattern(f"{family_name} {given_name}|{given_name} {family_name}")
        for family_name, given_name in splits[:MAX_FAMILY_NAME_LENGTH]
    ]
    condition = Q(**{f"{column}__regex": "|".join([word, *full_names])})
    if indexed_column:
        # These two lookups select the index contact_cjk_search.
        condition &= Q(**{f"{indexed_column}__regex": CJK_CHARACTER})
        condition &= Q(**{f"{indexed_column}__characters__contains": list(word)})
    return condition


def match_arabic_word(column: str, word: str, indexed_column: str) -> Q:
    """Match `word` as typed or without its prefix, with any variant of each letter."""
    stem = ARABIC_PREFIX.sub("", word)
    pattern = f"{word}|({ARABIC_ARTICLE})?{stem}".translate(ARABIC_LETTER_CLASSES)
    condition = Q(**{f"{column}__regex": build_whole_word_pattern(pattern)})
    return condition & Q(**{f"{indexed_column}__regex": pattern}) if indexed_column else condition


def match_word(column: str, word: str, indexed_column: str) -> Q:
    """Require `word`, which has only letters and digits. `indexed_column` contains `column`."""
    if re.search(CJK_CHARACTER, word):
        return match_cjk_word(column, word, indexed_column)
    if ARABIC_LETTER.match(word):
        return match_arabic_word(column, word, indexed_column)
    condition = Q(**{f"{indexed_column or column}__contains": word})
    return condition & Q(**{f"{column}__regex": build_whole_word_pattern(word)})
