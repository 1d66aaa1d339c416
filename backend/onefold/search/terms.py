"""Conditions on free text. Unlike contact search, they keep the punctuation between digits."""

from django.db.models import Q

from onefold.contacts.search import MIN_SUBSTRING_LENGTH
from onefold.core.text import fold_text


def match_terms(lookup: str, terms: list[str]) -> Q:
    condition = Q()
    for term in terms:
        if len(term) < MIN_SUBSTRING_LENGTH and term.isascii():
            # A term too short for a trigram matches the start of a word, which an index can serve.
            is_first_word = Q((f"{lookup}__startswith", term))
            condition &= is_first_word | Q((f"{lookup}__contains", f" {term}"))
        else:
            condition &= Q((f"{lookup}__contains", term))
    return condition


def match_text_column(column: str, query: str) -> Q:
    """Match every word of `query` in a column that has a create_search_index()."""
    return match_terms(f"{column}__folded", query.split())


def match_folded_column(column: str, query: str) -> Q:
    """Match every word of `query` in a column that stores the output of fold_text()."""
    return match_terms(column, fold_text(query).split())
