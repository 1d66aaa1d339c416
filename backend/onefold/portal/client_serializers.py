"""A client's representations of other modules' records, without their team-only fields."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from onefold.core.instants import InstantField
from onefold.core.serializers import ModelSerializer, Serializer
from onefold.files.fields import FileSerializer
from onefold.finance.models import Invoice, Proposal
from onefold.finance.proposals import is_expired
from onefold.inbox.models import Message
from onefold.portal.client_records import MAX_MESSAGE_LENGTH
from onefold.portal.models import MAX_SIGNED_NAME_LENGTH
from onefold.portal.serializers import ClientFileSerializer, ContractSerializer
from onefold.scheduling.icalendar_files import get_join_url
from onefold.scheduling.models import Meeting


class SignatureSerializer(Serializer):
    signed_name = serializers.CharField(max_length=MAX_SIGNED_NAME_LENGTH)


class NewClientMessageSerializer(Serializer):
    id = serializers.UUIDField(required=False, help_text="A resend with this id adds nothing.")
    body = serializers.CharField(max_length=MAX_MESSAGE_LENGTH)


class ClientMessageSerializer(ModelSerializer[Message]):
    sender_name = serializers.SerializerMethodField()
    attachments = serializers.SerializerMethodField()
    body = serializers.CharField()
    sent_at = InstantField()

    class Meta:
        model = Message
        fields = ("id", "direction", "sender_name", "body", "attachments", "sent_at")
        read_only_fields = ("id",)

    def get_sender_name(self, message: Message) -> str:
        return message.author.display_name if message.author else ""

    @extend_schema_field(FileSerializer(many=True))
    def get_attachments(self, message: Message) -> list[Any]:
        return [FileSerializer(each.file).data for each in message.attachments.all()]


class ClientInvoiceSerializer(ModelSerializer[Invoice]):
    public_url = serializers.URLField(read_only=True)

    class Meta:
        model = Invoice
        fields = (
            "id",
            "number",
            "status",
            "currency",
            "total",
            "balance",
            "due_date",
            "public_url",
        )
        read_only_fields = fields


class ClientProposalSerializer(ModelSerializer[Proposal]):
    public_url = serializers.URLField(read_only=True)
    is_expired = serializers.SerializerMethodField()

    class Meta:
        model = Proposal
        fields = ("id", "title", "status", "is_expired", "currency", "total", "public_url")
        read_only_fields = fields

    def get_is_expired(self, proposal: Proposal) -> bool:
        return is_expired(proposal)


class ClientMeetingSerializer(ModelSerializer[Meeting]):
    reads_context = True
    join_url = serializers.SerializerMethodField()

    class Meta:
        model = Meeting
        fields = ("id", "title", "start_at", "end_at", "location", "join_url")
        read_only_fields = fields

    def get_join_url(self, meeting: Meeting) -> str:
        return get_join_url(meeting, self.context["video_server_url"])


class PortalHomeSerializer(Serializer):
    unread_message_count = serializers.IntegerField()
    unsigned_contracts = ContractSerializer(many=True)
    recent_files = ClientFileSerializer(many=True)
    invoices = ClientInvoiceSerializer(many=True)
    proposals = ClientProposalSerializer(many=True)
    meetings = ClientMeetingSerializer(many=True)
