from rest_framework import serializers

from onefold.core.json_lists import JsonListField
from onefold.core.serializers import RECORD_FIELDS, ModelSerializer, RecordSerializer, Serializer
from onefold.custom_fields.models import (
    MAX_CHOICE_COUNT,
    MAX_FIELD_COUNT,
    MAX_LABEL_LENGTH,
    CustomField,
    RecordType,
)


class CustomChoiceSerializer(Serializer):
    key = serializers.CharField(required=False)
    label = serializers.CharField(max_length=MAX_LABEL_LENGTH)  # type: ignore[assignment]
    is_archived = serializers.BooleanField(required=False)


class CustomFieldSerializer(RecordSerializer, ModelSerializer[CustomField]):
    choices = JsonListField(CustomChoiceSerializer, required=False, max_length=MAX_CHOICE_COUNT)

    class Meta:
        model = CustomField
        fields = (*RECORD_FIELDS, "record_type", "key", "label", "value_type", "choices", "order")


class CustomFieldOrderSerializer(Serializer):
    record_type = serializers.ChoiceField(RecordType.choices)
    field_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_FIELD_COUNT)
