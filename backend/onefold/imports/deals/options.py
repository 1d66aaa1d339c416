"""A deal import's pipeline, and where each stage and owner that its file names goes."""

from collections.abc import Collection, Sequence
from uuid import UUID

from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.accounts.fields import StaffUserField
from onefold.accounts.models import User
from onefold.core.serializers import Row
from onefold.core.text import fold_text
from onefold.deals.models import Pipeline, Stage
from onefold.imports.deals.fields import DealField
from onefold.imports.deals.stages import guess_stage
from onefold.imports.importer import DistinctCells
from onefold.imports.models import DealImport

MAX_LISTED_VALUE_COUNT = 200
MAX_LISTED_VALUE_LENGTH = 200


def list_staff() -> list[User]:
    return list(StaffUserField().get_queryset())


def guess_owner(text: str, users: Sequence[User]) -> User | None:
    """Match an email, a whole name, or a first name that only one member has."""
    name = fold_text(text)
    words = name.replace("(", " ").replace(")", " ").replace("<", " ").replace(">", " ").split()
    for matches in (
        [user for user in users if user.email in words],
        [user for user in users if fold_text(user.display_name) == name],
        [user for user in users if fold_text(user.display_name).partition(" ")[0] == name],
    ):
        if len(matches) == 1:
            return matches[0]
    return None


def guess_pipeline(stage_names: Collection[str]) -> Pipeline:
    """Return the oldest of the pipelines that have the most of `stage_names`."""

    def count_matches(pipeline: Pipeline) -> int:
        stages = list(pipeline.stages.all())
        return sum(guess_stage(name, stages) is not None for name in stage_names)

    pipelines = Pipeline.objects.prefetch_related("stages").order_by("created_at")
    return max(pipelines, key=count_matches)


def list_values(cells: DistinctCells, field: str) -> list[str]:
    values = dict.fromkeys(text[:MAX_LISTED_VALUE_LENGTH] for text in cells.get(field, ()))
    return list(values)[:MAX_LISTED_VALUE_COUNT]


def build_assignments(
    values: list[str], guesses: Row, previous: list[Row], valid_ids: Collection[UUID]
) -> list[Row]:
    """Keep each earlier choice that is still valid, and use `guesses` for the other values."""
    kept_ids = {each["value"]: each["id"] for each in previous if each["id"] in map(str, valid_ids)}
    return [
        {"value": value, "id": kept_ids.get(value) or (guesses[value] and str(guesses[value].id))}
        for value in values
    ]


def assign_ids(assignments: list[Row], name: str, values: Row, valid_ids: Collection[UUID]) -> None:
    """Apply the ids that a request sent under `name`, such as stage_ids."""
    ids_by_value = values.get(f"{name}_ids", {})
    assignments_by_value = {each["value"]: each for each in assignments}
    for value, target_id in ids_by_value.items():
        if value not in assignments_by_value:
            raise ValidationError({f"{name}Ids": _("The file has no “%s”.") % value[:100]})
        if target_id and target_id not in valid_ids:
            raise ValidationError({f"{name}Ids": {value: _("Choose one from the list.")}})
        assignments_by_value[value]["id"] = target_id and str(target_id)


def apply_options(job: DealImport, values: Row, cells: DistinctCells | None) -> None:
    stage_names, owner_names = (
        [each["value"] for each in previous] if cells is None else list_values(cells, field)
        for field, previous in ((DealField.STAGE, job.stages), (DealField.OWNER, job.owners))
    )
    previous_pipeline_id = job.pipeline_id
    job.pipeline = values.get("pipeline") or job.pipeline or guess_pipeline(stage_names)
    stages, users = list(Stage.objects.filter(pipeline=job.pipeline)), list_staff()
    stage_ids, user_ids = [stage.id for stage in stages], [user.id for user in users]
    if cells is not None or job.pipeline_id != previous_pipeline_id:
        stage_guesses = {name: guess_stage(name, stages) for name in stage_names}
        job.stages = build_assignments(stage_names, stage_guesses, job.stages, stage_ids)
    if cells is not None:
        owner_guesses = {name: guess_owner(name, users) for name in owner_names}
        job.owners = build_assignments(owner_names, owner_guesses, job.owners, user_ids)
    assign_ids(job.stages, "stage", values, stage_ids)
    assign_ids(job.owners, "owner", values, user_ids)
