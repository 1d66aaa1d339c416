from collections.abc import Sequence
from typing import Any

from django.db.models import BooleanField, ExpressionWrapper, F, OuterRef, Q, QuerySet, Subquery
from django_filters import rest_framework as filters

from onefold.contacts.search import (
    CjkFlags,
    get_search_terms,
    list_term_parameters,
    parametrize_terms,
    select_matches,
)
from onefold.core.lookups import AnyOf
from onefold.core.search import SearchFilter
from onefold.core.statements import Parameter, reuse_statement
from onefold.inbox.models import (
    IN_THREAD,
    Channel,
    Message,
    Thread,
    ThreadKind,
    ThreadParticipant,
    ThreadStatus,
    UnreadMark,
)

COMMON_MATCH_COUNT = 500
# The small sample rejects a rare term early. The large one can hold COMMON_MATCH_COUNT matches.
SAMPLE_SIZES = (100, 5 * COMMON_MATCH_COUNT)


def match_terms(terms: Sequence[str | Parameter], column: str = "search_text") -> Q:
    return Q(*((f"{column}__contains", term) for term in terms))


def search_messages(messages: QuerySet[Message], query: str) -> QuerySet[Message]:
    return messages.filter(match_terms(get_search_terms(query)), IN_THREAD)


@reuse_statement
def select_match_flags(term_count: int, sample_size: int) -> QuerySet[Message, Any]:
    is_match = ExpressionWrapper(match_terms(list_term_parameters(term_count)), BooleanField())
    latest = Message.objects.filter(IN_THREAD).order_by("-sent_at")
    return latest.values_list(is_match)[:sample_size]


def is_common_in_latest_messages(terms: list[str]) -> bool:
    """The trigram index lists every match before it returns one, which this check avoids."""
    _cjk_flags, values = parametrize_terms(terms)
    return all(
        select_match_flags(len(terms), size).fetch_rows(**values).count((True,)) >= size / 5
        for size in SAMPLE_SIZES
    )


def list_named_ids(query: str | Parameter) -> QuerySet[Thread, Any]:
    """List the threads in which the name of the chat or of a participant matches."""
    has_name = Q(subject__unaccent__icontains=query) | Q(address_name__unaccent__icontains=query)
    named = Thread.objects.filter(has_name | Q(address__icontains=query), contact=None)
    participants = ThreadParticipant.objects.filter(user__display_name__unaccent__icontains=query)
    return named.values_list("id").union(participants.values_list("thread_id"), all=True)


@reuse_statement
def select_matching_ids(cjk_flags: CjkFlags, limit: int) -> QuerySet[Message, Any]:
    messages = Message.objects.filter(match_terms(list_term_parameters(len(cjk_flags))), IN_THREAD)
    return messages.values_list("thread_id").union(
        Thread.objects.filter(contact__in=select_matches(cjk_flags)).values_list("id"),
        list_named_ids(Parameter("query")),
        all=True,
    )[:limit]


def search_threads(threads: QuerySet[Thread], query: str) -> QuerySet[Thread]:
    """Match the contact, the text of a message, or the name of a chat or of a participant."""
    terms = get_search_terms(query)
    if not is_common_in_latest_messages(terms):
        cjk_flags, values = parametrize_terms(terms)
        rows = select_matching_ids(cjk_flags, COMMON_MATCH_COUNT).fetch_rows(**values, query=query)
        if len(rows) < COMMON_MATCH_COUNT:
            return threads.filter(AnyOf(F("id"), list({thread_id for (thread_id,) in rows})))
    # A common term fills a page after a few threads, so each thread is tested in list order.
    messages = search_messages(Message.objects.filter(thread=OuterRef("id")), query)
    return threads.alias(first_match=Subquery(messages.values("id")[:1])).filter(
        Q(first_match__isnull=False)
        | match_terms(terms, "contact__search_text")
        | Q(id__in=list_named_ids(query))
    )


class ThreadFilters(filters.FilterSet):
    search = filters.CharFilter(method="filter_search", max_length=200)
    channel = filters.ChoiceFilter(choices=Channel.choices)
    kind = filters.ChoiceFilter(choices=ThreadKind.choices)
    status = filters.ChoiceFilter(choices=ThreadStatus.choices)
    contactId = filters.UUIDFilter("contact_id")
    assigneeId = filters.UUIDFilter("assignee_id")
    unassigned = filters.BooleanFilter(method="filter_unassigned")
    unread = filters.BooleanFilter(method="filter_unread")

    def filter_search(self, threads: QuerySet[Thread], _name: str, query: str) -> QuerySet[Thread]:
        return search_threads(threads, query)

    def filter_unassigned(
        self, threads: QuerySet[Thread], _name: str, is_unassigned: bool
    ) -> QuerySet[Thread]:
        return threads.filter(kind=ThreadKind.EXTERNAL, assignee__isnull=is_unassigned)

    def filter_unread(
        self, threads: QuerySet[Thread], _name: str, is_unread: bool
    ) -> QuerySet[Thread]:
        marks = UnreadMark.objects.filter(user=self.request.auth.user_id)
        condition = Q(id__in=marks.values("thread_id"))
        return threads.filter(condition if is_unread else ~condition)


class MessageFilters(filters.FilterSet):
    search = filters.CharFilter(method="filter_search", max_length=200)

    def filter_search(
        self, messages: QuerySet[Message], _name: str, query: str
    ) -> QuerySet[Message]:
        return search_messages(messages, query)


class SavedReplyFilters(filters.FilterSet):
    search = SearchFilter("title")


class SuppressionFilters(filters.FilterSet):
    search = filters.CharFilter("address", "icontains", max_length=254)
