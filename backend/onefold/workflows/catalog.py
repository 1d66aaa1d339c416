"""What the editor offers besides the actions: triggers, built-in steps, fields and recipes."""

from typing import Any, get_args

from rest_framework import serializers

from onefold.core.serializers import Row, Serializer
from onefold.custom_fields.models import RecordType, list_fields
from onefold.workflows import conditions, custom_conditions
from onefold.workflows.action_params import RECORD_MERGE_FIELDS
from onefold.workflows.options import OptionKind
from onefold.workflows.recipes import list_recipes
from onefold.workflows.serializers import WorkflowDraftSerializer
from onefold.workflows.steps import BUILT_IN_STEPS
from onefold.workflows.triggers import TRIGGERS


class LabeledSerializer(Serializer):
    label = serializers.CharField()  # type: ignore[assignment]


class WorkflowChoiceSerializer(LabeledSerializer):
    value = serializers.CharField()


class WorkflowOptionSerializer(LabeledSerializer):
    name = serializers.CharField()
    kind = serializers.ChoiceField(get_args(OptionKind))
    required = serializers.BooleanField()  # type: ignore[assignment]
    default_value = serializers.CharField(source="default", allow_null=True)
    choices = WorkflowChoiceSerializer(many=True)


class WorkflowStepTypeSerializer(LabeledSerializer):
    type = serializers.CharField()
    icon = serializers.CharField()
    options = WorkflowOptionSerializer(many=True)


class WorkflowTriggerTypeSerializer(WorkflowStepTypeSerializer):
    records = serializers.ListField(child=serializers.CharField())


class WorkflowMergeFieldSerializer(LabeledSerializer):
    name = serializers.CharField()
    record = serializers.CharField()


class WorkflowConditionFieldSerializer(WorkflowMergeFieldSerializer):
    operators = serializers.ListField(child=serializers.CharField())
    choices = WorkflowChoiceSerializer(many=True)
    is_date = serializers.BooleanField()


class WorkflowRecipeSerializer(WorkflowDraftSerializer):
    key = serializers.CharField()
    description = serializers.CharField()


class WorkflowCatalogSerializer(Serializer):
    triggers = WorkflowTriggerTypeSerializer(many=True)
    steps = WorkflowStepTypeSerializer(many=True)
    condition_fields = WorkflowConditionFieldSerializer(many=True)
    merge_fields = WorkflowMergeFieldSerializer(many=True)
    recipes = WorkflowRecipeSerializer(many=True)


# Requests share it, since building its nested fields is slow.
CATALOG_SERIALIZER = WorkflowCatalogSerializer()


def list_merge_fields() -> list[Row]:
    """List the merge fields beyond the contact's own."""
    fields: dict[str, tuple[str, Any]] = {
        custom_conditions.get_field_name(field): ("deal", custom_conditions.get_field_label(field))
        for field in list_fields(RecordType.DEAL)
    }
    return [
        {"name": name, "record": record, "label": label}
        for name, (record, label) in {**RECORD_MERGE_FIELDS, **fields}.items()
    ]


def build_catalog() -> Row:
    catalog = {
        "triggers": TRIGGERS.values(),
        "steps": BUILT_IN_STEPS.values(),
        "condition_fields": conditions.list_condition_fields(),
        "merge_fields": list_merge_fields(),
        "recipes": list_recipes(),
    }
    return CATALOG_SERIALIZER.to_representation(catalog)
