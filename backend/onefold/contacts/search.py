import re

from django.db.models import Q, QuerySet

from onefold.contacts.models import Contact
from onefold.contacts.normalization import get_digits
from onefold.core.text import fold_text

PHONE_CHARACTERS = re.compile(r"[\d\s()+./-]+")
MIN_PHONE_DIGIT_COUNT = 4
MIN_SUBSTRING_LENGTH = 3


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


def search_contacts(contacts: QuerySet[Contact], query: str) -> QuerySet[Contact]:
    return contacts.filter(*(Q(search_text__contains=term) for term in get_search_terms(query)))
