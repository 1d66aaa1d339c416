"""Open deals by their close date, weighted by their stage's probability."""

from django.db import models
from django.db.models import Q, QuerySet

from onefold.core.serializers import Row
from onefold.deals.models import Deal, DealStatus, Pipeline, Stage
from onefold.reports.date_ranges import DateRange
from onefold.reports.figures import build_figure, index_groups, list_deals, read_groups, sum_amounts


class Closing(models.TextChoices):
    """Where a deal's close date lies, relative to the range."""

    WITHIN = "within"
    EARLIER = "earlier"
    UNDATED = "undated"


def list_forecast_deals(
    date_range: DateRange,
    pipeline: Pipeline | None = None,
    stage: Stage | None = None,
    closing: Closing = Closing.WITHIN,
) -> QuerySet[Deal]:
    conditions = {
        Closing.WITHIN: Q(close_date__range=(date_range.first_day, date_range.last_day)),
        Closing.EARLIER: Q(close_date__lt=date_range.first_day),
        Closing.UNDATED: Q(close_date=None),
    }
    deals = list_deals(pipeline).filter(conditions[closing], status=DealStatus.OPEN)
    return deals.filter(stage=stage) if stage else deals


def build_weighted_figure(groups: list[Row]) -> Row:
    return {**build_figure(groups), "weighted": sum_amounts(groups, "weighted_amount")}


def read_forecast(date_range: DateRange, pipeline: Pipeline | None = None) -> Row:
    groups = read_groups(
        list_forecast_deals(date_range, pipeline),
        "stage_id",
        period=date_range.build_period_key("close_date"),
    )
    groups_by_stage = index_groups(groups, "stage_id")
    stages = Stage.objects.filter(id__in=groups_by_stage).order_by("pipeline__created_at", "order")
    stage_rows = []
    for stage in stages.values("id", "name", "probability", "pipeline__name"):
        stage_groups = groups_by_stage[stage["id"]]
        for group in stage_groups:
            group["weighted_amount"] = group["amount"] * stage["probability"] / 100
        stage_rows.append(
            {
                "stageId": stage["id"],
                "name": stage["name"],
                "pipelineName": stage["pipeline__name"],
                "probability": stage["probability"],
                **build_weighted_figure(stage_groups),
            }
        )
    groups_by_period = index_groups(groups, "period")
    excluded_figures = {
        closing.value: build_figure(
            read_groups(list_forecast_deals(date_range, pipeline, closing=closing))
        )
        for closing in (Closing.EARLIER, Closing.UNDATED)
    }
    return {
        "total": build_weighted_figure(groups),
        "unit": date_range.unit,
        "periods": [
            {**period, **build_weighted_figure(groups_by_period[key])}
            for key, period in date_range.split_periods().items()
        ],
        "stages": stage_rows,
        **excluded_figures,
    }
