"""The deals that were won or lost in a range."""

from django.db.models import QuerySet, Value
from django.db.models.functions import Lower

from onefold.core.serializers import Row
from onefold.deals.models import Deal, DealStatus, Pipeline
from onefold.reports.date_ranges import DateRange
from onefold.reports.figures import (
    build_figure,
    compute_rate,
    index_groups,
    list_deals,
    read_groups,
)

CLOSED_STATUSES = [DealStatus.WON, DealStatus.LOST]
MAX_REASON_COUNT = 50


def list_closed_deals(
    date_range: DateRange,
    pipeline: Pipeline | None = None,
    status: str | None = None,
    lost_reason: str | None = None,
    no_lost_reason: bool = False,
) -> QuerySet[Deal]:
    deals = list_deals(pipeline).filter(
        date_range.build_condition("stage_entered_at"),
        status__in=[status] if status else CLOSED_STATUSES,
    )
    if lost_reason or no_lost_reason:
        deals = deals.alias(reason_key=Lower("lost_reason"))
        return deals.filter(reason_key=Lower(Value(lost_reason or "")), status=DealStatus.LOST)
    return deals


def build_outcome_figures(groups: list[Row]) -> Row:
    groups_by_status = index_groups(groups, "status")
    return {status.value: build_figure(groups_by_status[status]) for status in CLOSED_STATUSES}


def read_reasons(lost_deals: QuerySet[Deal]) -> list[Row]:
    """Group the reasons without regard to case, each under its most frequent spelling."""
    groups = read_groups(lost_deals, "lost_reason", reason_key=Lower("lost_reason"))
    groups.sort(key=lambda group: (-group["count"], group["lost_reason"]))
    reasons = [
        {"reason": spellings[0]["lost_reason"], **build_figure(spellings)}
        for spellings in index_groups(groups, "reason_key").values()
    ]
    return sorted(reasons, key=lambda reason: -reason["count"])[:MAX_REASON_COUNT]


def read_outcomes(date_range: DateRange, pipeline: Pipeline | None = None) -> Row:
    deals = list_closed_deals(date_range, pipeline)
    groups = read_groups(deals, "status", period=date_range.build_period_key("stage_entered_at"))
    groups_by_period = index_groups(groups, "period")
    figures = build_outcome_figures(groups)
    won_count, lost_count = (figures[status]["count"] for status in CLOSED_STATUSES)
    return {
        **figures,
        "winRate": compute_rate(won_count, won_count + lost_count),
        "unit": date_range.unit,
        "periods": [
            {**period, **build_outcome_figures(groups_by_period[key])}
            for key, period in date_range.split_periods().items()
        ],
        "reasons": read_reasons(list_closed_deals(date_range, pipeline, DealStatus.LOST)),
    }
