from django_filters import rest_framework as filters

from onefold.core.search import SearchFilter
from onefold.deals.models import DealStatus


class PipelineFilters(filters.FilterSet):
    search = filters.CharFilter("name", "icontains", max_length=200)


class DealFilters(filters.FilterSet):
    search = SearchFilter("title")
    pipelineId = filters.UUIDFilter("pipeline_id")
    stageId = filters.UUIDFilter("stage_id")
    contactId = filters.UUIDFilter("contact_id")
    ownerId = filters.UUIDFilter("owner_id")
    status = filters.ChoiceFilter(choices=DealStatus.choices)
