"""Finds the records that a typed name can mean, ignoring case and accents."""

import re
from typing import Any

from django.db.models import Q, QuerySet

from onefold.actions.parameters import Kind
from onefold.actions.records import RECORD_SOURCES, list_visible_records
from onefold.commands.clause import Clause, Context
from onefold.commands.folding import ARABIC_MARKS
from onefold.commands.spellings import match_word
from onefold.core.text import fold_text
from onefold.deals.models import DealStatus
from onefold.finance.models import UNPAID, InvoiceStatus

MAX_CANDIDATE_COUNT = 6
MAX_NAME_WORD_COUNT = 4
MAX_MENTION_LOOKUP_COUNT = 4
WORD = re.compile(r"[^\W_]+")
INVOICE_NUMBER = re.compile(r"(?:inv-(?P<year>\d{4})-)?(?P<sequence>\d{1,9})")
OPEN_DEAL = Q(status=DealStatus.OPEN)
# The records that an action most likely means, tried in order before all of them.
PREFERRED_RECORDS = {
    "complete_task": [Q(done=False)],
    "update_task": [Q(done=False)],
    "move_deal": [OPEN_DEAL],
    "win_deal": [OPEN_DEAL],
    "lose_deal": [OPEN_DEAL],
    "send_invoice": [UNPAID | Q(status=InvoiceStatus.DRAFT)],
    "record_payment": [UNPAID],
}


def list_name_words(name: str, context: Context) -> list[str]:
    language, text = context.language, fold_text(name).translate(ARABIC_MARKS)
    if not language.has_spaces:
        text = re.sub(language.data["stop_words"], " ", text)
    return [word for word in WORD.findall(text) if not language.is_word("stop_words", word)]


def match_words(column: str, words: list[str], indexed_column: str = "") -> Q:
    return Q(*(match_word(column, word, indexed_column) for word in words))


def list_conditions(kind: Kind, name: str, context: Context) -> list[Q]:
    """List the ways that `name` can identify a record of `kind`, the most exact first."""
    words = list_name_words(name, context)
    if kind == Kind.MEMBER and context.language.is_word("self_words", name):
        return [Q(id=context.actor.user_id)]
    if not words:
        return []
    if kind == Kind.CONTACT:
        return [match_words("sort_name", words, "search_text"), match_words("search_text", words)]
    by_contact = match_words("contact__sort_name", words, "contact__search_text")
    if kind == Kind.INVOICE:
        if number := INVOICE_NUMBER.fullmatch("-".join(words)):
            return [Q(**{key: int(value) for key, value in number.groupdict().items() if value})]
        return [by_contact]
    by_label = match_words(f"{RECORD_SOURCES[kind].label_attribute}__folded", words)
    return [by_label, by_contact] if kind == Kind.DEAL else [by_label]


def find_candidates(
    kind: Kind, name: str, context: Context, action_type: str = "", scope: Q | None = None
) -> list[Any]:
    records: QuerySet[Any] = list_visible_records(context.actor, kind).filter(scope or Q())
    is_target = kind in {Kind.DEAL, Kind.TASK, Kind.INVOICE}
    preferences = PREFERRED_RECORDS.get(action_type, []) if is_target else []
    for condition in list_conditions(kind, name, context):
        for preference in [*preferences, Q()]:
            if candidates := list(records.filter(condition, preference)[:MAX_CANDIDATE_COUNT]):
                return candidates
    return []


def is_contact_name(words: list[str], context: Context) -> bool:
    contacts = list_visible_records(context.actor, Kind.CONTACT).order_by()
    return bool(words) and contacts.filter(match_words("sort_name", words, "search_text")).exists()


def count_name_words(words: list[str], context: Context) -> int:
    """Return how many of the first `words` together are in one contact's name."""
    name_words: list[str] = []
    word_count = 0
    for index, word in enumerate(words[:MAX_NAME_WORD_COUNT]):
        new_words = list_name_words(word, context)
        # A stop word can be inside a name, as in "Jan de Vries".
        if name_words and not new_words and word.isalpha():
            continue
        if not new_words or set(new_words) & set(name_words):
            break
        name_words += new_words
        if not is_contact_name(name_words, context):
            break
        word_count = index + 1
        if not word[-1].isalnum():
            break
    return word_count


def find_mention(title: str, context: Context) -> str | None:
    """Return the first contact name in `title`, by the language's `mentions` or else by words."""
    clause = Clause(title, context.language)
    names = [
        clause.get_text(*match.span("name"))
        for pattern in context.language.data.get("mentions", [])
        for match in re.finditer(pattern, clause.folded_text)
    ]
    for name in names[:MAX_MENTION_LOOKUP_COUNT]:
        if is_contact_name(list_name_words(name, context), context):
            return name
    return find_word_mention(title, context) if context.language.has_spaces else None


def find_word_mention(title: str, context: Context) -> str | None:
    """Return the first contact name in `title` that is capitalized or follows a cue word."""
    words = title.split()
    indexes = [
        index
        for index in range(1, len(words))
        if list_name_words(words[index], context)
        and (words[index][0].isupper() or context.language.is_word("name_cues", words[index - 1]))
    ]
    for index in indexes[:MAX_MENTION_LOOKUP_COUNT]:
        if word_count := count_name_words(words[index:], context):
            name_words, following = words[index : index + word_count], words[index + word_count :]
            # In "Ana Smith", an unknown surname means another person than the contact Ana.
            is_other_name = following and following[0].istitle() and name_words[-1][-1].isalnum()
            return None if is_other_name else " ".join(name_words).strip(",.;:")
    return None
