"""How far the deals that were created in a range have come."""

from itertools import pairwise

from django.db.models import Case, IntegerField, QuerySet, When
from django.db.models.functions import Coalesce

from onefold.core.serializers import Row
from onefold.deals.models import Deal, DealStatus, Pipeline, Stage
from onefold.reports.date_ranges import DateRange
from onefold.reports.figures import build_figure, compute_rate, count_deals, read_groups

# The order of the last stage that a deal has reached. Won follows every open stage.
REACHED_ORDER = Case(
    When(status=DealStatus.LOST, then=Coalesce("closed_from_stage__order", 0)),
    default="stage__order",
    output_field=IntegerField(),
)


def choose_pipeline(pipeline: Pipeline | None) -> Pipeline:
    return pipeline or Pipeline.objects.earliest("created_at")


def list_funnel_deals(
    date_range: DateRange,
    pipeline: Pipeline | None = None,
    stage: Stage | None = None,
    status: str | None = None,
) -> QuerySet[Deal]:
    """List the deals that reached `stage` or, with `status`, those that came no further."""
    pipeline_id = stage.pipeline_id if stage else choose_pipeline(pipeline).id
    deals = Deal.objects.filter(date_range.build_condition("created_at"), pipeline=pipeline_id)
    if status:
        deals = deals.filter(status=status)
    if stage:
        lookup = "reached_order" if status else "reached_order__gte"
        deals = deals.alias(reached_order=REACHED_ORDER).filter(**{lookup: stage.order})
    return deals


def build_step(stage: Row, groups: list[Row]) -> Row:
    stopped_groups = [group for group in groups if group["order"] == stage["order"]]
    return {
        "stageId": stage["id"],
        "name": stage["name"],
        "kind": stage["kind"],
        **build_figure([group for group in groups if group["order"] >= stage["order"]]),
        "openCount": count_deals(each for each in stopped_groups if each["status"] == "open"),
        "lostCount": count_deals(each for each in stopped_groups if each["status"] == "lost"),
        "conversionRate": None,
    }


def read_funnel(date_range: DateRange, pipeline: Pipeline | None = None) -> Row:
    pipeline = choose_pipeline(pipeline)
    groups = read_groups(list_funnel_deals(date_range, pipeline), "status", order=REACHED_ORDER)
    stages = pipeline.stages.exclude(kind=DealStatus.LOST).values("id", "name", "kind", "order")
    steps = [build_step(dict(stage), groups) for stage in stages]
    for step, next_step in pairwise(steps):
        step["conversionRate"] = compute_rate(next_step["count"], step["count"])
    return {"pipelineId": pipeline.id, "steps": steps}
