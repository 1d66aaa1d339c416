from django.db.models import Count, Sum
from rest_framework import serializers

from onefold.core.actors import TEAM_ROLES, Actor
from onefold.core.home import home_section
from onefold.core.serializers import MoneySerializer, Row, Serializer
from onefold.deals.models import Deal, DealStatus


class OpenDealsSerializer(Serializer):
    count = serializers.IntegerField()
    totals = MoneySerializer(many=True)


@home_section("openDeals", OpenDealsSerializer(allow_null=True), TEAM_ROLES)
def read_open_deals(actor: Actor) -> Row:
    deals = Deal.objects.filter(status=DealStatus.OPEN).values("currency").order_by("currency")
    groups = list(deals.annotate(count=Count("*"), amount=Sum("value")))
    return {
        "count": sum(group["count"] for group in groups),
        "totals": [{"amount": group["amount"], "currency": group["currency"]} for group in groups],
    }
