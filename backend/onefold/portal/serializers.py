"""The team's representations. client_serializers.py has the client's narrower ones."""

from rest_framework import serializers

from onefold.accounts.models import Member
from onefold.contacts.models import Contact
from onefold.core.serializers import (
    RECORD_FIELDS,
    ColumnSerializer,
    RecordSerializer,
    RelatedIdField,
    Serializer,
)
from onefold.files.fields import FileIdField, FileUrlField
from onefold.portal.models import Contract, PortalFile


class LinkedFileSerializer(RecordSerializer):
    file_id = FileIdField(source="file")
    url = FileUrlField(source="file_id")
    content_type = serializers.CharField(source="file.content_type", read_only=True)
    size_bytes = serializers.IntegerField(source="file.size_bytes", read_only=True)


LINKED_FILE_FIELDS = (*RECORD_FIELDS, "file_id", "url", "content_type", "size_bytes", "contact_id")


class ClientFileSerializer(LinkedFileSerializer, ColumnSerializer[PortalFile]):
    contact_id = serializers.UUIDField(read_only=True)

    class Meta:
        model = PortalFile
        fields = (*LINKED_FILE_FIELDS, "name", "is_from_client")
        extra_kwargs = {"name": {"required": False}}


class PortalFileSerializer(LinkedFileSerializer, ColumnSerializer[PortalFile]):
    contact_id = RelatedIdField(source="contact", queryset=Contact.objects)

    class Meta(ClientFileSerializer.Meta):
        pass


class ContractSerializer(LinkedFileSerializer, ColumnSerializer[Contract]):
    contact_id = RelatedIdField(source="contact", queryset=Contact.objects)
    contact_name = serializers.CharField(source="contact.display_name", read_only=True)
    file_name = serializers.CharField(source="file.name", read_only=True)
    signed_file_url = FileUrlField(source="signed_file_id", allow_null=True)
    signed_file_name = serializers.CharField(
        source="signed_file.name", read_only=True, allow_null=True
    )
    signed_file_size_bytes = serializers.IntegerField(
        source="signed_file.size_bytes", read_only=True, allow_null=True
    )

    class Meta:
        model = Contract
        fields = (
            *LINKED_FILE_FIELDS,
            "contact_name",
            "title",
            "file_name",
            "file_sha256",
            "status",
            "reminded_at",
            "signed_name",
            "signed_at",
            "signer_email",
            "signer_ip_address",
            "signed_file_url",
            "signed_file_name",
            "signed_file_size_bytes",
        )
        extra_kwargs = {"title": {"required": False}}


class PortalClientSerializer(ColumnSerializer[Member]):
    contact_id = serializers.UUIDField()
    name = serializers.CharField(source="contact.display_name")
    email = serializers.CharField(source="user.email")
    status = serializers.ChoiceField(["invited", "active"])
    unsigned_count = serializers.IntegerField()

    class Meta:
        model = Member
        fields = ("id", "contact_id", "name", "email", "status", "unsigned_count")


class PortalAccessSerializer(Serializer):
    status = serializers.ChoiceField(["none", "invited", "active"])
    email = serializers.CharField(help_text="The address that was invited. Blank without access.")
    web_url = serializers.URLField()


class PortalThreadSerializer(Serializer):
    thread_id = serializers.UUIDField()
