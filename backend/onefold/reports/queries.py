"""The query parameters of the reports and of their record lists."""

from dateutil.relativedelta import relativedelta
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework import serializers

from onefold.core.pagination import DEFAULT_LIMIT, MAX_LIMIT
from onefold.core.serializers import AnyField, RelatedIdField, Row, Serializer
from onefold.deals.models import MAX_LOST_REASON_LENGTH, DealStatus, Pipeline, Stage
from onefold.finance.fields import BoundedDateField
from onefold.reports.activity import ActivityKind
from onefold.reports.date_ranges import DateRange
from onefold.reports.forecast import Closing
from onefold.reports.outcomes import CLOSED_STATUSES

MAX_YEAR_COUNT = 10


class RangeQuerySerializer(Serializer):
    """Turns `from` and `to`, which default to the current month, into `date_range`."""

    def get_fields(self) -> dict[str, AnyField]:
        days = {name: BoundedDateField(required=False) for name in ("from", "to")}
        return {**days, **super().get_fields()}

    def validate(self, values: Row) -> Row:
        today = timezone.localdate()
        first_day = values.pop("from", today.replace(day=1))
        last_day = values.pop("to", today + relativedelta(day=31))
        if last_day < first_day:
            raise serializers.ValidationError({"to": _("Pick a day on or after the first day.")})
        if last_day >= first_day + relativedelta(years=MAX_YEAR_COUNT):
            message = _("A report covers at most %d years.") % MAX_YEAR_COUNT
            raise serializers.ValidationError({"to": message})
        return {**values, "date_range": DateRange(first_day, last_day)}


class PipelineQuerySerializer(RangeQuerySerializer):
    pipeline_id = RelatedIdField(source="pipeline", queryset=Pipeline.objects, required=False)


class FunnelDealsQuerySerializer(PipelineQuerySerializer):
    stage_id = RelatedIdField(source="stage", queryset=Stage.objects, required=False)
    status = serializers.ChoiceField(DealStatus.choices, required=False)


class ForecastDealsQuerySerializer(PipelineQuerySerializer):
    stage_id = RelatedIdField(source="stage", queryset=Stage.objects, required=False)
    closing = serializers.ChoiceField(Closing.choices, required=False)


class OutcomeDealsQuerySerializer(PipelineQuerySerializer):
    status = serializers.ChoiceField([each.value for each in CLOSED_STATUSES], required=False)
    lost_reason = serializers.CharField(max_length=MAX_LOST_REASON_LENGTH, required=False)
    no_lost_reason = serializers.BooleanField(required=False)


class ActivityRecordsQuerySerializer(RangeQuerySerializer):
    kind = serializers.ChoiceField(ActivityKind.choices)
    user_id = serializers.UUIDField(required=False)
    limit = serializers.IntegerField(min_value=1, max_value=MAX_LIMIT, default=DEFAULT_LIMIT)
    cursor = serializers.CharField(required=False)
