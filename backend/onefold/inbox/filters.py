from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from onefold.contacts.models import Contact
from onefold.contacts.search import get_search_terms, search_contacts
from onefold.inbox.models import (
    Channel,
    Message,
    Thread,
    ThreadKind,
    ThreadParticipant,
    ThreadStatus,
    UnreadMark,
)


def search_messages(messages: QuerySet[Message], query: str) -> QuerySet[Message]:
    terms = [Q(search_text__contains=term) for term in get_search_terms(query)]
    return messages.filter(*terms, thread__isnull=False)


def search_threads(threads: QuerySet[Thread], query: str) -> QuerySet[Thread]:
    """Match the contact, the text of a message, or the name of a chat or of a participant."""
    contacts = search_contacts(Contact.objects.all(), query)
    is_named = Q(subject__unaccent__icontains=query) | Q(address__icontains=query)
    named = Thread.objects.filter(
        is_named | Q(address_name__unaccent__icontains=query), contact=None
    )
    participants = ThreadParticipant.objects.filter(user__display_name__unaccent__icontains=query)
    matching_ids = (
        search_messages(Message.objects.all(), query)
        .values("thread_id")
        .union(
            Thread.objects.filter(contact__in=contacts).values("id"),
            named.values("id"),
            participants.values("thread_id"),
            all=True,
        )
    )
    return threads.filter(id__in=matching_ids)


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
    search = filters.CharFilter("title", "unaccent__icontains", max_length=200)


class SuppressionFilters(filters.FilterSet):
    search = filters.CharFilter("address", "icontains", max_length=254)
