from django.utils.translation import gettext as _
from rest_framework import serializers

from onefold.core.serializers import MoneySerializer, Serializer
from onefold.search.sources import SOURCES

MAX_WORD_COUNT = 12


class SearchQuerySerializer(Serializer):
    query = serializers.CharField(max_length=200, allow_blank=True)
    type = serializers.ChoiceField(list(SOURCES), required=False)
    limit = serializers.IntegerField(min_value=1, max_value=50, default=5, help_text="Per group.")

    def validate_query(self, query: str) -> str:
        words = query.split()
        if len(words) > MAX_WORD_COUNT:
            raise serializers.ValidationError(_("Search for at most %d words.") % MAX_WORD_COUNT)
        return " ".join(words)


class SearchResultSerializer(Serializer):
    id = serializers.UUIDField()
    resource = serializers.CharField(help_text="With `recordId`, the record to open.")
    record_id = serializers.UUIDField()
    title = serializers.CharField()
    subtitle = serializers.CharField()
    snippet = serializers.CharField(help_text="Plain text.")
    time = serializers.DateTimeField()


class SearchGroupSerializer(Serializer):
    type = serializers.ChoiceField(list(SOURCES))
    results = SearchResultSerializer(many=True)
    has_more = serializers.BooleanField()


class SearchResponseSerializer(Serializer):
    companies = serializers.ListField(child=serializers.CharField())
    groups = SearchGroupSerializer(many=True)


class CompanyQuerySerializer(Serializer):
    name = serializers.CharField(max_length=200)


class CompanySummarySerializer(Serializer):
    contact_count = serializers.IntegerField()
    open_totals = MoneySerializer(many=True)
    won_totals = MoneySerializer(many=True)
