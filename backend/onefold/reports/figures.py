"""A figure is a number of deals with their value per currency."""

from collections import defaultdict
from collections.abc import Iterable
from decimal import Decimal
from typing import Any

from django.db.models import Count, QuerySet, Sum

from onefold.core.money import round_money
from onefold.core.serializers import Row
from onefold.deals.models import Deal, Pipeline


def list_deals(pipeline: Pipeline | None) -> QuerySet[Deal]:
    return Deal.objects.filter(pipeline=pipeline) if pipeline else Deal.objects.all()


def read_groups(deals: QuerySet[Deal], *columns: str, **expressions: Any) -> list[Row]:
    """Return the `count` and `amount` of `deals` for each `currency` and value of the keys."""
    groups = deals.values("currency", *columns, **expressions)
    return list(groups.annotate(count=Count("*"), amount=Sum("value")))


def index_groups(groups: Iterable[Row], key_name: str) -> defaultdict[Any, list[Row]]:
    groups_by_key = defaultdict(list)
    for group in groups:
        groups_by_key[group[key_name]].append(group)
    return groups_by_key


def count_deals(groups: Iterable[Row]) -> int:
    return sum(group["count"] for group in groups)


def sum_amounts(groups: Iterable[Row], amount_name: str = "amount") -> list[Row]:
    amounts: defaultdict[str, Decimal] = defaultdict(Decimal)
    for group in groups:
        amounts[group["currency"]] += group[amount_name]
    return [
        {"amount": round_money(amount, currency), "currency": currency}
        for currency, amount in sorted(amounts.items())
    ]


def build_figure(groups: list[Row]) -> Row:
    return {"count": count_deals(groups), "totals": sum_amounts(groups)}


def compute_rate(count: int, total_count: int) -> float | None:
    return round(count / total_count, 4) if total_count else None
