from datetime import timedelta
from typing import Any

from django import forms
from django.db.models import QuerySet
from django.utils import timezone
from django_filters import rest_framework as filters
from django_filters.utils import translate_validation
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from onefold.contacts.models import Contact
from onefold.contacts.scoring import HOT_SCORE
from onefold.contacts.search import search_contacts
from onefold.core.instants import InstantFilter
from onefold.custom_fields.conditions import CustomValuesFilter

Contacts = QuerySet[Contact]

MAX_DAY_COUNT = 3650
MAX_SEARCH_LENGTH = 200


class TextListField(forms.MultipleChoiceField):
    def valid_value(self, value: Any) -> bool:
        return "\0" not in value


@extend_schema_field(serializers.ListField(child=serializers.CharField()))
class TextListFilter(filters.Filter):
    """A repeated parameter, whose values may contain commas."""

    field_class = TextListField


class IntegerFilter(filters.NumberFilter):
    field_class = forms.IntegerField


class ContactFilters(filters.FilterSet):
    search = filters.CharFilter(method="filter_search", max_length=MAX_SEARCH_LENGTH)
    tag = filters.CharFilter(method="filter_tag")
    tags = TextListFilter("tags", "overlap", help_text="Matches any of the names.")
    ownerId = filters.UUIDFilter("owner_id")
    unowned = filters.BooleanFilter("owner_id", "isnull")
    hot = filters.BooleanFilter(method="filter_hot")
    custom = CustomValuesFilter()
    scoreMin = IntegerFilter("score", "gte", min_value=0, max_value=100)
    scoreMax = IntegerFilter("score", "lte", min_value=0, max_value=100)
    source = filters.CharFilter(max_length=100)
    noSource = filters.BooleanFilter(method="filter_no_source")
    company = filters.CharFilter(
        "company", "folded__exact", max_length=200, help_text="Ignores case and accents."
    )
    createdAfter = InstantFilter("created_at", "gte", help_text="Inclusive.")
    createdBefore = InstantFilter("created_at", "lt", help_text="Exclusive.")
    activeWithinDays = IntegerFilter(
        "last_activity_at__gte", method="filter_days_ago", min_value=1, max_value=MAX_DAY_COUNT
    )
    inactiveForDays = IntegerFilter(
        "last_activity_at__lt", method="filter_days_ago", min_value=1, max_value=MAX_DAY_COUNT
    )

    def filter_search(self, contacts: Contacts, _name: str, query: str) -> Contacts:
        return search_contacts(contacts, query)

    def filter_tag(self, contacts: Contacts, _name: str, tag: str) -> Contacts:
        return contacts.filter(tags__contains=[tag])

    def filter_no_source(self, contacts: Contacts, _name: str, is_blank: bool) -> Contacts:
        select = contacts.filter if is_blank else contacts.exclude
        return select(source="")

    def filter_days_ago(self, contacts: Contacts, lookup: str, day_count: int) -> Contacts:
        return contacts.filter(**{lookup: timezone.now() - timedelta(days=day_count)})

    def filter_hot(self, contacts: Contacts, _name: str, is_hot: bool) -> Contacts:
        select = contacts.filter if is_hot else contacts.exclude
        return select(score__gte=HOT_SCORE)


def apply_filter_values(contacts: Contacts, values: dict[str, Any]) -> Contacts:
    """Filter `contacts` as GET /contacts does with the parameters `values`."""
    filterset = ContactFilters(values, contacts)
    if not filterset.is_valid():
        raise translate_validation(filterset.errors)
    matches: Contacts = filterset.qs
    return matches


class SavedFilterFilters(filters.FilterSet):
    search = filters.CharFilter("name", "unaccent__icontains", max_length=200)


class TagFilters(filters.FilterSet):
    search = filters.CharFilter("name", "icontains", max_length=200)


class NoteFilters(filters.FilterSet):
    search = filters.CharFilter("body", "icontains", max_length=200)
    contactId = filters.UUIDFilter("contact_id")
