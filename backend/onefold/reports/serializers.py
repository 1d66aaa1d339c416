"""The shapes of the responses. docs/reports.md defines each figure."""

from rest_framework import serializers

from onefold.core.serializers import AnyField, MoneySerializer, Serializer
from onefold.deals.models import DealStatus
from onefold.reports.activity import ActivityKind
from onefold.reports.date_ranges import PeriodUnit


class PeriodSerializer(Serializer):
    def get_fields(self) -> dict[str, AnyField]:
        days = {name: serializers.DateField() for name in ("from", "to")}
        return {**days, **super().get_fields()}


class DealFigureSerializer(Serializer):
    count = serializers.IntegerField()
    totals = MoneySerializer(many=True)


class FunnelStepSerializer(DealFigureSerializer):
    stage_id = serializers.UUIDField()
    name = serializers.CharField()
    kind = serializers.ChoiceField(DealStatus.choices)
    open_count = serializers.IntegerField()
    lost_count = serializers.IntegerField()
    conversion_rate = serializers.FloatField(allow_null=True)


class FunnelReportSerializer(Serializer):
    pipeline_id = serializers.UUIDField()
    steps = FunnelStepSerializer(many=True)


class WeightedFigureSerializer(DealFigureSerializer):
    weighted = MoneySerializer(many=True)


class ForecastPeriodSerializer(PeriodSerializer, WeightedFigureSerializer):
    pass


class ForecastStageSerializer(WeightedFigureSerializer):
    stage_id = serializers.UUIDField()
    name = serializers.CharField()
    pipeline_name = serializers.CharField()
    probability = serializers.IntegerField()


class ForecastReportSerializer(Serializer):
    total = WeightedFigureSerializer()
    unit = serializers.ChoiceField(PeriodUnit.choices)
    periods = ForecastPeriodSerializer(many=True)
    stages = ForecastStageSerializer(many=True)
    earlier = DealFigureSerializer()
    undated = DealFigureSerializer()


class OutcomePeriodSerializer(PeriodSerializer):
    won = DealFigureSerializer()
    lost = DealFigureSerializer()


class LostReasonFigureSerializer(DealFigureSerializer):
    reason = serializers.CharField(allow_blank=True)


class OutcomeReportSerializer(Serializer):
    won = DealFigureSerializer()
    lost = DealFigureSerializer()
    win_rate = serializers.FloatField(allow_null=True)
    unit = serializers.ChoiceField(PeriodUnit.choices)
    periods = OutcomePeriodSerializer(many=True)
    reasons = LostReasonFigureSerializer(many=True)


class LeadSourceSerializer(Serializer):
    source = serializers.CharField(allow_blank=True)  # type: ignore[assignment]
    count = serializers.IntegerField()


class LeadReportSerializer(Serializer):
    count = serializers.IntegerField()
    sources = LeadSourceSerializer(many=True)
    created_after = serializers.DateTimeField()
    created_before = serializers.DateTimeField()


class ActivityCountsSerializer(Serializer):
    def get_fields(self) -> dict[str, AnyField]:
        return {kind: serializers.IntegerField() for kind in ActivityKind.values}


class MemberActivitySerializer(Serializer):
    user_id = serializers.UUIDField()
    display_name = serializers.CharField()
    counts = ActivityCountsSerializer()


class ActivityReportSerializer(Serializer):
    totals = ActivityCountsSerializer()
    members = MemberActivitySerializer(many=True)


class ActivityRecordSerializer(Serializer):
    id = serializers.UUIDField()
    text = serializers.CharField(allow_blank=True)
    contact_name = serializers.CharField(allow_blank=True, allow_null=True)
    occurred_at = serializers.DateTimeField()
    resource = serializers.CharField()
    record_id = serializers.UUIDField()


class ActivityRecordPageSerializer(Serializer):
    results = ActivityRecordSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)
