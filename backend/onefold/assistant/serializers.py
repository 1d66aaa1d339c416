from rest_framework import serializers

from onefold.contacts.models import Contact
from onefold.core.serializers import RelatedIdField, Serializer, TextField
from onefold.inbox.models import MAX_BODY_LENGTH, MAX_SUBJECT_LENGTH, Channel

MAX_REQUEST_LENGTH = 2000
MAX_TITLE_LENGTH = 200
MAX_SUMMARY_LENGTH = 5000
MAX_DAILY_CALL_LIMIT = 1_000_000


class AiSettingsSerializer(Serializer):
    daily_call_limit = serializers.IntegerField(min_value=0, max_value=MAX_DAILY_CALL_LIMIT)
    scores_leads = serializers.BooleanField()
    has_provider = serializers.BooleanField(read_only=True)
    can_transcribe = serializers.BooleanField(
        read_only=True, help_text="Whether the provider has a transcriptionModel."
    )
    today_call_count = serializers.IntegerField(read_only=True)
    period_call_count = serializers.IntegerField(read_only=True, help_text="In the last 30 days.")


class DraftBriefSerializer(Serializer):
    request = TextField(max_length=MAX_REQUEST_LENGTH)


class ReplyBriefSerializer(Serializer):
    request = TextField(max_length=MAX_REQUEST_LENGTH, allow_blank=True, default="")
    channel = serializers.ChoiceField(Channel.choices, allow_null=True, default=None)


class CampaignBriefSerializer(DraftBriefSerializer):
    channel = serializers.ChoiceField([Channel.EMAIL.value, Channel.SMS.value])


class ProposalBriefSerializer(DraftBriefSerializer):
    title = TextField(max_length=MAX_TITLE_LENGTH, allow_blank=True, default="")
    items = serializers.ListField(child=TextField(max_length=1000), max_length=200, default=list)
    contact_id = RelatedIdField(
        source="contact", queryset=Contact.objects, allow_null=True, default=None
    )


class ScoreAnswerSerializer(Serializer):
    score = serializers.IntegerField(min_value=0, max_value=100)
    reasons = serializers.ListField(child=TextField(max_length=MAX_TITLE_LENGTH), min_length=1)


class ReplyDraftSerializer(Serializer):
    text = TextField(max_length=MAX_BODY_LENGTH)


class ContactSummaryDraftSerializer(Serializer):
    summary = TextField(max_length=MAX_SUMMARY_LENGTH)
    next_step = TextField(max_length=MAX_TITLE_LENGTH)


class MeetingSummaryDraftSerializer(Serializer):
    summary = TextField(max_length=MAX_SUMMARY_LENGTH)
    action_items = serializers.ListField(
        child=TextField(max_length=MAX_TITLE_LENGTH), max_length=30
    )


class CampaignDraftSerializer(Serializer):
    subject = TextField(max_length=MAX_SUBJECT_LENGTH, allow_blank=True)
    body = TextField(max_length=MAX_BODY_LENGTH, help_text="HTML for an email, else plain text.")


class ProposalSectionSerializer(Serializer):
    heading = TextField(max_length=MAX_TITLE_LENGTH)
    text = TextField(max_length=MAX_SUMMARY_LENGTH)


class ProposalAnswerSerializer(Serializer):
    sections = serializers.ListField(child=ProposalSectionSerializer(), min_length=1, max_length=12)


class ProposalDraftSerializer(Serializer):
    body = TextField(help_text="HTML.")


class OutlineLessonSerializer(Serializer):
    title = TextField(max_length=MAX_TITLE_LENGTH)
    summary = TextField(max_length=MAX_SUMMARY_LENGTH, help_text="HTML.")


class CourseOutlineDraftSerializer(Serializer):
    title = TextField(max_length=MAX_TITLE_LENGTH)
    description = TextField(max_length=2000)
    lessons = serializers.ListField(child=OutlineLessonSerializer(), min_length=1, max_length=30)
