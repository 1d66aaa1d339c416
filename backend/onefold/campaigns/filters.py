from django.db.models import QuerySet
from django_filters import rest_framework as filters

from onefold.campaigns.models import CampaignChannel, CampaignRecipient, CampaignStatus
from onefold.campaigns.stats import STAT_CONDITIONS
from onefold.core.search import SearchFilter
from onefold.core.text import fold_text

Recipients = QuerySet[CampaignRecipient]


class CampaignFilters(filters.FilterSet):
    search = SearchFilter("name", "subject")
    status = filters.ChoiceFilter(choices=CampaignStatus.choices)
    channel = filters.ChoiceFilter(choices=CampaignChannel.choices)


class RecipientFilters(filters.FilterSet):
    search = filters.CharFilter(method="filter_search", max_length=200)
    stat = filters.ChoiceFilter(
        method="filter_stat", choices=[(name, name) for name in STAT_CONDITIONS]
    )

    def filter_search(self, recipients: Recipients, _name: str, query: str) -> Recipients:
        return recipients.filter(contact__search_text__contains=fold_text(query))

    def filter_stat(self, recipients: Recipients, _name: str, stat: str) -> Recipients:
        return recipients.filter(STAT_CONDITIONS[stat])
