import re

from django.db.models import Q, QuerySet

from onefold.contacts.models import HAS_CJK_TEXT, Contact
from onefold.contacts.normalization import get_digits
from onefold.core.search import CJK_WORD, MIN_SUBSTRING_LENGTH
from onefold.core.text import fold_text

PHONE_CHARACTERS = re.compile(r"[\d\s()+./-]+")
MIN_PHONE_DIGIT_COUNT = 4


def get_search_terms(query: str) -> list[str]:
    """Split `query` into substrings of search_text. The app's getSearchTerms() is equivalent."""
    if PHONE_CHARACTERS.fullmatch(query):
        # Stored numbers have neither a trunk prefix (0) nor an international one (00).
        digits = get_digits(query.replace("(0)", "")).lstrip("0")
        if len(digits) >= MIN_PHONE_DIGIT_COUNT:
            return [digits]
    # A term too short for a trigram matches the start of a word, which the index can serve.
    return [
        f" {term}" if len(term) < MIN_SUBSTRING_LENGTH and term.isascii() else term
        for term in fold_text(query).replace(",", " ").split()
    ]


def match_term(term: str) -> Q:
    condition = Q(search_text__contains=term)
    # A single character can be so common that the ordered scan is faster than this index.
    if len(term) == 2 and CJK_WORD.fullmatch(term):
        condition &= HAS_CJK_TEXT & Q(search_text__characters__contains=list(term))
    return condition


def search_contacts(contacts: QuerySet[Contact], query: str) -> QuerySet[Contact]:
    return contacts.filter(*map(match_term, get_search_terms(query)))
