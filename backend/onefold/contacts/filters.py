from django.db.models import QuerySet
from django_filters import rest_framework as filters

from onefold.contacts.models import Contact
from onefold.contacts.scoring import HOT_SCORE
from onefold.contacts.search import search_contacts

Contacts = QuerySet[Contact]


class ContactFilters(filters.FilterSet):
    search = filters.CharFilter(method="filter_search", max_length=200)
    tag = filters.CharFilter(method="filter_tag")
    ownerId = filters.UUIDFilter("owner_id")
    hot = filters.BooleanFilter(method="filter_hot")

    def filter_search(self, contacts: Contacts, _name: str, query: str) -> Contacts:
        return search_contacts(contacts, query)

    def filter_tag(self, contacts: Contacts, _name: str, tag: str) -> Contacts:
        return contacts.filter(tags__contains=[tag])

    def filter_hot(self, contacts: Contacts, _name: str, is_hot: bool) -> Contacts:
        select = contacts.filter if is_hot else contacts.exclude
        return select(score__gte=HOT_SCORE)


class TagFilters(filters.FilterSet):
    search = filters.CharFilter("name", "icontains", max_length=200)


class NoteFilters(filters.FilterSet):
    search = filters.CharFilter("body", "icontains", max_length=200)
    contactId = filters.UUIDFilter("contact_id")
