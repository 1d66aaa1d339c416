from django.db.models import QuerySet
from django_filters import rest_framework as filters

from onefold.contacts.models import Contact
from onefold.core.search import SearchFilter
from onefold.custom_fields.conditions import CustomValuesFilter
from onefold.deals.models import Deal, DealStatus


class PipelineFilters(filters.FilterSet):
    search = filters.CharFilter("name", "icontains", max_length=200)


class DealFilters(filters.FilterSet):
    search = SearchFilter("title")
    pipelineId = filters.UUIDFilter("pipeline_id")
    stageId = filters.UUIDFilter("stage_id")
    contactId = filters.UUIDFilter("contact_id")
    company = filters.CharFilter(method="filter_company", max_length=200)
    ownerId = filters.UUIDFilter("owner_id")
    status = filters.ChoiceFilter(choices=DealStatus.choices)
    custom = CustomValuesFilter()

    def filter_company(self, deals: QuerySet[Deal], _name: str, company: str) -> QuerySet[Deal]:
        return deals.filter(contact__in=Contact.objects.filter(company__folded=company))
