"""Booking pages, and what visitors send to them."""

from datetime import date
from itertools import pairwise
from typing import Any

from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from onefold.accounts.fields import StaffUserField
from onefold.contacts.fields import EmailField, PhoneField
from onefold.core.instants import InstantField
from onefold.core.json_lists import JsonListField
from onefold.core.regions import validate_time_zone
from onefold.core.serializers import (
    RECORD_FIELDS,
    ColumnSerializer,
    ConvertedField,
    RecordSerializer,
    Row,
    Serializer,
    TextField,
)
from onefold.scheduling.models import MAX_HORIZON_DAYS, WEEKDAYS, BookingPage, get_booking_page_url

MINUTES_PER_DAY = 24 * 60
MAX_RANGE_COUNT = 12
MAX_QUESTION_COUNT = 10
MAX_ANSWER_LENGTH = 2000


class ClockTimeField(serializers.RegexField):
    default_error_messages = {"invalid": gettext_lazy("Use a time from 00:00 to 24:00.")}

    def __init__(self) -> None:
        super().__init__(r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$")


class HoursRangeSerializer(Serializer):
    start = ClockTimeField()
    end = ClockTimeField()

    def validate(self, values: Row) -> Row:
        if values["end"] <= values["start"]:
            raise serializers.ValidationError(_("Pick an end that is after the start."))
        return values


class WeeklyHoursField(serializers.DictField):
    """Maps `mon` to `sun` to their ranges. A day that is left out has no hours."""

    child = JsonListField(HoursRangeSerializer, max_length=MAX_RANGE_COUNT)

    def to_internal_value(self, data: Any) -> Row:
        weekly_hours = super().to_internal_value(data)
        if not weekly_hours.keys() <= set(WEEKDAYS):
            raise serializers.ValidationError(_("Name the days as: %s.") % ", ".join(WEEKDAYS))
        for weekday, ranges in weekly_hours.items():
            ranges.sort(key=lambda hours: hours["start"])
            if any(later["start"] < earlier["end"] for earlier, later in pairwise(ranges)):
                raise serializers.ValidationError({weekday: _("These hours overlap.")})
        return weekly_hours


class BookingQuestionSerializer(Serializer):
    key = serializers.SlugField(max_length=40)
    label = serializers.CharField(max_length=200)  # type: ignore[assignment]
    required = serializers.BooleanField(default=False)  # type: ignore[assignment]


@extend_schema_field(serializers.URLField())
class BookingPageUrlField(ConvertedField):
    def to_representation(self, value: Any) -> str:
        return get_booking_page_url(value)


class BookingPageSerializer(RecordSerializer, ColumnSerializer[BookingPage]):
    title = serializers.CharField(max_length=200, required=False)
    owner_id = StaffUserField(source="owner", required=False, allow_null=True)
    duration_min = serializers.IntegerField(min_value=5, max_value=720, required=False)
    buffer_min = serializers.IntegerField(min_value=0, max_value=720, required=False)
    minimum_notice_min = serializers.IntegerField(
        min_value=0, max_value=90 * MINUTES_PER_DAY, required=False
    )
    horizon_days = serializers.IntegerField(min_value=1, max_value=MAX_HORIZON_DAYS, required=False)
    weekly_hours = WeeklyHoursField(required=False)
    days_off = serializers.ListField(child=serializers.DateField(), max_length=1000, required=False)
    questions = JsonListField(
        BookingQuestionSerializer, max_length=MAX_QUESTION_COUNT, required=False
    )
    public_url = BookingPageUrlField(source="id")

    class Meta:
        model = BookingPage
        fields = (
            *RECORD_FIELDS,
            "title",
            "description",
            "location",
            "owner_id",
            "enabled",
            "duration_min",
            "buffer_min",
            "minimum_notice_min",
            "horizon_days",
            "weekly_hours",
            "days_off",
            "timezone",
            "questions",
            "public_url",
        )

    def validate_daysOff(self, days: list[date]) -> list[date]:  # noqa: N802
        return sorted(set(days))

    def validate_questions(self, questions: list[Row]) -> list[Row]:
        if len({question["key"] for question in questions}) < len(questions):
            raise serializers.ValidationError(_("Give each question its own key."))
        return questions


class SlotQuerySerializer(Serializer):
    def get_fields(self) -> Row:
        # `from` is a Python keyword, so it cannot be a class attribute.
        return {"from": InstantField(required=False), "to": InstantField(required=False)}


class SlotSerializer(Serializer):
    start_at = serializers.DateTimeField()
    end_at = serializers.DateTimeField()


class SlotListSerializer(Serializer):
    results = SlotSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)


class BookingInputSerializer(Serializer):
    """The context needs `page` and `actor`. `answers` maps a question's key to its answer."""

    start_at = InstantField()
    name = serializers.CharField(max_length=200)
    email = EmailField(max_length=254)
    phone = PhoneField(max_length=60, allow_blank=True, default="")
    time_zone = serializers.CharField(required=False, validators=[validate_time_zone])
    answers = serializers.DictField(
        child=TextField(max_length=MAX_ANSWER_LENGTH, allow_blank=True), default=dict
    )
    website = serializers.CharField(
        allow_blank=True, default="", help_text="A honeypot. Leave it empty."
    )

    def validate(self, values: Row) -> Row:
        if values["website"]:
            raise serializers.ValidationError(_("This request could not be accepted."))
        answers, questions = values["answers"], self.context["page"].questions
        missing_keys = [
            each["key"] for each in questions if each["required"] and not answers.get(each["key"])
        ]
        if missing_keys:
            errors = dict.fromkeys(missing_keys, _("Please answer this question."))
            raise serializers.ValidationError({"answers": errors})
        answered = [each for each in questions if answers.get(each["key"])]
        values["answers"] = [
            {"question": each["label"], "answer": answers[each["key"]]} for each in answered
        ]
        if values["phone"]:
            # An existing contact keeps its own number, so the host reads this one here.
            values["answers"].append({"question": _("Phone"), "answer": values["phone"]})
        return values


class BookingConfirmationSerializer(SlotSerializer):
    id = serializers.UUIDField(help_text="The meeting's id.")
    manage_url = serializers.URLField()
