from typing import Any

from django.db.models import BooleanField, ExpressionWrapper, OuterRef, Q, QuerySet, Subquery
from django_filters import rest_framework as filters

from onefold.contacts.models import Contact
from onefold.contacts.search import get_search_terms, search_contacts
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


def search_messages(messages: QuerySet[Message], query: str) -> QuerySet[Message]:
    terms = [Q(search_text__contains=term) for term in get_search_terms(query)]
    return messages.filter(*terms, thread__isnull=False)


@reuse_statement
def select_match_flags(term_count: int, sample_size: int) -> QuerySet[Message, Any]:
    terms = [Q(search_text__contains=Parameter(f"term_{index}")) for index in range(term_count)]
    latest = Message.objects.filter(IN_THREAD).order_by("-sent_at")
    return latest.values_list(ExpressionWrapper(Q(*terms), BooleanField()))[:sample_size]


def is_common_in_latest_messages(terms: list[str]) -> bool:
    """The trigram index lists every match before it returns one, which this check avoids."""
    values = {f"term_{index}": term for index, term in enumerate(terms)}
    return all(
        select_match_flags(len(terms), size).fetch_rows(**values).count((True,)) >= size / 5
        for size in SAMPLE_SIZES
    )


def search_threads(threads: QuerySet[Thread], query: str) -> QuerySet[Thread]:
    """Match the contact, the text of a message, or the name of a chat or of a participant."""
    terms = get_search_terms(query)
    messages = search_messages(Message.objects.all(), query)
    has_name = Q(subject__unaccent__icontains=query) | Q(address_name__unaccent__icontains=query)
    named = Thread.objects.filter(has_name | Q(address__icontains=query), contact=None)
    participants = ThreadParticipant.objects.filter(user__display_name__unaccent__icontains=query)
    named_ids = named.values_list("id").union(participants.values_list("thread_id"), all=True)
    if not is_common_in_latest_messages(terms):
        contacts = search_contacts(Contact.objects.all(), query)
        matches = messages.values_list("thread_id").union(
            Thread.objects.filter(contact__in=contacts).values_list("id"), named_ids, all=True
        )
        matching_ids = [thread_id for (thread_id,) in matches[:COMMON_MATCH_COUNT]]
        if len(matching_ids) < COMMON_MATCH_COUNT:
            return threads.filter(id__in=matching_ids)
    # A common term fills a page after a few threads, so each thread is tested in list order.
    first_match = messages.filter(thread=OuterRef("id")).values("id")[:1]
    has_contact = Q(*(Q(contact__search_text__contains=term) for term in terms))
    return threads.alias(first_match=Subquery(first_match)).filter(
        Q(first_match__isnull=False) | has_contact | Q(id__in=named_ids)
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
