"""Splits a query into terms. A statement refers to them by name, so it serves many queries."""

import re
from dataclasses import dataclass
from enum import Enum, auto

from django.db.models import Q

from onefold.contacts.search import CjkFlags, get_search_terms, match_parameters, parametrize_terms
from onefold.core.search import MIN_SUBSTRING_LENGTH
from onefold.core.statements import Parameter
from onefold.core.text import fold_text


class WordKind(Enum):
    SUBSTRING = auto()
    # Too short for a trigram. An index can still find it at the start of a word.
    WORD_START = auto()
    # Punctuation, or a short word such as 山田. No index serves it, so its scan skips folding.
    CASELESS = auto()


@dataclass(frozen=True)
class QueryShape:
    """All that a statement's SQL depends on. Its methods build conditions on Parameters."""

    cjk_term_flags: CjkFlags
    word_kinds: tuple[WordKind, ...]

    def match_name_start(self) -> Q:
        return Q(sort_name__startswith=Parameter("folded_query"))

    def match_contact(self) -> Q:
        return match_parameters(self.cjk_term_flags)

    def match_text(self, column: str) -> Q:
        """Match every word in a column that has a create_search_index()."""
        lookups = {
            WordKind.SUBSTRING: (f"{column}__folded__contains", "word"),
            WordKind.WORD_START: (f"{column}__folded__regex", "pattern"),
            WordKind.CASELESS: (f"{column}__contains", "word"),
        }
        return self.match_words(lookups)

    def match_folded_text(self, column: str) -> Q:
        """Match every word in a column that stores the output of fold_text()."""
        lookups = dict.fromkeys(WordKind, (f"{column}__contains", "folded_word"))
        return self.match_words(lookups | {WordKind.WORD_START: (f"{column}__regex", "pattern")})

    def match_words(self, lookups: dict[WordKind, tuple[str, str]]) -> Q:
        """`lookups` maps each kind of word to its lookup and the prefix of its Parameter."""
        condition = Q()
        for index, kind in enumerate(self.word_kinds):
            lookup, prefix = lookups[kind]
            condition &= Q((lookup, Parameter(f"{prefix}_{index}")))
        return condition


def get_word_kind(word: str) -> WordKind:
    folded_word = fold_text(word)
    if not any(character.isalnum() for character in word):
        return WordKind.CASELESS
    if len(folded_word) >= MIN_SUBSTRING_LENGTH:
        return WordKind.SUBSTRING
    if folded_word.isascii():
        return WordKind.WORD_START
    return WordKind.CASELESS if word.lower() == word.upper() else WordKind.SUBSTRING


def parse_query(query: str) -> tuple[QueryShape, dict[str, str]]:
    """Return the shape of `query`, and the value of each Parameter that the shape can name."""
    cjk_flags, values = parametrize_terms(get_search_terms(query) or [query])
    values["folded_query"] = fold_text(query)
    # Unlike contact terms, words keep the punctuation between digits, as in an invoice number.
    words = query.split()
    for index, word in enumerate(words):
        values[f"word_{index}"] = word
        values[f"folded_word_{index}"] = fold_text(word)
        values[f"pattern_{index}"] = f"(^| ){re.escape(fold_text(word))}"
    return QueryShape(cjk_flags, tuple(map(get_word_kind, words))), values
