from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from onefold.contacts.models import MAX_TAG_LENGTH
from onefold.core.serializers import ModelSerializer, Serializer, TextField
from onefold.imports.contacts.fields import ContactField
from onefold.imports.models import ContactImport
from onefold.imports.tables.reader import ENCODINGS


class MappingField(serializers.DictField):
    child = serializers.ChoiceField(ContactField.values, allow_null=True)


class EncodingField(serializers.ChoiceField):
    def __init__(self, required: bool = True) -> None:
        super().__init__(ENCODINGS, required=required)


class ImportUploadSerializer(Serializer):
    file = serializers.FileField()
    name = serializers.CharField(required=False, help_text="Replaces the file part's own name.")
    encoding = EncodingField(required=False)


class ImportOptionsSerializer(Serializer):
    encoding = EncodingField(required=False)
    mapping = MappingField(required=False)
    tag = TextField(max_length=MAX_TAG_LENGTH, allow_blank=True, required=False)


class EncodingSampleSerializer(Serializer):
    encoding = EncodingField()
    text = serializers.CharField()


class ImportColumnSerializer(Serializer):
    name = serializers.CharField()
    samples = serializers.ListField(child=serializers.CharField())


class ImportRowErrorSerializer(Serializer):
    line = serializers.IntegerField()
    message = serializers.CharField()


class ContactPreviewSerializer(Serializer):
    line = serializers.IntegerField()
    display_name = serializers.CharField()
    company = serializers.CharField()
    email = serializers.CharField()
    phone = serializers.CharField()
    tags = serializers.ListField(child=serializers.CharField())
    email_subscribed = serializers.BooleanField()
    error = serializers.CharField()


@extend_schema_field(ContactPreviewSerializer(many=True))
class PreviewField(serializers.JSONField):
    """The stored preview already has the API's names."""


class ContactImportSummarySerializer(ModelSerializer[ContactImport]):
    processed_count = serializers.IntegerField()

    class Meta:
        model = ContactImport
        fields: tuple[str, ...] = (
            "id",
            "created_at",
            "status",
            "file_name",
            "row_count",
            "processed_count",
            "created_count",
            "updated_count",
            "unchanged_count",
            "skipped_count",
            "failure_message",
        )


class ContactImportSerializer(ContactImportSummarySerializer):
    encoding = EncodingField()
    encoding_samples = EncodingSampleSerializer(many=True)
    columns = ImportColumnSerializer(many=True)
    mapping = MappingField()
    preview = PreviewField()
    errors = ImportRowErrorSerializer(many=True)  # type: ignore[assignment]

    class Meta:
        model = ContactImport
        fields = (
            *ContactImportSummarySerializer.Meta.fields,
            "encoding",
            "encoding_samples",
            "columns",
            "mapping",
            "preview",
            "tag",
            "errors",
        )
