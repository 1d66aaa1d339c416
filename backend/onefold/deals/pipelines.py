from typing import Any

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.core.actors import Actor
from onefold.core.errors import Conflict
from onefold.core.events import record_event
from onefold.deals.models import MAX_OPEN_STAGE_COUNT, Deal, DealStatus, Pipeline, Stage

StageValues = dict[str, Any]

STAGE_COLUMNS = ["name", "order", "probability"]


def get_default_stages() -> list[StageValues]:
    return [
        {"name": _("New"), "probability": 10},
        {"name": _("Qualified"), "probability": 30},
        {"name": _("Proposal"), "probability": 60},
        {"name": _("Negotiation"), "probability": 80},
    ]


def build_stages(pipeline: Pipeline, stage_values: list[StageValues]) -> list[Stage]:
    """Return the pipeline's new stages: the open ones as listed, then Won and Lost."""
    existing = {stage.id: stage for stage in pipeline.stages.all()}
    closed_stages = {
        DealStatus.WON: Stage(pipeline=pipeline, name=_("Won"), kind=DealStatus.WON),
        DealStatus.LOST: Stage(pipeline=pipeline, name=_("Lost"), kind=DealStatus.LOST),
    } | {
        DealStatus(stage.kind): stage
        for stage in existing.values()
        if stage.kind != DealStatus.OPEN
    }
    # A new stage named like a closed one is that stage, so a listed "Won" wins deals.
    kinds_by_name = {
        name.casefold(): kind
        for kind, stage in closed_stages.items()
        for name in (kind, stage.name)
    }
    open_stages = []
    for values in stage_values:
        stage = existing.get(values.get("id"))  # type: ignore[arg-type]
        kind = values.get("kind") or kinds_by_name.get(values.get("name", "").casefold())
        if stage is None and kind in closed_stages:
            stage = closed_stages[kind]
        stage = stage or Stage(pipeline=pipeline)
        if stage._state.adding and "id" in values:
            stage.id = values["id"]
        stage.name = values.get("name", stage.name)
        stage.probability = values.get("probability", stage.probability)
        if stage.kind == DealStatus.OPEN:
            open_stages.append(stage)
    closed_stages[DealStatus.WON].probability = 100
    closed_stages[DealStatus.LOST].probability = 0
    if not open_stages or not all(stage.name for stage in open_stages):
        raise ValidationError({"stages": _("Add at least one open stage, and name each one.")})
    if len(open_stages) > MAX_OPEN_STAGE_COUNT:
        message = _("A pipeline can have up to %d open stages.") % MAX_OPEN_STAGE_COUNT
        raise ValidationError({"stages": message})
    return [*open_stages, *closed_stages.values()]


def remove_stages(stages: QuerySet[Stage], fallback_stage: Stage) -> None:
    """Delete `stages`, and move their deleted deals to `fallback_stage`."""
    if deal := Deal.objects.filter(stage__in=stages).first():
        message = _("Move the deals out of “%s” before removing it.") % deal.stage.name
        raise ValidationError({"stages": message})
    Deal.including_deleted.filter(stage__in=stages).update(stage=fallback_stage)
    stages.delete()


def replace_stages(pipeline: Pipeline, stage_values: list[StageValues]) -> None:
    stages = build_stages(pipeline, stage_values)
    for order, stage in enumerate(stages):
        stage.order = order
    stage_ids = {stage.id for stage in stages}
    new_stages = [stage for stage in stages if stage._state.adding]
    kept_stages = [stage for stage in stages if not stage._state.adding]
    is_id_taken = Stage._base_manager.filter(id__in=[stage.id for stage in new_stages]).exists()
    if is_id_taken or len(stage_ids) < len(stages):
        raise ValidationError({"stages": _("Each stage needs its own id.")})
    Stage.objects.bulk_create(new_stages)
    Stage.objects.bulk_update(kept_stages, STAGE_COLUMNS)
    if removed_stages := pipeline.stages.exclude(id__in=stage_ids):
        remove_stages(removed_stages, stages[0])


@transaction.atomic
def create_pipeline(actor: Actor, values: dict[str, Any]) -> Pipeline:
    stage_values = values.pop("stages", None) or get_default_stages()
    pipeline = Pipeline.objects.create(**values)
    replace_stages(pipeline, stage_values)
    record_event(actor, "created", pipeline)
    return pipeline


@transaction.atomic
def update_pipeline(actor: Actor, pipeline: Pipeline, values: dict[str, Any]) -> None:
    if "stages" in values:
        replace_stages(pipeline, values.pop("stages"))
    pipeline.assign_values({**values, "updated_at": timezone.now()})
    pipeline.save()
    record_event(actor, "updated", pipeline)


@transaction.atomic
def delete_pipeline(actor: Actor, pipeline: Pipeline) -> None:
    # A locked pipeline may be about to be deleted too, so it does not count.
    pipelines = Pipeline.objects.select_for_update(skip_locked=True, no_key=True)
    other_pipeline = pipelines.exclude(id=pipeline.id).order_by("created_at").first()
    if other_pipeline is None:
        raise Conflict(_("Keep at least one pipeline."), "last_pipeline")
    if pipeline.deals.exists():
        raise Conflict(_("Move or delete this pipeline's deals first."), "pipeline_in_use")
    # Deleted deals stay restorable, so each needs a stage of its own kind.
    for stage in other_pipeline.stages.all():
        deleted_deals = Deal.including_deleted.filter(pipeline=pipeline, status=stage.kind)
        deleted_deals.update(pipeline=other_pipeline, stage=stage)
    record_event(actor, "deleted", pipeline)
    pipeline.delete()
