from rest_framework import serializers

from onefold.accounts.fields import StaffUserField
from onefold.contacts.models import Contact
from onefold.core.serializers import (
    RECORD_FIELDS,
    ColumnSerializer,
    ModelSerializer,
    MoneySerializer,
    RecordSerializer,
    RelatedIdField,
    Serializer,
)
from onefold.custom_fields.fields import CustomValuesField
from onefold.custom_fields.models import RecordType
from onefold.deals.models import MAX_OPEN_STAGE_COUNT, Deal, Pipeline, Stage

# A request may also list the won and the lost stage.
MAX_STAGE_COUNT = MAX_OPEN_STAGE_COUNT + 2


class StageSerializer(ModelSerializer[Stage]):
    id = serializers.UUIDField(required=False)

    class Meta:
        model = Stage
        fields = ("id", "name", "order", "probability", "kind")
        read_only_fields = ("order",)


class PipelineSerializer(RecordSerializer, ModelSerializer[Pipeline]):
    stages = StageSerializer(many=True, required=False, max_length=MAX_STAGE_COUNT)  # type: ignore[call-arg]

    class Meta:
        model = Pipeline
        fields = (*RECORD_FIELDS, "name", "stages")


class DealSerializer(RecordSerializer, ColumnSerializer[Deal]):
    contact_id = RelatedIdField(
        source="contact", queryset=Contact.objects, allow_null=True, required=False
    )
    contact_name = serializers.CharField(
        source="contact.display_name", read_only=True, allow_null=True
    )
    pipeline_id = RelatedIdField(source="pipeline", queryset=Pipeline.objects, required=False)
    stage_id = RelatedIdField(source="stage", queryset=Stage.objects, required=False)
    owner_id = StaffUserField(source="owner", allow_null=True, required=False)
    custom_values = CustomValuesField(RecordType.DEAL)

    class Meta:
        model = Deal
        fields = (
            *RECORD_FIELDS,
            "title",
            "contact_id",
            "contact_name",
            "pipeline_id",
            "stage_id",
            "stage_entered_at",
            "value",
            "currency",
            "status",
            "lost_reason",
            "has_open_task",
            "close_date",
            "owner_id",
            "custom_values",
        )
        extra_kwargs = {"currency": {"required": False}}


class LostReasonsSerializer(Serializer):
    reasons = serializers.ListField(child=serializers.CharField())


class BoardStageSerializer(StageSerializer):
    count = serializers.IntegerField()
    totals = MoneySerializer(many=True)
    deals = DealSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)

    class Meta:
        model = Stage
        fields = (*StageSerializer.Meta.fields, "count", "totals", "deals", "next_cursor")


class BoardSerializer(Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    stages = BoardStageSerializer(many=True)
