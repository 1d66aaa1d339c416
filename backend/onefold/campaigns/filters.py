from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from onefold.campaigns.models import Campaign, CampaignChannel, CampaignRecipient, CampaignStatus
from onefold.campaigns.stats import STAT_CONDITIONS
from onefold.core.text import fold_text

Recipients = QuerySet[CampaignRecipient]


class CampaignFilters(filters.FilterSet):
    search = filters.CharFilter(method="filter_search", max_length=200)
    status = filters.ChoiceFilter(choices=CampaignStatus.choices)
    channel = filters.ChoiceFilter(choices=CampaignChannel.choices)

    def filter_search(
        self, campaigns: QuerySet[Campaign], _name: str, query: str
    ) -> QuerySet[Campaign]:
        return campaigns.filter(
            Q(name__unaccent__icontains=query) | Q(subject__unaccent__icontains=query)
        )


class RecipientFilters(filters.FilterSet):
    search = filters.CharFilter(method="filter_search", max_length=200)
    stat = filters.ChoiceFilter(
        method="filter_stat", choices=[(name, name) for name in STAT_CONDITIONS]
    )

    def filter_search(self, recipients: Recipients, _name: str, query: str) -> Recipients:
        return recipients.filter(contact__search_text__contains=fold_text(query))

    def filter_stat(self, recipients: Recipients, _name: str, stat: str) -> Recipients:
        return recipients.filter(STAT_CONDITIONS[stat])
