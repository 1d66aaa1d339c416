from django.db.models import Q, QuerySet, TextField
from django.db.models.functions import Cast
from django_filters import rest_framework as filters

from onefold.core.search import SearchFilter
from onefold.core.text import fold_text
from onefold.forms.models import Submission


class FormFilters(filters.FilterSet):
    search = SearchFilter("name")


class SubmissionFilters(filters.FilterSet):
    search = filters.CharFilter(method="filter_search", max_length=200)

    def filter_search(
        self, submissions: QuerySet[Submission], _name: str, text: str
    ) -> QuerySet[Submission]:
        return submissions.alias(values_text=Cast("values", TextField())).filter(
            Q(contact__search_text__contains=fold_text(text)) | Q(values_text__icontains=text)
        )
