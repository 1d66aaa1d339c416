import re

from django.db.models import Q, QuerySet

from onefold.contacts.models import HAS_CJK_TEXT, Contact
from onefold.contacts.normalization import get_digits
from onefold.core.search import CJK_WORD, MIN_SUBSTRING_LENGTH, Characters
from onefold.core.statements import Parameter
from onefold.core.text import fold_text

# For each term, the result of uses_cjk_index(). The SQL of a search depends on nothing else.
CjkFlags = tuple[bool, ...]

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


def uses_cjk_index(term: str) -> bool:
    # A single character can be so common that the ordered scan is faster than this index.
    return len(term) == 2 and bool(CJK_WORD.fullmatch(term))


def match_term(term: str | Parameter, is_cjk: bool) -> Q:
    condition = Q(search_text__contains=term)
    if is_cjk:
        characters = list(term) if isinstance(term, str) else Characters(term)
        condition &= HAS_CJK_TEXT & Q(search_text__characters__contains=characters)
    return condition


def search_contacts(contacts: QuerySet[Contact], query: str) -> QuerySet[Contact]:
    terms = get_search_terms(query)
    return contacts.filter(*(match_term(term, uses_cjk_index(term)) for term in terms))


def list_term_parameters(term_count: int) -> list[Parameter]:
    return [Parameter(f"term_{index}") for index in range(term_count)]


def parametrize_terms(terms: list[str]) -> tuple[CjkFlags, dict[str, str]]:
    """Return the argument of match_parameters(), and the values of list_term_parameters()."""
    values = {f"term_{index}": term for index, term in enumerate(terms)}
    return tuple(map(uses_cjk_index, terms)), values


def match_parameters(cjk_flags: CjkFlags) -> Q:
    return Q(*map(match_term, list_term_parameters(len(cjk_flags)), cjk_flags))


def select_matches(cjk_flags: CjkFlags) -> QuerySet[Contact]:
    return Contact.objects.filter(match_parameters(cjk_flags))
