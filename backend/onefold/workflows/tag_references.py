"""The tags that workflows name. Unlike the other modules, workflows ignore case and accents."""

from collections.abc import Callable, Iterator
from copy import deepcopy

from django.db.models import Q
from django.utils import timezone

from onefold.core.realtime import publish_change
from onefold.core.serializers import Row
from onefold.workflows.models import RunStatus, Workflow, WorkflowRun

TAG_PARAMETERS = ("tag", "audienceTag")


def iterate_tag_params(steps: list[Row]) -> Iterator[tuple[Row, str]]:
    """Yield (params, name) for each parameter of `steps`, or of a trigger, that holds a tag."""
    for step in steps:
        params = step["params"]
        names = ("value",) if params.get("field") == "contact.tags" else TAG_PARAMETERS
        for name in names:
            # A value with a merge field names no particular tag.
            if isinstance(value := params.get(name), str) and value.strip() and "{{" not in value:
                yield params, name


def list_workflow_tags(workflow: Workflow) -> set[str]:
    params_and_names = iterate_tag_params([workflow.trigger, *workflow.steps])
    return {params[name].strip() for params, name in params_and_names}


def replace_in_steps(steps: list[Row], is_match: Callable[[str], bool], new_name: str) -> list[Row]:
    new_steps = deepcopy(steps)
    for params, name in iterate_tag_params(new_steps):
        if is_match(params[name].strip()):
            params[name] = new_name
    return new_steps


def replace_workflow_tag(is_match: Callable[[str], bool], new_name: str) -> None:
    """Replace the matching tags in every workflow, and in the runs that can still continue."""
    for workflow in Workflow.including_deleted.select_for_update(no_key=True):
        steps = [workflow.trigger, *workflow.steps]
        if (new_steps := replace_in_steps(steps, is_match, new_name)) != steps:
            workflow.trigger, *workflow.steps = new_steps
            workflow.updated_at = timezone.now()
            workflow.save(update_fields=["trigger", "steps", "updated_at"])
            publish_change(Workflow.resource_name, workflow.id)
    runs = WorkflowRun.objects.filter(Q(due_at__isnull=False) | Q(status=RunStatus.FAILED))
    for steps in runs.values_list("steps", flat=True).distinct():
        if (new_steps := replace_in_steps(steps, is_match, new_name)) != steps:
            runs.filter(steps=steps).update(steps=new_steps)
