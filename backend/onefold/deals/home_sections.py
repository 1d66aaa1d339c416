from typing import Any

from django.db.models import Count, QuerySet, Sum
from rest_framework import serializers

from onefold.core.actors import TEAM_ROLES, Actor
from onefold.core.home import home_section
from onefold.core.serializers import MoneySerializer, Row, Serializer
from onefold.core.statements import reuse_statement
from onefold.deals.models import Deal, DealStatus


class OpenDealsSerializer(Serializer):
    count = serializers.IntegerField()
    totals = MoneySerializer(many=True)


@reuse_statement
def select_open_totals() -> QuerySet[Deal, Any]:
    deals = Deal.objects.filter(status=DealStatus.OPEN).order_by("currency")
    return deals.values_list("currency").annotate(count=Count("*"), amount=Sum("value"))


@home_section("openDeals", OpenDealsSerializer(allow_null=True), TEAM_ROLES)
def read_open_deals(actor: Actor) -> Row:
    groups = select_open_totals().fetch_rows()
    return {
        "count": sum(count for _currency, count, _amount in groups),
        "totals": [{"amount": amount, "currency": currency} for currency, _count, amount in groups],
    }
