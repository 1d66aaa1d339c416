from rest_framework import serializers

from onefold.contacts.serializers import ContactSerializer
from onefold.core.actors import Role
from onefold.core.pagination import DEFAULT_LIMIT, MAX_LIMIT
from onefold.core.serializers import Serializer
from onefold.duplicates.detection import MatchReason
from onefold.duplicates.preview import COUNTED_MODELS

MAX_SOURCE_FIELD_COUNT = 200


class MatchQuerySerializer(Serializer):
    first_name = serializers.CharField(max_length=100, allow_blank=True, default="")
    last_name = serializers.CharField(max_length=100, allow_blank=True, default="")
    company = serializers.CharField(max_length=200, allow_blank=True, default="")
    email = serializers.CharField(max_length=254, allow_blank=True, default="")
    phone = serializers.CharField(max_length=60, allow_blank=True, default="")


class ContactMatchSerializer(Serializer):
    reason = serializers.ChoiceField(MatchReason.choices)
    contact = ContactSerializer()


class ContactMatchListSerializer(Serializer):
    results = ContactMatchSerializer(many=True)


class PairQuerySerializer(Serializer):
    cursor = serializers.RegexField(r"^[0-9a-f]{65}$", required=False)
    limit = serializers.IntegerField(min_value=1, max_value=MAX_LIMIT, default=DEFAULT_LIMIT)


class DuplicatePairSerializer(Serializer):
    id = serializers.CharField()
    reason = serializers.ChoiceField(MatchReason.choices)
    contact = ContactSerializer(help_text="The older of the two.")
    other_contact = ContactSerializer()


class DuplicatePairPageSerializer(Serializer):
    results = DuplicatePairSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)


class MergeSourceSerializer(Serializer):
    source_id = serializers.UUIDField(help_text="The contact that ceases to exist.")


class MergeSerializer(MergeSourceSerializer):
    source_fields = serializers.ListField(
        child=serializers.CharField(max_length=200),
        max_length=MAX_SOURCE_FIELD_COUNT,
        required=False,
        help_text="Those of the preview's conflictingFields that take the source's value.",
    )


class MovedRecordsSerializer(Serializer):
    kind = serializers.ChoiceField(list(COUNTED_MODELS))
    count = serializers.IntegerField()


class MergeGuestSerializer(Serializer):
    email = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    keeps_access = serializers.BooleanField(
        help_text="True only if both contacts are this guest's login. Otherwise, access ends."
    )


class MergeOutcomeSerializer(Serializer):
    conflicting_fields = serializers.ListField(child=serializers.CharField())
    email_subscribed = serializers.BooleanField()
    sms_subscribed = serializers.BooleanField()
    moved_records = MovedRecordsSerializer(many=True)
    guests = MergeGuestSerializer(many=True)


class MergePreviewSerializer(MergeOutcomeSerializer):
    target_contact = ContactSerializer()
    source_contact = ContactSerializer()
