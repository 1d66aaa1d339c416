from typing import Any

from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from onefold.core.instants import InstantField
from onefold.core.json import dump_json
from onefold.core.json_lists import JsonListField
from onefold.core.serializers import (
    RECORD_FIELDS,
    ModelSerializer,
    RecordSerializer,
    Row,
    Serializer,
)
from onefold.workflows.models import MAX_STEP_COUNT, RunStatus, StepStatus, Workflow, WorkflowRun
from onefold.workflows.steps import get_step_label

MAX_PARAMS_BYTES = 50_000
# PostgreSQL returns 1e20 as an integer, which the JSON renderer rejects past 64 bits.
STORABLE_NUMBER = serializers.FloatField(min_value=-(10**18), max_value=10**18)


def check_numbers(value: Any) -> None:
    if isinstance(value, float):
        STORABLE_NUMBER.run_validation(value)
    elif isinstance(value, dict | list):
        for child in value.values() if isinstance(value, dict) else value:
            check_numbers(child)


class ParamsField(serializers.DictField):
    def to_internal_value(self, data: Any) -> Any:
        params = super().to_internal_value(data)
        check_numbers(params)
        if len(dump_json(params)) > MAX_PARAMS_BYTES:
            raise serializers.ValidationError(_("Use at most %d bytes.") % MAX_PARAMS_BYTES)
        return params


class WorkflowTriggerSerializer(Serializer):
    type = serializers.CharField(max_length=60, allow_blank=True)
    params = ParamsField(default=dict)

    def validate(self, values: Row) -> Row:
        # In a PATCH, DRF omits the defaults of a nested object.
        return {"type": "", "params": {}, **values}


class WorkflowStepSerializer(WorkflowTriggerSerializer):
    branch = serializers.ChoiceField(
        ["", "yes", "no"],
        default="",
        help_text="Run this step only after that outcome of the preceding `branch` step.",
    )


class WorkflowProblemSerializer(Serializer):
    step_index = serializers.IntegerField(allow_null=True, help_text="Null for the trigger.")
    message = serializers.CharField()


class WorkflowSerializer(RecordSerializer, ModelSerializer[Workflow]):
    trigger = WorkflowTriggerSerializer(required=False)
    steps = JsonListField(WorkflowStepSerializer, max_length=MAX_STEP_COUNT, required=False)
    problems = WorkflowProblemSerializer(many=True, read_only=True)
    author_id = serializers.UUIDField(read_only=True, allow_null=True)
    webhook_url = serializers.CharField(read_only=True)
    last_run_at = InstantField(read_only=True, allow_null=True)
    week_run_count = serializers.IntegerField(read_only=True)
    failed_run_count = serializers.IntegerField(read_only=True)

    class Meta:
        model = Workflow
        fields = (
            *RECORD_FIELDS,
            "name",
            "enabled",
            "trigger",
            "steps",
            "problems",
            "author_id",
            "webhook_url",
            "last_run_at",
            "week_run_count",
            "failed_run_count",
        )


class WorkflowDefinitionSerializer(Serializer):
    trigger = WorkflowTriggerSerializer()
    steps = JsonListField(WorkflowStepSerializer, max_length=MAX_STEP_COUNT)


class WorkflowCheckSerializer(Serializer):
    problems = WorkflowProblemSerializer(many=True)


class WorkflowDryRunInputSerializer(WorkflowDefinitionSerializer):
    record_id = serializers.UUIDField(required=False, help_text="Of the trigger's first record.")
    values = ParamsField(default=dict, help_text="Sample form answers or a webhook body.")


class WorkflowDescriptionSerializer(Serializer):
    text = serializers.CharField(max_length=2000)


class WorkflowDraftSerializer(WorkflowDefinitionSerializer):
    name = serializers.CharField(max_length=120)


class WorkflowRunStepSerializer(WorkflowStepSerializer):
    status = serializers.ChoiceField([*StepStatus.values, "pending"])
    message = serializers.CharField()
    at = InstantField(allow_null=True, help_text="When the step reached its status.")


def list_run_steps(run: WorkflowRun) -> list[Row]:
    """Combine each step of the snapshot with its result."""
    status = StepStatus.SKIPPED if run.status in (RunStatus.OK, RunStatus.STOPPED) else "pending"
    remaining = {"status": status, "message": "", "at": None}
    results = [*run.results, *[remaining] * (len(run.steps) - len(run.results))]
    steps = [step | result for step, result in zip(run.steps, results, strict=True)]
    for step in steps:
        if step["status"] == StepStatus.WAITING and run.status == RunStatus.STOPPED:
            step["status"] = StepStatus.STOPPED
    return steps


class WorkflowDryRunSerializer(Serializer):
    status = serializers.ChoiceField(RunStatus.values)
    steps = serializers.SerializerMethodField()

    @extend_schema_field(WorkflowRunStepSerializer(many=True))
    def get_steps(self, run: WorkflowRun) -> list[Row]:
        return list_run_steps(run)


class WorkflowRunSerializer(WorkflowDryRunSerializer, ModelSerializer[WorkflowRun]):
    workflow_id = serializers.UUIDField()
    workflow_name = serializers.CharField(source="workflow.name")
    contact_id = serializers.UUIDField(allow_null=True)
    contact_name = serializers.CharField(source="contact.display_name", allow_null=True)
    started_at = InstantField(source="created_at")
    log = serializers.SerializerMethodField()

    class Meta:
        model = WorkflowRun
        fields = (
            "id",
            "workflow_id",
            "workflow_name",
            "contact_id",
            "contact_name",
            "started_at",
            "due_at",
            "status",
            "stop_reason",
            "steps",
            "log",
        )

    def get_log(self, run: WorkflowRun) -> str:
        lines = [
            f"{step['at']} {get_step_label(step['type'])}: {step['status']} {step['message']}"
            for step in list_run_steps(run)[: len(run.results)]
        ]
        return "\n".join(line.strip() for line in [*lines, run.stop_reason] if line)


class WorkflowHookReceiptSerializer(Serializer):
    run_id = serializers.UUIDField()
