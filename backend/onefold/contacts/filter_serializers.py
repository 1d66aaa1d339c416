"""The parameters of GET /contacts as a JSON object, for saved filters and bulk actions."""

from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from onefold.accounts.fields import StaffUserField
from onefold.contacts.filters import MAX_DAY_COUNT, apply_filter_values
from onefold.contacts.models import MAX_TAG_COUNT, MAX_TAG_LENGTH, Contact, SavedFilter
from onefold.core.instants import InstantField
from onefold.core.json import to_json_value
from onefold.core.serializers import (
    RECORD_FIELDS,
    ModelSerializer,
    RecordSerializer,
    Row,
    Serializer,
)


class ContactFilterValuesSerializer(Serializer):
    """A contact must match every value. Each has the meaning that it has in GET /contacts."""

    search = serializers.CharField(max_length=200, required=False)
    tag = serializers.CharField(max_length=MAX_TAG_LENGTH, required=False)
    tags = serializers.ListField(
        child=serializers.CharField(max_length=MAX_TAG_LENGTH),
        min_length=1,
        max_length=MAX_TAG_COUNT,
        required=False,
    )
    ownerId = serializers.UUIDField(required=False)
    unowned = serializers.BooleanField(required=False)
    hot = serializers.BooleanField(required=False)
    scoreMin = serializers.IntegerField(min_value=0, max_value=100, required=False)
    scoreMax = serializers.IntegerField(min_value=0, max_value=100, required=False)
    custom = serializers.CharField(required=False)
    source = serializers.CharField(max_length=100, required=False)  # type: ignore[assignment]
    noSource = serializers.BooleanField(required=False)
    company = serializers.CharField(max_length=200, required=False)
    createdAfter = InstantField(required=False)
    createdBefore = InstantField(required=False)
    activeWithinDays = serializers.IntegerField(
        min_value=1, max_value=MAX_DAY_COUNT, required=False
    )
    inactiveForDays = serializers.IntegerField(min_value=1, max_value=MAX_DAY_COUNT, required=False)

    def to_internal_value(self, data: Any) -> Row:
        values = super().to_internal_value(data)
        # Ignoring a misspelled name would select more contacts than the caller meant.
        if unknown_names := sorted(data.keys() - self.fields.keys()):
            raise serializers.ValidationError({unknown_names[0]: _("There is no such filter.")})
        json_values: Row = to_json_value(values)
        apply_filter_values(Contact.objects.none(), json_values)
        return json_values

    def to_representation(self, instance: Row) -> Row:
        return instance


class SavedFilterSerializer(RecordSerializer, ModelSerializer[SavedFilter]):
    filters = ContactFilterValuesSerializer(source="filter_values")

    class Meta:
        model = SavedFilter
        fields = (*RECORD_FIELDS, "name", "filters")

    def validate_filters(self, values: Row) -> Row:
        if "ownerId" in values:
            StaffUserField().run_validation(values["ownerId"])
        return values


class ContactSourcesSerializer(Serializer):
    sources = serializers.ListField(child=serializers.CharField())
