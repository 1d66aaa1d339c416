"""Finds what keeps a workflow from being enabled."""

from collections.abc import Iterator

from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.actions.base import Action
from onefold.actions.catalog import ACTIONS
from onefold.contacts.merge_fields import MERGE_FIELD, validate_merge_fields
from onefold.core.actors import Actor
from onefold.core.serializers import Row
from onefold.custom_fields.models import RecordType, load_fields_by_key
from onefold.workflows import action_params, conditions, custom_conditions
from onefold.workflows.action_params import describe_error
from onefold.workflows.models import RECORD_MODELS
from onefold.workflows.options import parse_options
from onefold.workflows.steps import BUILT_IN_STEPS, get_parameter_labels
from onefold.workflows.triggers import TRIGGERS


def require_record(kind: str, record_kinds: set[str]) -> None:
    if kind not in record_kinds:
        raise ValidationError(str(action_params.MISSING_RECORD_MESSAGES[kind]))


def check_template(template: str, record_kinds: set[str]) -> None:
    fields = action_params.RECORD_MERGE_FIELDS
    names = [name for name in fields if fields[name][0] in record_kinds]
    if RecordType.DEAL in record_kinds:
        names += map(custom_conditions.get_field_name, load_fields_by_key(RecordType.DEAL).values())
    used_names = [match["name"] for match in MERGE_FIELD.finditer(template)]
    validate_merge_fields(template, [*names, *(n for n in used_names if n.startswith("data."))])


def check_action(actor: Actor, action: Action, params: Row, record_kinds: set[str]) -> None:
    if not action.is_allowed(actor):
        raise ValidationError(_("Your role does not allow this."))
    deferred_names = []
    for parameter in action.parameters:
        name, kind = parameter.name, parameter.kind
        value = action_params.get_param(params, name)
        if value is None and kind in RECORD_MODELS:
            if parameter.required:
                require_record(kind, record_kinds)
        elif action_params.is_template(kind, value):
            check_template(value, record_kinds)
        elif not (
            action_params.resolve_relative_date(kind, value)
            or (value is None and action_params.OWNER_PARAMETERS.get(action.name) == name)
        ):
            continue
        deferred_names.append(name)
    action.validate_params(actor, params, deferred_names)


def check_step(actor: Actor, step: Row, record_kinds: set[str]) -> None:
    step_type, params = step["type"], step["params"]
    if step_type in ACTIONS:
        check_action(actor, ACTIONS[step_type], params, record_kinds)
    elif step_type in ("condition", "branch"):
        if kind := conditions.check_condition(params):
            require_record(kind, record_kinds)
    elif step_type in BUILT_IN_STEPS:
        parse_options(BUILT_IN_STEPS[step_type].options, params)
        if step_type == "assign_round_robin":
            require_record("contact", record_kinds)
    else:
        raise ValidationError(_("Choose what this step does."))


def check_position(step: Row, previous_step: Row | None) -> None:
    is_in_branch = previous_step and (previous_step["type"] == "branch" or previous_step["branch"])
    if step["branch"] and not is_in_branch:
        raise ValidationError(_("A step in a branch must follow an If / else step."))
    if step["branch"] and step["type"] == "branch":
        raise ValidationError(_("An If / else step cannot be inside another one."))


def find_trigger_problem(trigger: Row) -> str:
    definition = TRIGGERS.get(trigger["type"])
    if definition is None:
        return _("Choose what starts this workflow.")
    try:
        parse_options(definition.options, trigger["params"])
    except ValidationError as error:
        return describe_error(error, {option.name: option.label for option in definition.options})
    return ""


def list_trigger_records(trigger: Row) -> set[str]:
    if trigger["type"] == "schedule" and not trigger["params"].get("tag"):
        return set()
    definition = TRIGGERS.get(trigger["type"])
    return set(definition.records if definition else RECORD_MODELS)


def iterate_problems(actor: Actor, trigger: Row, steps: list[Row]) -> Iterator[Row]:
    """Yield {step_index, message} for each faulty step. The trigger's step_index is None."""
    if message := find_trigger_problem(trigger) or ("" if steps else _("Add a step.")):
        yield {"step_index": None, "message": message}
    record_kinds = list_trigger_records(trigger)
    for index, step in enumerate(steps):
        try:
            check_position(step, steps[index - 1] if index else None)
            check_step(actor, step, record_kinds)
        except ValidationError as error:
            message = describe_error(error, get_parameter_labels(step["type"]))
            yield {"step_index": index, "message": message}
        record_kinds |= {step["type"].removeprefix("create_")} & RECORD_MODELS.keys()
