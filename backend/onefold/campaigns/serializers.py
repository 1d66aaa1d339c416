from datetime import tzinfo

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from onefold.campaigns.models import REASON_LABELS, Campaign, CampaignChannel, CampaignRecipient
from onefold.campaigns.stats import STAT_NAMES
from onefold.contacts.fields import EmailField, PhoneField
from onefold.contacts.merge_fields import validate_merge_fields
from onefold.contacts.models import MAX_TAG_LENGTH
from onefold.core.instants import InstantField
from onefold.core.rich_text import MAX_RICH_TEXT_LENGTH
from onefold.core.serializers import (
    RECORD_FIELDS,
    AnyField,
    ColumnSerializer,
    ConvertedField,
    RecordSerializer,
    Serializer,
)


class CampaignStatsSerializer(Serializer):
    def get_fields(self) -> dict[str, AnyField]:
        return {name: serializers.IntegerField() for name in STAT_NAMES}


@extend_schema_field(CampaignStatsSerializer)
class StatsField(ConvertedField):
    def to_representation(self, value: dict[str, int]) -> dict[str, int]:
        return {name: value.get(name, 0) for name in STAT_NAMES}


@extend_schema_field(serializers.CharField)
class ReasonMessageField(ConvertedField):
    def to_representation(self, value: str) -> str:
        return str(REASON_LABELS.get(value, ""))


class OrganizationTimeField(InstantField):
    """Reads a time without an offset in the organization's time zone, not the caller's."""

    def default_timezone(self) -> tzinfo:
        zone: tzinfo = self.context["actor"].organization.tzinfo
        return zone


class CampaignSerializer(RecordSerializer, ColumnSerializer[Campaign]):
    scheduled_at = OrganizationTimeField(required=False, allow_null=True)
    status_message = ReasonMessageField(source="status_reason")
    stats = StatsField()

    class Meta:
        model = Campaign
        read_only_fields = ("status", "status_reason", "started_at", "finished_at")
        fields = (
            *RECORD_FIELDS,
            *read_only_fields,
            "name",
            "channel",
            "audience_tag",
            "subject",
            "body",
            "scheduled_at",
            "status_message",
            "stats",
        )
        extra_kwargs = {
            "subject": {"validators": [validate_merge_fields]},
            "body": {"max_length": MAX_RICH_TEXT_LENGTH},
        }


class CampaignRecipientSerializer(ColumnSerializer[CampaignRecipient]):
    contact_id = serializers.UUIDField()
    contact_name = serializers.CharField(source="contact.display_name")
    reason_message = ReasonMessageField(source="reason")
    provider_detail = serializers.CharField(source="message.failure_detail", allow_null=True)

    class Meta:
        model = CampaignRecipient
        fields = (
            "id",
            "contact_id",
            "contact_name",
            "address",
            "status",
            "reason",
            "reason_message",
            "provider_detail",
            "sent_at",
            "opened_at",
            "clicked_at",
            "unsubscribed_at",
        )


class CampaignScheduleSerializer(Serializer):
    scheduled_at = OrganizationTimeField(
        required=False,
        allow_null=True,
        help_text="Null sends now. When omitted, the campaign's own scheduledAt applies.",
    )


class CampaignTestSerializer(Serializer):
    to = serializers.CharField(
        required=False, help_text="An email address, by default the caller's, or a phone number."
    )


class EmailTestSerializer(Serializer):
    to = EmailField(required=False)


class SmsTestSerializer(Serializer):
    to = PhoneField(max_length=60)


class CampaignPreviewSerializer(Serializer):
    contact_name = serializers.CharField(allow_null=True)
    subject = serializers.CharField()
    body = serializers.CharField()


class AudienceQuerySerializer(Serializer):
    channel = serializers.ChoiceField(CampaignChannel.choices)
    tag = serializers.CharField(max_length=MAX_TAG_LENGTH)


class ExcludedContactSerializer(Serializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField()


class AudienceExclusionSerializer(Serializer):
    reason = serializers.CharField()
    message = serializers.CharField()
    count = serializers.IntegerField()
    contacts = ExcludedContactSerializer(many=True)


class CampaignAudienceSerializer(Serializer):
    recipient_count = serializers.IntegerField()
    exclusions = AudienceExclusionSerializer(many=True)


class CampaignTemplateSerializer(Serializer):
    id = serializers.CharField()
    name = serializers.CharField()
    channel = serializers.ChoiceField(CampaignChannel.choices)
    subject = serializers.CharField()
    body = serializers.CharField()


class CampaignTemplateListSerializer(Serializer):
    results = CampaignTemplateSerializer(many=True)
